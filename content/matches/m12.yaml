homeTeamId: swe
awayTeamId: tun
status: FINISHED
homeScore: 5
awayScore: 1

events:
  - { minute: 7, type: GOAL, team: swe, player: 18, at: 2026-06-15T02:06:56Z }
  - { minute: 30, type: GOAL, team: swe, player: 9, assist: 17, at: 2026-06-15T02:29:44Z }
  - { minute: 43, type: GOAL, team: tun, player: 4, assist: 10, at: 2026-06-15T02:43:05Z }
  - { minute: 54, type: YELLOW, team: tun, player: 13, at: 2026-06-15T03:14:03Z }
  - { minute: 59, type: GOAL, team: swe, player: 17, assist: 9, at: 2026-06-15T03:19:34Z }
  - { minute: 64, type: SUB, team: swe, player: 7, off: 10, at: 2026-06-15T03:24:18Z }
  - { minute: 64, type: SUB, team: swe, player: 24, off: 5, at: 2026-06-15T03:24:18Z }
  - { minute: 72, type: SUB, team: tun, player: 7, off: 17, at: 2026-06-15T03:31:41Z }
  - { minute: 72, type: SUB, team: tun, player: 15, off: 20, at: 2026-06-15T03:31:41Z }
  - { minute: 72, type: SUB, team: tun, player: 26, off: 8, at: 2026-06-15T03:31:41Z }
  - { minute: 84, type: SUB, team: swe, player: 19, off: 16, at: 2026-06-15T03:43:40Z }
  - { minute: 84, type: SUB, team: tun, player: 19, off: 25, at: 2026-06-15T03:43:40Z }
  - { minute: 84, type: SUB, team: tun, player: 11, off: 13, at: 2026-06-15T03:43:40Z }
  - { minute: 84, type: GOAL, team: swe, player: 19, assist: 9, at: 2026-06-15T03:44:06Z }
  - { minute: 90, type: SUB, team: swe, player: 11, off: 9, at: 2026-06-15T03:50:14Z }
  - { minute: 90, type: SUB, team: swe, player: 8, off: 21, at: 2026-06-15T03:50:14Z }
  - { minute: 90+6, type: GOAL, team: swe, player: 18, assist: 7, at: 2026-06-15T03:55:42Z }

lineups:
  home: { formation: 3-4-1-2, starters: 23 2 3 4 5 21 10 16 18 9 17 }
  away: { formation: 5-3-2, starters: 1 2 3 4 20 21 10 13 17 25 8 }

stats:
  home:
    possession: 53
    shots: 13
    shotsOnTarget: 7
    corners: 4
    fouls: 10
    shotMinutes: 5 7 7 30 33 53 59 66 68 84 88 90 90+6
    cornerMinutes: 33 36 77 90+1
    foulMinutes: 10 16 22 41 50 51 63 75 77 90+2
  away:
    possession: 47
    shots: 6
    shotsOnTarget: 2
    corners: 2
    fouls: 8
    shotMinutes: 18 31 43 52 55 90+3
    cornerMinutes: 55 62
    foulMinutes: 3 11 45+1 47 58 73 83 90+3

periods:
  FIRST_HALF: { start: 2026-06-15T02:00:34Z, end: 2026-06-15T02:49:39Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-15T03:05:35Z, end: 2026-06-15T03:57:07Z, lastMinute: 90+7 }

group: F
matchday: 1
stadium: Monterrey Stadium
city: Monterrey
kickoffUtc: 2026-06-15T02:00:00Z
stage: GROUP
