// Every phone fetches the documents that it lacks in the same order, so no request shows what a fan opens.
import { createQueue } from '../../../createQueue';
import { keptFolder } from '../../../device';
import { createBackfill, paths } from '../../../feed';
import { isInForeground } from '../../device';
import { answerReceived, confirmsList, pagesDropped } from '../events';
import { documentsOutdated, selectUpdatedAt } from '../freshnessSlice';
import { selectDistances } from '../matchesSlice';
import { selectPage } from '../pageSlices';
import { documentsSlice, KINDS, selectEntries, selectIsCurrent } from './documentsSlice';
import { dropDocuments, findDocuments, loadDocument } from './documentThunks';

/** Today's matches come first, then their teams, and so outwards in time. */
function nearestFirst(entries, state) {
  function distanceOf({ record }) {
    const distances = ['matches', 'teams'].flatMap((kind) =>
      record[kind]?.map((id) => selectDistances(state)[kind][id]),
    );
    return Math.min(Number.MAX_SAFE_INTEGER, ...distances.filter(Number.isFinite));
  }
  return entries
    .map((entry) => ({ entry, distance: distanceOf(entry) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ entry }) => entry);
}

function createDownloads(kind, { dispatch, getState, ended }) {
  const entryNamed = (name) => selectEntries(getState(), kind).find((entry) => entry.name === name);

  function lacking() {
    const state = getState();
    if (!state.documents.areFound) return [];
    const entries = selectEntries(state, kind).filter((entry) => !selectIsCurrent(state, entry));
    return (kind === 'packs' ? nearestFirst(entries, state) : entries).map(({ name }) => name);
  }

  const load = (name, signal) => dispatch(loadDocument(entryNamed(name), signal));
  return { folder: keptFolder(kind), backfill: createBackfill({ lacking, load, isInForeground, ended }) };
}

/** Notes until when each document that a new list has replaced was known to be up to date. */
function noteOutdated(kind, { dispatch, getState, getOriginalState }) {
  const before = getOriginalState();
  const listed = new Set(selectEntries(getState(), kind).map(({ name }) => name));
  const replaced = selectEntries(before, kind).filter(({ name }) => !listed.has(name));
  if (replaced.length === 0) return;
  dispatch(
    documentsOutdated({
      paths: replaced.map(({ path }) => path),
      at: selectUpdatedAt(before, paths[kind]),
      listedPaths: KINDS.flatMap((each) => selectEntries(getState(), each)).map(({ path }) => path),
    }),
  );
}

/** A copy that was fetched by itself would come back as an older text once its article left the list. */
function dropCopiesOfListedArticles({ dispatch, getState }) {
  const listed = selectPage(getState(), paths.articles).data.map(({ id }) => paths.article(id));
  const copies = listed.filter((path) => selectPage(getState(), path));
  if (copies.length > 0) dispatch(pagesDropped(copies));
}

async function followList(kind, action, listening) {
  const { dispatch, getState, extra } = listening;
  if (answerReceived.match(action) && action.payload.page) {
    noteOutdated(kind, listening);
    if (kind === 'articles') dropCopiesOfListedArticles(listening);
  }
  if (!selectPage(getState(), paths[kind])) return;
  await dispatch(findDocuments());
  const isListed = (key) => selectEntries(getState(), kind).some((entry) => entry.key === key);
  await dispatch(dropDocuments(kind, (key) => !isListed(key)));
  extra.documents[kind].backfill.restart();
}

export const documentsFeature = {
  slices: [documentsSlice],
  createServices: (context) => ({
    documents: {
      ...Object.fromEntries(KINDS.map((kind) => [kind, createDownloads(kind, context)])),
      enqueue: createQueue(context.ended),
      finding: null,
    },
  }),
  listeners: KINDS.map((kind) => ({
    predicate: confirmsList(paths[kind]),
    effect: (action, listening) => followList(kind, action, listening),
  })),
  close: ({ documents }) => documents.enqueue(),
  erase: KINDS.map((kind) => () => keptFolder(kind).erase()),
};
