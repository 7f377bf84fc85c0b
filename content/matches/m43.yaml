homeTeamId: arg
awayTeamId: aut
status: FINISHED
homeScore: 2
awayScore: 0

events:
  - { minute: 38, type: GOAL, team: arg, player: 10, assist: 25, at: 2026-06-22T17:38:55Z }
  - { minute: 40, type: YELLOW, team: aut, player: 5, at: 2026-06-22T17:40:58Z }
  - { minute: 57, type: SUB, team: arg, player: 19, off: 13, at: 2026-06-22T18:21:13Z }
  - { minute: 64, type: SUB, team: arg, player: 9, off: 16, at: 2026-06-22T18:28:00Z }
  - { minute: 64, type: SUB, team: arg, player: 15, off: 22, at: 2026-06-22T18:28:00Z }
  - { minute: 67, type: SUB, team: aut, player: 23, off: 8, at: 2026-06-22T18:31:23Z }
  - { minute: 67, type: SUB, team: aut, player: 7, off: 24, at: 2026-06-22T18:31:23Z }
  - { minute: 67, type: SUB, team: aut, player: 22, off: 5, at: 2026-06-22T18:31:23Z }
  - { minute: 76, type: YELLOW, team: aut, player: 20, at: 2026-06-22T18:39:40Z }
  - { minute: 76, type: YELLOW, team: arg, player: 25, at: 2026-06-22T18:39:53Z }
  - { minute: 78, type: SUB, team: aut, player: 21, off: 18, at: 2026-06-22T18:42:12Z }
  - { minute: 82, type: SUB, team: arg, player: 5, off: 7, at: 2026-06-22T18:45:28Z }
  - { minute: 82, type: SUB, team: arg, player: 3, off: 25, at: 2026-06-22T18:45:28Z }
  - { minute: 85, type: SUB, team: aut, player: 17, off: 11, at: 2026-06-22T18:49:07Z }
  - { minute: 90+2, type: YELLOW, team: arg, player: 5, at: 2026-06-22T18:55:56Z }
  - { minute: 90+5, type: GOAL, team: arg, player: 10, at: 2026-06-22T18:58:29Z }

lineups:
  home: { formation: 4-1-3-2, starters: 23 6 13 25 26 7 20 24 10 16 22 }
  away: { formation: 4-2-3-1, starters: 1 3 5 8 4 6 9 18 20 24 11 }

stats:
  home:
    possession: 53
    shots: 12
    shotsOnTarget: 5
    corners: 1
    fouls: 13
    shotMinutes: 9 32 38 61 65 73 86 86 90+4 90+5 90+5 90+8
    cornerMinutes: 73
    foulMinutes: 11 14 21 32 35 44 45 45+2 53 54 89 90+3
  away:
    possession: 47
    shots: 6
    shotsOnTarget: 1
    corners: 3
    fouls: 13
    shotMinutes: 23 23 46 55 67 90+3
    cornerMinutes: 23 29 82
    foulMinutes: 4 10 16 18 43 48 52 57 75 88 90+1 90+7

periods:
  FIRST_HALF: { start: 2026-06-22T17:00:58Z, end: 2026-06-22T17:52:59Z, lastMinute: 45+8 }
  SECOND_HALF: { start: 2026-06-22T18:09:24Z, end: 2026-06-22T19:01:57Z, lastMinute: 90+8 }

group: J
matchday: 2
stadium: Dallas Stadium
city: Dallas
kickoffUtc: 2026-06-22T17:00:00Z
stage: GROUP
