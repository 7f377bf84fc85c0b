// The two forms of a link to the desk.
export const LOOPBACK_ADDRESS = '127.0.0.1';
export const SIGN_IN_PATH = '/enter';

/**
 * A public link has its key after the `#`, which neither a browser nor a chat app's preview sends anywhere. The
 * page there trades it for a cookie. On loopback the key stays in the path, since a browser would show a cookie to
 * every other port of the same computer.
 */
export const linkFor = (key, { origin, port }) =>
  origin ? `${origin}${SIGN_IN_PATH}#${key}` : `http://${LOOPBACK_ADDRESS}:${port}/${key}/`;

const KEY_IN_PATH = /^\/([0-9a-f]{32})(\/|$)/;

export const keyInPath = (url) => KEY_IN_PATH.exec(url)?.[1];

export const withoutKey = (url) => url.replace(KEY_IN_PATH, '/');
