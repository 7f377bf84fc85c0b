// The shipped site inside Debian's own nginx.conf, set up as the docs say, with only its paths and ports changed.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { X509Certificate, createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { inPackage } from '../cli/options.js';
import { eventually } from './feedProcess.js';
import { folderWith, writeFiles } from './folders.js';
import { ask } from './program.js';

const CERTIFICATE = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=feed -addext subjectAltName=IP:127.0.0.1';

async function freePort() {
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

function configure(home, port, feedUrl) {
  const inHome = (name) => path.join(home, name);
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${inHome(name)};`,
  );
  const main = execFileSync('sed', [
    '-f',
    inPackage('deploy/nginx-connections.sed'),
    '/etc/nginx/nginx.conf',
  ]);
  writeFiles(home, {
    'site.conf': rewritten(readFileSync(inPackage('deploy/nginx.conf')), [
      [/127\.0\.0\.1:8080/, new URL(feedUrl).host],
      [/listen 443/, `listen 127.0.0.1:${port}`],
      [/listen \[::\].*/, ''],
      [/\/(etc\/ssl|var\/lib\/nginx)\//g, `${home}/`],
      [/world-cup\/(?=\w+\.pem)/g, ''],
    ]),
    'nginx.conf': rewritten(main, [
      [/^user .*/m, process.getuid() === 0 ? 'user root;' : ''],
      [/\/run\/nginx\.pid/, inHome('nginx.pid')],
      [/\/var\/log\/nginx/g, inHome('logs')],
      // The most talkative level that a newsroom might choose.
      [/error\.log[^;]*/, 'error.log info'],
      [/include \/etc\/nginx\/conf\.d.*/, temporaryPaths.join('\n')],
      [/\/etc\/nginx\/sites-enabled\/\*/, inHome('site.conf')],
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
 * Resolves once the site answers for the feed at `feedUrl`. `ca` is its self-signed certificate, and
 * `chromiumFlag` makes a browser trust that one alone.
 */
export async function startNginx(feedUrl) {
  const [home, port] = [folderWith({ 'logs/error.log': '' }), await freePort()];
  configure(home, port, feedUrl);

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
  return { url, ca, chromiumFlag: chromiumFlagFor(ca), home, pid: nginx.pid, output: () => output, stop };
}
