homeTeamId: ger
awayTeamId: civ
status: FINISHED
homeScore: 2
awayScore: 1

events:
  - { minute: 30, type: GOAL, team: civ, player: 8, at: 2026-06-20T20:29:01Z }
  - { minute: 46, type: SUB, team: ger, player: 2, off: 15, at: 2026-06-20T21:06:09Z }
  - { minute: 60, type: SUB, team: ger, player: 26, off: 10, at: 2026-06-20T21:21:59Z }
  - { minute: 60, type: SUB, team: ger, player: 20, off: 5, at: 2026-06-20T21:21:59Z }
  - { minute: 60, type: SUB, team: ger, player: 9, off: 19, at: 2026-06-20T21:21:59Z }
  - { minute: 68, type: GOAL, team: ger, player: 26, assist: 20, at: 2026-06-20T21:30:23Z }
  - { minute: 75, type: SUB, team: civ, player: 10, off: 15, at: 2026-06-20T21:36:51Z }
  - { minute: 75, type: SUB, team: civ, player: 22, off: 9, at: 2026-06-20T21:36:51Z }
  - { minute: 75, type: SUB, team: civ, player: 6, off: 18, at: 2026-06-20T21:36:51Z }
  - { minute: 82, type: SUB, team: civ, player: 17, off: 5, at: 2026-06-20T21:44:44Z }
  - { minute: 85, type: SUB, team: civ, player: 19, off: 11, at: 2026-06-20T21:47:14Z }
  - { minute: 85, type: SUB, team: ger, player: 8, off: 7, at: 2026-06-20T21:47:20Z }
  - { minute: 90+4, type: GOAL, team: ger, player: 26, assist: 23, at: 2026-06-20T21:56:16Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 4 6 15 18 5 10 17 19 23 7 }
  away: { formation: 4-1-2-3, starters: 1 3 5 7 20 8 18 26 9 11 15 }

stats:
  home:
    possession: 55
    shots: 16
    shotsOnTarget: 7
    corners: 8
    fouls: 5
    shotMinutes: 1 10 18 21 41 42 45+2 45+7 57 61 63 68 86 89 90+1 90+4
    cornerMinutes: 21 42 45+1 49 59 59 63 67
    foulMinutes: 21 38 67 79 82
  away:
    possession: 45
    shots: 9
    shotsOnTarget: 2
    corners: 3
    fouls: 7
    shotMinutes: 12 30 30 38 46 50 51 56 84
    cornerMinutes: 45+4 55 84
    foulMinutes: 11 37 40 55 58 87 90+3

periods:
  FIRST_HALF: { start: 2026-06-20T20:00:00Z, end: 2026-06-20T20:52:08Z, lastMinute: 45+8 }
  SECOND_HALF: { start: 2026-06-20T21:07:44Z, end: 2026-06-20T21:59:48Z, lastMinute: 90+8 }

group: E
matchday: 2
stadium: Toronto Stadium
city: Toronto
kickoffUtc: 2026-06-20T20:00:00Z
stage: GROUP
