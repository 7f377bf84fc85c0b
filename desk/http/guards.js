// Who may use the desk: whoever has its key, at a loopback name, from the desk's own page.
import { createHash, timingSafeEqual } from 'node:crypto';

// Any port, since an SSH tunnel may have another at its near end.
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/i;

const digest = (text) => createHash('sha256').update(text).digest();

/** Why a request is refused, in both of the page's languages, or undefined if it may pass. */
export function refusalOf({ url, headers: { host = '', origin } }, key) {
  // A site that points its own name at 127.0.0.1 still sends that name.
  if (!LOOPBACK_HOST.test(host))
    return 'The desk answers at 127.0.0.1 or localhost only.\nLa mesa solo responde en 127.0.0.1 o localhost.';
  if (origin !== undefined && origin !== `http://${host}`)
    return 'The desk answers its own page only.\nLa mesa solo responde a su propia página.';
  if (!timingSafeEqual(digest(url.split(/[/?]/)[1] ?? ''), digest(key)))
    return 'Open the address that the desk printed when it started.\nAbre la dirección que la mesa mostró al arrancar.';
  return undefined;
}

/** The page runs its own files and the one inline script given, and the key never leaves in a referrer. */
export const safetyHeaders = (inlineScript) => ({
  'Content-Security-Policy': [
    "default-src 'none'",
    `script-src 'self' 'sha256-${digest(inlineScript).toString('base64')}'`,
    ...['style', 'img', 'font', 'connect'].map((kind) => `${kind}-src 'self'`),
    ...['base-uri', 'form-action', 'frame-ancestors'].map((directive) => `${directive} 'none'`),
    "require-trusted-types-for 'script'",
  ].join('; '),
  'Referrer-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Cache-Control': 'no-store',
});
