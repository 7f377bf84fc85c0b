// Read, change and replace one file, so that a crash leaves it whole and nobody's save is written over.
import * as fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../refusal.js';

// A write takes milliseconds, so a lock this old was left by a desk that died.
const STALE_LOCK_MS = 2000;
const RETRY_MS = 25;
const MOST_TRIES = 200;
const READ_AND_WRITE = 0o666;

const statOf = (file) => fs.statSync(file, { throwIfNoEntry: false });

/** A file's bytes, or undefined if it does not exist. */
export function bytesOf(file) {
  try {
    return fs.readFileSync(file);
  } catch (error) {
    if (error.code === 'ENOENT') return undefined;
    throw error;
  }
}

const areSame = (a, b) => (a && b ? a.equals(b) : !a && !b);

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

/** A new name outlives a power cut only once its folder is flushed. Windows cannot open a folder. */
export const flushFolder = (folder) => process.platform === 'win32' || withOpen(folder, fs.fsyncSync);

/** An ACL comes from the folder's default one, and the mode's group bits are its mask. */
function setAccess(descriptor, { mode, uid, gid }) {
  try {
    // Only root can give a file away, but anyone in the file's group can keep that.
    fs.fchownSync(descriptor, process.getuid?.() === 0 ? uid : -1, gid);
  } catch (error) {
    if (error.code !== 'EPERM') throw error;
  }
  fs.fchmodSync(descriptor, mode);
}

/** A new file is open to whoever its folder is, so that the desk's umask locks nobody out. */
function accessFor(file) {
  const { mode, uid, gid } = statOf(path.dirname(file));
  return statOf(file) ?? { mode: mode & READ_AND_WRITE, uid, gid };
}

function makeFolder(folder) {
  if (statOf(folder)) return;
  fs.mkdirSync(folder);
  if (process.platform !== 'win32')
    withOpen(folder, (descriptor) => setAccess(descriptor, statOf(path.dirname(folder))));
}

/** One try. Gives undefined if someone else is writing, or wrote meanwhile. */
function tryToReplace(file, change, aroundCommit) {
  const lock = path.join(path.dirname(file), `.${path.basename(file)}.tmp`);
  const descriptor = takeLock(lock);
  if (descriptor === undefined) return undefined;
  const holdsLock = () => statOf(lock)?.ino === fs.fstatSync(descriptor).ino;
  try {
    const before = bytesOf(file);
    const outcome = change(before);
    const isChanged = !areSame(before, outcome.bytes);
    if (isChanged && before) fs.accessSync(file, fs.constants.W_OK);
    if (isChanged && outcome.bytes) {
      fs.writeFileSync(descriptor, outcome.bytes);
      setAccess(descriptor, accessFor(file));
      fs.fsyncSync(descriptor);
    }

    function commit() {
      if (isChanged) {
        // A text editor takes no lock, so look again at the last instant.
        if (!holdsLock() || !areSame(bytesOf(file), before)) return false;
        if (outcome.bytes) fs.renameSync(lock, file);
        else fs.rmSync(file);
      }
      flushFolder(path.dirname(file));
      return true;
    }
    return aroundCommit(commit, outcome, before) ? outcome : undefined;
  } finally {
    if (holdsLock()) fs.rmSync(lock);
    fs.closeSync(descriptor);
  }
}

/**
 * `change(bytes)` gives `{ bytes, … }`, which this resolves to once it is on the disk. It may be called again.
 * No bytes, in or out, stand for no file. `aroundCommit(commit, outcome, before)` gives what `commit()` gives.
 */
export async function replaceFile(file, change, aroundCommit = (commit) => commit()) {
  try {
    makeFolder(path.dirname(file));
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
      const outcome = tryToReplace(statOf(file) ? fs.realpathSync(file) : file, change, aroundCommit);
      if (outcome) return outcome;
      await sleep(RETRY_MS);
    }
  } catch (error) {
    throw error.syscall ? new Refusal('unwritable', { values: { code: error.code } }) : error;
  }
  throw new Refusal('unwritable', { values: { code: 'EBUSY' } });
}
