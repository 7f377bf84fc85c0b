// The shipped sites inside Debian's own nginx.conf, set up as the docs say, with only its paths and ports changed.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { X509Certificate, createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { inPackage } from '../cli/options.js';
import { eventually } from './feedProcess.js';
import { folderWith, writeFiles } from './folders.js';
import { ask } from './program.js';

// Browsers take any name under `localhost` for the loopback address.
export const DESK_NAME = 'desk.localhost';

const CERTIFICATE = `req -x509 -newkey rsa:2048 -nodes -subj /CN=feed -addext subjectAltName=IP:127.0.0.1,DNS:${DESK_NAME}`;

export async function freePort() {
  const probe = net.createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const rewritten = (original, replacements) =>
  replacements.reduce((text, [from, to]) => {
    assert.match(text, from);
    return text.replace(from, to);
  }, String(original));

function configure(home, port, { feedUrls, deskPort }) {
  const inHome = (name) => path.join(home, name);
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${inHome(name)};`,
  );
  const main = execFileSync('sed', [
    '-f',
    inPackage('deploy/nginx-connections.sed'),
    '/etc/nginx/nginx.conf',
  ]);
  const site = (file, replacements) =>
    rewritten(readFileSync(inPackage(`deploy/${file}`)), [
      [/listen 443/, `listen 127.0.0.1:${port}`],
      [/listen \[::\].*/, ''],
      [/\/etc\/ssl\/world-cup\/(desk-)?/g, `${home}/`],
      ...replacements,
    ]);
  const forEachCopy = (line) =>
    feedUrls.map((url) => line.replace('127.0.0.1:8080', new URL(url).host)).join('\n');
  if (deskPort) {
    writeFiles(home, {
      'sites/world-cup-desk': site('nginx-desk.conf', [
        [/desk\.example\.com/g, DESK_NAME],
        [/:8090/, `:${deskPort}`],
      ]),
    });
  }
  writeFiles(home, {
    'sites/world-cup': site('nginx.conf', [
      [/server 127\.0\.0\.1:8080.*/g, forEachCopy],
      [/\/var\/lib\/nginx/, home],
    ]),
    'nginx.conf': rewritten(main, [
      [/^user .*/m, process.getuid() === 0 ? 'user root;' : ''],
      [/\/run\/nginx\.pid/, inHome('nginx.pid')],
      [/\/var\/log\/nginx/g, inHome('logs')],
      // The most talkative level that a newsroom might choose.
      [/error\.log[^;]*/, 'error.log info'],
      [/include \/etc\/nginx\/conf\.d.*/, temporaryPaths.join('\n')],
      [/\/etc\/nginx\/sites-enabled\/\*/, inHome('sites/*')],
    ]),
  });
  execFileSync('openssl', `${CERTIFICATE} -keyout privkey.pem -out fullchain.pem`.split(' '), {
    cwd: home,
    stdio: 'ignore',
  });
}

function chromiumFlagFor(certificate) {
  const key = new X509Certificate(certificate).publicKey.export({ type: 'spki', format: 'der' });
  return `--ignore-certificate-errors-spki-list=${createHash('sha256').update(key).digest('base64')}`;
}

/**
 * Resolves once the site answers for the feed at `feedUrl`, which may be a list of copies. With a `deskPort`, the
 * desk's site is enabled too. `ca` is the self-signed certificate, and `chromiumFlag` makes a browser trust it.
 */
export async function startNginx(feedUrl, { deskPort } = {}) {
  const [home, port] = [folderWith({ 'logs/error.log': '' }), await freePort()];
  configure(home, port, { feedUrls: [feedUrl].flat(), deskPort });

  const args = ['-c', path.join(home, 'nginx.conf'), '-e', 'stderr', '-g', 'daemon off;'];
  const nginx = spawn('/usr/sbin/nginx', args);
  const closed = once(nginx, 'close');
  let output = '';
  nginx.stderr.on('data', (text) => (output += text));

  const url = `https://127.0.0.1:${port}`;
  const ca = readFileSync(path.join(home, 'fullchain.pem'));
  async function stop() {
    nginx.kill();
    await closed;
  }
  await eventually(() => ask(`${url}/health`, { ca })).catch(async (cause) => {
    await stop();
    throw new Error(`nginx did not start:\n${output}`, { cause });
  });
  const read = (file) => readFileSync(path.resolve(home, file), 'latin1');
  return {
    url,
    ca,
    chromiumFlag: chromiumFlagFor(ca),
    pid: nginx.pid,
    errorLog: () => output + read('logs/error.log'),
    accessLog: () => read('logs/access.log'),
    /** Every file in nginx's folder, its cache and logs among them, as one text. */
    allFiles: () =>
      readdirSync(home, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => read(path.join(parentPath, name)))
        .join('\n'),
    stop,
  };
}
