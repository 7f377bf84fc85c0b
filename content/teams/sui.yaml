name: Switzerland
coach: Murat Yakin
flag: ch

squad:
  GK:
    1: Gregor Kobel
    12: Yvon Mvogo
    21: Marvin Keller
  DF:
    2: Miro Muheim
    3: Silvan Widmer
    4: Nico Elvedi
    5: Manuel Akanji
    13: Ricardo Rodriguez
    18: Eray Cömert
    24: Aurèle Amenda
    25: Luca Jaquez
  MF:
    6: Denis Zakaria
    8: Remo Freuler
    9: Johan Manzambi
    10: Granit Xhaka
    14: Ardon Jashari
    15: Djibril Sow
    20: Michel Aebischer
    22: Fabian Rieder
  FW:
    7: Breel Embolo
    11: Dan Ndoye
    16: Christian Fassnacht
    17: Rubén Vargas
    19: Noah Okafor
    23: Zeki Amdouni
    26: Cedric Itten

worldRanking: 19
order: 4
group: B
