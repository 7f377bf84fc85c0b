homeTeamId: col
awayTeamId: por
status: FINISHED
homeScore: 0
awayScore: 0

events:
  - { minute: 46, type: SUB, team: por, player: 15, off: 21, at: 2026-06-28T00:36:21Z }
  - { minute: 46, type: SUB, team: por, player: 5, off: 20, at: 2026-06-28T00:36:21Z }
  - { minute: 60, type: SUB, team: col, player: 6, off: 16, at: 2026-06-28T00:51:22Z }
  - { minute: 60, type: SUB, team: col, player: 25, off: 9, at: 2026-06-28T00:51:22Z }
  - { minute: 70, type: SUB, team: por, player: 17, off: 11, at: 2026-06-28T01:01:54Z }
  - { minute: 70, type: SUB, team: por, player: 24, off: 23, at: 2026-06-28T01:01:54Z }
  - { minute: 76, type: SUB, team: col, player: 5, off: 11, at: 2026-06-28T01:07:26Z }
  - { minute: 76, type: SUB, team: col, player: 20, off: 10, at: 2026-06-28T01:07:26Z }
  - { minute: 86, type: YELLOW, team: col, player: 14, at: 2026-06-28T01:17:46Z }
  - { minute: 87, type: SUB, team: col, player: 2, off: 4, at: 2026-06-28T01:18:14Z }
  - { minute: 90+2, type: SUB, team: por, player: 6, off: 25, at: 2026-06-28T01:23:48Z }

lineups:
  home: { formation: 4-1-2-3, starters: 12 3 4 14 22 23 10 11 16 7 9 }
  away: { formation: 4-2-3-1, starters: 1 3 13 20 25 8 21 23 7 11 18 }

stats:
  home:
    possession: 56
    shots: 24
    shotsOnTarget: 7
    corners: 5
    fouls: 12
    shotMinutes: 1 1 6 14 17 17 22 44 44 45 45+1 45+3 55 55 62 65 65 66 67 73 74 88 90+1 90+5
    cornerMinutes: 18 65 67 74 90+1
    foulMinutes: 4 23 45 47 49 63 74 75 79 81 82 90+5
  away:
    possession: 44
    shots: 13
    shotsOnTarget: 2
    corners: 2
    fouls: 6
    shotMinutes: 4 12 24 38 39 39 40 42 45+2 51 57 78 90+3
    cornerMinutes: 78 81
    foulMinutes: 1 33 36 44 48 83

periods:
  FIRST_HALF: { start: 2026-06-27T23:31:08Z, end: 2026-06-28T00:19:17Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-06-28T00:37:06Z, end: 2026-06-28T01:28:06Z, lastMinute: 90+6 }

group: K
matchday: 3
stadium: Miami Stadium
city: Miami
kickoffUtc: 2026-06-27T23:30:00Z
stage: GROUP
