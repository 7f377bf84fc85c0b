homeTeamId: arg
awayTeamId: sui
status: FINISHED
homeScore: 3
awayScore: 1

events:
  - { minute: 10, type: GOAL, team: arg, player: 20, assist: 10, at: 2026-07-12T01:10:11Z }
  - { minute: 44, type: YELLOW, team: sui, player: 7, at: 2026-07-12T01:43:39Z }
  - { minute: 67, type: GOAL, team: sui, player: 11, assist: 13, at: 2026-07-12T02:28:11Z }
  - { minute: 72, type: SECOND_YELLOW, team: sui, player: 7, at: 2026-07-12T02:32:48Z }
  - { minute: 78, type: SUB, team: arg, player: 15, off: 3, at: 2026-07-12T02:38:38Z }
  - { minute: 85, type: SUB, team: arg, player: 22, off: 7, at: 2026-07-12T02:46:04Z }
  - { minute: 85, type: SUB, team: arg, player: 4, off: 26, at: 2026-07-12T02:46:04Z }
  - { minute: 86, type: SUB, team: sui, player: 2, off: 22, at: 2026-07-12T02:46:45Z }
  - { minute: 86, type: SUB, team: sui, player: 3, off: 15, at: 2026-07-12T02:46:45Z }
  - { minute: 86, type: SUB, team: sui, player: 23, off: 11, at: 2026-07-12T02:46:45Z }
  - { minute: 90+5, type: SUB, team: sui, player: 18, off: 13, at: 2026-07-12T02:56:06Z }
  - { minute: 91, type: SUB, team: arg, player: 16, off: 24, at: 2026-07-12T03:04:46Z }
  - { minute: 96, type: SUB, team: sui, player: 14, off: 6, at: 2026-07-12T03:11:03Z }
  - { minute: 97, type: YELLOW, team: arg, player: 16, at: 2026-07-12T03:11:41Z }
  - { minute: 98, type: YELLOW, team: arg, player: 22, at: 2026-07-12T03:13:08Z }
  - { minute: 106, type: SUB, team: arg, player: 19, off: 13, at: 2026-07-12T03:24:24Z }
  - { minute: 110, type: SUB, team: arg, player: 21, off: 5, at: 2026-07-12T03:29:33Z }
  - { minute: 112, type: GOAL, team: arg, player: 9, assist: 21, at: 2026-07-12T03:31:58Z }
  - { minute: 114, type: YELLOW, team: arg, player: 21, at: 2026-07-12T03:34:07Z }
  - { minute: 115, type: SUB, team: sui, player: 17, off: 8, at: 2026-07-12T03:34:37Z }
  - { minute: 120+1, type: GOAL, team: arg, player: 22, at: 2026-07-12T03:41:00Z }

lineups:
  home: { formation: 4-1-3-2, starters: 23 3 6 13 26 5 7 20 24 9 10 }
  away: { formation: 4-2-3-1, starters: 1 4 5 13 6 8 10 15 22 7 11 }

stats:
  home:
    possession: 60
    shots: 22
    shotsOnTarget: 7
    corners: 8
    fouls: 14
    shotMinutes: 9 9 10 49 52 89 90+2 90+3 90+8 91 91 92 93 95 103 105+1 105+2 112 112 119 120+1 120+1
    cornerMinutes: 9 10 52 90+1 90+8 92 105+2 120
    foulMinutes: 3 12 35 36 40 42 45 47 79 90+9 107 118
  away:
    possession: 40
    shots: 11
    shotsOnTarget: 5
    corners: 2
    fouls: 18
    shotMinutes: 1 7 20 47 55 60 65 66 67 99 105
    cornerMinutes: 35 64
    foulMinutes: 1 7 15 17 22 23 28 32 39 45+2 45+3 59 62 70 98 102 110

periods:
  FIRST_HALF: { start: 2026-07-12T01:00:35Z, end: 2026-07-12T01:50:09Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-07-12T02:06:16Z, end: 2026-07-12T03:00:47Z, lastMinute: 90+10 }
  EXTRA_FIRST: { start: 2026-07-12T03:05:39Z, end: 2026-07-12T03:22:05Z, lastMinute: 105+2 }
  EXTRA_SECOND: { start: 2026-07-12T03:25:17Z, end: 2026-07-12T03:44:21Z, lastMinute: 120+5 }

homeSlot: W95
awaySlot: W96
stadium: Kansas City Stadium
city: Kansas City
kickoffUtc: 2026-07-12T01:00:00Z
stage: QF
