#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { UsageError, pathFrom, readOption, runCommand } from '../cli/options.js';
import { instant } from '../content/fields.js';
import { writeNewContent } from '../content/newContent.js';

const HELP = `Usage: npm run new-content -- DIR [--start ISO]

Writes the tournament as on its eve into a new or empty folder: teams, squads, fixtures and slots.

  --start ISO  for a rehearsal, shift every kickoff so that the opening match begins at this instant,
               such as 2026-05-20T15:00-04:00
  --help       show this text`;

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { start: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(HELP);
  if (positionals.length !== 1) throw new UsageError(HELP);

  const folder = pathFrom(positionals[0]);
  const start =
    values.start === undefined ? undefined : Date.parse(readOption('start', instant, values.start));
  const { matchCount, opening } = await writeNewContent(folder, { start }).catch((error) => {
    throw error.syscall ? new UsageError(`${folder} cannot be written as a folder (${error.code}).`) : error;
  });
  const kickoff = new Date(opening).toISOString();
  console.log(`Wrote ${matchCount} matches and their teams to ${folder}. The first kicks off at ${kickoff}.`);
});
