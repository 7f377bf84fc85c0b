name: Haiti
coach: Sebastien Migne
flag: ht

squad:
  GK:
    1: Johny Placide
    12: Alexandre Pierre
    23: Josué Duverger
  DF:
    2: Carlens Arcus
    3: Keeto Thermoncy
    4: Ricardo Adé
    5: Hannes Delcroix
    8: Martin Expérience
    13: Duke Lacroix
    14: Garven Metusala
    22: Jean-Kévin Duverne
    24: Wilguens Paugain
  MF:
    6: Carl Sainté
    10: Jean-Ricner Bellegarde
    17: Danley Jean Jacques
    25: Dominique Simon
    26: Woodensky Pierre
  FW:
    7: Derrick Etienne Jr.
    9: Duckens Nazon
    11: Louicius Deedson
    15: Ruben Providence
    16: Lenny Joseph
    18: Wilson Isidor
    19: Yassin Fortuné
    20: Frantzdy Pierrot
    21: Josué Casimir

worldRanking: 83
order: 3
group: C
