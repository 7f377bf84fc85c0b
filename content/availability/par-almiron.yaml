team: par
player: 10
reason: Suspendido por su expulsión ante Turquía
until: 2026-06-26T04:30:00Z
sample: true
status: OUT
updatedAt: 2026-06-20T05:30:00Z
