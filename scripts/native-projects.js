// Generates android/ and ios/ afresh in the current folder. Arguments go to `expo prebuild`.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

// Prebuild copies expo, react and react-native into `dependencies`, which the feed's package installs.
const packageJson = readFileSync('package.json');

// Ctrl-C stops prebuild only, so that package.json is still put back.
process.on('SIGINT', () => {});

const { status, error } = spawnSync(
  process.execPath,
  [expoCli, 'prebuild', '--no-install', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1' },
  },
);
writeFileSync('package.json', packageJson);

if (error) throw error;
process.exitCode = status ?? 1;
