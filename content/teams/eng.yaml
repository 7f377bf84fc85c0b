name: England
coach: Thomas Tuchel
flag: gb-eng

squad:
  GK:
    1: Jordan Pickford
    13: Dean Henderson
    23: James Trafford
  DF:
    2: Ezri Konsa
    3: Nico O'Reilly
    5: John Stones
    6: Marc Guéhi
    12: Trevoh Chalobah
    15: Dan Burn
    24: Reece James
    25: Djed Spence
    26: Jarell Quansah
  MF:
    4: Declan Rice
    8: Elliot Anderson
    10: Jude Bellingham
    14: Jordan Henderson
    16: Kobbie Mainoo
    17: Morgan Rogers
    21: Eberechi Eze
  FW:
    7: Bukayo Saka
    9: Harry Kane
    11: Marcus Rashford
    18: Anthony Gordon
    19: Ollie Watkins
    20: Noni Madueke
    22: Ivan Toney

worldRanking: 4
order: 1
group: L
