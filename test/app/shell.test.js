import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { navigationRef } from '../../src/navigation';
import { SECOND } from '../../src/time';
import { currentRoute, labelOf, launch, open, pass, perform, settle, tap, tapTab } from './support/app';
import { tapNotification } from './support/native/notifications';
import { system } from './support/native/system';
import { brazilGoal, feed, withStandIn } from './support/standIn';

withStandIn();

const HIDDEN_TOO = { includeHiddenElements: true };

const stack = () => navigationRef.getRootState().routes.map(({ name, params }) => params?.id ?? name);
const isChosen = (name) => screen.queryByRole('tab', { name, selected: true }) !== null;

async function tapAlertFor(id) {
  await perform(() => tapNotification({ data: { target: { screen: 'Match', id } } }));
  await pass(SECOND);
}

test('a hidden tab is not redrawn for a goal, and has it when it is shown', async () => {
  await launch();
  await tapTab('More');
  const brazil = () =>
    labelOf(within(screen.getByTestId('screen-Live', HIDDEN_TOO)).getByTestId('match-m49', HIDDEN_TOO));
  await feed.addEvent('m49', brazilGoal);
  await settle();
  expect(brazil()).toMatch(/^Scotland 0–1 Brazil/);
  await tapTab('Live');
  expect(brazil()).toMatch(/^Scotland 0–2 Brazil/);
});

test('tapping the current tab scrolls it to the top, and coming from another does not', async () => {
  const { scrollTo } = ScrollView.prototype;
  await launch();
  await tapTab('News');
  scrollTo.mockClear();
  await tapTab('Live');
  expect(scrollTo).not.toHaveBeenCalled();
  await tapTab('Live');
  expect(scrollTo.mock.calls).toEqual([[expect.objectContaining({ y: 0 })]]);
});

test('an alert opens a fresh screen on top, and a match’s alerts do not pile up', async () => {
  await launch();
  await open('Match', { id: 'm49' });
  await tap('Lineups', 'tab');
  await tapAlertFor('m50');
  expect(stack()).toEqual(['Tabs', 'm49', 'm50']);
  expect(isChosen('Timeline')).toBe(true);

  await tap('Lineups', 'tab');
  await tapAlertFor('m50');
  expect(stack()).toEqual(['Tabs', 'm49', 'm50']);
  expect(isChosen('Timeline')).toBe(true);
});

test('a dialog’s backdrop is labelled in Spanish, and an alert closes the dialog', async () => {
  system.locale = 'es-VE';
  await launch();
  await open('Settings');
  await tap(/^Tema/);
  expect(labelOf(screen.getByTestId('modal-backdrop', HIDDEN_TOO))).toBe('Descartar el diálogo');
  await tapAlertFor('m50');
  expect(currentRoute()).toMatchObject({ name: 'Match', params: { id: 'm50' } });
  expect(screen.queryByTestId('modal', HIDDEN_TOO)).toBeNull();
});
