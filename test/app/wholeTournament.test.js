// Every phone holds every match, squad and listed article, by the same requests.
import { screen } from '@testing-library/react-native';
import { paths } from '../../src/feed';
import { selectMatches, selectProblem, selectStoredCounts, watchPath } from '../../src/redux/feed';
import { MINUTE, SECOND } from '../../src/time';
import {
  back,
  goOffline,
  inside,
  launch,
  leaveApp,
  open,
  pass,
  press,
  pullToRefresh,
  quit,
  requestsDuring,
  restart,
  returnToApp,
  tap,
} from './support/app';
import { fixChance } from './support/chance';
import { files, filesIn, reset as resetFiles } from './support/native/files';
import { network, setOnline } from './support/native/network';
import { storage } from './support/native/storage';
import { openNewsroom, story } from './support/newsroom';
import {
  brazilGoal,
  feed,
  NOT_FOUND,
  TOURNAMENT_OVER,
  travelTo,
  TWO_IN_PLAY,
  withCoreFeedOnly,
  withoutStream,
  withStandIn,
} from './support/standIn';
import { comparable, launchStore } from './support/store';

withStandIn();

const MBAPPE = { teamId: 'fra', id: 'fra-10' };
const SERVER_ERROR = { ...NOT_FOUND, status: 500 };

const isPack = (path) => path.startsWith('/packs/');
const answerPacks = (answer) =>
  (network.meddle = (path, real) => (isPack(path) ? answer(real, path) : undefined));
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const expectFigure = (label) => expect(screen.getByLabelText(label)).toBeOnTheScreen();
const showLineups = () => press(screen.getByLabelText('Lineups'));

async function everyMatchAndTeam() {
  const [matches, teams] = [await feed.get(paths.matches), await feed.get(paths.teams)];
  return [...matches.map(({ id }) => paths.match(id)), ...teams.map(({ id }) => paths.team(id))];
}

test.each([
  ['with two matches in play', TWO_IN_PLAY],
  ['after the final', TOURNAMENT_OVER],
])('after one launch %s, every match and squad is there offline, as the feed has it', async (_, at) => {
  travelTo(at);
  feed.freeze();
  await launchStore();
  setOnline(false);
  files.log = [];
  const phone = await launchStore();
  expect(files.log).toEqual([]);

  for (const path of await everyMatchAndTeam()) {
    // A screen takes the match itself from the list.
    const withoutMatch = ({ match, ...answer }) => answer;
    expect(withoutMatch(await phone.shown(path))).toEqual(withoutMatch(comparable(await feed.get(path))));
  }
  expect(await phone.shown(paths.matches)).toEqual(comparable(await feed.get(paths.matches)));
  expect(selectStoredCounts(phone.getState())).toMatchObject({ matches: 104, details: 104, squads: 48 });
});

test('today’s matches come first, and a later launch fetches only the packs that have changed', async () => {
  travelTo('2026-06-24T12:00:00Z');
  const first = (await requestsDuring(launchStore)).filter(isPack);
  expect(first).toHaveLength(30);
  expect(first.slice(0, 2).sort()).toEqual(['/packs/matches-8', '/packs/matches-9']);
  expect((await requestsDuring(launchStore)).filter(isPack)).toEqual([]);

  await feed.addEvent('m1', { type: 'YELLOW', minute: 5, teamId: 'mex', playerId: 'mex-9' });
  expect((await requestsDuring(launchStore)).filter(isPack).sort()).toEqual([
    '/packs/matches-1',
    '/packs/teams-A',
  ]);
  expect(filesIn('packs')).toHaveLength(30);
});

