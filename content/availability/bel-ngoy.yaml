team: bel
player: 25
reason: Suspendido por su expulsión ante Irán
until: 2026-06-27T05:30:00Z
sample: true
status: OUT
updatedAt: 2026-06-21T21:30:00Z
