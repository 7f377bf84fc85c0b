homeTeamId: sco
awayTeamId: mar
status: FINISHED
homeScore: 0
awayScore: 1

events:
  - { minute: 2, type: GOAL, team: mar, player: 11, assist: 10, at: 2026-06-19T22:01:17Z }
  - { minute: 22, type: YELLOW, team: mar, player: 14, at: 2026-06-19T22:22:09Z }
  - { minute: 60, type: SUB, team: sco, player: 17, off: 6, at: 2026-06-19T23:21:35Z }
  - { minute: 65, type: YELLOW, team: sco, player: 3, at: 2026-06-19T23:27:19Z }
  - { minute: 71, type: SUB, team: sco, player: 9, off: 10, at: 2026-06-19T23:33:10Z }
  - { minute: 71, type: SUB, team: sco, player: 23, off: 11, at: 2026-06-19T23:33:10Z }
  - { minute: 83, type: SUB, team: mar, player: 9, off: 11, at: 2026-06-19T23:45:16Z }
  - { minute: 83, type: SUB, team: mar, player: 7, off: 23, at: 2026-06-19T23:45:16Z }
  - { minute: 83, type: SUB, team: mar, player: 21, off: 10, at: 2026-06-19T23:45:16Z }
  - { minute: 88, type: SUB, team: sco, player: 24, off: 22, at: 2026-06-19T23:50:25Z }
  - { minute: 88, type: SUB, team: sco, player: 14, off: 7, at: 2026-06-19T23:50:25Z }
  - { minute: 90, type: SUB, team: mar, player: 15, off: 8, at: 2026-06-19T23:51:51Z }

lineups:
  home: { formation: 4-4-2, starters: 1 3 5 6 13 22 4 7 11 19 10 }
  away: { formation: 4-2-3-1, starters: 1 2 3 14 18 6 8 11 23 24 10 }

stats:
  home:
    possession: 42
    shots: 6
    shotsOnTarget: 0
    corners: 2
    fouls: 11
    shotMinutes: 45+1 45+2 64 85 86 88
    cornerMinutes: 86 90+7
    foulMinutes: 3 16 18 24 44 55 61 72 74 90+7
  away:
    possession: 58
    shots: 12
    shotsOnTarget: 2
    corners: 5
    fouls: 8
    shotMinutes: 2 20 30 36 38 50 52 58 62 90+1 90+3 90+5
    cornerMinutes: 12 20 20 51 52
    foulMinutes: 31 38 42 43 77 84 86

periods:
  FIRST_HALF: { start: 2026-06-19T22:00:08Z, end: 2026-06-19T22:50:15Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-19T23:07:27Z, end: 2026-06-19T23:59:04Z, lastMinute: 90+7 }

group: C
matchday: 2
stadium: Boston Stadium
city: Boston
kickoffUtc: 2026-06-19T22:00:00Z
stage: GROUP
