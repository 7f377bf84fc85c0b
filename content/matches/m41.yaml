homeTeamId: nor
awayTeamId: sen
status: FINISHED
homeScore: 3
awayScore: 2

events:
  - { minute: 13, type: SUB, team: nor, player: 16, off: 26, at: 2026-06-23T00:12:08Z }
  - { minute: 43, type: GOAL, team: nor, player: 16, at: 2026-06-23T00:42:45Z }
  - { minute: 46, type: SUB, team: nor, player: 6, off: 14, at: 2026-06-23T01:03:08Z }
  - { minute: 48, type: GOAL, team: nor, player: 9, assist: 10, at: 2026-06-23T01:06:49Z }
  - { minute: 53, type: GOAL, team: sen, player: 18, assist: 10, at: 2026-06-23T01:11:58Z }
  - { minute: 54, type: SUB, team: sen, player: 20, off: 26, at: 2026-06-23T01:12:56Z }
  - { minute: 54, type: SUB, team: sen, player: 14, off: 25, at: 2026-06-23T01:12:56Z }
  - { minute: 58, type: GOAL, team: nor, player: 9, assist: 6, at: 2026-06-23T01:16:25Z }
  - { minute: 63, type: SUB, team: sen, player: 23, off: 16, at: 2026-06-23T01:21:37Z }
  - { minute: 63, type: SUB, team: sen, player: 6, off: 8, at: 2026-06-23T01:21:37Z }
  - { minute: 71, type: SUB, team: nor, player: 21, off: 20, at: 2026-06-23T01:30:10Z }
  - { minute: 72, type: SUB, team: sen, player: 17, off: 3, at: 2026-06-23T01:30:48Z }
  - { minute: 84, type: SUB, team: nor, player: 4, off: 17, at: 2026-06-23T01:42:45Z }
  - { minute: 84, type: SUB, team: nor, player: 22, off: 7, at: 2026-06-23T01:42:45Z }
  - { minute: 90+3, type: GOAL, team: sen, player: 18, assist: 11, at: 2026-06-23T01:51:34Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 3 5 17 8 10 14 7 9 20 26 }
  away: { formation: 4-3-3, starters: 16 3 15 19 25 5 8 26 10 11 18 }

stats:
  home:
    possession: 44
    shots: 13
    shotsOnTarget: 7
    corners: 5
    fouls: 13
    shotMinutes: 2 3 14 37 42 43 45+4 45+4 48 58 58 88 90
    cornerMinutes: 2 2 3 4 90+1
    foulMinutes: 9 20 21 27 37 40 46 76 86 88 90+1 90+4 90+8
  away:
    possession: 56
    shots: 16
    shotsOnTarget: 4
    corners: 4
    fouls: 5
    shotMinutes: 8 17 27 39 41 45+1 52 53 56 74 81 83 90+2 90+3 90+9 90+9
    cornerMinutes: 17 66 90+7 90+9
    foulMinutes: 7 64 79 85 90+7

periods:
  FIRST_HALF: { start: 2026-06-23T00:00:05Z, end: 2026-06-23T00:49:18Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-23T01:04:18Z, end: 2026-06-23T01:59:25Z, lastMinute: 90+11 }

group: I
matchday: 2
stadium: New York/New Jersey Stadium
city: New Jersey
kickoffUtc: 2026-06-23T00:00:00Z
stage: GROUP
