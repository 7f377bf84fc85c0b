homeTeamId: par
awayTeamId: fra
status: FINISHED
homeScore: 0
awayScore: 1

events:
  - { minute: 19, type: YELLOW, team: fra, player: 12, at: 2026-07-04T21:22:08Z }
  - { minute: 58, type: SUB, team: par, player: 13, off: 3, at: 2026-07-04T22:21:58Z }
  - { minute: 61, type: SUB, team: par, player: 24, off: 19, at: 2026-07-04T22:24:18Z }
  - { minute: 61, type: SUB, team: fra, player: 20, off: 12, at: 2026-07-04T22:24:44Z }
  - { minute: 70, type: PENALTY_GOAL, team: fra, player: 10, at: 2026-07-04T22:33:21Z }
  - { minute: 71, type: SUB, team: par, player: 21, off: 10, at: 2026-07-04T22:34:32Z }
  - { minute: 71, type: SUB, team: par, player: 11, off: 8, at: 2026-07-04T22:34:32Z }
  - { minute: 81, type: YELLOW, team: fra, player: 6, at: 2026-07-04T22:44:51Z }
  - { minute: 84, type: SUB, team: fra, player: 24, off: 7, at: 2026-07-04T22:47:53Z }
  - { minute: 90+7, type: YELLOW, team: fra, player: 11, at: 2026-07-04T23:00:26Z }
  - { minute: 90, type: YELLOW, team: par, at: 2026-07-04T23:04:54Z }

lineups:
  home: { formation: 5-4-1, starters: 12 2 3 4 6 15 8 10 14 23 19 }
  away: { formation: 4-2-3-1, starters: 16 3 4 5 17 6 14 7 10 11 12 }

stats:
  home:
    possession: 25
    shots: 5
    shotsOnTarget: 0
    corners: 2
    fouls: 13
    shotMinutes: 28 28 50 87 90
    cornerMinutes: 51 90+8
    foulMinutes: 30 34 34 40 47 65 72 80 84 87 90+1 90+2 90+9
  away:
    possession: 75
    shots: 15
    shotsOnTarget: 5
    corners: 12
    fouls: 11
    shotMinutes: 22 33 38 43 45 49 52 54 60 64 70 89 90+1 90+6 90+6
    cornerMinutes: 7 18 22 23 36 40 41 51 55 56 90+4 90+10
    foulMinutes: 12 14 30 33 36 46 77 90+7 90+10

periods:
  FIRST_HALF: { start: 2026-07-04T21:03:47Z, end: 2026-07-04T21:52:00Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-07-04T22:09:04Z, end: 2026-07-04T23:04:28Z, lastMinute: 90+11 }

homeSlot: W74
awaySlot: W77
stadium: Philadelphia Stadium
city: Philadelphia
kickoffUtc: 2026-07-04T21:00:00Z
stage: R16
