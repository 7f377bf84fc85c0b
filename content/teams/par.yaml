name: Paraguay
coach: Gustavo Alfaro
flag: py

squad:
  GK:
    1: Gatito Fernández
    12: Orlando Gill
    22: Gastón Olveira
  DF:
    2: Gustavo Velázquez
    3: Omar Alderete
    4: Juan José Cáceres
    5: Fabián Balbuena
    6: Júnior Alonso
    13: José Canale
    15: Gustavo Gómez
    26: Alexandro Maidana
  MF:
    7: Ramón Sosa
    8: Diego Gómez
    10: Miguel Almirón
    11: Maurício
    14: Andrés Cubas
    16: Damián Bobadilla
    20: Braian Ojeda
    23: Matías Galarza
    24: Gustavo Caballero
  FW:
    9: Antonio Sanabria
    17: Kaku
    18: Álex Arce
    19: Julio Enciso
    21: Gabriel Ávalos
    25: Isidro Pitta

worldRanking: 41
order: 2
group: D
