homeTeamId: usa
awayTeamId: aus
status: FINISHED
homeScore: 2
awayScore: 0

events:
  - { minute: 11, type: OWN_GOAL, team: aus, player: 21, at: 2026-06-19T19:10:39Z }
  - { minute: 16, type: YELLOW, team: aus, player: 5, at: 2026-06-19T19:16:09Z }
  - { minute: 32, type: YELLOW, team: aus, player: 3, at: 2026-06-19T19:32:07Z }
  - { minute: 43, type: GOAL, team: usa, player: 16, at: 2026-06-19T19:43:23Z }
  - { minute: 46, type: SUB, team: aus, player: 6, off: 21, at: 2026-06-19T20:09:32Z }
  - { minute: 46, type: SUB, team: aus, player: 8, off: 23, at: 2026-06-19T20:09:32Z }
  - { minute: 46, type: SUB, team: aus, player: 17, off: 9, at: 2026-06-19T20:09:32Z }
  - { minute: 56, type: YELLOW, team: usa, player: 5, at: 2026-06-19T20:21:03Z }
  - { minute: 61, type: SUB, team: aus, player: 20, off: 7, at: 2026-06-19T20:26:09Z }
  - { minute: 74, type: SUB, team: usa, player: 14, off: 9, at: 2026-06-19T20:39:09Z }
  - { minute: 78, type: SUB, team: aus, player: 22, off: 24, at: 2026-06-19T20:42:39Z }
  - { minute: 80, type: SUB, team: usa, player: 23, off: 2, at: 2026-06-19T20:45:05Z }
  - { minute: 80, type: SUB, team: usa, player: 6, off: 5, at: 2026-06-19T20:45:05Z }
  - { minute: 89, type: YELLOW, team: usa, player: 20, at: 2026-06-19T20:53:38Z }
  - { minute: 89, type: YELLOW, team: aus, player: 4, at: 2026-06-19T20:53:38Z }
  - { minute: 89, type: YELLOW, team: aus, player: 19, at: 2026-06-19T20:53:38Z }
  - { minute: 90+3, type: YELLOW, team: usa, player: 3, at: 2026-06-19T20:58:01Z }
  - { minute: 90+6, type: SUB, team: usa, player: 19, off: 20, at: 2026-06-19T21:00:56Z }
  - { minute: 90+6, type: SUB, team: usa, player: 7, off: 8, at: 2026-06-19T21:00:56Z }

lineups:
  home: { formation: 3-5-2, starters: 24 2 3 5 13 16 4 8 17 9 20 }
  away: { formation: 5-4-1, starters: 18 3 4 5 19 21 13 24 7 9 23 }

stats:
  home:
    possession: 65
    shots: 10
    shotsOnTarget: 2
    corners: 7
    fouls: 12
    shotMinutes: 5 9 15 17 22 38 43 43 45+7 51
    cornerMinutes: 14 31 45+3 52 53 54 90+1
    foulMinutes: 4 5 15 18 33 45+2 45+3 45+3 56 71 86
  away:
    possession: 35
    shots: 5
    shotsOnTarget: 2
    corners: 4
    fouls: 16
    shotMinutes: 1 12 62 65 87
    cornerMinutes: 24 24 80 84
    foulMinutes: 8 16 24 34 43 45+4 48 49 73 75 80 85 88 89

periods:
  FIRST_HALF: { start: 2026-06-19T19:00:25Z, end: 2026-06-19T19:52:52Z, lastMinute: 45+8 }
  SECOND_HALF: { start: 2026-06-19T20:10:37Z, end: 2026-06-19T21:03:45Z, lastMinute: 90+9 }

group: D
matchday: 2
stadium: Seattle Stadium
city: Seattle
kickoffUtc: 2026-06-19T19:00:00Z
stage: GROUP
