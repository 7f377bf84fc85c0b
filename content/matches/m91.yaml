homeTeamId: bra
awayTeamId: nor
status: FINISHED
homeScore: 1
awayScore: 2

events:
  - { minute: 46, type: SUB, team: nor, player: 21, off: 20, at: 2026-07-05T21:06:35Z }
  - { minute: 46, type: SUB, team: nor, player: 22, off: 7, at: 2026-07-05T21:06:35Z }
  - { minute: 58, type: SUB, team: bra, player: 19, off: 9, at: 2026-07-05T21:20:05Z }
  - { minute: 63, type: SUB, team: nor, player: 14, off: 26, at: 2026-07-05T21:25:13Z }
  - { minute: 67, type: SUB, team: bra, player: 10, off: 22, at: 2026-07-05T21:29:03Z }
  - { minute: 67, type: SUB, team: bra, player: 18, off: 26, at: 2026-07-05T21:29:03Z }
  - { minute: 79, type: SUB, team: bra, player: 2, off: 8, at: 2026-07-05T21:40:40Z }
  - { minute: 79, type: GOAL, team: nor, player: 9, assist: 21, at: 2026-07-05T21:41:16Z }
  - { minute: 90, type: GOAL, team: nor, player: 9, assist: 21, at: 2026-07-05T21:51:26Z }
  - { minute: 90+5, type: SUB, team: nor, player: 4, off: 5, at: 2026-07-05T21:56:20Z }
  - { minute: 90+6, type: YELLOW, team: bra, player: 10, at: 2026-07-05T21:57:24Z }
  - { minute: 90+10, type: PENALTY_GOAL, team: bra, player: 10, at: 2026-07-05T22:01:59Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 3 4 13 16 5 8 7 9 22 26 }
  away: { formation: 4-1-2-3, starters: 1 3 5 17 6 8 10 7 9 20 26 }

stats:
  home:
    possession: 35
    shots: 14
    shotsOnTarget: 4
    corners: 5
    fouls: 7
    shotMinutes: 14 16 30 34 40 40 45+4 45+4 59 61 62 84 90+4 90+10
    cornerMinutes: 41 55 62 83 83
    foulMinutes: 23 31 38 47 48 74
  away:
    possession: 65
    shots: 9
    shotsOnTarget: 5
    corners: 5
    fouls: 6
    shotMinutes: 35 37 42 45+3 49 67 75 79 90
    cornerMinutes: 7 43 45+2 66 88
    foulMinutes: 10 16 45+6 82 90+8 90+8

periods:
  FIRST_HALF: { start: 2026-07-05T20:00:05Z, end: 2026-07-05T20:51:13Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-07-05T21:07:18Z, end: 2026-07-05T22:04:01Z, lastMinute: 90+12 }

homeSlot: W76
awaySlot: W78
stadium: New York/New Jersey Stadium
city: New Jersey
kickoffUtc: 2026-07-05T20:00:00Z
stage: R16
