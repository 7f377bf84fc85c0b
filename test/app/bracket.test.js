import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { button, idsOf, inside, launch, perform, press, tap, tapTab } from './support/app';
import { pinchOverScrollView, recordGestures } from './support/native/gestures';
import { TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';

withStandIn();

const frame = (id) => StyleSheet.flatten(screen.getByTestId(`bracket-${id}`).props.style);

const openingLeft = () => screen.getByTestId('bracket').props.contentOffset.x;
const scrollTo = (x) =>
  perform(() =>
    fireEvent.scroll(screen.getByTestId('bracket'), { nativeEvent: { contentOffset: { x, y: 0 } } }),
  );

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

test('the round of 32 as it stands is beside each placeholder, in the close-up and the whole bracket', async () => {
  await openBracket();
  expect(screen.getByTestId('bracket-m74')).toHaveTextContent(
    /Winner Group EFor now: Germany.*3rd A\/B\/C\/D\/FFor now: Paraguay$/,
  );
  await tap('Whole bracket');
  expect(screen.getByTestId('bracket-m74')).toHaveTextContent('1EGER?3rdPAR?');
});

describe('a team’s path', () => {
  const showPathOf = (team) => press(screen.getAllByLabelText(new RegExp(`Show the path of ${team}$`))[0]);
  const cards = () => screen.getAllByTestId(/^bracket-m/);
  const idOf = ({ props }) => props.testID.replace('bracket-', '');
  const own = () =>
    cards()
      .filter(({ props }) => props['aria-selected'])
      .map(idOf);
  const ahead = () =>
    cards()
      .filter((card) => within(card).queryByLabelText(/, Still ahead$/))
      .map(idOf);

  test('has its own matches and the way ahead, and brings its latest into view', async () => {
    await openBracket('2026-07-08T16:00:00Z');
    await scrollTo(0);
    await showPathOf('Spain');
    expect([own(), ahead()]).toEqual([
      ['m84', 'm93', 'm98'],
      ['m101', 'm104'],
    ]);
    expect(frame('m98').left - openingLeft()).toBe(8);

    await scrollTo(0);
    await showPathOf('Germany');
    expect([own(), ahead()]).toEqual([['m74'], []]);
    await tap('Hide the path');
    expect(own()).toEqual([]);
  });

  test('is all ahead while the team only holds a place as the tables stand', async () => {
    await openBracket();
    await showPathOf('Germany');
    expect([own(), ahead()]).toEqual([[], ['m74', 'm89', 'm97', 'm101', 'm104']]);
  });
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
  await openBracket();
  await scrollTo(672);
  expect(idsOf('bracket').sort()).toEqual(['m101', 'm102', 'm103', 'm104']);
  for (const id of idsOf('bracket')) expect(frame(id).top + frame(id).height).toBeLessThan(400);
  await scrollTo(0);
  expect(idsOf('bracket')).toHaveLength(32);
});

test('from the whole bracket, the close-up opens on the path’s last match, or on the one tapped', async () => {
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
