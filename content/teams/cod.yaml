name: DR Congo
coach: Sebastien Desabre
flag: cd

squad:
  GK:
    1: Lionel Mpasi
    16: Timothy Fayulu
    21: Matthieu Epolo
  DF:
    2: Aaron Wan-Bissaka
    3: Steve Kapuadi
    4: Axel Tuanzebe
    5: Dylan Batubinsika
    12: Joris Kayembe
    22: Chancel Mbemba
    24: Gédéon Kalulu
    26: Arthur Masuaku
  MF:
    6: Ngal'ayel Mukau
    7: Nathanaël Mbuku
    8: Samuel Moutoussamy
    10: Théo Bongonda
    14: Noah Sadiki
    15: Aaron Tshibola
    18: Charles Pickel
    25: Edo Kayembe
  FW:
    9: Brian Cipenga
    11: Gaël Kakuta
    13: Meschak Elia
    17: Cédric Bakambu
    19: Fiston Mayele
    20: Yoane Wissa
    23: Simon Banza

worldRanking: 46
order: 2
group: K
