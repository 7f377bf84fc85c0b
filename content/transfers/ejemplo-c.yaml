playerName: Jugador de ejemplo C
fromClub: Club de ejemplo Sur
toClub: Club de ejemplo Este
sample: true
date: 2026-06-23
status: RUMOUR
