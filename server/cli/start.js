// What the installed command does with no subcommand.
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import {
  COMMON_HELP,
  UsageError,
  inPackage,
  isLoopback,
  parseServerArgs,
  runCommand,
  serverOptionsFrom,
} from './options.js';
import { addressOf, isEveryAddress, serve } from './serve.js';

// Two matches are in play, and a goal is 45 seconds away.
const REPLAY_START = '2026-06-24T22:38:30Z';

const HELP = `Usage: world-cup-live-scores [options]
       world-cup-live-scores SUBCOMMAND [--help]

Serves the web app and its feed from one address, replaying the tournament from ${REPLAY_START}.

  --live         no replay: serve the content as it stands, on the real clock
  --web DIR      the web build (default: the one that comes with the package)
${COMMON_HELP}

Subcommands:
  feed           serve the feed alone
  check-content  name the faults in a content folder
  new-content    write a content folder as on the tournament's eve
  desk           serve the newsroom's desk
  editor         add, remove or list the desk's editors`;

function phoneAdvice(host, port) {
  if (isLoopback(host)) {
    return 'To open it on a phone, start again with --host 0.0.0.0 (npm start -- --host 0.0.0.0).';
  }
  const ownAddresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const addresses = (isEveryAddress(host) ? ownAddresses : [host]).map((name) => addressOf(name, port));
  if (addresses.length === 0) return 'This computer is on no network that a phone could reach.';
  return `On a phone on the same network, open ${addresses.join(' or ')} in the browser.`;
}

await runCommand(async () => {
  const args = parseServerArgs({ live: { type: 'boolean' }, web: { type: 'string' } });
  if (args.help) return console.log(HELP);
  if (args.live && (args.at || args.speed))
    throw new UsageError('--live is no replay: drop --at and --speed.');

  const options = serverOptionsFrom({ at: args.live ? undefined : REPLAY_START, ...args });
  const webFolder = path.resolve(args.web ?? inPackage('dist/web'));
  if (!existsSync(path.join(webFolder, 'index.html'))) {
    throw new UsageError(`There is no web build in ${webFolder}. In a checkout, “npm start” makes it.`);
  }
  const port = await serve('World Cup app and feed', { ...options, webFolder });
  console.log(phoneAdvice(options.host, port));
});
