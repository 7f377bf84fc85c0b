homeTeamId: pan
awayTeamId: cro
status: FINISHED
homeScore: 0
awayScore: 1

events:
  - { minute: 46, type: SUB, team: cro, player: 11, off: 26, at: 2026-06-24T00:02:56Z }
  - { minute: 46, type: SUB, team: cro, player: 9, off: 4, at: 2026-06-24T00:02:56Z }
  - { minute: 54, type: GOAL, team: cro, player: 11, assist: 2, at: 2026-06-24T00:12:38Z }
  - { minute: 61, type: YELLOW, team: pan, player: 11, at: 2026-06-24T00:19:02Z }
  - { minute: 72, type: SUB, team: cro, player: 17, off: 8, at: 2026-06-24T00:30:10Z }
  - { minute: 72, type: SUB, team: cro, player: 21, off: 24, at: 2026-06-24T00:30:10Z }
  - { minute: 77, type: SUB, team: pan, player: 18, off: 13, at: 2026-06-24T00:35:29Z }
  - { minute: 81, type: SUB, team: cro, player: 15, off: 10, at: 2026-06-24T00:39:54Z }
  - { minute: 83, type: SUB, team: pan, player: 24, off: 17, at: 2026-06-24T00:41:44Z }
  - { minute: 90, type: SUB, team: pan, player: 15, off: 2, at: 2026-06-24T00:48:08Z }
  - { minute: 90, type: SUB, team: pan, player: 9, off: 11, at: 2026-06-24T00:48:19Z }
  - { minute: 90+2, type: YELLOW, team: cro, player: 17, at: 2026-06-24T00:50:23Z }

lineups:
  home: { formation: 3-4-3, starters: 22 2 3 13 14 16 23 6 7 11 17 }
  away: { formation: 4-2-3-1, starters: 1 2 3 4 6 8 10 16 14 24 26 }

stats:
  home:
    possession: 41
    shots: 8
    shotsOnTarget: 1
    corners: 7
    fouls: 19
    shotMinutes: 4 60 68 68 78 79 84 90+3
    cornerMinutes: 52 57 63 68 68 79 90+1
    foulMinutes: 5 6 28 29 34 36 38 40 45+1 46 49 53 58 60 65 80 89 90+4
  away:
    possession: 59
    shots: 6
    shotsOnTarget: 2
    corners: 2
    fouls: 12
    shotMinutes: 2 45+1 54 57 57 82
    cornerMinutes: 45+2 83
    foulMinutes: 3 8 13 22 44 56 73 83 89 90 90+1

periods:
  FIRST_HALF: { start: 2026-06-23T23:00:03Z, end: 2026-06-23T23:48:09Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-06-24T00:03:58Z, end: 2026-06-24T00:54:05Z, lastMinute: 90+6 }

group: L
matchday: 2
stadium: Toronto Stadium
city: Toronto
kickoffUtc: 2026-06-23T23:00:00Z
stage: GROUP
