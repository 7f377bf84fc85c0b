import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Color from 'color';
import { GROUPS } from '../../contract';
import { MINUTE, SECOND } from '../../src/time';
import {
  back,
  button,
  currentRoute,
  goOffline,
  idsOf,
  inside,
  labelOf,
  launch,
  open,
  openFromMore,
  pass,
  perform,
  predict,
  press,
  pullToRefresh,
  restart,
  showWholeList,
  tap,
  tapTab,
} from './support/app';
import { notifications, tapNotification } from './support/native/notifications';
import { system } from './support/native/system';
import { visitEveryScreen } from './support/screens';
import {
  brazilGoal,
  feed,
  TOURNAMENT_OVER,
  travelTo,
  withCoreFeedOnly,
  withStandIn,
} from './support/standIn';

withStandIn();

async function expectGoalWithin30Seconds() {
  await launch();
  // Just after launch, the timeline waits a moment for the stream.
  await pass(5 * SECOND, 5 * SECOND);
  await press(screen.getByTestId('match-m49'));
  expect(screen.getAllByTestId('event')).toHaveLength(1);
  await feed.addEvent('m49', brazilGoal);
  await pass(30 * SECOND, 5 * SECOND);
  expect(inside('match-header').getByText('0–2')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^38′, Goal, .*Brazil, 0–2$/)).toBeOnTheScreen();
  await back();
  expect(inside('match-m49').getByText('0–2')).toBeOnTheScreen();
}

test.each(['absent', 'refused', 'cut', 'buffered'])(
  'acceptance 2 holds with the stream %s',
  async (fault) => {
    await feed.breakStream(fault);
    await expectGoalWithin30Seconds();
  },
);

