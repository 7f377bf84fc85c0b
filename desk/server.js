// Puts the desk together: content folder ⇄ newsroom ⇄ HTTP, on loopback.
import { randomBytes } from 'node:crypto';
import { createApp } from './http/app.js';
import { createNewsroom } from './newsroom.js';

export const HOST = '127.0.0.1';

export async function startDesk({ contentFolder, port, now = Date.now, onDefect = console.error }) {
  const key = randomBytes(16).toString('hex');
  const newsroom = createNewsroom(contentFolder, now);
  const { matches } = await newsroom.schedule();
  const app = createApp({ newsroom, key, onDefect });
  await app.listen({ port, host: HOST });
  return {
    url: `http://${HOST}:${app.server.address().port}/${key}/`,
    matchCount: matches.length,
    stop: () => app.close(),
  };
}
