homeTeamId: irq
awayTeamId: nor
status: FINISHED
homeScore: 1
awayScore: 4

events:
  - { minute: 29, type: GOAL, team: nor, player: 9, assist: 5, at: 2026-06-16T22:29:12Z }
  - { minute: 39, type: GOAL, team: irq, player: 18, assist: 16, at: 2026-06-16T22:39:18Z }
  - { minute: 43, type: GOAL, team: nor, player: 9, at: 2026-06-16T22:43:20Z }
  - { minute: 59, type: SUB, team: irq, player: 21, off: 9, at: 2026-06-16T23:21:24Z }
  - { minute: 59, type: SUB, team: irq, player: 14, off: 24, at: 2026-06-16T23:21:24Z }
  - { minute: 73, type: SUB, team: nor, player: 4, off: 5, at: 2026-06-16T23:35:08Z }
  - { minute: 73, type: SUB, team: nor, player: 18, off: 14, at: 2026-06-16T23:35:08Z }
  - { minute: 73, type: SUB, team: nor, player: 21, off: 20, at: 2026-06-16T23:35:08Z }
  - { minute: 73, type: SUB, team: nor, player: 22, off: 7, at: 2026-06-16T23:35:08Z }
  - { minute: 73, type: SUB, team: irq, player: 25, off: 3, at: 2026-06-16T23:35:37Z }
  - { minute: 73, type: SUB, team: irq, player: 11, off: 17, at: 2026-06-16T23:35:37Z }
  - { minute: 76, type: GOAL, team: nor, player: 4, assist: 10, at: 2026-06-16T23:38:59Z }
  - { minute: 78, type: SUB, team: irq, player: 10, off: 8, at: 2026-06-16T23:40:18Z }
  - { minute: 81, type: SUB, team: nor, player: 6, off: 10, at: 2026-06-16T23:43:19Z }
  - { minute: 86, type: YELLOW, team: irq, player: 4, at: 2026-06-16T23:48:08Z }
  - { minute: 90+6, type: OWN_GOAL, team: irq, player: 18, at: 2026-06-16T23:59:02Z }

lineups:
  home: { formation: 4-4-2, starters: 12 3 4 5 23 8 16 24 9 17 18 }
  away: { formation: 4-1-2-3, starters: 1 3 5 17 8 10 14 7 9 20 26 }

stats:
  home:
    possession: 38
    shots: 11
    shotsOnTarget: 1
    corners: 2
    fouls: 12
    shotMinutes: 5 13 28 39 45+3 45+3 45+4 45+5 45+6 53 63
    cornerMinutes: 45+4 45+6
    foulMinutes: 10 17 22 35 44 49 53 54 82 90+5 90+6
  away:
    possession: 62
    shots: 11
    shotsOnTarget: 5
    corners: 5
    fouls: 13
    shotMinutes: 20 24 29 31 37 43 76 76 82 83 90+1
    cornerMinutes: 20 33 57 67 76
    foulMinutes: 4 6 8 24 33 36 37 45+1 45+2 64 78 79 90+4

periods:
  FIRST_HALF: { start: 2026-06-16T22:00:58Z, end: 2026-06-16T22:52:04Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-16T23:08:04Z, end: 2026-06-17T00:00:28Z, lastMinute: 90+8 }

group: I
matchday: 1
stadium: Boston Stadium
city: Boston
kickoffUtc: 2026-06-16T22:00:00Z
stage: GROUP
