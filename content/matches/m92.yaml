homeTeamId: mex
awayTeamId: eng
status: FINISHED
homeScore: 2
awayScore: 3

events:
  - { minute: 1, type: YELLOW, team: eng, player: 4, at: 2026-07-06T01:00:55Z }
  - { minute: 36, type: GOAL, team: eng, player: 10, assist: 7, at: 2026-07-06T01:36:00Z }
  - { minute: 38, type: GOAL, team: eng, player: 10, assist: 9, at: 2026-07-06T01:37:38Z }
  - { minute: 42, type: GOAL, team: mex, player: 16, at: 2026-07-06T01:41:53Z }
  - { minute: 46, type: SUB, team: mex, player: 4, off: 3, at: 2026-07-06T02:06:49Z }
  - { minute: 54, type: RED, team: eng, player: 26, at: 2026-07-06T02:15:26Z }
  - { minute: 57, type: SUB, team: eng, player: 5, off: 7, at: 2026-07-06T02:19:05Z }
  - { minute: 60, type: PENALTY_GOAL, team: eng, player: 9, at: 2026-07-06T02:22:09Z }
  - { minute: 61, type: SUB, team: mex, player: 11, off: 19, at: 2026-07-06T02:22:52Z }
  - { minute: 61, type: SUB, team: mex, player: 26, off: 7, at: 2026-07-06T02:22:52Z }
  - { minute: 68, type: YELLOW, team: eng, player: 6, at: 2026-07-06T02:30:14Z }
  - { minute: 69, type: PENALTY_GOAL, team: mex, player: 9, at: 2026-07-06T02:30:53Z }
  - { minute: 71, type: YELLOW, team: mex, player: 2, at: 2026-07-06T02:32:58Z }
  - { minute: 72, type: YELLOW, team: eng, player: 3, at: 2026-07-06T02:33:41Z }
  - { minute: 75, type: SUB, team: eng, player: 15, off: 8, at: 2026-07-06T02:36:49Z }
  - { minute: 75, type: SUB, team: eng, player: 25, off: 3, at: 2026-07-06T02:36:49Z }
  - { minute: 79, type: SUB, team: mex, player: 8, off: 2, at: 2026-07-06T02:40:32Z }
  - { minute: 81, type: SUB, team: mex, player: 22, off: 16, at: 2026-07-06T02:42:57Z }
  - { minute: 90, type: SUB, team: eng, player: 17, off: 9, at: 2026-07-06T02:51:46Z }
  - { minute: 90+8, type: YELLOW, team: mex, player: 5, at: 2026-07-06T03:00:04Z }
  - { minute: 90+8, type: YELLOW, team: eng, player: 14, at: 2026-07-06T03:00:18Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 2 3 5 23 6 7 19 9 16 25 }
  away: { formation: 4-2-3-1, starters: 1 2 3 6 26 4 8 10 7 9 18 }

stats:
  home:
    possession: 65
    shots: 20
    shotsOnTarget: 5
    corners: 12
    fouls: 14
    shotMinutes: 3 15 19 32 42 45+1 45+3 48 57 69 78 80 82 89 90+4 90+6 90+6 90+7 90+12 90+12
    cornerMinutes: 16 16 45+4 45+4 65 79 79 80 90+2 90+10 90+12 90+12
    foulMinutes: 4 6 7 18 19 27 33 45+6 55 58 62 62 84 89
  away:
    possession: 35
    shots: 6
    shotsOnTarget: 5
    corners: 2
    fouls: 7
    shotMinutes: 26 36 38 49 60 90+3
    cornerMinutes: 9 21
    foulMinutes: 40 42 47 52 66 90

periods:
  FIRST_HALF: { start: 2026-07-06T01:00:05Z, end: 2026-07-06T01:50:29Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-07-06T02:07:18Z, end: 2026-07-06T03:04:27Z, lastMinute: 90+13 }

homeSlot: W79
awaySlot: W80
stadium: Mexico City Stadium
city: Mexico City
kickoffUtc: 2026-07-06T01:00:00Z
stage: R16
