import { isSame, valueAt } from '../files/draft.js';
import { Refusal } from '../refusal.js';

/** Where a change's subject is now. An entry that has gone has no path. */
function pathNow(draft, { path, id }) {
  if (id === undefined) return path;
  const [list, , ...rest] = path;
  const place = (draft.get([list]) ?? []).findIndex((entry) => valueAt(entry, ['id']) === id);
  return place < 0 ? undefined : [list, place, ...rest];
}

/** Reverses the changes that one entry made, unless someone has built on them since. */
export function undo({ draft }, { changes }) {
  function holds(change, value) {
    const path = pathNow(draft, change);
    return isSame(path && draft.get(path), value);
  }

  const realChanges = changes.filter(({ was, value }) => !isSame(was, value));
  if (realChanges.every((change) => holds(change, change.was))) return;

  for (const change of changes.toReversed()) {
    if (!holds(change, change.value)) throw new Refusal('changed');
    const [list, place, field] = change.path;
    const path = pathNow(draft, change);
    if (typeof place === 'number' && !field && change.value === undefined)
      draft.insert(list, change.was, place);
    else if (path) draft.set(path, change.was);
    else throw new Refusal('changed');
  }
}
