// Copies of the last good version of each file, kept outside the content folder so that they outlive a restart.
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import writeFileAtomic from 'write-file-atomic';
import { contentHash } from '../hash.js';

export const NO_COPIES = { recall() {}, keep() {}, forget() {}, idsOf: () => [], isWhole: () => true };

/** Each content folder has its own place in `stateFolder`. `onFailure` hears of the first of a run of failures. */
export function createLastGood(stateFolder, contentFolder, onFailure) {
  // By the path as given, so that the copies stay with a link that is pointed at another folder.
  const root = path.join(stateFolder, `folder-${contentHash(path.resolve(contentFolder))}`);
  const unkept = new Set();

  function recall(kind, id) {
    try {
      return deserialize(readFileSync(path.join(root, kind, id)));
    } catch {
      // There is none, or a power cut spoiled it.
      return undefined;
    }
  }

  function change(kind, id, write) {
    const file = path.join(root, kind, id);
    try {
      write(file);
      unkept.delete(file);
    } catch (error) {
      if (unkept.size === 0) onFailure(error);
      unkept.add(file);
    }
  }

  function keep(kind, id, copy) {
    change(kind, id, (file) => {
      const kept = recall(kind, id);
      if (kept?.hash === copy.hash && kept.file === copy.file) return;
      // An article under embargo is among them.
      mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
      // A goal waits for this. The rename alone makes it whole whenever the process is killed.
      writeFileAtomic.sync(file, serialize(copy), { fsync: false });
    });
  }

  function idsOf(kind) {
    try {
      return readdirSync(path.join(root, kind));
    } catch {
      return [];
    }
  }

  return {
    recall,
    keep,
    idsOf,
    forget: (kind, id) => change(kind, id, (file) => rmSync(file, { force: true })),
    isWhole: () => unkept.size === 0,
  };
}
