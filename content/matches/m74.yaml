homeTeamId: ger
awayTeamId: par
status: FINISHED
homeScore: 1
awayScore: 1
homePens: 3
awayPens: 4

events:
  - { minute: 42, type: GOAL, team: par, player: 19, assist: 23, at: 2026-06-29T21:11:29Z }
  - { minute: 46, type: SUB, team: ger, player: 8, off: 23, at: 2026-06-29T21:36:41Z }
  - { minute: 54, type: GOAL, team: ger, player: 7, assist: 17, at: 2026-06-29T21:46:46Z }
  - { minute: 55, type: SUB, team: par, player: 24, off: 21, at: 2026-06-29T21:47:46Z }
  - { minute: 57, type: SUB, team: par, player: 11, off: 19, at: 2026-06-29T21:50:01Z }
  - { minute: 63, type: SUB, team: ger, player: 10, off: 26, at: 2026-06-29T21:55:44Z }
  - { minute: 65, type: YELLOW, team: par, player: 14, at: 2026-06-29T21:57:15Z }
  - { minute: 79, type: SUB, team: ger, player: 3, off: 5, at: 2026-06-29T22:11:38Z }
  - { minute: 88, type: SUB, team: ger, player: 11, off: 19, at: 2026-06-29T22:20:28Z }
  - { minute: 91, type: SUB, team: par, player: 2, off: 10, at: 2026-06-29T22:31:42Z }
  - { minute: 99, type: SUB, team: par, player: 20, off: 4, at: 2026-06-29T22:41:34Z }
  - { minute: 99, type: SUB, team: par, player: 9, off: 16, at: 2026-06-29T22:41:34Z }
  - { minute: 105, type: YELLOW, team: par, at: 2026-06-29T22:47:56Z }
  - { minute: 105+1, type: YELLOW, team: ger, at: 2026-06-29T22:48:46Z }
  - { minute: 106, type: YELLOW, team: ger, player: 7, at: 2026-06-29T22:55:39Z }
  - { minute: 110, type: SUB, team: ger, player: 24, off: 2, at: 2026-06-29T22:59:29Z }
  - { minute: 110, type: SUB, team: ger, player: 20, off: 17, at: 2026-06-29T22:59:29Z }
  - { minute: 115, type: YELLOW, team: ger, player: 10, at: 2026-06-29T23:04:58Z }
  - { minute: 116, type: YELLOW, team: ger, at: 2026-06-29T23:06:12Z }
  - { minute: 117, type: YELLOW, team: par, at: 2026-06-29T23:06:21Z }
  - { minute: 117, type: YELLOW, team: par, player: 23, at: 2026-06-29T23:07:01Z }
  - { minute: 120+2, type: SUB, team: par, player: 5, off: 6, at: 2026-06-29T23:11:41Z }

shootout:
  - { team: ger, player: 7, scored: no, at: 2026-06-29T23:18:22Z }
  - { team: par, player: 11, scored: yes, at: 2026-06-29T23:19:29Z }
  - { team: ger, player: 6, scored: yes, at: 2026-06-29T23:20:29Z }
  - { team: par, player: 15, scored: yes, at: 2026-06-29T23:21:16Z }
  - { team: ger, player: 10, scored: yes, at: 2026-06-29T23:22:03Z }
  - { team: par, player: 23, scored: yes, at: 2026-06-29T23:22:53Z }
  - { team: ger, player: 11, scored: no, at: 2026-06-29T23:23:40Z }
  - { team: par, player: 9, scored: no, at: 2026-06-29T23:24:39Z }
  - { team: ger, player: 20, scored: yes, at: 2026-06-29T23:25:41Z }
  - { team: par, player: 5, scored: no, at: 2026-06-29T23:26:34Z }
  - { team: ger, player: 4, scored: no, at: 2026-06-29T23:27:27Z }
  - { team: par, player: 13, scored: yes, at: 2026-06-29T23:28:10Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 2 4 6 18 5 17 19 23 7 26 }
  away: { formation: 4-4-2, starters: 12 4 6 13 15 10 14 16 23 19 21 }

stats:
  home:
    possession: 73
    shots: 21
    shotsOnTarget: 6
    corners: 16
    fouls: 18
    shotMinutes: 6 8 33 45 45+2 54 56 56 66 78 80 86 90+1 90+2 93 93 97 105+4 111 119 120+1
    cornerMinutes: 8 15 40 45+1 45+2 45+5 67 67 86 90+2 96 99 102 111 111 119
    foulMinutes: 3 10 15 21 23 31 35 37 40 62 67 68 89 90+5 102 107
  away:
    possession: 27
    shots: 7
    shotsOnTarget: 3
    corners: 6
    fouls: 12
    shotMinutes: 1 2 42 50 59 69 90+3
    cornerMinutes: 1 42 69 90+3 105+2 108
    foulMinutes: 11 22 61 70 78 90+3 94 105+4 113 120

periods:
  FIRST_HALF: { start: 2026-06-29T20:30:10Z, end: 2026-06-29T21:20:23Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-29T21:38:04Z, end: 2026-06-29T22:28:14Z, lastMinute: 90+6 }
  EXTRA_FIRST: { start: 2026-06-29T22:33:14Z, end: 2026-06-29T22:53:14Z, lastMinute: 105+5 }
  EXTRA_SECOND: { start: 2026-06-29T22:55:15Z, end: 2026-06-29T23:12:26Z, lastMinute: 120+3 }
  PENALTIES: { start: 2026-06-29T23:17:21Z, end: 2026-06-29T23:28:25Z }

homeSlot: 1E
awaySlot: 3ABCDF
stadium: Boston Stadium
city: Boston
kickoffUtc: 2026-06-29T20:30:00Z
stage: R32
