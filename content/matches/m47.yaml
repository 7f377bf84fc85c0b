homeTeamId: por
awayTeamId: uzb
status: FINISHED
homeScore: 5
awayScore: 0

events:
  - { minute: 6, type: GOAL, team: por, player: 7, assist: 20, at: 2026-06-23T17:05:59Z }
  - { minute: 14, type: YELLOW, team: uzb, player: 9, at: 2026-06-23T17:13:40Z }
  - { minute: 17, type: GOAL, team: por, player: 25, at: 2026-06-23T17:16:34Z }
  - { minute: 39, type: GOAL, team: por, player: 7, assist: 8, at: 2026-06-23T17:38:16Z }
  - { minute: 46, type: SUB, team: uzb, player: 3, off: 13, at: 2026-06-23T18:07:28Z }
  - { minute: 46, type: SUB, team: uzb, player: 6, off: 9, at: 2026-06-23T18:07:28Z }
  - { minute: 46, type: SUB, team: por, player: 2, off: 20, at: 2026-06-23T18:07:57Z }
  - { minute: 46, type: SUB, team: por, player: 26, off: 18, at: 2026-06-23T18:07:57Z }
  - { minute: 60, type: OWN_GOAL, team: uzb, player: 12, at: 2026-06-23T18:23:14Z }
  - { minute: 63, type: SUB, team: por, player: 16, off: 11, at: 2026-06-23T18:26:59Z }
  - { minute: 68, type: YELLOW, team: por, player: 13, at: 2026-06-23T18:31:33Z }
  - { minute: 73, type: SUB, team: uzb, player: 21, off: 22, at: 2026-06-23T18:36:42Z }
  - { minute: 76, type: SUB, team: por, player: 10, off: 15, at: 2026-06-23T18:39:18Z }
  - { minute: 83, type: SUB, team: por, player: 17, off: 23, at: 2026-06-23T18:46:14Z }
  - { minute: 87, type: GOAL, team: por, player: 17, at: 2026-06-23T18:50:52Z }
  - { minute: 90+2, type: SUB, team: uzb, player: 10, off: 24, at: 2026-06-23T18:55:14Z }
  - { minute: 90+2, type: SUB, team: uzb, player: 23, off: 7, at: 2026-06-23T18:55:14Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 3 13 20 25 8 15 23 7 11 18 }
  away: { formation: 3-4-3, starters: 12 2 5 13 18 24 7 9 19 22 14 }

stats:
  home:
    possession: 62
    shots: 17
    shotsOnTarget: 9
    corners: 3
    fouls: 14
    shotMinutes: 2 4 6 11 17 21 39 42 45+6 47 58 60 73 74 84 87 90+3
    cornerMinutes: 3 60 83
    foulMinutes: 23 26 28 32 34 42 45+2 45+4 50 63 80 90+1 90+5
  away:
    possession: 38
    shots: 7
    shotsOnTarget: 2
    corners: 2
    fouls: 15
    shotMinutes: 19 43 45+2 52 55 62 78
    cornerMinutes: 56 61
    foulMinutes: 6 10 20 22 29 35 53 56 66 74 75 79 87 90+3

periods:
  FIRST_HALF: { start: 2026-06-23T17:00:08Z, end: 2026-06-23T17:51:20Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-23T18:09:05Z, end: 2026-06-23T18:59:16Z, lastMinute: 90+6 }

group: K
matchday: 2
stadium: Houston Stadium
city: Houston
kickoffUtc: 2026-06-23T17:00:00Z
stage: GROUP
