// Generates a native project from a copy of the app's configuration, and reads its files.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const plist = require('@expo/plist').default;

const ROOT = path.join(__dirname, '../..');

/** A folder with the named parts of the repository and its node_modules, removed on exit. */
function temporaryCopy(names) {
  const folder = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'world-cup-')));
  process.on('exit', () => fs.rmSync(folder, { recursive: true }));
  for (const name of names) fs.cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  return folder;
}

function generateProject(platform, settings = {}) {
  const folder = temporaryCopy(['app.config.js', 'package.json', 'assets', 'plugins']);
  // Prebuild spends most of its time scaling the icons, so each is replaced by the smallest.
  for (const icon of filesUnder(path.join(folder, 'assets'), /\.png$/))
    fs.copyFileSync(path.join(ROOT, 'assets/favicon.png'), icon);
  execFileSync(process.execPath, [path.join(ROOT, 'scripts/native-projects.js'), '--platform', platform], {
    cwd: folder,
    env: { ...process.env, ...settings },
    stdio: 'pipe',
  });
  return folder;
}

const readText = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');
const readPlist = (...parts) => JSON.parse(JSON.stringify(plist.parse(readText(...parts))));

const filesUnder = (folder, pattern) =>
  fs
    .readdirSync(folder, { recursive: true })
    .map((name) => name.replaceAll(path.sep, '/'))
    .filter((name) => pattern.test(name) && !name.includes('node_modules/'))
    .map((name) => path.join(folder, name));

const sortedSet = (values) => [...new Set(values)].sort();

module.exports = { ROOT, filesUnder, generateProject, readPlist, readText, sortedSet, temporaryCopy };
