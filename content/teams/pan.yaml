name: Panama
coach: Thomas Christiansen
flag: pa

squad:
  GK:
    1: Luis Mejía
    12: César Samudio
    22: Orlando Mosquera
  DF:
    2: César Blackman
    3: José Córdoba
    4: Fidel Escobar
    5: Edgardo Fariña
    13: Jiovany Ramos
    14: Carlos Harvey
    15: Eric Davis
    16: Andrés Andrade
    23: Michael Amir Murillo
    25: Roderick Miller
    26: Jorge Gutiérrez
  MF:
    6: Cristian Martínez
    7: José Luis Rodríguez
    8: Adalberto Carrasquilla
    10: Ismael Díaz
    11: Yoel Bárcenas
    19: Alberto Quintero
    20: Aníbal Godoy
    21: César Yanis
  FW:
    9: Tomás Rodríguez
    17: José Fajardo
    18: Cecilio Waterman
    24: Azarias Londoño

worldRanking: 34
order: 4
group: L
