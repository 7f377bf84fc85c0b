// Runs the real commands, as a newsroom would.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { inPackage } from '../cli/options.js';

export const REPLAY_START = '2026-06-24T22:38:30Z';

const scriptOf = (command) => inPackage(`server/bin/${command}.js`);

/** One request, with no header but those given, and its body left as it came. */
export async function ask(url, { body, ...options } = {}) {
  const client = url.startsWith('https:') ? https : http;
  const [response] = await once(client.request(url, { agent: false, ...options }).end(body), 'response');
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

export const startCommand = (command, ...args) =>
  startProgram(process.execPath, [scriptOf(command), '--port', '0', ...args]);

export const runToEnd = (command, ...args) =>
  new Promise((resolve) => {
    execFile(process.execPath, [scriptOf(command), ...args], { timeout: 60_000 }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

/** Repeats a check until it stops throwing. The bound only keeps a failure from hanging the run. */
export async function eventually(check) {
  for (let triesLeft = 1000; ; triesLeft -= 1) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await sleep(20);
    }
  }
}
