homeTeamId: aus
awayTeamId: egy
status: FINISHED
homeScore: 1
awayScore: 1
homePens: 2
awayPens: 4

events:
  - { minute: 13, type: GOAL, team: egy, player: 8, assist: 15, at: 2026-07-03T18:12:26Z }
  - { minute: 46, type: SUB, team: aus, player: 15, off: 5, at: 2026-07-03T19:04:55Z }
  - { minute: 55, type: OWN_GOAL, team: egy, player: 3, at: 2026-07-03T19:16:03Z }
  - { minute: 67, type: SUB, team: egy, player: 12, off: 11, at: 2026-07-03T19:28:21Z }
  - { minute: 67, type: SUB, team: egy, player: 4, off: 14, at: 2026-07-03T19:28:21Z }
  - { minute: 74, type: SUB, team: aus, player: 10, off: 20, at: 2026-07-03T19:34:57Z }
  - { minute: 74, type: SUB, team: aus, player: 9, off: 17, at: 2026-07-03T19:34:57Z }
  - { minute: 80, type: SUB, team: egy, player: 7, off: 15, at: 2026-07-03T19:41:02Z }
  - { minute: 91, type: SUB, team: aus, player: 11, off: 8, at: 2026-07-03T20:02:47Z }
  - { minute: 91, type: SUB, team: aus, player: 24, off: 13, at: 2026-07-03T20:02:47Z }
  - { minute: 91, type: YELLOW, team: egy, at: 2026-07-03T20:04:04Z }
  - { minute: 104, type: YELLOW, team: egy, player: 12, at: 2026-07-03T20:17:15Z }
  - { minute: 106, type: SUB, team: egy, player: 9, off: 22, at: 2026-07-03T20:18:46Z }
  - { minute: 119, type: SUB, team: aus, player: 1, off: 18, at: 2026-07-03T20:34:14Z }
  - { minute: 120, type: YELLOW, team: egy, player: 2, at: 2026-07-03T20:35:09Z }
  - { minute: 120+1, type: SUB, team: egy, player: 21, off: 19, at: 2026-07-03T20:36:10Z }

shootout:
  - { team: aus, player: 19, scored: no, at: 2026-07-03T20:44:09Z }
  - { team: egy, player: 21, scored: yes, at: 2026-07-03T20:45:19Z }
  - { team: aus, player: 22, scored: yes, at: 2026-07-03T20:46:10Z }
  - { team: egy, player: 5, scored: yes, at: 2026-07-03T20:47:10Z }
  - { team: aus, player: 11, scored: yes, at: 2026-07-03T20:48:08Z }
  - { team: egy, player: 10, scored: yes, at: 2026-07-03T20:49:13Z }
  - { team: aus, player: 25, scored: no, at: 2026-07-03T20:50:14Z }
  - { team: egy, player: 4, scored: yes, at: 2026-07-03T20:51:40Z }

lineups:
  home: { formation: 3-4-3, starters: 18 3 5 16 19 25 8 13 22 17 20 }
  away: { formation: 4-4-2, starters: 23 2 3 5 15 8 11 14 19 10 22 }

stats:
  home:
    possession: 40
    shots: 16
    shotsOnTarget: 2
    corners: 4
    fouls: 12
    shotMinutes: 5 15 15 35 45+2 45+3 61 77 81 86 88 88 106 118 120+2 120+2
    cornerMinutes: 7 23 38 88
    foulMinutes: 11 12 33 40 61 82 88 94 101 108 109 118
  away:
    possession: 60
    shots: 14
    shotsOnTarget: 4
    corners: 7
    fouls: 14
    shotMinutes: 13 13 16 46 73 86 90+3 90+4 90+5 90+6 93 103 109 112
    cornerMinutes: 90+1 90+3 90+4 112 112 114 116
    foulMinutes: 9 31 37 46 54 59 68 81 91 96 107 117

periods:
  FIRST_HALF: { start: 2026-07-03T18:00:02Z, end: 2026-07-03T18:50:31Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-07-03T19:06:54Z, end: 2026-07-03T19:57:10Z, lastMinute: 90+6 }
  EXTRA_FIRST: { start: 2026-07-03T20:03:15Z, end: 2026-07-03T20:18:24Z, lastMinute: 105+1 }
  EXTRA_SECOND: { start: 2026-07-03T20:20:48Z, end: 2026-07-03T20:37:54Z, lastMinute: 120+3 }
  PENALTIES: { start: 2026-07-03T20:43:16Z, end: 2026-07-03T20:52:14Z }

homeSlot: 2D
awaySlot: 2G
stadium: Dallas Stadium
city: Dallas
kickoffUtc: 2026-07-03T18:00:00Z
stage: R32
