homeTeamId: por
awayTeamId: esp
status: FINISHED
homeScore: 0
awayScore: 1

events:
  - { minute: 56, type: SUB, team: por, player: 2, off: 25, at: 2026-07-06T20:17:42Z }
  - { minute: 71, type: SUB, team: por, player: 17, off: 11, at: 2026-07-06T20:33:11Z }
  - { minute: 71, type: SUB, team: por, player: 5, off: 20, at: 2026-07-06T20:33:11Z }
  - { minute: 75, type: SUB, team: esp, player: 7, off: 15, at: 2026-07-06T20:37:25Z }
  - { minute: 83, type: SUB, team: por, player: 10, off: 23, at: 2026-07-06T20:44:49Z }
  - { minute: 83, type: SUB, team: por, player: 26, off: 18, at: 2026-07-06T20:44:49Z }
  - { minute: 85, type: SUB, team: esp, player: 6, off: 10, at: 2026-07-06T20:47:01Z }
  - { minute: 85, type: SUB, team: esp, player: 8, off: 20, at: 2026-07-06T20:47:01Z }
  - { minute: 89, type: YELLOW, team: por, player: 10, at: 2026-07-06T20:50:43Z }
  - { minute: 90+1, type: GOAL, team: esp, player: 6, assist: 7, at: 2026-07-06T20:52:44Z }
  - { minute: 90+3, type: YELLOW, team: por, player: 13, at: 2026-07-06T20:55:34Z }
  - { minute: 90+7, type: SUB, team: esp, player: 26, off: 21, at: 2026-07-06T20:59:22Z }
  - { minute: 90+8, type: YELLOW, team: esp, player: 7, at: 2026-07-06T21:00:30Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 3 13 20 25 8 15 23 7 11 18 }
  away: { formation: 4-1-2-3, starters: 23 12 14 22 24 15 16 20 10 19 21 }

stats:
  home:
    possession: 45
    shots: 10
    shotsOnTarget: 2
    corners: 3
    fouls: 9
    shotMinutes: 7 10 12 37 41 59 76 76 90+6 90+9
    cornerMinutes: 10 12 41
    foulMinutes: 11 22 29 45+2 45+6 72 90
  away:
    possession: 55
    shots: 15
    shotsOnTarget: 6
    corners: 7
    fouls: 13
    shotMinutes: 3 8 14 16 16 23 31 45 61 62 65 73 77 78 90+1
    cornerMinutes: 17 30 62 62 73 79 80
    foulMinutes: 2 19 31 35 39 45+3 48 50 61 63 80 83

periods:
  FIRST_HALF: { start: 2026-07-06T19:00:02Z, end: 2026-07-06T19:51:09Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-07-06T20:07:37Z, end: 2026-07-06T21:01:26Z, lastMinute: 90+9 }

homeSlot: W83
awaySlot: W84
stadium: Dallas Stadium
city: Dallas
kickoffUtc: 2026-07-06T19:00:00Z
stage: R16
