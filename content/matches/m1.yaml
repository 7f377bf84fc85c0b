homeTeamId: mex
awayTeamId: rsa
status: FINISHED
homeScore: 2
awayScore: 0

events:
  - { minute: 9, type: GOAL, team: mex, player: 16, assist: 6, at: 2026-06-11T19:14:22Z }
  - { minute: 17, type: YELLOW, team: rsa, player: 4, at: 2026-06-11T19:22:08Z }
  - { minute: 23, type: YELLOW, team: mex, player: 26, at: 2026-06-11T19:28:17Z }
  - { minute: 49, type: RED, team: rsa, player: 13, at: 2026-06-11T20:15:19Z }
  - { minute: 56, type: SUB, team: rsa, player: 5, off: 9, at: 2026-06-11T20:22:21Z }
  - { minute: 61, type: SUB, team: rsa, player: 11, off: 23, at: 2026-06-11T20:27:23Z }
  - { minute: 66, type: SUB, team: mex, player: 24, off: 26, at: 2026-06-11T20:31:45Z }
  - { minute: 66, type: SUB, team: mex, player: 19, off: 8, at: 2026-06-11T20:31:45Z }
  - { minute: 67, type: GOAL, team: mex, player: 9, assist: 25, at: 2026-06-11T20:33:01Z }
  - { minute: 74, type: YELLOW, team: rsa, player: 19, at: 2026-06-11T20:39:37Z }
  - { minute: 76, type: SUB, team: mex, player: 4, off: 6, at: 2026-06-11T20:42:00Z }
  - { minute: 76, type: SUB, team: mex, player: 14, off: 9, at: 2026-06-11T20:42:00Z }
  - { minute: 76, type: SUB, team: rsa, player: 17, off: 15, at: 2026-06-11T20:42:22Z }
  - { minute: 76, type: SUB, team: rsa, player: 7, off: 6, at: 2026-06-11T20:42:22Z }
  - { minute: 79, type: SUB, team: mex, player: 10, off: 16, at: 2026-06-11T20:44:41Z }
  - { minute: 84, type: RED, team: rsa, player: 11, at: 2026-06-11T20:49:49Z }
  - { minute: 90+2, type: RED, team: mex, player: 3, at: 2026-06-11T20:57:34Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 3 5 15 23 6 8 26 9 16 25 }
  away: { formation: 5-3-2, starters: 1 6 14 19 20 21 4 13 23 9 15 }

stats:
  home:
    possession: 61
    shots: 16
    shotsOnTarget: 4
    corners: 3
    fouls: 12
    shotMinutes: 4 5 9 13 19 30 42 42 45+2 45+4 46 48 52 52 58 67
    cornerMinutes: 5 13 53
    foulMinutes: 10 16 20 43 61 63 76 79 89 90+7
  away:
    possession: 39
    shots: 3
    shotsOnTarget: 2
    corners: 1
    fouls: 11
    shotMinutes: 37 45 55
    cornerMinutes: 44
    foulMinutes: 3 11 15 21 39 57 80 90

periods:
  FIRST_HALF: { start: 2026-06-11T19:05:51Z, end: 2026-06-11T19:54:55Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-11T20:11:25Z, end: 2026-06-11T21:03:32Z, lastMinute: 90+8 }

group: A
matchday: 1
stadium: Mexico City Stadium
city: Mexico City
kickoffUtc: 2026-06-11T19:00:00Z
stage: GROUP
