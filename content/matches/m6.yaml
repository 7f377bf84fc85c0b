homeTeamId: aus
awayTeamId: tur
status: FINISHED
homeScore: 2
awayScore: 0

events:
  - { minute: 27, type: GOAL, team: aus, player: 17, assist: 24, at: 2026-06-14T04:26:46Z }
  - { minute: 46, type: SUB, team: tur, player: 11, off: 21, at: 2026-06-14T05:04:30Z }
  - { minute: 61, type: SUB, team: aus, player: 23, off: 17, at: 2026-06-14T05:20:34Z }
  - { minute: 62, type: SUB, team: tur, player: 19, off: 6, at: 2026-06-14T05:21:50Z }
  - { minute: 74, type: SUB, team: aus, player: 26, off: 9, at: 2026-06-14T05:33:29Z }
  - { minute: 74, type: SUB, team: aus, player: 6, off: 4, at: 2026-06-14T05:33:29Z }
  - { minute: 75, type: GOAL, team: aus, player: 8, at: 2026-06-14T05:34:25Z }
  - { minute: 80, type: SUB, team: tur, player: 5, off: 16, at: 2026-06-14T05:40:17Z }
  - { minute: 80, type: SUB, team: tur, player: 18, off: 2, at: 2026-06-14T05:40:17Z }
  - { minute: 83, type: SUB, team: aus, player: 22, off: 24, at: 2026-06-14T05:43:11Z }
  - { minute: 83, type: SUB, team: aus, player: 16, off: 5, at: 2026-06-14T05:43:11Z }
  - { minute: 85, type: SUB, team: tur, player: 9, off: 7, at: 2026-06-14T05:45:17Z }
  - { minute: 86, type: YELLOW, team: tur, player: 19, at: 2026-06-14T05:45:40Z }

lineups:
  home: { formation: 5-4-1, starters: 18 3 4 5 19 21 8 13 24 9 17 }
  away: { formation: 4-2-3-1, starters: 23 2 3 14 20 6 10 16 7 8 21 }

stats:
  home:
    possession: 30
    shots: 9
    shotsOnTarget: 4
    corners: 5
    fouls: 12
    shotMinutes: 17 27 39 45 48 49 53 54 75
    cornerMinutes: 8 17 49 53 80
    foulMinutes: 1 18 32 34 35 47 56 78 84 85 90 90+3
  away:
    possession: 70
    shots: 30
    shotsOnTarget: 7
    corners: 8
    fouls: 4
    shotMinutes: 3 4 7 19 26 30 30 36 42 45+4 46 50 50 51 57 57 60 63 65 66 66 72 74 77 77 82 86 89 90 90+5
    cornerMinutes: 4 4 51 51 57 73 90+5 90+5
    foulMinutes: 22 53 60

periods:
  FIRST_HALF: { start: 2026-06-14T04:00:30Z, end: 2026-06-14T04:49:38Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-14T05:05:19Z, end: 2026-06-14T05:56:29Z, lastMinute: 90+7 }

group: D
matchday: 1
stadium: BC Place Vancouver
city: Vancouver
kickoffUtc: 2026-06-14T04:00:00Z
stage: GROUP
