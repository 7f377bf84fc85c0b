// The page's files and libraries, served as they are: there is no build step.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { inPackage } from '../../server/cli/options.js';

const TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

const { resolve } = createRequire(import.meta.url);
const besideMain = (name, file) => path.join(path.dirname(resolve(name)), file);

const LIBRARIES = {
  'lib/preact.js': besideMain('preact', 'preact.module.js'),
  'lib/hooks.js': besideMain('preact/hooks', 'hooks.module.js'),
  'lib/htm.js': besideMain('htm', 'htm.module.js'),
  'lib/htm-preact.js': besideMain('htm/preact', 'index.module.js'),
  'lib/luxon.js': besideMain('luxon', '../es6/luxon.mjs'),
  'lib/regular.ttf': resolve('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf'),
  'lib/semibold.ttf': resolve('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf'),
};

export const fileAnswer = (file, name = file) => ({
  type: TYPES[path.extname(name)],
  bytes: readFileSync(file),
});

/** By address. The addresses follow the package's folders, so that relative imports hold. */
export function readPageFiles() {
  const filesIn = (folder) =>
    readdirSync(inPackage(folder), { recursive: true })
      .filter((file) => /(?<!\.test)\.(js|css|svg)$/.test(file))
      .map((file) => `${folder}/${file.replaceAll(path.sep, '/')}`);
  return new Map([
    ['', fileAnswer(inPackage('desk/page/index.html'))],
    ...[...filesIn('desk/page'), ...filesIn('contract'), 'desk/view/steps.js'].map((file) => [
      file,
      fileAnswer(inPackage(file)),
    ]),
    ...Object.entries(LIBRARIES).map(([address, file]) => [address, fileAnswer(file, address)]),
  ]);
}

export const importMapOf = (pageFiles) =>
  /<script type="importmap">([^]*?)<\/script>/.exec(pageFiles.get('').bytes)[1].replaceAll('\r\n', '\n');
