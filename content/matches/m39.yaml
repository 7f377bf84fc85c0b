homeTeamId: bel
awayTeamId: irn
status: FINISHED
homeScore: 0
awayScore: 0

events:
  - { minute: 3, type: YELLOW, team: bel, player: 9, at: 2026-06-21T19:02:39Z }
  - { minute: 33, type: YELLOW, team: irn, player: 6, at: 2026-06-21T19:32:43Z }
  - { minute: 46, type: SUB, team: irn, player: 7, off: 2, at: 2026-06-21T20:09:49Z }
  - { minute: 58, type: SUB, team: bel, player: 21, off: 15, at: 2026-06-21T20:22:33Z }
  - { minute: 58, type: SUB, team: bel, player: 20, off: 23, at: 2026-06-21T20:22:33Z }
  - { minute: 58, type: SUB, team: bel, player: 14, off: 22, at: 2026-06-21T20:22:33Z }
  - { minute: 66, type: SUB, team: irn, player: 16, off: 8, at: 2026-06-21T20:30:55Z }
  - { minute: 66, type: SUB, team: irn, player: 5, off: 3, at: 2026-06-21T20:30:55Z }
  - { minute: 66, type: RED, team: bel, player: 25, at: 2026-06-21T20:31:22Z }
  - { minute: 73, type: SUB, team: bel, player: 3, off: 9, at: 2026-06-21T20:37:34Z }
  - { minute: 79, type: SUB, team: irn, player: 20, off: 14, at: 2026-06-21T20:43:29Z }
  - { minute: 85, type: SUB, team: irn, player: 18, off: 6, at: 2026-06-21T20:49:45Z }
  - { minute: 87, type: SUB, team: bel, player: 26, off: 7, at: 2026-06-21T20:52:06Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 4 5 15 25 7 8 22 23 9 10 }
  away: { formation: 5-2-3, starters: 1 2 3 4 13 19 23 6 8 14 9 }

stats:
  home:
    possession: 66
    shots: 23
    shotsOnTarget: 7
    corners: 4
    fouls: 7
    shotMinutes: 8 9 9 10 19 22 22 42 44 44 45+3 46 50 51 59 62 62 84 84 86 90+3 90+4 90+5
    cornerMinutes: 3 22 50 50
    foulMinutes: 11 13 24 45+6 53
  away:
    possession: 34
    shots: 7
    shotsOnTarget: 3
    corners: 2
    fouls: 9
    shotMinutes: 14 15 46 53 65 81 88
    cornerMinutes: 15 65
    foulMinutes: 37 38 43 45+4 47 64 80 83

periods:
  FIRST_HALF: { start: 2026-06-21T19:00:04Z, end: 2026-06-21T19:53:17Z, lastMinute: 45+9 }
  SECOND_HALF: { start: 2026-06-21T20:10:28Z, end: 2026-06-21T21:00:36Z, lastMinute: 90+6 }

group: G
matchday: 2
stadium: Los Angeles Stadium
city: Los Angeles
kickoffUtc: 2026-06-21T19:00:00Z
stage: GROUP
