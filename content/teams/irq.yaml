name: Iraq
coach: Graham Arnold
flag: iq

squad:
  GK:
    1: Fahad Talib
    12: Jalal Hassan
    22: Ahmed Basil
  DF:
    2: Rebin Sulaka
    3: Hussein Ali
    4: Zaid Tahseen
    5: Akam Hashim
    6: Manaf Younis
    15: Ahmed Maknzi
    23: Merchas Doski
    25: Mustafa Saadoon
    26: Frans Putros
  MF:
    7: Youssef Amyn
    8: Ibrahim Bayesh
    14: Zidane Iqbal
    16: Amir Al-Ammari
    19: Kevin Yakob
    20: Aimar Sher
    24: Zaid Ismail
  FW:
    9: Ali Al-Hamadi
    10: Mohanad Ali
    11: Ahmed Qasem
    13: Ali Yousif
    17: Ali Jasim
    18: Aymen Hussein
    21: Marko Farji

worldRanking: 57
order: 3
group: I
