homeTeamId: qat
awayTeamId: sui
status: FINISHED
homeScore: 1
awayScore: 1

events:
  - { minute: 13, type: YELLOW, team: qat, player: 1, at: 2026-06-13T19:17:43Z }
  - { minute: 17, type: PENALTY_GOAL, team: sui, player: 7, at: 2026-06-13T19:21:15Z }
  - { minute: 23, type: YELLOW, team: qat, player: 5, at: 2026-06-13T19:26:53Z }
  - { minute: 42, type: YELLOW, team: sui, player: 6, at: 2026-06-13T19:46:01Z }
  - { minute: 60, type: SUB, team: qat, player: 20, off: 13, at: 2026-06-13T20:26:12Z }
  - { minute: 60, type: SUB, team: qat, player: 12, off: 5, at: 2026-06-13T20:26:12Z }
  - { minute: 60, type: SUB, team: qat, player: 7, off: 15, at: 2026-06-13T20:26:12Z }
  - { minute: 65, type: SUB, team: sui, player: 9, off: 11, at: 2026-06-13T20:32:04Z }
  - { minute: 65, type: SUB, team: sui, player: 22, off: 20, at: 2026-06-13T20:32:04Z }
  - { minute: 78, type: SUB, team: qat, player: 26, off: 23, at: 2026-06-13T20:45:05Z }
  - { minute: 79, type: SUB, team: sui, player: 23, off: 17, at: 2026-06-13T20:45:28Z }
  - { minute: 88, type: SUB, team: qat, player: 10, off: 8, at: 2026-06-13T20:55:02Z }
  - { minute: 89, type: SUB, team: sui, player: 2, off: 13, at: 2026-06-13T20:55:10Z }
  - { minute: 89, type: SUB, team: sui, player: 14, off: 8, at: 2026-06-13T20:55:10Z }
  - { minute: 90+4, type: OWN_GOAL, team: sui, player: 2, at: 2026-06-13T21:01:02Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 2 4 5 13 14 16 23 8 11 15 }
  away: { formation: 4-3-3, starters: 1 4 5 13 6 8 10 20 7 11 17 }

stats:
  home:
    possession: 33
    shots: 6
    shotsOnTarget: 3
    corners: 3
    fouls: 12
    shotMinutes: 2 30 43 44 75 90
    cornerMinutes: 29 44 45+5
    foulMinutes: 11 36 38 39 46 47 52 62 86 88
  away:
    possession: 67
    shots: 26
    shotsOnTarget: 7
    corners: 10
    fouls: 11
    shotMinutes: 1 6 10 12 17 21 21 34 35 42 45+1 45+3 45+4 45+6 48 49 50 63 67 72 75 76 81 85 90+2 90+7
    cornerMinutes: 9 27 42 45+4 49 49 53 59 66 90+7
    foulMinutes: 6 7 28 36 40 45 45+4 59 66 72

periods:
  FIRST_HALF: { start: 2026-06-13T19:04:43Z, end: 2026-06-13T19:55:51Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-13T20:12:04Z, end: 2026-06-13T21:04:26Z, lastMinute: 90+8 }

group: B
matchday: 1
stadium: San Francisco Bay Area Stadium
city: San Francisco Bay Area
kickoffUtc: 2026-06-13T19:00:00Z
stage: GROUP
