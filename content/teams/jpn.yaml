name: Japan
coach: Hajime Moriyasu
flag: jp

squad:
  GK:
    1: Zion Suzuki
    12: Keisuke Ōsako
    23: Tomoki Hayakawa
  DF:
    2: Yukinari Sugawara
    3: Shōgo Taniguchi
    4: Kō Itakura
    5: Yūto Nagatomo
    16: Tsuyoshi Watanabe
    20: Ayumu Seko
    21: Hiroki Itō
    22: Takehiro Tomiyasu
    25: Junnosuke Suzuki
  MF:
    7: Ao Tanaka
    8: Takefusa Kubo
    10: Ritsu Dōan
    11: Daizen Maeda
    13: Keito Nakamura
    14: Junya Itō
    15: Daichi Kamada
    17: Yuito Suzuki
    24: Kaishū Sano
  FW:
    6: Shuto Machino
    9: Keisuke Gotō
    18: Ayase Ueda
    19: Kōki Ogawa
    26: Kento Shiogai

worldRanking: 18
order: 2
group: F
