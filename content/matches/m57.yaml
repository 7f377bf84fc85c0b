homeTeamId: jpn
awayTeamId: swe
status: FINISHED
homeScore: 1
awayScore: 1

events:
  - { minute: 32, type: YELLOW, team: swe, player: 4, at: 2026-06-25T23:31:14Z }
  - { minute: 37, type: SUB, team: swe, player: 7, off: 4, at: 2026-06-25T23:36:41Z }
  - { minute: 39, type: SUB, team: jpn, player: 3, off: 4, at: 2026-06-25T23:38:08Z }
  - { minute: 56, type: GOAL, team: jpn, player: 11, assist: 10, at: 2026-06-26T00:16:00Z }
  - { minute: 62, type: GOAL, team: swe, player: 11, assist: 17, at: 2026-06-26T00:21:56Z }
  - { minute: 66, type: SUB, team: jpn, player: 19, off: 18, at: 2026-06-26T00:26:35Z }
  - { minute: 66, type: SUB, team: jpn, player: 14, off: 10, at: 2026-06-26T00:26:35Z }
  - { minute: 75, type: SUB, team: swe, player: 8, off: 21, at: 2026-06-26T00:34:57Z }
  - { minute: 75, type: SUB, team: swe, player: 13, off: 24, at: 2026-06-26T00:34:57Z }
  - { minute: 75, type: SUB, team: jpn, player: 5, off: 13, at: 2026-06-26T00:35:24Z }
  - { minute: 75, type: SUB, team: jpn, player: 16, off: 20, at: 2026-06-26T00:35:24Z }
  - { minute: 77, type: YELLOW, team: jpn, player: 3, at: 2026-06-26T00:36:53Z }
  - { minute: 84, type: YELLOW, team: swe, player: 17, at: 2026-06-26T00:44:45Z }
  - { minute: 87, type: SUB, team: swe, player: 15, off: 3, at: 2026-06-26T00:47:42Z }
  - { minute: 87, type: SUB, team: swe, player: 10, off: 5, at: 2026-06-26T00:47:42Z }

lineups:
  home: { formation: 3-4-3, starters: 1 2 4 20 21 7 10 11 13 15 18 }
  away: { formation: 3-4-3, starters: 1 2 3 4 5 21 24 18 9 11 17 }

stats:
  home:
    possession: 50
    shots: 8
    shotsOnTarget: 3
    corners: 2
    fouls: 20
    shotMinutes: 15 22 40 45 48 52 56 83
    cornerMinutes: 45+1 83
    foulMinutes: 4 10 15 17 28 35 37 41 42 45+1 45+3 60 63 64 67 76 80 85 88
  away:
    possession: 50
    shots: 11
    shotsOnTarget: 5
    corners: 8
    fouls: 11
    shotMinutes: 6 45+3 50 62 65 78 79 79 81 90+3 90+4
    cornerMinutes: 1 2 45+4 49 50 65 79 90+4
    foulMinutes: 8 29 38 43 43 51 66 72 74

periods:
  FIRST_HALF: { start: 2026-06-25T23:00:02Z, end: 2026-06-25T23:50:05Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-26T00:05:47Z, end: 2026-06-26T00:57:54Z, lastMinute: 90+8 }

group: F
matchday: 3
stadium: Dallas Stadium
city: Dallas
kickoffUtc: 2026-06-25T23:00:00Z
stage: GROUP
