homeTeamId: usa
awayTeamId: bel
status: FINISHED
homeScore: 1
awayScore: 4

events:
  - { minute: 9, type: GOAL, team: bel, player: 17, assist: 23, at: 2026-07-07T00:09:03Z }
  - { minute: 21, type: SUB, team: bel, player: 20, off: 24, at: 2026-07-07T00:20:36Z }
  - { minute: 31, type: GOAL, team: usa, player: 17, at: 2026-07-07T00:30:58Z }
  - { minute: 33, type: GOAL, team: bel, player: 17, assist: 10, at: 2026-07-07T00:32:55Z }
  - { minute: 35, type: YELLOW, team: usa, player: 8, at: 2026-07-07T00:34:40Z }
  - { minute: 46, type: SUB, team: usa, player: 7, off: 2, at: 2026-07-07T01:08:28Z }
  - { minute: 57, type: GOAL, team: bel, player: 20, assist: 17, at: 2026-07-07T01:20:29Z }
  - { minute: 59, type: SUB, team: usa, player: 14, off: 10, at: 2026-07-07T01:22:01Z }
  - { minute: 67, type: SUB, team: bel, player: 9, off: 17, at: 2026-07-07T01:30:28Z }
  - { minute: 67, type: SUB, team: bel, player: 11, off: 14, at: 2026-07-07T01:30:28Z }
  - { minute: 69, type: YELLOW, team: usa, player: 17, at: 2026-07-07T01:31:59Z }
  - { minute: 72, type: SUB, team: usa, player: 9, off: 4, at: 2026-07-07T01:35:44Z }
  - { minute: 89, type: SUB, team: bel, player: 22, off: 10, at: 2026-07-07T01:52:10Z }
  - { minute: 89, type: SUB, team: bel, player: 6, off: 23, at: 2026-07-07T01:52:10Z }
  - { minute: 90+2, type: SUB, team: usa, player: 19, off: 20, at: 2026-07-07T01:55:34Z }
  - { minute: 90+2, type: SUB, team: usa, player: 18, off: 5, at: 2026-07-07T01:55:34Z }
  - { minute: 90+3, type: GOAL, team: bel, player: 9, assist: 20, at: 2026-07-07T01:56:18Z }

lineups:
  home: { formation: 3-5-2, starters: 24 2 3 5 13 16 4 8 17 10 20 }
  away: { formation: 4-2-3-1, starters: 1 4 5 21 25 8 23 24 10 14 17 }

stats:
  home:
    possession: 56
    shots: 7
    shotsOnTarget: 2
    corners: 3
    fouls: 11
    shotMinutes: 31 45 45 66 79 82 83
    cornerMinutes: 45+7 66 83
    foulMinutes: 7 11 23 42 75 76 81 87 90+2
  away:
    possession: 44
    shots: 15
    shotsOnTarget: 7
    corners: 5
    fouls: 9
    shotMinutes: 1 1 1 2 8 9 14 33 39 43 45+4 57 62 85 90+3
    cornerMinutes: 2 39 45+3 51 63
    foulMinutes: 21 29 30 45+4 47 67 77 83 86

periods:
  FIRST_HALF: { start: 2026-07-07T00:00:27Z, end: 2026-07-07T00:51:57Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-07-07T01:08:54Z, end: 2026-07-07T01:58:17Z, lastMinute: 90+5 }

homeSlot: W81
awaySlot: W82
stadium: Seattle Stadium
city: Seattle
kickoffUtc: 2026-07-07T00:00:00Z
stage: R16
