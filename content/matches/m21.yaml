homeTeamId: gha
awayTeamId: pan
status: FINISHED
homeScore: 1
awayScore: 0

events:
  - { minute: 16, type: YELLOW, team: gha, player: 3, at: 2026-06-17T23:16:13Z }
  - { minute: 46, type: SUB, team: gha, player: 16, off: 1, at: 2026-06-18T00:05:34Z }
  - { minute: 58, type: SUB, team: gha, player: 10, off: 22, at: 2026-06-18T00:18:45Z }
  - { minute: 58, type: SUB, team: gha, player: 7, off: 24, at: 2026-06-18T00:18:45Z }
  - { minute: 63, type: SUB, team: pan, player: 17, off: 18, at: 2026-06-18T00:23:33Z }
  - { minute: 63, type: SUB, team: pan, player: 24, off: 6, at: 2026-06-18T00:23:33Z }
  - { minute: 72, type: YELLOW, team: pan, player: 2, at: 2026-06-18T00:33:17Z }
  - { minute: 74, type: SUB, team: pan, player: 10, off: 7, at: 2026-06-18T00:35:15Z }
  - { minute: 78, type: SUB, team: gha, player: 8, off: 15, at: 2026-06-18T00:38:45Z }
  - { minute: 87, type: SUB, team: gha, player: 25, off: 9, at: 2026-06-18T00:48:18Z }
  - { minute: 90, type: SUB, team: pan, player: 20, off: 2, at: 2026-06-18T00:51:15Z }
  - { minute: 90+5, type: GOAL, team: gha, player: 3, at: 2026-06-18T00:55:43Z }
  - { minute: 90+9, type: YELLOW, team: pan, player: 14, at: 2026-06-18T00:59:56Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 4 14 18 26 3 11 15 9 22 24 }
  away: { formation: 3-4-3, starters: 22 2 3 13 14 16 23 6 7 11 18 }

stats:
  home:
    possession: 39
    shots: 7
    shotsOnTarget: 2
    corners: 2
    fouls: 9
    shotMinutes: 48 50 59 66 67 73 90+5
    cornerMinutes: 62 66
    foulMinutes: 12 28 52 75 77 79 90+8 90+12
  away:
    possession: 61
    shots: 11
    shotsOnTarget: 4
    corners: 2
    fouls: 11
    shotMinutes: 2 5 38 53 60 60 64 67 85 87 90+9
    cornerMinutes: 53 90+2
    foulMinutes: 15 30 34 44 45+1 45+5 47 50 79

periods:
  FIRST_HALF: { start: 2026-06-17T23:00:50Z, end: 2026-06-17T23:51:17Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-18T00:06:23Z, end: 2026-06-18T01:03:06Z, lastMinute: 90+12 }

group: L
matchday: 1
stadium: Toronto Stadium
city: Toronto
kickoffUtc: 2026-06-17T23:00:00Z
stage: GROUP
