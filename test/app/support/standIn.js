// The real feed server, as its own process, on a clock that follows the test's.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { network, networkIdle } from './native/network';

/** Scotland 0–1 Brazil (m49) and Morocco 0–1 Haiti (m50) are in their 38th minute. */
export const TWO_IN_PLAY = '2026-06-24T22:38:30Z';
export const TOURNAMENT_OVER = '2026-07-20T16:00:00Z';

let url;
let epoch;
let serverTime;
let isFrozen;
let clockChanges = Promise.resolve();

async function send(method, path, headers, body) {
  const [response] = await once(
    http.request(url + path, { method, headers, agent: false }).end(body),
    'response',
  );
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

async function control(method, path, json) {
  const { status, body } = await send(
    method,
    `/_control${path}`,
    json && { 'content-type': 'application/json' },
    JSON.stringify(json),
  );
  if (status >= 400) throw new Error(`${method} ${path}: ${body}`);
  return body.length > 0 ? JSON.parse(body) : undefined;
}

/** The true time, whatever the phone's clock says. */
export const worldTime = () => Math.round(epoch + performance.now());

function catchUp() {
  const at = worldTime();
  if (at !== serverTime && !(isFrozen && serverTime)) {
    serverTime = at;
    clockChanges = clockChanges.then(() =>
      control('PUT', '/clock', { at: new Date(at).toISOString(), speed: 0 }),
    );
  }
  return clockChanges;
}

/** Moves the world, and the phone's clock with it, running no timer. */
export function travelTo(instant) {
  const time = new Date(instant).getTime();
  epoch = time - performance.now();
  serverTime = null;
  jest.setSystemTime(time);
}

const caughtUp = (method, path, json) => catchUp().then(() => control(method, path, json));

export const feed = {
  get: (path) => catchUp().then(async () => JSON.parse((await send('GET', path)).body)),
  patch: (id, fields) => caughtUp('PATCH', `/matches/${id}`, fields),
  finish: (id, homeScore, awayScore) => feed.patch(id, { status: 'FINISHED', homeScore, awayScore }),
  addEvent: (id, event) => caughtUp('POST', `/matches/${id}/events`, event),
  removeEvent: (id, eventId) => caughtUp('DELETE', `/matches/${id}/events/${eventId}`),
  fault: (fault) => control('PUT', '/fault', fault),
  /** Stops the replay, so that only the test changes the matches. */
  freeze: () => (isFrozen = true),
};

export const brazilGoal = { type: 'GOAL', minute: 38, teamId: 'bra', playerId: 'bra-9' };

/** Starts the server for a test file, and resets it to TWO_IN_PLAY before each test. */
export function withStandIn() {
  let server;
  beforeAll(async () => {
    const options = ['--stand-in', '--port', '0', '--at', TWO_IN_PLAY, '--speed', '0'];
    server = spawn(process.execPath, ['server/bin/feed.js', ...options], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    [url] = /http:\/\/\S+/.exec(await once(server.stdout, 'data'));
  });
  afterAll(async () => {
    await networkIdle();
    server.kill();
    await once(server, 'close');
  });

  beforeEach(async () => {
    await clockChanges;
    await control('POST', '/reset');
    isFrozen = false;
    travelTo(TWO_IN_PLAY);
    network.transport = (path, headers) => catchUp().then(() => send('GET', path, headers));
  });
}
