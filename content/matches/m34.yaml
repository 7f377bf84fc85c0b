homeTeamId: ecu
awayTeamId: cuw
status: FINISHED
homeScore: 0
awayScore: 0

events:
  - { minute: 38, type: YELLOW, team: ecu, player: 5, at: 2026-06-21T00:37:17Z }
  - { minute: 39, type: YELLOW, team: cuw, player: 10, at: 2026-06-21T00:38:14Z }
  - { minute: 46, type: SUB, team: ecu, player: 11, off: 5, at: 2026-06-21T01:03:41Z }
  - { minute: 53, type: YELLOW, team: cuw, player: 7, at: 2026-06-21T01:12:32Z }
  - { minute: 56, type: YELLOW, team: cuw, player: 8, at: 2026-06-21T01:15:09Z }
  - { minute: 71, type: SUB, team: ecu, player: 20, off: 7, at: 2026-06-21T01:29:52Z }
  - { minute: 75, type: YELLOW, team: cuw, player: 3, at: 2026-06-21T01:33:51Z }
  - { minute: 75, type: SUB, team: cuw, player: 4, off: 24, at: 2026-06-21T01:34:28Z }
  - { minute: 75, type: SUB, team: cuw, player: 16, off: 21, at: 2026-06-21T01:34:28Z }
  - { minute: 75, type: SUB, team: cuw, player: 14, off: 7, at: 2026-06-21T01:34:28Z }
  - { minute: 83, type: SUB, team: ecu, player: 17, off: 21, at: 2026-06-21T01:41:53Z }
  - { minute: 83, type: SUB, team: cuw, player: 6, off: 8, at: 2026-06-21T01:42:45Z }
  - { minute: 83, type: SUB, team: cuw, player: 19, off: 9, at: 2026-06-21T01:42:45Z }
  - { minute: 89, type: SUB, team: ecu, player: 16, off: 9, at: 2026-06-21T01:48:10Z }
  - { minute: 90+1, type: YELLOW, team: cuw, player: 19, at: 2026-06-21T01:50:32Z }

lineups:
  home: { formation: 3-5-2, starters: 1 3 6 7 5 15 21 23 9 13 19 }
  away: { formation: 5-3-2, starters: 1 3 5 18 20 24 7 8 10 21 9 }

stats:
  home:
    possession: 74
    shots: 27
    shotsOnTarget: 15
    corners: 9
    fouls: 7
    shotMinutes: 3 12 14 16 20 22 28 42 50 50 54 59 59 61 62 64 65 66 66 66 67 72 73 74 77 80 84
    cornerMinutes: 3 59 64 66 74 80 81 90+1 90+6
    foulMinutes: 24 29 32 45+1 45+3 67
  away:
    possession: 26
    shots: 10
    shotsOnTarget: 3
    corners: 0
    fouls: 10
    shotMinutes: 8 18 29 33 45+2 57 60 60 60 74
    cornerMinutes: []
    foulMinutes: 18 22 40 45+4 52

periods:
  FIRST_HALF: { start: 2026-06-21T00:00:03Z, end: 2026-06-21T00:49:34Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-21T01:04:44Z, end: 2026-06-21T01:55:14Z, lastMinute: 90+6 }

group: E
matchday: 2
stadium: Kansas City Stadium
city: Kansas City
kickoffUtc: 2026-06-21T00:00:00Z
stage: GROUP
