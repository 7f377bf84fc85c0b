homeTeamId: nzl
awayTeamId: bel
status: FINISHED
homeScore: 1
awayScore: 5

events:
  - { minute: 28, type: GOAL, team: bel, player: 10, at: 2026-06-27T03:28:33Z }
  - { minute: 46, type: SUB, team: nzl, player: 19, off: 23, at: 2026-06-27T04:06:34Z }
  - { minute: 46, type: SUB, team: nzl, player: 21, off: 10, at: 2026-06-27T04:06:34Z }
  - { minute: 46, type: YELLOW, team: nzl, player: 8, at: 2026-06-27T04:08:01Z }
  - { minute: 50, type: GOAL, team: bel, player: 10, assist: 20, at: 2026-06-27T04:12:12Z }
  - { minute: 56, type: YELLOW, team: nzl, player: 11, at: 2026-06-27T04:17:35Z }
  - { minute: 56, type: SUB, team: bel, player: 26, off: 11, at: 2026-06-27T04:17:59Z }
  - { minute: 64, type: SUB, team: nzl, player: 20, off: 6, at: 2026-06-27T04:26:01Z }
  - { minute: 64, type: SUB, team: nzl, player: 5, off: 2, at: 2026-06-27T04:26:01Z }
  - { minute: 66, type: GOAL, team: bel, player: 7, at: 2026-06-27T04:28:28Z }
  - { minute: 72, type: SUB, team: bel, player: 22, off: 10, at: 2026-06-27T04:33:33Z }
  - { minute: 72, type: SUB, team: bel, player: 24, off: 7, at: 2026-06-27T04:33:33Z }
  - { minute: 79, type: SUB, team: nzl, player: 3, off: 13, at: 2026-06-27T04:40:41Z }
  - { minute: 84, type: GOAL, team: nzl, player: 11, at: 2026-06-27T04:45:56Z }
  - { minute: 85, type: SUB, team: bel, player: 23, off: 8, at: 2026-06-27T04:46:47Z }
  - { minute: 85, type: SUB, team: bel, player: 9, off: 17, at: 2026-06-27T04:46:47Z }
  - { minute: 86, type: GOAL, team: bel, player: 9, assist: 23, at: 2026-06-27T04:47:50Z }
  - { minute: 90+4, type: GOAL, team: bel, player: 22, assist: 9, at: 2026-06-27T04:56:23Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 2 4 13 16 6 8 10 11 23 9 }
  away: { formation: 4-2-3-1, starters: 1 3 4 5 21 7 8 20 10 11 17 }

stats:
  home:
    possession: 45
    shots: 6
    shotsOnTarget: 2
    corners: 5
    fouls: 10
    shotMinutes: 54 55 59 76 76 84
    cornerMinutes: 31 59 65 76 84
    foulMinutes: 23 27 33 45+5 69 72 77 90
  away:
    possession: 55
    shots: 35
    shotsOnTarget: 10
    corners: 8
    fouls: 7
    shotMinutes: 4 11 12 12 16 16 19 28 31 39 42 43 44 45+2 45+2 45+3 47 50 50 60 61 62 62 65 66 66 74 74 78 80 86 90 90+2 90+3 90+4
    cornerMinutes: 10 18 28 45+2 60 62 63 90+3
    foulMinutes: 34 45+6 54 57 60 74 81

periods:
  FIRST_HALF: { start: 2026-06-27T03:01:18Z, end: 2026-06-27T03:52:29Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-27T04:07:30Z, end: 2026-06-27T04:57:35Z, lastMinute: 90+6 }

group: G
matchday: 3
stadium: BC Place Vancouver
city: Vancouver
kickoffUtc: 2026-06-27T03:00:00Z
stage: GROUP
