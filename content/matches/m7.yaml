homeTeamId: bra
awayTeamId: mar
status: FINISHED
homeScore: 1
awayScore: 1

events:
  - { minute: 21, type: GOAL, team: mar, player: 11, assist: 10, at: 2026-06-13T22:24:34Z }
  - { minute: 32, type: GOAL, team: bra, player: 7, assist: 8, at: 2026-06-13T22:35:40Z }
  - { minute: 37, type: YELLOW, team: bra, player: 5, at: 2026-06-13T22:41:01Z }
  - { minute: 43, type: YELLOW, team: bra, player: 24, at: 2026-06-13T22:47:01Z }
  - { minute: 46, type: SUB, team: bra, player: 17, off: 5, at: 2026-06-13T23:09:14Z }
  - { minute: 46, type: SUB, team: bra, player: 13, off: 24, at: 2026-06-13T23:09:14Z }
  - { minute: 61, type: SUB, team: bra, player: 9, off: 20, at: 2026-06-13T23:25:58Z }
  - { minute: 61, type: SUB, team: bra, player: 21, off: 25, at: 2026-06-13T23:25:58Z }
  - { minute: 64, type: SUB, team: mar, player: 7, off: 10, at: 2026-06-13T23:29:03Z }
  - { minute: 64, type: SUB, team: mar, player: 15, off: 8, at: 2026-06-13T23:29:03Z }
  - { minute: 80, type: SUB, team: mar, player: 26, off: 3, at: 2026-06-13T23:44:07Z }
  - { minute: 80, type: SUB, team: mar, player: 21, off: 23, at: 2026-06-13T23:44:07Z }
  - { minute: 80, type: SUB, team: bra, player: 18, off: 8, at: 2026-06-13T23:44:30Z }
  - { minute: 89, type: SUB, team: mar, player: 9, off: 11, at: 2026-06-13T23:53:21Z }

lineups:
  home: { formation: 4-4-2, starters: 1 3 4 16 24 5 8 20 7 11 25 }
  away: { formation: 4-2-3-1, starters: 1 2 3 14 18 6 8 11 23 24 10 }

stats:
  home:
    possession: 51
    shots: 12
    shotsOnTarget: 5
    corners: 6
    fouls: 16
    shotMinutes: 9 14 20 32 45+2 45+3 46 48 52 78 90+1 90+3
    cornerMinutes: 20 45+2 48 48 90+3 90+3
    foulMinutes: 2 3 15 29 34 45+4 49 54 57 61 68 74 90 90+7
  away:
    possession: 49
    shots: 14
    shotsOnTarget: 3
    corners: 2
    fouls: 14
    shotMinutes: 6 6 7 7 9 11 21 27 29 30 30 31 90+9 90+9
    cornerMinutes: 90+5 90+10
    foulMinutes: 9 10 12 13 26 39 42 45 56 58 63 66 90 90+1

periods:
  FIRST_HALF: { start: 2026-06-13T22:04:18Z, end: 2026-06-13T22:53:21Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-13T23:10:04Z, end: 2026-06-14T00:05:10Z, lastMinute: 90+11 }

group: C
matchday: 1
stadium: New York/New Jersey Stadium
city: New Jersey
kickoffUtc: 2026-06-13T22:00:00Z
stage: GROUP
