homeTeamId: mex
awayTeamId: kor
status: FINISHED
homeScore: 1
awayScore: 0

events:
  - { minute: 4, type: YELLOW, team: kor, player: 19, at: 2026-06-19T01:03:51Z }
  - { minute: 50, type: GOAL, team: mex, player: 7, at: 2026-06-19T02:09:41Z }
  - { minute: 57, type: SUB, team: kor, player: 11, off: 10, at: 2026-06-19T02:16:29Z }
  - { minute: 57, type: SUB, team: kor, player: 18, off: 7, at: 2026-06-19T02:16:29Z }
  - { minute: 58, type: YELLOW, team: kor, player: 8, at: 2026-06-19T02:17:32Z }
  - { minute: 71, type: SUB, team: mex, player: 18, off: 7, at: 2026-06-19T02:30:02Z }
  - { minute: 71, type: SUB, team: mex, player: 17, off: 26, at: 2026-06-19T02:30:02Z }
  - { minute: 71, type: SUB, team: kor, player: 25, off: 15, at: 2026-06-19T02:30:28Z }
  - { minute: 71, type: SUB, team: kor, player: 20, off: 22, at: 2026-06-19T02:30:28Z }
  - { minute: 77, type: SUB, team: kor, player: 9, off: 8, at: 2026-06-19T02:36:28Z }
  - { minute: 80, type: SUB, team: mex, player: 11, off: 9, at: 2026-06-19T02:39:23Z }
  - { minute: 80, type: SUB, team: mex, player: 15, off: 25, at: 2026-06-19T02:39:23Z }
  - { minute: 84, type: SUB, team: mex, player: 21, off: 16, at: 2026-06-19T02:43:12Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 2 4 5 23 6 7 26 9 16 25 }
  away: { formation: 3-4-3, starters: 1 2 4 15 22 3 6 8 10 19 7 }

stats:
  home:
    possession: 44
    shots: 8
    shotsOnTarget: 4
    corners: 0
    fouls: 9
    shotMinutes: 7 7 20 49 50 50 75 85
    cornerMinutes: []
    foulMinutes: 15 38 45 45+2 53 57 62 75 82
  away:
    possession: 56
    shots: 9
    shotsOnTarget: 2
    corners: 2
    fouls: 7
    shotMinutes: 41 44 58 78 87 87 90+2 90+4 90+4
    cornerMinutes: 90+2 90+4
    foulMinutes: 3 12 18 64 73

periods:
  FIRST_HALF: { start: 2026-06-19T01:00:39Z, end: 2026-06-19T01:49:53Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-19T02:04:59Z, end: 2026-06-19T02:56:08Z, lastMinute: 90+7 }

group: A
matchday: 2
stadium: Guadalajara Stadium
city: Guadalajara
kickoffUtc: 2026-06-19T01:00:00Z
stage: GROUP
