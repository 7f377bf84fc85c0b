// AsyncStorage with Android's limits. `storage.fails(operation, key)` makes chosen calls fail.
const KEY_LIMIT = 2_000_000;
const TOTAL_LIMIT = 6_000_000;

export const storage = { items: new Map() };

export function reset() {
  storage.items.clear();
  Object.assign(storage, { fails: () => false, beforeWrite: () => {} });
}

const bytesOf = (text = '') => Buffer.byteLength(text);

export const module = {
  async getItem(key) {
    const text = storage.items.get(key);
    if (storage.fails('read', key) || bytesOf(text) > KEY_LIMIT) throw new Error('Could not read');
    return text ?? null;
  },
  async setItem(key, text) {
    await storage.beforeWrite(key);
    const others = [...storage.items].filter(([other]) => other !== key);
    const total = others.reduce((sum, [, value]) => sum + bytesOf(value), bytesOf(text));
    if (storage.fails('write', key) || total > TOTAL_LIMIT) throw new Error('Disk full');
    storage.items.set(key, text);
  },
  removeItem: async (key) => void storage.items.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => storage.items.delete(key)),
  getAllKeys: async () => [...storage.items.keys()],
  clear: async () => storage.items.clear(),
};
