// Puts the desk together: content folder ⇄ newsroom ⇄ HTTP, on loopback.
import { newKey } from './access/editors.js';
import { linkFor, LOOPBACK_ADDRESS } from './access/links.js';
import { createApp } from './http/app.js';
import { createNewsroom } from './newsroom.js';

/** `origin` is the desk's public address behind nginx, if it has one. `url` holds a key for this run only. */
export async function startDesk({
  contentFolder,
  stateFolder,
  port,
  origin,
  now = Date.now,
  onDefect = console.error,
}) {
  const printedKey = newKey();
  const newsroom = createNewsroom(contentFolder, now, stateFolder);
  const { matches } = await newsroom.schedule();
  const app = await createApp({ newsroom, stateFolder, printedKey, origin, onDefect });
  await app.listen({ port, host: LOOPBACK_ADDRESS });
  return {
    url: linkFor(printedKey, { port: app.server.address().port }),
    matchCount: matches.length,
    stop: () => app.close(),
  };
}
