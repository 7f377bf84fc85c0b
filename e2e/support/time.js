import { answered, messageReceived } from './waiting.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const POLL_INTERVAL = 30 * SECOND;
const STEP = POLL_INTERVAL / 2;

/** Stops the phone's clock at the feed's time, so that only `pass` moves it. Call it before opening the app. */
export async function stopClock(page, feed) {
  await page.clock.install({ time: feed.now() - 10 * MINUTE });
  await page.clock.pauseAt(feed.now());
}

/** Lets time pass on the feed and on the phones together, in steps that a listening app does not take for silence. */
export async function pass(span, feed, ...pages) {
  // A jump would time out a request that is still under way.
  await Promise.all(pages.map(answered));
  for (let left = span; left > 0; left -= STEP) {
    const step = Math.min(left, STEP);
    await feed.moveTo(feed.now() + step);
    // A jump ahead of the stream's message would look like silence.
    await Promise.all(pages.map((page) => messageReceived(page, feed.now()).then(() => answered(page))));
    await Promise.all(pages.map((page) => page.clock.fastForward(step).then(() => answered(page))));
  }
}
