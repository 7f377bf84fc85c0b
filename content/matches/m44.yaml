homeTeamId: jor
awayTeamId: alg
status: FINISHED
homeScore: 1
awayScore: 2

events:
  - { minute: 36, type: GOAL, team: jor, player: 21, assist: 10, at: 2026-06-23T03:36:00Z }
  - { minute: 44, type: YELLOW, team: alg, player: 6, at: 2026-06-23T03:43:28Z }
  - { minute: 46, type: SUB, team: alg, player: 12, off: 14, at: 2026-06-23T04:06:19Z }
  - { minute: 46, type: SUB, team: alg, player: 19, off: 6, at: 2026-06-23T04:06:19Z }
  - { minute: 64, type: YELLOW, team: jor, player: 4, at: 2026-06-23T04:26:13Z }
  - { minute: 69, type: GOAL, team: alg, player: 12, assist: 7, at: 2026-06-23T04:30:34Z }
  - { minute: 76, type: SUB, team: alg, player: 11, off: 7, at: 2026-06-23T04:38:15Z }
  - { minute: 76, type: SUB, team: jor, player: 11, off: 13, at: 2026-06-23T04:38:29Z }
  - { minute: 82, type: GOAL, team: alg, player: 9, at: 2026-06-23T04:44:10Z }
  - { minute: 84, type: SUB, team: jor, player: 24, off: 10, at: 2026-06-23T04:46:26Z }
  - { minute: 84, type: SUB, team: jor, player: 2, off: 20, at: 2026-06-23T04:46:26Z }
  - { minute: 85, type: SUB, team: alg, player: 5, off: 9, at: 2026-06-23T04:47:12Z }
  - { minute: 85, type: SUB, team: alg, player: 13, off: 15, at: 2026-06-23T04:47:12Z }
  - { minute: 90+1, type: SUB, team: jor, player: 7, off: 9, at: 2026-06-23T04:53:26Z }
  - { minute: 90+1, type: SUB, team: jor, player: 17, off: 4, at: 2026-06-23T04:53:26Z }

lineups:
  home: { formation: 3-4-3, starters: 1 3 4 5 23 8 20 21 9 10 13 }
  away: { formation: 4-2-1-3, starters: 23 2 15 17 21 6 10 14 22 7 9 }

stats:
  home:
    possession: 31
    shots: 8
    shotsOnTarget: 4
    corners: 1
    fouls: 11
    shotMinutes: 1 12 23 36 36 45+1 62 71
    cornerMinutes: 49
    foulMinutes: 8 38 45+5 50 58 72 77 86 90+1 90+8
  away:
    possession: 69
    shots: 17
    shotsOnTarget: 8
    corners: 10
    fouls: 6
    shotMinutes: 3 21 29 33 48 54 54 60 63 66 69 73 78 80 82 82 89
    cornerMinutes: 7 29 34 48 66 69 80 82 89 90+6
    foulMinutes: 1 31 34 40 51

periods:
  FIRST_HALF: { start: 2026-06-23T03:00:18Z, end: 2026-06-23T03:50:22Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-23T04:07:30Z, end: 2026-06-23T05:00:00Z, lastMinute: 90+8 }

group: J
matchday: 2
stadium: San Francisco Bay Area Stadium
city: San Francisco Bay Area
kickoffUtc: 2026-06-23T03:00:00Z
stage: GROUP
