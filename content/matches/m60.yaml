homeTeamId: par
awayTeamId: aus
status: FINISHED
homeScore: 0
awayScore: 0

events:
  - { minute: 46, type: SUB, team: par, player: 11, off: 26, at: 2026-06-26T03:06:42Z }
  - { minute: 46, type: YELLOW, team: aus, player: 22, at: 2026-06-26T03:08:54Z }
  - { minute: 58, type: SUB, team: aus, player: 10, off: 20, at: 2026-06-26T03:20:21Z }
  - { minute: 67, type: SUB, team: par, player: 18, off: 21, at: 2026-06-26T03:29:53Z }
  - { minute: 77, type: YELLOW, team: par, player: 8, at: 2026-06-26T03:39:32Z }
  - { minute: 84, type: SUB, team: par, player: 13, off: 3, at: 2026-06-26T03:46:24Z }
  - { minute: 84, type: SUB, team: aus, player: 24, off: 22, at: 2026-06-26T03:46:46Z }
  - { minute: 84, type: SUB, team: aus, player: 26, off: 17, at: 2026-06-26T03:46:46Z }
  - { minute: 90+2, type: SUB, team: par, player: 6, off: 23, at: 2026-06-26T03:54:04Z }
  - { minute: 90+2, type: SUB, team: par, player: 16, off: 8, at: 2026-06-26T03:54:04Z }

lineups:
  home: { formation: 5-3-2, starters: 12 2 3 4 15 26 8 14 23 19 21 }
  away: { formation: 3-4-3, starters: 18 3 5 16 19 25 8 13 22 17 20 }

stats:
  home:
    possession: 48
    shots: 7
    shotsOnTarget: 2
    corners: 1
    fouls: 9
    shotMinutes: 38 46 48 50 82 82 90+3
    cornerMinutes: 54
    foulMinutes: 15 18 33 35 44 63 76 90+4
  away:
    possession: 52
    shots: 12
    shotsOnTarget: 5
    corners: 3
    fouls: 6
    shotMinutes: 4 10 23 36 45+2 45+3 59 60 61 83 90 90+3
    cornerMinutes: 5 9 20
    foulMinutes: 6 12 17 45+5 61

periods:
  FIRST_HALF: { start: 2026-06-26T02:00:04Z, end: 2026-06-26T02:51:22Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-26T03:08:02Z, end: 2026-06-26T03:58:15Z, lastMinute: 90+6 }

group: D
matchday: 3
stadium: San Francisco Bay Area Stadium
city: San Francisco Bay Area
kickoffUtc: 2026-06-26T02:00:00Z
stage: GROUP
