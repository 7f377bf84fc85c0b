// The shipped site inside Debian's own nginx.conf, with only its paths and ports changed.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, readdirSync } from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { after, test } from 'node:test';
import tls from 'node:tls';
import { gunzipSync } from 'node:zlib';
import { inPackage } from '../cli/options.js';
import { ask, eventually, startCommand } from './feedProcess.js';
import { folderWith, writeFiles } from './folders.js';
import { TRACE, visit } from './visits.js';
import { smallWebBuild } from './webBuild.js';

const READER_ADDRESS = '127.0.0.77';

async function listening(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

function rewritten(file, replacements) {
  return replacements.reduce(
    (text, [from, to]) => {
      assert.match(text, from);
      return text.replace(from, to);
    },
    readFileSync(file, 'utf8'),
  );
}

const feed = await startCommand('start', '--stand-in', '--web', smallWebBuild());

// Stands between nginx and the feed, to see what nginx passes on.
const passedOn = [];
const relay = http.createServer((request, response) => {
  passedOn.push(request);
  const { method, headers } = request;
  const onward = http.request(feed.url + request.url, { method, headers }, (answer) =>
    answer.pipe(response.writeHead(answer.statusCode, answer.rawHeaders)),
  );
  onward.on('error', () => response.destroy()).end();
});

const probe = net.createServer();
const port = await listening(probe);
const relayPort = await listening(relay);
probe.close();

const home = folderWith({ 'logs/error.log': '' });
const inHome = (name) => path.join(home, name);
const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
  (name) => `${name}_temp_path ${inHome(name)};`,
);
writeFiles(home, {
  'site.conf': rewritten(inPackage('deploy/nginx.conf'), [
    [/127\.0\.0\.1:8080/, `127.0.0.1:${relayPort}`],
    [/listen 443/, `listen 127.0.0.1:${port}`],
    [/listen \[::\].*/, ''],
    [/\/(etc\/ssl|var\/lib\/nginx)\//g, `${home}/`],
    [/world-cup\/(?=\w+\.pem)/g, ''],
  ]),
  'nginx.conf': rewritten('/etc/nginx/nginx.conf', [
    [/^user .*/m, process.getuid() === 0 ? 'user root;' : ''],
    [/\/run\/nginx\.pid/, inHome('nginx.pid')],
    [/\/var\/log\/nginx/g, inHome('logs')],
    // The most talkative level that a newsroom might choose.
    [/error\.log[^;]*/, 'error.log info'],
    [/include \/etc\/nginx\/conf\.d.*/, temporaryPaths.join('\n')],
    [/\/etc\/nginx\/sites-enabled\/\*/, inHome('site.conf')],
  ]),
});
const certificate = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=feed -addext subjectAltName=IP:127.0.0.1';
execFileSync('openssl', `${certificate} -keyout privkey.pem -out fullchain.pem`.split(' '), {
  cwd: home,
  stdio: 'ignore',
});

const nginx = spawn('/usr/sbin/nginx', ['-c', inHome('nginx.conf'), '-e', 'stderr', '-g', 'daemon off;']);
let nginxOutput = '';
nginx.stderr.on('data', (text) => (nginxOutput += text));
const nginxClosed = once(nginx, 'close');
after(async () => {
  nginx.kill();
  await Promise.all([nginxClosed, feed.stop()]);
  relay.close();
});

const url = `https://127.0.0.1:${port}`;
const reader = { ca: readFileSync(inHome('fullchain.pem')), localAddress: READER_ADDRESS };
const get = (route, headers) => ask(url + route, { ...reader, headers });

test('it serves the app and the feed over HTTPS, in the encoding asked for', async () => {
  await eventually(async () => assert.equal((await get('/health')).status, 200, nginxOutput));
  assert.match((await get('/')).headers['content-security-policy'], /default-src 'self'/);

  const plain = await get('/matches');
  assert.equal(plain.json().length, 104);
  assert.equal((await get('/matches', { 'accept-encoding': 'gzip, br' })).headers['content-encoding'], 'br');
  const gzipped = await get('/matches', { 'accept-encoding': 'gzip, br;q=0' });
  assert.equal(JSON.parse(gunzipSync(gzipped.bytes)).length, 104);
  assert.equal(gzipped.headers.vary, 'Accept-Encoding');
  assert.equal((await ask(`${url}/matches`, { ...reader, method: 'DELETE' })).status, 405);
});

test('revalidations are answered from its cache, whatever the browser says about caching', async () => {
  const { etag } = (await get('/teams')).headers;
  const headers = { 'if-none-match': etag, 'cache-control': 'no-cache', pragma: 'no-cache' };
  await eventually(async () => {
    const before = passedOn.length;
    const answers = await Promise.all(Array.from({ length: 10 }, () => get('/teams', headers)));
    for (const answer of answers) {
      assert.deepEqual([answer.status, answer.headers['feed-mode']], [304, 'replay']);
      assert.match(answer.headers['feed-time'], /^2026-06-24T/);
    }
    assert.equal(passedOn.length, before);
  });
});

test('its cache is short: a change comes through, and Feed-Time moves on when nothing changes', async () => {
  const stamp = async () => (await get('/teams')).headers['feed-time'];
  const [first] = await Promise.all([stamp(), get('/matches/m1')]);
  await feed.control('PATCH', '/matches/m1', { homeScore: 7 });
  await eventually(async () => assert.equal((await get('/matches/m1')).json().match.homeScore, 7));
  await eventually(async () => assert.ok((await stamp()) > first));
});

test('nothing about a reader reaches the feed or any file, with the feed up or down', async () => {
  const answers = await visit(url, reader, tls.connect);
  // Plain HTTP on the HTTPS port, and a handshake that the reader abandons.
  await visit(url.replace('https', 'http'), { localAddress: READER_ADDRESS });
  await assert.rejects(ask(url, { localAddress: READER_ADDRESS }), /self-signed/);
  await feed.stop();
  answers.push(...(await visit(url, reader, tls.connect)));
  await eventually(async () => assert.equal((await get('/teams')).status, 502));
  nginx.kill('SIGQUIT');
  await nginxClosed;

  for (const { headers } of answers) assert.equal(headers['set-cookie'], undefined);
  const headerNames = new Set(passedOn.flatMap(({ headers }) => Object.keys(headers)));
  assert.deepEqual([...headerNames].sort(), ['accept-encoding', 'host']);

  const read = (file) => readFileSync(file, 'latin1');
  const logs = nginxOutput + read(inHome('logs/error.log'));
  assert.match(logs, /start worker process/);
  assert.doesNotMatch(logs, new RegExp(`client|${TRACE}`));
  assert.equal(read(inHome('logs/access.log')), '');
  const files = readdirSync(home, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  for (const { parentPath, name } of files) {
    assert.doesNotMatch(read(path.join(parentPath, name)), new RegExp(`${READER_ADDRESS}|${TRACE}-`), name);
  }
});
