name: Netherlands
coach: Ronald Koeman
flag: nl

squad:
  GK:
    1: Bart Verbruggen
    13: Robin Roefs
    23: Mark Flekken
  DF:
    2: Lutsharel Geertruida
    4: Virgil van Dijk
    5: Nathan Aké
    6: Jan Paul van Hecke
    12: Mats Wieffer
    15: Micky van de Ven
    22: Denzel Dumfries
    25: Jorrel Hato
  MF:
    3: Marten de Roon
    7: Justin Kluivert
    8: Ryan Gravenberch
    14: Tijjani Reijnders
    16: Guus Til
    20: Teun Koopmeiners
    21: Frenkie de Jong
    26: Quinten Timber
  FW:
    9: Wout Weghorst
    10: Memphis Depay
    11: Cody Gakpo
    17: Noa Lang
    18: Donyell Malen
    19: Brian Brobbey
    24: Crysencio Summerville

worldRanking: 8
order: 1
group: F
