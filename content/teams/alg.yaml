name: Algeria
coach: Vladimir Petkovic
flag: dz

squad:
  GK:
    1: Melvin Mastil
    16: Oussama Benbot
    23: Luca Zidane
  DF:
    2: Aïssa Mandi
    3: Achref Abada
    4: Mohamed Amine Tougai
    5: Zineddine Belaïd
    13: Jaouen Hadjam
    15: Rayan Aït-Nouri
    17: Rafik Belghali
    21: Ramy Bensebaini
    26: Samir Chergui
  MF:
    6: Ramiz Zerrouki
    8: Houssem Aouar
    10: Farès Chaïbi
    14: Hicham Boudaoui
    19: Nabil Bentaleb
    22: Ibrahim Maza
    24: Yacine Titraoui
  FW:
    7: Riyad Mahrez
    9: Amine Gouiri
    11: Anis Hadj Moussa
    12: Nadhir Benbouali
    18: Mohamed Amoura
    20: Adil Boulbina
    25: Farès Ghedjemis

worldRanking: 28
order: 2
group: J
