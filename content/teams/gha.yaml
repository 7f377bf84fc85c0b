name: Ghana
coach: Carlos Queiroz
flag: gh

squad:
  GK:
    1: Lawrence Ati-Zigi
    12: Joseph Anang
    16: Benjamin Asare
  DF:
    2: Alidu Seidu
    4: Jonas Adjetey
    6: Abdul Mumin
    14: Gideon Mensah
    17: Abdul Rahman Baba
    18: Jerome Opoku
    21: Kojo Peprah Oppong
    23: Derrick Luckassen
    26: Marvin Senaya
  MF:
    3: Caleb Yirenkyi
    5: Thomas Partey
    8: Kwasi Sibo
    11: Antoine Semenyo
    15: Elisha Owusu
    20: Augustine Boakye
  FW:
    7: Abdul Fatawu
    9: Jordan Ayew
    10: Brandon Thomas-Asante
    13: Christopher Bonsu Baah
    19: Iñaki Williams
    22: Kamaldeen Sulemana
    24: Ernest Nuamah
    25: Prince Kwabena Adu

worldRanking: 73
order: 3
group: L
