homeTeamId: col
awayTeamId: gha
status: FINISHED
homeScore: 1
awayScore: 0

events:
  - { minute: 8, type: SUB, team: col, player: 25, off: 9, at: 2026-07-04T01:37:33Z }
  - { minute: 12, type: YELLOW, team: col, player: 11, at: 2026-07-04T01:41:29Z }
  - { minute: 13, type: SUB, team: gha, player: 2, off: 26, at: 2026-07-04T01:42:41Z }
  - { minute: 14, type: GOAL, team: col, player: 11, assist: 25, at: 2026-07-04T01:44:01Z }
  - { minute: 46, type: SUB, team: col, player: 6, off: 10, at: 2026-07-04T02:38:05Z }
  - { minute: 49, type: YELLOW, team: gha, player: 3, at: 2026-07-04T02:42:38Z }
  - { minute: 62, type: SUB, team: gha, player: 7, off: 19, at: 2026-07-04T02:55:04Z }
  - { minute: 62, type: SUB, team: gha, player: 15, off: 8, at: 2026-07-04T02:55:04Z }
  - { minute: 66, type: YELLOW, team: gha, player: 7, at: 2026-07-04T02:59:25Z }
  - { minute: 72, type: SUB, team: col, player: 20, off: 11, at: 2026-07-04T03:05:42Z }
  - { minute: 76, type: YELLOW, team: gha, player: 2, at: 2026-07-04T03:08:59Z }
  - { minute: 78, type: YELLOW, team: col, player: 6, at: 2026-07-04T03:11:11Z }
  - { minute: 79, type: SUB, team: gha, player: 25, off: 3, at: 2026-07-04T03:12:00Z }
  - { minute: 79, type: SUB, team: gha, player: 24, off: 9, at: 2026-07-04T03:12:00Z }
  - { minute: 90, type: SUB, team: col, player: 21, off: 7, at: 2026-07-04T03:23:23Z }

lineups:
  home: { formation: 4-1-2-3, starters: 12 2 3 14 17 23 10 11 16 7 9 }
  away: { formation: 4-1-2-3, starters: 1 14 18 23 26 3 5 8 11 9 19 }

stats:
  home:
    possession: 59
    shots: 20
    shotsOnTarget: 8
    corners: 3
    fouls: 14
    shotMinutes: 14 20 39 42 45+1 48 55 56 58 77 80 81 84 87 90+2 90+5 90+5 90+5 90+6 90+6
    cornerMinutes: 11 55 81
    foulMinutes: 4 20 35 45+6 45+7 46 60 61 74 85 87 90+6
  away:
    possession: 41
    shots: 8
    shotsOnTarget: 0
    corners: 2
    fouls: 10
    shotMinutes: 1 34 37 40 44 44 69 69
    cornerMinutes: 34 38
    foulMinutes: 48 51 59 66 79 87 90 90+7

periods:
  FIRST_HALF: { start: 2026-07-04T01:30:11Z, end: 2026-07-04T02:22:22Z, lastMinute: 45+8 }
  SECOND_HALF: { start: 2026-07-04T02:38:49Z, end: 2026-07-04T03:31:22Z, lastMinute: 90+8 }

homeSlot: 1K
awaySlot: 3DEIJL
stadium: Kansas City Stadium
city: Kansas City
kickoffUtc: 2026-07-04T01:30:00Z
stage: R32
