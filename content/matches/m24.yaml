homeTeamId: uzb
awayTeamId: col
status: FINISHED
homeScore: 1
awayScore: 3

events:
  - { minute: 7, type: YELLOW, team: col, player: 17, at: 2026-06-18T02:06:48Z }
  - { minute: 34, type: YELLOW, team: uzb, player: 2, at: 2026-06-18T02:33:09Z }
  - { minute: 40, type: GOAL, team: col, player: 2, assist: 7, at: 2026-06-18T02:40:02Z }
  - { minute: 46, type: SUB, team: uzb, player: 4, off: 13, at: 2026-06-18T03:04:49Z }
  - { minute: 46, type: SUB, team: uzb, player: 17, off: 11, at: 2026-06-18T03:04:49Z }
  - { minute: 60, type: GOAL, team: uzb, player: 22, at: 2026-06-18T03:20:37Z }
  - { minute: 65, type: GOAL, team: col, player: 7, assist: 14, at: 2026-06-18T03:25:47Z }
  - { minute: 72, type: SUB, team: col, player: 21, off: 10, at: 2026-06-18T03:32:11Z }
  - { minute: 77, type: SUB, team: uzb, player: 26, off: 5, at: 2026-06-18T03:37:27Z }
  - { minute: 77, type: SUB, team: uzb, player: 20, off: 22, at: 2026-06-18T03:37:27Z }
  - { minute: 80, type: SUB, team: col, player: 19, off: 25, at: 2026-06-18T03:40:16Z }
  - { minute: 80, type: SUB, team: col, player: 6, off: 14, at: 2026-06-18T03:40:16Z }
  - { minute: 90+3, type: SUB, team: col, player: 26, off: 7, at: 2026-06-18T03:53:29Z }
  - { minute: 90+3, type: SUB, team: col, player: 5, off: 11, at: 2026-06-18T03:53:29Z }
  - { minute: 90+3, type: SUB, team: uzb, player: 21, off: 14, at: 2026-06-18T03:53:42Z }
  - { minute: 90+9, type: GOAL, team: col, player: 21, assist: 19, at: 2026-06-18T03:59:04Z }

lineups:
  home: { formation: 3-4-3, starters: 1 2 5 13 18 24 6 7 11 22 14 }
  away: { formation: 4-1-2-3, starters: 12 2 3 14 17 23 10 11 16 7 25 }

stats:
  home:
    possession: 37
    shots: 8
    shotsOnTarget: 2
    corners: 3
    fouls: 14
    shotMinutes: 45+2 60 60 88 90 90+2 90+10 90+11
    cornerMinutes: 45+2 49 89
    foulMinutes: 2 4 11 14 23 28 30 45+2 52 57 75 79 81
  away:
    possession: 63
    shots: 15
    shotsOnTarget: 4
    corners: 4
    fouls: 11
    shotMinutes: 17 32 40 40 45 45+4 45+4 64 64 64 65 82 86 87 90+9
    cornerMinutes: 19 45+4 64 86
    foulMinutes: 1 29 35 38 48 56 62 82 84 90+7

periods:
  FIRST_HALF: { start: 2026-06-18T02:00:02Z, end: 2026-06-18T02:50:09Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-18T03:05:54Z, end: 2026-06-18T04:01:28Z, lastMinute: 90+11 }

group: K
matchday: 1
stadium: Mexico City Stadium
city: Mexico City
kickoffUtc: 2026-06-18T02:00:00Z
stage: GROUP
