// A reader whose every trace is easy to search for, making good and bad requests.
import { once } from 'node:events';
import net from 'node:net';
import { ask } from './feedProcess.js';

export const TRACE = 'telltale';

const HEADERS = {
  'user-agent': `${TRACE}-phone`,
  cookie: `reader=${TRACE}`,
  referer: `https://${TRACE}.example/`,
  'x-forwarded-for': `${TRACE}-address`,
};

const PATHS = [
  '/',
  '/matches',
  `/matches?date=${TRACE}`,
  `/teams/${TRACE}`,
  `/%zz${TRACE}`,
  '/crests/mx.png',
  '/health',
];

const MALFORMED = [
  `${TRACE} nonsense\r\n\r\n`,
  `GET /${TRACE} HTTP/1.1\r\nUser-Agent: ${TRACE}\r\nbad header\r\n\r\n`,
  `GET /matches HTTP/1.1\r\nHost: x\r\nUser-Agent: ${TRACE.repeat(5000)}\r\n\r\n`,
  `POST /matches HTTP/1.1\r\nHost: x\r\nContent-Length: 99999999\r\n\r\n${TRACE}`,
  `GET /${TRACE} HTTP/1.1\r\nHost: cut-off`,
];

/** Resolves to the answers to the well-formed requests. `connect` opens a socket for the malformed ones. */
export async function visit(url, options = {}, connect = net.connect) {
  const answers = [];
  for (const path of PATHS) {
    for (const method of ['GET', 'POST'])
      answers.push(await ask(url + path, { ...options, method, headers: HEADERS }));
  }
  for (const bytes of MALFORMED) {
    const { hostname, port } = new URL(url);
    const socket = connect({ ...options, host: hostname, port: Number(port) });
    // A reset is one of the ways in which a server may refuse.
    await once(socket.end(bytes).resume(), 'close').catch(() => {});
  }
  return answers;
}
