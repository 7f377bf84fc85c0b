// Documents are the answers that every phone keeps as files: the listed articles, and the packs of matches
// and squads. A list names each one's revision.
// { articles: { [key]: kept }, packs: { [key]: kept }, areFound }. `kept` is `{file}`, with `data` once it has
// been read. One that could not be written has `data` and `isUnsaved`; `{isUnreadable}` awaits a new download.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { plainName } from '../../../device';
import { listPathOf, paths } from '../../../feed';
import { selectPage } from '../pageSlices';

/** A file is named `<key>-<revision>.json`, so its folder is its own index and a launch reads none. */
export const keyOf = (file) => file.split('-')[0];

export const documentsSlice = createSlice({
  name: 'documents',
  initialState: { articles: {}, packs: {}, areFound: false },
  reducers: {
    documentsFound: (state, { payload }) => ({ ...payload, areFound: true }),
    documentArrived(state, { payload: { kind, file, data, isUnsaved } }) {
      const before = state[kind][keyOf(file)];
      const isHeld = isUnsaved || before?.isUnreadable || before?.data;
      state[kind][keyOf(file)] = isHeld ? { file, data, isUnsaved } : { file };
    },
    documentRead(state, { payload: { kind, file, data } }) {
      if (state[kind][keyOf(file)]?.file !== file) return;
      state[kind][keyOf(file)] = data ? { file, data } : { isUnreadable: true };
    },
    documentsDropped: (state, { payload: { kind, keys } }) => keys.forEach((key) => delete state[kind][key]),
  },
});

export const { documentArrived, documentRead, documentsDropped, documentsFound } = documentsSlice.actions;

function entryOf(kind, path, record, holds) {
  const key = plainName(record.id);
  return { kind, path, key, record, holds, name: `${key}-${plainName(record.revision)}` };
}

const packEntry = (record) =>
  entryOf('packs', paths.pack(record.id), record, [
    ...(record.matches ?? []).map(paths.match),
    ...(record.teams ?? []).map(paths.team),
  ]);

// A feed with no `/headlines` lists its articles whole, and they need no file.
const articleEntry = (record) =>
  record.bodyMarkdown === undefined
    ? entryOf('articles', paths.article(record.id), record, [paths.article(record.id)])
    : [];

function listedSelector(listPath, toEntry) {
  return createSelector([(state) => selectPage(state, listPath)?.data], (records = []) => {
    const entries = records.flatMap(toEntry);
    return { entries, byPath: new Map(entries.flatMap((entry) => entry.holds.map((path) => [path, entry]))) };
  });
}

/** Each kind is named as its list is in `paths`, and as its folder is. */
export const KINDS = ['articles', 'packs'];

const SELECT_LISTED = {
  [paths.articles]: listedSelector(paths.articles, articleEntry),
  [paths.packs]: listedSelector(paths.packs, packEntry),
};

/** What a list names, each as `{kind, path, key, name, record, holds}`. `holds` are the paths that it answers. */
export const selectEntries = (state, kind) => SELECT_LISTED[paths[kind]](state).entries;

/** The entry of the document that holds an article, a match or a team. */
export const selectEntryOf = (state, path) => SELECT_LISTED[listPathOf(path)]?.(state).byPath.get(path);

/** What the phone has of a document. Until a new revision arrives, that is the one before it. */
export const selectKept = (state, entry) => entry && state.documents[entry.kind][entry.key];

export const selectIsCurrent = (state, entry) =>
  Boolean(selectKept(state, entry)?.file?.startsWith(entry.name));

/** The name of the file that must be read before a path can be shown; true while the folders are unread. */
export function selectUnreadFile(state, path) {
  const entry = selectEntryOf(state, path);
  if (!entry) return undefined;
  const kept = selectKept(state, entry);
  return state.documents.areFound ? !kept?.data && kept?.file : true;
}
