import Color from 'color';
import { rolesFor } from './roles';

const GROUNDS = ['background', 'surface', 'primarySoft'];
const TEXT_ON = {
  text: [...GROUNDS, 'accentSoft', 'warningSoft'],
  muted: [...GROUNDS, 'accentSoft', 'divider'],
  primary: GROUNDS,
  live: ['background', 'surface'],
  danger: ['background', 'surface'],
  accentText: ['background', 'surface', 'accentSoft'],
  warningText: ['warningSoft'],
  onBar: ['bar'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onRedCard: ['redCard'],
};

test.each([false, true])('all text meets WCAG AA contrast, dark: %s', (isDark) => {
  const roles = rolesFor(isDark);
  const tooFaint = Object.entries(TEXT_ON).flatMap(([ink, grounds]) =>
    grounds
      .filter((ground) => Color(roles[ink]).contrast(Color(roles[ground])) < 4.5)
      .map((ground) => `${ink} on ${ground}`),
  );
  expect(tooFaint).toEqual([]);
});
