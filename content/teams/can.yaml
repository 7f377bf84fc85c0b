name: Canada
coach: Jesse Marsch
flag: ca

squad:
  GK:
    1: Dayne St. Clair
    16: Maxime Crépeau
    18: Owen Goodman
  DF:
    2: Alistair Johnston
    3: Alfie Jones
    4: Luc de Fougerolles
    5: Joel Waterman
    13: Derek Cornelius
    15: Moïse Bombito
    19: Alphonso Davies
    22: Richie Laryea
    23: Niko Sigur
  MF:
    6: Mathieu Choinière
    7: Stephen Eustáquio
    8: Ismaël Koné
    11: Liam Millar
    14: Jacob Shaffelburg
    21: Jonathan Osorio
    25: Nathan Saliba
    26: Jayden Nelson
  FW:
    9: Cyle Larin
    10: Jonathan David
    12: Tani Oluwaseyi
    17: Tajon Buchanan
    20: Ali Ahmed
    24: Promise David

worldRanking: 30
order: 1
group: B
