homeTeamId: arg
awayTeamId: egy
status: FINISHED
homeScore: 3
awayScore: 2

events:
  - { minute: 15, type: GOAL, team: egy, player: 2, assist: 19, at: 2026-07-07T16:15:45Z }
  - { minute: 21, type: YELLOW, team: egy, at: 2026-07-07T16:22:10Z }
  - { minute: 46, type: SUB, team: egy, player: 14, off: 8, at: 2026-07-07T17:07:37Z }
  - { minute: 66, type: SUB, team: arg, player: 22, off: 7, at: 2026-07-07T17:29:33Z }
  - { minute: 66, type: SUB, team: arg, player: 15, off: 3, at: 2026-07-07T17:29:33Z }
  - { minute: 67, type: GOAL, team: egy, player: 11, assist: 12, at: 2026-07-07T17:30:42Z }
  - { minute: 73, type: SUB, team: arg, player: 4, off: 26, at: 2026-07-07T17:36:43Z }
  - { minute: 73, type: SUB, team: egy, player: 7, off: 12, at: 2026-07-07T17:36:47Z }
  - { minute: 79, type: GOAL, team: arg, player: 13, assist: 10, at: 2026-07-07T17:42:36Z }
  - { minute: 80, type: SUB, team: egy, player: 22, off: 11, at: 2026-07-07T17:43:27Z }
  - { minute: 83, type: GOAL, team: arg, player: 10, assist: 4, at: 2026-07-07T17:46:55Z }
  - { minute: 90+2, type: GOAL, team: arg, player: 24, assist: 22, at: 2026-07-07T17:55:50Z }
  - { minute: 90+3, type: YELLOW, team: egy, player: 23, at: 2026-07-07T17:56:12Z }
  - { minute: 90+4, type: YELLOW, team: egy, player: 14, at: 2026-07-07T17:57:03Z }
  - { minute: 90+4, type: RED, team: egy, at: 2026-07-07T17:57:34Z }
  - { minute: 90+5, type: SUB, team: arg, player: 19, off: 13, at: 2026-07-07T17:58:27Z }
  - { minute: 90+5, type: SUB, team: arg, player: 25, off: 9, at: 2026-07-07T17:58:27Z }
  - { minute: 90+6, type: SUB, team: egy, player: 25, off: 17, at: 2026-07-07T17:58:59Z }
  - { minute: 90+8, type: YELLOW, team: egy, player: 19, at: 2026-07-07T18:01:22Z }
  - { minute: 90+9, type: YELLOW, team: egy, at: 2026-07-07T18:02:05Z }
  - { minute: 90, type: YELLOW, team: egy, player: 12, at: 2026-07-07T18:05:38Z }

lineups:
  home: { formation: 4-1-3-2, starters: 23 3 6 13 26 5 7 20 24 9 10 }
  away: { formation: 4-2-3-1, starters: 23 2 3 5 15 8 11 17 19 10 12 }

stats:
  home:
    possession: 62
    shots: 19
    shotsOnTarget: 7
    corners: 6
    fouls: 13
    shotMinutes: 21 28 29 31 38 39 43 47 53 58 61 70 74 75 78 79 82 83 90+2
    cornerMinutes: 41 62 66 67 79 82
    foulMinutes: 5 7 11 13 21 23 45 45+2 46 48 48 87 90+7
  away:
    possession: 38
    shots: 5
    shotsOnTarget: 2
    corners: 1
    fouls: 11
    shotMinutes: 15 35 67 77 90+2
    cornerMinutes: 14
    foulMinutes: 18 19 30 33 44 52 55 58 64 89

periods:
  FIRST_HALF: { start: 2026-07-07T16:01:40Z, end: 2026-07-07T16:52:52Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-07-07T17:08:56Z, end: 2026-07-07T18:05:05Z, lastMinute: 90+12 }

homeSlot: W86
awaySlot: W88
stadium: Atlanta Stadium
city: Atlanta
kickoffUtc: 2026-07-07T16:00:00Z
stage: R16
