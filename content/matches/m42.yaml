homeTeamId: fra
awayTeamId: irq
status: FINISHED
homeScore: 3
awayScore: 0

events:
  - { minute: 6, type: YELLOW, team: irq, player: 16, at: 2026-06-22T21:06:22Z }
  - { minute: 14, type: GOAL, team: fra, player: 10, assist: 11, at: 2026-06-22T21:14:12Z }
  - { minute: 26, type: SUB, team: irq, player: 9, off: 18, at: 2026-06-22T21:26:02Z }
  - { minute: 54, type: GOAL, team: fra, player: 10, assist: 7, at: 2026-06-23T00:09:21Z }
  - { minute: 60, type: SUB, team: irq, player: 2, off: 4, at: 2026-06-23T00:14:49Z }
  - { minute: 60, type: SUB, team: irq, player: 7, off: 24, at: 2026-06-23T00:14:49Z }
  - { minute: 66, type: GOAL, team: fra, player: 7, assist: 11, at: 2026-06-23T00:21:30Z }
  - { minute: 68, type: SUB, team: fra, player: 20, off: 7, at: 2026-06-23T00:22:44Z }
  - { minute: 68, type: SUB, team: fra, player: 24, off: 11, at: 2026-06-23T00:22:44Z }
  - { minute: 68, type: SUB, team: irq, player: 21, off: 8, at: 2026-06-23T00:23:24Z }
  - { minute: 68, type: SUB, team: irq, player: 20, off: 16, at: 2026-06-23T00:23:24Z }
  - { minute: 83, type: SUB, team: fra, player: 25, off: 12, at: 2026-06-23T00:37:50Z }
  - { minute: 83, type: SUB, team: fra, player: 2, off: 5, at: 2026-06-23T00:37:50Z }
  - { minute: 90+1, type: SUB, team: fra, player: 9, off: 10, at: 2026-06-23T00:45:47Z }

lineups:
  home: { formation: 4-2-3-1, starters: 16 3 4 5 17 6 14 7 10 11 12 }
  away: { formation: 4-2-3-1, starters: 22 3 4 5 23 8 14 16 24 11 18 }

stats:
  home:
    possession: 53
    shots: 19
    shotsOnTarget: 5
    corners: 4
    fouls: 8
    shotMinutes: 1 8 8 14 14 32 40 53 54 58 59 59 65 66 66 66 80 88 90
    cornerMinutes: 8 66 66 82
    foulMinutes: 3 18 42 42 45 62 63 85
  away:
    possession: 47
    shots: 4
    shotsOnTarget: 0
    corners: 2
    fouls: 4
    shotMinutes: 27 27 74 75
    cornerMinutes: 31 74
    foulMinutes: 41 57 62

periods:
  FIRST_HALF: { start: 2026-06-22T21:00:41Z, end: 2026-06-22T21:48:47Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-06-23T00:00:39Z, end: 2026-06-23T00:47:59Z, lastMinute: 90+3 }

group: I
matchday: 2
stadium: Philadelphia Stadium
city: Philadelphia
kickoffUtc: 2026-06-22T21:00:00Z
stage: GROUP
