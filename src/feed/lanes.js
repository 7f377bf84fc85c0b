import { FeedError } from './FeedError';

// A browser has six connections to a server: these, the stream, and two for scores.
const MOST_IN_BACKGROUND = 3;

/**
 * Lets scores go first on a slow link. A task with no priority starts at once; the others wait until no
 * such task is under way, and then start a few at a time, the lowest number first.
 */
export function createLanes() {
  const underWay = { urgent: 0, background: 0 };
  let waiting = [];

  function startWaiting() {
    while (waiting.length > 0 && underWay.urgent === 0 && underWay.background < MOST_IN_BACKGROUND) {
      waiting.shift().start();
    }
  }

  async function run(lane, task) {
    underWay[lane] += 1;
    try {
      return await task();
    } finally {
      underWay[lane] -= 1;
      startWaiting();
    }
  }

  return (task, { priority, signal }) => {
    if (priority === undefined) return run('urgent', task);
    return new Promise((resolve, reject) => {
      function withdraw() {
        waiting = waiting.filter((other) => other.start !== start);
        reject(new FeedError('unreachable'));
      }
      function start() {
        signal?.removeEventListener('abort', withdraw);
        run('background', task).then(resolve, reject);
      }
      if (signal?.aborted) return withdraw();
      signal?.addEventListener('abort', withdraw);
      waiting.splice(waiting.filter((other) => other.priority <= priority).length, 0, { priority, start });
      startWaiting();
    });
  };
}
