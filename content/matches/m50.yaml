homeTeamId: mar
awayTeamId: hai
status: FINISHED
homeScore: 4
awayScore: 2

events:
  - { minute: 10, type: OWN_GOAL, team: mar, player: 1, at: 2026-06-24T22:10:29Z }
  - { minute: 39, type: GOAL, team: mar, player: 2, at: 2026-06-24T22:39:15Z }
  - { minute: 43, type: GOAL, team: hai, player: 18, assist: 22, at: 2026-06-24T22:43:05Z }
  - { minute: 45+1, type: GOAL, team: mar, player: 11, assist: 2, at: 2026-06-24T22:45:56Z }
  - { minute: 67, type: SUB, team: hai, player: 9, off: 15, at: 2026-06-24T23:28:35Z }
  - { minute: 67, type: SUB, team: hai, player: 11, off: 18, at: 2026-06-24T23:28:35Z }
  - { minute: 70, type: SUB, team: mar, player: 16, off: 20, at: 2026-06-24T23:32:22Z }
  - { minute: 70, type: SUB, team: mar, player: 9, off: 11, at: 2026-06-24T23:32:22Z }
  - { minute: 70, type: SUB, team: mar, player: 8, off: 10, at: 2026-06-24T23:32:22Z }
  - { minute: 78, type: GOAL, team: mar, player: 9, assist: 18, at: 2026-06-24T23:39:52Z }
  - { minute: 79, type: YELLOW, team: hai, player: 1, at: 2026-06-24T23:40:43Z }
  - { minute: 79, type: YELLOW, team: hai, player: 9, at: 2026-06-24T23:41:28Z }
  - { minute: 80, type: SUB, team: hai, player: 2, off: 22, at: 2026-06-24T23:41:58Z }
  - { minute: 80, type: SUB, team: hai, player: 25, off: 17, at: 2026-06-24T23:41:58Z }
  - { minute: 83, type: SUB, team: mar, player: 15, off: 24, at: 2026-06-24T23:44:44Z }
  - { minute: 83, type: SUB, team: mar, player: 3, off: 26, at: 2026-06-24T23:44:44Z }
  - { minute: 83, type: SUB, team: hai, player: 20, off: 16, at: 2026-06-24T23:45:01Z }
  - { minute: 89, type: GOAL, team: mar, player: 16, assist: 9, at: 2026-06-24T23:51:01Z }
  - { minute: 90+3, type: YELLOW, team: hai, player: 21, at: 2026-06-24T23:55:10Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 2 18 25 26 4 11 23 24 10 20 }
  away: { formation: 4-4-2, starters: 1 4 5 8 22 10 17 15 16 18 21 }

stats:
  home:
    possession: 66
    shots: 22
    shotsOnTarget: 11
    corners: 9
    fouls: 10
    shotMinutes: 12 13 14 23 28 30 30 36 39 45+1 45+3 45+4 45+5 59 75 75 77 78 78 88 89 89
    cornerMinutes: 13 15 30 51 59 65 77 78 88
    foulMinutes: 6 17 29 61 64 66 73 86 90+3 90+4
  away:
    possession: 34
    shots: 9
    shotsOnTarget: 2
    corners: 1
    fouls: 18
    shotMinutes: 7 10 34 43 64 90+5 90+5 90+8 90+8
    cornerMinutes: 90+5
    foulMinutes: 16 19 28 35 41 42 45 45+2 45+5 47 53 63 68 72 74 84 87

periods:
  FIRST_HALF: { start: 2026-06-24T22:00:53Z, end: 2026-06-24T22:51:06Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-24T23:07:28Z, end: 2026-06-25T00:00:49Z, lastMinute: 90+9 }

group: C
matchday: 3
stadium: Atlanta Stadium
city: Atlanta
kickoffUtc: 2026-06-24T22:00:00Z
stage: GROUP
