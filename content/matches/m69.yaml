homeTeamId: alg
awayTeamId: aut
status: FINISHED
homeScore: 3
awayScore: 3

events:
  - { minute: 11, type: YELLOW, team: aut, player: 7, at: 2026-06-28T02:10:49Z }
  - { minute: 28, type: GOAL, team: aut, player: 7, assist: 8, at: 2026-06-28T02:28:22Z }
  - { minute: 45, type: GOAL, team: alg, player: 17, at: 2026-06-28T02:44:44Z }
  - { minute: 46, type: SUB, team: aut, player: 11, off: 7, at: 2026-06-28T03:05:42Z }
  - { minute: 46, type: SUB, team: aut, player: 24, off: 18, at: 2026-06-28T03:05:42Z }
  - { minute: 46, type: SUB, team: aut, player: 10, off: 4, at: 2026-06-28T03:05:42Z }
  - { minute: 55, type: GOAL, team: aut, player: 9, assist: 20, at: 2026-06-28T03:16:35Z }
  - { minute: 60, type: GOAL, team: alg, player: 7, assist: 8, at: 2026-06-28T03:21:24Z }
  - { minute: 62, type: SUB, team: aut, player: 3, off: 8, at: 2026-06-28T03:23:20Z }
  - { minute: 71, type: SUB, team: alg, player: 15, off: 13, at: 2026-06-28T03:32:33Z }
  - { minute: 71, type: SUB, team: alg, player: 5, off: 9, at: 2026-06-28T03:32:33Z }
  - { minute: 71, type: SUB, team: alg, player: 26, off: 17, at: 2026-06-28T03:32:33Z }
  - { minute: 90+3, type: GOAL, team: alg, player: 7, assist: 8, at: 2026-06-28T03:54:56Z }
  - { minute: 90+4, type: SUB, team: alg, player: 25, off: 8, at: 2026-06-28T03:55:53Z }
  - { minute: 90+5, type: SUB, team: aut, player: 14, off: 16, at: 2026-06-28T03:56:15Z }
  - { minute: 90+6, type: GOAL, team: aut, player: 14, assist: 11, at: 2026-06-28T03:57:12Z }

lineups:
  home: { formation: 4-2-3-1, starters: 16 2 13 17 21 8 10 19 22 7 9 }
  away: { formation: 4-2-3-1, starters: 1 5 8 15 16 4 6 9 18 20 7 }

stats:
  home:
    possession: 64
    shots: 12
    shotsOnTarget: 5
    corners: 0
    fouls: 3
    shotMinutes: 10 32 36 40 42 44 45 49 54 59 60 90+3
    cornerMinutes: []
    foulMinutes: 3 64 78
  away:
    possession: 36
    shots: 10
    shotsOnTarget: 3
    corners: 3
    fouls: 7
    shotMinutes: 8 28 38 41 45+2 55 65 67 90+5 90+6
    cornerMinutes: 37 45+2 67
    foulMinutes: 7 42 45+2 58 59 83

periods:
  FIRST_HALF: { start: 2026-06-28T02:00:43Z, end: 2026-06-28T02:49:49Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-28T03:07:05Z, end: 2026-06-28T03:58:49Z, lastMinute: 90+7 }

group: J
matchday: 3
stadium: Kansas City Stadium
city: Kansas City
kickoffUtc: 2026-06-28T02:00:00Z
stage: GROUP
