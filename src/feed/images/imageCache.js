// A folder of images by address. A file is named `<address>-<bytes>.<type>`, so the folder is its own index.
import { plainName } from '../../device';
import { createQueue } from '../../createQueue';

const ANY = Symbol('any image');

const keyOfFile = (name) => name.split('-')[0];
const sizeOfFile = (name) => parseInt(name.split('-')[1], 10);

/**
 * Beyond `cap` bytes, the images that were used longest ago go, except those in `spared()`.
 * `orderOfUse`, if given, carries the order of use from one launch to the next.
 */
export function createImageCache({ folder, cap, spared, orderOfUse, ended }) {
  // By key, least recently used first.
  const names = new Map();
  const listeners = new Map();
  const keys = new Map();
  const enqueue = createQueue(ended);
  let opening;

  function keyOf(address) {
    if (!keys.has(address)) keys.set(address, plainName(address));
    return keys.get(address);
  }

  const notify = (key) =>
    [key, ANY].forEach((followed) => listeners.get(followed)?.forEach((listener) => listener()));

  function listen(key, listener) {
    listeners.set(key, (listeners.get(key) ?? new Set()).add(listener));
    return () => void listeners.get(key).delete(listener);
  }

  async function readFolder() {
    const [found, order = []] = await Promise.all([folder.names().catch(() => []), orderOfUse?.read()]);
    const unordered = new Set(found);
    const ordered = order.filter((name) => unordered.delete(name));
    for (const name of [...ordered, ...unordered]) names.set(keyOfFile(name), name);
    [...listeners.keys()].forEach(notify);
  }

  const open = () => (opening ??= enqueue(readFolder));

  function markUsed(key, name = names.get(key)) {
    if (!name) return;
    names.delete(key);
    names.set(key, name);
    orderOfUse?.saveSoon(() => [...names.values()]);
  }

  async function drop(key) {
    const name = names.get(key);
    if (!names.delete(key)) return false;
    notify(key);
    await folder.remove(name).catch(() => {});
    return true;
  }

  async function makeRoom(size) {
    const sparedKeys = new Set(spared().map(keyOf));
    let total = [...names.values()].reduce((sum, name) => sum + sizeOfFile(name), size);
    for (const [key, name] of [...names]) {
      if (total <= cap) return;
      if (sparedKeys.has(key)) continue;
      total -= sizeOfFile(name);
      await drop(key);
    }
  }

  return {
    open,
    has: (address) => names.has(keyOf(address)),
    count: () => names.size,

    uriOf(address) {
      const name = names.get(keyOf(address));
      return name && folder.uriOf(name);
    },

    /** Follows one image, which counts as using it. */
    subscribe(address, listener) {
      const key = keyOf(address);
      open().then(() => ended.aborted || markUsed(key));
      return listen(key, listener);
    },

    subscribeToCount(listener) {
      open();
      return listen(ANY, listener);
    },

    put: (address, { bytes, type }) =>
      enqueue(async () => {
        const key = keyOf(address);
        const name = `${key}-${bytes.length}.${type.split('/')[1]}`;
        await makeRoom(bytes.length);
        await folder.write(name, bytes, type);
        markUsed(key, name);
        notify(key);
      }),

    /** Resolves to whether it was there. */
    remove: (address) => enqueue(() => drop(keyOf(address))),

    /** Resolves once nothing is being written. */
    close: () => enqueue().then(() => orderOfUse?.saveNow()),
  };
}
