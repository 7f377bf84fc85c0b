homeTeamId: esp
awayTeamId: arg
status: FINISHED
homeScore: 1
awayScore: 0

events:
  - { minute: 41, type: YELLOW, team: arg, player: 6, at: 2026-07-19T19:45:55Z }
  - { minute: 44, type: SUB, team: arg, player: 19, off: 6, at: 2026-07-19T19:49:45Z }
  - { minute: 46, type: SUB, team: arg, player: 5, off: 15, at: 2026-07-19T20:21:55Z }
  - { minute: 52, type: YELLOW, team: arg, player: 5, at: 2026-07-19T20:28:42Z }
  - { minute: 58, type: SUB, team: arg, player: 26, off: 4, at: 2026-07-19T20:34:37Z }
  - { minute: 62, type: SUB, team: esp, player: 7, off: 21, at: 2026-07-19T20:38:28Z }
  - { minute: 62, type: SUB, team: esp, player: 20, off: 8, at: 2026-07-19T20:38:28Z }
  - { minute: 70, type: SUB, team: arg, player: 25, off: 13, at: 2026-07-19T20:47:07Z }
  - { minute: 70, type: SUB, team: arg, player: 17, off: 7, at: 2026-07-19T20:47:07Z }
  - { minute: 75, type: SUB, team: esp, player: 17, off: 15, at: 2026-07-19T20:52:00Z }
  - { minute: 75, type: SUB, team: esp, player: 6, off: 10, at: 2026-07-19T20:52:00Z }
  - { minute: 82, type: YELLOW, team: arg, player: 24, at: 2026-07-19T20:59:17Z }
  - { minute: 90+2, type: YELLOW, team: arg, player: 13, at: 2026-07-19T21:08:33Z }
  - { minute: 90+3, type: SECOND_YELLOW, team: arg, player: 24, at: 2026-07-19T21:09:41Z }
  - { minute: 99, type: SUB, team: esp, player: 18, off: 16, at: 2026-07-19T21:28:59Z }
  - { minute: 99, type: SUB, team: esp, player: 4, off: 14, at: 2026-07-19T21:28:59Z }
  - { minute: 102, type: SUB, team: arg, player: 2, off: 9, at: 2026-07-19T21:32:03Z }
  - { minute: 105, type: YELLOW, team: arg, at: 2026-07-19T21:34:45Z }
  - { minute: 106, type: GOAL, team: esp, player: 7, assist: 17, at: 2026-07-19T21:42:24Z }
  - { minute: 111, type: YELLOW, team: arg, player: 20, at: 2026-07-19T21:47:07Z }

lineups:
  home: { formation: 4-1-2-3, starters: 23 12 14 22 24 8 15 16 10 19 21 }
  away: { formation: 4-4-2, starters: 23 3 4 6 13 7 15 20 24 9 10 }

stats:
  home:
    possession: 65
    shots: 20
    shotsOnTarget: 12
    corners: 9
    fouls: 21
    shotMinutes: 5 39 43 46 61 64 65 67 77 77 81 87 89 90+3 90+8 93 101 103 104 106
    cornerMinutes: 13 24 57 65 65 67 78 81 90+9
    foulMinutes: 2 8 16 20 24 33 45+3 50 51 54 54 90+1 90+1 92 93 96 108 114 119 120+4 120+5
  away:
    possession: 35
    shots: 2
    shotsOnTarget: 0
    corners: 4
    fouls: 25
    shotMinutes: 117 120+1
    cornerMinutes: 48 115 120+1 120+1
    foulMinutes: 4 14 18 28 29 34 36 38 51 56 60 62 76 81 84 90+6 94 100 105+3 111 120+3

periods:
  FIRST_HALF: { start: 2026-07-19T19:05:53Z, end: 2026-07-19T19:54:59Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-07-19T20:22:17Z, end: 2026-07-19T21:15:40Z, lastMinute: 90+9 }
  EXTRA_FIRST: { start: 2026-07-19T21:20:43Z, end: 2026-07-19T21:38:44Z, lastMinute: 105+4 }
  EXTRA_SECOND: { start: 2026-07-19T21:41:46Z, end: 2026-07-19T22:01:52Z, lastMinute: 120+6 }

homeSlot: W101
awaySlot: W102
stadium: New York/New Jersey Stadium
city: New Jersey
kickoffUtc: 2026-07-19T19:00:00Z
stage: FINAL
