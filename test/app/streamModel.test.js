// The real store against two real copies of the feed, one of which lags, over a link that does its worst.
import { once } from 'node:events';
import { Agent } from 'node:http';
import * as fc from 'fast-check';
import { REPLAY_START, startStandInFrom } from '../../server/test/standInClient';
import { paths } from '../../src/feed';
import { refreshByHand, selectAnswer } from '../../src/redux/feed';
import { SECOND } from '../../src/time';
import { fixChance } from './support/chance';
import { cutOpenBodies, isListening, network, setOnline } from './support/native/network';
import { setAppState } from './support/native/system';
import { comparable, launchStore } from './support/store';
import { advance, settle } from './support/time';

const LAG = 3 * SECOND;
const SHARED_CACHE = 2 * SECOND;
const HEARTBEAT = 15 * SECOND;
const SCORERS = { 'bra-9': 'm49', 'sco-4': 'm49', 'mar-2': 'm50', 'hai-9': 'm50' };
const TALLIED = [paths.matches, paths.scorers];
const COMPARED = [
  ...[paths.matches, paths.standings, paths.scorers],
  ...['m48', 'm49', 'm50'].map(paths.match),
  ...['bra', 'sco', 'mar', 'hai'].map(paths.team),
];

const agent = new Agent({ keepAlive: true });
let servers;
beforeAll(
  async () => (servers = await Promise.all([1, 2].map(() => startStandInFrom('server/bin/feed.js')))),
);
afterAll(async () => {
  cutOpenBodies();
  agent.destroy();
  await Promise.all(servers.map((server) => server.stop()));
});

const stepOf = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const scorer = fc.constantFrom(...Object.keys(SCORERS));
const anyStep = fc.oneof(
  { weight: 5, arbitrary: stepOf('event', { type: fc.constantFrom('GOAL', 'GOAL', 'YELLOW'), scorer }) },
  { weight: 6, arbitrary: stepOf('wait', { seconds: fc.constantFrom(1, 1, 2, 9, 31) }) },
  { weight: 2, arbitrary: stepOf('link', { isFaulty: fc.boolean() }) },
  ...['whistle', 'refresh', 'cut', 'sleep', 'reconnect', 'restart'].map((kind) => stepOf(kind)),
);

const FAULTS = [
  () => new Promise(() => {}),
  (answer) => new Promise((deliver) => setTimeout(deliver, 6 * SECOND, answer)),
  (answer) => ({ ...answer, isCutUnread: true }),
  (answer) => (Buffer.isBuffer(answer.body) ? { ...answer, cutAfter: 40 } : answer),
  () => ({ status: 502, headers: {}, body: '' }),
];

