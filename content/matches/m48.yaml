homeTeamId: col
awayTeamId: cod
status: FINISHED
homeScore: 1
awayScore: 0

events:
  - { minute: 46, type: SUB, team: cod, player: 14, off: 6, at: 2026-06-24T03:04:20Z }
  - { minute: 56, type: YELLOW, team: col, player: 3, at: 2026-06-24T03:17:13Z }
  - { minute: 57, type: SUB, team: cod, player: 23, off: 17, at: 2026-06-24T03:17:42Z }
  - { minute: 58, type: SUB, team: col, player: 20, off: 10, at: 2026-06-24T03:18:43Z }
  - { minute: 58, type: SUB, team: col, player: 9, off: 25, at: 2026-06-24T03:18:43Z }
  - { minute: 71, type: SUB, team: cod, player: 12, off: 26, at: 2026-06-24T03:31:48Z }
  - { minute: 71, type: SUB, team: cod, player: 18, off: 25, at: 2026-06-24T03:31:48Z }
  - { minute: 76, type: GOAL, team: col, player: 2, assist: 20, at: 2026-06-24T03:36:22Z }
  - { minute: 77, type: SUB, team: col, player: 6, off: 11, at: 2026-06-24T03:37:20Z }
  - { minute: 82, type: SUB, team: cod, player: 7, off: 8, at: 2026-06-24T03:42:28Z }
  - { minute: 90+3, type: YELLOW, team: cod, player: 18, at: 2026-06-24T03:53:58Z }
  - { minute: 90+4, type: YELLOW, team: col, player: 16, at: 2026-06-24T03:54:45Z }

lineups:
  home: { formation: 4-1-2-3, starters: 12 2 3 14 17 23 10 11 16 7 25 }
  away: { formation: 5-3-2, starters: 1 2 3 4 22 26 6 8 25 17 20 }

stats:
  home:
    possession: 64
    shots: 20
    shotsOnTarget: 9
    corners: 5
    fouls: 12
    shotMinutes: 4 4 11 11 15 16 17 19 24 31 39 41 45 45+3 50 50 76 86 86 90+6
    cornerMinutes: 11 17 50 64 86
    foulMinutes: 19 25 31 39 52 56 79 86 88 90
  away:
    possession: 36
    shots: 7
    shotsOnTarget: 1
    corners: 4
    fouls: 16
    shotMinutes: 1 45 53 74 89 90+1 90+3
    cornerMinutes: 36 45 90+3 90+3
    foulMinutes: 6 21 28 38 41 45+4 54 61 62 63 66 67 82 83 90+6

periods:
  FIRST_HALF: { start: 2026-06-24T02:00:01Z, end: 2026-06-24T02:50:03Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-24T03:06:16Z, end: 2026-06-24T03:57:28Z, lastMinute: 90+7 }

group: K
matchday: 2
stadium: Guadalajara Stadium
city: Guadalajara
kickoffUtc: 2026-06-24T02:00:00Z
stage: GROUP
