// A page cache is { pages: { [key]: { data, size } } }, least recently put first, of which storage keeps what fits.
import { createTransform } from 'redux-persist';

const sizeOf = (data) => JSON.stringify(data).length;

export function putPage(state, key, page) {
  delete state.pages[key];
  state.pages[key] = { ...page, size: sizeOf(page.data) };
}

/** The records of a list that fit, from its top. With no ETag, the whole list is asked for again. */
function topOf(records, room) {
  let size = 0;
  const data = records.filter((record) => {
    const grown = size + sizeOf(record) + 1;
    if (grown <= room) size = grown;
    return grown <= room;
  });
  return data.length > 0 ? { etag: null, data, size } : null;
}

/** The most recent pages that fit in `cap`. */
export function fitPages(pages, cap) {
  const kept = [];
  let room = cap;
  for (const [path, page] of Object.entries(pages).reverse()) {
    const isCuttable = page.size > cap && Array.isArray(page.data);
    const fitting = page.size <= room ? page : isCuttable && topOf(page.data, room);
    if (!fitting) continue;
    room -= fitting.size;
    kept.unshift([path, fitting]);
  }
  return Object.fromEntries(kept);
}

const isPage = (page) => typeof page?.size === 'number';

/** `cap` is in characters: Android allows about 2 MB a key and 6 MB in all. */
export const storedPageCache = (slice, cap) => ({
  slice,
  version: 1,
  fields: ['pages'],
  // Pages were checked against the contract as they arrived; a launch checks only their outline.
  read: ({ pages }) => (pages && Object.values(pages).every(isPage) ? { pages } : undefined),
  transforms: [createTransform((pages) => fitPages(pages, cap), null, { whitelist: ['pages'] })],
});
