team: rsa
player: 11
reason: Suspendido por su expulsión ante México
until: 2026-06-25T03:00:00Z
sample: true
status: OUT
updatedAt: 2026-06-11T21:30:00Z
