import { screen } from '@testing-library/react-native';
import {
  back,
  idsOf,
  inside,
  labelOf,
  launch,
  open,
  press,
  pullToRefresh,
  rewriteAnswers,
  settle,
  showWholeList,
  tap,
  tapTab,
} from './support/app';
import { setScreen } from './support/native/system';
import { brazilGoal, feed, TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';

withStandIn();

const KOREA_LOSING = '2026-06-25T02:40:00Z';

/** Each row's label, up to its figures. */
const placesIn = (table) =>
  inside(`table-${table}`)
    .getAllByTestId('standing')
    .map((row) => labelOf(row).split(', Played')[0]);

async function openTables(instant) {
  if (instant) travelTo(instant);
  await launch();
  await tapTab('Tables');
}

describe('opening', () => {
  const groupsDrawn = () => screen.queryAllByTestId(/^table-/).map(({ props }) => props.testID.at(-1));
  const chosenSegment = () => labelOf(inside('screen-Tables').getByRole('tab', { selected: true }));

  test('it is on the group in play, stays there through the whistle, and has moved on at the next visit', async () => {
    await openTables();
    expect(groupsDrawn()[0]).toBe('C');
    for (const id of ['m49', 'm50']) await feed.finish(id, 0, 1);
    await open('Team', { id: 'bra' });
    await back();
    expect(groupsDrawn()[0]).toBe('C');
    await tapTab('Live');
    travelTo('2026-06-25T00:30:00Z');
    await pullToRefresh();
    await tapTab('Tables');
    expect(groupsDrawn()[0]).toBe('A');
  });

  test('on semi-final day it is on the semi-finals, and another segment stays chosen', async () => {
    await openTables('2026-07-14T16:00:00Z');
    expect(chosenSegment()).toBe('Bracket');
    expect(idsOf('bracket').sort()).toEqual(['m101', 'm102', 'm103', 'm104']);
    await tapTab('Scorers');
    await tapTab('Live');
    await tapTab('Tables');
    expect(chosenSegment()).toBe('Scorers');
  });
});

describe('Groups', () => {
  test('before any match there are no marks, and no thirds', async () => {
    await openTables('2026-06-10T12:00:00Z');
    await showWholeList('groups');
    const labels = screen.getAllByTestId('standing').map(labelOf);
    expect(labels).toHaveLength(48);
    expect(labels.filter((label) => !/^\d\. [^,]+, Played 0/.test(label))).toEqual([]);
    expect(screen.queryByText('Third-placed teams')).toBeNull();
  });

  test.each([
    [320, 'SCO'],
    [360, 'Scotland'],
  ])('%i points wide, a row reads “%s”', async (width, name) => {
    setScreen({ width });
    await openTables();
    expect(inside('table-C').getByText(name)).toBeOnTheScreen();
  });

  test('a group in play shows as it stands, with who has moved, and only the certain are through or out', async () => {
    await openTables(KOREA_LOSING);
    expect(inside('table-A').getByText('As it stands')).toBeOnTheScreen();
    expect(placesIn('A').slice(0, 3)).toEqual([
      '1. Mexico, Through, Playing now',
      '2. South Africa, Qualifying for now, Up 2, Playing now',
      expect.stringMatching(/^3\. South Korea, .*Down 1, Playing now$/),
    ]);
    expect(
      inside('table-A').getByRole('button', { name: /South Africa.*Played 3.*Points 4$/ }),
    ).toBeOnTheScreen();
    expect(inside('table-B').queryByText('As it stands')).toBeNull();
    expect(placesIn('B')).toEqual([
      '1. Switzerland, Through',
      '2. Canada, Through',
      expect.stringMatching(/^3\. Bosnia/),
      '4. Qatar, Eliminated',
    ]);
  });

  test('an open table follows a goal', async () => {
    await openTables();
    const brazil = () => labelOf(inside('table-C').getByRole('button', { name: /Brazil/ }));
    const goalsFor = () => Number(/Goals for (\d+)/.exec(brazil())[1]);
    const before = goalsFor();
    await feed.addEvent('m49', brazilGoal);
    await settle();
    expect(goalsFor()).toBe(before + 1);
  });

  test('the thirds are one tap from the top, as they stand, with their groups', async () => {
    await openTables(KOREA_LOSING);
    await tap('Third-placed teams');
    const places = placesIn('thirds');
    expect(inside('table-thirds').getByText('As it stands')).toBeOnTheScreen();
    expect(places.map((place) => /Group (.)/.exec(place)[1]).sort()).toEqual([...'ABCDEFGHIJKL']);
    expect(places.map((place) => /Qualifying|Through/.test(place))).toEqual([
      ...Array(8).fill(true),
      ...Array(4).fill(false),
    ]);
    expect(inside('table-thirds').getByRole('button', { name: /South Korea/ })).toHaveTextContent(
      /KORGroup A/,
    );
  });

  test('on a feed that does not say how a group stands, nobody is through or holds a place in it', async () => {
    rewriteAnswers(/^\/standings$/, (rows) => rows.map(({ live, fate, thirdRank, ...row }) => row));
    await openTables(KOREA_LOSING);
    expect(inside('table-A').getByText('Matches in play are not counted yet')).toBeOnTheScreen();
    expect(placesIn('A').slice(0, 2)).toEqual(['1. Mexico, Playing now', '2. South Korea, Playing now']);
    expect(placesIn('B')[0]).toBe('1. Switzerland, Qualifying for now');
  });

  test('keeps the server’s order: level on points, the winner of their match is first despite goal difference', async () => {
    travelTo(TOURNAMENT_OVER);
    const scores = {
      'mex rsa': [9, 0],
      'mex kor': [0, 1],
      'cze mex': [0, 9],
      'kor cze': [1, 0],
      'rsa kor': [1, 0],
      'cze rsa': [0, 0],
    };
    for (const match of (await feed.get('/matches')).filter(({ group }) => group === 'A')) {
      await feed.finish(match.id, ...scores[`${match.homeTeamId} ${match.awayTeamId}`]);
    }
    await launch();
    await tapTab('Tables');
    await tapTab('Groups');
    const [first, second] = inside('table-A').getAllByTestId('standing').map(labelOf);
    expect(first).toMatch(/^1\. South Korea.*Goal difference 1, Points 6$/);
    expect(second).toMatch(/^2\. Mexico.*Goal difference 17, Points 6$/);
  });
});

test('a scorer opens Player Stats, and a team name opens Team', async () => {
  travelTo(TOURNAMENT_OVER);
  await launch();
  await tapTab('Tables');
  await tapTab('Scorers');
  expect(screen.getByText('Minutes include added time.')).toBeOnTheScreen();
  await tap(/^1\. Kylian Mbappé, Goals 10, Assists 4, Minutes 7\d\d$/);
  for (const fact of ['Goals: 10', 'Assists: 4', 'Matches played: 8'])
    expect(screen.getByLabelText(fact)).toBeOnTheScreen();
  expect(screen.getByText('Minutes include added time.')).toBeOnTheScreen();
  await back();
  await press(screen.getAllByRole('button', { name: 'France' })[0]);
  expect(screen.getByText(/^Group I\sCoach: Didier Deschamps$/)).toBeOnTheScreen();
  expect(idsOf('match')).toHaveLength(8);
  expect(screen.getAllByRole('button', { name: /^\d+, / })).toHaveLength(26);
});
