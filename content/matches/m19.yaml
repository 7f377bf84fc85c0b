homeTeamId: arg
awayTeamId: alg
status: FINISHED
homeScore: 3
awayScore: 0

events:
  - { minute: 17, type: GOAL, team: arg, player: 10, assist: 7, at: 2026-06-17T01:19:15Z }
  - { minute: 46, type: SUB, team: arg, player: 26, off: 4, at: 2026-06-17T02:07:53Z }
  - { minute: 55, type: SUB, team: arg, player: 9, off: 22, at: 2026-06-17T02:17:56Z }
  - { minute: 55, type: SUB, team: arg, player: 15, off: 16, at: 2026-06-17T02:17:56Z }
  - { minute: 60, type: GOAL, team: arg, player: 10, at: 2026-06-17T02:23:01Z }
  - { minute: 64, type: SUB, team: alg, player: 8, off: 14, at: 2026-06-17T02:26:30Z }
  - { minute: 64, type: SUB, team: alg, player: 7, off: 11, at: 2026-06-17T02:26:30Z }
  - { minute: 64, type: SUB, team: alg, player: 18, off: 9, at: 2026-06-17T02:26:30Z }
  - { minute: 76, type: GOAL, team: arg, player: 10, assist: 15, at: 2026-06-17T02:38:57Z }
  - { minute: 80, type: SUB, team: arg, player: 19, off: 13, at: 2026-06-17T02:42:21Z }
  - { minute: 80, type: SUB, team: arg, player: 18, off: 10, at: 2026-06-17T02:42:21Z }
  - { minute: 82, type: SUB, team: alg, player: 6, off: 19, at: 2026-06-17T02:44:21Z }
  - { minute: 82, type: SUB, team: alg, player: 20, off: 22, at: 2026-06-17T02:44:21Z }

lineups:
  home: { formation: 4-3-3, starters: 23 4 6 13 25 7 20 24 10 16 22 }
  away: { formation: 4-3-3, starters: 23 2 15 17 21 10 14 19 22 9 11 }

stats:
  home:
    possession: 47
    shots: 10
    shotsOnTarget: 6
    corners: 2
    fouls: 13
    shotMinutes: 17 37 42 45+5 51 54 60 60 66 76
    cornerMinutes: 60 66
    foulMinutes: 1 10 11 31 37 43 45 51 55 83 83 85 90+5
  away:
    possession: 53
    shots: 7
    shotsOnTarget: 1
    corners: 2
    fouls: 8
    shotMinutes: 41 44 45 45+4 57 69 86
    cornerMinutes: 41 45+1
    foulMinutes: 34 36 45+4 48 63 64 75 90+6

periods:
  FIRST_HALF: { start: 2026-06-17T01:02:36Z, end: 2026-06-17T01:52:07Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-17T02:08:20Z, end: 2026-06-17T02:59:31Z, lastMinute: 90+7 }

group: J
matchday: 1
stadium: Kansas City Stadium
city: Kansas City
kickoffUtc: 2026-06-17T01:00:00Z
stage: GROUP
