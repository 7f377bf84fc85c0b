name: USA
coach: Mauricio Pochettino
flag: us

squad:
  GK:
    1: Matt Turner
    24: Matt Freese
    25: Chris Brady
  DF:
    2: Sergiño Dest
    3: Chris Richards
    5: Antonee Robinson
    6: Auston Trusty
    12: Miles Robinson
    13: Tim Ream
    16: Alex Freeman
    18: Max Arfsten
    22: Mark McKenzie
    23: Joe Scally
  MF:
    4: Tyler Adams
    7: Giovanni Reyna
    8: Weston McKennie
    14: Sebastian Berhalter
    15: Cristian Roldan
    17: Malik Tillman
  FW:
    9: Ricardo Pepi
    10: Christian Pulisic
    11: Brenden Aaronson
    19: Haji Wright
    20: Folarin Balogun
    21: Timothy Weah
    26: Alejandro Zendejas

worldRanking: 17
order: 1
group: D
