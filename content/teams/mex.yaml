name: Mexico
coach: Javier Aguirre
flag: mx

squad:
  GK:
    1: Raúl Rangel
    12: Carlos Acevedo
    13: Guillermo Ochoa
  DF:
    2: Jorge Sánchez
    3: César Montes
    4: Edson Álvarez
    5: Johan Vásquez
    15: Israel Reyes
    20: Mateo Chávez
    23: Jesús Gallardo
  MF:
    6: Érik Lira
    7: Luis Romo
    8: Álvaro Fidalgo
    17: Orbelín Pineda
    18: Obed Vargas
    19: Gilberto Mora
    24: Luis Chávez
    26: Brian Gutiérrez
  FW:
    9: Raúl Jiménez
    10: Alexis Vega
    11: Santiago Giménez
    14: Armando González
    16: Julián Quiñones
    21: César Huerta
    22: Guillermo Martínez
    25: Roberto Alvarado

worldRanking: 14
order: 1
group: A
