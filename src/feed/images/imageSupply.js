import { createBackfill } from '../backfill';
import { createImageCache } from './imageCache';

/**
 * Fills an image cache from the feed: with the images that every phone loads, which `listStandard()` gives,
 * and with those that a screen wants. An address that is not on the feed's origin is never asked for.
 */
export function createImageSupply({ feed, listStandard, priority, isInForeground, ended, ...cacheOptions }) {
  const wants = new Set();
  const brokenOnce = new Set();
  // Not worth the fan's data again in this run: the phone could not store them, or draw them.
  const hopeless = new Set();
  let isOpen = false;

  const needed = () => [...[...wants].map(({ address }) => address), ...listStandard()];
  const cache = createImageCache({ ...cacheOptions, spared: needed, ended });

  async function load(address, signal) {
    const path = feed.imagePath(address);
    if (!path) return void hopeless.add(address);
    const image = await feed.getImageBytes(path, { priority, signal });
    await cache.put(address, image).catch(() => hopeless.add(address));
  }

  const lacking = () =>
    isOpen ? needed().filter((address) => !cache.has(address) && !hopeless.has(address)) : [];
  const backfill = createBackfill({ lacking, load, isInForeground, ended });

  async function onceOpen(step) {
    await cache.open();
    isOpen = true;
    step();
  }

  return {
    cache,
    restart: () => onceOpen(backfill.restart),

    /** Loads an image if it is lacking. Returns the function that gives up on it. */
    want(address) {
      const want = { address };
      wants.add(want);
      onceOpen(backfill.hurry);
      return () => {
        wants.delete(want);
        onceOpen(backfill.update);
      };
    },

    /** The system may have taken the file back, so an image that cannot be drawn is loaded once more. */
    async discard(address) {
      // Every view of the image reports it, and that counts once.
      if (!(await cache.remove(address))) return;
      (brokenOnce.has(address) ? hopeless : brokenOnce).add(address);
      backfill.update();
    },
  };
}
