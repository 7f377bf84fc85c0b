homeTeamId: sco
awayTeamId: bra
status: FINISHED
homeScore: 0
awayScore: 3

events:
  - { minute: 7, type: GOAL, team: bra, player: 7, assist: 26, at: 2026-06-24T22:07:57Z }
  - { minute: 45+3, type: GOAL, team: bra, player: 7, assist: 8, at: 2026-06-24T22:48:58Z }
  - { minute: 46, type: SUB, team: sco, player: 6, off: 3, at: 2026-06-24T23:09:35Z }
  - { minute: 60, type: GOAL, team: bra, player: 9, assist: 8, at: 2026-06-24T23:25:06Z }
  - { minute: 62, type: YELLOW, team: bra, player: 13, at: 2026-06-24T23:27:04Z }
  - { minute: 66, type: SUB, team: bra, player: 17, off: 5, at: 2026-06-24T23:30:11Z }
  - { minute: 66, type: SUB, team: bra, player: 22, off: 20, at: 2026-06-24T23:30:11Z }
  - { minute: 76, type: SUB, team: bra, player: 10, off: 9, at: 2026-06-24T23:40:44Z }
  - { minute: 81, type: SUB, team: sco, player: 24, off: 22, at: 2026-06-24T23:45:40Z }
  - { minute: 81, type: SUB, team: sco, player: 11, off: 17, at: 2026-06-24T23:45:40Z }
  - { minute: 82, type: SUB, team: bra, player: 19, off: 26, at: 2026-06-24T23:46:19Z }
  - { minute: 82, type: SUB, team: bra, player: 6, off: 16, at: 2026-06-24T23:46:19Z }
  - { minute: 82, type: YELLOW, team: bra, player: 17, at: 2026-06-24T23:46:55Z }
  - { minute: 89, type: YELLOW, team: sco, player: 11, at: 2026-06-24T23:53:54Z }
  - { minute: 90+1, type: SUB, team: sco, player: 25, off: 7, at: 2026-06-24T23:55:43Z }
  - { minute: 90+1, type: SUB, team: sco, player: 10, off: 20, at: 2026-06-24T23:55:43Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 3 13 22 26 4 7 19 23 17 20 }
  away: { formation: 4-3-3, starters: 1 3 4 13 16 5 8 20 7 9 26 }

stats:
  home:
    possession: 46
    shots: 14
    shotsOnTarget: 5
    corners: 7
    fouls: 10
    shotMinutes: 33 36 45+2 45+6 49 64 64 72 72 76 83 84 89 90+6
    cornerMinutes: 29 32 33 64 75 76 90+6
    foulMinutes: 33 35 45+2 50 56 57 60 87 90+2
  away:
    possession: 54
    shots: 21
    shotsOnTarget: 9
    corners: 6
    fouls: 11
    shotMinutes: 7 7 11 12 20 38 42 45 45+3 45+6 45+7 51 54 59 59 60 79 81 86 90 90+6
    cornerMinutes: 19 45 45+7 79 86 86
    foulMinutes: 22 45+5 71 78 79 80 90+1 90+5 90+6

periods:
  FIRST_HALF: { start: 2026-06-24T22:01:10Z, end: 2026-06-24T22:52:50Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-24T23:10:10Z, end: 2026-06-25T00:01:32Z, lastMinute: 90+7 }

group: C
matchday: 3
stadium: Miami Stadium
city: Miami
kickoffUtc: 2026-06-24T22:00:00Z
stage: GROUP
