// The pool's records bypass redux-persist, which writes late, hides failures and overwrites what it could not read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { PoolError } from '../../pool';

const refusing = (reason) => () => {
  throw new PoolError(reason);
};

const writeText = (key, text) => AsyncStorage.setItem(key, text).catch(refusing('storageFull'));

/**
 * One storage key. `decode(text or null)` throws a PoolError for what it cannot read. The reasons for that,
 * and for a failed read, are `subject` followed by Unreadable, Damaged or Newer.
 */
export function guardedKey(key, { subject, decode, encode }) {
  const readText = () => AsyncStorage.getItem(key).catch(refusing(`${subject}Unreadable`));
  return {
    isReadProblem: ({ reason }) =>
      ['Unreadable', 'Damaged', 'Newer'].some((problem) => reason === subject + problem),

    /**
     * Stores what `change` makes of the value. Reading first, every time, means that what cannot be read is
     * never written over, and that a second browser tab's changes survive.
     */
    async update(change) {
      const storedText = await readText();
      const before = decode(storedText);
      const after = change(before);
      const text = after === before ? storedText : encode(after);
      if (text !== storedText) await writeText(key, text);
      return after;
    },

    /** Moves damaged text to a key of its own, so that the fan can go on and nothing is destroyed. */
    async setAsideDamaged() {
      const text = await readText();
      try {
        decode(text);
      } catch (error) {
        if (error.reason !== `${subject}Damaged`) throw error;
        await writeText(`${key}.damaged.${Date.now()}`, text);
        await writeText(key, encode(decode(null)));
      }
    },
  };
}
