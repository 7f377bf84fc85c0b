homeTeamId: nor
awayTeamId: eng
status: FINISHED
homeScore: 1
awayScore: 2

events:
  - { minute: 36, type: GOAL, team: nor, player: 21, assist: 10, at: 2026-07-11T21:36:21Z }
  - { minute: 45+2, type: GOAL, team: eng, player: 10, assist: 18, at: 2026-07-11T21:47:29Z }
  - { minute: 46, type: SUB, team: eng, player: 21, off: 4, at: 2026-07-11T22:06:18Z }
  - { minute: 46, type: SUB, team: eng, player: 7, off: 20, at: 2026-07-11T22:06:18Z }
  - { minute: 60, type: SUB, team: nor, player: 14, off: 26, at: 2026-07-11T22:22:04Z }
  - { minute: 67, type: SUB, team: nor, player: 22, off: 7, at: 2026-07-11T22:29:22Z }
  - { minute: 67, type: SUB, team: nor, player: 20, off: 21, at: 2026-07-11T22:29:22Z }
  - { minute: 71, type: SUB, team: eng, player: 24, off: 18, at: 2026-07-11T22:32:40Z }
  - { minute: 86, type: SUB, team: eng, player: 25, off: 3, at: 2026-07-11T22:47:47Z }
  - { minute: 89, type: SUB, team: eng, player: 17, off: 2, at: 2026-07-11T22:50:56Z }
  - { minute: 90, type: SUB, team: nor, player: 16, off: 5, at: 2026-07-11T22:51:25Z }
  - { minute: 91, type: SUB, team: nor, player: 4, off: 17, at: 2026-07-11T23:05:45Z }
  - { minute: 93, type: GOAL, team: eng, player: 10, at: 2026-07-11T23:09:52Z }
  - { minute: 106, type: SUB, team: nor, player: 11, off: 9, at: 2026-07-11T23:27:54Z }
  - { minute: 111, type: SUB, team: eng, player: 15, off: 10, at: 2026-07-11T23:34:34Z }
  - { minute: 117, type: YELLOW, team: nor, player: 3, at: 2026-07-11T23:40:53Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 3 5 17 6 8 10 21 7 9 26 }
  away: { formation: 4-2-3-1, starters: 1 2 3 5 6 4 8 10 9 18 20 }

stats:
  home:
    possession: 48
    shots: 13
    shotsOnTarget: 4
    corners: 7
    fouls: 10
    shotMinutes: 35 36 39 40 44 53 76 76 85 104 109 114 114
    cornerMinutes: 53 54 59 76 83 104 114
    foulMinutes: 8 28 31 38 42 46 65 90+2 105+3 106
  away:
    possession: 52
    shots: 14
    shotsOnTarget: 7
    corners: 4
    fouls: 8
    shotMinutes: 29 45 45+2 45+3 48 51 90+5 93 93 93 105+3 109 110 110
    cornerMinutes: 16 45 89 92
    foulMinutes: 11 20 39 89 90+6 107 116 116

periods:
  FIRST_HALF: { start: 2026-07-11T21:01:19Z, end: 2026-07-11T21:50:43Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-07-11T22:07:23Z, end: 2026-07-11T23:00:58Z, lastMinute: 90+9 }
  EXTRA_FIRST: { start: 2026-07-11T23:07:18Z, end: 2026-07-11T23:25:24Z, lastMinute: 105+4 }
  EXTRA_SECOND: { start: 2026-07-11T23:29:19Z, end: 2026-07-11T23:46:30Z, lastMinute: 120+3 }

homeSlot: W91
awaySlot: W92
stadium: Miami Stadium
city: Miami
kickoffUtc: 2026-07-11T21:00:00Z
stage: QF
