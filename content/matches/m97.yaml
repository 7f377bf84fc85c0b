homeTeamId: fra
awayTeamId: mar
status: FINISHED
homeScore: 2
awayScore: 0

events:
  - { minute: 60, type: GOAL, team: fra, player: 10, assist: 20, at: 2026-07-09T21:23:39Z }
  - { minute: 62, type: SUB, team: mar, player: 4, off: 6, at: 2026-07-09T21:25:24Z }
  - { minute: 62, type: SUB, team: mar, player: 9, off: 23, at: 2026-07-09T21:25:24Z }
  - { minute: 63, type: YELLOW, team: mar, player: 14, at: 2026-07-09T21:26:51Z }
  - { minute: 66, type: GOAL, team: fra, player: 7, assist: 10, at: 2026-07-09T21:29:42Z }
  - { minute: 71, type: SUB, team: fra, player: 18, off: 6, at: 2026-07-09T21:34:32Z }
  - { minute: 74, type: SUB, team: mar, player: 13, off: 26, at: 2026-07-09T21:37:31Z }
  - { minute: 74, type: SUB, team: mar, player: 16, off: 10, at: 2026-07-09T21:37:31Z }
  - { minute: 77, type: SUB, team: fra, player: 22, off: 10, at: 2026-07-09T21:41:06Z }
  - { minute: 77, type: SUB, team: fra, player: 12, off: 20, at: 2026-07-09T21:41:06Z }
  - { minute: 85, type: SUB, team: mar, player: 17, off: 7, at: 2026-07-09T21:48:31Z }
  - { minute: 87, type: SUB, team: fra, player: 2, off: 5, at: 2026-07-09T21:50:24Z }

lineups:
  home: { formation: 4-2-3-1, starters: 16 3 4 5 17 6 14 7 10 11 20 }
  away: { formation: 4-2-3-1, starters: 1 2 3 14 26 6 7 8 23 24 10 }

stats:
  home:
    possession: 50
    shots: 22
    shotsOnTarget: 8
    corners: 5
    fouls: 10
    shotMinutes: 4 4 10 18 20 21 28 33 35 36 45+1 45+2 45+2 55 56 60 66 86 87 88 90+4 90+7
    cornerMinutes: 4 21 36 80 88
    foulMinutes: 9 15 39 42 45+3 45+4 58 79 82 83
  away:
    possession: 50
    shots: 5
    shotsOnTarget: 1
    corners: 5
    fouls: 13
    shotMinutes: 45+5 48 83 84 90+5
    cornerMinutes: 24 52 73 84 90+2
    foulMinutes: 2 14 19 25 38 42 54 74 90 90+3 90+3 90+6

periods:
  FIRST_HALF: { start: 2026-07-09T20:00:46Z, end: 2026-07-09T20:50:53Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-07-09T21:09:22Z, end: 2026-07-09T22:00:34Z, lastMinute: 90+7 }

homeSlot: W89
awaySlot: W90
stadium: Boston Stadium
city: Boston
kickoffUtc: 2026-07-09T20:00:00Z
stage: QF
