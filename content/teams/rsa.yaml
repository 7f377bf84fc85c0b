name: South Africa
coach: Hugo Broos
flag: za

squad:
  GK:
    1: Ronwen Williams
    16: Sipho Chaine
    22: Ricardo Goss
  DF:
    2: Thabang Matuludi
    3: Khulumani Ndamane
    6: Aubrey Modiba
    14: Mbekezeli Mbokazi
    18: Samukele Kabini
    19: Nkosinathi Sibisi
    20: Khuliso Mudau
    21: Ime Okon
    24: Olwethu Makhanya
    26: Bradley Cross
  MF:
    4: Teboho Mokoena
    5: Thalente Mbatha
    11: Themba Zwane
    13: Sphephelo Sithole
    23: Jayden Adams
  FW:
    7: Oswin Appollis
    8: Tshepang Moremi
    9: Lyle Foster
    10: Relebohile Mofokeng
    12: Thapelo Maseko
    15: Iqraam Rayners
    17: Evidence Makgopa
    25: Kamogelo Sebelebele

worldRanking: 60
order: 2
group: A
