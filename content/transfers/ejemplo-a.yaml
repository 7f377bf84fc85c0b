playerName: Jugador de ejemplo A
fromClub: Club de ejemplo Norte
toClub: Club de ejemplo Sur
feeText: 10 millones de euros
sample: true
status: OFFICIAL
date: 2026-06-10
