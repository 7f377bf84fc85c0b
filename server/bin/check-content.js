#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { describeFault } from '../../contract/faults/index.js';
import { UsageError, contentFolderFrom, runCommand } from '../cli/options.js';
import { createContentStore } from '../content/store.js';

const HELP = `Usage: world-cup-live-scores check-content [DIR]
       npm run check-content -- [DIR]

Checks a content folder, and names the file, the field and the cause of each fault.`;

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(HELP);
  if (positionals.length > 1) throw new UsageError(HELP);

  const folder = contentFolderFrom(positionals[0]);
  const { faults, fileCount } = await createContentStore(folder).load();
  if (fileCount === 0) throw new UsageError(`${folder} holds no content: it needs teams/ and matches/.`);
  for (const fault of faults) console.error(describeFault(fault));
  console.log(`Checked ${fileCount} files: ${faults.length === 1 ? '1 fault' : `${faults.length} faults`}.`);
  process.exitCode = faults.length > 0 ? 1 : 0;
});
