homeTeamId: bel
awayTeamId: egy
status: FINISHED
homeScore: 1
awayScore: 1

events:
  - { minute: 13, type: YELLOW, team: egy, player: 19, at: 2026-06-15T19:12:50Z }
  - { minute: 14, type: YELLOW, team: bel, player: 21, at: 2026-06-15T19:14:11Z }
  - { minute: 19, type: GOAL, team: egy, player: 8, assist: 10, at: 2026-06-15T19:19:29Z }
  - { minute: 34, type: YELLOW, team: egy, player: 13, at: 2026-06-15T19:33:46Z }
  - { minute: 56, type: SUB, team: bel, player: 23, off: 21, at: 2026-06-15T20:18:07Z }
  - { minute: 56, type: SUB, team: bel, player: 5, off: 24, at: 2026-06-15T20:18:07Z }
  - { minute: 66, type: SUB, team: bel, player: 9, off: 17, at: 2026-06-15T20:27:47Z }
  - { minute: 66, type: OWN_GOAL, team: egy, player: 3, at: 2026-06-15T20:28:14Z }
  - { minute: 71, type: SUB, team: egy, player: 5, off: 8, at: 2026-06-15T20:32:37Z }
  - { minute: 75, type: YELLOW, team: bel, player: 5, at: 2026-06-15T20:37:03Z }
  - { minute: 76, type: SUB, team: egy, player: 25, off: 11, at: 2026-06-15T20:37:35Z }
  - { minute: 76, type: SUB, team: egy, player: 9, off: 10, at: 2026-06-15T20:37:35Z }
  - { minute: 85, type: SUB, team: bel, player: 20, off: 7, at: 2026-06-15T20:47:27Z }
  - { minute: 85, type: SUB, team: bel, player: 26, off: 11, at: 2026-06-15T20:47:27Z }
  - { minute: 88, type: SUB, team: egy, player: 15, off: 13, at: 2026-06-15T20:50:12Z }
  - { minute: 88, type: SUB, team: egy, player: 20, off: 14, at: 2026-06-15T20:50:12Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 4 15 21 25 7 8 24 10 11 17 }
  away: { formation: 4-2-3-1, starters: 23 2 3 13 8 11 14 17 19 10 22 }

stats:
  home:
    possession: 58
    shots: 15
    shotsOnTarget: 3
    corners: 2
    fouls: 15
    shotMinutes: 6 7 31 38 39 43 45+1 53 62 62 73 78 83 87 90+4
    cornerMinutes: 62 63
    foulMinutes: 1 7 17 19 22 28 37 40 45+3 64 72 74 80
  away:
    possession: 42
    shots: 14
    shotsOnTarget: 3
    corners: 7
    fouls: 15
    shotMinutes: 19 33 45+4 45+4 48 48 55 55 57 59 65 79 84 90
    cornerMinutes: 34 45+4 45+4 45+5 55 65 84
    foulMinutes: 9 39 43 45 47 50 51 52 57 63 66 81 90+3

periods:
  FIRST_HALF: { start: 2026-06-15T19:00:29Z, end: 2026-06-15T19:50:01Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-15T20:07:27Z, end: 2026-06-15T20:57:36Z, lastMinute: 90+6 }

group: G
matchday: 1
stadium: Seattle Stadium
city: Seattle
kickoffUtc: 2026-06-15T19:00:00Z
stage: GROUP
