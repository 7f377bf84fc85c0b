homeTeamId: sui
awayTeamId: col
status: FINISHED
homeScore: 0
awayScore: 0
homePens: 4
awayPens: 3

events:
  - { minute: 46, type: SUB, team: sui, player: 15, off: 14, at: 2026-07-07T21:03:55Z }
  - { minute: 51, type: YELLOW, team: sui, player: 10, at: 2026-07-07T21:10:15Z }
  - { minute: 59, type: YELLOW, team: sui, player: 6, at: 2026-07-07T21:17:46Z }
  - { minute: 60, type: YELLOW, team: col, player: 25, at: 2026-07-07T21:19:19Z }
  - { minute: 66, type: SUB, team: col, player: 21, off: 11, at: 2026-07-07T21:24:53Z }
  - { minute: 66, type: SUB, team: col, player: 20, off: 10, at: 2026-07-07T21:24:53Z }
  - { minute: 71, type: SUB, team: sui, player: 2, off: 13, at: 2026-07-07T21:29:51Z }
  - { minute: 82, type: SUB, team: col, player: 6, off: 16, at: 2026-07-07T21:41:40Z }
  - { minute: 82, type: SUB, team: col, player: 19, off: 25, at: 2026-07-07T21:41:40Z }
  - { minute: 87, type: SUB, team: sui, player: 26, off: 7, at: 2026-07-07T21:45:53Z }
  - { minute: 87, type: SUB, team: sui, player: 3, off: 6, at: 2026-07-07T21:45:53Z }
  - { minute: 90+1, type: SUB, team: sui, player: 17, off: 11, at: 2026-07-07T21:50:36Z }
  - { minute: 94, type: YELLOW, team: col, player: 23, at: 2026-07-07T22:03:52Z }
  - { minute: 95, type: YELLOW, team: col, at: 2026-07-07T22:04:17Z }
  - { minute: 103, type: SUB, team: sui, player: 23, off: 22, at: 2026-07-07T22:12:17Z }
  - { minute: 105, type: YELLOW, team: sui, player: 2, at: 2026-07-07T22:14:17Z }
  - { minute: 118, type: SUB, team: col, player: 13, off: 3, at: 2026-07-07T22:31:58Z }

shootout:
  - { team: col, player: 20, scored: yes, at: 2026-07-07T22:41:23Z }
  - { team: sui, player: 10, scored: yes, at: 2026-07-07T22:42:29Z }
  - { team: col, player: 23, scored: no, at: 2026-07-07T22:43:45Z }
  - { team: sui, player: 23, scored: yes, at: 2026-07-07T22:44:47Z }
  - { team: col, player: 21, scored: yes, at: 2026-07-07T22:45:34Z }
  - { team: sui, player: 5, scored: no, at: 2026-07-07T22:46:30Z }
  - { team: col, player: 19, scored: no, at: 2026-07-07T22:47:20Z }
  - { team: sui, player: 26, scored: yes, at: 2026-07-07T22:48:17Z }
  - { team: col, player: 7, scored: yes, at: 2026-07-07T22:49:13Z }
  - { team: sui, player: 17, scored: yes, at: 2026-07-07T22:50:23Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 4 5 13 6 8 10 14 22 7 11 }
  away: { formation: 4-1-2-3, starters: 12 2 3 14 17 23 10 11 16 7 25 }

stats:
  home:
    possession: 52
    shots: 7
    shotsOnTarget: 2
    corners: 3
    fouls: 22
    shotMinutes: 30 32 47 53 61 90+1 114
    cornerMinutes: 15 83 90+4
    foulMinutes: 4 12 16 31 38 44 61 62 79 87 88 90+5 92 100 106 109 112 115 116 120
  away:
    possession: 48
    shots: 15
    shotsOnTarget: 3
    corners: 7
    fouls: 21
    shotMinutes: 2 21 33 39 39 60 63 93 99 100 101 105+1 112 115 117
    cornerMinutes: 5 22 40 44 99 102 105+2
    foulMinutes: 5 7 23 28 29 45+1 52 65 66 72 75 76 80 89 94 96 102 103 107

periods:
  FIRST_HALF: { start: 2026-07-07T20:00:09Z, end: 2026-07-07T20:48:22Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-07-07T21:04:41Z, end: 2026-07-07T21:54:53Z, lastMinute: 90+6 }
  EXTRA_FIRST: { start: 2026-07-07T21:59:54Z, end: 2026-07-07T22:16:18Z, lastMinute: 105+2 }
  EXTRA_SECOND: { start: 2026-07-07T22:19:02Z, end: 2026-07-07T22:35:14Z, lastMinute: 120+2 }
  PENALTIES: { start: 2026-07-07T22:41:03Z, end: 2026-07-07T22:50:32Z }

homeSlot: W85
awaySlot: W87
stadium: BC Place Vancouver
city: Vancouver
kickoffUtc: 2026-07-07T20:00:00Z
stage: R16
