homeTeamId: fra
awayTeamId: sen
status: FINISHED
homeScore: 3
awayScore: 1

events:
  - { minute: 66, type: GOAL, team: fra, player: 10, assist: 11, at: 2026-06-16T20:29:43Z }
  - { minute: 75, type: SUB, team: sen, player: 20, off: 18, at: 2026-06-16T20:39:12Z }
  - { minute: 75, type: SUB, team: sen, player: 21, off: 8, at: 2026-06-16T20:39:12Z }
  - { minute: 80, type: SUB, team: fra, player: 12, off: 7, at: 2026-06-16T20:43:39Z }
  - { minute: 82, type: GOAL, team: fra, player: 12, assist: 14, at: 2026-06-16T20:45:48Z }
  - { minute: 83, type: SUB, team: sen, player: 9, off: 11, at: 2026-06-16T20:46:49Z }
  - { minute: 83, type: SUB, team: sen, player: 13, off: 26, at: 2026-06-16T20:46:49Z }
  - { minute: 87, type: SUB, team: fra, player: 24, off: 20, at: 2026-06-16T20:50:44Z }
  - { minute: 88, type: SUB, team: sen, player: 6, off: 5, at: 2026-06-16T20:51:47Z }
  - { minute: 90+5, type: GOAL, team: sen, player: 20, assist: 13, at: 2026-06-16T20:58:43Z }
  - { minute: 90+6, type: GOAL, team: fra, player: 10, at: 2026-06-16T20:59:50Z }

lineups:
  home: { formation: 4-2-3-1, starters: 16 4 5 17 19 8 14 7 10 11 20 }
  away: { formation: 4-3-3, starters: 16 3 15 19 25 5 8 26 10 11 18 }

stats:
  home:
    possession: 53
    shots: 11
    shotsOnTarget: 8
    corners: 6
    fouls: 5
    shotMinutes: 19 47 53 57 65 66 72 74 82 85 90+6
    cornerMinutes: 21 23 45 54 58 75
    foulMinutes: 4 22 32 77 90+8
  away:
    possession: 47
    shots: 6
    shotsOnTarget: 2
    corners: 4
    fouls: 9
    shotMinutes: 7 25 31 40 45+6 90+5
    cornerMinutes: 3 26 73 90
    foulMinutes: 3 15 30 43 46 48 77 90+2 90+3

periods:
  FIRST_HALF: { start: 2026-06-16T19:02:47Z, end: 2026-06-16T19:54:02Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-16T20:09:13Z, end: 2026-06-16T21:04:13Z, lastMinute: 90+10 }

group: I
matchday: 1
stadium: New York/New Jersey Stadium
city: New Jersey
kickoffUtc: 2026-06-16T19:00:00Z
stage: GROUP
