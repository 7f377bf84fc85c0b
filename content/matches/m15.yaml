homeTeamId: irn
awayTeamId: nzl
status: FINISHED
homeScore: 2
awayScore: 2

events:
  - { minute: 7, type: GOAL, team: nzl, player: 11, assist: 9, at: 2026-06-16T01:10:29Z }
  - { minute: 32, type: GOAL, team: irn, player: 23, at: 2026-06-16T01:35:36Z }
  - { minute: 46, type: SUB, team: irn, player: 10, off: 17, at: 2026-06-16T02:11:37Z }
  - { minute: 53, type: SUB, team: irn, player: 11, off: 20, at: 2026-06-16T02:20:23Z }
  - { minute: 54, type: GOAL, team: nzl, player: 11, assist: 9, at: 2026-06-16T02:21:31Z }
  - { minute: 64, type: GOAL, team: irn, player: 8, assist: 23, at: 2026-06-16T02:30:36Z }
  - { minute: 65, type: SUB, team: irn, player: 3, off: 14, at: 2026-06-16T02:31:52Z }
  - { minute: 68, type: SUB, team: nzl, player: 23, off: 20, at: 2026-06-16T02:34:50Z }
  - { minute: 68, type: SUB, team: nzl, player: 19, off: 13, at: 2026-06-16T02:34:50Z }
  - { minute: 77, type: SUB, team: nzl, player: 24, off: 2, at: 2026-06-16T02:44:30Z }
  - { minute: 80, type: SUB, team: irn, player: 18, off: 9, at: 2026-06-16T02:46:59Z }
  - { minute: 89, type: YELLOW, team: irn, player: 3, at: 2026-06-16T02:56:19Z }
  - { minute: 90+2, type: SUB, team: nzl, player: 21, off: 10, at: 2026-06-16T02:58:37Z }
  - { minute: 90+2, type: SUB, team: nzl, player: 4, off: 8, at: 2026-06-16T02:58:37Z }

lineups:
  home: { formation: 4-3-3, starters: 1 4 5 17 19 23 6 8 14 9 20 }
  away: { formation: 4-4-2, starters: 1 2 5 13 16 6 8 10 11 20 9 }

stats:
  home:
    possession: 49
    shots: 17
    shotsOnTarget: 4
    corners: 4
    fouls: 10
    shotMinutes: 6 23 29 30 32 32 45+3 49 51 64 73 76 79 85 85 87 89
    cornerMinutes: 49 67 89 90+4
    foulMinutes: 11 43 54 61 67 73 76 81
  away:
    possession: 51
    shots: 14
    shotsOnTarget: 8
    corners: 1
    fouls: 8
    shotMinutes: 7 12 14 14 14 19 29 44 45+1 47 54 61 81 90+2
    cornerMinutes: 14
    foulMinutes: 3 20 37 45+4 59 84 86 90+5

periods:
  FIRST_HALF: { start: 2026-06-16T01:03:47Z, end: 2026-06-16T01:55:02Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-16T02:12:31Z, end: 2026-06-16T03:02:51Z, lastMinute: 90+6 }

group: G
matchday: 1
stadium: Los Angeles Stadium
city: Los Angeles
kickoffUtc: 2026-06-16T01:00:00Z
stage: GROUP