describe.each([
  ['our feed', () => {}],
  ['a feed with only the core routes and fields', withCoreFeedOnly],
])('on %s', (_, prepareFeed) => {
  beforeEach(prepareFeed);

  test('acceptance 1: a fresh install loads Live, with an empty pool and no favourites', async () => {
    await launch();
    expect(button(/^Scotland 0–1 Brazil, 38′/)).toBeOnTheScreen();
    expect(button(/^Morocco 0–1 Haiti, 38′/)).toBeOnTheScreen();
    await openFromMore('Pool');
    expect(screen.getByText('Make your first prediction.')).toBeOnTheScreen();
    await back();
    await openFromMore('Settings');
    expect(button('Favourite teams, No favourites')).toBeOnTheScreen();
  });

  test(
    'acceptance 2: a goal reaches the score and the timeline within 30 s, with no refresh',
    expectGoalWithin30Seconds,
  );

  test('acceptance 3: on all 12 cards GD is GF − GA and the points are 3W + D', async () => {
    await launch();
    await tapTab('Tables');
    await showWholeList('groups');
    for (const group of GROUPS) {
      const rows = inside(`table-${group}`).getAllByTestId('standing');
      expect(rows).toHaveLength(4);
      for (const row of rows) {
        const cells = within(row)
          .getAllByText(/^[+-]?\d+$/)
          .map((cell) => Number(cell.props.children));
        const [, played, won, drawn, lost, goalsFor, goalsAgainst, goalDiff, points] = cells;
        expect(played).toBeGreaterThanOrEqual(2);
        expect([played, goalDiff, points]).toEqual([
          won + drawn + lost,
          goalsFor - goalsAgainst,
          3 * won + drawn,
        ]);
      }
    }
  });

  test('acceptance 4: Group C and matchday 2 list only those matches, in the phone’s zone', async () => {
    await launch();
    await tapTab('Fixtures');
    await tap('Group C', 'checkbox');
    expect(idsOf('match').length).toBeGreaterThan(2);
    await tap('Matchday 2', 'checkbox');
    expect(idsOf('match')).toHaveLength(2);
    // They kicked off at 22:00 and 00:30 UTC.
    expect(button(/^Scotland 0–1 Morocco, Full time, 18:00, Group C/)).toBeOnTheScreen();
    expect(button(/^Brazil 3–0 Haiti, Full time, 20:30, Group C/)).toBeOnTheScreen();
    expect(screen.getByText(/^Friday,? 19 June$/)).toBeOnTheScreen();
  });

  test('acceptance 5: saving, editing and deleting show in the Pool and survive a restart', async () => {
    async function expectInPoolAfterRestart(label) {
      for (const arrive of [back, () => restart().then(() => openFromMore('Pool'))]) {
        await arrive();
        expect(labelOf(screen.getByTestId('entry-m53'))).toBe(label);
      }
    }
    async function openEntry() {
      await press(screen.getByTestId('entry-m53'));
      await tap('Open your prediction for Czech Republic vs Mexico');
    }
    await launch();
    await openFromMore('Pool');
    await predict('m53', 2, 1);
    await expectInPoolAfterRestart('Czech Republic 2–1 Mexico, Saved');

    await openEntry();
    await tap(/^Edit /);
    await tap('One goal fewer for Czech Republic');
    await tap('Save Czech Republic 1–1 Mexico');
    await expectInPoolAfterRestart('Czech Republic 1–1 Mexico, Saved');

    await openEntry();
    await tap(/^Delete /);
    await expectInPoolAfterRestart('Czech Republic vs Mexico, 21:00');
    expect(screen.getByText('Make your first prediction.')).toBeOnTheScreen();
  });

  test('acceptance 6: Edit and Delete are disabled once the feed says LIVE', async () => {
    await launch();
    await predict('m53', 2, 1);
    expect(button(/^Edit /)).toBeEnabled();
    expect(button(/^Delete /)).toBeEnabled();
    await feed.patch('m53', { status: 'LIVE', minute: 1, homeScore: 0, awayScore: 0 });
    await pass(5 * MINUTE, 30 * SECOND);
    for (const name of [/^Save /, /^Edit /, /^Delete /]) expect(button(name)).toBeDisabled();
    expect(screen.getByText('Locked: this match has kicked off.')).toBeOnTheScreen();
  });

  test.each([
    [2, 1, 'Exact score · 3 points', 3],
    [3, 0, 'Right outcome · 1 point', 1],
    [0, 0, 'Missed · 0 points', 0],
  ])('acceptance 7: a prediction of 2–1 and a final %i–%i give “%s”', async (home, away, outcome, total) => {
    await launch();
    await openFromMore('Pool');
    await predict('m53', 2, 1);
    await back();
    await feed.finish('m53', home, away);
    await pullToRefresh();
    expect(screen.getByLabelText(`Your points: ${total}`)).toBeOnTheScreen();
    await tapTab('History');
    expect(inside('prediction-m53').getByText(outcome)).toBeOnTheScreen();
  });

  test('acceptance 8: reopened offline, Live and News show their cache, the banner and a toast on refresh', async () => {
    await launch();
    await goOffline();
    await restart();
    expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
    expect(screen.getByText('Offline – updated 18:38')).toBeOnTheScreen();
    expect(screen.queryByText(/^Could not refresh/)).toBeNull();
    await pullToRefresh();
    expect(screen.getByText('Could not refresh. Check your connection.')).toBeOnTheScreen();

    await pass(10 * SECOND, 5 * SECOND);
    await tapTab('News');
    expect(screen.getAllByTestId('article').length).toBeGreaterThan(3);
    expect(screen.getByText('Offline – updated 18:38')).toBeOnTheScreen();
    expect(screen.queryByText(/^Could not refresh/)).toBeNull();
    await pullToRefresh();
    expect(screen.getByText('Could not refresh. Check your connection.')).toBeOnTheScreen();
  });

  test('acceptance 9: with permission denied, Settings shows the notice and its button', async () => {
    notifications.permission = { status: 'denied', canAskAgain: false };
    await launch();
    await openFromMore('Settings');
    expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
    await tap('Open system settings');
    expect(system.opened).toEqual(['settings']);
  });

  test('acceptance 10: a favourite’s goal gives an alert, which opens the match', async () => {
    await launch();
    await openFromMore('Settings');
    await tap(/^Favourite teams/);
    await tap('Brazil', 'checkbox');
    await feed.addEvent('m49', brazilGoal);
    await pass(30 * SECOND, 5 * SECOND);
    expect(notifications.shown).toMatchObject([
      { title: 'Goal for Brazil!', body: expect.stringMatching(/^Scotland 0–2 Brazil/) },
    ]);
    await perform(() => tapNotification(notifications.shown[0]));
    expect(currentRoute()).toMatchObject({ name: 'Match', params: { id: 'm49' } });
    expect(inside('match-header').getByText('0–2')).toBeOnTheScreen();
  });

  test('acceptance 11: after choosing Dark and restarting, every screen is dark', async () => {
    await launch();
    await openFromMore('Settings');
    await tap('Theme, System');
    await tap('Dark', 'radio');
    await restart();
    await visitEveryScreen((name) => {
      const frame = screen.getByTestId(`screen-${name}`);
      const [title] = within(frame).getAllByRole('heading');
      expect(Color(StyleSheet.flatten(frame.props.style).backgroundColor).luminosity()).toBeLessThan(0.05);
      expect(Color(StyleSheet.flatten(title.props.style).color).isLight()).toBe(true);
      // Rows and cards are the views that are padded and painted.
      for (const view of frame.findAll((node) => node.type === 'View')) {
        const { backgroundColor, paddingVertical, minHeight } = StyleSheet.flatten(view.props.style) ?? {};
        if (backgroundColor && paddingVertical && minHeight)
          expect(Color(backgroundColor).isDark()).toBe(true);
      }
    });
  });

  test.each([
    ['Spain', ['m84', 'm93', 'm98', 'm101', 'm104']],
    ['France', ['m77', 'm89', 'm97', 'm101', 'm103']],
  ])('acceptance 12: tapping %s highlights every round it played', async (team, path) => {
    travelTo(TOURNAMENT_OVER);
    await launch();
    await open('Tables');
    await tapTab('Bracket');
    const highlighted = () =>
      idsOf('bracket').filter((id) => screen.getByTestId(`bracket-${id}`).props['aria-selected']);
    expect(highlighted()).toEqual([]);
    await press(screen.getAllByLabelText(`Show the path of ${team}`)[0]);
    expect(highlighted()).toEqual(path);
    await tap('Whole bracket');
    expect(highlighted()).toEqual(path);
    expect(idsOf('bracket')).toHaveLength(32);
  });
});
