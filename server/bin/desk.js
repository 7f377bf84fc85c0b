#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { startDesk } from '../../desk/server.js';
import { contentFolderFrom, readOption, runCommand, UsageError } from '../cli/options.js';
import { whole } from '../content/fields.js';

const HELP = `Usage: npm run desk -- --content DIR [--port N]

Serves the match desk, on this computer only. The first line printed is its address, with a new key each time.

  --content DIR  the content folder that the feed serves; new-content makes one
  --port N       the port; 0 takes a free one (default 8090)
  --help         show this text`;

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      content: { type: 'string' },
      port: { type: 'string', default: '8090' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(HELP);
  if (!values.content) throw new UsageError(`The desk needs the folder that it is to edit.\n\n${HELP}`);
  const port = readOption('port', whole(65_535), values.port);

  const contentFolder = contentFolderFrom(values.content);
  const { url, matchCount, stop } = await startDesk({ contentFolder, port }).catch((error) => {
    if (error.syscall !== 'listen') throw error;
    const cause = error.code === 'EADDRINUSE' ? 'it is in use; choose another with --port' : error.code;
    throw new UsageError(`Cannot listen on port ${port}: ${cause}.`);
  });
  if (matchCount === 0) {
    await stop();
    throw new UsageError(
      `${contentFolder} holds no match that can be read; new-content writes a tournament.`,
    );
  }
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, stop);

  console.log(url);
  console.log(`The match desk edits ${contentFolder}. Whoever has this address can change the scores.`);
});
