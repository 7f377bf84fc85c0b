homeTeamId: cuw
awayTeamId: civ
status: FINISHED
homeScore: 0
awayScore: 2

events:
  - { minute: 7, type: GOAL, team: civ, player: 19, assist: 11, at: 2026-06-25T20:06:57Z }
  - { minute: 34, type: YELLOW, team: civ, player: 19, at: 2026-06-25T20:34:53Z }
  - { minute: 46, type: SUB, team: civ, player: 26, off: 15, at: 2026-06-25T21:05:50Z }
  - { minute: 61, type: SUB, team: cuw, player: 11, off: 8, at: 2026-06-25T21:22:15Z }
  - { minute: 64, type: GOAL, team: civ, player: 19, assist: 18, at: 2026-06-25T21:24:32Z }
  - { minute: 67, type: SUB, team: civ, player: 12, off: 19, at: 2026-06-25T21:28:00Z }
  - { minute: 67, type: SUB, team: civ, player: 24, off: 11, at: 2026-06-25T21:28:00Z }
  - { minute: 67, type: SUB, team: civ, player: 14, off: 9, at: 2026-06-25T21:28:00Z }
  - { minute: 75, type: YELLOW, team: cuw, player: 7, at: 2026-06-25T21:36:03Z }
  - { minute: 77, type: SUB, team: cuw, player: 19, off: 3, at: 2026-06-25T21:37:29Z }
  - { minute: 77, type: SUB, team: cuw, player: 13, off: 24, at: 2026-06-25T21:37:29Z }
  - { minute: 77, type: SUB, team: civ, player: 4, off: 8, at: 2026-06-25T21:37:55Z }
  - { minute: 83, type: YELLOW, team: cuw, player: 19, at: 2026-06-25T21:43:52Z }
  - { minute: 90, type: SUB, team: cuw, player: 2, off: 20, at: 2026-06-25T21:50:41Z }
  - { minute: 90, type: SUB, team: cuw, player: 17, off: 9, at: 2026-06-25T21:50:41Z }

lineups:
  home: { formation: 5-4-1, starters: 1 3 5 18 20 24 7 8 10 21 9 }
  away: { formation: 4-1-2-3, starters: 1 2 7 13 17 8 18 9 11 15 19 }

stats:
  home:
    possession: 41
    shots: 11
    shotsOnTarget: 2
    corners: 4
    fouls: 11
    shotMinutes: 2 14 39 44 45+3 55 74 79 79 90+2 90+3
    cornerMinutes: 30 45+3 45+4 90
    foulMinutes: 6 8 12 21 31 33 36 48 49 57
  away:
    possession: 59
    shots: 7
    shotsOnTarget: 3
    corners: 6
    fouls: 6
    shotMinutes: 7 10 18 23 53 64 89
    cornerMinutes: 29 42 53 80 87 90+4
    foulMinutes: 21 43 45+2 78 83

periods:
  FIRST_HALF: { start: 2026-06-25T20:00:53Z, end: 2026-06-25T20:50:26Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-25T21:06:20Z, end: 2026-06-25T21:57:26Z, lastMinute: 90+7 }

group: E
matchday: 3
stadium: Philadelphia Stadium
city: Philadelphia
kickoffUtc: 2026-06-25T20:00:00Z
stage: GROUP
