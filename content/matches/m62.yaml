homeTeamId: sen
awayTeamId: irq
status: FINISHED
homeScore: 5
awayScore: 0

events:
  - { minute: 4, type: GOAL, team: sen, player: 21, assist: 4, at: 2026-06-26T19:05:41Z }
  - { minute: 13, type: RED, team: irq, player: 2, at: 2026-06-26T19:15:00Z }
  - { minute: 16, type: SUB, team: irq, player: 6, off: 11, at: 2026-06-26T19:17:35Z }
  - { minute: 18, type: YELLOW, team: sen, player: 4, at: 2026-06-26T19:19:59Z }
  - { minute: 46, type: SUB, team: irq, player: 12, off: 22, at: 2026-06-26T20:09:14Z }
  - { minute: 56, type: GOAL, team: sen, player: 18, assist: 8, at: 2026-06-26T20:23:17Z }
  - { minute: 56, type: SUB, team: sen, player: 11, off: 8, at: 2026-06-26T20:23:51Z }
  - { minute: 56, type: SUB, team: sen, player: 26, off: 21, at: 2026-06-26T20:23:51Z }
  - { minute: 56, type: SUB, team: sen, player: 13, off: 20, at: 2026-06-26T20:23:51Z }
  - { minute: 57, type: SUB, team: irq, player: 15, off: 17, at: 2026-06-26T20:24:45Z }
  - { minute: 57, type: SUB, team: irq, player: 13, off: 9, at: 2026-06-26T20:24:45Z }
  - { minute: 58, type: SUB, team: sen, player: 6, off: 4, at: 2026-06-26T20:25:38Z }
  - { minute: 59, type: GOAL, team: sen, player: 26, assist: 18, at: 2026-06-26T20:26:18Z }
  - { minute: 67, type: SUB, team: irq, player: 19, off: 14, at: 2026-06-26T20:34:30Z }
  - { minute: 71, type: GOAL, team: sen, player: 26, assist: 13, at: 2026-06-26T20:38:42Z }
  - { minute: 75, type: YELLOW, team: irq, player: 16, at: 2026-06-26T20:42:53Z }
  - { minute: 81, type: SUB, team: sen, player: 7, off: 18, at: 2026-06-26T20:48:02Z }
  - { minute: 81, type: YELLOW, team: sen, player: 26, at: 2026-06-26T20:48:38Z }
  - { minute: 82, type: GOAL, team: sen, player: 13, assist: 26, at: 2026-06-26T20:49:38Z }
  - { minute: 90, type: YELLOW, team: irq, player: 23, at: 2026-06-26T20:57:35Z }

lineups:
  home: { formation: 4-1-2-3, starters: 23 4 14 15 19 5 8 21 10 18 20 }
  away: { formation: 4-4-2, starters: 22 2 5 23 26 8 14 16 9 11 17 }

stats:
  home:
    possession: 66
    shots: 27
    shotsOnTarget: 11
    corners: 12
    fouls: 10
    shotMinutes: 3 4 4 14 14 17 33 45+1 45+2 45+6 46 51 54 56 59 61 71 74 74 77 79 79 82 86 88 90+1 90+2
    cornerMinutes: 3 4 35 43 45+2 45+6 62 62 63 79 80 86
    foulMinutes: 22 30 34 43 54 60 67 90+1
  away:
    possession: 34
    shots: 6
    shotsOnTarget: 1
    corners: 3
    fouls: 11
    shotMinutes: 20 20 41 41 53 72
    cornerMinutes: 20 41 45+5
    foulMinutes: 6 8 9 45+1 52 71 73 88 90+3

periods:
  FIRST_HALF: { start: 2026-06-26T19:02:20Z, end: 2026-06-26T19:56:32Z, lastMinute: 45+10 }
  SECOND_HALF: { start: 2026-06-26T20:12:57Z, end: 2026-06-26T21:04:04Z, lastMinute: 90+7 }

group: I
matchday: 3
stadium: Toronto Stadium
city: Toronto
kickoffUtc: 2026-06-26T19:00:00Z
stage: GROUP
