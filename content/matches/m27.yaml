homeTeamId: can
awayTeamId: qat
status: FINISHED
homeScore: 6
awayScore: 0

events:
  - { minute: 9, type: YELLOW, team: can, player: 13, at: 2026-06-18T22:08:56Z }
  - { minute: 16, type: GOAL, team: can, player: 9, at: 2026-06-18T22:16:37Z }
  - { minute: 29, type: GOAL, team: can, player: 10, at: 2026-06-18T22:29:11Z }
  - { minute: 33, type: RED, team: qat, player: 14, at: 2026-06-18T22:33:29Z }
  - { minute: 40, type: SUB, team: qat, player: 18, off: 15, at: 2026-06-18T22:40:20Z }
  - { minute: 45+3, type: GOAL, team: can, player: 10, at: 2026-06-18T22:48:04Z }
  - { minute: 46, type: SUB, team: qat, player: 20, off: 8, at: 2026-06-18T23:05:17Z }
  - { minute: 46, type: SUB, team: qat, player: 26, off: 5, at: 2026-06-18T23:05:17Z }
  - { minute: 46, type: SUB, team: can, player: 15, off: 13, at: 2026-06-18T23:05:43Z }
  - { minute: 51, type: RED, team: qat, player: 23, at: 2026-06-18T23:12:32Z }
  - { minute: 56, type: SUB, team: can, player: 25, off: 8, at: 2026-06-18T23:17:34Z }
  - { minute: 59, type: SUB, team: qat, player: 25, off: 11, at: 2026-06-18T23:19:54Z }
  - { minute: 62, type: YELLOW, team: qat, player: 20, at: 2026-06-18T23:23:17Z }
  - { minute: 64, type: GOAL, team: can, player: 25, at: 2026-06-18T23:24:54Z }
  - { minute: 71, type: SUB, team: can, player: 12, off: 20, at: 2026-06-18T23:32:32Z }
  - { minute: 71, type: SUB, team: can, player: 14, off: 4, at: 2026-06-18T23:32:32Z }
  - { minute: 75, type: OWN_GOAL, team: qat, player: 26, at: 2026-06-18T23:36:15Z }
  - { minute: 83, type: SUB, team: can, player: 23, off: 17, at: 2026-06-18T23:44:21Z }
  - { minute: 87, type: SUB, team: qat, player: 3, off: 20, at: 2026-06-18T23:48:07Z }
  - { minute: 90+2, type: GOAL, team: can, player: 10, assist: 25, at: 2026-06-18T23:52:56Z }

lineups:
  home: { formation: 4-4-2, starters: 16 2 4 13 22 7 8 9 10 17 20 }
  away: { formation: 4-3-3, starters: 1 2 4 5 13 14 16 23 8 11 15 }

stats:
  home:
    possession: 76
    shots: 33
    shotsOnTarget: 11
    corners: 19
    fouls: 9
    shotMinutes: 7 15 16 16 21 29 29 35 38 40 45 45+3 45+3 45+5 48 50 62 64 75 75 77 78 80 82 84 84 86 90 90+2 90+2 90+5 90+8 90+10
    cornerMinutes: 7 16 19 41 43 51 61 62 67 73 78 79 79 80 87 89 90+5 90+6 90+10
    foulMinutes: 30 38 58 87 90 90+1 90+6 90+8
  away:
    possession: 24
    shots: 2
    shotsOnTarget: 0
    corners: 1
    fouls: 10
    shotMinutes: 1 10
    cornerMinutes: 10
    foulMinutes: 12 14 20 28 31 60 72 90+3

periods:
  FIRST_HALF: { start: 2026-06-18T22:00:45Z, end: 2026-06-18T22:51:48Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-18T23:06:52Z, end: 2026-06-19T00:01:23Z, lastMinute: 90+10 }

group: B
matchday: 2
stadium: BC Place Vancouver
city: Vancouver
kickoffUtc: 2026-06-18T22:00:00Z
stage: GROUP
