// Predictions bypass redux-persist, which writes late, hides failures and overwrites what it could not read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeStored, encodeStored, PoolError } from '../../pool';

const KEY = 'predictions';
const SET_ASIDE_PREFIX = 'predictions.damaged.';

const refusing = (reason) => () => {
  throw new PoolError(reason);
};

const readText = () => AsyncStorage.getItem(KEY).catch(refusing('storageUnreadable'));
const writeText = (key, text) => AsyncStorage.setItem(key, text).catch(refusing('storageFull'));

/**
 * Reads the stored predictions, and stores what `change` makes of them. Reading first, every time, means
 * that what cannot be read is never written over, and that a second browser tab's predictions survive.
 */
export async function updateStored(change) {
  const before = await readText();
  const predictions = change(decodeStored(before));
  const after = encodeStored(predictions);
  if (after !== (before ?? encodeStored([]))) await writeText(KEY, after);
  return predictions;
}

/** Moves damaged text to a key of its own, so that the fan can predict again and nothing is destroyed. */
export async function setAsideDamaged() {
  const text = await readText();
  try {
    decodeStored(text);
  } catch (error) {
    if (error.reason !== 'storageDamaged') throw error;
    await writeText(SET_ASIDE_PREFIX + Date.now(), text);
    await writeText(KEY, encodeStored([]));
  }
}
