homeTeamId: ecu
awayTeamId: ger
status: FINISHED
homeScore: 2
awayScore: 1

events:
  - { minute: 2, type: GOAL, team: ger, player: 19, assist: 17, at: 2026-06-25T20:01:54Z }
  - { minute: 9, type: GOAL, team: ecu, player: 20, assist: 15, at: 2026-06-25T20:08:31Z }
  - { minute: 43, type: YELLOW, team: ecu, player: 3, at: 2026-06-25T20:42:23Z }
  - { minute: 44, type: YELLOW, team: ger, player: 5, at: 2026-06-25T20:43:10Z }
  - { minute: 46, type: SUB, team: ger, player: 16, off: 5, at: 2026-06-25T21:04:12Z }
  - { minute: 50, type: YELLOW, team: ecu, player: 21, at: 2026-06-25T21:10:20Z }
  - { minute: 60, type: SUB, team: ger, player: 26, off: 7, at: 2026-06-25T21:20:05Z }
  - { minute: 60, type: SUB, team: ger, player: 24, off: 6, at: 2026-06-25T21:20:05Z }
  - { minute: 64, type: SUB, team: ecu, player: 17, off: 21, at: 2026-06-25T21:24:20Z }
  - { minute: 64, type: SUB, team: ecu, player: 11, off: 13, at: 2026-06-25T21:24:20Z }
  - { minute: 64, type: SUB, team: ger, player: 14, off: 23, at: 2026-06-25T21:24:42Z }
  - { minute: 71, type: SUB, team: ecu, player: 7, off: 3, at: 2026-06-25T21:31:33Z }
  - { minute: 73, type: SUB, team: ger, player: 13, off: 17, at: 2026-06-25T21:33:29Z }
  - { minute: 77, type: GOAL, team: ecu, player: 19, assist: 11, at: 2026-06-25T21:37:43Z }
  - { minute: 85, type: SUB, team: ecu, player: 16, off: 20, at: 2026-06-25T21:44:59Z }
  - { minute: 85, type: SUB, team: ecu, player: 2, off: 9, at: 2026-06-25T21:44:59Z }
  - { minute: 89, type: YELLOW, team: ecu, player: 19, at: 2026-06-25T21:48:59Z }

lineups:
  home: { formation: 4-4-2, starters: 1 3 4 6 15 21 23 9 13 19 20 }
  away: { formation: 4-2-3-1, starters: 1 2 4 6 22 5 10 17 19 23 7 }

stats:
  home:
    possession: 43
    shots: 7
    shotsOnTarget: 3
    corners: 3
    fouls: 15
    shotMinutes: 9 32 54 62 73 77 77
    cornerMinutes: 22 54 77
    foulMinutes: 5 7 10 12 16 16 19 20 58 75 85 86 87
  away:
    possession: 57
    shots: 11
    shotsOnTarget: 3
    corners: 2
    fouls: 10
    shotMinutes: 2 7 14 25 35 38 45+4 63 76 90+3 90+5
    cornerMinutes: 36 88
    foulMinutes: 6 8 46 49 56 59 65 84 90+6

periods:
  FIRST_HALF: { start: 2026-06-25T20:00:04Z, end: 2026-06-25T20:49:17Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-25T21:05:44Z, end: 2026-06-25T21:57:48Z, lastMinute: 90+8 }

group: E
matchday: 3
stadium: New York/New Jersey Stadium
city: New Jersey
kickoffUtc: 2026-06-25T20:00:00Z
stage: GROUP
