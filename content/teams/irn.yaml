name: Iran
coach: Amir Ghalehnoy
flag: ir

squad:
  GK:
    1: Alireza Beiranvand
    12: Payam Niazmand
    22: Hossein Hosseini
  DF:
    2: Saleh Hardani
    3: Ehsan Hajsafi
    4: Shojae Khalilzadeh
    5: Milad Mohammadi
    13: Hossein Kanaanizadegan
    17: Aria Yousefi
    19: Ali Nemati
    23: Ramin Rezaeian
    25: Danial Eiri
  MF:
    6: Saeid Ezatolahi
    7: Alireza Jahanbakhsh
    8: Mohammad Mohebi
    14: Saman Ghoddos
    15: Rouzbeh Cheshmi
    16: Mehdi Torabi
    21: Mohammad Ghorbani
    26: Amirmohammad Razzaghinia
  FW:
    9: Mehdi Taremi
    10: Mehdi Ghayedi
    11: Ali Alipour
    18: Amirhossein Hosseinzadeh
    20: Shahriyar Moghanlou
    24: Dennis Eckert

worldRanking: 20
order: 3
group: G
