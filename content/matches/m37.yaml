homeTeamId: uru
awayTeamId: cpv
status: FINISHED
homeScore: 2
awayScore: 2

events:
  - { minute: 5, type: YELLOW, team: cpv, player: 13, at: 2026-06-21T22:04:58Z }
  - { minute: 20, type: YELLOW, team: uru, player: 6, at: 2026-06-21T22:19:42Z }
  - { minute: 21, type: GOAL, team: cpv, player: 6, at: 2026-06-21T22:20:59Z }
  - { minute: 44, type: GOAL, team: uru, player: 20, at: 2026-06-21T22:43:37Z }
  - { minute: 45+6, type: GOAL, team: uru, player: 14, assist: 20, at: 2026-06-21T22:50:37Z }
  - { minute: 46, type: SUB, team: cpv, player: 14, off: 18, at: 2026-06-21T23:09:48Z }
  - { minute: 58, type: YELLOW, team: uru, player: 16, at: 2026-06-21T23:22:42Z }
  - { minute: 58, type: SUB, team: cpv, player: 21, off: 9, at: 2026-06-21T23:23:08Z }
  - { minute: 58, type: SUB, team: cpv, player: 26, off: 11, at: 2026-06-21T23:23:08Z }
  - { minute: 61, type: GOAL, team: cpv, player: 26, at: 2026-06-21T23:25:52Z }
  - { minute: 70, type: SUB, team: uru, player: 7, off: 5, at: 2026-06-21T23:34:57Z }
  - { minute: 70, type: SUB, team: uru, player: 9, off: 21, at: 2026-06-21T23:34:57Z }
  - { minute: 70, type: SUB, team: cpv, player: 15, off: 6, at: 2026-06-21T23:35:13Z }
  - { minute: 80, type: SUB, team: cpv, player: 16, off: 10, at: 2026-06-21T23:44:46Z }
  - { minute: 81, type: SUB, team: uru, player: 18, off: 20, at: 2026-06-21T23:46:36Z }
  - { minute: 90+3, type: YELLOW, team: cpv, player: 3, at: 2026-06-21T23:58:08Z }

lineups:
  home: { formation: 4-1-2-3, starters: 23 3 13 16 5 6 8 14 20 25 21 }
  away: { formation: 4-1-2-3, starters: 1 3 4 13 22 6 10 11 18 9 20 }

stats:
  home:
    possession: 62
    shots: 17
    shotsOnTarget: 2
    corners: 11
    fouls: 11
    shotMinutes: 7 14 24 24 28 33 34 40 42 44 45+6 66 79 86 86 90 90+3
    cornerMinutes: 7 12 16 24 49 68 85 86 86 87 89
    foulMinutes: 2 3 18 31 36 51 90+4 90+7 90+9
  away:
    possession: 38
    shots: 12
    shotsOnTarget: 4
    corners: 4
    fouls: 4
    shotMinutes: 21 43 52 59 61 63 76 90+3 90+3 90+4 90+6 90+7
    cornerMinutes: 39 76 76 90+6
    foulMinutes: 13 60 89

periods:
  FIRST_HALF: { start: 2026-06-21T22:00:34Z, end: 2026-06-21T22:53:39Z, lastMinute: 45+9 }
  SECOND_HALF: { start: 2026-06-21T23:10:36Z, end: 2026-06-22T00:04:06Z, lastMinute: 90+9 }

group: H
matchday: 2
stadium: Miami Stadium
city: Miami
kickoffUtc: 2026-06-21T22:00:00Z
stage: GROUP
