// How the stream says what changed: a JSON Merge Patch in which a list's items are named by their index,
// so that a new event costs that event and not the whole timeline.

const isNested = (value) => typeof value === 'object' && value !== null;

/** What turns `before` into `after`, or undefined if they say the same. Null and absent are the same. */
export function patchBetween(before, after) {
  if (!isNested(before) || !isNested(after))
    return (before ?? null) === (after ?? null) ? undefined : (after ?? null);
  const changes = Object.keys({ ...before, ...after })
    .map((key) => [key, patchBetween(before[key], after[key])])
    .filter(([, change]) => change !== undefined);
  return changes.length > 0 ? Object.fromEntries(changes) : undefined;
}

/** Changes nothing in place; what the patch does not touch stays the same object. */
export function patched(before, patch) {
  if (!isNested(before) || !isNested(patch)) return patch;
  const changed = Object.entries(patch).map(([key, change]) => [key, patched(before[key], change)]);
  const kept = Object.entries({ ...before, ...Object.fromEntries(changed) }).filter(
    ([key]) => patch[key] !== null,
  );
  return Array.isArray(before) ? kept.map(([, item]) => item) : Object.fromEntries(kept);
}

/** The tables as the stream patches them: rows by id. A scorer's rank is left to `rankScorers`. */
export const KEYED_TABLES = {
  standings: (rows) => Object.fromEntries(rows.map((row) => [row.teamId, row])),
  scorers: (rows) => Object.fromEntries(rows.map(({ rank, ...row }) => [row.playerId, row])),
  totals: (rows) => Object.fromEntries(rows.map((row) => [row.matchId, row])),
};

/** The lists whose changes the stream carries, in the order of a message's `versions`. */
export const CARRIED_LISTS = ['matches', ...Object.keys(KEYED_TABLES)];

/** The start of an ETag, which is enough to name a version in every message. Null is the version of a 404. */
export const versionOf = (etag) => etag && etag.replace(/^(W\/)?"/, '').slice(0, 5);
