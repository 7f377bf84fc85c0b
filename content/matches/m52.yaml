homeTeamId: bih
awayTeamId: qat
status: FINISHED
homeScore: 3
awayScore: 1

events:
  - { minute: 29, type: GOAL, team: bih, player: 19, assist: 13, at: 2026-06-24T19:28:47Z }
  - { minute: 34, type: OWN_GOAL, team: qat, player: 1, at: 2026-06-24T19:33:54Z }
  - { minute: 42, type: GOAL, team: qat, player: 10, assist: 8, at: 2026-06-24T19:42:11Z }
  - { minute: 46, type: SUB, team: bih, player: 15, off: 24, at: 2026-06-24T20:06:14Z }
  - { minute: 46, type: SUB, team: bih, player: 6, off: 14, at: 2026-06-24T20:06:14Z }
  - { minute: 46, type: SUB, team: qat, player: 6, off: 5, at: 2026-06-24T20:06:39Z }
  - { minute: 55, type: SUB, team: qat, player: 17, off: 10, at: 2026-06-24T20:17:13Z }
  - { minute: 63, type: SUB, team: bih, player: 3, off: 18, at: 2026-06-24T20:25:25Z }
  - { minute: 63, type: SUB, team: bih, player: 26, off: 11, at: 2026-06-24T20:25:25Z }
  - { minute: 72, type: SUB, team: qat, player: 19, off: 12, at: 2026-06-24T20:33:36Z }
  - { minute: 78, type: YELLOW, team: qat, player: 20, at: 2026-06-24T20:39:52Z }
  - { minute: 79, type: SUB, team: qat, player: 26, off: 20, at: 2026-06-24T20:40:27Z }
  - { minute: 79, type: SUB, team: qat, player: 7, off: 8, at: 2026-06-24T20:40:27Z }
  - { minute: 80, type: GOAL, team: bih, player: 26, assist: 3, at: 2026-06-24T20:42:14Z }
  - { minute: 82, type: SUB, team: bih, player: 17, off: 19, at: 2026-06-24T20:43:29Z }
  - { minute: 82, type: YELLOW, team: bih, player: 26, at: 2026-06-24T20:44:01Z }

lineups:
  home: { formation: 4-4-2, starters: 1 5 18 21 24 13 14 10 11 19 20 }
  away: { formation: 4-1-2-3, starters: 1 2 4 5 16 18 12 20 8 10 11 }

stats:
  home:
    possession: 53
    shots: 14
    shotsOnTarget: 5
    corners: 5
    fouls: 9
    shotMinutes: 2 3 17 18 23 29 33 33 38 76 79 80 80 80
    cornerMinutes: 3 19 33 44 80
    foulMinutes: 4 10 10 20 39 45 47 85 90+6
  away:
    possession: 47
    shots: 9
    shotsOnTarget: 3
    corners: 5
    fouls: 14
    shotMinutes: 42 45 45+3 45+3 57 60 86 90+4 90+4
    cornerMinutes: 8 68 68 90+2 90+4
    foulMinutes: 12 16 21 27 36 40 52 56 65 76 84 88 90+4

periods:
  FIRST_HALF: { start: 2026-06-24T19:00:20Z, end: 2026-06-24T19:50:50Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-24T20:07:25Z, end: 2026-06-24T20:58:31Z, lastMinute: 90+7 }

group: B
matchday: 3
stadium: Seattle Stadium
city: Seattle
kickoffUtc: 2026-06-24T19:00:00Z
stage: GROUP
