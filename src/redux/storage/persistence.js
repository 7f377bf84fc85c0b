// Everything but the pool's own records is kept by redux-persist, each slice under a key and a version of its own.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistReducer } from 'redux-persist';
import { withTimeLimit } from '../../device';
import { noticeRaised } from '../notice';

export const CACHE_PREFIX = 'cache.';
// In ms: a goal is drawn before the matches are written out again.
const CACHE_WRITE_DELAY = 200;

/** Removes what the feed can give again, and nothing that is the fan's. */
export async function clearCache() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(CACHE_PREFIX)));
}

/** Takes what an earlier version stored through `migrations[n]`, each of which gives version n. */
function upgraded(stored, version, migrations) {
  let state = stored;
  let reached = stored._persist?.version;
  while (reached < version && migrations[reached + 1]) state = migrations[++reached](state);
  return reached === version ? state : undefined;
}

/**
 * A slice's reducer that keeps the `fields` named. `read(stored)` gives them back, or undefined if they
 * make no sense; such a key, like one of a later version, is left out. With `unsavedNotice` it is also never
 * written over, and the fan is told of each write that does not happen.
 */
export function persisted(stored, dispatch) {
  const { slice, key = CACHE_PREFIX + slice.name, version, migrations = {}, fields, read } = stored;
  const { transforms, unsavedNotice } = stored;
  let isWritable = !unsavedNotice;
  let storedText;

  const storage = {
    getItem: async () => (storedText = await withTimeLimit(AsyncStorage.getItem(key))),
    async setItem(_, text) {
      if (text === storedText) return;
      try {
        if (!isWritable) throw new Error(`${key} was not read, so it is not written`);
        await withTimeLimit(AsyncStorage.setItem(key, text));
        storedText = text;
      } catch {
        if (unsavedNotice) dispatch(noticeRaised(unsavedNotice));
      }
    },
  };

  async function migrate(found) {
    const current = found && upgraded(found, version, migrations);
    const state = current && read(current);
    if (state || !found) isWritable = true;
    return state;
  }

  const throttle = key.startsWith(CACHE_PREFIX) ? CACHE_WRITE_DELAY : 0;
  const config = { key, version, timeout: 0, throttle, storage, whitelist: fields, transforms, migrate };
  return persistReducer(config, slice.reducer);
}