/** The two copies behind a balancer and a shared cache. `goals` counts what each copy has been told of. */
async function createFeeds(draw) {
  await Promise.all(servers.map((server) => server.reset()));
  const [leader, laggard] = servers.map((server) => ({ server, goals: new Map() }));
  const feeds = { leader, isFaulty: true, streaming: leader };
  const pick = (choices) => choices[Math.floor(draw() * choices.length)];
  const cached = new Map();
  const late = [];
  let beatAt = performance.now();

  network.transport = async (path, headers) => {
    const copy = pick([leader, laggard]);
    if (/^\/(crests|pictures|articles)\//.test(path)) return { status: 404, headers: {}, body: '' };
    if (path === paths.live) {
      feeds.streaming = copy;
      const body = await copy.server.open(path);
      await once(body, 'readable');
      return { status: body.statusCode, headers: body.headers, body };
    }
    if (!(performance.now() - cached.get(path)?.at < SHARED_CACHE))
      cached.set(path, { at: performance.now(), answer: copy.server.ask(path, { agent }) });
    const answer = await cached.get(path).answer;
    const status = answer.headers.etag === headers['If-None-Match'] ? 304 : answer.status;
    return { status, headers: answer.headers, body: answer.bytes };
  };
  network.meddle = (path, answer) => (feeds.isFaulty && draw() < 0.25 ? pick(FAULTS)(answer) : answer);
  network.keepUp = async () => {
    while (late[0]?.dueAt <= performance.now()) await late.shift().change(laggard);
    if (!isListening() || performance.now() - beatAt < HEARTBEAT) return;
    beatAt = performance.now();
    await feeds.streaming.server.moveTo(REPLAY_START);
  };

  feeds.publish = (change) => {
    late.push({ change, dueAt: performance.now() + LAG });
    return change(leader);
  };
  return feeds;
}

function goalsOf(playerId, matches = [], scorers = []) {
  const match = matches.find(({ id }) => id === SCORERS[playerId]);
  return {
    score: match?.[playerId.startsWith(match.homeTeamId) ? 'homeScore' : 'awayScore'],
    scorers: scorers.find((row) => row.playerId === playerId)?.goals ?? 0,
  };
}

// `MODEL_SEEDS=$(seq -s, 100)` runs more.
const SEEDS = process.env.MODEL_SEEDS?.split(',').map(Number) ?? [1, 2, 3, 19];

test.each(SEEDS)(
  'no fetched answer takes a streamed goal back, and 40 s after the last fault the phone equals the feed (seed %i)',
  async (seed) => {
    const [steps] = fc.sample(fc.array(anyStep, { minLength: 40, maxLength: 40 }), { seed, numRuns: 1 });
    const chances = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 997 });
    let drawn = 0;
    const draw = () => chances[drawn++ % chances.length] / 1000;
    fixChance(draw);
    jest.setSystemTime(Date.parse(REPLAY_START));
    const feeds = await createFeeds(draw);
    const { server } = feeds.leader;
    const atStart = await Promise.all(TALLIED.map(server.get));

    let phone;
    let checks = 0;
    const setbacks = [];
    async function launch() {
      phone = await launchStore();
      const seen = new Map();
      phone.subscribe(() => {
        const held = TALLIED.map((path) => selectAnswer(phone.getState(), path));
        for (const playerId of Object.keys(SCORERS)) {
          for (const [where, goals] of Object.entries(goalsOf(playerId, ...held))) {
            const key = `${playerId} in the ${where}`;
            const streamed =
              goalsOf(playerId, ...atStart)[where] + (feeds.streaming.goals.get(playerId) ?? 0);
            if (phone.isStreaming() && goals < seen.get(key) && goals < streamed) setbacks.push(key);
            if (phone.isStreaming()) checks += 1;
            seen.set(key, goals);
          }
        }
      });
    }

    async function wait(seconds) {
      for (let second = 0; second < seconds; second += 1) await advance(SECOND);
    }
    const actions = {
      event: ({ type, scorer: playerId }) =>
        feeds.publish(async (copy) => {
          const teamId = playerId.slice(0, 3);
          await copy.server.addEvent(SCORERS[playerId], { type, minute: 38, teamId, playerId });
          if (type === 'GOAL') copy.goals.set(playerId, (copy.goals.get(playerId) ?? 0) + 1);
        }),
      whistle: () => feeds.publish((copy) => copy.server.changeMatch('m49', { status: 'FINISHED' })),
      wait: ({ seconds }) => wait(seconds),
      link: ({ isFaulty }) => (feeds.isFaulty = isFaulty),
      refresh: () => void phone.dispatch(refreshByHand([paths.matches])),
      cut: cutOpenBodies,
      async sleep() {
        setAppState('background');
        await wait(draw() < 0.5 ? 1 : 45);
        setAppState('active');
      },
      reconnect: () => [false, true].forEach((isOnline) => setOnline(isOnline)),
      restart: launch,
    };

    await launch();
    for (const { kind, ...details } of steps) {
      await actions[kind](details);
      await settle();
    }
    // The lag is a fault too, and ends last.
    await wait((LAG + SHARED_CACHE) / SECOND);
    feeds.isFaulty = false;
    await wait(40);

    for (const path of COMPARED)
      expect({ [path]: await phone.shown(path) }).toEqual({ [path]: comparable(await server.get(path)) });
    expect(setbacks).toEqual([]);
    expect(checks).toBeGreaterThan(0);
  },
);
