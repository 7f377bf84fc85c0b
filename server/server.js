// Puts the parts together: content folder → feed → HTTP.
import { createClock } from './clock.js';
import { createContentStore, describeFault } from './content/store.js';
import { watchContent } from './content/watch.js';
import { createFeed } from './feed/feed.js';
import { createStandIn } from './feed/standIn.js';
import { createApp } from './http/app.js';

const STOP_GRACE_MS = 3000;

/** Says each fault once, when it appears, and says when its file is good again. */
function faultReporter(report) {
  let reported = new Map();
  return (faults) => {
    const present = new Map(faults.map((fault) => [describeFault(fault), fault.file]));
    const faultyFiles = new Set(present.values());
    for (const line of present.keys()) if (!reported.has(line)) report(line);
    for (const file of new Set(reported.values()))
      if (!faultyFiles.has(file)) report(`${file}: no faults now`);
    reported = present;
  };
}

/** Says where in the code a defect lies, once. The message is left out, since it could quote a request. */
function defectReporter(report) {
  const reported = new Set();
  return (error) => {
    const frames = error.stack.replace(error.message, '').match(/^ +at .*$/gm) ?? [];
    if (!reported.has(frames[0])) report([`The feed has a defect (${error.name}):`, ...frames].join('\n'));
    reported.add(frames[0]);
  };
}

export async function startServer({ port, host, contentFolder, webFolder, at, speed, isStandIn, report }) {
  const reportFaults = faultReporter(report);
  const store = createContentStore(contentFolder);
  let loaded = await store.load();
  reportFaults(loaded.faults);

  const clock = createClock({ at, speed });
  const standIn = isStandIn ? createStandIn() : undefined;
  const feed = createFeed({ content: loaded.content, clock, amend: standIn?.amend });
  const health = () => ({
    status: loaded.content.matches.length > 0 ? 'ok' : 'no matches',
    contentFaults: loaded.faults.length,
  });
  const app = createApp({ feed, clock, standIn, webFolder, health, onDefect: defectReporter(report) });
  await app.listen({ port, host });

  const stopWatching = await watchContent(store, {
    onLoad(next) {
      loaded = next;
      feed.publish(next.content);
      reportFaults(next.faults);
    },
    onError: (error) => report(`The content folder cannot be followed: ${error.message}`),
  });
  clock.reset();

  async function stop() {
    const impatience = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
    await Promise.all([stopWatching(), app.close()]);
    clearTimeout(impatience);
  }

  return { port: app.server.address().port, stop };
}
