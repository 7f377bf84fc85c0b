// Runs Expo's command line with no telemetry and no look-ups online: `node scripts/expo.js start --localhost`.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Returns Expo's exit status. */
export function spawnExpo(args, { env, cwd = ROOT, stdio = 'inherit' } = {}) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status, error } = spawnSync(process.execPath, [cli, ...args], {
    cwd,
    stdio,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
  });
  if (error) throw error;
  return status ?? 1;
}

/** Exits with Expo's status if it fails. */
export function runExpo(args, options) {
  const status = spawnExpo(args, options);
  if (status !== 0) process.exit(status);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) runExpo(process.argv.slice(2));
