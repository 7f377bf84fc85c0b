team: mex
player: 3
reason: Suspendido por su expulsión ante Sudáfrica
expectedReturnMatchId: m53
until: 2026-06-19T03:30:00Z
sample: true
status: OUT
updatedAt: 2026-06-11T21:30:00Z
