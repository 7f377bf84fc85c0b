homeTeamId: sui
awayTeamId: bih
status: FINISHED
homeScore: 4
awayScore: 1

events:
  - { minute: 59, type: YELLOW, team: bih, player: 7, at: 2026-06-18T20:17:58Z }
  - { minute: 61, type: YELLOW, team: bih, player: 11, at: 2026-06-18T20:19:18Z }
  - { minute: 63, type: SUB, team: bih, player: 13, off: 6, at: 2026-06-18T20:21:54Z }
  - { minute: 63, type: SUB, team: bih, player: 20, off: 11, at: 2026-06-18T20:21:54Z }
  - { minute: 65, type: YELLOW, team: sui, player: 4, at: 2026-06-18T20:23:59Z }
  - { minute: 72, type: SUB, team: sui, player: 9, off: 11, at: 2026-06-18T20:30:15Z }
  - { minute: 72, type: SUB, team: sui, player: 15, off: 20, at: 2026-06-18T20:30:15Z }
  - { minute: 72, type: SUB, team: sui, player: 17, off: 22, at: 2026-06-18T20:30:15Z }
  - { minute: 74, type: GOAL, team: sui, player: 9, at: 2026-06-18T20:32:55Z }
  - { minute: 80, type: RED, team: bih, player: 4, at: 2026-06-18T20:38:29Z }
  - { minute: 84, type: GOAL, team: sui, player: 17, assist: 7, at: 2026-06-18T20:42:58Z }
  - { minute: 85, type: SUB, team: bih, player: 16, off: 14, at: 2026-06-18T20:43:52Z }
  - { minute: 85, type: SUB, team: bih, player: 25, off: 10, at: 2026-06-18T20:43:52Z }
  - { minute: 86, type: SUB, team: sui, player: 25, off: 3, at: 2026-06-18T20:44:43Z }
  - { minute: 89, type: SUB, team: sui, player: 26, off: 7, at: 2026-06-18T20:47:21Z }
  - { minute: 90, type: GOAL, team: sui, player: 9, assist: 17, at: 2026-06-18T20:48:34Z }
  - { minute: 90+1, type: SUB, team: bih, player: 26, off: 19, at: 2026-06-18T20:49:43Z }
  - { minute: 90+3, type: GOAL, team: bih, player: 26, at: 2026-06-18T20:51:44Z }
  - { minute: 90+7, type: PENALTY_GOAL, team: sui, player: 10, at: 2026-06-18T20:56:07Z }

lineups:
  home: { formation: 4-3-3, starters: 1 3 4 5 13 8 10 20 22 7 11 }
  away: { formation: 4-4-2, starters: 1 4 5 7 18 6 14 15 10 11 19 }

stats:
  home:
    possession: 63
    shots: 13
    shotsOnTarget: 7
    corners: 7
    fouls: 7
    shotMinutes: 8 10 20 23 51 53 55 62 74 81 84 90 90+7
    cornerMinutes: 7 7 8 36 56 62 82
    foulMinutes: 1 16 30 47 62 76
  away:
    possession: 37
    shots: 5
    shotsOnTarget: 3
    corners: 3
    fouls: 17
    shotMinutes: 2 38 41 68 90+3
    cornerMinutes: 2 45 90+3
    foulMinutes: 2 7 9 14 17 28 29 45 48 51 52 61 73 90+5 90+6

periods:
  FIRST_HALF: { start: 2026-06-18T18:59:59Z, end: 2026-06-18T19:48:05Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-06-18T20:04:13Z, end: 2026-06-18T20:56:35Z, lastMinute: 90+8 }

group: B
matchday: 2
stadium: Los Angeles Stadium
city: Los Angeles
kickoffUtc: 2026-06-18T19:00:00Z
stage: GROUP
