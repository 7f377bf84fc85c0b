name: Croatia
coach: Zlatko Dalic
flag: hr

squad:
  GK:
    1: Dominik Livaković
    12: Ivor Pandur
    23: Dominik Kotarski
  DF:
    2: Josip Stanišić
    3: Marin Pongračić
    4: Joško Gvardiol
    5: Duje Ćaleta-Car
    6: Josip Šutalo
    18: Kristijan Jakić
    22: Luka Vušković
    25: Martin Erlić
  MF:
    7: Nikola Moro
    8: Mateo Kovačić
    10: Luka Modrić
    13: Nikola Vlašić
    15: Mario Pašalić
    16: Martin Baturina
    17: Petar Sučić
    19: Toni Fruk
    21: Luka Sučić
  FW:
    9: Andrej Kramarić
    11: Ante Budimir
    14: Ivan Perišić
    20: Igor Matanović
    24: Marco Pašalić
    26: Petar Musa

worldRanking: 11
order: 2
group: L
