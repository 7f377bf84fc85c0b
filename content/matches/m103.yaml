homeTeamId: fra
awayTeamId: eng
status: FINISHED
homeScore: 4
awayScore: 6

events:
  - { minute: 3, type: GOAL, team: eng, player: 4, at: 2026-07-18T21:02:22Z }
  - { minute: 18, type: GOAL, team: eng, player: 2, assist: 4, at: 2026-07-18T21:18:00Z }
  - { minute: 37, type: GOAL, team: eng, player: 7, assist: 11, at: 2026-07-18T21:36:19Z }
  - { minute: 45+1, type: GOAL, team: eng, player: 7, assist: 21, at: 2026-07-18T21:46:00Z }
  - { minute: 46, type: SUB, team: fra, player: 4, off: 15, at: 2026-07-18T22:06:36Z }
  - { minute: 46, type: SUB, team: fra, player: 12, off: 20, at: 2026-07-18T22:06:36Z }
  - { minute: 46, type: SUB, team: fra, player: 3, off: 19, at: 2026-07-18T22:06:36Z }
  - { minute: 46, type: SUB, team: fra, player: 7, off: 24, at: 2026-07-18T22:06:36Z }
  - { minute: 46, type: SUB, team: eng, player: 19, off: 11, at: 2026-07-18T22:07:15Z }
  - { minute: 48, type: GOAL, team: fra, player: 10, assist: 11, at: 2026-07-18T22:10:27Z }
  - { minute: 54, type: GOAL, team: fra, player: 12, assist: 10, at: 2026-07-18T22:16:36Z }
  - { minute: 66, type: GOAL, team: fra, player: 10, assist: 11, at: 2026-07-18T22:28:48Z }
  - { minute: 79, type: SUB, team: eng, player: 8, off: 22, at: 2026-07-18T22:41:29Z }
  - { minute: 79, type: SUB, team: eng, player: 10, off: 21, at: 2026-07-18T22:41:29Z }
  - { minute: 83, type: SUB, team: eng, player: 24, off: 26, at: 2026-07-18T22:45:25Z }
  - { minute: 87, type: PENALTY_GOAL, team: eng, player: 7, at: 2026-07-18T22:49:38Z }
  - { minute: 90+1, type: SUB, team: fra, player: 5, off: 2, at: 2026-07-18T22:53:25Z }
  - { minute: 90+2, type: SUB, team: eng, player: 12, off: 6, at: 2026-07-18T22:54:54Z }
  - { minute: 90+6, type: GOAL, team: fra, player: 7, assist: 4, at: 2026-07-18T22:58:20Z }
  - { minute: 90+8, type: GOAL, team: eng, player: 10, at: 2026-07-18T23:00:13Z }

lineups:
  home: { formation: 4-2-3-1, starters: 16 2 15 19 26 14 18 24 10 11 20 }
  away: { formation: 4-1-2-3, starters: 13 2 6 25 26 4 17 21 7 11 22 }

stats:
  home:
    possession: 44
    shots: 19
    shotsOnTarget: 9
    corners: 3
    fouls: 14
    shotMinutes: 5 11 11 22 35 48 51 54 61 64 65 66 68 75 79 81 84 90+1 90+6
    cornerMinutes: 15 35 90+1
    foulMinutes: 8 13 20 32 45+1 56 58 72 72 73 76 79 85 90+2
  away:
    possession: 56
    shots: 19
    shotsOnTarget: 11
    corners: 4
    fouls: 8
    shotMinutes: 3 7 8 18 18 33 37 37 37 45+1 45+4 50 54 59 63 80 80 87 90+8
    cornerMinutes: 7 18 45+5 59
    foulMinutes: 4 20 34 40 45+5 46 63 77

periods:
  FIRST_HALF: { start: 2026-07-18T21:00:07Z, end: 2026-07-18T21:49:41Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-07-18T22:07:57Z, end: 2026-07-18T23:01:23Z, lastMinute: 90+9 }

homeSlot: L101
awaySlot: L102
stadium: Miami Stadium
city: Miami
kickoffUtc: 2026-07-18T21:00:00Z
stage: THIRD
