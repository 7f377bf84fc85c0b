homeTeamId: aut
awayTeamId: jor
status: FINISHED
homeScore: 3
awayScore: 1

events:
  - { minute: 20, type: GOAL, team: aut, player: 18, assist: 4, at: 2026-06-17T04:22:53Z }
  - { minute: 46, type: SUB, team: aut, player: 7, off: 14, at: 2026-06-17T05:08:15Z }
  - { minute: 50, type: GOAL, team: jor, player: 9, assist: 8, at: 2026-06-17T05:14:14Z }
  - { minute: 59, type: SUB, team: aut, player: 17, off: 4, at: 2026-06-17T05:23:10Z }
  - { minute: 59, type: SUB, team: aut, player: 24, off: 16, at: 2026-06-17T05:23:10Z }
  - { minute: 59, type: SUB, team: aut, player: 3, off: 8, at: 2026-06-17T05:23:10Z }
  - { minute: 72, type: SUB, team: jor, player: 17, off: 16, at: 2026-06-17T05:36:13Z }
  - { minute: 76, type: OWN_GOAL, team: jor, player: 5, at: 2026-06-17T05:40:57Z }
  - { minute: 77, type: YELLOW, team: aut, player: 9, at: 2026-06-17T05:41:40Z }
  - { minute: 81, type: SUB, team: jor, player: 19, off: 3, at: 2026-06-17T05:45:27Z }
  - { minute: 81, type: SUB, team: jor, player: 13, off: 23, at: 2026-06-17T05:45:27Z }
  - { minute: 83, type: SUB, team: aut, player: 21, off: 18, at: 2026-06-17T05:47:17Z }
  - { minute: 88, type: SUB, team: jor, player: 24, off: 11, at: 2026-06-17T05:52:08Z }
  - { minute: 88, type: SUB, team: jor, player: 25, off: 10, at: 2026-06-17T05:52:08Z }
  - { minute: 90+12, type: PENALTY_GOAL, team: aut, player: 7, at: 2026-06-17T06:06:52Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 5 8 15 16 4 6 9 18 20 14 }
  away: { formation: 3-4-3, starters: 1 3 5 16 23 8 20 21 9 10 11 }

stats:
  home:
    possession: 62
    shots: 10
    shotsOnTarget: 4
    corners: 4
    fouls: 12
    shotMinutes: 11 19 20 30 33 45+4 60 63 90+2 90+4
    cornerMinutes: 17 67 76 90+4
    foulMinutes: 7 13 17 37 41 41 43 61 67 85 90+2 90+5
  away:
    possession: 38
    shots: 11
    shotsOnTarget: 4
    corners: 3
    fouls: 7
    shotMinutes: 2 9 17 22 34 34 44 45+1 50 55 90+3
    cornerMinutes: 18 22 43
    foulMinutes: 12 40 45+1 56 58 59 90+9

periods:
  FIRST_HALF: { start: 2026-06-17T04:02:52Z, end: 2026-06-17T04:51:57Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-17T05:10:04Z, end: 2026-06-17T06:07:58Z, lastMinute: 90+13 }

group: J
matchday: 1
stadium: San Francisco Bay Area Stadium
city: San Francisco Bay Area
kickoffUtc: 2026-06-17T04:00:00Z
stage: GROUP
