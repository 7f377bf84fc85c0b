homeTeamId: pan
awayTeamId: eng
status: FINISHED
homeScore: 0
awayScore: 2

events:
  - { minute: 46, type: SUB, team: pan, player: 17, off: 9, at: 2026-06-27T22:02:50Z }
  - { minute: 53, type: YELLOW, team: pan, player: 17, at: 2026-06-27T22:11:43Z }
  - { minute: 60, type: YELLOW, team: eng, player: 26, at: 2026-06-27T22:18:04Z }
  - { minute: 62, type: GOAL, team: eng, player: 10, assist: 7, at: 2026-06-27T22:20:24Z }
  - { minute: 63, type: SUB, team: eng, player: 25, off: 26, at: 2026-06-27T22:21:16Z }
  - { minute: 63, type: SUB, team: eng, player: 20, off: 7, at: 2026-06-27T22:21:16Z }
  - { minute: 67, type: GOAL, team: eng, player: 9, assist: 10, at: 2026-06-27T22:25:34Z }
  - { minute: 71, type: SUB, team: eng, player: 21, off: 10, at: 2026-06-27T22:29:09Z }
  - { minute: 71, type: SUB, team: pan, player: 10, off: 11, at: 2026-06-27T22:29:40Z }
  - { minute: 71, type: SUB, team: pan, player: 24, off: 7, at: 2026-06-27T22:29:40Z }
  - { minute: 83, type: YELLOW, team: pan, player: 16, at: 2026-06-27T22:41:56Z }
  - { minute: 84, type: SUB, team: eng, player: 14, off: 8, at: 2026-06-27T22:42:41Z }
  - { minute: 84, type: SUB, team: eng, player: 19, off: 9, at: 2026-06-27T22:42:41Z }
  - { minute: 88, type: SUB, team: pan, player: 19, off: 14, at: 2026-06-27T22:46:13Z }
  - { minute: 88, type: SUB, team: pan, player: 15, off: 26, at: 2026-06-27T22:46:13Z }

lineups:
  home: { formation: 3-4-3, starters: 22 3 4 14 16 23 26 6 7 11 9 }
  away: { formation: 4-2-3-1, starters: 1 2 3 6 26 8 10 17 7 9 11 }

stats:
  home:
    possession: 36
    shots: 13
    shotsOnTarget: 2
    corners: 3
    fouls: 16
    shotMinutes: 1 26 28 56 64 74 74 75 76 76 76 90 90+4
    cornerMinutes: 27 76 90+4
    foulMinutes: 3 7 11 15 17 17 21 42 45+1 45+1 46 80 86 90+4
  away:
    possession: 64
    shots: 17
    shotsOnTarget: 6
    corners: 7
    fouls: 13
    shotMinutes: 8 8 15 22 22 33 35 38 45+3 55 57 62 66 67 87 90+1 90+4
    cornerMinutes: 5 8 10 18 43 62 90+5
    foulMinutes: 10 14 18 52 58 64 72 73 74 79 88 90+5 90+6

periods:
  FIRST_HALF: { start: 2026-06-27T21:00:46Z, end: 2026-06-27T21:48:53Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-06-27T22:03:57Z, end: 2026-06-27T22:56:06Z, lastMinute: 90+8 }

group: L
matchday: 3
stadium: New York/New Jersey Stadium
city: New Jersey
kickoffUtc: 2026-06-27T21:00:00Z
stage: GROUP
