name: Colombia
coach: Nestor Lorenzo
flag: co

squad:
  GK:
    1: David Ospina
    12: Camilo Vargas
    24: Álvaro Montero
  DF:
    2: Daniel Muñoz
    3: Jhon Lucumí
    4: Santiago Arias
    13: Yerry Mina
    14: Gustavo Puerta
    17: Johan Mojica
    18: Willer Ditta
    22: Deiver Machado
    23: Davinson Sánchez
  MF:
    5: Kevin Castaño
    6: Richard Ríos
    8: Jorge Carrascal
    10: James Rodríguez
    11: Jhon Arias
    15: Juan Portilla
    16: Jefferson Lerma
    20: Juan Fernando Quintero
  FW:
    7: Luis Díaz
    9: Jhon Córdoba
    19: Cucho Hernández
    21: Jaminton Campaz
    25: Luis Suárez
    26: Andrés Gómez

worldRanking: 13
order: 4
group: K
