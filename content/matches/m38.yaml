homeTeamId: esp
awayTeamId: ksa
status: FINISHED
homeScore: 4
awayScore: 0

events:
  - { minute: 10, type: GOAL, team: esp, player: 19, assist: 21, at: 2026-06-21T16:10:45Z }
  - { minute: 21, type: GOAL, team: esp, player: 21, assist: 14, at: 2026-06-21T16:21:23Z }
  - { minute: 24, type: GOAL, team: esp, player: 21, assist: 10, at: 2026-06-21T16:23:49Z }
  - { minute: 30, type: YELLOW, team: ksa, player: 10, at: 2026-06-21T16:30:05Z }
  - { minute: 46, type: SUB, team: esp, player: 11, off: 19, at: 2026-06-21T17:05:00Z }
  - { minute: 46, type: SUB, team: esp, player: 7, off: 21, at: 2026-06-21T17:05:00Z }
  - { minute: 46, type: SUB, team: ksa, player: 19, off: 7, at: 2026-06-21T17:05:14Z }
  - { minute: 46, type: SUB, team: ksa, player: 23, off: 15, at: 2026-06-21T17:05:14Z }
  - { minute: 49, type: OWN_GOAL, team: ksa, player: 5, at: 2026-06-21T17:11:10Z }
  - { minute: 60, type: YELLOW, team: ksa, player: 23, at: 2026-06-21T17:22:09Z }
  - { minute: 60, type: SUB, team: ksa, player: 26, off: 9, at: 2026-06-21T17:22:50Z }
  - { minute: 60, type: SUB, team: ksa, player: 18, off: 4, at: 2026-06-21T17:22:50Z }
  - { minute: 61, type: SUB, team: esp, player: 6, off: 10, at: 2026-06-21T17:23:42Z }
  - { minute: 61, type: SUB, team: esp, player: 17, off: 15, at: 2026-06-21T17:23:42Z }
  - { minute: 70, type: SUB, team: esp, player: 8, off: 20, at: 2026-06-21T17:32:56Z }
  - { minute: 90, type: SUB, team: ksa, player: 17, off: 6, at: 2026-06-21T17:52:30Z }

lineups:
  home: { formation: 4-1-2-3, starters: 23 12 14 22 24 15 16 20 10 19 21 }
  away: { formation: 5-4-1, starters: 21 3 4 5 12 24 6 7 15 9 10 }

stats:
  home:
    possession: 68
    shots: 22
    shotsOnTarget: 8
    corners: 6
    fouls: 10
    shotMinutes: 2 4 8 10 10 13 15 17 21 21 24 30 36 36 37 42 45+1 49 53 53 65 90+8
    cornerMinutes: 3 8 21 45+3 49 68
    foulMinutes: 16 41 45+5 53 54 62 62 82 83 84
  away:
    possession: 32
    shots: 3
    shotsOnTarget: 2
    corners: 1
    fouls: 2
    shotMinutes: 35 45+4 81
    cornerMinutes: 45
    foulMinutes: 9

periods:
  FIRST_HALF: { start: 2026-06-21T16:00:47Z, end: 2026-06-21T16:50:55Z, lastMinute: 45+6 }
  SECOND_HALF: { start: 2026-06-21T17:08:04Z, end: 2026-06-21T18:01:17Z, lastMinute: 90+9 }

group: H
matchday: 2
stadium: Atlanta Stadium
city: Atlanta
kickoffUtc: 2026-06-21T16:00:00Z
stage: GROUP
