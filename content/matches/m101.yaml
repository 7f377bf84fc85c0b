homeTeamId: fra
awayTeamId: esp
status: FINISHED
homeScore: 0
awayScore: 2

events:
  - { minute: 8, type: YELLOW, team: fra, player: 14, at: 2026-07-14T19:07:54Z }
  - { minute: 22, type: PENALTY_GOAL, team: esp, player: 21, at: 2026-07-14T19:21:54Z }
  - { minute: 30, type: SUB, team: fra, player: 26, off: 17, at: 2026-07-14T19:29:35Z }
  - { minute: 31, type: YELLOW, team: esp, player: 24, at: 2026-07-14T19:30:27Z }
  - { minute: 46, type: SUB, team: fra, player: 6, off: 14, at: 2026-07-14T20:04:46Z }
  - { minute: 57, type: SUB, team: fra, player: 20, off: 12, at: 2026-07-14T20:17:57Z }
  - { minute: 58, type: GOAL, team: esp, player: 12, assist: 10, at: 2026-07-14T20:19:27Z }
  - { minute: 72, type: SUB, team: fra, player: 24, off: 11, at: 2026-07-14T20:33:31Z }
  - { minute: 72, type: SUB, team: fra, player: 19, off: 3, at: 2026-07-14T20:33:31Z }
  - { minute: 74, type: SUB, team: esp, player: 7, off: 21, at: 2026-07-14T20:35:22Z }
  - { minute: 77, type: SUB, team: esp, player: 20, off: 8, at: 2026-07-14T20:38:40Z }
  - { minute: 77, type: SUB, team: esp, player: 6, off: 10, at: 2026-07-14T20:38:40Z }
  - { minute: 83, type: SUB, team: esp, player: 17, off: 15, at: 2026-07-14T20:44:42Z }
  - { minute: 83, type: SUB, team: esp, player: 5, off: 12, at: 2026-07-14T20:44:42Z }
  - { minute: 86, type: YELLOW, team: fra, player: 10, at: 2026-07-14T20:47:34Z }

lineups:
  home: { formation: 4-2-3-1, starters: 16 3 4 5 17 8 14 7 10 11 12 }
  away: { formation: 4-1-2-3, starters: 23 12 14 22 24 8 15 16 10 19 21 }

stats:
  home:
    possession: 51
    shots: 10
    shotsOnTarget: 3
    corners: 7
    fouls: 11
    shotMinutes: 6 36 65 67 67 81 89 90+5 90+7 90+7
    cornerMinutes: 6 16 43 65 65 67 90
    foulMinutes: 14 20 45 45+1 50 65 69 77 90+3
  away:
    possession: 49
    shots: 10
    shotsOnTarget: 2
    corners: 1
    fouls: 12
    shotMinutes: 11 22 34 37 38 52 58 58 78 90+4
    cornerMinutes: 38
    foulMinutes: 35 39 39 45+4 49 73 76 79 84 85 88

periods:
  FIRST_HALF: { start: 2026-07-14T19:00:01Z, end: 2026-07-14T19:51:21Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-07-14T20:06:53Z, end: 2026-07-14T20:58:55Z, lastMinute: 90+8 }

homeSlot: W97
awaySlot: W98
stadium: Dallas Stadium
city: Dallas
kickoffUtc: 2026-07-14T19:00:00Z
stage: SF
