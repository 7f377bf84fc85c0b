homeTeamId: por
awayTeamId: cod
status: FINISHED
homeScore: 1
awayScore: 1

events:
  - { minute: 6, type: GOAL, team: por, player: 15, assist: 18, at: 2026-06-17T17:06:47Z }
  - { minute: 13, type: YELLOW, team: por, player: 10, at: 2026-06-17T17:13:18Z }
  - { minute: 32, type: YELLOW, team: cod, player: 22, at: 2026-06-17T17:32:38Z }
  - { minute: 45+5, type: GOAL, team: cod, player: 20, assist: 26, at: 2026-06-17T17:50:54Z }
  - { minute: 46, type: SUB, team: por, player: 26, off: 10, at: 2026-06-17T18:07:17Z }
  - { minute: 57, type: SUB, team: cod, player: 14, off: 6, at: 2026-06-17T18:20:07Z }
  - { minute: 72, type: SUB, team: por, player: 17, off: 18, at: 2026-06-17T18:34:55Z }
  - { minute: 72, type: SUB, team: por, player: 2, off: 25, at: 2026-06-17T18:34:55Z }
  - { minute: 74, type: SUB, team: cod, player: 18, off: 25, at: 2026-06-17T18:37:54Z }
  - { minute: 74, type: SUB, team: cod, player: 12, off: 26, at: 2026-06-17T18:37:54Z }
  - { minute: 83, type: SUB, team: por, player: 9, off: 23, at: 2026-06-17T18:46:40Z }
  - { minute: 85, type: SUB, team: cod, player: 24, off: 2, at: 2026-06-17T18:48:11Z }
  - { minute: 85, type: SUB, team: cod, player: 23, off: 17, at: 2026-06-17T18:48:11Z }
  - { minute: 88, type: YELLOW, team: por, player: 2, at: 2026-06-17T18:51:34Z }
  - { minute: 90+2, type: YELLOW, team: por, player: 4, at: 2026-06-17T18:55:31Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 4 13 20 25 8 10 15 23 7 18 }
  away: { formation: 5-3-2, starters: 1 2 3 4 22 26 6 8 25 17 20 }

stats:
  home:
    possession: 73
    shots: 7
    shotsOnTarget: 1
    corners: 5
    fouls: 9
    shotMinutes: 6 39 68 74 78 90 90+2
    cornerMinutes: 29 53 61 77 90+4
    foulMinutes: 3 41 49 64 78 83
  away:
    possession: 27
    shots: 8
    shotsOnTarget: 2
    corners: 4
    fouls: 10
    shotMinutes: 11 14 33 45+1 45+3 45+5 63 77
    cornerMinutes: 14 45+4 45+5 56
    foulMinutes: 31 37 43 45+1 46 57 58 66 67

periods:
  FIRST_HALF: { start: 2026-06-17T17:01:15Z, end: 2026-06-17T17:52:11Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-17T18:08:54Z, end: 2026-06-17T18:58:54Z, lastMinute: 90+5 }

group: K
matchday: 1
stadium: Houston Stadium
city: Houston
kickoffUtc: 2026-06-17T17:00:00Z
stage: GROUP
