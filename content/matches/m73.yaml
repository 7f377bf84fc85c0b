homeTeamId: rsa
awayTeamId: can
status: FINISHED
homeScore: 0
awayScore: 1

events:
  - { minute: 46, type: SUB, team: rsa, player: 5, off: 10, at: 2026-06-28T20:04:54Z }
  - { minute: 54, type: YELLOW, team: can, player: 25, at: 2026-06-28T20:14:07Z }
  - { minute: 59, type: SUB, team: can, player: 23, off: 25, at: 2026-06-28T20:18:23Z }
  - { minute: 59, type: SUB, team: can, player: 4, off: 15, at: 2026-06-28T20:18:23Z }
  - { minute: 67, type: YELLOW, team: can, player: 23, at: 2026-06-28T20:26:48Z }
  - { minute: 70, type: SUB, team: can, player: 24, off: 12, at: 2026-06-28T20:30:09Z }
  - { minute: 70, type: SUB, team: can, player: 14, off: 11, at: 2026-06-28T20:30:09Z }
  - { minute: 75, type: SUB, team: can, player: 19, off: 17, at: 2026-06-28T20:34:45Z }
  - { minute: 86, type: SUB, team: rsa, player: 15, off: 17, at: 2026-06-28T20:46:01Z }
  - { minute: 86, type: SUB, team: rsa, player: 8, off: 12, at: 2026-06-28T20:46:01Z }
  - { minute: 90+2, type: GOAL, team: can, player: 7, at: 2026-06-28T20:51:23Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 6 14 20 21 4 13 7 10 12 17 }
  away: { formation: 4-4-2, starters: 16 2 13 15 22 7 11 25 10 12 17 }

stats:
  home:
    possession: 61
    shots: 6
    shotsOnTarget: 1
    corners: 1
    fouls: 10
    shotMinutes: 6 23 36 62 75 85
    cornerMinutes: 36
    foulMinutes: 20 21 37 39 40 52 57 75 89 90+6
  away:
    possession: 39
    shots: 12
    shotsOnTarget: 7
    corners: 4
    fouls: 16
    shotMinutes: 7 17 22 35 41 44 44 65 66 76 78 90+2
    cornerMinutes: 10 17 44 66
    foulMinutes: 4 10 13 23 44 45+3 48 49 54 71 73 81 86 87

periods:
  FIRST_HALF: { start: 2026-06-28T19:00:05Z, end: 2026-06-28T19:48:26Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-06-28T20:05:20Z, end: 2026-06-28T20:56:52Z, lastMinute: 90+7 }

homeSlot: 2A
awaySlot: 2B
stadium: Los Angeles Stadium
city: Los Angeles
kickoffUtc: 2026-06-28T19:00:00Z
stage: R32
