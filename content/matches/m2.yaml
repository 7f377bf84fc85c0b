homeTeamId: kor
awayTeamId: cze
status: FINISHED
homeScore: 2
awayScore: 1

events:
  - { minute: 59, type: GOAL, team: cze, player: 7, assist: 5, at: 2026-06-12T03:17:03Z }
  - { minute: 62, type: SUB, team: kor, player: 11, off: 10, at: 2026-06-12T03:20:42Z }
  - { minute: 63, type: SUB, team: cze, player: 9, off: 15, at: 2026-06-12T03:21:32Z }
  - { minute: 63, type: SUB, team: cze, player: 19, off: 10, at: 2026-06-12T03:21:32Z }
  - { minute: 63, type: SUB, team: cze, player: 18, off: 17, at: 2026-06-12T03:21:32Z }
  - { minute: 67, type: GOAL, team: kor, player: 6, assist: 19, at: 2026-06-12T03:25:35Z }
  - { minute: 69, type: SUB, team: kor, player: 18, off: 7, at: 2026-06-12T03:27:05Z }
  - { minute: 69, type: SUB, team: kor, player: 25, off: 13, at: 2026-06-12T03:27:05Z }
  - { minute: 80, type: GOAL, team: kor, player: 18, assist: 6, at: 2026-06-12T03:38:16Z }
  - { minute: 84, type: SUB, team: kor, player: 24, off: 6, at: 2026-06-12T03:42:08Z }
  - { minute: 84, type: SUB, team: kor, player: 16, off: 8, at: 2026-06-12T03:42:08Z }
  - { minute: 84, type: SUB, team: cze, player: 13, off: 24, at: 2026-06-12T03:42:47Z }
  - { minute: 90+6, type: YELLOW, team: kor, player: 3, at: 2026-06-12T03:54:26Z }

lineups:
  home: { formation: 3-4-3, starters: 1 2 4 13 22 3 6 8 10 19 7 }
  away: { formation: 5-2-3, starters: 1 4 5 6 7 20 17 22 24 10 15 }

stats:
  home:
    possession: 62
    shots: 15
    shotsOnTarget: 6
    corners: 4
    fouls: 9
    shotMinutes: 12 12 14 14 38 39 45+2 45+3 49 49 56 61 67 80 90+4
    cornerMinutes: 11 12 14 56
    foulMinutes: 19 28 34 41 47 62 76 85
  away:
    possession: 38
    shots: 7
    shotsOnTarget: 4
    corners: 5
    fouls: 16
    shotMinutes: 22 32 59 82 88 90+3 90+4
    cornerMinutes: 16 21 22 48 83
    foulMinutes: 8 16 23 29 37 40 43 53 63 70 74 74 83 90+1 90+2 90+5

periods:
  FIRST_HALF: { start: 2026-06-12T02:00:41Z, end: 2026-06-12T02:48:48Z, lastMinute: 45+4 }
  SECOND_HALF: { start: 2026-06-12T03:03:51Z, end: 2026-06-12T03:55:27Z, lastMinute: 90+7 }

group: A
matchday: 1
stadium: Guadalajara Stadium
city: Guadalajara
kickoffUtc: 2026-06-12T02:00:00Z
stage: GROUP
