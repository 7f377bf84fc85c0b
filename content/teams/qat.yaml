name: Qatar
coach: Julen Lopetegui
flag: qa

squad:
  GK:
    1: Mahmud Abunada
    21: Salah Zakaria
    22: Meshaal Barsham
  DF:
    2: Pedro Miguel
    3: Lucas Mendes
    4: Issa Laye
    5: Jassem Gaber
    13: Ayoub Al-Oui
    14: Homam Ahmed
    16: Boualem Khoukhi
    18: Sultan Al-Brake
    25: Al-Hashmi Al-Hussain
  MF:
    6: Abdulaziz Hatem
    12: Karim Boudiaf
    17: Ahmed Al-Ganehi
    20: Ahmed Fathy
    23: Assim Madibo
  FW:
    7: Ahmed Alaaeldin
    8: Edmilson Junior
    9: Mohammed Muntari
    10: Hassan Al-Haydos
    11: Akram Afif
    15: Yusuf Abdurisag
    19: Almoez Ali
    24: Tahsin Jamshid
    26: Mohamed Manai

worldRanking: 56
order: 3
group: B
