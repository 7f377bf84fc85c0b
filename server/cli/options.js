import { statSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { MAX_SPEED } from '../clock.js';
import { instant, whole } from '../content/fields.js';
import { DEFAULT_MAX_LISTENERS } from '../feed/stream.js';

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/;

/** A mistake in how a command was called; it is shown without a stack. */
export class UsageError extends Error {}

export const inPackage = (name) => fileURLToPath(new URL(`../../${name}`, import.meta.url));

export const isLoopback = (host) => LOOPBACK.test(host);

export const COMMON_HELP = `  --port N       the port; 0 takes a free one (default 8080)
  --host HOST    the address to listen on (default 127.0.0.1)
  --content DIR  the content folder (default: the 2026 tournament that comes with the package)
  --state DIR    where last good versions are kept (default: ~/.local/state/world-cup-live-scores)
  --at ISO       replay from this instant, such as 2026-06-24T22:38:30Z
  --speed N      the replay's speed; 0 freezes the clock (default 1)
  --max-listeners N
                 the most listeners to /live; past it phones poll (default ${DEFAULT_MAX_LISTENERS})
  --stand-in     add the /_control routes for tests; loopback only
  --help         show this text`;

export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof UsageError) && !error.code?.startsWith('ERR_PARSE_ARGS')) throw error;
    console.error(error.message);
    process.exitCode = 2;
  }
}

/** For a server's `catch`: turns a failure to listen on `address` into a usage error. */
export const explainListenError = (address) => (error) => {
  if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
  const cause = error.code === 'EADDRINUSE' ? 'the port is in use; choose another with --port' : error.code;
  throw new UsageError(`Cannot listen on ${address}: ${cause}.`);
};

/** Resolves a path against the folder in which the command was typed. */
export function pathFrom(given) {
  // npm runs a script in the package's folder, and INIT_CWD is where the command was typed.
  const isOwnScript = process.env.npm_package_json === inPackage('package.json');
  return path.resolve((isOwnScript && process.env.INIT_CWD) || '.', given);
}

export function stateFolderFrom(given) {
  if (given !== undefined) return pathFrom(given);
  // systemd sets the first, from a unit's StateDirectory.
  if (process.env.STATE_DIRECTORY) return process.env.STATE_DIRECTORY.split(':')[0];
  const states = process.env.XDG_STATE_HOME || path.join(homeFolder(), '.local/state');
  return path.join(states, 'world-cup-live-scores');
}

function homeFolder() {
  try {
    return homedir();
  } catch {
    // A service's user may have no home. The feed then reports that it cannot keep its state, and still serves.
    return '/nonexistent';
  }
}

export function contentFolderFrom(given) {
  if (given === undefined) return inPackage('content');
  const folder = pathFrom(given);
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory())
    throw new UsageError(`${folder} is not a folder.`);
  return folder;
}

export function readOption(name, schema, typed) {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new UsageError(`--${name}: ${error.issues[0].message}`);
  return data;
}

export const parseServerArgs = (extra = {}) =>
  parseArgs({
    options: {
      port: { type: 'string', default: '8080' },
      host: { type: 'string', default: '127.0.0.1' },
      content: { type: 'string' },
      state: { type: 'string' },
      at: { type: 'string' },
      speed: { type: 'string' },
      'max-listeners': { type: 'string', default: String(DEFAULT_MAX_LISTENERS) },
      'stand-in': { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
      ...extra,
    },
  }).values;

export function serverOptionsFrom({ port, host, content, state, at, speed, ...flags }) {
  const { 'stand-in': isStandIn, 'max-listeners': maxListeners } = flags;
  if (isStandIn && !isLoopback(host)) {
    throw new UsageError('--stand-in lets anyone change the scores, so it listens on loopback only.');
  }
  if (speed !== undefined && at === undefined) throw new UsageError('--speed belongs to a replay; add --at.');
  if (speed !== undefined && !(/^\d*\.?\d+$/.test(speed) && Number(speed) <= MAX_SPEED)) {
    throw new UsageError(`--speed must be a number from 0 to ${MAX_SPEED}.`);
  }
  return {
    port: readOption('port', whole(65_535), port),
    host,
    contentFolder: contentFolderFrom(content),
    // A replay of the packaged tournament is a demonstration, and leaves nothing behind.
    stateFolder: (state ?? content) === undefined && at !== undefined ? undefined : stateFolderFrom(state),
    at: at === undefined ? undefined : Date.parse(readOption('at', instant, at)),
    speed: Number(speed ?? 1),
    maxListeners: readOption('max-listeners', whole(1_000_000), maxListeners),
    isStandIn,
  };
}
