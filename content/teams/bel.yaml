name: Belgium
coach: Rudi Garcia
flag: be

squad:
  GK:
    1: Thibaut Courtois
    12: Senne Lammens
    13: Mike Penders
  DF:
    2: Zeno Debast
    3: Arthur Theate
    4: Brandon Mechele
    5: Maxim De Cuyper
    15: Thomas Meunier
    16: Koni De Winter
    18: Joaquin Seys
    21: Timothy Castagne
    25: Nathan Ngoy
  MF:
    6: Axel Witsel
    7: Kevin De Bruyne
    8: Youri Tielemans
    19: Diego Moreira
    20: Hans Vanaken
    22: Alexis Saelemaekers
    23: Nicolas Raskin
    24: Amadou Onana
  FW:
    9: Romelu Lukaku
    10: Leandro Trossard
    11: Jérémy Doku
    14: Dodi Lukébakio
    17: Charles De Ketelaere
    26: Matias Fernandez-Pardo

worldRanking: 9
order: 1
group: G
