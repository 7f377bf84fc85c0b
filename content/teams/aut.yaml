name: Austria
coach: Ralf Rangnick
flag: at

squad:
  GK:
    1: Alexander Schlager
    12: Florian Wiegele
    13: Patrick Pentz
  DF:
    2: David Affengruber
    3: Kevin Danso
    5: Stefan Posch
    8: David Alaba
    15: Philipp Lienhart
    16: Phillipp Mwene
    23: Marco Friedl
    25: Michael Svoboda
  MF:
    4: Xaver Schlager
    6: Nicolas Seiwald
    9: Marcel Sabitzer
    10: Florian Grillitsch
    17: Carney Chukwuemeka
    18: Romano Schmid
    19: Dejan Ljubičić
    20: Konrad Laimer
    22: Alexander Prass
    24: Paul Wanner
    26: Alessandro Schöpf
  FW:
    7: Marko Arnautović
    11: Michael Gregoritsch
    14: Saša Kalajdžić
    21: Patrick Wimmer

worldRanking: 24
order: 3
group: J
