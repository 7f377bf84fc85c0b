homeTeamId: tur
awayTeamId: usa
status: FINISHED
homeScore: 3
awayScore: 2

events:
  - { minute: 3, type: GOAL, team: usa, player: 6, assist: 14, at: 2026-06-26T02:02:20Z }
  - { minute: 10, type: GOAL, team: tur, player: 8, assist: 21, at: 2026-06-26T02:09:52Z }
  - { minute: 19, type: YELLOW, team: usa, player: 14, at: 2026-06-26T02:18:09Z }
  - { minute: 31, type: GOAL, team: tur, player: 21, assist: 6, at: 2026-06-26T02:30:36Z }
  - { minute: 49, type: GOAL, team: usa, player: 14, at: 2026-06-26T03:10:56Z }
  - { minute: 58, type: SUB, team: usa, player: 10, off: 21, at: 2026-06-26T03:20:09Z }
  - { minute: 76, type: SUB, team: usa, player: 2, off: 7, at: 2026-06-26T03:38:47Z }
  - { minute: 76, type: SUB, team: usa, player: 26, off: 11, at: 2026-06-26T03:38:47Z }
  - { minute: 76, type: SUB, team: usa, player: 16, off: 23, at: 2026-06-26T03:38:47Z }
  - { minute: 84, type: SUB, team: tur, player: 26, off: 11, at: 2026-06-26T03:46:09Z }
  - { minute: 84, type: SUB, team: tur, player: 4, off: 2, at: 2026-06-26T03:46:09Z }
  - { minute: 86, type: SUB, team: usa, player: 17, off: 8, at: 2026-06-26T03:48:36Z }
  - { minute: 88, type: SUB, team: tur, player: 22, off: 6, at: 2026-06-26T03:50:28Z }
  - { minute: 90+1, type: SUB, team: tur, player: 18, off: 24, at: 2026-06-26T03:53:50Z }
  - { minute: 90+1, type: SUB, team: tur, player: 17, off: 21, at: 2026-06-26T03:53:50Z }
  - { minute: 90+8, type: GOAL, team: tur, player: 22, at: 2026-06-26T04:00:42Z }

lineups:
  home: { formation: 3-4-3, starters: 23 2 13 14 15 5 6 8 11 21 24 }
  away: { formation: 4-1-2-3, starters: 1 6 12 22 23 7 8 14 9 11 21 }

stats:
  home:
    possession: 47
    shots: 8
    shotsOnTarget: 2
    corners: 2
    fouls: 13
    shotMinutes: 10 31 40 43 72 81 90+8 90+8
    cornerMinutes: 41 43
    foulMinutes: 8 16 27 33 38 44 45 53 54 67 71 83 89
  away:
    possession: 53
    shots: 18
    shotsOnTarget: 7
    corners: 9
    fouls: 13
    shotMinutes: 1 2 3 13 13 29 45 45+3 49 62 62 63 63 63 66 77 90+3 90+5
    cornerMinutes: 2 3 29 42 45+3 48 60 66 77
    foulMinutes: 4 10 14 21 39 39 45+1 53 57 71 84 90+5

periods:
  FIRST_HALF: { start: 2026-06-26T02:00:05Z, end: 2026-06-26T02:51:09Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-26T03:07:50Z, end: 2026-06-26T04:01:47Z, lastMinute: 90+9 }

group: D
matchday: 3
stadium: Los Angeles Stadium
city: Los Angeles
kickoffUtc: 2026-06-26T02:00:00Z
stage: GROUP
