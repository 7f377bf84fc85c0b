name: Bosnia & Herzegovina
coach: Sergej Barbarez
flag: ba

squad:
  GK:
    1: Nikola Vasilj
    12: Mladen Jurkas
    22: Martin Zlomislić
  DF:
    2: Nihad Mujakić
    3: Dennis Hadžikadunić
    4: Tarik Muharemović
    5: Sead Kolašinac
    7: Amar Dedić
    18: Nikola Katić
    21: Stjepan Radeljić
    24: Arjan Malic
  MF:
    6: Benjamin Tahirović
    8: Armin Gigović
    13: Ivan Bašić
    14: Ivan Šunjić
    15: Amar Memić
    16: Amir Hadžiahmetović
    17: Dženis Burnić
    26: Ermin Mahmić
  FW:
    9: Samed Baždar
    10: Ermedin Demirović
    11: Edin Džeko
    19: Kerim Alajbegović
    20: Esmir Bajraktarević
    23: Haris Tabaković
    25: Jovo Lukić

worldRanking: 64
order: 2
group: B
