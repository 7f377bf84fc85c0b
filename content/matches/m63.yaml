homeTeamId: egy
awayTeamId: irn
status: FINISHED
homeScore: 1
awayScore: 1

events:
  - { minute: 5, type: GOAL, team: egy, player: 21, assist: 7, at: 2026-06-27T03:05:12Z }
  - { minute: 14, type: GOAL, team: irn, player: 23, at: 2026-06-27T03:14:00Z }
  - { minute: 14, type: SUB, team: egy, player: 2, off: 6, at: 2026-06-27T03:14:30Z }
  - { minute: 18, type: YELLOW, team: irn, player: 13, at: 2026-06-27T03:18:46Z }
  - { minute: 19, type: YELLOW, team: egy, player: 21, at: 2026-06-27T03:19:45Z }
  - { minute: 41, type: YELLOW, team: egy, player: 2, at: 2026-06-27T03:41:43Z }
  - { minute: 43, type: YELLOW, team: irn, player: 19, at: 2026-06-27T03:43:19Z }
  - { minute: 46, type: SUB, team: irn, player: 2, off: 13, at: 2026-06-27T04:07:43Z }
  - { minute: 46, type: SUB, team: egy, player: 19, off: 21, at: 2026-06-27T04:07:58Z }
  - { minute: 46, type: SUB, team: egy, player: 22, off: 8, at: 2026-06-27T04:07:58Z }
  - { minute: 57, type: SUB, team: egy, player: 25, off: 10, at: 2026-06-27T04:20:36Z }
  - { minute: 67, type: SUB, team: irn, player: 20, off: 14, at: 2026-06-27T04:30:12Z }
  - { minute: 76, type: SUB, team: egy, player: 9, off: 11, at: 2026-06-27T04:39:49Z }
  - { minute: 79, type: YELLOW, team: irn, player: 6, at: 2026-06-27T04:43:04Z }
  - { minute: 90+1, type: SUB, team: irn, player: 7, off: 8, at: 2026-06-27T04:54:45Z }
  - { minute: 90+2, type: YELLOW, team: egy, player: 17, at: 2026-06-27T04:55:43Z }
  - { minute: 90+4, type: YELLOW, team: irn, player: 4, at: 2026-06-27T04:58:10Z }

lineups:
  home: { formation: 4-2-3-1, starters: 23 3 5 6 13 8 11 17 21 7 10 }
  away: { formation: 5-4-1, starters: 1 4 5 13 19 23 6 8 14 21 9 }

stats:
  home:
    possession: 60
    shots: 15
    shotsOnTarget: 3
    corners: 8
    fouls: 11
    shotMinutes: 5 5 17 21 30 39 41 45+4 49 52 52 62 68 72 84
    cornerMinutes: 17 21 22 39 52 63 65 72
    foulMinutes: 1 9 23 33 54 56 73 87
  away:
    possession: 40
    shots: 13
    shotsOnTarget: 3
    corners: 2
    fouls: 16
    shotMinutes: 11 11 14 14 34 45+1 46 55 76 90+3 90+7 90+7 90+7
    cornerMinutes: 89 90+7
    foulMinutes: 8 18 23 31 35 38 51 59 64 65 74 89 90+1

periods:
  FIRST_HALF: { start: 2026-06-27T03:00:46Z, end: 2026-06-27T03:51:25Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-27T04:09:11Z, end: 2026-06-27T05:03:11Z, lastMinute: 90+9 }

group: G
matchday: 3
stadium: Seattle Stadium
city: Seattle
kickoffUtc: 2026-06-27T03:00:00Z
stage: GROUP
