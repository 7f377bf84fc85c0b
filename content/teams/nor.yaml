name: Norway
coach: Stale Solbakken
flag: no

squad:
  GK:
    1: Ørjan Nyland
    12: Sander Tangvik
    13: Egil Selvik
  DF:
    3: Kristoffer Ajer
    4: Leo Østigård
    5: David Møller Wolfe
    15: Fredrik André Bjørkan
    16: Marcus Holmgren Pedersen
    17: Torbjørn Heggem
    24: Sondre Langås
    25: Henrik Falchener
  MF:
    2: Morten Thorsby
    6: Patrick Berg
    8: Sander Berge
    10: Martin Ødegaard
    14: Fredrik Aursnes
    18: Kristian Thorstvedt
    19: Thelo Aasgaard
    21: Andreas Schjelderup
    22: Oscar Bobb
    23: Jens Petter Hauge
  FW:
    7: Alexander Sørloth
    9: Erling Haaland
    11: Jørgen Strand Larsen
    20: Antonio Nusa
    26: Julian Ryerson

worldRanking: 31
order: 4
group: I
