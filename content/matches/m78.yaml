homeTeamId: civ
awayTeamId: nor
status: FINISHED
homeScore: 1
awayScore: 2

events:
  - { minute: 39, type: GOAL, team: nor, player: 20, assist: 10, at: 2026-06-30T17:39:09Z }
  - { minute: 45+1, type: YELLOW, team: nor, player: 20, at: 2026-06-30T17:45:50Z }
  - { minute: 60, type: SUB, team: civ, player: 15, off: 26, at: 2026-06-30T18:19:15Z }
  - { minute: 60, type: SUB, team: civ, player: 12, off: 9, at: 2026-06-30T18:19:15Z }
  - { minute: 71, type: SUB, team: nor, player: 21, off: 20, at: 2026-06-30T18:30:33Z }
  - { minute: 71, type: SUB, team: nor, player: 22, off: 7, at: 2026-06-30T18:30:33Z }
  - { minute: 74, type: GOAL, team: civ, player: 15, assist: 19, at: 2026-06-30T18:33:33Z }
  - { minute: 83, type: SUB, team: nor, player: 14, off: 16, at: 2026-06-30T18:42:27Z }
  - { minute: 86, type: GOAL, team: nor, player: 9, assist: 6, at: 2026-06-30T18:45:23Z }
  - { minute: 87, type: SUB, team: civ, player: 14, off: 19, at: 2026-06-30T18:46:50Z }
  - { minute: 90+3, type: SUB, team: civ, player: 22, off: 11, at: 2026-06-30T18:52:35Z }
  - { minute: 90+3, type: SUB, team: civ, player: 24, off: 3, at: 2026-06-30T18:52:35Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 3 7 17 20 8 18 26 9 11 19 }
  away: { formation: 4-2-1-3, starters: 1 3 5 16 17 6 8 10 7 9 20 }

stats:
  home:
    possession: 45
    shots: 14
    shotsOnTarget: 5
    corners: 14
    fouls: 6
    shotMinutes: 8 21 28 35 45+2 52 55 57 59 64 72 74 90+6 90+8
    cornerMinutes: 9 16 29 31 31 34 34 44 45 50 59 64 90+7 90+8
    foulMinutes: 5 51 57 84 88 90+2
  away:
    possession: 55
    shots: 9
    shotsOnTarget: 4
    corners: 3
    fouls: 7
    shotMinutes: 3 37 38 39 42 42 66 86 90
    cornerMinutes: 23 42 66
    foulMinutes: 11 23 37 47 61 90+5

periods:
  FIRST_HALF: { start: 2026-06-30T17:00:22Z, end: 2026-06-30T17:49:23Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-30T18:05:01Z, end: 2026-06-30T18:57:49Z, lastMinute: 90+8 }

homeSlot: 2E
awaySlot: 2I
stadium: Dallas Stadium
city: Dallas
kickoffUtc: 2026-06-30T17:00:00Z
stage: R32
