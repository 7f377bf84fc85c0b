name: Portugal
coach: Roberto Martinez
flag: pt

squad:
  GK:
    1: Diogo Costa
    12: José Sá
    22: Rui Silva
  DF:
    2: Nélson Semedo
    3: Rúben Dias
    4: Tomás Araújo
    5: Diogo Dalot
    13: Renato Veiga
    14: Gonçalo Inácio
    20: João Cancelo
    24: Samú Costa
    25: Nuno Mendes
  MF:
    6: Matheus Nunes
    8: Bruno Fernandes
    10: Bernardo Silva
    15: João Neves
    21: Rúben Neves
    23: Vitinha
  FW:
    7: Cristiano Ronaldo
    9: Gonçalo Ramos
    11: João Félix
    16: Francisco Trincão
    17: Rafael Leão
    18: Pedro Neto
    19: Gonçalo Guedes
    26: Francisco Conceição

worldRanking: 5
order: 1
group: K
