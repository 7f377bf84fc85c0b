homeTeamId: por
awayTeamId: cro
status: FINISHED
homeScore: 2
awayScore: 1

events:
  - { minute: 17, type: YELLOW, team: por, player: 3, at: 2026-07-02T23:16:11Z }
  - { minute: 46, type: SUB, team: cro, player: 20, off: 11, at: 2026-07-03T00:02:58Z }
  - { minute: 53, type: GOAL, team: cro, player: 14, at: 2026-07-03T00:12:52Z }
  - { minute: 59, type: YELLOW, team: cro, player: 10, at: 2026-07-03T00:19:04Z }
  - { minute: 62, type: SUB, team: por, player: 26, off: 18, at: 2026-07-03T00:21:37Z }
  - { minute: 62, type: SUB, team: por, player: 10, off: 23, at: 2026-07-03T00:21:37Z }
  - { minute: 62, type: SUB, team: por, player: 2, off: 8, at: 2026-07-03T00:21:37Z }
  - { minute: 62, type: SUB, team: por, player: 9, off: 20, at: 2026-07-03T00:21:37Z }
  - { minute: 68, type: PENALTY_GOAL, team: por, player: 7, at: 2026-07-03T00:27:13Z }
  - { minute: 68, type: SUB, team: cro, player: 15, off: 16, at: 2026-07-03T00:27:57Z }
  - { minute: 81, type: SUB, team: por, player: 21, off: 7, at: 2026-07-03T00:40:41Z }
  - { minute: 90+2, type: SUB, team: cro, player: 4, off: 13, at: 2026-07-03T00:51:17Z }
  - { minute: 90+4, type: GOAL, team: por, player: 9, assist: 17, at: 2026-07-03T00:53:17Z }
  - { minute: 90+6, type: SUB, team: cro, player: 9, off: 8, at: 2026-07-03T00:55:20Z }
  - { minute: 90+8, type: YELLOW, team: cro, player: 14, at: 2026-07-03T00:57:16Z }

lineups:
  home: { formation: 4-2-3-1, starters: 1 3 13 20 25 8 15 23 7 17 18 }
  away: { formation: 4-2-3-1, starters: 1 2 3 6 8 10 13 16 17 11 14 }

stats:
  home:
    possession: 59
    shots: 15
    shotsOnTarget: 3
    corners: 9
    fouls: 6
    shotMinutes: 4 4 4 7 13 16 24 34 45+1 58 68 87 90+1 90+4 90+12
    cornerMinutes: 7 16 24 34 40 41 64 87 90+1
    foulMinutes: 14 17 45+3 45+4 52
  away:
    possession: 41
    shots: 13
    shotsOnTarget: 6
    corners: 5
    fouls: 12
    shotMinutes: 3 10 28 48 49 53 59 75 75 76 77 88 90+9
    cornerMinutes: 49 59 76 77 90+9
    foulMinutes: 6 11 34 37 45+1 45+2 51 57 64 74

periods:
  FIRST_HALF: { start: 2026-07-02T23:00:02Z, end: 2026-07-02T23:49:13Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-07-03T00:05:08Z, end: 2026-07-03T01:09:02Z, lastMinute: 90+19 }

homeSlot: 2K
awaySlot: 2L
stadium: Toronto Stadium
city: Toronto
kickoffUtc: 2026-07-02T23:00:00Z
stage: R32
