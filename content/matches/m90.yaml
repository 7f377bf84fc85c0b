homeTeamId: can
awayTeamId: mar
status: FINISHED
homeScore: 0
awayScore: 3

events:
  - { minute: 20, type: YELLOW, team: mar, player: 25, at: 2026-07-04T17:20:19Z }
  - { minute: 22, type: SUB, team: mar, player: 9, off: 11, at: 2026-07-04T17:22:11Z }
  - { minute: 40, type: YELLOW, team: mar, player: 2, at: 2026-07-04T17:40:34Z }
  - { minute: 40, type: YELLOW, team: can, player: 22, at: 2026-07-04T17:40:57Z }
  - { minute: 43, type: YELLOW, team: can, player: 10, at: 2026-07-04T17:43:52Z }
  - { minute: 45, type: YELLOW, team: mar, player: 8, at: 2026-07-04T17:45:10Z }
  - { minute: 45+6, type: YELLOW, team: mar, player: 23, at: 2026-07-04T17:51:10Z }
  - { minute: 49, type: YELLOW, team: can, player: 4, at: 2026-07-04T18:12:32Z }
  - { minute: 50, type: GOAL, team: mar, player: 8, assist: 2, at: 2026-07-04T18:13:25Z }
  - { minute: 63, type: SUB, team: mar, player: 4, off: 6, at: 2026-07-04T18:26:14Z }
  - { minute: 63, type: SUB, team: mar, player: 7, off: 23, at: 2026-07-04T18:26:14Z }
  - { minute: 63, type: SUB, team: can, player: 9, off: 12, at: 2026-07-04T18:26:29Z }
  - { minute: 67, type: YELLOW, team: can, player: 9, at: 2026-07-04T18:30:51Z }
  - { minute: 78, type: SUB, team: can, player: 24, off: 20, at: 2026-07-04T18:41:52Z }
  - { minute: 78, type: SUB, team: can, player: 14, off: 22, at: 2026-07-04T18:41:52Z }
  - { minute: 82, type: GOAL, team: mar, player: 8, assist: 10, at: 2026-07-04T18:45:26Z }
  - { minute: 87, type: SUB, team: mar, player: 5, off: 14, at: 2026-07-04T18:50:27Z }
  - { minute: 87, type: SUB, team: mar, player: 15, off: 8, at: 2026-07-04T18:50:27Z }
  - { minute: 87, type: SUB, team: can, player: 26, off: 17, at: 2026-07-04T18:50:44Z }
  - { minute: 87, type: SUB, team: can, player: 21, off: 23, at: 2026-07-04T18:50:44Z }
  - { minute: 90+8, type: GOAL, team: mar, player: 9, assist: 10, at: 2026-07-04T19:01:45Z }

lineups:
  home: { formation: 4-4-2, starters: 16 2 4 15 22 23 7 10 12 17 20 }
  away: { formation: 4-2-3-1, starters: 1 2 3 14 25 6 8 11 23 24 10 }

stats:
  home:
    possession: 43
    shots: 10
    shotsOnTarget: 3
    corners: 11
    fouls: 24
    shotMinutes: 5 10 10 18 49 78 79 84 90 90+6
    cornerMinutes: 5 6 7 18 35 48 59 80 86 90+3 90+5
    foulMinutes: 3 9 10 11 15 16 24 27 30 35 37 38 45+1 45+2 62 64 80 88 90+1 90+3 90+7
  away:
    possession: 57
    shots: 5
    shotsOnTarget: 4
    corners: 1
    fouls: 14
    shotMinutes: 28 50 82 85 90+8
    cornerMinutes: 56
    foulMinutes: 2 39 41 58 76 81 84 87 90 90+2 90+6

periods:
  FIRST_HALF: { start: 2026-07-04T17:01:08Z, end: 2026-07-04T17:52:11Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-07-04T18:09:08Z, end: 2026-07-04T19:03:27Z, lastMinute: 90+10 }

homeSlot: W73
awaySlot: W75
stadium: Houston Stadium
city: Houston
kickoffUtc: 2026-07-04T17:00:00Z
stage: R16
