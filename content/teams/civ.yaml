name: Ivory Coast
coach: Emerse Fae
flag: ci

squad:
  GK:
    1: Yahia Fofana
    16: Mohamed Koné
    23: Alban Lafont
  DF:
    2: Ousmane Diomande
    3: Ghislain Konan
    5: Wilfried Singo
    7: Odilon Kossounou
    13: Christopher Opéri
    17: Guéla Doué
    20: Emmanuel Agbadou
    21: Evan Ndicka
  MF:
    4: Jean Michaël Seri
    6: Seko Fofana
    8: Franck Kessié
    18: Ibrahim Sangaré
    25: Parfait Guiagon
    26: Christ Inao Oulaï
  FW:
    9: Ange-Yoan Bonny
    10: Simon Adingra
    11: Yan Diomande
    12: Elye Wahi
    14: Oumar Diakité
    15: Amad Diallo
    19: Nicolas Pépé
    22: Evann Guessand
    24: Bazoumana Touré

worldRanking: 33
order: 3
group: E
