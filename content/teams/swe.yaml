name: Sweden
coach: Graham Potter
flag: se

squad:
  GK:
    1: Jacob Widell Zetterström
    12: Viktor Johansson
    23: Kristoffer Nordfeldt
  DF:
    2: Gustaf Lagerbielke
    3: Victor Lindelöf
    4: Isak Hien
    5: Gabriel Gudmundsson
    6: Herman Johansson
    8: Daniel Svensson
    14: Hjalmar Ekdal
    15: Carl Starfelt
    20: Eric Smith
    21: Alexander Bernhardsson
    24: Elliot Stroud
  MF:
    7: Lucas Bergvall
    10: Benjamin Nygren
    13: Ken Sema
    16: Jesper Karlström
    18: Yasin Ayari
    19: Mattias Svanberg
    22: Besfort Zeneli
  FW:
    9: Alexander Isak
    11: Anthony Elanga
    17: Viktor Gyökeres
    25: Gustaf Nilsson
    26: Taha Ali

worldRanking: 38
order: 3
group: F
