// The real feed server, as its own process, on a clock that follows the test's.
import { once } from 'node:events';
import { Agent } from 'node:http';
import { finished } from 'node:stream/promises';
import { REPLAY_START, startStandInFrom } from '../../../server/test/standInClient';
import { SECOND } from '../../../src/time';
import { cutOpenBodies, isListening, network, networkIdle } from './native/network';

export const TWO_IN_PLAY = REPLAY_START;
export const TOURNAMENT_OVER = '2026-07-20T16:00:00Z';

// Each move of the feed's clock costs a round trip, and gives a listening app a message.
const LISTENER_STEP = 10 * SECOND;

const agent = new Agent({ keepAlive: true });
// Every launch asks for the same 54 images.
const images = new Map();

let server;
let epoch;
let movedAt;
let isFrozen;
let streamFault;
let fault;
let clockChanges = Promise.resolve();

/** The true time, whatever the phone's clock says. */
export const worldTime = () => Math.round(epoch + performance.now());

function catchUp() {
  const at = isFrozen && movedAt ? null : worldTime();
  if (worldTime() !== movedAt) {
    movedAt = worldTime();
    clockChanges = clockChanges.then(() => server.moveTo(at ?? server.now()));
  }
  return clockChanges;
}

/** Moves the world, and the phone's clock with it, running no timer. */
export function travelTo(instant) {
  const time = new Date(instant).getTime();
  epoch = time - performance.now();
  movedAt = null;
  jest.setSystemTime(time);
}

async function openStream(path, headers) {
  const body = await server.open(path, { headers });
  if (body.statusCode === 200 && streamFault === 'cut') {
    // Waiting for the cut keeps the test's time from running ahead of it.
    const half = [];
    await finished(body.on('data', (chunk) => half.push(chunk))).catch(() => {});
    return { status: 200, headers: body.headers, body: Buffer.concat(half), cutAfter: Infinity };
  }
  if (body.statusCode === 200 && streamFault !== 'buffered') await once(body, 'readable').catch(() => {});
  return { status: body.statusCode, headers: body.headers, body };
}

async function ask(path, headers) {
  await catchUp();
  const { bytes, ...answer } = await server.ask(path, { headers, agent });
  return { status: answer.status, headers: answer.headers, body: bytes };
}

async function transport(path, headers) {
  if (path === '/live') return catchUp().then(() => openStream(path, headers));
  if (!/^\/(crests|pictures)\//.test(path) || Object.keys(fault).length > 0) return ask(path, headers);
  const image = images.get(path) ?? (await ask(path, headers));
  if (image.status === 200) images.set(path, image);
  return image;
}

const caughtUp =
  (control) =>
  (...args) =>
    catchUp().then(() => server[control](...args));

const applyFaults = () => server.setFault({ ...fault, stream: streamFault });

export const feed = {
  get: caughtUp('get'),
  patch: caughtUp('changeMatch'),
  finish: (id, homeScore, awayScore) => feed.patch(id, { status: 'FINISHED', homeScore, awayScore }),
  addEvent: caughtUp('addEvent'),
  removeEvent: (matchId, id) => caughtUp('removeEvent')({ matchId, id }),
  fault(next) {
    fault = next;
    return applyFaults();
  },
  /** 'absent', 'refused', 'cut' or 'buffered'; with none, the stream works again. */
  breakStream(how) {
    streamFault = how;
    return applyFaults();
  },
  /** Stops the replay, so that only the test changes the matches. */
  freeze: () => (isFrozen = true),
};

export const NOT_FOUND = { status: 404, headers: {}, body: '' };

/** For a test of polling, or one that meddles with polled answers, which the stream would contradict. */
export function withoutStream() {
  const { transport: usual } = network;
  network.transport = async (path, headers) => (path === '/live' ? NOT_FOUND : usual(path, headers));
  cutOpenBodies();
}

const CORE_ROUTES =
  /^\/(matches|standings|scorers|teams|availability|transfers|articles|jackpot|crests|pictures)\b/;
const CORE_FIELDS = new Set(
  `match events stats lineups team squad starters formation
  id name code group crestUrl coach teamId position number stage matchday homeTeamId awayTeamId homePlaceholder
  awayPlaceholder kickoffUtc stadium city status minute homeScore awayScore homePens awayPens nextMatchId matchId type
  playerId relatedPlayerId possession shots shotsOnTarget corners fouls yellow red played won drawn lost goalsFor
  goalsAgainst goalDiff points rank goals assists minutes reason expectedReturnMatchId updatedAt fromClub toClub
  feeText date title author publishedAt category imageUrl bodyMarkdown important amount currency`.split(
    /\s+/,
  ),
);

function coreOf(value, path) {
  if (Array.isArray(value)) return value.map((item) => coreOf(item, path));
  if (typeof value !== 'object' || value === null) return value;
  const isCore = (name) => {
    if (path.startsWith('/teams/') && /^(stats|goals|assists|minutes|yellow|red)$/.test(name)) return false;
    return CORE_FIELDS.has(name) || (name === 'playerName' && path === '/transfers');
  };
  const kept = Object.entries(value).filter(([name]) => isCore(name));
  return Object.fromEntries(kept.map(([name, field]) => [name, coreOf(field, path)]));
}

/** Makes the feed one with only the specification's routes and fields, and none of our headers. */
export function withCoreFeedOnly() {
  const { transport: usual } = network;
  network.transport = async (path) => {
    if (!CORE_ROUTES.test(path)) return NOT_FOUND;
    const answer = await usual(path, {});
    if (answer.status !== 200 || !answer.headers['content-type'].includes('json')) return answer;
    return { status: 200, headers: {}, body: JSON.stringify(coreOf(JSON.parse(answer.body), path)) };
  };
}

export const brazilGoal = { type: 'GOAL', minute: 38, teamId: 'bra', playerId: 'bra-9' };

/** Starts the server for a test file, and resets it to TWO_IN_PLAY before each test. */
export function withStandIn(...options) {
  beforeAll(async () => {
    server = await startStandInFrom('server/bin/feed.js', ...options);
  });
  afterAll(async () => {
    cutOpenBodies();
    network.keepUp = () => {};
    await networkIdle();
    agent.destroy();
    await server.stop();
  });

  beforeEach(async () => {
    await clockChanges;
    await server.reset();
    [isFrozen, streamFault, fault] = [false, undefined, {}];
    travelTo(TWO_IN_PLAY);
    network.transport = transport;
    network.keepUp = () => isListening() && Math.abs(worldTime() - movedAt) >= LISTENER_STEP && catchUp();
  });
}