describe.each([
  ['with', undefined],
  ['without', 'absent'],
])('%s the stream, two fans make the same requests', (_, fault) => {
  /** Every request, with its time and headers, of a new phone from before two final whistles until after them. */
  async function requestsOf(visit) {
    fixChance(() => 0.5);
    storage.items.clear();
    resetFiles();
    travelTo('2026-06-24T23:58:00Z');
    network.requests = [];
    await visit();
    const [{ at: start }] = network.requests;
    const line = ({ at, path, headers }) =>
      `${Math.round((at - start) / (5 * SECOND))} ${path} ${headers['If-None-Match']}`;
    return network.requests.map(line).sort();
  }

  beforeEach(() => feed.breakStream(fault));

  test('although one opens every match and team, again and again', async () => {
    const everything = await everyMatchAndTeam();
    const fanWhoOpens = (opened) => async () => {
      const phone = await launchStore();
      for (let round = 0; round < 4; round += 1) {
        const stops = opened.map((path) => phone.dispatch(watchPath(path)));
        await Promise.all(opened.map(phone.shown));
        await pass(MINUTE, 10 * SECOND);
        stops.forEach((stop) => stop());
      }
      expect(selectMatches(phone.getState()).find(({ id }) => id === 'm49').status).toBe('FINISHED');
      await phone.close();
    };
    expect(await requestsOf(fanWhoOpens(everything))).toEqual(await requestsOf(fanWhoOpens([])));
  });

  test('whichever screens they wait on, refresh, retry and return to', async () => {
    const fanWhoOpens =
      (first, ...others) =>
      async () => {
        answerPacks(() => SERVER_ERROR);
        await launch();
        await open(...first);
        answerPacks(() => undefined);
        await press(screen.getByLabelText('Try again'));
        for (const place of others) {
          await open(...place);
          await pullToRefresh();
          await pass(10 * SECOND, 10 * SECOND);
        }
        await leaveApp();
        await returnToApp();
        await quit();
      };
    const one = await requestsOf(
      fanWhoOpens(['Team', { id: 'arg' }], ['Match', { id: 'm49' }], ['Player', MBAPPE], ['Transfers']),
    );
    const other = await requestsOf(
      fanWhoOpens(['Match', { id: 'm1' }], ['Team', { id: 'hai' }], ['Match', { id: 'm90' }], ['Teams']),
    );
    expect(other).toEqual(one);
  });
});

describe('offline', () => {
  test('a player who was opened a fortnight ago has the matches of his minutes', async () => {
    travelTo('2026-06-26T12:00:00Z');
    await launch();
    await open('Player', MBAPPE);
    expectFigure('Matches played: 2');
    await restart(() => travelTo('2026-07-09T23:30:00Z'));
    await goOffline();
    await open('Player', MBAPPE);
    expectFigure('Matches played: 6');
    const { minutes } = (await feed.get(paths.scorers)).find(({ playerId }) => playerId === MBAPPE.id);
    expect(minutes).toBeGreaterThan(500);
    expectFigure(`Minutes: ${minutes}`);
  });

  test('a match that was opened before its lineups were out has them', async () => {
    travelTo('2026-06-24T14:00:00Z');
    await launch();
    await open('Match', { id: 'm50' });
    await showLineups();
    expectText(/not out yet/i);
    await restart(() => travelTo('2026-06-24T21:45:00Z'));
    await goOffline();
    await open('Match', { id: 'm50' });
    await showLineups();
    expectText('Achraf Hakimi');
    expectText('Offline – updated 17:45');
  });

  test('a screen whose newer part never came has the age of the older one', async () => {
    travelTo('2026-06-24T14:00:00Z');
    await launch();
    answerPacks(() => new Promise(() => {}));
    await restart(() => travelTo('2026-06-24T21:45:00Z'));
    await open('Match', { id: 'm50' });
    expectText('Updating – scores as of 10:00');
    await goOffline();
    await restart();
    expectText('Offline – updated 17:45');
    await open('Match', { id: 'm50' });
    expect(inside('screen-Match').getByText('Offline – updated 10:00')).toBeOnTheScreen();
  });
});

test('a Player follows a goal and the minutes, with no request', async () => {
  await launch();
  await open('Player', { teamId: 'bra', id: 'bra-1' });
  const keeper = async () => (await feed.get(paths.team('bra'))).squad.find(({ id }) => id === 'bra-1');
  const { minutes } = await keeper();
  const made = await requestsDuring(async () => {
    await feed.addEvent('m49', { ...brazilGoal, playerId: 'bra-1' });
    await pass(2 * MINUTE, 10 * SECOND);
  });
  expectFigure('Goals: 1');
  expectFigure(`Minutes: ${minutes + 2}`);
  expect(made).toEqual([]);
});

test('a match that no pack has is not available, and is not asked for', async () => {
  await launch();
  expect(await requestsDuring(() => open('Match', { id: 'm999' }))).toEqual([]);
  expectText('Not available');
});

