homeTeamId: rsa
awayTeamId: kor
status: FINISHED
homeScore: 1
awayScore: 0

events:
  - { minute: 46, type: SUB, team: kor, player: 7, off: 11, at: 2026-06-25T02:04:33Z }
  - { minute: 46, type: SUB, team: kor, player: 24, off: 8, at: 2026-06-25T02:04:33Z }
  - { minute: 46, type: SUB, team: kor, player: 23, off: 13, at: 2026-06-25T02:04:33Z }
  - { minute: 62, type: SUB, team: rsa, player: 8, off: 7, at: 2026-06-25T02:22:18Z }
  - { minute: 63, type: GOAL, team: rsa, player: 12, assist: 8, at: 2026-06-25T02:23:03Z }
  - { minute: 65, type: SUB, team: kor, player: 16, off: 4, at: 2026-06-25T02:25:34Z }
  - { minute: 72, type: YELLOW, team: rsa, player: 6, at: 2026-06-25T02:32:35Z }
  - { minute: 74, type: SUB, team: kor, player: 9, off: 18, at: 2026-06-25T02:34:26Z }
  - { minute: 75, type: SUB, team: rsa, player: 15, off: 12, at: 2026-06-25T02:35:25Z }
  - { minute: 78, type: YELLOW, team: kor, player: 9, at: 2026-06-25T02:38:44Z }
  - { minute: 80, type: SUB, team: rsa, player: 23, off: 10, at: 2026-06-25T02:40:11Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 6 14 20 21 5 13 7 10 12 17 }
  away: { formation: 3-4-3, starters: 1 2 4 13 22 3 6 8 11 19 18 }

stats:
  home:
    possession: 33
    shots: 13
    shotsOnTarget: 4
    corners: 4
    fouls: 7
    shotMinutes: 6 14 19 20 30 30 39 42 43 45+5 51 51 63
    cornerMinutes: 6 7 20 45+4
    foulMinutes: 34 36 54 59 76 83
  away:
    possession: 67
    shots: 8
    shotsOnTarget: 3
    corners: 6
    fouls: 9
    shotMinutes: 2 7 8 34 60 86 88 90+3
    cornerMinutes: 2 27 76 85 86 90+3
    foulMinutes: 3 15 40 41 65 69 78 87

periods:
  FIRST_HALF: { start: 2026-06-25T01:00:23Z, end: 2026-06-25T01:49:37Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-25T02:05:44Z, end: 2026-06-25T02:56:52Z, lastMinute: 90+7 }

group: A
matchday: 3
stadium: Monterrey Stadium
city: Monterrey
kickoffUtc: 2026-06-25T01:00:00Z
stage: GROUP
