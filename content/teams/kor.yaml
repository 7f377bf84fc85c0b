name: South Korea
coach: Hong Myungbo
flag: kr

squad:
  GK:
    1: Kim Seung-gyu
    12: Song Bum-keun
    21: Jo Hyeon-woo
  DF:
    2: Lee Han-beom
    4: Kim Min-jae
    5: Kim Tae-hyeon
    13: Lee Tae-seok
    14: Cho Wi-je
    15: Kim Moon-hwan
    16: Park Jin-seob
    22: Seol Young-woo
    23: Jens Castrop
  MF:
    3: Lee Gi-hyuk
    6: Hwang In-beom
    8: Paik Seung-ho
    10: Lee Jae-sung
    11: Hwang Hee-chan
    17: Bae Jun-ho
    19: Lee Kang-in
    20: Yang Hyun-jun
    24: Kim Jin-gyu
    25: Eom Ji-sung
    26: Lee Dong-gyeong
  FW:
    7: Son Heung-min
    9: Cho Gue-sung
    18: Oh Hyeon-gyu

worldRanking: 25
order: 3
group: A
