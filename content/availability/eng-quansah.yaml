team: eng
player: 26
reason: Suspendido por su expulsión ante México
until: 2026-07-12T00:00:00Z
sample: true
status: OUT
updatedAt: 2026-07-06T03:30:00Z
