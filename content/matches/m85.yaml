homeTeamId: sui
awayTeamId: alg
status: FINISHED
homeScore: 2
awayScore: 0

events:
  - { minute: 10, type: GOAL, team: sui, player: 7, assist: 9, at: 2026-07-03T03:10:08Z }
  - { minute: 36, type: YELLOW, team: alg, player: 10, at: 2026-07-03T03:35:27Z }
  - { minute: 46, type: GOAL, team: sui, player: 11, at: 2026-07-03T04:05:44Z }
  - { minute: 58, type: SUB, team: alg, player: 13, off: 8, at: 2026-07-03T04:17:41Z }
  - { minute: 58, type: SUB, team: alg, player: 9, off: 6, at: 2026-07-03T04:17:41Z }
  - { minute: 70, type: SUB, team: sui, player: 22, off: 17, at: 2026-07-03T04:29:51Z }
  - { minute: 70, type: SUB, team: sui, player: 19, off: 9, at: 2026-07-03T04:29:51Z }
  - { minute: 71, type: SUB, team: alg, player: 14, off: 19, at: 2026-07-03T04:30:40Z }
  - { minute: 71, type: SUB, team: alg, player: 11, off: 7, at: 2026-07-03T04:30:40Z }
  - { minute: 72, type: YELLOW, team: alg, player: 14, at: 2026-07-03T04:31:30Z }
  - { minute: 82, type: SUB, team: alg, player: 20, off: 17, at: 2026-07-03T04:41:24Z }
  - { minute: 82, type: SUB, team: sui, player: 23, off: 7, at: 2026-07-03T04:41:57Z }
  - { minute: 87, type: SUB, team: sui, player: 20, off: 11, at: 2026-07-03T04:46:13Z }
  - { minute: 87, type: SUB, team: sui, player: 3, off: 6, at: 2026-07-03T04:46:13Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 4 5 13 6 8 9 10 7 11 17 }
  away: { formation: 4-1-2-3, starters: 23 2 15 17 21 6 8 10 19 22 7 }

stats:
  home:
    possession: 44
    shots: 11
    shotsOnTarget: 5
    corners: 4
    fouls: 10
    shotMinutes: 10 15 25 37 46 65 74 80 81 90+6 90+6
    cornerMinutes: 23 40 61 65
    foulMinutes: 12 33 35 38 43 65 81 83 86 90+2
  away:
    possession: 56
    shots: 8
    shotsOnTarget: 2
    corners: 2
    fouls: 12
    shotMinutes: 6 14 18 43 45+2 50 77 90+2
    cornerMinutes: 41 76
    foulMinutes: 21 31 33 38 52 55 57 78 90 90+3

periods:
  FIRST_HALF: { start: 2026-07-03T03:00:08Z, end: 2026-07-03T03:49:10Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-07-03T04:04:58Z, end: 2026-07-03T04:56:01Z, lastMinute: 90+7 }

homeSlot: 1B
awaySlot: 3EFGIJ
stadium: BC Place Vancouver
city: Vancouver
kickoffUtc: 2026-07-03T03:00:00Z
stage: R32
