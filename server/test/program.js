// A server as a process of its own. Jest loads this file too, so it cannot use `import.meta`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';

/** One request, with no header but those given. Resolves to the response as soon as its headers are in. */
export async function open(url, { body, ...options } = {}) {
  const client = url.startsWith('https:') ? https : http;
  const [response] = await once(client.request(url, { agent: false, ...options }).end(body), 'response');
  return response;
}

/** The same, with the whole body, left as it came. */
export async function ask(url, options) {
  const response = await open(url, options);
  const bytes = await buffer(response);
  return { status: response.statusCode, headers: response.headers, bytes, json: () => JSON.parse(bytes) };
}

/** Starts a program, and resolves once it has printed its address. */
export async function startProgram(program, args, options) {
  const child = spawn(program, args, options);
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const [, address] = /(http:\/\/\S+)\n/.exec(output) ?? [];
        if (address) resolve(address);
      });
    }
    closed.then(() => reject(new Error(`It stopped before it listened:\n${output}`)), reject);
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    open: (path, request) => open(url + path, request),
    ask: (path, request) => ask(url + path, request),
    get: async (path) => (await ask(url + path)).json(),
    control: (method, path, body) =>
      ask(`${url}/_control${path}`, {
        method,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }),
    async stop() {
      child.kill('SIGTERM');
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}
