name: Uruguay
coach: Marcelo Bielsa
flag: uy

squad:
  GK:
    1: Sergio Rochet
    12: Santiago Mele
    23: Fernando Muslera
  DF:
    2: José Giménez
    3: Sebastián Cáceres
    4: Ronald Araújo
    13: Guillermo Varela
    16: Mathías Olivera
    17: Matías Viña
    24: Santiago Bueno
  MF:
    5: Manuel Ugarte
    6: Rodrigo Bentancur
    7: Nicolás de la Cruz
    8: Federico Valverde
    10: Giorgian de Arrascaeta
    14: Agustín Canobbio
    15: Emiliano Martínez
    20: Maximiliano Araújo
    22: Joaquín Piquerez
    25: Juan Manuel Sanabria
    26: Rodrigo Zalazar
  FW:
    9: Darwin Núñez
    11: Facundo Pellistri
    18: Brian Rodríguez
    19: Rodrigo Aguirre
    21: Federico Viñas

worldRanking: 16
order: 4
group: H
