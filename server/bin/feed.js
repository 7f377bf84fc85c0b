#!/usr/bin/env node
import { COMMON_HELP, parseServerArgs, runCommand, serverOptionsFrom } from '../cli/options.js';
import { serve } from '../cli/serve.js';

const HELP = `Usage: world-cup-live-scores feed [options]
       npm run feed -- [options]

Serves the feed alone. With no --at it serves the content as it stands, on the real clock.

${COMMON_HELP}`;

await runCommand(async () => {
  const args = parseServerArgs();
  if (args.help) console.log(HELP);
  else await serve('World Cup feed', serverOptionsFrom(args));
});
