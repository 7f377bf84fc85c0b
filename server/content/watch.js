import { setTimeout as sleep } from 'node:timers/promises';
import { watch } from 'chokidar';
import { listFiles } from './folder.js';

// A file is read only once it has stood still this long, which also bridges a save by delete and rename.
const SETTLE_MS = 120;
const FIRST_PICTURES_MS = 5000;

/** Loads the store now and after each change on disk. Resolves to a function that stops it. */
export async function followContent(store, { onLoad, onError }) {
  let isStopped = false;

  /** Gives a function that loads the given kinds of file, one load at a time. */
  function lane(isOwnKind) {
    let isStale = false;
    let isLoading = false;

    async function loadSettledFiles(settleMs) {
      const before = listFiles(store.folder);
      const after = settleMs ? await sleep(settleMs).then(() => listFiles(store.folder)) : before;
      const isSettled = (file) => before.get(file)?.version === after.get(file)?.version;
      onLoad(await store.load(after, (file, kind) => !isStopped && isOwnKind(kind) && isSettled(file)));
      if (![...before.keys(), ...after.keys()].every(isSettled)) isStale = true;
    }

    return async function refresh(settleMs) {
      if (isLoading || isStopped) {
        isStale = true;
        return;
      }
      [isStale, isLoading] = [false, true];
      await loadSettledFiles(settleMs).catch(onError);
      isLoading = false;
      if (isStale) refresh(SETTLE_MS);
    };
  }

  // Pictures are slow to render, so they have a lane of their own and a goal never waits behind them.
  const refreshPictures = lane((kind) => kind === 'pictures');
  const refreshText = lane((kind) => kind !== 'pictures');

  const watcher = watch('.', { cwd: store.folder, ignoreInitial: true, depth: 1 }).on('error', onError);
  watcher.on('all', (event, file) => (/^pictures/i.test(file) ? refreshPictures : refreshText)(SETTLE_MS));
  await new Promise((resolve) => watcher.once('ready', resolve));

  await refreshText();
  await Promise.race([refreshPictures(), sleep(FIRST_PICTURES_MS, undefined, { ref: false })]);

  return () => {
    isStopped = true;
    return watcher.close();
  };
}
