name: Cape Verde
coach: Bubista
flag: cv

squad:
  GK:
    1: Vozinha
    12: Márcio Rosa
    23: CJ dos Santos
  DF:
    2: Stopira
    3: Diney
    4: Roberto Lopes
    5: Logan Costa
    13: Sidny Lopes Cabral
    22: Steven Moreira
    24: Wagner Pina
    25: Kelvin Pires
  MF:
    6: Kevin Pina
    7: Jovane Cabral
    8: João Paulo
    10: Jamiro Monteiro
    11: Garry Rodrigues
    14: Deroy Duarte
    15: Laros Duarte
    16: Yannick Semedo
    17: Willy Semedo
    18: Telmo Arcanjo
    21: Nuno da Costa
    26: Hélio Varela
  FW:
    9: Gilson Benchimol
    19: Dailon Livramento
    20: Ryan Mendes

worldRanking: 67
order: 2
group: H
