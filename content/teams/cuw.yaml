name: Curaçao
coach: Dick Advocaat
flag: cw

squad:
  GK:
    1: Eloy Room
    25: Tyrick Bodak
    26: Trevor Doornbusch
  DF:
    2: Shurandy Sambo
    3: Juriën Gaari
    4: Roshon van Eijma
    5: Sherel Floranus
    18: Armando Obispo
    20: Joshua Brenet
    23: Riechedly Bazoer
    24: Deveron Fonville
  MF:
    6: Godfried Roemeratoe
    7: Juninho Bacuna
    8: Livano Comenencia
    10: Leandro Bacuna
    15: Ar'jany Martha
    21: Tahith Chong
    22: Kevin Felida
  FW:
    9: Jürgen Locadia
    11: Jeremy Antonisse
    12: Sontje Hansen
    13: Tyrese Noslin
    14: Kenji Gorré
    16: Jearl Margaritha
    17: Brandley Kuwas
    19: Gervane Kastaneer

worldRanking: 82
order: 2
group: E
