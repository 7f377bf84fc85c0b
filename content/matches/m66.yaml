homeTeamId: uru
awayTeamId: esp
status: FINISHED
homeScore: 0
awayScore: 1

events:
  - { minute: 42, type: GOAL, team: esp, player: 15, assist: 5, at: 2026-06-27T00:42:27Z }
  - { minute: 45, type: SUB, team: uru, player: 7, off: 5, at: 2026-06-27T00:45:44Z }
  - { minute: 46, type: SUB, team: uru, player: 1, off: 23, at: 2026-06-27T01:08:50Z }
  - { minute: 46, type: YELLOW, team: esp, player: 15, at: 2026-06-27T01:10:19Z }
  - { minute: 54, type: YELLOW, team: uru, player: 25, at: 2026-06-27T01:17:38Z }
  - { minute: 56, type: SUB, team: uru, player: 21, off: 8, at: 2026-06-27T01:20:23Z }
  - { minute: 58, type: YELLOW, team: uru, player: 13, at: 2026-06-27T01:22:00Z }
  - { minute: 60, type: SUB, team: esp, player: 8, off: 20, at: 2026-06-27T01:23:34Z }
  - { minute: 60, type: SUB, team: esp, player: 10, off: 6, at: 2026-06-27T01:23:34Z }
  - { minute: 66, type: SUB, team: esp, player: 11, off: 15, at: 2026-06-27T01:29:57Z }
  - { minute: 70, type: SUB, team: uru, player: 18, off: 25, at: 2026-06-27T01:33:57Z }
  - { minute: 76, type: SUB, team: esp, player: 7, off: 21, at: 2026-06-27T01:40:09Z }
  - { minute: 76, type: SUB, team: esp, player: 17, off: 19, at: 2026-06-27T01:40:09Z }
  - { minute: 90+3, type: YELLOW, team: uru, player: 7, at: 2026-06-27T01:56:45Z }
  - { minute: 90+4, type: RED, team: uru, player: 14, at: 2026-06-27T01:58:26Z }

lineups:
  home: { formation: 4-1-2-3, starters: 23 3 13 16 5 6 8 14 20 25 9 }
  away: { formation: 4-1-2-3, starters: 23 5 14 22 24 6 15 16 20 19 21 }

stats:
  home:
    possession: 37
    shots: 5
    shotsOnTarget: 1
    corners: 1
    fouls: 14
    shotMinutes: 32 36 39 64 85
    cornerMinutes: 82
    foulMinutes: 13 45+2 45+5 57 59 65 76 77 81 83 90
  away:
    possession: 63
    shots: 6
    shotsOnTarget: 1
    corners: 6
    fouls: 14
    shotMinutes: 17 20 42 45+8 63 86
    cornerMinutes: 2 8 9 16 20 59
    foulMinutes: 4 6 12 32 37 45+1 45+6 46 56 74 75 77 79

periods:
  FIRST_HALF: { start: 2026-06-27T00:01:20Z, end: 2026-06-27T00:54:26Z, lastMinute: 45+9 }
  SECOND_HALF: { start: 2026-06-27T01:09:26Z, end: 2026-06-27T02:00:58Z, lastMinute: 90+7 }

group: H
matchday: 3
stadium: Guadalajara Stadium
city: Guadalajara
kickoffUtc: 2026-06-27T00:00:00Z
stage: GROUP
