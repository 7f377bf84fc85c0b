playerName: Jugador de ejemplo B
fromClub: Club de ejemplo Este
toClub: Club de ejemplo Oeste
feeText: Cesión por una temporada
sample: true
date: 2026-06-20
status: AGREED
