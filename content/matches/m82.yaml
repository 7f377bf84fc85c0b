homeTeamId: bel
awayTeamId: sen
status: FINISHED
homeScore: 3
awayScore: 2

events:
  - { minute: 24, type: GOAL, team: sen, player: 21, at: 2026-07-01T20:24:32Z }
  - { minute: 46, type: SUB, team: bel, player: 9, off: 17, at: 2026-07-01T21:06:48Z }
  - { minute: 51, type: GOAL, team: sen, player: 18, assist: 19, at: 2026-07-01T21:13:08Z }
  - { minute: 56, type: SUB, team: bel, player: 14, off: 11, at: 2026-07-01T21:17:49Z }
  - { minute: 56, type: SUB, team: bel, player: 23, off: 7, at: 2026-07-01T21:17:49Z }
  - { minute: 63, type: SUB, team: bel, player: 19, off: 20, at: 2026-07-01T21:24:49Z }
  - { minute: 64, type: YELLOW, team: bel, player: 4, at: 2026-07-01T21:25:31Z }
  - { minute: 66, type: SUB, team: sen, player: 8, off: 26, at: 2026-07-01T21:27:50Z }
  - { minute: 67, type: YELLOW, team: sen, player: 8, at: 2026-07-01T21:29:13Z }
  - { minute: 73, type: SUB, team: sen, player: 20, off: 13, at: 2026-07-01T21:34:32Z }
  - { minute: 73, type: SUB, team: sen, player: 17, off: 21, at: 2026-07-01T21:34:32Z }
  - { minute: 78, type: SUB, team: bel, player: 15, off: 5, at: 2026-07-01T21:39:52Z }
  - { minute: 86, type: GOAL, team: bel, player: 9, assist: 15, at: 2026-07-01T21:48:02Z }
  - { minute: 89, type: GOAL, team: bel, player: 8, assist: 10, at: 2026-07-01T21:50:40Z }
  - { minute: 90, type: YELLOW, team: bel, at: 2026-07-01T21:52:21Z }
  - { minute: 93, type: SUB, team: sen, player: 11, off: 10, at: 2026-07-01T22:07:32Z }
  - { minute: 93, type: SUB, team: sen, player: 25, off: 14, at: 2026-07-01T22:07:32Z }
  - { minute: 95, type: SUB, team: sen, player: 22, off: 5, at: 2026-07-01T22:09:47Z }
  - { minute: 109, type: SUB, team: bel, player: 24, off: 10, at: 2026-07-01T22:26:20Z }
  - { minute: 120+5, type: PENALTY_GOAL, team: bel, player: 8, at: 2026-07-01T22:42:33Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 3 4 5 21 7 8 20 10 11 17 }
  away: { formation: 4-3-3, starters: 23 14 15 19 5 6 21 26 10 13 18 }

stats:
  home:
    possession: 53
    shots: 19
    shotsOnTarget: 5
    corners: 4
    fouls: 22
    shotMinutes: 9 18 45 45+5 45+6 56 60 60 62 77 78 83 84 86 89 90+3 104 107 120+5
    cornerMinutes: 45 45+1 61 90+2
    foulMinutes: 7 10 13 21 38 41 49 53 58 76 78 80 90+3 93 95 97 99 101 107 120+9 120+11
  away:
    possession: 47
    shots: 19
    shotsOnTarget: 5
    corners: 2
    fouls: 12
    shotMinutes: 13 13 17 24 24 36 45+1 46 46 51 51 88 90+6 109 113 120+7 120+11 120+11 120+12
    cornerMinutes: 19 115
    foulMinutes: 42 44 45+3 45+4 48 48 54 55 62 110 117

periods:
  FIRST_HALF: { start: 2026-07-01T20:00:31Z, end: 2026-07-01T20:50:57Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-07-01T21:07:28Z, end: 2026-07-01T21:59:53Z, lastMinute: 90+8 }
  EXTRA_FIRST: { start: 2026-07-01T22:04:56Z, end: 2026-07-01T22:20:10Z, lastMinute: 105+1 }
  EXTRA_SECOND: { start: 2026-07-01T22:22:48Z, end: 2026-07-01T22:49:35Z, lastMinute: 120+12 }

homeSlot: 1G
awaySlot: 3AEHIJ
stadium: Seattle Stadium
city: Seattle
kickoffUtc: 2026-07-01T20:00:00Z
stage: R32
