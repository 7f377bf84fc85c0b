homeTeamId: tun
awayTeamId: ned
status: FINISHED
homeScore: 1
awayScore: 3

events:
  - { minute: 3, type: OWN_GOAL, team: tun, player: 17, at: 2026-06-25T23:02:23Z }
  - { minute: 7, type: GOAL, team: ned, player: 19, assist: 4, at: 2026-06-25T23:06:25Z }
  - { minute: 54, type: GOAL, team: tun, player: 9, assist: 10, at: 2026-06-26T00:12:43Z }
  - { minute: 62, type: GOAL, team: ned, player: 6, assist: 14, at: 2026-06-26T00:20:33Z }
  - { minute: 67, type: SUB, team: tun, player: 15, off: 13, at: 2026-06-26T00:25:58Z }
  - { minute: 67, type: SUB, team: tun, player: 7, off: 25, at: 2026-06-26T00:25:58Z }
  - { minute: 67, type: SUB, team: tun, player: 12, off: 21, at: 2026-06-26T00:25:58Z }
  - { minute: 72, type: SUB, team: ned, player: 20, off: 21, at: 2026-06-26T00:30:21Z }
  - { minute: 72, type: SUB, team: ned, player: 7, off: 14, at: 2026-06-26T00:30:21Z }
  - { minute: 72, type: SUB, team: ned, player: 24, off: 18, at: 2026-06-26T00:30:21Z }
  - { minute: 75, type: SUB, team: tun, player: 19, off: 11, at: 2026-06-26T00:33:29Z }
  - { minute: 77, type: SUB, team: ned, player: 10, off: 19, at: 2026-06-26T00:35:53Z }
  - { minute: 84, type: SUB, team: ned, player: 17, off: 11, at: 2026-06-26T00:42:22Z }
  - { minute: 90, type: SUB, team: tun, player: 26, off: 9, at: 2026-06-26T00:48:33Z }

lineups:
  home: { formation: 5-4-1, starters: 16 2 3 20 21 10 11 13 17 25 9 }
  away: { formation: 4-1-2-3, starters: 1 4 5 6 22 8 14 21 11 18 19 }

stats:
  home:
    possession: 30
    shots: 10
    shotsOnTarget: 4
    corners: 4
    fouls: 11
    shotMinutes: 2 9 12 32 54 65 76 77 90 90+4
    cornerMinutes: 12 54 77 90+4
    foulMinutes: 6 9 16 30 37 59 64 78 79 79 84
  away:
    possession: 70
    shots: 20
    shotsOnTarget: 7
    corners: 6
    fouls: 10
    shotMinutes: 7 11 17 19 28 29 30 30 31 39 42 44 51 61 62 66 66 68 78 80
    cornerMinutes: 20 28 31 57 62 86
    foulMinutes: 23 27 31 34 49 51 59 74 74 83

periods:
  FIRST_HALF: { start: 2026-06-25T23:00:01Z, end: 2026-06-25T23:48:09Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-06-26T00:04:17Z, end: 2026-06-26T00:54:25Z, lastMinute: 90+6 }

group: F
matchday: 3
stadium: Kansas City Stadium
city: Kansas City
kickoffUtc: 2026-06-25T23:00:00Z
stage: GROUP
