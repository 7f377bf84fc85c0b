homeTeamId: ned
awayTeamId: swe
status: FINISHED
homeScore: 5
awayScore: 1

events:
  - { minute: 5, type: GOAL, team: ned, player: 19, assist: 11, at: 2026-06-20T17:05:03Z }
  - { minute: 17, type: GOAL, team: ned, player: 19, assist: 22, at: 2026-06-20T17:16:16Z }
  - { minute: 46, type: SUB, team: ned, player: 24, off: 18, at: 2026-06-20T18:05:19Z }
  - { minute: 47, type: GOAL, team: ned, player: 11, assist: 22, at: 2026-06-20T18:08:08Z }
  - { minute: 53, type: YELLOW, team: swe, player: 5, at: 2026-06-20T18:13:27Z }
  - { minute: 54, type: GOAL, team: ned, player: 11, assist: 24, at: 2026-06-20T18:14:58Z }
  - { minute: 55, type: SUB, team: swe, player: 11, off: 21, at: 2026-06-20T18:16:05Z }
  - { minute: 55, type: SUB, team: swe, player: 22, off: 16, at: 2026-06-20T18:16:05Z }
  - { minute: 55, type: SUB, team: swe, player: 7, off: 10, at: 2026-06-20T18:16:05Z }
  - { minute: 59, type: GOAL, team: swe, player: 11, assist: 9, at: 2026-06-20T18:19:21Z }
  - { minute: 59, type: SUB, team: ned, player: 20, off: 21, at: 2026-06-20T18:19:58Z }
  - { minute: 59, type: SUB, team: ned, player: 16, off: 14, at: 2026-06-20T18:19:58Z }
  - { minute: 72, type: SUB, team: ned, player: 10, off: 19, at: 2026-06-20T18:32:39Z }
  - { minute: 75, type: YELLOW, team: swe, player: 18, at: 2026-06-20T18:35:33Z }
  - { minute: 79, type: SUB, team: swe, player: 26, off: 18, at: 2026-06-20T18:39:18Z }
  - { minute: 80, type: YELLOW, team: swe, player: 7, at: 2026-06-20T18:40:59Z }
  - { minute: 89, type: GOAL, team: ned, player: 24, assist: 10, at: 2026-06-20T18:49:46Z }
  - { minute: 90, type: SUB, team: ned, player: 17, off: 11, at: 2026-06-20T18:50:52Z }
  - { minute: 90+3, type: SUB, team: swe, player: 24, off: 5, at: 2026-06-20T18:53:41Z }

lineups:
  home: { formation: 4-3-3, starters: 1 4 6 15 22 8 14 21 11 18 19 }
  away: { formation: 3-5-2, starters: 23 2 3 4 5 21 10 16 18 9 17 }

stats:
  home:
    possession: 53
    shots: 10
    shotsOnTarget: 7
    corners: 2
    fouls: 9
    shotMinutes: 5 11 15 17 38 47 50 54 57 89
    cornerMinutes: 12 64
    foulMinutes: 2 22 44 45+2 45+4 65 73 82 90+1
  away:
    possession: 47
    shots: 16
    shotsOnTarget: 8
    corners: 5
    fouls: 12
    shotMinutes: 7 27 31 33 37 41 45+3 45+4 45+5 52 57 59 84 85 90+1 90+6
    cornerMinutes: 8 45+5 62 85 90+6
    foulMinutes: 9 19 21 22 46 74 77 86 90+2

periods:
  FIRST_HALF: { start: 2026-06-20T17:00:05Z, end: 2026-06-20T17:50:03Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-20T18:06:15Z, end: 2026-06-20T18:56:41Z, lastMinute: 90+6 }

group: F
matchday: 2
stadium: Houston Stadium
city: Houston
kickoffUtc: 2026-06-20T17:00:00Z
stage: GROUP
