team: mex
player: 12
playerName: Carlos Acevedo
reason: Texto de ejemplo. Aquí cuenta el periódico la lesión
expectedReturnMatchId: m53
sample: true
status: DOUBTFUL
updatedAt: 2026-06-23T18:00:00Z
