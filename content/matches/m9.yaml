homeTeamId: civ
awayTeamId: ecu
status: FINISHED
homeScore: 1
awayScore: 0

events:
  - { minute: 28, type: YELLOW, team: civ, player: 6, at: 2026-06-14T23:30:55Z }
  - { minute: 38, type: YELLOW, team: civ, player: 8, at: 2026-06-14T23:41:11Z }
  - { minute: 40, type: YELLOW, team: civ, player: 17, at: 2026-06-14T23:42:56Z }
  - { minute: 56, type: SUB, team: ecu, player: 20, off: 14, at: 2026-06-15T00:20:49Z }
  - { minute: 56, type: SUB, team: civ, player: 9, off: 12, at: 2026-06-15T00:21:01Z }
  - { minute: 56, type: SUB, team: civ, player: 15, off: 24, at: 2026-06-15T00:21:01Z }
  - { minute: 62, type: SUB, team: ecu, player: 17, off: 9, at: 2026-06-15T00:27:09Z }
  - { minute: 62, type: SUB, team: ecu, player: 25, off: 21, at: 2026-06-15T00:27:09Z }
  - { minute: 73, type: YELLOW, team: ecu, player: 25, at: 2026-06-15T00:38:06Z }
  - { minute: 77, type: SUB, team: civ, player: 18, off: 6, at: 2026-06-15T00:41:43Z }
  - { minute: 77, type: SUB, team: civ, player: 26, off: 19, at: 2026-06-15T00:41:43Z }
  - { minute: 77, type: SUB, team: ecu, player: 11, off: 13, at: 2026-06-15T00:42:04Z }
  - { minute: 89, type: SUB, team: civ, player: 7, off: 17, at: 2026-06-15T00:53:45Z }
  - { minute: 90, type: GOAL, team: civ, player: 15, assist: 5, at: 2026-06-15T00:54:57Z }

lineups:
  home: { formation: 4-4-2, starters: 1 3 5 17 20 6 8 11 12 19 24 }
  away: { formation: 4-4-2, starters: 1 3 4 6 14 15 21 23 9 13 19 }

stats:
  home:
    possession: 46
    shots: 15
    shotsOnTarget: 4
    corners: 3
    fouls: 10
    shotMinutes: 16 18 33 35 45+2 45+3 50 52 53 58 60 83 90 90+4 90+7
    cornerMinutes: 19 45+2 60
    foulMinutes: 2 4 22 37 45+4 79 86
  away:
    possession: 54
    shots: 12
    shotsOnTarget: 1
    corners: 5
    fouls: 13
    shotMinutes: 2 14 23 24 30 30 46 55 68 87 88 90+9
    cornerMinutes: 73 88 90+6 90+6 90+9
    foulMinutes: 8 36 41 48 57 62 63 78 81 85 90+2 90+3

periods:
  FIRST_HALF: { start: 2026-06-14T23:03:23Z, end: 2026-06-14T23:52:35Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-15T00:10:24Z, end: 2026-06-15T01:04:11Z, lastMinute: 90+9 }

group: E
matchday: 1
stadium: Philadelphia Stadium
city: Philadelphia
kickoffUtc: 2026-06-14T23:00:00Z
stage: GROUP
