// The pictures' file names, least recently used first. It is only a hint: a file that it lacks counts as new.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '../../time';
import { CACHE_PREFIX } from '../storage';

const KEY = `${CACHE_PREFIX}pictureOrder`;
// A scroll uses many pictures, and is saved once.
const DELAY = 2 * SECOND;

export function createPictureOrder() {
  let due = null;

  async function saveNow() {
    if (!due) return;
    const { timer, listNames } = due;
    clearTimeout(timer);
    due = null;
    await AsyncStorage.setItem(KEY, listNames().join(' ')).catch(() => {});
  }

  return {
    read: async () => (await AsyncStorage.getItem(KEY).catch(() => null))?.split(' '),
    saveSoon: (listNames) => void (due ??= { listNames, timer: setTimeout(saveNow, DELAY) }),
    saveNow,
  };
}
