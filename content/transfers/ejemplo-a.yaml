playerName: Jugador de ejemplo A
fromClub: Club de ejemplo Norte
toClub: Club de ejemplo Sur
feeText: 10 millones de euros
sample: true
date: 2026-06-10
status: OFFICIAL
