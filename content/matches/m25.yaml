homeTeamId: cze
awayTeamId: rsa
status: FINISHED
homeScore: 1
awayScore: 1

events:
  - { minute: 6, type: GOAL, team: cze, player: 18, assist: 24, at: 2026-06-18T16:05:16Z }
  - { minute: 33, type: YELLOW, team: rsa, player: 4, at: 2026-06-18T16:33:06Z }
  - { minute: 40, type: YELLOW, team: rsa, player: 5, at: 2026-06-18T16:39:50Z }
  - { minute: 46, type: SUB, team: rsa, player: 10, off: 23, at: 2026-06-18T17:05:30Z }
  - { minute: 55, type: SUB, team: cze, player: 15, off: 8, at: 2026-06-18T17:15:19Z }
  - { minute: 55, type: SUB, team: cze, player: 20, off: 24, at: 2026-06-18T17:15:19Z }
  - { minute: 66, type: SUB, team: rsa, player: 17, off: 15, at: 2026-06-18T17:26:47Z }
  - { minute: 67, type: SUB, team: cze, player: 17, off: 9, at: 2026-06-18T17:27:29Z }
  - { minute: 67, type: SUB, team: cze, player: 22, off: 18, at: 2026-06-18T17:27:29Z }
  - { minute: 75, type: YELLOW, team: cze, player: 7, at: 2026-06-18T17:35:55Z }
  - { minute: 78, type: SUB, team: cze, player: 2, off: 12, at: 2026-06-18T17:38:43Z }
  - { minute: 83, type: PENALTY_GOAL, team: rsa, player: 4, at: 2026-06-18T17:44:05Z }
  - { minute: 84, type: SUB, team: rsa, player: 25, off: 12, at: 2026-06-18T17:44:58Z }

lineups:
  home: { formation: 3-5-2, starters: 1 3 4 5 7 8 12 18 24 9 10 }
  away: { formation: 4-3-3, starters: 1 6 14 20 21 4 5 23 7 12 15 }

stats:
  home:
    possession: 35
    shots: 14
    shotsOnTarget: 3
    corners: 5
    fouls: 12
    shotMinutes: 1 5 5 6 41 47 47 48 53 59 68 90 90+1 90+4
    cornerMinutes: 3 5 48 53 90
    foulMinutes: 15 20 21 29 30 32 34 45+2 64 78 81
  away:
    possession: 65
    shots: 17
    shotsOnTarget: 4
    corners: 5
    fouls: 10
    shotMinutes: 12 13 22 45 45+4 50 54 60 74 76 81 83 86 88 90+6 90+7 90+7
    cornerMinutes: 13 37 44 49 90+7
    foulMinutes: 4 8 17 46 50 57 58 74 90

periods:
  FIRST_HALF: { start: 2026-06-18T16:00:09Z, end: 2026-06-18T16:49:32Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-18T17:06:16Z, end: 2026-06-18T17:58:24Z, lastMinute: 90+8 }

group: A
matchday: 2
stadium: Atlanta Stadium
city: Atlanta
kickoffUtc: 2026-06-18T16:00:00Z
stage: GROUP
