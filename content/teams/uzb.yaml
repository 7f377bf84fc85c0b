name: Uzbekistan
coach: Fabio Cannavaro
flag: uz

squad:
  GK:
    1: Utkir Yusupov
    12: Abduvohid Nematov
    16: Botirali Ergashev
  DF:
    2: Abdukodir Khusanov
    3: Khojiakbar Alijonov
    4: Farrukh Sayfiev
    5: Rustam Ashurmatov
    13: Sherzod Nasrullaev
    15: Umar Eshmurodov
    18: Abdulla Abdullaev
    24: Bekhruz Karimov
    25: Avazbek Ulmasaliev
    26: Jakhongir Urozov
  MF:
    6: Akmal Mozgovoy
    7: Otabek Shukurov
    8: Jamshid Iskanderov
    9: Odiljon Hamrobekov
    10: Ruslanbek Jiyanov
    11: Oston Urunov
    17: Dostonbek Khamdamov
    19: Azizjon Ganiev
    22: Abbosbek Fayzullaev
    23: Sherzod Esanov
  FW:
    14: Eldor Shomurodov
    20: Azizbek Amonov
    21: Igor Sergeev

worldRanking: 50
order: 3
group: K
