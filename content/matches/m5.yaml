homeTeamId: hai
awayTeamId: sco
status: FINISHED
homeScore: 0
awayScore: 1

events:
  - { minute: 28, type: GOAL, team: sco, player: 7, at: 2026-06-14T01:30:26Z }
  - { minute: 39, type: YELLOW, team: hai, player: 10, at: 2026-06-14T01:40:35Z }
  - { minute: 46, type: YELLOW, team: sco, player: 2, at: 2026-06-14T02:09:37Z }
  - { minute: 61, type: SUB, team: hai, player: 21, off: 11, at: 2026-06-14T02:24:53Z }
  - { minute: 75, type: SUB, team: sco, player: 9, off: 10, at: 2026-06-14T02:38:37Z }
  - { minute: 75, type: SUB, team: sco, player: 11, off: 17, at: 2026-06-14T02:38:37Z }
  - { minute: 75, type: SUB, team: sco, player: 22, off: 2, at: 2026-06-14T02:38:37Z }
  - { minute: 75, type: SUB, team: hai, player: 16, off: 18, at: 2026-06-14T02:39:01Z }
  - { minute: 82, type: SUB, team: sco, player: 25, off: 7, at: 2026-06-14T02:46:05Z }
  - { minute: 82, type: SUB, team: sco, player: 23, off: 20, at: 2026-06-14T02:46:05Z }
  - { minute: 85, type: SUB, team: hai, player: 19, off: 15, at: 2026-06-14T02:48:46Z }
  - { minute: 90+1, type: YELLOW, team: sco, player: 25, at: 2026-06-14T02:54:45Z }
  - { minute: 90+5, type: YELLOW, team: sco, player: 23, at: 2026-06-14T02:58:16Z }

lineups:
  home: { formation: 4-4-2, starters: 1 2 4 5 8 10 17 11 15 18 20 }
  away: { formation: 4-4-2, starters: 1 2 3 5 13 4 7 19 10 17 20 }

stats:
  home:
    possession: 56
    shots: 15
    shotsOnTarget: 2
    corners: 4
    fouls: 23
    shotMinutes: 5 11 13 33 34 34 36 42 73 78 78 79 85 90+4 90+7
    cornerMinutes: 53 77 79 81
    foulMinutes: 3 7 9 15 19 23 27 30 36 39 45+1 45+3 48 49 51 55 57 62 64 67 70 88
  away:
    possession: 44
    shots: 9
    shotsOnTarget: 2
    corners: 3
    fouls: 21
    shotMinutes: 3 4 7 17 28 28 32 55 73
    cornerMinutes: 56 56 60
    foulMinutes: 4 11 13 16 33 35 44 45+2 45+2 47 51 56 60 74 82 83 90 90+3

periods:
  FIRST_HALF: { start: 2026-06-14T01:02:33Z, end: 2026-06-14T01:51:51Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-14T02:09:09Z, end: 2026-06-14T03:02:14Z, lastMinute: 90+9 }

group: C
matchday: 1
stadium: Boston Stadium
city: Boston
kickoffUtc: 2026-06-14T01:00:00Z
stage: GROUP
