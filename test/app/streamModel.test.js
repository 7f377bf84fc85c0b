// Stream messages, polls and reconnections in any order, against the real store and the real feed.
import * as fc from 'fast-check';
import { isInPlay } from '../../contract';
import { paths } from '../../src/feed';
import { checkPermission } from '../../src/redux/alerts';
import { refreshByHand, selectAnswer, selectMatches, watchPath } from '../../src/redux/feed';
import { settingsChanged } from '../../src/redux/settings';
import { SECOND } from '../../src/time';
import { pass, settle } from './support/app';
import { fixChance } from './support/chance';
import { cutOpenBodies, network, setOnline } from './support/native/network';
import { notifications } from './support/native/notifications';
import { setAppState } from './support/native/system';
import { feed, withStandIn, worldTime } from './support/standIn';
import { openPhone } from './support/store';

withStandIn();

let phone;
afterEach(() => phone.close());

const SHARED_CACHE = 3 * SECOND;
const SCORERS = [
  ['m49', 'bra-9'],
  ['m49', 'sco-4'],
  ['m50', 'mar-2'],
  ['m50', 'hai-9'],
];

const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('goal'), scorer: fc.constantFrom(...SCORERS) }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('wait'), seconds: fc.constantFrom(1, 2, 9, 31) }) },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('stream'),
      fault: fc.constantFrom(undefined, undefined, 'refused', 'cut', 'buffered'),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constantFrom('refresh', 'refresh', 'hold', 'release', 'cut', 'reopen', 'reconnect'),
    }),
  },
);

const withoutBlanks = (document) =>
  JSON.parse(
    JSON.stringify(document, (key, field) => (field?.length === 0 ? undefined : (field ?? undefined))),
  );

/** Puts a shared cache, and a link that can hold answers back, between the phone and the feed. */
function unreliableLink() {
  const cached = new Map();
  const link = { held: null };
  const { transport } = network;
  network.transport = async (path, headers) => {
    if (path === paths.live) return transport(path, headers);
    if (!(worldTime() - cached.get(path)?.at < SHARED_CACHE))
      cached.set(path, { at: worldTime(), answer: transport(path, {}) });
    return cached.get(path).answer;
  };
  network.meddle = (path) =>
    link.held && path !== paths.live ? new Promise((deliver) => link.held.push(deliver)) : undefined;
  link.hold = () => (link.held ??= []);
  link.release = () => {
    link.held?.reverse().forEach((deliver) => deliver());
    link.held = null;
  };
  return link;
}

const SEEDS = [1, 2, 3, 4];

test.each(SEEDS)(
  'the app ends equal to the feed, with no score going back and no alert repeated (seed %i)',
  async (seed) => {
    const [steps] = fc.sample(fc.array(step, { minLength: 40, maxLength: 40 }), { seed, numRuns: 1 });
    const chances = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 500 });
    let drawn = 0;
    fixChance(() => chances[drawn++ % chances.length] / 1000);
    notifications.permission = { status: 'granted' };
    const link = unreliableLink();
    phone = await openPhone();
    const { dispatch, getState } = phone;
    dispatch(settingsChanged({ alertGoals: true }));
    phone.start();
    await dispatch(checkPermission());
    [paths.match('m49'), paths.team('bra')].forEach((path) => dispatch(watchPath(path)));
    await settle();

    const goalsSeen = new Map();
    const setbacks = [];
    phone.subscribe(() => {
      const tallies = [
        ...selectMatches(getState()).flatMap(({ id, homeScore = 0, awayScore = 0 }) => [
          [`${id} home`, homeScore],
          [`${id} away`, awayScore],
        ]),
        ...selectAnswer(getState(), paths.scorers).map(({ playerId, goals }) => [playerId, goals]),
      ];
      for (const [key, goals] of tallies) {
        if (goals < goalsSeen.get(key)) setbacks.push(key);
        goalsSeen.set(key, goals);
      }
    });

    const actions = {
      async goal({ scorer: [id, playerId] }) {
        const { minute } = (await feed.get(paths.match(id))).match;
        await feed.addEvent(id, { type: 'GOAL', minute, teamId: playerId.slice(0, 3), playerId });
      },
      wait: ({ seconds }) => pass(seconds * SECOND),
      stream: ({ fault }) => feed.breakStream(fault),
      refresh: () => void dispatch(refreshByHand([paths.matches, paths.standings, paths.scorers])),
      hold: link.hold,
      release: link.release,
      cut: cutOpenBodies,
      reopen: () => ['background', 'active'].forEach(setAppState),
      reconnect: () => [false, true].forEach((isOnline) => setOnline(isOnline)),
    };
    for (const { kind, ...details } of steps) {
      await actions[kind](details);
      await settle();
    }

    link.release();
    await feed.breakStream();
    feed.freeze();
    // Longer than the longest back-off, so that the stream is heard again.
    await pass(5.5 * 60 * SECOND, 5 * SECOND);

    const matches = await feed.get(paths.matches);
    const inPlay = matches.filter(isInPlay).map(({ id }) => paths.match(id));
    expect(inPlay).toHaveLength(2);
    for (const path of [paths.matches, paths.standings, paths.scorers, paths.team('bra'), ...inPlay]) {
      expect(withoutBlanks(selectAnswer(getState(), path))).toEqual(withoutBlanks(await feed.get(path)));
    }
    expect(setbacks).toEqual([]);
    const alerts = notifications.shown.map(({ title, body }) => `${title} ${body}`);
    expect(alerts.length).toBeGreaterThan(0);
    expect(alerts).toEqual([...new Set(alerts)]);
  },
);
