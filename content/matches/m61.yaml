homeTeamId: nor
awayTeamId: fra
status: FINISHED
homeScore: 1
awayScore: 4

events:
  - { minute: 7, type: GOAL, team: fra, player: 7, assist: 10, at: 2026-06-26T19:07:39Z }
  - { minute: 10, type: YELLOW, team: nor, player: 6, at: 2026-06-26T19:10:36Z }
  - { minute: 20, type: GOAL, team: fra, player: 7, assist: 10, at: 2026-06-26T19:20:45Z }
  - { minute: 21, type: GOAL, team: nor, player: 19, assist: 21, at: 2026-06-26T19:22:05Z }
  - { minute: 32, type: GOAL, team: fra, player: 7, assist: 8, at: 2026-06-26T19:33:15Z }
  - { minute: 46, type: SUB, team: nor, player: 2, off: 18, at: 2026-06-26T20:07:39Z }
  - { minute: 46, type: SUB, team: nor, player: 16, off: 15, at: 2026-06-26T20:07:39Z }
  - { minute: 65, type: SUB, team: fra, player: 12, off: 7, at: 2026-06-26T20:28:41Z }
  - { minute: 65, type: SUB, team: fra, player: 24, off: 11, at: 2026-06-26T20:28:41Z }
  - { minute: 66, type: SUB, team: nor, player: 24, off: 25, at: 2026-06-26T20:29:55Z }
  - { minute: 74, type: YELLOW, team: fra, player: 8, at: 2026-06-26T20:37:36Z }
  - { minute: 76, type: SUB, team: fra, player: 15, off: 4, at: 2026-06-26T20:39:09Z }
  - { minute: 83, type: SUB, team: nor, player: 23, off: 21, at: 2026-06-26T20:46:39Z }
  - { minute: 83, type: SUB, team: nor, player: 20, off: 22, at: 2026-06-26T20:46:39Z }
  - { minute: 86, type: SUB, team: fra, player: 2, off: 5, at: 2026-06-26T20:49:57Z }
  - { minute: 86, type: SUB, team: fra, player: 22, off: 10, at: 2026-06-26T20:49:57Z }
  - { minute: 90+4, type: GOAL, team: fra, player: 20, assist: 12, at: 2026-06-26T20:57:15Z }

lineups:
  home: { formation: 4-1-2-3, starters: 13 4 15 25 6 14 18 19 21 22 11 }
  away: { formation: 4-2-3-1, starters: 16 4 5 19 26 6 8 7 10 11 20 }

stats:
  home:
    possession: 44
    shots: 10
    shotsOnTarget: 5
    corners: 4
    fouls: 9
    shotMinutes: 11 14 19 21 50 55 63 72 79 87
    cornerMinutes: 43 55 73 84
    foulMinutes: 6 8 28 45+2 61 62 67 90+1
  away:
    possession: 56
    shots: 18
    shotsOnTarget: 9
    corners: 5
    fouls: 11
    shotMinutes: 1 4 5 7 8 13 17 20 23 23 24 32 35 45+1 56 64 90+2 90+4
    cornerMinutes: 5 22 23 66 81
    foulMinutes: 9 12 13 36 40 45 48 63 82 90+5

periods:
  FIRST_HALF: { start: 2026-06-26T19:01:31Z, end: 2026-06-26T19:51:45Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-26T20:09:05Z, end: 2026-06-26T20:59:14Z, lastMinute: 90+6 }

group: I
matchday: 3
stadium: Boston Stadium
city: Boston
kickoffUtc: 2026-06-26T19:00:00Z
stage: GROUP
