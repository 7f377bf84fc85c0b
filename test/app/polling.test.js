import { PassThrough } from 'node:stream';
import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../../src/time';
import {
  back,
  button,
  goOffline,
  goOnline,
  idsOf,
  inside,
  launch,
  leaveApp,
  open,
  pass,
  perform,
  pullToRefresh,
  requestsDuring,
  restart,
  returnToApp,
  rewriteAnswers,
  settle,
  tap,
  tapTab,
  timesOf,
} from './support/app';
import { network, setOnline } from './support/native/network';
import { storage } from './support/native/storage';
import { brazilGoal, feed, travelTo, withoutStream, withStandIn } from './support/standIn';
import { comparable, launchStore } from './support/store';

withStandIn();
beforeEach(withoutStream);

const TODAY = '/matches?date=2026-06-24';
const REST_DAY = '2026-07-08T16:00:00Z';

const LISTS = [
  '/matches',
  '/teams',
  '/standings',
  '/scorers',
  '/headlines',
  '/availability',
  '/jackpot',
  '/publisher',
  '/packs',
  '/totals',
  '/transfers',
];

const pollsDuring = async (action) => (await requestsDuring(action)).filter((path) => path !== '/live');

describe('the schedule', () => {
  test('asks for the day and its matches in play every 30 s, and for every list each 5 min', async () => {
    await launchStore();
    await pass(5.5 * MINUTE, 10 * SECOND);
    expect(timesOf(TODAY)).toEqual([30, 60, 90, 120, 150, 180, 210, 240, 270, 330]);
    for (const path of ['/matches/m49', '/matches/m50'])
      expect(timesOf(path)).toEqual([0, 30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330]);
    // Two goals come in this time. The bracket as it stands follows each, a poll later.
    expect(timesOf('/matches')).toEqual([0, 90, 300, 330]);
    // The tables follow at once, and again in case a shared cache lagged.
    expect(timesOf('/standings')).toEqual([0, 60, 90, 300, 330]);
  });

  test('asks only every 5 min with no match in play', async () => {
    travelTo(REST_DAY);
    await launchStore();
    expect(await pollsDuring(() => pass(10 * MINUTE, 30 * SECOND))).toEqual([...LISTS, ...LISTS]);
  });

  test('asks at once at a kickoff, and every 30 s while the start is late', async () => {
    travelTo('2026-07-09T19:59:15Z');
    await feed.patch('m97', { status: 'SCHEDULED' });
    await launchStore();
    await pass(2 * MINUTE, 5 * SECOND);
    expect(timesOf('/matches?date=2026-07-09')).toEqual([45, 60, 90, 120]);
  });

  test('is silent in the background, and asks at once on return and on reconnecting', async () => {
    await launchStore();
    await leaveApp();
    expect(await requestsDuring(() => pass(6 * MINUTE, MINUTE))).toEqual([]);
    expect(await requestsDuring(returnToApp)).toContain('/matches');
    await goOffline();
    expect(await requestsDuring(goOnline)).toContain('/matches');
  });

  test('a card and a result each reach the tables, the squads and the detail at the next poll', async () => {
    feed.freeze();
    const phone = await launchStore();
    for (const change of [
      () => feed.addEvent('m49', { ...brazilGoal, type: 'YELLOW' }),
      () => feed.finish('m49', 0, 1),
    ]) {
      await change();
      await pass(30 * SECOND, 10 * SECOND);
      for (const path of ['/standings', '/scorers', '/teams/bra', '/matches/m49'])
        expect(await phone.shown(path)).toEqual(comparable(await feed.get(path)));
    }
  });

  test('the teams that the bracket would get follow a goal at the poll after it', async () => {
    feed.freeze();
    const phone = await launchStore();
    for (let goal = 0; goal < 2; goal += 1)
      await feed.addEvent('m49', { ...brazilGoal, teamId: 'sco', playerId: 'sco-4' });
    await pass(MINUTE, 10 * SECOND);
    expect(await phone.shown('/matches')).toEqual(comparable(await feed.get('/matches')));
  });

  test('a detail from a lagging copy does not take back the goal that the day has shown', async () => {
    feed.freeze();
    const phone = await launchStore();
    const older = await network.transport('/matches/m49', {});
    network.meddle = (path) =>
      path === '/matches/m49' ? new Promise((deliver) => setTimeout(deliver, SECOND, older)) : undefined;
    await feed.addEvent('m49', brazilGoal);
    await pass(32 * SECOND, 2 * SECOND);
    expect((await phone.shown('/matches')).find(({ id }) => id === 'm49').awayScore).toBe(2);
  });

  test('follows a match that was moved off its day', async () => {
    await launch();
    await feed.patch('m49', { status: 'POSTPONED', kickoffUtc: '2026-06-27T18:00:00Z' });
    await pass(30 * SECOND, 10 * SECOND);
    expect(idsOf('match')).not.toContain('m49');
  });

  test('the whole list, though as it was before, undoes a goal that only a day’s answer had shown', async () => {
    feed.freeze();
    await launch();
    const goal = await feed.addEvent('m49', brazilGoal);
    await pass(30 * SECOND, 10 * SECOND);
    await feed.removeEvent('m49', goal.id);
    const statuses = [];
    network.meddle = (path, { status }) => void (path === '/matches' && statuses.push(status));
    await pullToRefresh();
    expect(inside('match-m49').getByText('0–1')).toBeOnTheScreen();
    await pullToRefresh();
    expect(statuses).toEqual([200, 304]);
  });
});

