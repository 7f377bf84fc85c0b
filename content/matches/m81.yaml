homeTeamId: usa
awayTeamId: bih
status: FINISHED
homeScore: 2
awayScore: 0

events:
  - { minute: 45, type: GOAL, team: usa, player: 20, at: 2026-07-02T00:44:23Z }
  - { minute: 51, type: SUB, team: bih, player: 26, off: 11, at: 2026-07-02T01:16:19Z }
  - { minute: 51, type: SUB, team: bih, player: 20, off: 8, at: 2026-07-02T01:16:19Z }
  - { minute: 51, type: SUB, team: bih, player: 6, off: 14, at: 2026-07-02T01:16:19Z }
  - { minute: 64, type: RED, team: usa, player: 20, ban: 0, at: 2026-07-02T01:30:03Z }
  - { minute: 75, type: SUB, team: bih, player: 15, off: 18, at: 2026-07-02T01:40:41Z }
  - { minute: 75, type: SUB, team: bih, player: 23, off: 5, at: 2026-07-02T01:40:41Z }
  - { minute: 80, type: YELLOW, team: bih, at: 2026-07-02T01:45:15Z }
  - { minute: 80, type: YELLOW, team: bih, player: 21, at: 2026-07-02T01:45:53Z }
  - { minute: 82, type: GOAL, team: usa, player: 17, at: 2026-07-02T01:47:41Z }
  - { minute: 87, type: SUB, team: usa, player: 14, off: 2, at: 2026-07-02T01:53:05Z }
  - { minute: 87, type: SUB, team: usa, player: 9, off: 10, at: 2026-07-02T01:53:05Z }
  - { minute: 90+5, type: SUB, team: usa, player: 7, off: 8, at: 2026-07-02T02:00:53Z }

lineups:
  home: { formation: 3-5-2, starters: 24 2 3 5 13 16 4 8 17 10 20 }
  away: { formation: 4-4-2, starters: 1 4 5 7 18 21 8 14 10 11 19 }

stats:
  home:
    possession: 48
    shots: 8
    shotsOnTarget: 2
    corners: 4
    fouls: 7
    shotMinutes: 4 15 42 45 45+8 79 82 90+6
    cornerMinutes: 4 6 22 48
    foulMinutes: 27 31 33 38 61 90 90+3
  away:
    possession: 52
    shots: 10
    shotsOnTarget: 3
    corners: 3
    fouls: 13
    shotMinutes: 10 56 66 68 74 77 90 90+2 90+8 90+9
    cornerMinutes: 1 11 74
    foulMinutes: 7 8 14 20 41 45+6 47 69 77 87 90+5 90+10

periods:
  FIRST_HALF: { start: 2026-07-02T00:00:05Z, end: 2026-07-02T00:55:05Z, lastMinute: 45+10 }
  SECOND_HALF: { start: 2026-07-02T01:11:07Z, end: 2026-07-02T02:06:09Z, lastMinute: 90+11 }

homeSlot: 1D
awaySlot: 3BEFIJ
stadium: San Francisco Bay Area Stadium
city: San Francisco Bay Area
kickoffUtc: 2026-07-02T00:00:00Z
stage: R32
