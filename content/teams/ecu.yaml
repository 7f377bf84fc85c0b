name: Ecuador
coach: Sebastian Beccacece
flag: ec

squad:
  GK:
    1: Hernán Galíndez
    12: Moisés Ramírez
    22: Gonzalo Valle
  DF:
    2: Félix Torres
    3: Piero Hincapié
    4: Joel Ordóñez
    6: Willian Pacho
    7: Pervis Estupiñán
    17: Ángelo Preciado
    25: Jackson Porozo
    26: Yaimar Medina
  MF:
    5: Jordy Alcívar
    8: Anthony Valencia
    10: Kendry Páez
    14: Alan Minda
    15: Pedro Vite
    18: Denil Castillo
    21: Alan Franco
    23: Moisés Caicedo
  FW:
    9: John Yeboah
    11: Kevin Rodríguez
    13: Enner Valencia
    16: Jordy Caicedo
    19: Gonzalo Plata
    20: Nilson Angulo
    24: Jeremy Arévalo

worldRanking: 23
order: 4
group: E
