homeTeamId: nzl
awayTeamId: egy
status: FINISHED
homeScore: 1
awayScore: 3

events:
  - { minute: 15, type: GOAL, team: nzl, player: 16, assist: 2, at: 2026-06-22T01:14:40Z }
  - { minute: 17, type: YELLOW, team: egy, player: 17, at: 2026-06-22T01:16:42Z }
  - { minute: 20, type: YELLOW, team: nzl, player: 10, at: 2026-06-22T01:19:10Z }
  - { minute: 34, type: YELLOW, team: nzl, player: 20, at: 2026-06-22T01:33:28Z }
  - { minute: 41, type: SUB, team: egy, player: 5, off: 14, at: 2026-06-22T01:41:03Z }
  - { minute: 58, type: GOAL, team: egy, player: 11, assist: 3, at: 2026-06-22T02:18:14Z }
  - { minute: 66, type: SUB, team: nzl, player: 19, off: 20, at: 2026-06-22T02:25:27Z }
  - { minute: 67, type: GOAL, team: egy, player: 10, assist: 11, at: 2026-06-22T02:27:10Z }
  - { minute: 76, type: SUB, team: nzl, player: 21, off: 13, at: 2026-06-22T02:35:37Z }
  - { minute: 76, type: SUB, team: nzl, player: 23, off: 10, at: 2026-06-22T02:35:37Z }
  - { minute: 76, type: SUB, team: egy, player: 7, off: 22, at: 2026-06-22T02:35:59Z }
  - { minute: 76, type: SUB, team: egy, player: 9, off: 11, at: 2026-06-22T02:35:59Z }
  - { minute: 82, type: GOAL, team: egy, player: 7, assist: 10, at: 2026-06-22T02:41:34Z }
  - { minute: 84, type: SUB, team: egy, player: 4, off: 10, at: 2026-06-22T02:44:01Z }
  - { minute: 84, type: SUB, team: egy, player: 25, off: 8, at: 2026-06-22T02:44:01Z }
  - { minute: 85, type: SUB, team: nzl, player: 3, off: 11, at: 2026-06-22T02:45:04Z }
  - { minute: 85, type: SUB, team: nzl, player: 4, off: 2, at: 2026-06-22T02:45:04Z }
  - { minute: 90+9, type: SUB, team: egy, player: 6, off: 4, at: 2026-06-22T02:58:30Z }

lineups:
  home: { formation: 4-4-2, starters: 1 2 5 13 16 6 8 10 11 20 9 }
  away: { formation: 4-2-3-1, starters: 23 2 3 13 8 11 14 17 19 10 22 }

stats:
  home:
    possession: 44
    shots: 11
    shotsOnTarget: 5
    corners: 4
    fouls: 14
    shotMinutes: 7 14 15 19 19 26 27 52 64 90+8 90+8
    cornerMinutes: 15 53 89 90+4
    foulMinutes: 1 3 12 30 43 44 45+3 47 53 61 79 90+2
  away:
    possession: 56
    shots: 19
    shotsOnTarget: 7
    corners: 3
    fouls: 8
    shotMinutes: 6 20 21 27 35 45+1 46 47 49 50 50 55 55 58 67 80 81 82 90+3
    cornerMinutes: 20 57 82
    foulMinutes: 14 49 62 65 78 78 84

periods:
  FIRST_HALF: { start: 2026-06-22T01:00:05Z, end: 2026-06-22T01:49:12Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-22T02:05:19Z, end: 2026-06-22T03:00:34Z, lastMinute: 90+11 }

group: G
matchday: 2
stadium: BC Place Vancouver
city: Vancouver
kickoffUtc: 2026-06-22T01:00:00Z
stage: GROUP
