homeTeamId: jor
awayTeamId: arg
status: FINISHED
homeScore: 1
awayScore: 3

events:
  - { minute: 17, type: YELLOW, team: jor, player: 20, at: 2026-06-28T02:17:13Z }
  - { minute: 19, type: GOAL, team: arg, player: 11, at: 2026-06-28T02:18:47Z }
  - { minute: 31, type: PENALTY_GOAL, team: arg, player: 22, at: 2026-06-28T02:30:45Z }
  - { minute: 46, type: SUB, team: jor, player: 13, off: 11, at: 2026-06-28T03:06:19Z }
  - { minute: 46, type: SUB, team: jor, player: 10, off: 24, at: 2026-06-28T03:06:19Z }
  - { minute: 55, type: GOAL, team: jor, player: 10, assist: 23, at: 2026-06-28T03:16:14Z }
  - { minute: 60, type: SUB, team: arg, player: 16, off: 11, at: 2026-06-28T03:21:32Z }
  - { minute: 60, type: SUB, team: arg, player: 10, off: 22, at: 2026-06-28T03:21:32Z }
  - { minute: 60, type: SUB, team: arg, player: 20, off: 18, at: 2026-06-28T03:21:32Z }
  - { minute: 64, type: YELLOW, team: jor, player: 5, at: 2026-06-28T03:25:09Z }
  - { minute: 71, type: SUB, team: arg, player: 8, off: 17, at: 2026-06-28T03:32:14Z }
  - { minute: 76, type: SUB, team: jor, player: 6, off: 21, at: 2026-06-28T03:37:23Z }
  - { minute: 80, type: GOAL, team: arg, player: 10, at: 2026-06-28T03:41:13Z }
  - { minute: 82, type: SUB, team: arg, player: 21, off: 9, at: 2026-06-28T03:43:18Z }
  - { minute: 90, type: SUB, team: jor, player: 7, off: 9, at: 2026-06-28T03:51:18Z }
  - { minute: 90, type: SUB, team: jor, player: 17, off: 4, at: 2026-06-28T03:51:18Z }
  - { minute: 90+4, type: YELLOW, team: jor, player: 7, at: 2026-06-28T03:55:48Z }

lineups:
  home: { formation: 3-4-3, starters: 1 3 4 5 23 8 20 21 9 11 24 }
  away: { formation: 4-1-2-3, starters: 23 2 3 19 5 11 14 9 17 18 22 }

stats:
  home:
    possession: 29
    shots: 5
    shotsOnTarget: 1
    corners: 2
    fouls: 13
    shotMinutes: 35 35 38 51 55
    cornerMinutes: 35 90+3
    foulMinutes: 28 41 45+2 45+3 49 67 79 85 88 90+3
  away:
    possession: 71
    shots: 13
    shotsOnTarget: 4
    corners: 6
    fouls: 7
    shotMinutes: 13 19 28 28 31 45+5 53 59 65 80 82 86 90+1
    cornerMinutes: 13 27 61 87 87 87
    foulMinutes: 1 32 33 34 42 49 75

periods:
  FIRST_HALF: { start: 2026-06-28T02:00:34Z, end: 2026-06-28T02:50:54Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-28T03:07:01Z, end: 2026-06-28T03:57:07Z, lastMinute: 90+6 }

group: J
matchday: 3
stadium: Dallas Stadium
city: Dallas
kickoffUtc: 2026-06-28T02:00:00Z
stage: GROUP
