name: Saudi Arabia
coach: Georgios Donis
flag: sa

squad:
  GK:
    1: Nawaf Al-Aqidi
    21: Mohammed Al-Owais
    22: Ahmed Al-Kassar
  DF:
    2: Ali Majrashi
    3: Ali Lajami
    4: Abdulelah Al-Amri
    5: Hassan Al-Tambakti
    12: Saud Abdulhamid
    13: Nawaf Boushal
    14: Hassan Kadesh
    24: Moteb Al-Harbi
    25: Jehad Thakri
    26: Mohammed Abu Al-Shamat
  MF:
    6: Nasser Al-Dawsari
    7: Musab Al-Juwayr
    15: Abdullah Al-Khaibari
    16: Ziyad Al-Johani
    18: Alaa Al-Hejji
    23: Mohamed Kanno
  FW:
    8: Ayman Yahya
    9: Firas Al-Buraikan
    10: Salem Al-Dawsari
    11: Saleh Al-Shehri
    17: Khalid Al-Ghannam
    19: Abdullah Al-Hamdan
    20: Sultan Mandash

worldRanking: 61
order: 3
group: H
