import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { button, idsOf, inside, launch, perform, press, tap, tapTab } from './support/app';
import { pinchOverScrollView, recordGestures } from './support/native/gestures';
import { TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';

withStandIn();

const frame = (id) => StyleSheet.flatten(screen.getByTestId(`bracket-${id}`).props.style);

async function openBracket(instant) {
  if (instant) travelTo(instant);
  await launch();
  await tapTab('Tables');
  await tapTab('Bracket');
}

test('draws match 89 beside its feeders, 74 and 77, and names undecided slots', async () => {
  await openBracket();
  const [home, away, match] = ['m74', 'm77', 'm89'].map(frame);
  expect(away.top - home.top).toBeLessThan(home.height * 1.2);
  expect(match.top).toBe((home.top + away.top) / 2);
  expect(match.left).toBeGreaterThan(home.left + home.width);
  expect(inside('bracket-m74').getByText('Winner Group E')).toBeOnTheScreen();
  expect(inside('bracket-m89').getAllByText('TBD')).toHaveLength(2);
});

test('turns the swipe between segments off on the bracket', async () => {
  const canSwipe = () =>
    screen.UNSAFE_root.findAll(({ props }) => 'swipeEnabled' in props)[0].props.swipeEnabled;
  await launch();
  await tapTab('Tables');
  expect(canSwipe()).toBe(true);
  await tapTab('Bracket');
  expect(canSwipe()).toBe(false);
});

test('the whole bracket shows a shoot-out, and marks a match in play', async () => {
  await openBracket('2026-06-30T01:30:00Z');
  await tap('Whole bracket');
  expect(screen.getByTestId('bracket-m74')).toHaveTextContent('GER1(3)PAR1(4)');
  expect(inside('bracket-m75').getByTestId('live-mark')).toBeOnTheScreen();
  expect(screen.getAllByTestId('live-mark')).toHaveLength(1);
  expect(button(/^Round of 32, Netherlands 0–0 Morocco, \d+′$/)).toBeOnTheScreen();
});

test('scrolled across to the final, the last rounds close up into one screen; scrolled back, all return', async () => {
  const scrollTo = (x) =>
    perform(() =>
      fireEvent.scroll(screen.getByTestId('bracket'), { nativeEvent: { contentOffset: { x, y: 0 } } }),
    );
  await openBracket(TOURNAMENT_OVER);
  await scrollTo(672);
  expect(idsOf('bracket').sort()).toEqual(['m101', 'm102', 'm103', 'm104']);
  for (const id of idsOf('bracket')) expect(frame(id).top + frame(id).height).toBeLessThan(400);
  await scrollTo(0);
  expect(idsOf('bracket')).toHaveLength(32);
});

test('from the whole bracket, the close-up opens on the path’s last match, or on the one tapped', async () => {
  const openingLeft = () => screen.getByTestId('bracket').props.contentOffset.x;
  await openBracket(TOURNAMENT_OVER);
  expect(screen.queryByTestId('veil')).toBeNull();
  await press(screen.getAllByRole('button', { name: 'Show the path of Spain' })[0]);
  expect(screen.getByTestId('veil')).toBeOnTheScreen();
  await tap('Whole bracket');
  await tap('Close up');
  expect(frame('m104').left + frame('m104').width - openingLeft()).toBeLessThanOrEqual(320);
  await tap('Whole bracket');
  await tap(/^Round of 16, Portugal/);
  expect(frame('m93').left - openingLeft()).toBe(8);
});

test('on Android, two fingers pinch the bracket and do not scroll it', async () => {
  const gestures = recordGestures();
  await openBracket();
  await perform(() => pinchOverScrollView(gestures, 0.5));
  expect(button('Close up')).toBeOnTheScreen();
  await perform(() => pinchOverScrollView(gestures, 2));
  expect(button('Whole bracket')).toBeOnTheScreen();
});
