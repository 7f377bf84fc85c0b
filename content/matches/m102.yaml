homeTeamId: eng
awayTeamId: arg
status: FINISHED
homeScore: 1
awayScore: 2

events:
  - { minute: 37, type: YELLOW, team: eng, player: 8, at: 2026-07-15T19:36:17Z }
  - { minute: 42, type: YELLOW, team: arg, player: 6, at: 2026-07-15T19:41:18Z }
  - { minute: 51, type: YELLOW, team: arg, player: 13, at: 2026-07-15T20:11:41Z }
  - { minute: 55, type: GOAL, team: eng, player: 18, assist: 17, at: 2026-07-15T20:15:24Z }
  - { minute: 64, type: SUB, team: arg, player: 15, off: 5, at: 2026-07-15T20:24:45Z }
  - { minute: 72, type: SUB, team: eng, player: 2, off: 18, at: 2026-07-15T20:32:12Z }
  - { minute: 72, type: SUB, team: arg, player: 19, off: 6, at: 2026-07-15T20:32:28Z }
  - { minute: 72, type: SUB, team: arg, player: 4, off: 26, at: 2026-07-15T20:32:28Z }
  - { minute: 72, type: SUB, team: arg, player: 7, off: 17, at: 2026-07-15T20:32:28Z }
  - { minute: 81, type: SUB, team: arg, player: 22, off: 3, at: 2026-07-15T20:41:28Z }
  - { minute: 82, type: SUB, team: eng, player: 15, off: 24, at: 2026-07-15T20:42:36Z }
  - { minute: 82, type: SUB, team: eng, player: 3, off: 4, at: 2026-07-15T20:42:36Z }
  - { minute: 85, type: GOAL, team: arg, player: 24, assist: 10, at: 2026-07-15T20:45:54Z }
  - { minute: 90+2, type: GOAL, team: arg, player: 22, assist: 10, at: 2026-07-15T20:52:28Z }
  - { minute: 90+4, type: YELLOW, team: arg, player: 7, at: 2026-07-15T20:54:38Z }
  - { minute: 90+6, type: SUB, team: eng, player: 22, off: 5, at: 2026-07-15T20:56:07Z }
  - { minute: 90+6, type: SUB, team: eng, player: 11, off: 25, at: 2026-07-15T20:56:07Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 5 6 24 25 4 8 10 17 9 18 }
  away: { formation: 4-4-2, starters: 23 3 6 13 26 5 20 24 9 10 17 }

stats:
  home:
    possession: 38
    shots: 5
    shotsOnTarget: 2
    corners: 1
    fouls: 11
    shotMinutes: 33 55 66 66 79
    cornerMinutes: 8
    foulMinutes: 8 9 10 21 23 30 52 67 90+9 90+12
  away:
    possession: 62
    shots: 15
    shotsOnTarget: 5
    corners: 6
    fouls: 15
    shotMinutes: 38 38 47 47 54 61 69 75 76 76 84 85 85 90+2 90+2
    cornerMinutes: 24 48 58 68 68 85
    foulMinutes: 2 3 6 9 16 25 32 34 35 43 45+3 69 81

periods:
  FIRST_HALF: { start: 2026-07-15T19:00:13Z, end: 2026-07-15T19:48:34Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-07-15T20:06:01Z, end: 2026-07-15T21:02:50Z, lastMinute: 90+12 }

homeSlot: W99
awaySlot: W100
stadium: Atlanta Stadium
city: Atlanta
kickoffUtc: 2026-07-15T19:00:00Z
stage: SF
