name: France
coach: Didier Deschamps
flag: fr

squad:
  GK:
    1: Brice Samba
    16: Mike Maignan
    23: Robin Risser
  DF:
    2: Malo Gusto
    3: Lucas Digne
    4: Dayot Upamecano
    5: Jules Koundé
    15: Ibrahima Konaté
    17: William Saliba
    19: Théo Hernandez
    21: Lucas Hernandez
    26: Maxence Lacroix
  MF:
    6: Manu Koné
    8: Aurélien Tchouaméni
    13: N'Golo Kanté
    14: Adrien Rabiot
    18: Warren Zaïre-Emery
    24: Rayan Cherki
    25: Maghnes Akliouche
  FW:
    7: Ousmane Dembélé
    9: Marcus Thuram
    10: Kylian Mbappé
    11: Michael Olise
    12: Bradley Barcola
    20: Désiré Doué
    22: Jean-Philippe Mateta

worldRanking: 3
order: 1
group: I
