homeTeamId: eng
awayTeamId: cro
status: FINISHED
homeScore: 4
awayScore: 2

events:
  - { minute: 12, type: PENALTY_GOAL, team: eng, player: 9, at: 2026-06-17T20:11:22Z }
  - { minute: 36, type: GOAL, team: cro, player: 16, assist: 17, at: 2026-06-17T20:35:36Z }
  - { minute: 42, type: GOAL, team: eng, player: 9, assist: 4, at: 2026-06-17T20:41:19Z }
  - { minute: 45+5, type: GOAL, team: cro, player: 26, assist: 14, at: 2026-06-17T20:49:59Z }
  - { minute: 47, type: GOAL, team: eng, player: 10, assist: 8, at: 2026-06-17T21:10:38Z }
  - { minute: 58, type: SUB, team: cro, player: 8, off: 10, at: 2026-06-17T21:21:22Z }
  - { minute: 66, type: SUB, team: cro, player: 20, off: 26, at: 2026-06-17T21:29:42Z }
  - { minute: 66, type: SUB, team: cro, player: 24, off: 22, at: 2026-06-17T21:29:42Z }
  - { minute: 72, type: SUB, team: eng, player: 17, off: 4, at: 2026-06-17T21:35:23Z }
  - { minute: 72, type: SUB, team: eng, player: 7, off: 20, at: 2026-06-17T21:35:23Z }
  - { minute: 72, type: SUB, team: eng, player: 11, off: 18, at: 2026-06-17T21:35:23Z }
  - { minute: 78, type: SUB, team: cro, player: 9, off: 15, at: 2026-06-17T21:42:01Z }
  - { minute: 78, type: SUB, team: cro, player: 13, off: 16, at: 2026-06-17T21:42:01Z }
  - { minute: 79, type: SUB, team: eng, player: 25, off: 10, at: 2026-06-17T21:43:15Z }
  - { minute: 85, type: GOAL, team: eng, player: 11, assist: 7, at: 2026-06-17T21:49:00Z }
  - { minute: 87, type: SUB, team: eng, player: 6, off: 5, at: 2026-06-17T21:50:39Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 2 3 5 24 4 8 10 9 18 20 }
  away: { formation: 3-4-3, starters: 1 2 4 6 22 10 15 16 17 14 26 }

stats:
  home:
    possession: 53
    shots: 22
    shotsOnTarget: 11
    corners: 8
    fouls: 10
    shotMinutes: 8 9 12 16 16 31 35 42 45+1 47 48 49 52 55 56 56 57 57 69 82 85 90+6
    cornerMinutes: 9 16 42 49 53 53 55 57
    foulMinutes: 19 20 33 39 39 45+4 51 62 83 90+4
  away:
    possession: 47
    shots: 10
    shotsOnTarget: 5
    corners: 2
    fouls: 12
    shotMinutes: 3 36 45+4 45+5 76 77 81 84 90+4 90+5
    cornerMinutes: 3 90+5
    foulMinutes: 9 28 32 32 45 61 64 67 73 79 90 90+5

periods:
  FIRST_HALF: { start: 2026-06-17T20:00:04Z, end: 2026-06-17T20:51:00Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-17T21:09:14Z, end: 2026-06-17T22:00:30Z, lastMinute: 90+7 }

group: L
matchday: 1
stadium: Dallas Stadium
city: Dallas
kickoffUtc: 2026-06-17T20:00:00Z
stage: GROUP
