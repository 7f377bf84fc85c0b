homeTeamId: ksa
awayTeamId: uru
status: FINISHED
homeScore: 1
awayScore: 1

events:
  - { minute: 41, type: GOAL, team: ksa, player: 4, at: 2026-06-15T22:44:02Z }
  - { minute: 44, type: YELLOW, team: ksa, player: 4, at: 2026-06-15T22:47:16Z }
  - { minute: 46, type: SUB, team: uru, player: 14, off: 9, at: 2026-06-15T23:09:58Z }
  - { minute: 46, type: SUB, team: uru, player: 25, off: 17, at: 2026-06-15T23:09:58Z }
  - { minute: 63, type: SUB, team: ksa, player: 6, off: 7, at: 2026-06-15T23:28:31Z }
  - { minute: 72, type: SUB, team: uru, player: 7, off: 5, at: 2026-06-15T23:36:59Z }
  - { minute: 80, type: GOAL, team: uru, player: 20, at: 2026-06-15T23:45:20Z }
  - { minute: 81, type: SUB, team: uru, player: 18, off: 20, at: 2026-06-15T23:46:05Z }
  - { minute: 81, type: SUB, team: ksa, player: 13, off: 26, at: 2026-06-15T23:46:26Z }
  - { minute: 90, type: SUB, team: uru, player: 19, off: 21, at: 2026-06-15T23:55:32Z }
  - { minute: 90+2, type: SUB, team: ksa, player: 19, off: 24, at: 2026-06-15T23:57:35Z }
  - { minute: 90+2, type: SUB, team: ksa, player: 18, off: 9, at: 2026-06-15T23:57:35Z }
  - { minute: 90+2, type: SUB, team: ksa, player: 3, off: 12, at: 2026-06-15T23:57:35Z }

lineups:
  home: { formation: 4-4-2, starters: 21 4 5 12 24 26 7 15 23 9 10 }
  away: { formation: 4-4-2, starters: 23 3 13 16 17 5 6 8 20 9 21 }

stats:
  home:
    possession: 30
    shots: 7
    shotsOnTarget: 3
    corners: 4
    fouls: 11
    shotMinutes: 18 38 39 41 41 87 87
    cornerMinutes: 22 38 38 40
    foulMinutes: 19 20 28 31 66 68 72 76 85 90+1
  away:
    possession: 70
    shots: 27
    shotsOnTarget: 10
    corners: 14
    fouls: 6
    shotMinutes: 5 5 21 45 45+1 46 50 53 54 59 60 60 67 67 79 80 80 82 83 83 90+1 90+3 90+3 90+5 90+6 90+6 90+8
    cornerMinutes: 5 45+1 50 53 73 73 83 90 90+3 90+3 90+5 90+7 90+7 90+8
    foulMinutes: 6 30 31 34 36 74

periods:
  FIRST_HALF: { start: 2026-06-15T22:03:59Z, end: 2026-06-15T22:53:13Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-15T23:10:54Z, end: 2026-06-16T00:03:56Z, lastMinute: 90+9 }

group: H
matchday: 1
stadium: Miami Stadium
city: Miami
kickoffUtc: 2026-06-15T22:00:00Z
stage: GROUP
