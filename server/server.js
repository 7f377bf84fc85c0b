// Puts the parts together: content folder → feed → HTTP.
import { createClock } from './clock.js';
import { createContentStore } from './content/store.js';
import { followContent } from './content/watch.js';
import { jsonAnswer } from './feed/answer.js';
import { createFeed } from './feed/feed.js';
import { createStandIn } from './feed/standIn.js';
import { createApp } from './http/app.js';
import { defectReporter, faultReporter } from './reports.js';

const STOP_GRACE_MS = 3000;

function healthAnswer(matches, faults) {
  const [status, code] = matches.length > 0 ? ['ok', 200] : ['no matches', 503];
  return jsonAnswer({ status, contentFaults: faults.length }, code);
}

export async function startServer({ port, host, contentFolder, webFolder, at, speed, isStandIn, report }) {
  const clock = createClock({ at, speed });
  const standIn = isStandIn ? createStandIn() : undefined;
  const feed = createFeed({ clock, amend: standIn?.amend });
  const reportFaults = faultReporter(report);
  let health = healthAnswer([], []);

  const stopWatching = await followContent(createContentStore(contentFolder), {
    onLoad({ content, faults }) {
      feed.publish(content);
      reportFaults(faults);
      health = healthAnswer(content.matches, faults);
    },
    onError: (error) => report(`The content folder cannot be followed: ${error.message}`),
  });

  const onDefect = defectReporter(report);
  const app = createApp({ feed, clock, standIn, webFolder, health: () => health, onDefect });
  await app.listen({ port, host }).catch(async (error) => {
    await stopWatching();
    throw error;
  });
  // The replay starts when it can first be seen.
  clock.reset();

  async function stop() {
    const impatience = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
    // A kept-alive connection would otherwise linger after its last answer.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    await Promise.all([stopWatching(), app.close()]);
    clearInterval(sweep);
    clearTimeout(impatience);
  }

  return { port: app.server.address().port, stop };
}
