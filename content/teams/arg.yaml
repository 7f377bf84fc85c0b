name: Argentina
coach: Lionel Scaloni
flag: ar

squad:
  GK:
    1: Juan Musso
    12: Gerónimo Rulli
    23: Emiliano Martínez
  DF:
    3: Nicolás Tagliafico
    4: Gonzalo Montiel
    6: Lisandro Martínez
    13: Cristian Romero
    19: Nicolás Otamendi
    25: Facundo Medina
    26: Nahuel Molina
  MF:
    2: Marcos Nicolás Senesi Baron
    5: Leandro Paredes
    7: Rodrigo De Paul
    8: Valentín Barco
    11: Giovani Lo Celso
    14: Exequiel Palacios
    15: Nicolás González
    20: Alexis Mac Allister
    24: Enzo Fernández
  FW:
    9: Julián Alvarez
    10: Lionel Messi
    16: Thiago Almada
    17: Giuliano Simeone
    18: Nico Paz
    21: José Manuel López
    22: Lautaro Martínez

worldRanking: 1
order: 1
group: J
