name: Brazil
coach: Carlo Ancelotti
flag: br

squad:
  GK:
    1: Alisson
    12: Weverton
    23: Ederson Moraes
  DF:
    3: Gabriel Magalhães
    4: Marquinhos
    6: Alex Sandro
    13: Danilo Luiz
    14: Bremer
    15: Léo Pereira
    16: Douglas Santos
    24: Roger Ibañez
  MF:
    2: Éderson Silva
    5: Casemiro
    8: Bruno Guimarães
    17: Fabinho
    18: Danilo Santos
    20: Lucas Paquetá
  FW:
    7: Vinícius Júnior
    9: Matheus Cunha
    10: Neymar
    11: Raphinha
    19: Endrick
    21: Luiz Henrique
    22: Gabriel Martinelli
    25: Igor Thiago
    26: Rayan

worldRanking: 6
order: 1
group: C
