// Everything but predictions is kept by redux-persist, each slice under its own versioned key.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, persistReducer } from 'redux-persist';
import * as z from 'zod/mini';
import { fitPages, SHELF_CAPS, shelfSlices } from './cacheSlices';
import { clockSlice } from './clockSlice';
import { draftsSlice } from './draftsSlice';
import { freshnessSlice } from './freshnessSlice';
import { matchesSlice } from './matchesSlice';
import { settingsSchema, settingsSlice } from './settingsSlice';

const VERSION = 1;

const recordOf = (value) => z.record(z.string(), value);

/**
 * Keeps the fields that `schema` names. What cannot be read, or is of another version, is left out;
 * with `onUnsaved` it is also never written over, and each write that does not happen is reported.
 */
function persisted(slice, { key = `cache.${slice.name}`, schema, transforms, onUnsaved }) {
  let isWritable = !onUnsaved;
  let storedText;

  const storage = {
    getItem: async () => (storedText = await AsyncStorage.getItem(key)),
    async setItem(_, text) {
      if (text === storedText) return;
      try {
        if (!isWritable) throw new Error(`${key} was not read, so it is not written`);
        await AsyncStorage.setItem(key, text);
        storedText = text;
      } catch {
        onUnsaved?.();
      }
    },
  };

  async function migrate(stored) {
    const { data } = stored?._persist?.version === VERSION ? schema.safeParse(stored) : {};
    if (data || !stored) isWritable = true;
    return data;
  }

  const whitelist = Object.keys(schema.shape);
  const config = { key, version: VERSION, timeout: 0, storage, whitelist, transforms, migrate };
  return [slice.name, persistReducer(config, slice.reducer)];
}

// The cache was checked against the contract as it arrived; a launch checks only its outline.
const matchesSchema = z
  .object({ ids: z.array(z.string()), entities: recordOf(z.looseObject({ kickoffUtc: z.string() })) })
  .check(z.refine(({ ids, entities }) => ids.every((id) => entities[id])));
const shelfSchema = z.object({ pages: recordOf(z.looseObject({ size: z.number() })) });
const draftsSchema = z.object({ scores: recordOf(z.object({ home: z.int(), away: z.int() })) });

const capped = (cap) => [createTransform((pages) => fitPages(pages, cap), null, { whitelist: ['pages'] })];

export const createPersistedReducers = ({ onSettingsUnsaved }) =>
  Object.fromEntries([
    persisted(settingsSlice, { key: 'settings', schema: settingsSchema, onUnsaved: onSettingsUnsaved }),
    persisted(draftsSlice, { key: 'drafts', schema: draftsSchema }),
    persisted(clockSlice, { key: 'clock', schema: z.object({ offset: z.number(), now: z.number() }) }),
    persisted(matchesSlice, { schema: matchesSchema }),
    persisted(freshnessSlice, {
      schema: z.object({ updatedAt: recordOf(z.number()), isReplay: z.boolean() }),
    }),
    ...shelfSlices.map((slice) =>
      persisted(slice, { schema: shelfSchema, transforms: capped(SHELF_CAPS[slice.name]) }),
    ),
  ]);