test('on a feed with only the core routes, a screen asks for itself and follows a goal', async () => {
  withCoreFeedOnly();
  feed.freeze();
  await launch();
  expect(await requestsDuring(() => open('Player', { teamId: 'bra', id: 'bra-9' }))).toEqual(['/teams/bra']);
  expectFigure('Goals: 2');
  await feed.addEvent('m49', brazilGoal);
  expect(await requestsDuring(() => pass(30 * SECOND, 5 * SECOND))).toContain('/teams/bra');
  expectFigure('Goals: 3');
  await back();
  expect(await requestsDuring(() => open('Match', { id: 'm1' }))).toContain('/matches/m1');
  expect(screen.getAllByText(/Quiñones/).length).toBeGreaterThan(0);
});

describe('a fault', () => {
  test('a minute of 404 on every route loses no squad, and makes no screen ask for itself', async () => {
    await launch();
    await feed.fault({ status: 404 });
    await restart();
    expect(await requestsDuring(() => open('Team', { id: 'arg' }))).toEqual([]);
    await pass(SECOND);
    expectText('Lionel Messi');
  });

  test('nor does one ask when such a minute ends, with no stream and a match in play', async () => {
    withoutStream();
    const phone = await launchStore();
    network.meddle = () => NOT_FOUND;
    await leaveApp();
    await returnToApp();
    phone.dispatch(watchPath(paths.team('arg')));
    network.meddle = () => {};
    expect(await requestsDuring(() => pass(MINUTE, 10 * SECOND))).not.toContain(paths.team('arg'));
    expect(selectProblem(phone.getState(), paths.standings)).toBeUndefined();
  });

  test('a table that could not be refreshed gives its age to the Match or Team that shows it', async () => {
    travelTo('2026-06-24T14:00:00Z');
    await launch();
    network.meddle = (path) => (path === paths.standings ? SERVER_ERROR : undefined);
    await restart(() => travelTo(TWO_IN_PLAY));
    await open('Match', { id: 'm50' });
    expect(screen.queryByRole('alert')).toBeNull();
    await tap('Group C table');
    expectText('Offline – updated 10:00');
    await open('Team', { id: 'mar' });
    expect(inside('screen-Team').getByText('Offline – updated 10:00')).toBeOnTheScreen();
  });

  test('once the feed no longer has packs, a screen asks for itself', async () => {
    await launch();
    await restart(withCoreFeedOnly);
    expect(await requestsDuring(() => open('Team', { id: 'arg' }))).toEqual(['/teams/arg']);
  });

  test('responses that break before they are read fail, and everything behind them loads', async () => {
    let cuts = 3;
    network.meddle = (path, answer) =>
      path !== paths.live && path.lastIndexOf('/') > 0 && cuts-- > 0
        ? { ...answer, isCutUnread: true }
        : undefined;
    await launchStore();
    expect(filesIn('packs')).toEqual([]);
    await pass(13 * SECOND);
    expect(['packs', 'crests'].map((name) => filesIn(name).length)).toEqual([30, 48]);
    expect(filesIn('pictures').length).toBeGreaterThan(0);
    expect(filesIn('articles')).toHaveLength((await feed.get(paths.headlines)).length);
  });

  test.each([
    ['is damaged', () => filesIn('packs').forEach((uri) => files.byUri.set(uri, '{"revis')), 0],
    ['is never read to its end', () => (files.hangs = () => true), 10 * SECOND],
  ])('a pack whose file %s is fetched again', async (_, spoil, wait) => {
    await launch();
    spoil();
    await open('Team', { id: 'arg' });
    await pass(wait + SECOND);
    expectText('Lionel Messi');
  });

  test('a correction whose body fails leaves one version, whole, on screen and when shared', async () => {
    const plain = { imageUrl: null, thumbnailUrl: null };
    const newsroom = openNewsroom([story(0, plain)]);
    await launch();
    newsroom.articles = [
      story(0, { ...plain, revision: 'second', title: 'New title', bodyMarkdown: 'New text.' }),
    ];
    network.meddle = (path) => (path === '/articles/s0' ? SERVER_ERROR : undefined);
    await restart();
    await open('Article', { id: 's0' });
    const expectVersion = async (title, text) => {
      expect(inside('screen-Article').getByText(title)).toBeOnTheScreen();
      expect(inside('screen-Article').getByText(text)).toBeOnTheScreen();
      await tap('Share article');
      expect(files.shared.at(-1).text).toMatch(new RegExp(`^${title}\\n.*\\n\\n${text}`));
    };
    await expectVersion('Story 0', 'Text of 0.');
    network.meddle = () => {};
    await pass(5 * SECOND);
    await expectVersion('New title', 'New text.');
  });
});
