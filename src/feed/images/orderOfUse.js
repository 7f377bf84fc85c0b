// The pictures' file names, least recently used first. It is only a hint: a file that it lacks counts as new.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { withTimeLimit } from '../../device';
import { SECOND } from '../../time';

// A scroll uses many pictures, and is saved once.
const DELAY = 2 * SECOND;

export function createOrderOfUse(key) {
  let due = null;

  async function saveNow() {
    if (!due) return;
    const { timer, listNames } = due;
    clearTimeout(timer);
    due = null;
    await withTimeLimit(AsyncStorage.setItem(key, listNames().join(' '))).catch(() => {});
  }

  return {
    read: async () => (await withTimeLimit(AsyncStorage.getItem(key)).catch(() => null))?.split(' '),
    saveSoon: (listNames) => void (due ??= { listNames, timer: setTimeout(saveNow, DELAY) }),
    saveNow,
  };
}
