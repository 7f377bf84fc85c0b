homeTeamId: bra
awayTeamId: hai
status: FINISHED
homeScore: 3
awayScore: 0

events:
  - { minute: 4, type: YELLOW, team: hai, player: 2, at: 2026-06-20T00:35:39Z }
  - { minute: 23, type: GOAL, team: bra, player: 9, at: 2026-06-20T00:55:20Z }
  - { minute: 36, type: GOAL, team: bra, player: 9, assist: 7, at: 2026-06-20T01:08:10Z }
  - { minute: 40, type: SUB, team: bra, player: 26, off: 11, at: 2026-06-20T01:12:27Z }
  - { minute: 45+3, type: GOAL, team: bra, player: 7, assist: 20, at: 2026-06-20T01:19:39Z }
  - { minute: 45+4, type: YELLOW, team: hai, player: 20, at: 2026-06-20T01:21:12Z }
  - { minute: 46, type: SUB, team: hai, player: 25, off: 2, at: 2026-06-20T01:39:06Z }
  - { minute: 46, type: SUB, team: hai, player: 18, off: 20, at: 2026-06-20T01:39:06Z }
  - { minute: 62, type: SUB, team: hai, player: 11, off: 21, at: 2026-06-20T01:57:25Z }
  - { minute: 64, type: SUB, team: bra, player: 19, off: 9, at: 2026-06-20T01:58:43Z }
  - { minute: 64, type: SUB, team: bra, player: 22, off: 20, at: 2026-06-20T01:58:43Z }
  - { minute: 65, type: YELLOW, team: bra, player: 16, at: 2026-06-20T01:59:45Z }
  - { minute: 71, type: SUB, team: hai, player: 16, off: 15, at: 2026-06-20T02:06:06Z }
  - { minute: 72, type: YELLOW, team: hai, player: 17, at: 2026-06-20T02:06:56Z }
  - { minute: 81, type: SUB, team: bra, player: 18, off: 7, at: 2026-06-20T02:15:50Z }
  - { minute: 81, type: SUB, team: bra, player: 2, off: 8, at: 2026-06-20T02:15:50Z }
  - { minute: 81, type: SUB, team: hai, player: 7, off: 10, at: 2026-06-20T02:16:22Z }

lineups:
  home: { formation: 4-3-3, starters: 1 3 4 13 16 5 8 20 7 9 11 }
  away: { formation: 5-4-1, starters: 1 2 4 5 8 22 10 17 15 20 21 }

stats:
  home:
    possession: 53
    shots: 7
    shotsOnTarget: 4
    corners: 4
    fouls: 13
    shotMinutes: 17 23 29 36 45+3 76 90+1
    cornerMinutes: 6 17 18 22
    foulMinutes: 2 9 14 31 41 45+2 53 61 73 74 82 90+5
  away:
    possession: 47
    shots: 7
    shotsOnTarget: 3
    corners: 4
    fouls: 14
    shotMinutes: 49 63 66 66 87 89 90+3
    cornerMinutes: 34 63 88 90+4
    foulMinutes: 11 39 49 67 75 77 79 84 86 86 90+2

periods:
  FIRST_HALF: { start: 2026-06-20T00:32:31Z, end: 2026-06-20T01:23:47Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-20T01:40:24Z, end: 2026-06-20T02:30:52Z, lastMinute: 90+6 }

group: C
matchday: 2
stadium: Philadelphia Stadium
city: Philadelphia
kickoffUtc: 2026-06-20T00:30:00Z
stage: GROUP
