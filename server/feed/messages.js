// What the stream says: the state that a listener starts from, and the difference between two editions.
import { isDeepStrictEqual } from 'node:util';
import {
  CARRIED_LISTS,
  isUnderWay,
  KEYED_TABLES,
  patchBetween,
  versionOf,
  withoutProspects,
} from '../../contract/index.js';
import { LISTS } from './feed.js';

// Of these lists the stream only says that they have changed.
const ANNOUNCED = LISTS.filter((list) => !CARRIED_LISTS.includes(list));

// Read back from the bytes that a poll gets, so that the two cannot differ.
const documentOf = (answer) => JSON.parse(answer.bytesIn('identity'));

const recordOf = (entries) => (entries.length > 0 ? Object.fromEntries(entries) : undefined);

const tagOf = (snapshot, list) => snapshot.lists[list]?.etag ?? null;

const routesOf = (snapshot, lists) => recordOf(lists.map((list) => [`/${list}`, tagOf(snapshot, list)]));

const versionsOf = (snapshot) => CARRIED_LISTS.map((list) => versionOf(tagOf(snapshot, list))).join(' ');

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
    underWay: new Set(matches.filter(isUnderWay).map(({ id }) => id)),
  };
}

export const openingOf = (snapshot, { isReplay }) => ({
  opening: true,
  replay: isReplay || undefined,
  matches: recordOf([...snapshot.underWay].map((id) => [id, documentOf(snapshot.details.get(id))])),
  routes: routesOf(snapshot, LISTS),
  versions: versionsOf(snapshot),
});

const apartFromProspects = (detail) => ({ ...detail, match: withoutProspects(detail.match) });

function matchChanges(before, after) {
  const [whole, patches, prospects] = [[], [], []];
  for (const id of new Set([...before.details.keys(), ...after.details.keys()])) {
    const answers = [before.details.get(id), after.details.get(id)];
    if (answers[0]?.etag === answers[1]?.etag) continue;
    const [old, fresh] = answers.map((answer) => answer && documentOf(answer));
    if (!old || !fresh) whole.push([id, fresh ?? null]);
    // Only of a match under way is every listener known to hold the last answer.
    else if (before.underWay.has(id)) patches.push([id, patchBetween(old, fresh)]);
    else if (patchBetween(apartFromProspects(old), apartFromProspects(fresh))) whole.push([id, fresh]);
    // One goal may change ten of these, which would cost too much whole.
    else prospects.push([id, patchBetween(old.match, fresh.match)]);
  }
  const patchesOf = (entries) => recordOf(entries.filter(([, patch]) => patch));
  return { matches: recordOf(whole), patches: patchesOf(patches), prospects: patchesOf(prospects) };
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
    versions: CARRIED_LISTS.some(hasChanged) && versionsOf(after),
  };
  return recordOf(Object.entries(changes).filter(([, change]) => change));
}

/** One Server-Sent Event. JSON holds no line break, so its data is always one line. */
export const messageBytes = (at, fields) => Buffer.from(`data:${JSON.stringify({ at, ...fields })}\n\n`);
