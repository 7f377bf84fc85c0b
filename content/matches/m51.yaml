homeTeamId: sui
awayTeamId: can
status: FINISHED
homeScore: 2
awayScore: 1

events:
  - { minute: 32, type: YELLOW, team: can, player: 9, at: 2026-06-24T19:31:01Z }
  - { minute: 32, type: YELLOW, team: sui, player: 10, at: 2026-06-24T19:31:02Z }
  - { minute: 46, type: GOAL, team: sui, player: 17, assist: 9, at: 2026-06-24T20:04:44Z }
  - { minute: 57, type: GOAL, team: sui, player: 9, assist: 7, at: 2026-06-24T20:15:29Z }
  - { minute: 58, type: SUB, team: can, player: 12, off: 9, at: 2026-06-24T20:16:15Z }
  - { minute: 58, type: SUB, team: can, player: 7, off: 6, at: 2026-06-24T20:16:15Z }
  - { minute: 58, type: SUB, team: can, player: 11, off: 20, at: 2026-06-24T20:16:15Z }
  - { minute: 74, type: SUB, team: sui, player: 3, off: 25, at: 2026-06-24T20:32:43Z }
  - { minute: 74, type: SUB, team: sui, player: 20, off: 15, at: 2026-06-24T20:32:43Z }
  - { minute: 74, type: SUB, team: can, player: 24, off: 17, at: 2026-06-24T20:32:58Z }
  - { minute: 76, type: GOAL, team: can, player: 24, assist: 25, at: 2026-06-24T20:34:15Z }
  - { minute: 80, type: SUB, team: sui, player: 11, off: 17, at: 2026-06-24T20:38:12Z }
  - { minute: 83, type: SUB, team: can, player: 14, off: 22, at: 2026-06-24T20:41:23Z }
  - { minute: 85, type: SUB, team: sui, player: 26, off: 7, at: 2026-06-24T20:43:09Z }
  - { minute: 85, type: SUB, team: sui, player: 16, off: 9, at: 2026-06-24T20:43:09Z }
  - { minute: 87, type: YELLOW, team: can, player: 11, at: 2026-06-24T20:45:53Z }

lineups:
  home: { formation: 4-4-2, starters: 1 4 5 13 25 8 9 10 15 7 17 }
  away: { formation: 4-4-2, starters: 16 2 4 13 22 6 25 9 10 17 20 }

stats:
  home:
    possession: 55
    shots: 6
    shotsOnTarget: 4
    corners: 2
    fouls: 19
    shotMinutes: 11 11 17 38 46 57
    cornerMinutes: 5 45+2
    foulMinutes: 2 3 11 15 16 18 19 21 39 43 45+4 51 55 59 64 78 88 89 89
  away:
    possession: 45
    shots: 13
    shotsOnTarget: 7
    corners: 7
    fouls: 13
    shotMinutes: 20 33 40 41 44 61 61 68 76 90+1 90+3 90+6 90+6
    cornerMinutes: 42 61 61 69 70 78 87
    foulMinutes: 4 7 10 30 37 63 64 71 79 80 82 90+6

periods:
  FIRST_HALF: { start: 2026-06-24T19:00:00Z, end: 2026-06-24T19:49:04Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-24T20:04:04Z, end: 2026-06-24T20:55:46Z, lastMinute: 90+7 }

group: B
matchday: 3
stadium: BC Place Vancouver
city: Vancouver
kickoffUtc: 2026-06-24T19:00:00Z
stage: GROUP
