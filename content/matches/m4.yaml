homeTeamId: usa
awayTeamId: par
status: FINISHED
homeScore: 4
awayScore: 1

events:
  - { minute: 7, type: OWN_GOAL, team: par, player: 16, at: 2026-06-13T01:08:58Z }
  - { minute: 9, type: YELLOW, team: par, player: 4, at: 2026-06-13T01:11:06Z }
  - { minute: 31, type: GOAL, team: usa, player: 20, assist: 10, at: 2026-06-13T01:32:28Z }
  - { minute: 45+5, type: GOAL, team: usa, player: 20, assist: 17, at: 2026-06-13T01:51:12Z }
  - { minute: 46, type: SUB, team: par, player: 11, off: 16, at: 2026-06-13T02:08:10Z }
  - { minute: 46, type: SUB, team: usa, player: 14, off: 10, at: 2026-06-13T02:08:24Z }
  - { minute: 53, type: YELLOW, team: par, player: 10, at: 2026-06-13T02:16:03Z }
  - { minute: 59, type: YELLOW, team: usa, player: 4, at: 2026-06-13T02:22:45Z }
  - { minute: 62, type: SUB, team: par, player: 18, off: 9, at: 2026-06-13T02:25:32Z }
  - { minute: 72, type: SUB, team: usa, player: 21, off: 2, at: 2026-06-13T02:35:37Z }
  - { minute: 72, type: SUB, team: usa, player: 9, off: 20, at: 2026-06-13T02:35:37Z }
  - { minute: 73, type: GOAL, team: par, player: 11, assist: 19, at: 2026-06-13T02:36:45Z }
  - { minute: 79, type: YELLOW, team: par, player: 8, at: 2026-06-13T02:42:13Z }
  - { minute: 79, type: SUB, team: par, player: 7, off: 10, at: 2026-06-13T02:42:42Z }
  - { minute: 79, type: SUB, team: par, player: 2, off: 4, at: 2026-06-13T02:42:42Z }
  - { minute: 79, type: SUB, team: par, player: 17, off: 8, at: 2026-06-13T02:42:42Z }
  - { minute: 82, type: SUB, team: usa, player: 7, off: 17, at: 2026-06-13T02:45:15Z }
  - { minute: 88, type: YELLOW, team: par, player: 18, at: 2026-06-13T02:51:19Z }
  - { minute: 90+3, type: YELLOW, team: par, player: 6, at: 2026-06-13T02:56:04Z }
  - { minute: 90+8, type: GOAL, team: usa, player: 7, assist: 16, at: 2026-06-13T03:01:21Z }

lineups:
  home: { formation: 4-2-3-1, starters: 24 2 3 5 13 16 4 8 17 10 20 }
  away: { formation: 4-4-2, starters: 12 3 4 6 15 8 10 14 16 9 19 }

stats:
  home:
    possession: 67
    shots: 16
    shotsOnTarget: 6
    corners: 3
    fouls: 13
    shotMinutes: 3 31 35 37 37 43 45+5 47 57 61 75 77 89 90 90+7 90+8
    cornerMinutes: 17 37 59
    foulMinutes: 1 17 42 45 45+2 57 60 73 83 84 86 89
  away:
    possession: 33
    shots: 9
    shotsOnTarget: 1
    corners: 1
    fouls: 17
    shotMinutes: 2 14 48 49 50 65 65 71 73
    cornerMinutes: 50
    foulMinutes: 9 12 20 38 40 48 56 71 77 86 90+1 90+4

periods:
  FIRST_HALF: { start: 2026-06-13T01:02:08Z, end: 2026-06-13T01:52:25Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-13T02:08:59Z, end: 2026-06-13T03:02:36Z, lastMinute: 90+9 }

group: D
matchday: 1
stadium: Los Angeles Stadium
city: Los Angeles
kickoffUtc: 2026-06-13T01:00:00Z
stage: GROUP
