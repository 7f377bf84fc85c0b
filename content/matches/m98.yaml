homeTeamId: esp
awayTeamId: bel
status: FINISHED
homeScore: 2
awayScore: 1

events:
  - { minute: 30, type: GOAL, team: esp, player: 8, at: 2026-07-10T19:29:52Z }
  - { minute: 41, type: GOAL, team: bel, player: 17, assist: 21, at: 2026-07-10T19:40:42Z }
  - { minute: 43, type: YELLOW, team: esp, player: 22, at: 2026-07-10T19:42:58Z }
  - { minute: 55, type: SUB, team: esp, player: 7, off: 15, at: 2026-07-10T20:16:40Z }
  - { minute: 55, type: SUB, team: esp, player: 20, off: 8, at: 2026-07-10T20:16:40Z }
  - { minute: 60, type: SUB, team: bel, player: 9, off: 20, at: 2026-07-10T20:21:53Z }
  - { minute: 60, type: SUB, team: bel, player: 6, off: 10, at: 2026-07-10T20:21:53Z }
  - { minute: 60, type: SUB, team: bel, player: 18, off: 5, at: 2026-07-10T20:21:53Z }
  - { minute: 71, type: SUB, team: bel, player: 12, off: 1, at: 2026-07-10T20:32:41Z }
  - { minute: 79, type: SUB, team: esp, player: 17, off: 21, at: 2026-07-10T20:40:51Z }
  - { minute: 85, type: YELLOW, team: bel, player: 7, at: 2026-07-10T20:46:34Z }
  - { minute: 86, type: SUB, team: bel, player: 22, off: 7, at: 2026-07-10T20:47:13Z }
  - { minute: 86, type: SUB, team: esp, player: 6, off: 10, at: 2026-07-10T20:47:33Z }
  - { minute: 88, type: GOAL, team: esp, player: 6, at: 2026-07-10T20:49:28Z }
  - { minute: 90+3, type: YELLOW, team: esp, player: 14, at: 2026-07-10T20:54:20Z }
  - { minute: 90+5, type: YELLOW, team: bel, player: 6, at: 2026-07-10T20:56:20Z }

lineups:
  home: { formation: 4-2-3-1, starters: 23 12 14 22 24 8 15 16 10 19 21 }
  away: { formation: 4-2-3-1, starters: 1 4 5 21 25 7 20 23 10 11 17 }

stats:
  home:
    possession: 67
    shots: 17
    shotsOnTarget: 8
    corners: 5
    fouls: 13
    shotMinutes: 10 13 21 30 30 35 40 45 45+2 52 53 61 62 74 88 88 90+7
    cornerMinutes: 35 45+2 45+2 52 63
    foulMinutes: 11 19 28 36 45+5 46 59 65 77 79 90+1
  away:
    possession: 33
    shots: 5
    shotsOnTarget: 2
    corners: 1
    fouls: 18
    shotMinutes: 15 41 55 62 84
    cornerMinutes: 50
    foulMinutes: 2 9 18 22 34 44 47 49 50 64 70 76 82 90+1 90+4 90+6

periods:
  FIRST_HALF: { start: 2026-07-10T19:00:31Z, end: 2026-07-10T19:50:37Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-07-10T20:07:05Z, end: 2026-07-10T20:59:12Z, lastMinute: 90+8 }

homeSlot: W93
awaySlot: W94
stadium: Los Angeles Stadium
city: Los Angeles
kickoffUtc: 2026-07-10T19:00:00Z
stage: QF
