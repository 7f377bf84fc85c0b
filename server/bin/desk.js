#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { startDesk } from '../../desk/server.js';
import { DESK_HELP, DESK_OPTIONS, deskOptionsFrom, explainStateError } from '../cli/deskOptions.js';
import { contentFolderFrom, explainListenError, runCommand, UsageError } from '../cli/options.js';

const HELP = `Usage: world-cup-live-scores desk --content DIR [options]
       npm run desk -- --content DIR [options]

Serves the newsroom's desk on loopback. The first line printed is its address on this computer, with a new key
each time. The “editor” command makes links that last.

  --content DIR  the content folder that the feed serves; new-content makes one
${DESK_HELP}`;

await runCommand(async () => {
  const { values } = parseArgs({ options: { content: { type: 'string' }, ...DESK_OPTIONS } });
  if (values.help) return console.log(HELP);
  if (!values.content) throw new UsageError(`The desk needs the folder that it is to edit.\n\n${HELP}`);

  const options = deskOptionsFrom(values);
  const contentFolder = contentFolderFrom(values.content);
  const { url, matchCount, stop } = await startDesk({ ...options, contentFolder })
    .catch(explainListenError(`port ${options.port}`))
    .catch(explainStateError(options.stateFolder));
  if (matchCount === 0) {
    await stop();
    throw new UsageError(
      `${contentFolder} holds no match that can be read; new-content writes a tournament.`,
    );
  }
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, stop);

  console.log(url);
  console.log(`The desk edits ${contentFolder}. Whoever has this address can change the scores.`);
  if (options.origin) console.log(`Editors reach it at ${options.origin}, each by their own link.`);
});
