// A listener to /live, for tests and benchmarks.
import { EventEmitter, once } from 'node:events';
import { createParser } from 'eventsource-parser';
import { open } from './program.js';

/** Resolves once the headers are in. `ended` resolves to whether the stream ended in good order. */
export async function listen(origin, options) {
  const response = await open(`${origin}/live`, options);
  const messages = [];
  const arrivals = new EventEmitter();
  let text = '';
  let isOver = false;
  let taken = 0;

  const parser = createParser({ onEvent: ({ data }) => messages.push(JSON.parse(data)) });
  response.setEncoding('utf8').on('data', (chunk) => {
    text += chunk;
    parser.feed(chunk);
    arrivals.emit('news');
  });
  const ended = new Promise((resolve) => {
    response.once('close', () => {
      isOver = true;
      arrivals.emit('news');
      resolve(response.complete);
    });
  });

  /** The first message not yet taken for which `isWanted` holds. */
  async function next(isWanted = () => true) {
    for (;;) {
      while (taken < messages.length) if (isWanted(messages[taken++])) return messages[taken - 1];
      if (isOver) throw new Error(`The stream ended, with status ${response.statusCode}.`);
      await once(arrivals, 'news');
    }
  }

  const { statusCode: status, headers } = response;
  return { status, headers, messages, text: () => text, next, ended, stop: () => response.destroy() };
}
