name: New Zealand
coach: Darren Bazeley
flag: nz

squad:
  GK:
    1: Max Crocombe
    12: Alex Paulsen
    22: Michael Woud
  DF:
    2: Tim Payne
    3: Francis de Vries
    4: Tyler Bindon
    5: Michael Boxall
    13: Liberato Cacace
    15: Nando Pijnaker
    16: Finn Surman
    24: Callan Elliot
    26: Tommy Smith
  MF:
    6: Joe Bell
    8: Marko Stamenić
    10: Sarpreet Singh
    11: Elijah Just
    14: Alex Rufer
    19: Ben Old
    20: Callum McCowatt
    23: Ryan Thomas
    25: Lachlan Bayliss
  FW:
    7: Logan Rogerson
    9: Chris Wood
    17: Kosta Barbarouses
    18: Ben Waine
    21: Jesse Randall

worldRanking: 85
order: 4
group: G
