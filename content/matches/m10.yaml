homeTeamId: ger
awayTeamId: cuw
status: FINISHED
homeScore: 7
awayScore: 1

events:
  - { minute: 6, type: GOAL, team: ger, player: 23, assist: 17, at: 2026-06-14T17:07:01Z }
  - { minute: 21, type: GOAL, team: cuw, player: 8, at: 2026-06-14T17:22:29Z }
  - { minute: 38, type: GOAL, team: ger, player: 15, assist: 18, at: 2026-06-14T17:39:14Z }
  - { minute: 45+5, type: PENALTY_GOAL, team: ger, player: 7, at: 2026-06-14T17:50:53Z }
  - { minute: 46, type: SUB, team: cuw, player: 11, off: 12, at: 2026-06-14T18:07:41Z }
  - { minute: 47, type: GOAL, team: ger, player: 10, assist: 6, at: 2026-06-14T18:09:35Z }
  - { minute: 64, type: SUB, team: ger, player: 26, off: 10, at: 2026-06-14T18:27:01Z }
  - { minute: 65, type: SUB, team: cuw, player: 16, off: 9, at: 2026-06-14T18:27:39Z }
  - { minute: 68, type: GOAL, team: ger, player: 18, assist: 26, at: 2026-06-14T18:31:09Z }
  - { minute: 72, type: SUB, team: ger, player: 8, off: 23, at: 2026-06-14T18:35:01Z }
  - { minute: 72, type: SUB, team: ger, player: 2, off: 4, at: 2026-06-14T18:35:01Z }
  - { minute: 72, type: SUB, team: ger, player: 22, off: 18, at: 2026-06-14T18:35:01Z }
  - { minute: 78, type: GOAL, team: ger, player: 26, assist: 6, at: 2026-06-14T18:40:33Z }
  - { minute: 82, type: SUB, team: cuw, player: 19, off: 21, at: 2026-06-14T18:45:25Z }
  - { minute: 83, type: SUB, team: ger, player: 3, off: 6, at: 2026-06-14T18:45:40Z }
  - { minute: 88, type: GOAL, team: ger, player: 7, assist: 26, at: 2026-06-14T18:51:10Z }

lineups:
  home: { formation: 3-4-3, starters: 1 4 6 15 18 5 10 17 19 23 7 }
  away: { formation: 4-1-2-3, starters: 1 5 18 23 24 7 8 10 21 9 12 }

stats:
  home:
    possession: 62
    shots: 26
    shotsOnTarget: 12
    corners: 8
    fouls: 18
    shotMinutes: 6 6 7 9 10 11 12 14 28 30 32 38 45 45 45 45+5 47 50 53 54 54 63 68 78 86 88
    cornerMinutes: 28 29 31 38 44 45 54 82
    foulMinutes: 1 3 17 18 21 34 39 52 53 55 57 60 60 61 66 73 74 86
  away:
    possession: 38
    shots: 8
    shotsOnTarget: 2
    corners: 1
    fouls: 11
    shotMinutes: 19 21 36 45+2 62 67 75 76
    cornerMinutes: 85
    foulMinutes: 5 12 27 40 45+3 46 50 51 83 87 90+4

periods:
  FIRST_HALF: { start: 2026-06-14T17:01:44Z, end: 2026-06-14T17:51:57Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-14T18:08:27Z, end: 2026-06-14T18:58:42Z, lastMinute: 90+6 }

group: E
matchday: 1
stadium: Houston Stadium
city: Houston
kickoffUtc: 2026-06-14T17:00:00Z
stage: GROUP
