name: Turkey
coach: Vincenzo Montella
flag: tr

squad:
  GK:
    1: Mert Günok
    12: Altay Bayındır
    23: Uğurcan Çakır
  DF:
    2: Zeki Çelik
    3: Merih Demiral
    4: Çağlar Söyüncü
    13: Eren Elmalı
    14: Abdülkerim Bardakcı
    15: Ozan Kabak
    18: Mert Müldür
    20: Ferdi Kadıoğlu
    25: Samet Akaydin
  MF:
    5: Salih Özcan
    6: Orkun Kökçü
    10: Hakan Çalhanoğlu
    16: İsmail Yüksek
    22: Kaan Ayhan
  FW:
    7: Kerem Aktürkoğlu
    8: Arda Güler
    9: Deniz Gül
    11: Kenan Yıldız
    17: İrfan Can Kahveci
    19: Yunus Akgün
    21: Barış Alper Yılmaz
    24: Oğuz Aydın
    26: Can Uzun

worldRanking: 22
order: 4
group: D
