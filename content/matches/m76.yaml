homeTeamId: bra
awayTeamId: jpn
status: FINISHED
homeScore: 2
awayScore: 1

events:
  - { minute: 12, type: YELLOW, team: jpn, player: 24, at: 2026-06-29T17:11:26Z }
  - { minute: 14, type: YELLOW, team: bra, player: 5, at: 2026-06-29T17:14:05Z }
  - { minute: 29, type: GOAL, team: jpn, player: 24, at: 2026-06-29T17:28:57Z }
  - { minute: 45, type: YELLOW, team: jpn, player: 15, at: 2026-06-29T17:44:37Z }
  - { minute: 46, type: SUB, team: bra, player: 19, off: 20, at: 2026-06-29T18:05:39Z }
  - { minute: 48, type: YELLOW, team: bra, player: 13, at: 2026-06-29T18:09:16Z }
  - { minute: 56, type: GOAL, team: bra, player: 5, assist: 3, at: 2026-06-29T18:16:51Z }
  - { minute: 65, type: SUB, team: bra, player: 22, off: 9, at: 2026-06-29T18:26:47Z }
  - { minute: 66, type: SUB, team: jpn, player: 25, off: 13, at: 2026-06-29T18:27:01Z }
  - { minute: 66, type: SUB, team: jpn, player: 2, off: 10, at: 2026-06-29T18:27:01Z }
  - { minute: 78, type: SUB, team: jpn, player: 6, off: 14, at: 2026-06-29T18:38:53Z }
  - { minute: 78, type: SUB, team: jpn, player: 7, off: 15, at: 2026-06-29T18:38:53Z }
  - { minute: 84, type: YELLOW, team: jpn, player: 25, at: 2026-06-29T18:44:52Z }
  - { minute: 90+1, type: SUB, team: bra, player: 17, off: 5, at: 2026-06-29T18:52:44Z }
  - { minute: 90+5, type: GOAL, team: bra, player: 22, assist: 8, at: 2026-06-29T18:56:46Z }
  - { minute: 90+7, type: SUB, team: jpn, player: 19, off: 11, at: 2026-06-29T18:58:06Z }
  - { minute: 90+7, type: SUB, team: bra, player: 18, off: 8, at: 2026-06-29T18:58:24Z }

lineups:
  home: { formation: 4-1-2-3, starters: 1 3 4 13 16 5 8 20 7 9 26 }
  away: { formation: 3-4-3, starters: 1 3 21 22 10 11 13 14 15 24 18 }

stats:
  home:
    possession: 67
    shots: 19
    shotsOnTarget: 7
    corners: 6
    fouls: 4
    shotMinutes: 2 10 14 14 34 35 38 45+1 52 53 54 56 58 58 74 77 89 90+4 90+5
    cornerMinutes: 3 14 74 85 89 90+4
    foulMinutes: 49 72
  away:
    possession: 33
    shots: 5
    shotsOnTarget: 2
    corners: 2
    fouls: 13
    shotMinutes: 16 27 29 45 64
    cornerMinutes: 17 27
    foulMinutes: 1 6 18 32 47 60 88 90 90+9 90+10

periods:
  FIRST_HALF: { start: 2026-06-29T17:00:10Z, end: 2026-06-29T17:49:12Z, lastMinute: 45+5 }
  SECOND_HALF: { start: 2026-06-29T18:06:46Z, end: 2026-06-29T19:02:30Z, lastMinute: 90+11 }

homeSlot: 1C
awaySlot: 2F
stadium: Houston Stadium
city: Houston
kickoffUtc: 2026-06-29T17:00:00Z
stage: R32
