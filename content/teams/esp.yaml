name: Spain
coach: Luis De La Fuente
flag: es

squad:
  GK:
    1: David Raya
    13: Joan Garcia
    23: Unai Simón
  DF:
    2: Marc Pubill
    3: Álex Grimaldo
    4: Eric García
    5: Marcos Llorente
    12: Pedro Porro
    14: Aymeric Laporte
    22: Pau Cubarsí
    24: Marc Cucurella
  MF:
    6: Mikel Merino
    8: Fabián Ruiz
    9: Gavi
    15: Álex Baena
    16: Rodri
    18: Martín Zubimendi
    20: Pedri
  FW:
    7: Ferran Torres
    10: Dani Olmo
    11: Yéremy Pino
    17: Nico Williams
    19: Lamine Yamal
    21: Mikel Oyarzabal
    25: Víctor Muñoz
    26: Borja Iglesias

worldRanking: 2
order: 1
group: H
