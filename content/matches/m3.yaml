homeTeamId: can
awayTeamId: bih
status: FINISHED
homeScore: 1
awayScore: 1

events:
  - { minute: 11, type: YELLOW, team: can, player: 2, at: 2026-06-12T19:12:45Z }
  - { minute: 21, type: GOAL, team: bih, player: 25, assist: 5, at: 2026-06-12T19:22:40Z }
  - { minute: 44, type: YELLOW, team: bih, player: 10, at: 2026-06-12T19:46:03Z }
  - { minute: 45+1, type: YELLOW, team: bih, player: 25, at: 2026-06-12T19:48:01Z }
  - { minute: 53, type: YELLOW, team: can, player: 4, at: 2026-06-12T20:14:24Z }
  - { minute: 61, type: SUB, team: can, player: 24, off: 10, at: 2026-06-12T20:21:52Z }
  - { minute: 61, type: SUB, team: can, player: 20, off: 17, at: 2026-06-12T20:21:52Z }
  - { minute: 61, type: SUB, team: can, player: 14, off: 11, at: 2026-06-12T20:21:52Z }
  - { minute: 61, type: SUB, team: bih, player: 8, off: 13, at: 2026-06-12T20:22:31Z }
  - { minute: 61, type: SUB, team: bih, player: 9, off: 25, at: 2026-06-12T20:22:31Z }
  - { minute: 74, type: SUB, team: bih, player: 19, off: 15, at: 2026-06-12T20:35:04Z }
  - { minute: 74, type: SUB, team: bih, player: 14, off: 20, at: 2026-06-12T20:35:04Z }
  - { minute: 76, type: SUB, team: can, player: 9, off: 12, at: 2026-06-12T20:37:19Z }
  - { minute: 78, type: GOAL, team: can, player: 9, assist: 24, at: 2026-06-12T20:39:30Z }
  - { minute: 83, type: SUB, team: bih, player: 17, off: 5, at: 2026-06-12T20:44:25Z }
  - { minute: 90+1, type: SUB, team: can, player: 21, off: 7, at: 2026-06-12T20:52:11Z }
  - { minute: 90+3, type: YELLOW, team: bih, player: 18, at: 2026-06-12T20:54:07Z }

lineups:
  home: { formation: 4-4-2, starters: 16 2 4 13 22 7 8 11 10 12 17 }
  away: { formation: 4-4-2, starters: 1 4 5 7 18 6 13 15 10 20 25 }

stats:
  home:
    possession: 64
    shots: 13
    shotsOnTarget: 4
    corners: 9
    fouls: 10
    shotMinutes: 17 28 30 32 38 45+3 45+4 53 65 66 78 81 90+6
    cornerMinutes: 2 15 29 34 38 38 39 40 45+4
    foulMinutes: 2 5 19 59 63 69 73 90+2
  away:
    possession: 36
    shots: 8
    shotsOnTarget: 3
    corners: 4
    fouls: 20
    shotMinutes: 3 5 13 21 44 46 59 85
    cornerMinutes: 21 55 59 85
    foulMinutes: 17 23 27 29 41 42 46 51 53 62 67 68 74 77 88 89 90

periods:
  FIRST_HALF: { start: 2026-06-12T19:02:12Z, end: 2026-06-12T19:51:15Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-12T20:06:30Z, end: 2026-06-12T20:57:38Z, lastMinute: 90+7 }

group: B
matchday: 1
stadium: Toronto Stadium
city: Toronto
kickoffUtc: 2026-06-12T19:00:00Z
stage: GROUP
