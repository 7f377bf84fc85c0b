homeTeamId: fra
awayTeamId: swe
status: FINISHED
homeScore: 3
awayScore: 0

events:
  - { minute: 45, type: GOAL, team: fra, player: 10, assist: 7, at: 2026-06-30T21:44:46Z }
  - { minute: 53, type: GOAL, team: fra, player: 12, assist: 11, at: 2026-06-30T22:11:16Z }
  - { minute: 65, type: SUB, team: swe, player: 26, off: 24, at: 2026-06-30T22:24:09Z }
  - { minute: 65, type: SUB, team: swe, player: 22, off: 7, at: 2026-06-30T22:24:09Z }
  - { minute: 74, type: GOAL, team: fra, player: 10, assist: 11, at: 2026-06-30T22:32:27Z }
  - { minute: 75, type: SUB, team: fra, player: 20, off: 7, at: 2026-06-30T22:33:51Z }
  - { minute: 75, type: SUB, team: fra, player: 2, off: 5, at: 2026-06-30T22:33:51Z }
  - { minute: 78, type: SUB, team: fra, player: 19, off: 3, at: 2026-06-30T22:36:57Z }
  - { minute: 82, type: SUB, team: swe, player: 19, off: 8, at: 2026-06-30T22:40:40Z }
  - { minute: 82, type: SUB, team: swe, player: 10, off: 18, at: 2026-06-30T22:40:40Z }
  - { minute: 85, type: SUB, team: fra, player: 22, off: 10, at: 2026-06-30T22:43:15Z }
  - { minute: 85, type: SUB, team: fra, player: 24, off: 11, at: 2026-06-30T22:43:15Z }
  - { minute: 89, type: SUB, team: swe, player: 25, off: 9, at: 2026-06-30T22:48:07Z }

lineups:
  home: { formation: 4-2-3-1, starters: 16 3 4 5 17 8 14 7 10 11 12 }
  away: { formation: 4-4-2, starters: 1 2 3 5 8 24 7 18 9 11 17 }

stats:
  home:
    possession: 58
    shots: 25
    shotsOnTarget: 12
    corners: 9
    fouls: 14
    shotMinutes: 15 17 19 28 30 32 33 35 36 39 40 42 44 45 45 50 53 61 65 66 71 74 81 82 90+2
    cornerMinutes: 15 29 31 31 43 45 62 66 82
    foulMinutes: 2 6 18 22 27 35 39 40 54 54 85 90 90+1 90+3
  away:
    possession: 42
    shots: 8
    shotsOnTarget: 3
    corners: 1
    fouls: 10
    shotMinutes: 3 27 45+2 57 86 89 90+4 90+4
    cornerMinutes: 57
    foulMinutes: 1 3 4 7 14 38 47 73 78 79

periods:
  FIRST_HALF: { start: 2026-06-30T21:00:03Z, end: 2026-06-30T21:49:06Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-30T22:04:09Z, end: 2026-06-30T22:53:11Z, lastMinute: 90+5 }

homeSlot: 1I
awaySlot: 3CDFGH
stadium: New York/New Jersey Stadium
city: New Jersey
kickoffUtc: 2026-06-30T21:00:00Z
stage: R32
