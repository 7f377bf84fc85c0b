homeTeamId: cpv
awayTeamId: ksa
status: FINISHED
homeScore: 0
awayScore: 0

events:
  - { minute: 4, type: YELLOW, team: ksa, player: 12, at: 2026-06-27T00:05:10Z }
  - { minute: 8, type: YELLOW, team: cpv, player: 24, at: 2026-06-27T00:09:27Z }
  - { minute: 33, type: SUB, team: ksa, player: 3, off: 5, at: 2026-06-27T00:33:52Z }
  - { minute: 46, type: SUB, team: ksa, player: 7, off: 15, at: 2026-06-27T01:07:56Z }
  - { minute: 61, type: SUB, team: cpv, player: 26, off: 17, at: 2026-06-27T01:24:00Z }
  - { minute: 61, type: SUB, team: cpv, player: 21, off: 19, at: 2026-06-27T01:24:00Z }
  - { minute: 65, type: SUB, team: ksa, player: 19, off: 20, at: 2026-06-27T01:28:29Z }
  - { minute: 65, type: SUB, team: ksa, player: 26, off: 10, at: 2026-06-27T01:28:29Z }
  - { minute: 67, type: YELLOW, team: ksa, player: 6, at: 2026-06-27T01:30:26Z }
  - { minute: 71, type: SUB, team: cpv, player: 15, off: 10, at: 2026-06-27T01:34:40Z }
  - { minute: 71, type: SUB, team: cpv, player: 11, off: 20, at: 2026-06-27T01:34:40Z }
  - { minute: 82, type: SUB, team: ksa, player: 24, off: 13, at: 2026-06-27T01:45:15Z }
  - { minute: 90+3, type: YELLOW, team: ksa, player: 9, at: 2026-06-27T01:56:37Z }
  - { minute: 90+4, type: SUB, team: cpv, player: 22, off: 24, at: 2026-06-27T01:57:03Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 3 4 24 6 8 10 14 17 19 20 }
  away: { formation: 4-4-2, starters: 21 4 5 12 13 6 15 23 9 10 20 }

stats:
  home:
    possession: 53
    shots: 15
    shotsOnTarget: 2
    corners: 4
    fouls: 10
    shotMinutes: 22 34 39 42 48 50 53 57 74 75 77 79 84 85 86
    cornerMinutes: 23 39 56 75
    foulMinutes: 7 18 34 35 45 45+3 63 73 77
  away:
    possession: 47
    shots: 7
    shotsOnTarget: 3
    corners: 2
    fouls: 16
    shotMinutes: 18 45+2 45+4 47 67 83 90+2
    cornerMinutes: 46 77
    foulMinutes: 7 13 28 36 37 40 48 53 55 66 77 80 90

periods:
  FIRST_HALF: { start: 2026-06-27T00:01:49Z, end: 2026-06-27T00:52:56Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-27T01:08:58Z, end: 2026-06-27T01:59:16Z, lastMinute: 90+6 }

group: H
matchday: 3
stadium: Houston Stadium
city: Houston
kickoffUtc: 2026-06-27T00:00:00Z
stage: GROUP
