// Who may use the desk: whoever has a key, under one of the desk's names, from the desk's own page.
import { createHash } from 'node:crypto';
import cookies from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import { editorWithKey, hashOf } from '../access/editors.js';
import { keyInPath, SIGN_IN_PATH } from '../access/links.js';
import { PAGE_STYLE, refusalPage, SIGN_IN_PAGE, SIGN_IN_SCRIPT } from '../access/pages.js';

// Any port, since an SSH tunnel may have another at its near end.
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/i;
const HTML = 'text/html; charset=utf-8';

export const MOST_WRONG_KEYS_A_MINUTE = 20;

// The prefix keeps the newspaper's other hosts from setting it.
const COOKIE = '__Host-key';
// With `strict`, a browser would leave it out when the desk is opened from a chat or a mail.
const COOKIE_OPTIONS = { path: '/', secure: true, httpOnly: true, sameSite: 'lax', maxAge: 365 * 86_400 };

const inline = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

/** The pages run the desk's own files and inline code only, and a referrer never holds a path. */
const safetyHeaders = (importMap) => ({
  'Content-Security-Policy': [
    "default-src 'none'",
    `script-src 'self' ${inline(importMap)} ${inline(SIGN_IN_SCRIPT)}`,
    `style-src 'self' ${inline(PAGE_STYLE)}`,
    "img-src 'self' blob:",
    ...['font', 'connect'].map((kind) => `${kind}-src 'self'`),
    ...['base-uri', 'form-action', 'frame-ancestors'].map((directive) => `${directive} 'none'`),
    "require-trusted-types-for 'script'",
  ].join('; '),
  'Referrer-Policy': 'strict-origin',
  'X-Content-Type-Options': 'nosniff',
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Cache-Control': 'no-store',
});

/** Refuses every request that may not pass, and sets `request.editor` on the others. */
export async function addGuards(app, { stateFolder, printedKey, origin, importMap }) {
  const headers = safetyHeaders(importMap);
  const publicUrl = origin && new URL(origin);
  // Each editor who starts a desk over SSH has a login of their own.
  const login = process.env.USER || process.env.USERNAME || 'editor';

  await app.register(cookies);
  await app.register(rateLimit, { global: false });
  const countWrongKey = app.createRateLimit({ max: MOST_WRONG_KEYS_A_MINUTE, timeWindow: 60_000 });
  app.decorateRequest('editor', '');

  /** 'loopback', 'public' or undefined. A site that points its own name at 127.0.0.1 still sends that name. */
  function entranceOf({ headers: { host = '', 'x-forwarded-for': forwardedFor } }) {
    // Whatever name a client gives to nginx, it has not come from this computer.
    if (LOOPBACK_HOST.test(host) && !forwardedFor && host !== publicUrl?.host) return 'loopback';
    return host.toLowerCase().replace(/:\d+$/, '') === publicUrl?.hostname ? 'public' : undefined;
  }

  function editorAt(entrance, request) {
    const key = entrance === 'public' ? request.cookies[COOKIE] : keyInPath(request.originalUrl);
    if (!key) return undefined;
    if (entrance === 'loopback' && hashOf(key) === hashOf(printedKey)) return login;
    return editorWithKey(stateFolder, key);
  }

  const refuse = (reply, reason, status = 403) => reply.code(status).type(HTML).send(refusalPage(reason));

  // Only wrong keys are counted and limited, so an editor gets in from the same address as whoever is guessing.
  async function refuseKey(request, reply) {
    const { isExceeded, ttlInSeconds } = await countWrongKey(request);
    return isExceeded
      ? refuse(reply.header('Retry-After', ttlInSeconds), 'noKey', 429)
      : refuse(reply, 'noKey');
  }

  app.addHook('onRequest', async (request, reply) => {
    reply.headers(headers);
    const entrance = entranceOf(request);
    if (!entrance) return refuse(reply, 'otherHost');
    const ownOrigin = entrance === 'public' ? origin : `http://${request.headers.host}`;
    if ((request.headers.origin ?? ownOrigin) !== ownOrigin) return refuse(reply, 'otherSite');
    if (entrance === 'public' && request.routeOptions.url === SIGN_IN_PATH) return undefined;
    request.editor = editorAt(entrance, request);
    if (!request.editor) return refuseKey(request, reply);
    // The page's addresses are relative, so its own must end in a slash.
    const lacksSlash = request.url === '/' && !request.originalUrl.endsWith('/');
    return lacksSlash ? reply.redirect(`${request.originalUrl}/`) : undefined;
  });

  // Fastify's own answer quotes the address, which may be a mangled link.
  app.setNotFoundHandler((request, reply) => reply.code(404).send({ reason: 'invalid' }));

  app.get(SIGN_IN_PATH, (request, reply) => reply.type(HTML).send(SIGN_IN_PAGE));

  app.post(SIGN_IN_PATH, { bodyLimit: 200 }, (request, reply) => {
    const key = request.body?.key;
    if (typeof key !== 'string' || !editorWithKey(stateFolder, key)) return refuseKey(request, reply);
    return reply.setCookie(COOKIE, key, COOKIE_OPTIONS).code(204).send();
  });
}
