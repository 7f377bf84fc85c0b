homeTeamId: eng
awayTeamId: cod
status: FINISHED
homeScore: 2
awayScore: 1

events:
  - { minute: 7, type: GOAL, team: cod, player: 9, assist: 22, at: 2026-07-01T16:06:43Z }
  - { minute: 19, type: YELLOW, team: eng, player: 10, at: 2026-07-01T16:18:47Z }
  - { minute: 27, type: YELLOW, team: cod, player: 14, at: 2026-07-01T16:27:01Z }
  - { minute: 60, type: SUB, team: eng, player: 7, off: 20, at: 2026-07-01T17:23:03Z }
  - { minute: 60, type: SUB, team: eng, player: 18, off: 11, at: 2026-07-01T17:23:03Z }
  - { minute: 64, type: SUB, team: cod, player: 13, off: 7, at: 2026-07-01T17:26:28Z }
  - { minute: 70, type: SUB, team: eng, player: 21, off: 25, at: 2026-07-01T17:33:08Z }
  - { minute: 75, type: GOAL, team: eng, player: 9, assist: 18, at: 2026-07-01T17:37:12Z }
  - { minute: 76, type: SUB, team: cod, player: 10, off: 9, at: 2026-07-01T17:38:33Z }
  - { minute: 76, type: SUB, team: cod, player: 25, off: 6, at: 2026-07-01T17:38:33Z }
  - { minute: 86, type: GOAL, team: eng, player: 9, assist: 18, at: 2026-07-01T17:48:43Z }
  - { minute: 89, type: SUB, team: cod, player: 19, off: 8, at: 2026-07-01T17:51:29Z }
  - { minute: 89, type: SUB, team: cod, player: 12, off: 26, at: 2026-07-01T17:51:29Z }
  - { minute: 90+1, type: SUB, team: eng, player: 5, off: 4, at: 2026-07-01T17:53:59Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 2 3 6 25 4 8 10 9 11 20 }
  away: { formation: 4-1-4-1, starters: 1 2 4 22 26 6 7 8 14 9 20 }

stats:
  home:
    possession: 59
    shots: 16
    shotsOnTarget: 7
    corners: 5
    fouls: 10
    shotMinutes: 30 35 35 35 36 39 45+2 45+6 51 54 75 79 85 86 86 90
    cornerMinutes: 14 45+6 49 51 73
    foulMinutes: 3 10 17 21 34 36 66 90+1 90+5
  away:
    possession: 41
    shots: 7
    shotsOnTarget: 2
    corners: 3
    fouls: 12
    shotMinutes: 7 32 42 62 63 85 90+7
    cornerMinutes: 40 63 63
    foulMinutes: 11 38 41 45+3 45+5 46 65 73 81 90+2 90+3

periods:
  FIRST_HALF: { start: 2026-07-01T16:00:16Z, end: 2026-07-01T16:51:43Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-07-01T17:08:10Z, end: 2026-07-01T18:00:01Z, lastMinute: 90+7 }

homeSlot: 1L
awaySlot: 3EHIJK
stadium: Atlanta Stadium
city: Atlanta
kickoffUtc: 2026-07-01T16:00:00Z
stage: R32
