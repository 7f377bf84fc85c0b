// The pool's records bypass redux-persist, which writes late, hides failures and overwrites what it could not read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { PoolError, refusingAs } from './PoolError';

// Android would write a longer text, and might then fail to read it back. A full pool needs two thirds of this.
const MAX_LENGTH = 600_000;

async function writeText(key, text) {
  if (text.length > MAX_LENGTH) throw new PoolError('storageFull');
  await AsyncStorage.setItem(key, text).catch(refusingAs('storageFull'));
}

/**
 * One storage key. `decode(text or null)` throws a PoolError for what it cannot read. The reasons for that,
 * and for a failed read, are `reasonPrefix` followed by Unreadable, Damaged or Newer.
 */
export function guardedKey(key, { reasonPrefix, decode, encode }) {
  const readText = () => AsyncStorage.getItem(key).catch(refusingAs(`${reasonPrefix}Unreadable`));
  return {
    isReadProblem: ({ reason }) =>
      ['Unreadable', 'Damaged', 'Newer'].some((problem) => reason === reasonPrefix + problem),

    read: async () => decode(await readText()),

    /**
     * Stores what `change` makes of the value. Reading first, every time, means that what cannot be read is
     * never written over, and that a second browser tab's changes survive.
     */
    async update(change) {
      const storedText = await readText();
      const value = change(decode(storedText));
      const text = encode(value);
      if (text !== storedText) await writeText(key, text);
      return value;
    },

    /** Moves damaged text to a key of its own, so that the fan can go on and nothing is destroyed. */
    async startAfresh() {
      const text = await readText();
      try {
        return decode(text);
      } catch (error) {
        if (error.reason !== `${reasonPrefix}Damaged`) throw error;
        await AsyncStorage.setItem(`${key}.damaged.${Date.now()}`, text).catch(refusingAs('storageFull'));
        await writeText(key, encode(decode(null)));
        return decode(null);
      }
    },
  };
}
