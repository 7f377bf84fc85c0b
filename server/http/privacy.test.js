// The server's side of the promise that nothing about a reader is collected.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { inPackage } from '../cli/options.js';
import { createClock } from '../clock.js';
import { defectReporter } from '../reports.js';
import { startProgram } from '../test/feedProcess.js';
import { folderWith } from '../test/folders.js';
import { TRACE, visit } from '../test/visits.js';
import { smallWebBuild } from '../test/webBuild.js';
import { createApp } from './app.js';

const home = folderWith();
const server = await startProgram(
  process.execPath,
  [inPackage('server/bin/start.js'), '--port', '0', '--stand-in', '--web', smallWebBuild()],
  { cwd: home, env: { HOME: home, TMPDIR: home } },
);
const answers = await visit(server.url);
const pages = [await server.ask('/'), await server.ask('/app/pool')];
await server.control('PUT', '/fault', { status: 500 });
answers.push(...(await visit(server.url)));
await server.stop();

test('after good, bad and failed requests the server has written its three opening lines and nothing else', () => {
  assert.deepEqual([...new Set(answers.map(({ status }) => status))].sort(), [200, 400, 404, 405, 500]);
  assert.match(
    server.output(),
    /^World Cup app and feed: \S+\nReplaying from .*\nTo open it on a phone.*\n$/,
  );
  assert.deepEqual(readdirSync(home), []);
});

test('no answer sets a cookie, redirects or repeats anything that the reader sent', () => {
  for (const { headers, bytes } of answers) {
    assert.deepEqual([headers['set-cookie'], headers.location], [undefined, undefined]);
    assert.ok(!(JSON.stringify(headers) + bytes).includes(TRACE));
  }
});

test('pages may load from their own origin only, and send no referrer', () => {
  for (const { headers } of pages) {
    assert.equal(
      headers['content-security-policy'],
      "default-src 'self'; img-src 'self' data: blob:; style-src 'self' 'unsafe-inline'; object-src 'none'; " +
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
    );
    assert.equal(headers['referrer-policy'], 'no-referrer');
  }
});

test('a defect is reported once, by its place in the code, with nothing from the request', async () => {
  const reports = [];
  const answer = (now, part, id) => {
    throw new TypeError(`Cannot answer ${id}`);
  };
  const onDefect = defectReporter((report) => reports.push(report));
  const app = createApp({ feed: { answer }, clock: createClock({}), onDefect });
  for (const id of [TRACE, `${TRACE}%0A    at ${TRACE}`]) {
    const { statusCode, body } = await app.inject(`/teams/${id}`);
    assert.deepEqual([statusCode, body.includes(TRACE)], [500, false]);
  }
  assert.equal(reports.length, 1);
  assert.match(reports[0], /TypeError[^]*privacy\.test\.js/);
  assert.ok(!reports[0].includes(TRACE));
});
