// Read, change and replace one file, so that a crash leaves it whole and nobody's save is written over.
import * as fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../refusal.js';

// A write takes milliseconds, so a lock this old was left by a desk that died.
const STALE_LOCK_MS = 2000;
const RETRY_MS = 25;
const MOST_TRIES = 200;

const statOf = (file) => fs.statSync(file, { throwIfNoEntry: false });

/** The new version is written into its own lock, whose hidden name the feed passes over. */
function takeLock(lock) {
  try {
    return fs.openSync(lock, 'wx');
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    if (Math.abs(Date.now() - statOf(lock)?.mtimeMs) > STALE_LOCK_MS) fs.rmSync(lock, { force: true });
    return undefined;
  }
}

function withOpen(file, act) {
  const descriptor = fs.openSync(file, 'r');
  try {
    return act(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

// A rename outlives a power cut only once its folder is flushed. Windows cannot open a folder.
const flushFolder = (folder) => process.platform === 'win32' || withOpen(folder, fs.fsyncSync);

function writeLike(original, descriptor, bytes) {
  fs.writeFileSync(descriptor, bytes);
  fs.fchmodSync(descriptor, original.mode);
  try {
    // Only root can give a file away, but anyone in the file's group can keep that.
    fs.fchownSync(descriptor, process.getuid?.() === 0 ? original.uid : -1, original.gid);
  } catch (error) {
    if (error.code !== 'EPERM') throw error;
  }
  fs.fsyncSync(descriptor);
}

/** One try. Gives undefined if someone else is writing, or wrote meanwhile. */
function tryToReplace(file, change) {
  const lock = path.join(path.dirname(file), `.${path.basename(file)}.tmp`);
  const descriptor = takeLock(lock);
  if (descriptor === undefined) return undefined;
  const holdsLock = () => statOf(lock)?.ino === fs.fstatSync(descriptor).ino;
  try {
    const before = fs.readFileSync(file);
    const outcome = change(before);
    if (!outcome.bytes.equals(before)) {
      fs.accessSync(file, fs.constants.W_OK);
      writeLike(fs.statSync(file), descriptor, outcome.bytes);
      // A text editor takes no lock, so look again at the last instant.
      if (!holdsLock() || !fs.readFileSync(file).equals(before)) return undefined;
      fs.renameSync(lock, file);
    }
    flushFolder(path.dirname(file));
    return outcome;
  } finally {
    if (holdsLock()) fs.rmSync(lock);
    fs.closeSync(descriptor);
  }
}

/** `change(bytes)` gives `{ bytes, … }`, which this resolves to once it is on the disk. It may be called again. */
export async function replaceFile(file, change) {
  try {
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
      const outcome = tryToReplace(fs.realpathSync(file), change);
      if (outcome) return outcome;
      await sleep(RETRY_MS);
    }
  } catch (error) {
    throw error.syscall ? new Refusal('unwritable', error.code) : error;
  }
  throw new Refusal('unwritable', 'EBUSY');
}
