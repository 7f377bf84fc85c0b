homeTeamId: arg
awayTeamId: cpv
status: FINISHED
homeScore: 3
awayScore: 2

events:
  - { minute: 29, type: GOAL, team: arg, player: 10, assist: 6, at: 2026-07-03T22:28:26Z }
  - { minute: 59, type: GOAL, team: cpv, player: 14, assist: 20, at: 2026-07-03T23:19:33Z }
  - { minute: 63, type: SUB, team: arg, player: 15, off: 16, at: 2026-07-03T23:23:43Z }
  - { minute: 63, type: SUB, team: arg, player: 9, off: 22, at: 2026-07-03T23:23:43Z }
  - { minute: 67, type: SUB, team: cpv, player: 19, off: 21, at: 2026-07-03T23:27:18Z }
  - { minute: 67, type: SUB, team: cpv, player: 10, off: 15, at: 2026-07-03T23:27:18Z }
  - { minute: 68, type: YELLOW, team: cpv, player: 6, at: 2026-07-03T23:28:28Z }
  - { minute: 80, type: SUB, team: cpv, player: 26, off: 7, at: 2026-07-03T23:40:00Z }
  - { minute: 80, type: SUB, team: cpv, player: 17, off: 20, at: 2026-07-03T23:40:00Z }
  - { minute: 84, type: SUB, team: arg, player: 5, off: 7, at: 2026-07-03T23:44:13Z }
  - { minute: 85, type: SUB, team: arg, player: 3, off: 25, at: 2026-07-03T23:45:53Z }
  - { minute: 92, type: GOAL, team: arg, player: 6, assist: 20, at: 2026-07-04T00:06:36Z }
  - { minute: 100, type: SUB, team: cpv, player: 9, off: 6, at: 2026-07-04T00:13:39Z }
  - { minute: 100, type: SUB, team: cpv, player: 16, off: 14, at: 2026-07-04T00:13:39Z }
  - { minute: 103, type: GOAL, team: cpv, player: 13, assist: 16, at: 2026-07-04T00:17:20Z }
  - { minute: 104, type: SUB, team: arg, player: 4, off: 26, at: 2026-07-04T00:18:04Z }
  - { minute: 111, type: OWN_GOAL, team: cpv, player: 3, at: 2026-07-04T00:31:18Z }
  - { minute: 115, type: YELLOW, team: arg, player: 4, at: 2026-07-04T00:35:18Z }

lineups:
  home: { formation: 4-4-2, starters: 23 6 13 25 26 7 20 24 10 16 22 }
  away: { formation: 4-1-4-1, starters: 1 3 4 13 22 6 7 14 15 21 20 }

stats:
  home:
    possession: 63
    shots: 22
    shotsOnTarget: 12
    corners: 8
    fouls: 13
    shotMinutes: 15 18 29 45 63 67 69 73 73 84 87 89 90+2 90+5 90+5 92 98 98 99 105+1 105+1 111
    cornerMinutes: 64 73 81 84 88 92 99 111
    foulMinutes: 4 10 32 43 45+2 50 53 58 77 84 90+5 90+6
  away:
    possession: 37
    shots: 16
    shotsOnTarget: 5
    corners: 8
    fouls: 12
    shotMinutes: 7 49 49 54 59 78 96 97 103 108 114 116 119 120+1 120+2 120+2
    cornerMinutes: 49 49 96 96 97 118 119 120+1
    foulMinutes: 17 40 42 43 71 78 79 90+4 90+8 107 110

periods:
  FIRST_HALF: { start: 2026-07-03T22:00:23Z, end: 2026-07-03T22:49:28Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-07-03T23:05:53Z, end: 2026-07-03T23:58:59Z, lastMinute: 90+9 }
  EXTRA_FIRST: { start: 2026-07-04T00:04:38Z, end: 2026-07-04T00:23:00Z, lastMinute: 105+4 }
  EXTRA_SECOND: { start: 2026-07-04T00:25:48Z, end: 2026-07-04T00:44:00Z, lastMinute: 120+4 }

homeSlot: 1J
awaySlot: 2H
stadium: Miami Stadium
city: Miami
kickoffUtc: 2026-07-03T22:00:00Z
stage: R32
