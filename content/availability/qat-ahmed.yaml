team: qat
player: 14
reason: Suspendido por su expulsión ante Canadá
until: 2026-06-24T21:00:00Z
sample: true
status: OUT
updatedAt: 2026-06-19T00:30:00Z
