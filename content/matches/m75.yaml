homeTeamId: ned
awayTeamId: mar
status: FINISHED
homeScore: 1
awayScore: 1
homePens: 2
awayPens: 3

events:
  - { minute: 47, type: YELLOW, team: mar, player: 14, at: 2026-06-30T02:08:15Z }
  - { minute: 71, type: SUB, team: ned, player: 20, off: 5, at: 2026-06-30T02:32:26Z }
  - { minute: 71, type: SUB, team: ned, player: 9, off: 19, at: 2026-06-30T02:32:26Z }
  - { minute: 72, type: GOAL, team: ned, player: 11, assist: 24, at: 2026-06-30T02:33:26Z }
  - { minute: 75, type: SUB, team: mar, player: 26, off: 18, at: 2026-06-30T02:36:58Z }
  - { minute: 79, type: SUB, team: mar, player: 16, off: 10, at: 2026-06-30T02:40:33Z }
  - { minute: 79, type: SUB, team: mar, player: 15, off: 6, at: 2026-06-30T02:40:33Z }
  - { minute: 86, type: SUB, team: mar, player: 9, off: 8, at: 2026-06-30T02:47:58Z }
  - { minute: 86, type: SUB, team: mar, player: 7, off: 23, at: 2026-06-30T02:47:58Z }
  - { minute: 86, type: SUB, team: ned, player: 26, off: 8, at: 2026-06-30T02:47:59Z }
  - { minute: 86, type: SUB, team: ned, player: 25, off: 15, at: 2026-06-30T02:47:59Z }
  - { minute: 90+1, type: GOAL, team: mar, player: 14, assist: 7, at: 2026-06-30T02:52:09Z }
  - { minute: 110, type: SUB, team: ned, player: 3, off: 21, at: 2026-06-30T03:27:17Z }
  - { minute: 113, type: SUB, team: ned, player: 7, off: 11, at: 2026-06-30T03:30:03Z }

shootout:
  - { team: ned, player: 20, scored: yes, at: 2026-06-30T03:44:57Z }
  - { team: mar, player: 24, scored: no, at: 2026-06-30T03:45:52Z }
  - { team: ned, player: 7, scored: no, at: 2026-06-30T03:46:34Z }
  - { team: mar, player: 9, scored: yes, at: 2026-06-30T03:47:24Z }
  - { team: ned, player: 9, scored: yes, at: 2026-06-30T03:48:31Z }
  - { team: mar, player: 7, scored: yes, at: 2026-06-30T03:49:17Z }
  - { team: ned, player: 26, scored: no, at: 2026-06-30T03:50:09Z }
  - { team: mar, player: 2, scored: no, at: 2026-06-30T03:50:54Z }
  - { team: ned, player: 24, scored: no, at: 2026-06-30T03:52:07Z }
  - { team: mar, player: 11, scored: yes, at: 2026-06-30T03:53:04Z }

lineups:
  home: { formation: 3-4-3, starters: 1 4 5 6 15 22 8 21 11 19 24 }
  away: { formation: 4-2-3-1, starters: 1 2 3 14 18 6 8 11 23 24 10 }

stats:
  home:
    possession: 34
    shots: 6
    shotsOnTarget: 2
    corners: 5
    fouls: 18
    shotMinutes: 7 37 44 48 59 72
    cornerMinutes: 3 37 38 45 88
    foulMinutes: 4 7 14 41 45 45+5 53 59 75 77 84 90+5 93 95 102 107 114 118
  away:
    possession: 66
    shots: 11
    shotsOnTarget: 5
    corners: 8
    fouls: 15
    shotMinutes: 20 20 21 45+3 48 52 55 58 78 90+1 96
    cornerMinutes: 20 21 61 62 62 63 78 97
    foulMinutes: 10 11 27 29 31 65 85 90+3 90+6 92 97 105 110 112

periods:
  FIRST_HALF: { start: 2026-06-30T01:00:00Z, end: 2026-06-30T01:51:13Z, lastMinute: 45+7 }
  SECOND_HALF: { start: 2026-06-30T02:07:03Z, end: 2026-06-30T02:59:10Z, lastMinute: 90+8 }
  EXTRA_FIRST: { start: 2026-06-30T03:03:28Z, end: 2026-06-30T03:18:50Z, lastMinute: 105+1 }
  EXTRA_SECOND: { start: 2026-06-30T03:22:20Z, end: 2026-06-30T03:39:07Z, lastMinute: 120+2 }
  PENALTIES: { start: 2026-06-30T03:44:13Z, end: 2026-06-30T03:53:15Z }

homeSlot: 1F
awaySlot: 2C
stadium: Monterrey Stadium
city: Monterrey
kickoffUtc: 2026-06-30T01:00:00Z
stage: R32
