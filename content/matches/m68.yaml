homeTeamId: cro
awayTeamId: gha
status: FINISHED
homeScore: 2
awayScore: 1

events:
  - { minute: 31, type: GOAL, team: cro, player: 17, assist: 8, at: 2026-06-27T21:32:04Z }
  - { minute: 46, type: SUB, team: gha, player: 21, off: 4, at: 2026-06-27T22:05:31Z }
  - { minute: 46, type: SUB, team: gha, player: 7, off: 15, at: 2026-06-27T22:05:31Z }
  - { minute: 66, type: SUB, team: cro, player: 20, off: 11, at: 2026-06-27T22:27:14Z }
  - { minute: 68, type: YELLOW, team: cro, player: 14, at: 2026-06-27T22:28:18Z }
  - { minute: 71, type: SUB, team: gha, player: 10, off: 9, at: 2026-06-27T22:31:59Z }
  - { minute: 71, type: SUB, team: gha, player: 24, off: 22, at: 2026-06-27T22:31:59Z }
  - { minute: 73, type: GOAL, team: gha, player: 23, assist: 24, at: 2026-06-27T22:33:45Z }
  - { minute: 78, type: SUB, team: cro, player: 15, off: 8, at: 2026-06-27T22:38:33Z }
  - { minute: 83, type: GOAL, team: cro, player: 13, assist: 10, at: 2026-06-27T22:43:24Z }
  - { minute: 85, type: SUB, team: gha, player: 3, off: 8, at: 2026-06-27T22:45:28Z }
  - { minute: 88, type: SUB, team: cro, player: 24, off: 16, at: 2026-06-27T22:48:27Z }
  - { minute: 88, type: SUB, team: cro, player: 4, off: 13, at: 2026-06-27T22:48:27Z }
  - { minute: 90+4, type: YELLOW, team: gha, player: 21, at: 2026-06-27T22:55:03Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 2 3 6 8 10 13 16 17 11 14 }
  away: { formation: 4-1-2-3, starters: 16 4 14 23 26 5 8 11 15 9 22 }

stats:
  home:
    possession: 54
    shots: 8
    shotsOnTarget: 4
    corners: 3
    fouls: 9
    shotMinutes: 17 21 30 31 38 82 83 90+2
    cornerMinutes: 83 90+3 90+6
    foulMinutes: 24 43 51 55 72 80 81 90+2
  away:
    possession: 46
    shots: 6
    shotsOnTarget: 1
    corners: 2
    fouls: 13
    shotMinutes: 40 47 57 73 90+4 90+7
    cornerMinutes: 56 66
    foulMinutes: 1 4 8 20 30 34 45+1 53 59 84 90 90+1

periods:
  FIRST_HALF: { start: 2026-06-27T21:01:12Z, end: 2026-06-27T21:49:22Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-06-27T22:06:15Z, end: 2026-06-27T22:58:37Z, lastMinute: 90+8 }

group: L
matchday: 3
stadium: Philadelphia Stadium
city: Philadelphia
kickoffUtc: 2026-06-27T21:00:00Z
stage: GROUP
