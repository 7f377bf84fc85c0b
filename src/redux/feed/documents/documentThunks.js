// Every change to the folders goes through one queue, so that the slice always says what they hold.
import { FeedError, paths, PRIORITY, readAnswer, routeOf } from '../../../feed';
import { isBehind } from '../answerThunks';
import { pagesDropped, requestFailed } from '../events';
import { selectPage } from '../pageSlices';
import {
  documentArrived,
  documentRead,
  documentsDropped,
  documentsFound,
  keyOf,
  KINDS,
  selectEntries,
  selectEntryOf,
  selectKept,
  selectUnreadFile,
} from './documentsSlice';

// Release 1.1.0 kept an article's text alone, which makes a whole article only beside its own headline.
const isBareText = (file) => file.endsWith('.md');

const removeFiles = (folder, files) =>
  Promise.allSettled(files.filter(Boolean).map((file) => folder.remove(file)));

async function findIn(folder, entries) {
  const files = await folder.names().catch(() => []);
  const listed = new Set(entries.map(({ name }) => name));
  const isListed = (file) => listed.has(file.split('.')[0]);
  // A kill may have left a document with two files, of which the listed one is right.
  const usable = [...files.filter((file) => !isBareText(file)), ...files.filter(isListed)];
  const kept = Object.fromEntries(usable.map((file) => [keyOf(file), { file }]));
  await removeFiles(
    folder,
    files.filter((file) => kept[keyOf(file)]?.file !== file),
  );
  return kept;
}

/** Learns which documents the phone has, from their names alone. */
export const findDocuments =
  () =>
  (dispatch, getState, { documents }) =>
    (documents.finding ??= documents.enqueue(async () => {
      const found = {};
      for (const kind of KINDS)
        found[kind] = await findIn(documents[kind].folder, selectEntries(getState(), kind));
      dispatch(documentsFound(found));
    }));

export const dropDocuments =
  (kind, isUnwanted) =>
  (dispatch, getState, { documents }) =>
    documents.enqueue(async () => {
      const kept = getState().documents[kind];
      const keys = Object.keys(kept).filter(isUnwanted);
      if (keys.length === 0) return;
      dispatch(documentsDropped({ kind, keys }));
      await removeFiles(
        documents[kind].folder,
        keys.map((key) => kept[key].file),
      );
    });

/** A page that was streamed or fetched by itself gives way to the pack, unless the pack may be the older. */
const dropPackedPages =
  ({ answers }) =>
  (dispatch, getState, { answerOrder }) => {
    const isNewer = (path) => answerOrder.isStreamed(path) && dispatch(isBehind(paths.packs));
    const replaced = Object.keys(answers).filter((path) => selectPage(getState(), path) && !isNewer(path));
    if (replaced.length > 0) dispatch(pagesDropped(replaced));
  };

const keepDocument =
  (entry, { data, text }) =>
  (dispatch, getState, { documents }) =>
    documents.enqueue(async () => {
      const { kind, path, name } = entry;
      if (!selectEntries(getState(), kind).some((listed) => listed.name === name)) return;
      const file = `${name}.json`;
      const replaced = selectKept(getState(), entry)?.file;
      const [{ status }] = await Promise.allSettled([documents[kind].folder.write(file, text)]);
      dispatch(documentArrived({ kind, path, file, data, isUnsaved: status === 'rejected' }));
      if (kind === 'packs') dispatch(dropPackedPages(data));
      if (replaced !== file) await removeFiles(documents[kind].folder, [replaced]);
    });

export const loadDocument =
  (entry, signal) =>
  async (dispatch, getState, { feed, poller }) => {
    const { kind, path, key, record } = entry;
    let answer;
    try {
      answer = await feed.getAnswer(path, undefined, { priority: PRIORITY.documents, signal });
    } catch (error) {
      if (signal.aborted) throw error;
      if (kind === 'articles' && error.status === 404)
        await dispatch(dropDocuments(kind, (other) => other === key));
      // Any failure but a refusal holds up the others of its kind too.
      dispatch(
        requestFailed({ path: error.kind === 'refused' ? path : routeOf(path), problem: error.problem }),
      );
      throw error;
    }
    if ((answer.data.revision ?? record.revision) !== record.revision) {
      // Either this answer is the older, from a shared cache or a lagging copy, or the list is.
      // As 'busy', the pause that follows is not cut short by the list's answer.
      poller.poll([paths[kind]]);
      throw new FeedError('busy');
    }
    await dispatch(keepDocument(entry, answer));
  };

async function readFile(folder, file, { path, name, record }) {
  if (!isBareText(file)) return readAnswer(path, JSON.parse(await folder.readText(file))).data;
  return file.startsWith(name) && { ...record, bodyMarkdown: await folder.readText(file) };
}

/** Brings the document that holds a path from its file into the store. One that cannot be read is fetched again. */
export const openDocument =
  (path) =>
  async (dispatch, getState, { documents }) => {
    await dispatch(findDocuments());
    const entry = selectEntryOf(getState(), path);
    const file = selectUnreadFile(getState(), path);
    if (typeof file !== 'string') return;
    const { folder, backfill } = documents[entry.kind];
    const data = await readFile(folder, file, entry).catch(() => undefined);
    dispatch(documentRead({ kind: entry.kind, file, data }));
    if (!data) backfill.update();
  };
