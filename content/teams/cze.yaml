name: Czech Republic
coach: Miroslav Koubek
flag: cz

squad:
  GK:
    1: Matěj Kovář
    16: Jindřich Staněk
    23: Lukáš Horníček
  DF:
    2: David Zima
    3: Tomáš Holeš
    4: Robin Hranáč
    5: Vladimír Coufal
    6: Štěpán Chaloupek
    7: Ladislav Krejčí
    14: David Jurásek
    20: Jaroslav Zelený
    21: David Douděra
  MF:
    8: Vladimír Darida
    12: Lukáš Červ
    17: Lukáš Provod
    18: Michal Sadílek
    22: Tomáš Souček
    24: Alexandr Sojka
    25: Hugo Sochůrek
  FW:
    9: Adam Hložek
    10: Patrik Schick
    11: Jan Kuchta
    13: Mojmír Chytil
    15: Pavel Šulc
    19: Tomáš Chorý
    26: Denis Višinský

worldRanking: 40
order: 4
group: A
