homeTeamId: eng
awayTeamId: gha
status: FINISHED
homeScore: 0
awayScore: 0

events:
  - { minute: 41, type: YELLOW, team: eng, player: 4, at: 2026-06-23T20:40:52Z }
  - { minute: 60, type: YELLOW, team: gha, player: 19, at: 2026-06-23T21:23:00Z }
  - { minute: 65, type: SUB, team: eng, player: 7, off: 18, at: 2026-06-23T21:28:43Z }
  - { minute: 65, type: SUB, team: eng, player: 3, off: 25, at: 2026-06-23T21:28:43Z }
  - { minute: 66, type: SUB, team: gha, player: 7, off: 19, at: 2026-06-23T21:29:10Z }
  - { minute: 66, type: SUB, team: gha, player: 25, off: 9, at: 2026-06-23T21:29:10Z }
  - { minute: 74, type: SUB, team: eng, player: 17, off: 10, at: 2026-06-23T21:36:51Z }
  - { minute: 74, type: SUB, team: eng, player: 21, off: 8, at: 2026-06-23T21:36:51Z }
  - { minute: 83, type: SUB, team: eng, player: 11, off: 20, at: 2026-06-23T21:46:28Z }
  - { minute: 87, type: SUB, team: gha, player: 21, off: 26, at: 2026-06-23T21:50:26Z }
  - { minute: 90+5, type: SUB, team: gha, player: 17, off: 25, at: 2026-06-23T21:58:27Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 2 6 24 25 4 8 10 9 18 20 }
  away: { formation: 4-4-2, starters: 16 4 14 18 26 3 5 8 11 9 19 }

stats:
  home:
    possession: 78
    shots: 19
    shotsOnTarget: 3
    corners: 9
    fouls: 14
    shotMinutes: 14 15 16 33 37 45+3 57 57 61 61 63 64 69 70 86 86 86 90+3 90+3
    cornerMinutes: 17 45+1 45+4 61 76 90+2 90+3 90+4 90+5
    foulMinutes: 8 18 31 31 34 38 39 45+6 77 83 85 89 90+6
  away:
    possession: 22
    shots: 2
    shotsOnTarget: 0
    corners: 2
    fouls: 24
    shotMinutes: 50 79
    cornerMinutes: 44 53
    foulMinutes: 6 12 14 18 20 24 26 32 47 51 52 54 54 55 57 62 64 67 74 78 82 84 90

periods:
  FIRST_HALF: { start: 2026-06-23T20:00:08Z, end: 2026-06-23T20:51:30Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-23T21:08:48Z, end: 2026-06-23T21:59:59Z, lastMinute: 90+7 }

group: L
matchday: 2
stadium: Boston Stadium
city: Boston
kickoffUtc: 2026-06-23T20:00:00Z
stage: GROUP
