// The Pool's screens. poolChanges.test.js has the rules that need no screen.
import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../../src/time';
import { spanish } from '../../src/i18n/spanish';
import { goOffline, idsOf, inside, labelOf, launch, open, press, redrawnBy, settle } from './support/app';
import { setOnline } from './support/native/network';
import { storage } from './support/native/storage';
import { system } from './support/native/system';
import { openPool, storedPredictions, tapLabel, withPredictions } from './support/pool';
import { feed, TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';

withStandIn();

// Czech Republic–Mexico, m53.
const KICKOFF = Date.parse('2026-06-25T01:00:00Z');

const control = (label) => screen.getByLabelText(label);
const rowLabel = (testId) => labelOf(screen.getByTestId(testId));
const tapRow = (id) => press(screen.getByTestId(`entry-${id}`));
const openIds = () =>
  idsOf('entry').filter((id) => screen.getByTestId(`entry-${id}`).props.accessibilityState.expanded);
const change = (id, fields) => feed.patch(id, fields).then(settle);

test('the jackpot’s line opens its details, and the rules say that the chat is the witness', async () => {
  const { amount, currency, howToEnter, rules } = await feed.get('/jackpot');
  await launch();
  await open('Pool');
  expect(screen.getByText('Next lock in 2 h 22 min')).toBeOnTheScreen();
  expect(screen.queryByText(howToEnter)).toBeNull();
  await tapLabel(
    new RegExp(`^Jackpot ${amount.toLocaleString('en-GB')} ${currency}, Sample · Updated 10 Jun`),
  );
  for (const text of [howToEnter, rules, /^Neither Apple nor Google sponsors/, /enter no draw\.$/])
    expect(screen.getByText(text)).toBeOnTheScreen();
  await tapLabel('Close');
  await tapLabel('How the pool works');
  expect(
    screen.getByText(/^Exact score: 3 points.*Each phone locks its own picks.*chat is the witness/s),
  ).toBeOnTheScreen();
});

test('offline, one match is open at a time, a usual score moves on, and one Save stores them all', async () => {
  await launch();
  await goOffline();
  await tapLabel('Pool: Predict the next 2 matches');
  expect([rowLabel('entry-m53'), openIds()]).toEqual(['Czech Republic vs Mexico, 21:00', []]);
  expect(screen.queryByLabelText(/^One goal/)).toBeNull();

  await tapRow('m53');
  await tapLabel('Czech Republic 0–3 Mexico');
  expect([rowLabel('entry-m53'), openIds()]).toEqual(['Czech Republic 0–3 Mexico, Not saved', ['m54']]);
  expect(await redrawnBy('entry', () => tapLabel('One goal more for South Africa'))).toEqual(['m54']);
  await tapRow('m55');
  await tapLabel(/^One goal more/);
  await tapLabel(/^Discard your changes/);
  expect(storedPredictions()).toEqual([]);

  await tapLabel('Save all 2 scores');
  expect(storedPredictions()).toEqual(['m53 cze 0-3 mex null', 'm54 rsa 1-0 kor null']);
  expect(rowLabel('entry-m54')).toBe('South Africa 1–0 South Korea, Saved');
  expect(screen.getByText(/^\d+ matches still to predict$/)).toBeOnTheScreen();
});

test('Live has one line for a fan who plays, and a match’s row has the prediction and its points', async () => {
  await withPredictions({ m53: [0, 3] });
  await launch();
  expect(rowLabel('pool-prompt')).toBe('Pool: 0 pts · 1 to predict');
  expect(inside('match-m53').getByText('0–3')).toBeOnTheScreen();
  await change('m53', { status: 'LIVE', homeScore: 0, awayScore: 1 });
  expect(rowLabel('pool-prompt')).toBe('Pool: 0 pts (+1) · 1 to predict');
  await change('m53', { status: 'FINISHED' });
  expect(rowLabel('pool-prompt')).toBe('Pool: 1 pt · 1 to predict');
  expect(inside('match-m53').getByText('0–3 · 1 pt')).toBeOnTheScreen();
});

test('on Pool Entry an untouched stepper is no prediction, 0–0 is one, and a deletion can be undone', async () => {
  await launch();
  await open('Match', { id: 'm53' });
  await tapLabel('Predict');
  expect(inside('screen-PoolEntry').getByTestId('results-so-far')).toHaveTextContent(/South Africa/);
  const labels = inside('screen-PoolEntry')
    .getAllByLabelText(/^(One goal|Save|Edit|Delete|Czech.*\d–\d)/)
    .map(labelOf);
  expect(labels.filter((label) => /Czech Republic|Mexico/.test(label))).toHaveLength(22);
  expect(control(/^Save /)).toBeDisabled();

  await tapLabel('One goal fewer for Mexico');
  await tapLabel('Save Czech Republic 0–0 Mexico');
  await tapLabel(/^Delete /);
  expect(storedPredictions()).toEqual([]);
  await press(screen.getByText('Undo'));
  expect(storedPredictions()).toEqual(['m53 cze 0-0 mex null']);
  expect(screen.getByText('Your prediction: 0–0', { includeHiddenElements: true })).toBeTruthy();

  await open('PoolEntry', { id: 'm104' });
  expect(screen.getByText('Predictions open once both teams are known.')).toBeOnTheScreen();
});

test('20 is the most, and a Save pressed a second after kickoff is refused before the screen has caught up', async () => {
  await withPredictions({ m53: [2, 19] });
  await launch();
  await open('PoolEntry', { id: 'm53' });
  await tapLabel(/^Edit /);
  await tapLabel('One goal more for Mexico');
  expect(control('One goal more for Mexico')).toBeDisabled();
  travelTo(KICKOFF + SECOND);
  await tapLabel(/^Save /);
  expect(screen.getAllByText(/^Locked: /).length).toBeGreaterThan(0);
  for (const label of [/^Save /, /^Edit /, /^Delete /]) expect(control(label)).toBeDisabled();
  expect(storedPredictions()).toEqual(['m53 cze 2-19 mex null']);
});

test('the inputs say that a match is postponed or that a prediction is set aside, as History does', async () => {
  await withPredictions({ m53: [0, 2] });
  await feed.patch('m53', { status: 'POSTPONED', awayTeamId: 'ned' });
  await launch();
  await open('Pool');
  await tapRow('m53');
  expect(screen.getByText('Postponed')).toBeOnTheScreen();
  expect(
    screen.getByText('The teams changed, so your Czech Republic 0–2 Mexico is set aside.'),
  ).toBeOnTheScreen();
  await feed.finish('m53', 0, 2).then(settle);
  await tapLabel('History');
  expect(rowLabel('set-aside-m53')).toMatch(/Czech Republic 0–2 Mexico, Set aside/);
});

test('Clear my predictions asks first', async () => {
  await withPredictions({ m53: [2, 1] });
  await launch();
  await open('Settings');
  await tapLabel('Clear my predictions');
  await tapLabel('Cancel');
  expect(storedPredictions()).toHaveLength(1);
  await tapLabel('Clear my predictions');
  await tapLabel('Clear');
  expect(storedPredictions()).toEqual([]);
});

test('0–0 in the final is provisional in the break before extra time, and the closing score follows', async () => {
  travelTo('2026-07-19T12:00:00Z');
  await withPredictions({ m104: [0, 0] });
  const isBreakAfter90 = ({ status, minute }) => status === 'HALFTIME' && minute >= 90;
  let instant = Date.parse('2026-07-19T20:55:00Z');
  do travelTo((instant += MINUTE));
  while (!isBreakAfter90((await feed.get('/matches/m104')).match) && instant < Date.parse(TOURNAMENT_OVER));
  await launch();
  await open('Pool');
  expect(control('Your points: 0, +3 in play')).toBeOnTheScreen();
  await tapLabel('History');
  expect(rowLabel('prediction-m104')).toMatch(
    /To extra time, Your prediction: 0–0, 3 points \(provisional\)$/,
  );

  await feed.finish('m104', 1, 0).then(settle);
  expect(rowLabel('prediction-m104')).toMatch(/Missed · 0 points$/);
  await tapLabel('Matches');
  expect(screen.getByText(/^You finish with 0 points\.\sExact scores: 0/)).toBeOnTheScreen();
});

test('History works offline with the feed’s cache gone, leaves out a shoot-out, and shares the score', async () => {
  await withPredictions({ m54: [0, 0] });
  travelTo('2026-06-29T12:00:00Z');
  await withPredictions({ m74: [1, 1] });
  travelTo('2026-06-30T12:00:00Z');
  await withPredictions({});
  for (const key of [...storage.items.keys()]) if (key !== 'predictions') storage.items.delete(key);
  setOnline(false);
  await launch();
  await openPool('History');
  expect(rowLabel('prediction-m74')).toBe(
    'Germany 1–1 (3–4 p) Paraguay, Your prediction: 1–1, Exact score · 3 points',
  );
  await tapLabel('Points by round');
  for (const fact of ['Points: 3', 'Exact score: 1', 'Missed: 1', 'Matchday 3: 0', 'Round of 32: 3'])
    expect(control(fact)).toBeOnTheScreen();
  await tapLabel('Share my score');
  expect(system.sharedTexts).toEqual([
    'My World Cup pool: 3 points. Exact scores: 1. Right outcomes: 0. Missed: 1.\n\nWorld Cup Live Scores',
  ]);
});

test('Spanish shortens “puntos” in one way', () => {
  expect(
    new Set(
      JSON.stringify(spanish)
        .toLowerCase()
        .match(/\bpto?s?\b/g),
    ),
  ).toEqual(new Set(['pt', 'pts']));
});
