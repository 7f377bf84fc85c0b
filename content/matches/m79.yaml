homeTeamId: mex
awayTeamId: ecu
status: FINISHED
homeScore: 2
awayScore: 0

events:
  - { minute: 22, type: GOAL, team: mex, player: 16, assist: 25, at: 2026-07-01T02:21:56Z }
  - { minute: 31, type: GOAL, team: mex, player: 9, assist: 16, at: 2026-07-01T02:31:10Z }
  - { minute: 45+1, type: YELLOW, team: ecu, player: 21, at: 2026-07-01T02:46:32Z }
  - { minute: 46, type: SUB, team: ecu, player: 26, off: 21, at: 2026-07-01T03:06:39Z }
  - { minute: 46, type: SUB, team: ecu, player: 17, off: 4, at: 2026-07-01T03:06:39Z }
  - { minute: 59, type: SUB, team: mex, player: 26, off: 19, at: 2026-07-01T03:20:19Z }
  - { minute: 59, type: SUB, team: ecu, player: 11, off: 13, at: 2026-07-01T03:20:34Z }
  - { minute: 73, type: SUB, team: mex, player: 11, off: 9, at: 2026-07-01T03:35:08Z }
  - { minute: 73, type: SUB, team: mex, player: 18, off: 7, at: 2026-07-01T03:35:08Z }
  - { minute: 79, type: SUB, team: ecu, player: 16, off: 9, at: 2026-07-01T03:40:31Z }
  - { minute: 79, type: SUB, team: ecu, player: 10, off: 20, at: 2026-07-01T03:40:31Z }
  - { minute: 80, type: SUB, team: mex, player: 17, off: 16, at: 2026-07-01T03:41:21Z }
  - { minute: 80, type: SUB, team: mex, player: 15, off: 25, at: 2026-07-01T03:41:21Z }
  - { minute: 90+3, type: YELLOW, team: ecu, player: 10, at: 2026-07-01T03:54:35Z }
  - { minute: 90+5, type: RED, team: ecu, player: 3, at: 2026-07-01T03:56:38Z }
  - { minute: 90+9, type: YELLOW, team: ecu, player: 23, at: 2026-07-01T04:00:26Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 2 3 5 23 6 7 19 9 16 25 }
  away: { formation: 4-4-2, starters: 1 3 4 6 15 21 23 9 13 19 20 }

stats:
  home:
    possession: 41
    shots: 15
    shotsOnTarget: 3
    corners: 3
    fouls: 10
    shotMinutes: 4 5 6 7 14 15 22 31 44 45 46 52 67 67 90+2
    cornerMinutes: 15 67 67
    foulMinutes: 2 11 19 38 45+2 49 59 61 81 90+6
  away:
    possession: 59
    shots: 7
    shotsOnTarget: 1
    corners: 8
    fouls: 14
    shotMinutes: 17 40 51 74 85 88 89
    cornerMinutes: 35 40 41 42 45+5 64 73 82
    foulMinutes: 5 20 29 35 48 58 77 78 83 84 90+7

periods:
  FIRST_HALF: { start: 2026-07-01T02:00:44Z, end: 2026-07-01T02:50:49Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-07-01T03:07:18Z, end: 2026-07-01T04:01:17Z, lastMinute: 90+9 }

homeSlot: 1A
awaySlot: 3CEFHI
stadium: Mexico City Stadium
city: Mexico City
kickoffUtc: 2026-07-01T02:00:00Z
stage: R32
