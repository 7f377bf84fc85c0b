import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { watch } from 'chokidar';
import { listFiles } from './folder.js';

// A file is read only once it has stood still this long, which also bridges a save by delete and rename.
const SETTLE_MS = 120;

/** Loads the store again after each change on disk. Resolves, once watching, to a function that stops it. */
export async function watchContent(store, { onLoad, onError }) {
  let isStale = false;
  let isLoading = false;

  async function loadSettledFiles() {
    const before = listFiles(store.folder);
    await sleep(SETTLE_MS);
    const after = listFiles(store.folder);
    const isSettled = (file) => before.get(file)?.version === after.get(file)?.version;
    onLoad(await store.load(after, isSettled));
    if (![...before.keys(), ...after.keys()].every(isSettled)) isStale = true;
  }

  async function refresh() {
    isStale = true;
    if (isLoading) return;
    isLoading = true;
    while (isStale) {
      isStale = false;
      await loadSettledFiles().catch(onError);
    }
    isLoading = false;
  }

  const watcher = watch(store.folder, { ignoreInitial: true, depth: 1 });
  await once(watcher.on('all', refresh).on('error', onError), 'ready');
  // Something may have been saved between the first load and now.
  refresh();
  return () => watcher.close();
}
