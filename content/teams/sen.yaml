name: Senegal
coach: Pape Thiaw
flag: sn

squad:
  GK:
    1: Yehvann Diouf
    16: Édouard Mendy
    23: Mory Diaw
  DF:
    2: Mamadou Sarr
    3: Kalidou Koulibaly
    4: Abdoulaye Seck
    14: Ismail Jakobs
    15: Krépin Diatta
    19: Moussa Niakhaté
    24: Antoine Mendy
    25: El Hadji Malick Diouf
  MF:
    5: Idrissa Gueye
    6: Pathé Ciss
    8: Lamine Camara
    17: Pape Matar Sarr
    21: Habib Diarra
    22: Bara Sapoko Ndiaye
    26: Pape Gueye
  FW:
    7: Assane Diao
    9: Bamba Dieng
    10: Sadio Mané
    11: Nicolas Jackson
    12: Cherif Ndiaye
    13: Iliman Ndiaye
    18: Ismaïla Sarr
    20: Ibrahim Mbaye

worldRanking: 15
order: 2
group: I
