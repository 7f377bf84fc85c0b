import { screen } from '@testing-library/react-native';
import { inside, launch, leaveApp, returnToApp, tap, tapTab } from './support/app';
import { system } from './support/native/system';
import { withStandIn } from './support/standIn';

withStandIn();

async function changeWhileAway(settings) {
  await leaveApp();
  Object.assign(system, settings);
  await returnToApp();
}

const fixtures = () => inside('screen-Fixtures');

test.each([
  ['en-US', '9:00 PM'],
  ['es-VE', '9:00 p. m.'],
])('a phone in %s with a 12-hour clock shows %s, until it is set to 24 hours', async (locale, time) => {
  Object.assign(system, { locale, uses24hourClock: false });
  await launch();
  expect(inside('match-m53').getByText(time)).toBeOnTheScreen();
  await changeWhileAway({ uses24hourClock: true });
  expect(inside('match-m53').getByText('21:00')).toBeOnTheScreen();
});

test('a phone that moves from Madrid to Mexico City shows the new times and days on resuming', async () => {
  system.timeZone = 'Europe/Madrid';
  await launch();
  await tapTab('Fixtures');
  await tap('Group A', 'checkbox');
  await tap('Matchday 1', 'checkbox');
  const headings = () =>
    inside('fixtures')
      .getAllByRole('heading')
      .map(({ props }) => props.children.replace(',', ''));
  expect(headings()).toEqual(['Thursday 11 June', 'Friday 12 June']);
  expect(fixtures().getByText(/^04:00/)).toBeOnTheScreen();

  await changeWhileAway({ timeZone: 'America/Mexico_City' });
  expect(headings()).toEqual(['Thursday 11 June']);
  expect(fixtures().getByText(/^20:00/)).toBeOnTheScreen();
  expect(screen.queryByText(/^04:00/)).toBeNull();
});
