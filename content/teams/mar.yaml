name: Morocco
coach: Mohamed Ouahbi
flag: ma

squad:
  GK:
    1: Yassine Bounou
    12: Munir Mohamedi
    22: Ahmed Reda Tagnaouti
  DF:
    2: Achraf Hakimi
    3: Noussair Mazraoui
    5: Marwane Saadane
    13: Zakaria El Ouahdi
    14: Issa Diop
    18: Chadi Riad
    19: Youssef Belammari
    25: Redouane Halhal
    26: Anass Salah-Eddine
  MF:
    4: Sofyan Amrabat
    6: Ayyoub Bouaddi
    7: Chemsdine Talbi
    8: Azzedine Ounahi
    11: Ismael Saibari
    15: Samir El Mourabet
    16: Gessime Yassine
    23: Bilal El Khannouss
    24: Neil El Aynaoui
  FW:
    9: Soufiane Rahimi
    10: Brahim Díaz
    17: Amine Sbai
    20: Ayoub El Kaabi
    21: Ayoube Amaimouni

worldRanking: 7
order: 2
group: C
