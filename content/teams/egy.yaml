name: Egypt
coach: Hossam Hassan
flag: eg

squad:
  GK:
    1: Mohamed El Shenawy
    16: El Mahdy Soliman
    23: Mostafa Shobeir
    26: Mohamed Alaa
  DF:
    2: Yasser Ibrahim
    3: Mohamed Hany
    4: Hossam Abdelmaguid
    5: Ramy Rabia
    6: Mohamed Abdelmonem
    13: Ahmed Fatouh
    15: Karim Hafez
    24: Tarek Alaa
  MF:
    8: Emam Ashour
    11: Mostafa Ziko
    14: Hamdy Fathy
    17: Mohanad Lasheen
    18: Nabil Emad
    19: Marwan Attia
    21: Mahmoud Saber
  FW:
    7: Trézéguet
    9: Hamza Abdelkarim
    10: Mohamed Salah
    12: Haissem Hassan
    20: Ibrahim Adel
    22: Omar Marmoush
    25: Zizo

worldRanking: 29
order: 2
group: G
