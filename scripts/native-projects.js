// Generates android/ and ios/ afresh in the current folder. Arguments go to `expo prebuild`.
import { readFileSync, writeFileSync } from 'node:fs';
import { spawnExpo } from './expo.js';

// Prebuild copies expo, react and react-native into `dependencies`, which the feed's package installs.
const packageJson = readFileSync('package.json');

// Ctrl-C stops prebuild only, so that package.json is still put back.
process.on('SIGINT', () => {});

try {
  const options = { cwd: process.cwd(), env: { EXPO_NO_GIT_STATUS: '1' } };
  process.exitCode = spawnExpo(['prebuild', '--no-install', ...process.argv.slice(2)], options);
} finally {
  writeFileSync('package.json', packageJson);
}
