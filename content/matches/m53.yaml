homeTeamId: cze
awayTeamId: mex
status: FINISHED
homeScore: 0
awayScore: 3

events:
  - { minute: 55, type: GOAL, team: mex, player: 20, assist: 7, at: 2026-06-25T02:14:51Z }
  - { minute: 56, type: SUB, team: cze, player: 17, off: 26, at: 2026-06-25T02:16:12Z }
  - { minute: 61, type: GOAL, team: mex, player: 16, assist: 2, at: 2026-06-25T02:21:06Z }
  - { minute: 63, type: SUB, team: mex, player: 11, off: 22, at: 2026-06-25T02:22:50Z }
  - { minute: 63, type: SUB, team: mex, player: 18, off: 7, at: 2026-06-25T02:22:50Z }
  - { minute: 63, type: YELLOW, team: mex, player: 4, at: 2026-06-25T02:23:35Z }
  - { minute: 64, type: SUB, team: cze, player: 22, off: 3, at: 2026-06-25T02:24:31Z }
  - { minute: 64, type: SUB, team: cze, player: 10, off: 9, at: 2026-06-25T02:24:31Z }
  - { minute: 72, type: SUB, team: mex, player: 8, off: 19, at: 2026-06-25T02:32:29Z }
  - { minute: 78, type: SUB, team: mex, player: 13, off: 1, at: 2026-06-25T02:37:54Z }
  - { minute: 78, type: SUB, team: mex, player: 23, off: 20, at: 2026-06-25T02:37:54Z }
  - { minute: 87, type: SUB, team: cze, player: 19, off: 12, at: 2026-06-25T02:46:47Z }
  - { minute: 87, type: SUB, team: cze, player: 24, off: 22, at: 2026-06-25T02:46:47Z }
  - { minute: 90+4, type: GOAL, team: mex, player: 8, assist: 25, at: 2026-06-25T02:53:42Z }

lineups:
  home: { formation: 5-2-3, starters: 1 3 4 5 7 21 12 18 9 15 26 }
  away: { formation: 4-1-2-3, starters: 1 2 3 4 15 20 7 19 16 22 25 }

stats:
  home:
    possession: 49
    shots: 13
    shotsOnTarget: 1
    corners: 5
    fouls: 9
    shotMinutes: 7 8 12 15 27 44 46 54 61 68 81 90+2 90+3
    cornerMinutes: 54 66 67 68 75
    foulMinutes: 5 17 21 36 45+3 57 74 76 81
  away:
    possession: 51
    shots: 11
    shotsOnTarget: 5
    corners: 1
    fouls: 13
    shotMinutes: 37 39 39 39 45+3 50 55 61 77 90+4 90+4
    cornerMinutes: 79
    foulMinutes: 1 4 10 16 26 42 43 52 53 58 82 90+2

periods:
  FIRST_HALF: { start: 2026-06-25T01:00:31Z, end: 2026-06-25T01:49:36Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-25T02:05:35Z, end: 2026-06-25T02:56:40Z, lastMinute: 90+7 }

group: A
matchday: 3
stadium: Mexico City Stadium
city: Mexico City
kickoffUtc: 2026-06-25T01:00:00Z
stage: GROUP
