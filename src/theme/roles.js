import { tones } from './palette';

const { blue, slate, mint, rose, amber, red } = tones;

// Each role is [light, dark]. `live` marks a match in play and nothing else.
const ROLES = {
  background: [slate(95), slate(8)],
  surface: [slate(99.5), slate(13)],
  pressed: [slate(91), slate(20)],
  divider: [slate(88), slate(21)],
  outline: [slate(52), slate(55)],
  text: [slate(11), slate(94)],
  muted: [slate(37), slate(73)],
  bar: [blue(41.5), slate(17)],
  onBar: [slate(100), slate(94)],
  primary: [blue(41.5), blue(78)],
  onPrimary: [slate(100), blue(12)],
  primarySoft: [blue(92), slate(24)],
  accent: [mint(57), mint(57)],
  onAccent: [mint(10), mint(10)],
  accentSoft: [mint(90), mint(13)],
  accentText: [mint(23), mint(68)],
  live: [rose(41), rose(74)],
  warningSoft: [amber(88), amber(14)],
  warningText: [amber(20), amber(76)],
  danger: [red(41), red(76)],
  yellowCard: [amber(54), amber(54)],
  redCard: [red(46), red(50)],
  onRedCard: [slate(100), slate(100)],
};

export const rolesFor = (isDark) =>
  Object.fromEntries(Object.entries(ROLES).map(([role, [light, dark]]) => [role, isDark ? dark : light]));
