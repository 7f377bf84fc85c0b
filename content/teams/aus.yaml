name: Australia
coach: Tony Popovic
flag: au

squad:
  GK:
    1: Mathew Ryan
    12: Paul Izzo
    18: Patrick Beach
  DF:
    2: Miloš Degenek
    3: Alessandro Circati
    4: Jacob Italiano
    5: Jordan Bos
    6: Jason Geria
    15: Kai Trewin
    16: Aziz Behich
    19: Harry Souttar
    21: Cameron Burgess
    25: Lucas Herrington
  MF:
    8: Connor Metcalfe
    13: Aiden O'Neill
    14: Cammy Devlin
    22: Jackson Irvine
    24: Paul Okon-Engstler
  FW:
    7: Mathew Leckie
    9: Mohamed Touré
    10: Ajdin Hrustic
    11: Awer Mabil
    17: Nestory Irankunda
    20: Cristian Volpato
    23: Nishan Velupillay
    26: Tete Yengi

worldRanking: 27
order: 3
group: D
