homeTeamId: tur
awayTeamId: par
status: FINISHED
homeScore: 0
awayScore: 1

events:
  - { minute: 2, type: GOAL, team: par, player: 23, assist: 19, at: 2026-06-20T03:01:07Z }
  - { minute: 4, type: YELLOW, team: par, player: 23, at: 2026-06-20T03:03:26Z }
  - { minute: 37, type: YELLOW, team: par, at: 2026-06-20T03:36:58Z }
  - { minute: 45+3, type: RED, team: par, player: 10, at: 2026-06-20T03:47:45Z }
  - { minute: 46, type: SUB, team: tur, player: 21, off: 7, at: 2026-06-20T04:09:40Z }
  - { minute: 46, type: SUB, team: par, player: 16, off: 25, at: 2026-06-20T04:10:02Z }
  - { minute: 60, type: SUB, team: tur, player: 26, off: 16, at: 2026-06-20T04:25:45Z }
  - { minute: 60, type: SUB, team: tur, player: 9, off: 19, at: 2026-06-20T04:25:45Z }
  - { minute: 63, type: YELLOW, team: tur, at: 2026-06-20T04:29:17Z }
  - { minute: 67, type: SUB, team: par, player: 2, off: 8, at: 2026-06-20T04:32:45Z }
  - { minute: 71, type: SUB, team: tur, player: 13, off: 20, at: 2026-06-20T04:36:50Z }
  - { minute: 71, type: YELLOW, team: tur, player: 13, at: 2026-06-20T04:37:15Z }
  - { minute: 81, type: SUB, team: par, player: 26, off: 4, at: 2026-06-20T04:47:04Z }
  - { minute: 86, type: SUB, team: tur, player: 6, off: 14, at: 2026-06-20T04:51:44Z }
  - { minute: 90+1, type: SUB, team: par, player: 21, off: 19, at: 2026-06-20T04:57:13Z }
  - { minute: 90+1, type: SUB, team: par, player: 13, off: 23, at: 2026-06-20T04:57:13Z }

lineups:
  home: { formation: 4-2-3-1, starters: 23 3 14 18 20 10 16 7 8 11 19 }
  away: { formation: 4-2-3-1, starters: 12 3 4 6 15 8 10 14 23 19 25 }

stats:
  home:
    possession: 78
    shots: 32
    shotsOnTarget: 5
    corners: 12
    fouls: 14
    shotMinutes: 13 15 21 25 30 35 36 45 45+6 45+8 45+9 45+10 47 48 57 59 62 62 65 72 75 76 78 80 82 86 89 89 90+6 90+7 90+7 90+9
    cornerMinutes: 15 19 21 23 30 48 64 75 76 76 86 90+8
    foulMinutes: 6 33 44 45+6 51 54 68 77 84 86 88 90+3 90+4
  away:
    possession: 22
    shots: 7
    shotsOnTarget: 2
    corners: 0
    fouls: 15
    shotMinutes: 2 11 11 37 60 89 90
    cornerMinutes: []
    foulMinutes: 7 19 22 22 30 32 34 37 42 45 52 90+1 90+6 90+9

periods:
  FIRST_HALF: { start: 2026-06-20T03:00:02Z, end: 2026-06-20T03:55:17Z, lastMinute: 45+11 }
  SECOND_HALF: { start: 2026-06-20T04:11:41Z, end: 2026-06-20T05:05:27Z, lastMinute: 90+9 }

group: D
matchday: 2
stadium: San Francisco Bay Area Stadium
city: San Francisco Bay Area
kickoffUtc: 2026-06-20T03:00:00Z
stage: GROUP
