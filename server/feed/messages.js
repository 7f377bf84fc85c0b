// What the stream says: the state that a listener starts from, and the difference between two editions.
import { isDeepStrictEqual } from 'node:util';
import { KEYED_TABLES, isInPlay, patchBetween } from '../../contract/index.js';
import { LISTS } from './feed.js';

// The stream carries these lists' changes itself. Of the others it only says that they have changed.
const CARRIED = ['matches', ...Object.keys(KEYED_TABLES)];
const ANNOUNCED = LISTS.filter((list) => !CARRIED.includes(list));

// Read back from the bytes that a poll gets, so that the two cannot differ.
const documentOf = (answer) => JSON.parse(answer.bytesIn('identity'));

const recordOf = (entries) => (entries.length > 0 ? Object.fromEntries(entries) : undefined);

const tagOf = (snapshot, list) => snapshot.lists[list]?.etag ?? null;

const routesOf = (snapshot, lists) => recordOf(lists.map((list) => [`/${list}`, tagOf(snapshot, list)]));

/** The feed's answers at one instant, as far as the stream tells of them. `earlier` only saves work. */
export function snapshotOf(feed, now, earlier) {
  const edition = feed.currentEdition(now);
  const lists = Object.fromEntries(LISTS.map((list) => [list, feed.answer(now, list)]));
  const matches = documentOf(lists.matches);

  const hasSamePlayers = isDeepStrictEqual(earlier?.edition.players(), edition.players());
  const detailOf = (id) =>
    hasSamePlayers && isDeepStrictEqual(earlier.edition.matchSource(id), edition.matchSource(id))
      ? earlier.details.get(id)
      : feed.answer(now, 'match', id);

  return {
    edition,
    lists,
    details: new Map(matches.map(({ id }) => [id, detailOf(id)])),
    inPlay: new Set(matches.filter(isInPlay).map(({ id }) => id)),
  };
}

export const openingOf = (snapshot, { isReplay }) => ({
  opening: true,
  replay: isReplay || undefined,
  matches: recordOf([...snapshot.inPlay].map((id) => [id, documentOf(snapshot.details.get(id))])),
  routes: routesOf(snapshot, LISTS),
});

function matchChanges(before, after) {
  const [whole, patches] = [[], []];
  for (const id of new Set([...before.details.keys(), ...after.details.keys()])) {
    const [old, fresh] = [before.details.get(id), after.details.get(id)];
    if (old?.etag === fresh?.etag) continue;
    if (!fresh) whole.push([id, null]);
    // Only of a match in play is every listener known to hold the last answer.
    else if (!before.inPlay.has(id)) whole.push([id, documentOf(fresh)]);
    else patches.push([id, patchBetween(documentOf(old), documentOf(fresh))]);
  }
  return { matches: recordOf(whole), patches: recordOf(patches.filter(([, patch]) => patch)) };
}

/** What a listener who holds `before` needs to hold `after`, or undefined if that is nothing. */
export function changesBetween(before, after) {
  const hasChanged = (list) => tagOf(before, list) !== tagOf(after, list);
  const tables = Object.entries(KEYED_TABLES)
    .filter(([table]) => hasChanged(table))
    .map(([table, keyed]) => [
      table,
      patchBetween(keyed(documentOf(before.lists[table])), keyed(documentOf(after.lists[table]))),
    ]);
  const changes = {
    ...matchChanges(before, after),
    ...Object.fromEntries(tables),
    routes: routesOf(after, ANNOUNCED.filter(hasChanged)),
  };
  return recordOf(Object.entries(changes).filter(([, change]) => change));
}

/** One Server-Sent Event. JSON holds no line break, so its data is always one line. */
export const messageBytes = (at, fields) => Buffer.from(`data:${JSON.stringify({ at, ...fields })}\n\n`);
