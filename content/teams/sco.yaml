name: Scotland
coach: Steve Clarke
flag: gb-sct

squad:
  GK:
    1: Angus Gunn
    12: Liam Kelly
    21: Craig Gordon
  DF:
    2: Aaron Hickey
    3: Andy Robertson
    5: Grant Hanley
    6: Kieran Tierney
    13: Jack Hendry
    15: John Souttar
    16: Dominic Hyam
    22: Nathan Patterson
    24: Anthony Ralston
    26: Scott McKenna
  MF:
    4: Scott McTominay
    7: John McGinn
    8: Tyler Fletcher
    11: Ryan Christie
    19: Lewis Ferguson
    23: Kenny McLean
  FW:
    9: Lyndon Dykes
    10: Ché Adams
    14: Ross Stewart
    17: Ben Gannon-Doak
    18: George Hirst
    20: Lawrence Shankland
    25: Findlay Curtis

worldRanking: 42
order: 4
group: C
