// Puts the parts together: content folder → feed → HTTP.
import { createClock } from './clock.js';
import { createLastGood, NO_COPIES } from './content/lastGood.js';
import { createContentStore } from './content/store.js';
import { followContent } from './content/watch.js';
import { jsonAnswer } from './feed/answer.js';
import { createFeed } from './feed/feed.js';
import { createStandIn } from './feed/standIn.js';
import { createApp } from './http/app.js';
import { cannotKeep, contentLog, defectReporter } from './reports.js';

const STOP_GRACE_MS = 3000;

function healthAnswer(matches, faults, isKept) {
  const [status, code] = matches.length > 0 ? ['ok', 200] : ['no matches', 503];
  return jsonAnswer({ status, contentFaults: faults.length, ...(!isKept && { lastGoodKept: false }) }, code);
}

/** `report` takes faults, and `confirm` the line for a good save. Without a `stateFolder` nothing is written. */
export async function startServer({
  port,
  host,
  contentFolder,
  stateFolder,
  webFolder,
  at,
  speed,
  maxListeners,
  isStandIn,
  report,
  confirm,
}) {
  const clock = createClock({ at, speed });
  const standIn = isStandIn ? createStandIn() : undefined;
  const feed = createFeed({ clock, amend: standIn?.amend });
  const onDefect = defectReporter(report);
  const log = contentLog({ report, confirm });
  let health, published;

  const lastGood = stateFolder
    ? createLastGood(stateFolder, contentFolder, (error) => report(cannotKeep(stateFolder, error)))
    : NO_COPIES;
  const store = createContentStore(contentFolder, {
    lastGood,
    now: () => (clock.isReplay() ? undefined : clock.now()),
    onChange: log.note,
  });
  const stopWatching = await followContent(store, {
    onLoad({ content, faults }) {
      if (Object.keys(content).some((kind) => content[kind] !== published?.[kind])) feed.publish(content);
      published = content;
      health = healthAnswer(content.matches, faults, lastGood.isWhole());
      log.write(faults);
    },
    onError: onDefect,
  });

  const app = createApp({ feed, clock, standIn, webFolder, maxListeners, health: () => health, onDefect });
  await app.listen({ port, host }).catch((error) => {
    stopWatching();
    throw error;
  });
  // Start the replay now, so that the time taken to load is not played unseen.
  clock.reset();

  async function stop() {
    const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
    // A kept-alive connection would otherwise linger after its last answer.
    const idleCheck = setInterval(() => app.server.closeIdleConnections(), 50);
    stopWatching();
    await app.close();
    clearInterval(idleCheck);
    clearTimeout(deadline);
  }

  return { port: app.server.address().port, stop };
}
