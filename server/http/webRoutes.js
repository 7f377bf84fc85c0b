// The app's web build, read into memory once with the compressed copies that lie beside its files.
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { answerOf } from '../feed/answer.js';
import { send } from './send.js';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "img-src 'self' data: blob:",
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.txt': 'text/plain; charset=utf-8',
  '.json': 'application/json',
  '.webmanifest': 'application/manifest+json',
  '.ico': 'image/x-icon',
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.webp': 'image/webp',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.woff2': 'font/woff2',
};
const SIBLINGS = { br: '.br', gzip: '.gz' };
const HASHED = /^\/(_expo|assets)\//;

function readBuild(folder) {
  const files = new Set(readdirSync(folder, { recursive: true }));
  const read = (file) => readFileSync(path.join(folder, file));
  const answers = new Map();
  for (const file of files) {
    const ending = path.extname(file);
    if (Object.values(SIBLINGS).includes(ending) || !statSync(path.join(folder, file)).isFile()) continue;
    const encoded = Object.fromEntries(
      Object.entries(SIBLINGS)
        .filter(([, suffix]) => files.has(file + suffix))
        .map(([encoding, suffix]) => [encoding, read(file + suffix)]),
    );
    const type = TYPES[ending] ?? 'application/octet-stream';
    answers.set(`/${file.replaceAll(path.sep, '/')}`, answerOf(read(file), type, { encoded }));
  }
  return answers;
}

export function addWebRoutes(app, folder) {
  const answers = readBuild(folder);
  app.route({
    method: ['GET', 'HEAD'],
    url: '/*',
    handler(request, reply) {
      const asked = `/${request.params['*']}`;
      const file = /^\/(app(\/|$)|$)/.test(asked) ? '/index.html' : asked;
      if (!answers.has(file)) return reply.callNotFound();
      return send(
        reply,
        answers.get(file),
        Object.entries({
          'Cache-Control': HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
          'Content-Security-Policy': CONTENT_SECURITY_POLICY,
          'Referrer-Policy': 'no-referrer',
          'X-Content-Type-Options': 'nosniff',
        }).flat(),
      );
    },
  });
}
