import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../../src/time';
import {
  back,
  button,
  goOffline,
  inside,
  labelOf,
  launch,
  open,
  pass,
  press,
  requestsDuring,
  rewriteAnswers,
  settle,
  tap,
  tapTab,
} from './support/app';
import { brazilGoal, feed, TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';

withStandIn();

const labelsOf = (testId) => screen.queryAllByTestId(testId).map(labelOf);
const textsIn = (scope, testId) => scope.queryAllByTestId(testId).map(({ props }) => props.children);
const scorersOf = (side) => textsIn(inside(`scorers-${side}`), 'goalscorer');
const breaks = () => textsIn(screen, 'break');
const header = () => screen.getByTestId('match-header');

async function openMatch(id, instant) {
  if (instant) travelTo(instant);
  await launch();
  await open('Match', { id });
}

test('an own goal is on the side that it counts for, and each goal has the running score', async () => {
  await openMatch('m50', '2026-06-24T22:40:30Z');
  expect(labelsOf('event')).toEqual([
    '39′, Goal, Achraf Hakimi, Morocco, 1–1',
    '10′, Own goal, Yassine Bounou, Haiti, 0–1',
  ]);
  const [hakimi, ownGoal] = screen.getAllByTestId('event');
  expect(hakimi).toHaveStyle({ flexDirection: 'row' });
  expect(ownGoal).toHaveStyle({ flexDirection: 'row-reverse' });
  expect(scorersOf('home')).toEqual(['Achraf Hakimi 39′']);
  expect(scorersOf('away')).toEqual(['Yassine Bounou 10′ (og)']);
});

test('a finished match has its breaks, and no bell', async () => {
  await openMatch('m50', TOURNAMENT_OVER);
  expect(breaks()).toEqual(['Full time · 4–2', 'Half-time · 2–2']);
  expect(screen.queryByRole('button', { name: /alerts for this match/ })).toBeNull();
});

test('a shoot-out shows kick by kick, and then its winner', async () => {
  await openMatch('m74', '2026-06-29T23:22:30Z');
  expect(header()).toHaveTextContent(/1–1 \(2–2 p\)Penalties/);
  const { shootout } = await feed.get('/matches/m74');
  expect(labelsOf('kick').map((label) => label.split(', ', 2))).toEqual(
    shootout.map(({ scored, playerName }) => [scored ? 'Scored' : 'Missed', playerName]).reverse(),
  );
  expect(screen.getByLabelText(/^Germany in the shoot-out: .*Scored/)).toBeOnTheScreen();
  expect(breaks()).toEqual([
    'Shoot-out · 2–2',
    'End of extra time · 1–1',
    'Half-time in extra time · 1–1',
    'End of 90 minutes · 1–1',
    'Half-time · 0–1',
  ]);
  await pass(7 * MINUTE, 10 * SECOND);
  expect(header()).toHaveTextContent(/1–1 \(3–4 p\)After extra time.*Paraguay win on penalties/);
});

test('a knockout won in the 98th minute, with no later event, says extra time on its row and its header', async () => {
  travelTo('2026-06-29T22:40:30Z');
  feed.freeze();
  await feed.addEvent('m74', { type: 'GOAL', minute: 98, teamId: 'ger', playerId: 'ger-7' });
  await feed.patch('m74', { status: 'FINISHED' });
  await launch();
  expect(inside('match-m74').getByText('After extra time')).toBeOnTheScreen();
  await press(screen.getByTestId('match-m74'));
  expect(header()).toHaveTextContent(/2–1After extra time/);
  await open('Match', { id: 'm76' });
  expect(header()).toHaveTextContent(/Full time/);
});

test.each([
  ['22:29', 'To extra time'],
  ['23:13', 'To penalties'],
])('at the break of %s, a level knockout match says what comes next', async (time, next) => {
  await openMatch('m74', `2026-06-29T${time}:00Z`);
  expect(header()).toHaveTextContent(new RegExp(`1–1${next}`));
  await feed.patch('m74', { homeScore: 2, awayScore: 1 });
  await settle();
  expect(header()).toHaveTextContent(/2–1Break/);
});

test('a suspension shows with its note, and is no break', async () => {
  await feed.patch('m50', { status: 'HALFTIME', interruption: 'SUSPENDED', note: 'Lightning nearby' });
  await openMatch('m50');
  expect(header()).toHaveTextContent(/0–1Suspended · 38′/);
  expect(screen.getByTestId('match-remark')).toHaveTextContent('Lightning nearby');
  expect(breaks()).toEqual([]);
});

test('opened early, followed on Live, and opened again offline, its scorers agree with the score', async () => {
  await openMatch('m50', '2026-06-24T22:15:00Z');
  await back();
  travelTo('2026-06-24T23:45:00Z');
  await pass(40 * SECOND, 10 * SECOND);
  await goOffline();
  await press(screen.getByTestId('match-m50'));
  expect(header()).toHaveTextContent(/3–2/);
  expect([...scorersOf('home'), ...scorersOf('away')]).toHaveLength(5);
});

test('a match abandoned at 62′ says so, and keeps its half-time line', async () => {
  travelTo('2026-06-24T23:25:00Z');
  const stop = { status: 'POSTPONED', interruption: 'ABANDONED', period: 'SECOND_HALF', minute: 62 };
  await feed.patch('m50', stop);
  await openMatch('m50');
  expect(header()).toHaveTextContent(/2–2Abandoned · 62′/);
  expect(breaks()).toEqual(['Half-time · 2–2']);
});

test('a 4–2 that is awarded 0–3 has no scorers under the score, and keeps its goals in the timeline', async () => {
  travelTo(TOURNAMENT_OVER);
  await feed.patch('m50', { awarded: true, homeScore: 0, awayScore: 3 });
  await openMatch('m50');
  expect(header()).toHaveTextContent(/0–3Awarded/);
  expect(screen.queryAllByTestId('goalscorer')).toEqual([]);
  expect(screen.queryByText(/to follow/)).toBeNull();
  expect(labelsOf('event').filter((label) => /′, (Own goal|Goal)/.test(label))).toHaveLength(6);
  expect(breaks()).toEqual(['Awarded · 0–3', 'Half-time · 2–2']);
});

test('the group’s table has the score of its other match in play, and follows it', async () => {
  await openMatch('m50');
  await press(screen.getByLabelText('Group C table'));
  const others = () =>
    inside('group-table')
      .getAllByTestId(/^match-m/)
      .map(labelOf);
  expect(others()).toEqual([expect.stringMatching(/^Scotland 0–1 Brazil, 38′/)]);
  await feed.addEvent('m49', brazilGoal);
  await settle();
  expect(others()).toEqual([expect.stringMatching(/^Scotland 0–2 Brazil/)]);
});

test('lineups mark goals, cards and changes, and list who came on', async () => {
  await openMatch('m50', TOURNAMENT_OVER);
  await tapTab('Lineups');
  const { events } = await feed.get('/matches/m50');
  const rowsOf = (teamId) => inside(`lineup-${teamId}`).getAllByLabelText(/./).map(labelOf);
  const changes = events.filter(({ type, teamId }) => type === 'SUB' && teamId === 'mar');
  expect(
    rowsOf('mar')
      .slice(11)
      .map((label) => label.split(', ')[1]),
  ).toEqual(changes.map(({ playerName }) => playerName));
  expect(rowsOf('mar')).toEqual(
    expect.arrayContaining([
      '1, Yassine Bounou, Own goal 10′',
      '2, Achraf Hakimi, Goal 39′',
      expect.stringMatching(/^11, Ismael Saibari, Goal 45\+1′, Went off \d+′$/),
      expect.stringMatching(/^9, Soufiane Rahimi, Came on \d+′, Goal 78′$/),
    ]),
  );
  const booked = events.find(({ type, teamId }) => type === 'YELLOW' && teamId === 'hai');
  expect(rowsOf('hai')).toContainEqual(
    expect.stringMatching(`${booked.playerName}, .*Yellow card ${booked.minute}`),
  );
  expect(screen.getAllByTestId('ball', { includeHiddenElements: true })).toHaveLength(6);
});

test('an undecided side keeps its placeholder, beside the team that would take it', async () => {
  await openMatch('m74');
  expect(header()).toHaveTextContent(/Winner Group\sEFor now: Germany.*3rd A\/B\/C\/D\/FFor now: Paraguay/);
  expect(screen.getByText('The teams are not known yet.')).toBeOnTheScreen();
});

test('a score that is ahead of its events says that details are to follow, and has no running score', async () => {
  await feed.patch('m53', { status: 'LIVE', minute: 5, homeScore: 0, awayScore: 1 });
  await feed.patch('m50', { homeScore: 0, awayScore: 2 });
  await openMatch('m53');
  expect(screen.getByText('Details of the goals are to follow.')).toBeOnTheScreen();
  expect(screen.queryByText(/^No goals/)).toBeNull();
  await open('Match', { id: 'm50' });
  expect(screen.getByText('Details of the goals are to follow.')).toBeOnTheScreen();
  expect(labelsOf('event')).toEqual(['10′, Own goal, Yassine Bounou, Haiti']);
});

test('with no score, an empty timeline does not say that there are no goals', async () => {
  await feed.patch('m53', { status: 'LIVE', homeScore: null, awayScore: null });
  await openMatch('m53');
  expect(screen.getByText('Details of the match are to follow.')).toBeOnTheScreen();
  expect(screen.queryByText(/^No goals/)).toBeNull();
});

test('on a feed that gives only players’ ids, the squads name them', async () => {
  rewriteAnswers(/^\/matches\/m50$/, (detail) => ({
    ...detail,
    events: detail.events.map(({ playerName, relatedPlayerName, ...event }) => event),
  }));
  await openMatch('m50');
  await settle();
  expect(scorersOf('away')).toEqual(['Yassine Bounou 10′ (og)']);
});

test('before kickoff, and offline, it has each side’s results and absences, and the group’s table', async () => {
  await launch();
  await goOffline();
  await press(screen.getByTestId('match-m54'));
  expect(
    inside('results-of-kor')
      .getAllByLabelText(/against/)
      .map(labelOf),
  ).toEqual(['Lost 0–1 against Mexico', 'Won 2–1 against Czech Republic']);
  expect(labelsOf('absence')).toEqual([
    expect.stringMatching(/^Teboho Mokoena, Out, Suspended for two yellow cards/),
  ]);
  await tap('Group A table');
  expect(inside('table-A').getAllByTestId('standing')).toHaveLength(4);
});

test('shows statistics, with a dash for what is not known yet, and lineups, with no request', async () => {
  await launch();
  expect(await requestsDuring(() => press(screen.getByTestId('match-m49')))).toEqual([]);
  expect(screen.getByText(/24 June · 18:00\sMiami Stadium, Miami/)).toBeOnTheScreen();
  expect(button('Turn on alerts for this match')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Predict' })).toBeNull();
  await tapTab('Statistics');
  expect(screen.getByLabelText('Possession %: Scotland –, Brazil –')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Shots: Scotland \d+, Brazil \d+$/)).toBeOnTheScreen();
  await tapTab('Lineups');
  expect(screen.getAllByRole('button', { name: /^\d+, / })).toHaveLength(22);
});

test('explains a match that the feed does not have', async () => {
  await openMatch('m999');
  expect(screen.getByText('Not available')).toBeOnTheScreen();
});
