homeTeamId: tun
awayTeamId: jpn
status: FINISHED
homeScore: 0
awayScore: 4

events:
  - { minute: 4, type: GOAL, team: jpn, player: 15, assist: 13, at: 2026-06-21T04:03:28Z }
  - { minute: 31, type: GOAL, team: jpn, player: 18, assist: 4, at: 2026-06-21T04:30:06Z }
  - { minute: 46, type: SUB, team: tun, player: 21, off: 6, at: 2026-06-21T05:02:18Z }
  - { minute: 46, type: SUB, team: tun, player: 11, off: 8, at: 2026-06-21T05:02:18Z }
  - { minute: 64, type: SUB, team: tun, player: 19, off: 26, at: 2026-06-21T05:23:55Z }
  - { minute: 69, type: GOAL, team: jpn, player: 14, assist: 18, at: 2026-06-21T05:28:05Z }
  - { minute: 74, type: SUB, team: jpn, player: 2, off: 10, at: 2026-06-21T05:33:04Z }
  - { minute: 74, type: SUB, team: jpn, player: 25, off: 15, at: 2026-06-21T05:33:04Z }
  - { minute: 78, type: SUB, team: jpn, player: 17, off: 13, at: 2026-06-21T05:37:56Z }
  - { minute: 78, type: SUB, team: jpn, player: 20, off: 22, at: 2026-06-21T05:37:56Z }
  - { minute: 83, type: GOAL, team: jpn, player: 18, assist: 24, at: 2026-06-21T05:42:55Z }
  - { minute: 84, type: SUB, team: jpn, player: 9, off: 18, at: 2026-06-21T05:43:56Z }
  - { minute: 90, type: SUB, team: tun, player: 7, off: 2, at: 2026-06-21T05:49:56Z }
  - { minute: 90, type: SUB, team: tun, player: 13, off: 17, at: 2026-06-21T05:49:56Z }

lineups:
  home: { formation: 5-3-2, starters: 16 2 3 4 6 20 10 17 25 26 8 }
  away: { formation: 3-4-3, starters: 1 4 21 22 7 10 13 14 15 24 18 }

stats:
  home:
    possession: 40
    shots: 2
    shotsOnTarget: 0
    corners: 3
    fouls: 8
    shotMinutes: 3 75
    cornerMinutes: 16 75 75
    foulMinutes: 1 11 34 43 45+2 58 62 90+5
  away:
    possession: 60
    shots: 10
    shotsOnTarget: 4
    corners: 5
    fouls: 15
    shotMinutes: 4 6 10 10 31 48 63 66 69 83
    cornerMinutes: 10 11 58 63 78
    foulMinutes: 8 14 18 20 22 36 40 45+4 49 55 66 79 80 90+1 90+2

periods:
  FIRST_HALF: { start: 2026-06-21T04:00:01Z, end: 2026-06-21T04:49:07Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-21T05:04:59Z, end: 2026-06-21T05:56:01Z, lastMinute: 90+7 }

group: F
matchday: 2
stadium: Monterrey Stadium
city: Monterrey
kickoffUtc: 2026-06-21T04:00:00Z
stage: GROUP
