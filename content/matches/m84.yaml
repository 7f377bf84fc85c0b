homeTeamId: esp
awayTeamId: aut
status: FINISHED
homeScore: 3
awayScore: 0

events:
  - { minute: 36, type: GOAL, team: esp, player: 21, assist: 24, at: 2026-07-02T19:36:07Z }
  - { minute: 46, type: SUB, team: aut, player: 10, off: 4, at: 2026-07-02T20:06:11Z }
  - { minute: 46, type: SUB, team: aut, player: 17, off: 6, at: 2026-07-02T20:06:11Z }
  - { minute: 60, type: SUB, team: aut, player: 7, off: 11, at: 2026-07-02T20:21:12Z }
  - { minute: 60, type: SUB, team: aut, player: 14, off: 18, at: 2026-07-02T20:21:12Z }
  - { minute: 66, type: GOAL, team: esp, player: 12, assist: 15, at: 2026-07-02T20:27:32Z }
  - { minute: 71, type: SUB, team: esp, player: 7, off: 15, at: 2026-07-02T20:32:04Z }
  - { minute: 71, type: SUB, team: esp, player: 6, off: 10, at: 2026-07-02T20:32:04Z }
  - { minute: 83, type: YELLOW, team: aut, player: 5, at: 2026-07-02T20:44:32Z }
  - { minute: 85, type: SUB, team: esp, player: 9, off: 19, at: 2026-07-02T20:46:55Z }
  - { minute: 85, type: SUB, team: aut, player: 22, off: 5, at: 2026-07-02T20:46:59Z }
  - { minute: 89, type: GOAL, team: esp, player: 21, assist: 24, at: 2026-07-02T20:50:17Z }
  - { minute: 90+3, type: SUB, team: esp, player: 2, off: 14, at: 2026-07-02T20:54:09Z }
  - { minute: 90+3, type: SUB, team: esp, player: 8, off: 20, at: 2026-07-02T20:54:09Z }

lineups:
  home: { formation: 4-1-2-3, starters: 23 12 14 22 24 15 16 20 10 19 21 }
  away: { formation: 4-2-3-1, starters: 1 3 5 8 4 6 9 18 20 24 11 }

stats:
  home:
    possession: 64
    shots: 23
    shotsOnTarget: 10
    corners: 9
    fouls: 8
    shotMinutes: 1 7 8 32 33 36 38 39 42 45+2 45+2 49 52 54 58 59 62 66 66 78 85 89 90+4
    cornerMinutes: 5 8 12 29 33 42 52 54 78
    foulMinutes: 1 13 19 29 49 75 81 85
  away:
    possession: 36
    shots: 5
    shotsOnTarget: 0
    corners: 0
    fouls: 15
    shotMinutes: 35 45 61 79 82
    cornerMinutes: []
    foulMinutes: 11 15 16 44 45+1 47 48 55 63 68 72 74 90+2 90+4

periods:
  FIRST_HALF: { start: 2026-07-02T19:00:12Z, end: 2026-07-02T19:49:35Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-07-02T20:07:01Z, end: 2026-07-02T20:58:08Z, lastMinute: 90+7 }

homeSlot: 1H
awaySlot: 2J
stadium: Los Angeles Stadium
city: Los Angeles
kickoffUtc: 2026-07-02T19:00:00Z
stage: R32