describe('failure', () => {
  test('a 5xx is retried after 2, 4 and 8 s, then at the normal interval, with the scores kept', async () => {
    await launch();
    await feed.fault({ status: 500 });
    await pass(2 * MINUTE, 2 * SECOND);
    expect(timesOf(TODAY)).toEqual([30, 32, 36, 44, 60, 90, 120]);
    expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
    expect(screen.getByText('Offline – updated 18:38')).toBeOnTheScreen();
    await pullToRefresh();
    expect(screen.getByText('Could not refresh. The newspaper is not answering.')).toBeOnTheScreen();
    await feed.fault({});
    await pass(30 * SECOND, 2 * SECOND);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('a request times out after 10 s, and cached scores do not wait for it', async () => {
    await launch();
    network.meddle = () => new Promise(() => {});
    await restart(() => (network.requests = []));
    expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
    await pass(50 * SECOND, 2 * SECOND);
    expect(timesOf('/matches')).toEqual([0, 12, 26, 44]);
  });

  test('a 4xx is not retried, and shows a toast only on pull to refresh', async () => {
    await launch();
    await feed.fault({ status: 404 });
    await pass(50 * SECOND, 2 * SECOND);
    expect(timesOf(TODAY)).toEqual([30]);
    expect(screen.queryByText(/turned the request down/)).toBeNull();
    await pullToRefresh();
    expect(screen.getByText('Could not refresh. The feed turned the request down.')).toBeOnTheScreen();
  });

  test('a body that keeps arriving outlasts the timeout, and one that falls silent does not', async () => {
    const dripping = [];
    network.meddle = (path, answer) => {
      if (path !== '/matches') return answer;
      dripping.push({ body: new PassThrough(), bytes: answer.body });
      return { ...answer, body: dripping.at(-1).body };
    };
    await launch();
    await pass(12 * SECOND);
    const { body, bytes } = dripping[1];
    for (let from = 0; from < bytes.length; from += 10_000) {
      body.write(bytes.subarray(from, from + 10_000));
      await pass(8 * SECOND, 8 * SECOND);
    }
    body.end();
    await settle();
    expect(timesOf('/matches')).toEqual([0, 12]);
    expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
  });

  test('a body that never stops arriving fails after 5 min, and so frees its lane', async () => {
    travelTo(REST_DAY);
    const body = new PassThrough();
    network.meddle = (path, answer) =>
      path === '/teams' && !body.destroyed ? { ...answer, body } : undefined;
    await launchStore();
    async function drip(span) {
      for (let left = span; left > 0; left -= 8 * SECOND) {
        await pass(8 * SECOND, 8 * SECOND);
        await perform(() => body.write(' '));
      }
    }
    await drip(4.5 * MINUTE);
    expect(timesOf('/headlines')).toEqual([]);
    await drip(MINUTE);
    expect(timesOf('/headlines')).toHaveLength(1);
  });

  test('scores are asked for before news and images', async () => {
    const held = [];
    network.meddle = (path) =>
      path === '/matches' ? new Promise((deliver) => held.push(deliver)) : undefined;
    expect(await pollsDuring(launchStore)).toEqual(['/matches', '/teams']);
    expect(await pollsDuring(() => perform(held[0]))).toContain('/headlines');
  });

  test('what a first launch lacks after 18 s of 503 is asked for again within 30 s', async () => {
    travelTo(REST_DAY);
    await feed.fault({ status: 503 });
    await launch();
    await pass(18 * SECOND);
    await feed.fault({});
    await pass(12 * SECOND);
    expect(timesOf('/matches')).toEqual([0, 2, 6, 14, 30]);
    expect(screen.getByText('No matches today')).toBeOnTheScreen();
  });

  test.each([
    [{}, 30],
    [{ 'retry-after': '45' }, 45],
    [{ 'retry-after': 'Wed, 08 Jul 2026 16:00:07 GMT', date: 'Wed, 08 Jul 2026 16:00:00 GMT' }, 7],
  ])('the teams, turned down by a 429 with %j, are asked for again after %i s', async (headers, seconds) => {
    travelTo(REST_DAY);
    network.meddle = (path) => (path === '/teams' ? { status: 429, headers, body: '' } : undefined);
    await launchStore();
    network.meddle = () => {};
    await pass(70 * SECOND);
    expect(timesOf('/teams')).toEqual([0, seconds]);
  });

  test('reopened next morning on a hanging feed, it gives the scores’ age at once', async () => {
    await launch();
    network.meddle = () => new Promise(() => {});
    await restart(() => travelTo('2026-06-25T12:00:00Z'));
    expect(screen.getByText('Updating – scores as of 24 Jun 18:38')).toBeOnTheScreen();
    network.meddle = () => {};
    await pullToRefresh();
    expect(screen.queryByText(/^Updating/)).toBeNull();
  });

  test('old data shows its date once that is not today', async () => {
    await launch();
    await goOffline();
    await restart(() => travelTo('2026-06-25T16:00:00Z'));
    expect(screen.getByText('Offline – updated 24 Jun 18:38')).toBeOnTheScreen();
  });

  test('a first launch with no network says so, and its retry loads everything', async () => {
    setOnline(false);
    await launch();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    await pass(20 * SECOND);
    network.isOnline = true;
    await tap('Try again');
    expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
    expect(inside('match-m49').getAllByTestId('image', { includeHiddenElements: true })).toHaveLength(2);
  });

  test.each([
    ['a captive portal’s page', '<html>Buy more data</html>'],
    ['null', 'null'],
    ['an object', '{"error":1}'],
    ['a list of junk', '[1,{"id":"m49"}]'],
    ['an empty list', '[]'],
  ])('a 200 holding %s counts as a 5xx and empties nothing', async (_, body) => {
    const before = await (await launchStore()).shown('/matches');
    network.meddle = () => ({ status: 200, headers: { 'feed-time': '2030-01-01T00:00:00Z' }, body });
    network.requests = [];
    await launchStore();
    await pass(3 * SECOND);
    expect(timesOf('/matches')).toEqual([0, 2]);
    setOnline(false);
    expect(await (await launchStore()).shown('/matches')).toEqual(before);
  });

  test('a malformed match keeps its cached copy while the others move on', async () => {
    await launch();
    rewriteAnswers(/^\/matches($|\?)/, (matches) =>
      matches.map((match) => ({ ...match, homeScore: match.id === 'm49' ? 'two' : 7 })),
    );
    await pullToRefresh();
    expect(inside('match-m49').getByText('0–1')).toBeOnTheScreen();
    expect(inside('match-m50').getByText('7–1')).toBeOnTheScreen();
  });

  test('an absence with a kind of ban that this app does not know is kept', async () => {
    rewriteAnswers(/^\/availability/, (absences) =>
      absences.map((absence) => ({ ...absence, ban: 'BITING' })),
    );
    const phone = await launchStore();
    const { length } = await feed.get('/availability');
    expect(length).toBeGreaterThan(0);
    expect(await phone.shown('/availability')).toHaveLength(length);
  });

  test('a corrupt cache is replaced from the feed', async () => {
    await launch();
    await restart(() =>
      [...storage.items.keys()]
        .filter((key) => key.includes('cache'))
        .forEach((key) => storage.items.set(key, '{"ids":"[1]"')),
    );
    expect(button(/^Scotland 0–1 Brazil/)).toBeOnTheScreen();
  });
});

test('works on a feed with only the core fields, and ignores unknown ones', async () => {
  const ADDED = /^(period|addedMinute|\w+RedCards|\w+Slot|\w*[pP]layerName|thirdRank|secondYellow|lineups)$/;
  const plain = (value) =>
    JSON.parse(
      JSON.stringify(value, (key, field) => (ADDED.test(key) ? undefined : key === 'city' ? 'City' : field)),
    );
  rewriteAnswers(/^\/(matches|scorers|standings)/, (body) =>
    Array.isArray(body) ? plain(body).map((record) => ({ ...record, extra: {} })) : plain(body),
  );
  await launch();
  await open('Match', { id: 'm49' });
  expect(screen.getByText('Vinícius Júnior')).toBeOnTheScreen();
  await back();
  await tapTab('Tables');
  await tapTab('Scorers');
  expect(screen.getByText('Lionel Messi')).toBeOnTheScreen();
  await tapTab('Bracket');
  expect(screen.getByText('Winner Group E')).toBeOnTheScreen();
});
