homeTeamId: esp
awayTeamId: cpv
status: FINISHED
homeScore: 0
awayScore: 0

events:
  - { minute: 16, type: YELLOW, team: cpv, player: 13, at: 2026-06-15T16:16:32Z }
  - { minute: 61, type: SUB, team: cpv, player: 21, off: 19, at: 2026-06-15T17:21:15Z }
  - { minute: 61, type: SUB, team: cpv, player: 17, off: 7, at: 2026-06-15T17:21:15Z }
  - { minute: 61, type: SUB, team: cpv, player: 14, off: 15, at: 2026-06-15T17:21:15Z }
  - { minute: 71, type: SUB, team: esp, player: 6, off: 8, at: 2026-06-15T17:31:29Z }
  - { minute: 71, type: SUB, team: esp, player: 19, off: 9, at: 2026-06-15T17:31:29Z }
  - { minute: 76, type: SUB, team: cpv, player: 8, off: 13, at: 2026-06-15T17:36:13Z }
  - { minute: 79, type: SUB, team: cpv, player: 18, off: 10, at: 2026-06-15T17:39:26Z }
  - { minute: 81, type: SUB, team: esp, player: 10, off: 7, at: 2026-06-15T17:41:30Z }
  - { minute: 87, type: SUB, team: esp, player: 17, off: 16, at: 2026-06-15T17:47:34Z }
  - { minute: 90+3, type: YELLOW, team: esp, player: 20, at: 2026-06-15T17:53:31Z }

lineups:
  home: { formation: 4-1-2-3, starters: 23 5 14 22 24 8 9 16 20 7 21 }
  away: { formation: 4-1-2-3, starters: 1 3 4 13 22 6 7 10 15 19 20 }

stats:
  home:
    possession: 72
    shots: 27
    shotsOnTarget: 7
    corners: 11
    fouls: 10
    shotMinutes: 15 19 20 29 29 39 39 40 41 45 45+2 45+3 45+4 48 48 51 56 58 73 75 78 82 85 88 90+2 90+5 90+5
    cornerMinutes: 11 40 45+2 45+3 59 61 68 79 88 90+2 90+5
    foulMinutes: 2 15 34 35 37 52 68 75 83
  away:
    possession: 28
    shots: 6
    shotsOnTarget: 1
    corners: 1
    fouls: 1
    shotMinutes: 27 35 38 90 90+1 90+4
    cornerMinutes: 90
    foulMinutes: []

periods:
  FIRST_HALF: { start: 2026-06-15T16:01:06Z, end: 2026-06-15T16:50:14Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-15T17:06:04Z, end: 2026-06-15T17:56:20Z, lastMinute: 90+6 }

group: H
matchday: 1
stadium: Atlanta Stadium
city: Atlanta
kickoffUtc: 2026-06-15T16:00:00Z
stage: GROUP
