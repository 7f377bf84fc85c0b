name: Germany
coach: Julian Nagelsmann
flag: de

squad:
  GK:
    1: Manuel Neuer
    12: Oliver Baumann
    21: Alexander Nübel
  DF:
    2: Antonio Rüdiger
    3: Waldemar Anton
    4: Jonathan Tah
    6: Joshua Kimmich
    15: Nico Schlotterbeck
    18: Nathaniel Brown
    22: David Raum
    24: Malick Thiaw
  MF:
    5: Aleksandar Pavlović
    8: Leon Goretzka
    9: Jamie Leweling
    10: Jamal Musiala
    13: Pascal Groß
    16: Angelo Stiller
    17: Florian Wirtz
    19: Leroy Sané
    20: Nadiem Amiri
    23: Felix Nmecha
    25: Assan Ouédraogo
  FW:
    7: Kai Havertz
    11: Nick Woltemade
    14: Maximilian Beier
    26: Deniz Undav

worldRanking: 10
order: 1
group: E
