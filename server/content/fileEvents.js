// File-system events for the content folder. They make a save quick, but can be missed, so it is polled too.
import { watch } from 'node:fs';
import path from 'node:path';
import { statOf } from './folder.js';
import { KINDS } from './kinds.js';

/** `onEvent(kind)` has no kind for the top of the folder. One watch a folder serves 10,000 files as it does one. */
export function createFileEvents(folder, onEvent) {
  // By a folder's identity, so that one put in another's place gets a watch of its own.
  const watches = new Map();

  function open(place, kind) {
    try {
      return watch(place, () => onEvent(kind)).on('error', () => onEvent(kind));
    } catch {
      // The folder has just gone, or the system has no watch to give.
      return undefined;
    }
  }

  function keepOnly(wanted) {
    for (const [identity, watcher] of watches) {
      if (wanted.has(identity)) continue;
      watcher?.close();
      watches.delete(identity);
    }
  }

  function follow(layout) {
    const inner = Object.keys(KINDS)
      .filter((kind) => !KINDS[kind].isSingle)
      .flatMap((kind) => layout.namesOf(kind).map((name) => [path.join(folder, name), kind]));
    const wanted = new Map();
    for (const [place, kind] of [[folder], ...inner]) {
      const stats = statOf(place);
      if (stats) wanted.set(`${place} ${stats.dev} ${stats.ino} ${stats.birthtimeMs}`, [place, kind]);
    }
    keepOnly(wanted);
    for (const [identity, [place, kind]] of wanted) {
      if (watches.has(identity)) continue;
      watches.set(identity, open(place, kind));
      onEvent(kind);
    }
  }

  return { follow, close: () => keepOnly(new Set()) };
}
