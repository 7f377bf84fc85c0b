homeTeamId: ned
awayTeamId: jpn
status: FINISHED
homeScore: 2
awayScore: 2

events:
  - { minute: 50, type: GOAL, team: ned, player: 4, assist: 8, at: 2026-06-14T21:09:06Z }
  - { minute: 57, type: GOAL, team: jpn, player: 13, assist: 8, at: 2026-06-14T21:15:48Z }
  - { minute: 61, type: YELLOW, team: ned, player: 24, at: 2026-06-14T21:19:27Z }
  - { minute: 64, type: GOAL, team: ned, player: 24, assist: 8, at: 2026-06-14T21:22:13Z }
  - { minute: 66, type: SUB, team: jpn, player: 14, off: 11, at: 2026-06-14T21:24:48Z }
  - { minute: 70, type: SUB, team: ned, player: 10, off: 18, at: 2026-06-14T21:28:12Z }
  - { minute: 70, type: SUB, team: ned, player: 26, off: 14, at: 2026-06-14T21:28:12Z }
  - { minute: 70, type: SUB, team: ned, player: 20, off: 24, at: 2026-06-14T21:28:12Z }
  - { minute: 75, type: SUB, team: jpn, player: 22, off: 16, at: 2026-06-14T21:33:26Z }
  - { minute: 75, type: SUB, team: jpn, player: 19, off: 8, at: 2026-06-14T21:33:26Z }
  - { minute: 75, type: SUB, team: jpn, player: 2, off: 10, at: 2026-06-14T21:33:26Z }
  - { minute: 81, type: SUB, team: ned, player: 5, off: 8, at: 2026-06-14T21:39:36Z }
  - { minute: 83, type: YELLOW, team: ned, player: 10, at: 2026-06-14T21:41:36Z }
  - { minute: 84, type: SUB, team: jpn, player: 26, off: 18, at: 2026-06-14T21:42:11Z }
  - { minute: 84, type: SUB, team: ned, player: 19, off: 11, at: 2026-06-14T21:43:05Z }
  - { minute: 88, type: GOAL, team: jpn, player: 15, assist: 19, at: 2026-06-14T21:47:06Z }
  - { minute: 90+1, type: YELLOW, team: ned, player: 15, at: 2026-06-14T21:49:20Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 4 6 15 22 8 14 21 11 18 24 }
  away: { formation: 3-4-3, starters: 1 3 16 21 8 10 11 13 15 24 18 }

stats:
  home:
    possession: 59
    shots: 10
    shotsOnTarget: 6
    corners: 5
    fouls: 7
    shotMinutes: 3 34 34 36 50 64 73 73 76 90+3
    cornerMinutes: 4 34 45+3 61 73
    foulMinutes: 6 8 44 86
  away:
    possession: 41
    shots: 9
    shotsOnTarget: 2
    corners: 4
    fouls: 7
    shotMinutes: 28 43 45 57 67 75 78 80 88
    cornerMinutes: 14 75 88 88
    foulMinutes: 21 35 45+1 50 62 65 84

periods:
  FIRST_HALF: { start: 2026-06-14T20:00:06Z, end: 2026-06-14T20:48:09Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-06-14T21:04:05Z, end: 2026-06-14T21:55:13Z, lastMinute: 90+7 }

group: F
matchday: 1
stadium: Dallas Stadium
city: Dallas
kickoffUtc: 2026-06-14T20:00:00Z
stage: GROUP
