homeTeamId: cod
awayTeamId: uzb
status: FINISHED
homeScore: 3
awayScore: 1

events:
  - { minute: 10, type: GOAL, team: uzb, player: 14, assist: 6, at: 2026-06-27T23:40:37Z }
  - { minute: 21, type: YELLOW, team: cod, player: 14, at: 2026-06-27T23:51:19Z }
  - { minute: 43, type: YELLOW, team: uzb, player: 2, at: 2026-06-28T00:13:48Z }
  - { minute: 45+4, type: YELLOW, team: cod, player: 7, at: 2026-06-28T00:20:06Z }
  - { minute: 47, type: YELLOW, team: uzb, player: 13, at: 2026-06-28T00:40:35Z }
  - { minute: 51, type: SUB, team: cod, player: 19, off: 17, at: 2026-06-28T00:44:24Z }
  - { minute: 58, type: SUB, team: uzb, player: 9, off: 7, at: 2026-06-28T00:51:35Z }
  - { minute: 58, type: SUB, team: uzb, player: 19, off: 17, at: 2026-06-28T00:51:35Z }
  - { minute: 62, type: YELLOW, team: cod, player: 8, at: 2026-06-28T00:54:44Z }
  - { minute: 68, type: PENALTY_GOAL, team: cod, player: 20, at: 2026-06-28T01:01:12Z }
  - { minute: 72, type: SUB, team: cod, player: 6, off: 8, at: 2026-06-28T01:05:14Z }
  - { minute: 72, type: SUB, team: cod, player: 13, off: 7, at: 2026-06-28T01:05:14Z }
  - { minute: 72, type: SUB, team: cod, player: 10, off: 9, at: 2026-06-28T01:05:14Z }
  - { minute: 73, type: SUB, team: uzb, player: 11, off: 22, at: 2026-06-28T01:05:42Z }
  - { minute: 78, type: GOAL, team: cod, player: 19, at: 2026-06-28T01:10:42Z }
  - { minute: 82, type: SUB, team: uzb, player: 8, off: 6, at: 2026-06-28T01:14:40Z }
  - { minute: 82, type: SUB, team: uzb, player: 21, off: 26, at: 2026-06-28T01:14:40Z }
  - { minute: 83, type: SUB, team: cod, player: 12, off: 26, at: 2026-06-28T01:15:48Z }
  - { minute: 90+1, type: GOAL, team: cod, player: 20, assist: 13, at: 2026-06-28T01:23:53Z }

lineups:
  home: { formation: 4-4-2, starters: 1 2 4 22 26 7 8 14 9 17 20 }
  away: { formation: 3-4-3, starters: 12 2 3 5 13 26 6 7 17 22 14 }

stats:
  home:
    possession: 59
    shots: 19
    shotsOnTarget: 5
    corners: 2
    fouls: 6
    shotMinutes: 2 29 44 45+3 48 50 53 58 60 61 68 75 78 78 88 90+1 90+1 90+5 90+6
    cornerMinutes: 42 74
    foulMinutes: 4 17 23
  away:
    possession: 41
    shots: 3
    shotsOnTarget: 1
    corners: 4
    fouls: 16
    shotMinutes: 10 45+6 51
    cornerMinutes: 14 27 39 90+3
    foulMinutes: 3 14 15 33 39 40 41 45+3 47 62 66 69 90 90+8

periods:
  FIRST_HALF: { start: 2026-06-27T23:31:16Z, end: 2026-06-28T00:23:21Z, lastMinute: 45+8 }
  SECOND_HALF: { start: 2026-06-28T00:38:37Z, end: 2026-06-28T01:31:43Z, lastMinute: 90+9 }

group: K
matchday: 3
stadium: Atlanta Stadium
city: Atlanta
kickoffUtc: 2026-06-27T23:30:00Z
stage: GROUP
