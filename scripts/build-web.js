// Builds the web app into dist/web, with its service worker and compressed copies, unless it is up to date.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { ROOT, runExpo } from './expo.js';

const OUTPUT = join(ROOT, 'dist/web');
const STAMP = join(ROOT, 'dist/web.stamp');
const SOURCES = [
  'App.js',
  'index.js',
  'src',
  'contract',
  'assets',
  'public',
  'app.config.js',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'scripts/build-web.js',
];

const filesIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

const hashOf = (files) =>
  files.reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256')).digest('hex');

function writeServiceWorker() {
  const files = filesIn(OUTPUT);
  const urls = files.map((file) =>
    `/${relative(OUTPUT, file).split(sep).join('/')}`.replace(/^\/index\.html$/, '/'),
  );
  // The libraries' pictures are never shown, so a fan does not pay for them.
  const shell = { name: hashOf(files).slice(0, 16), files: urls.filter((url) => !url.endsWith('.png')) };
  const worker = readFileSync(join(ROOT, 'src/feed/serviceWorker.js'), 'utf8');
  writeFileSync(join(OUTPUT, 'service-worker.js'), `const SHELL = ${JSON.stringify(shell)};\n${worker}`);
}

function writeCompressedCopies() {
  for (const file of filesIn(OUTPUT).filter((name) => /\.(js|html|css|ttf|ico)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
  }
}

const sources = SOURCES.flatMap((path) => filesIn(join(ROOT, path))).filter(
  (file) => !file.endsWith('.test.js'),
);
const stamp = hashOf(sources);

if (!existsSync(OUTPUT) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== stamp) {
  rmSync(STAMP, { force: true });
  // Progress goes to stderr, since `npm pack` prints its file name on stdout.
  runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT], { stdio: ['ignore', 2, 2] });
  rmSync(join(OUTPUT, 'metadata.json'));
  writeServiceWorker();
  writeCompressedCopies();
  writeFileSync(STAMP, stamp);
}
