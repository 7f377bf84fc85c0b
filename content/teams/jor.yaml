name: Jordan
coach: Jamal Sellami
flag: jo

squad:
  GK:
    1: Yazeed Abulaila
    12: Nour Bani Attiah
    22: Abdallah Al-Fakhouri
  DF:
    2: Mohammad Abu Hashish
    3: Abdallah Nasib
    4: Husam Abu Dahab
    5: Yazan Al-Arab
    16: Mo Abualnadi
    17: Salim Obaid
    19: Saed Al-Rosan
    23: Ihsan Haddad
    26: Anas Badawi
  MF:
    6: Amer Jamous
    8: Noor Al-Rawabdeh
    14: Rajaei Ayed
    15: Ibrahim Sadeh
    18: Mohammad Ahmed Mohammad Taha
    20: Mohannad Abu Taha
    21: Nizar Al-Rashdan
    25: Mohammad Al-Dawoud
  FW:
    7: Mohammad Abu Zrayq
    9: Ali Olwan
    10: Musa Al-Taamari
    11: Odeh Al-Fakhouri
    13: Mahmoud Al-Mardi
    24: Ali Azaizeh

worldRanking: 63
order: 4
group: J
