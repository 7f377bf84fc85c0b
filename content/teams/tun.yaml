name: Tunisia
coach: Herve Renard
flag: tn

squad:
  GK:
    1: Mouhib Chamakh
    16: Aymen Dahmen
    22: Sabri Ben Hessen
  DF:
    2: Ali Abdi
    3: Montassar Talbi
    4: Omar Rekik
    5: Adem Arous
    6: Dylan Bronn
    12: Mortadha Ben Ouanes
    20: Yan Valery
    21: Mohamed Amine Ben Hamida
    23: Moutaz Neffati
    24: Raed Chikhaoui
  MF:
    10: Hannibal Mejbri
    11: Ismaël Gharbi
    13: Rani Khedira
    14: Khalil Ayari
    15: Hadj Mahmoud
    17: Ellyes Skhiri
    25: Anis Ben Slimane
    26: Sebastian Tounekti
  FW:
    7: Elias Achouri
    8: Elias Saad
    9: Hazem Mastouri
    18: Rayan Elloumi
    19: Firas Chaouat

worldRanking: 45
order: 4
group: F
