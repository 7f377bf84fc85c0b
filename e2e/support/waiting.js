// Waiting for the app by what it does, never by the clock on the wall.

function countRequestsUnderWay() {
  const send = window.fetch;
  window.requestsUnderWay = 0;
  // An image's file is written between one request and the next.
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...args) {
    const begun = transaction.apply(this, args);
    window.requestsUnderWay += 1;
    for (const end of ['complete', 'abort'])
      begun.addEventListener(end, () => (window.requestsUnderWay -= 1));
    return begun;
  };

  // The feed's time in the last whole message of each open stream.
  window.streamTimes = new Map();
  async function follow(stream, onOpened) {
    let unfinished = '';
    for await (const text of stream.pipeThrough(new TextDecoderStream())) {
      const messages = (unfinished + text).split('\n\n');
      unfinished = messages.pop();
      if (messages.length === 0) continue;
      window.streamTimes.set(stream, JSON.parse(messages.at(-1).replace('data:', '')).at);
      onOpened();
    }
  }
  // The stream never ends, so it counts as answered once its opening has come, or it is lost.
  const opened = (stream) =>
    new Promise((resolve) => {
      const forget = () => resolve(window.streamTimes.delete(stream));
      follow(stream, resolve).then(forget, forget);
    });

  window.fetch = async (...request) => {
    window.requestsUnderWay += 1;
    try {
      const response = await send(...request);
      const copy = response.clone();
      if (response.headers.get('Content-Type') === 'text/event-stream') await opened(copy.body);
      else await copy.arrayBuffer();
      return response;
    } finally {
      window.requestsUnderWay -= 1;
    }
  };
}

/** Lets `answered` and `messageReceived` work in this context's pages. */
export const watchRequests = (context) => context.addInitScript(countRequestsUnderWay);

/** Waits until every request has its answer and none has led to another. It works with the clock stopped. */
export const answered = (page) =>
  page.evaluate(async () => {
    for (let quietTurns = 0; quietTurns < 5;) {
      await scheduler.postTask(() => {}, { priority: 'background', delay: 4 });
      quietTurns = window.requestsUnderWay > 0 ? 0 : quietTurns + 1;
    }
  });

/** Waits until the stream, if one is open, has given this as the feed's time. It works with the clock stopped. */
export const messageReceived = (page, feedTime) =>
  page.evaluate(async (wanted) => {
    while ([...window.streamTimes.values()].some((time) => time !== wanted))
      await scheduler.postTask(() => {}, { priority: 'background', delay: 4 });
  }, feedTime);

/** Waits until the app has stopped loading, drawing and moving. */
export const atRest = (page) =>
  page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (stillFrames < 8) {
      await new Promise(requestAnimationFrame);
      stillFrames = window.requestsUnderWay > 0 ? 0 : stillFrames + 1;
    }
    observer.disconnect();
  });

/** Waits until the service worker holds the app's files, so that the app opens with no network. */
export const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Waits until the app, which writes its cache and settings a little late, has stored `text` under `key`. */
export const stored = (page, key, text) =>
  page.waitForFunction((wanted) => localStorage.getItem(wanted.key)?.includes(wanted.text), { key, text });
