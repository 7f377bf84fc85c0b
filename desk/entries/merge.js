import { isSame } from '../files/draft.js';
import { Refusal } from '../refusal.js';

/**
 * Writes the fields in which `value` differs from `was`, which is what the editor saw. The others stay
 * as they are at `present`, so that two people can mend different fields of one entry. Gives the outcome.
 */
export function merge(draft, path, { present, was, value }) {
  const merged = { ...present };
  for (const name of Object.keys({ ...was, ...value })) {
    if (isSame(value[name], was[name]) || isSame(value[name], present[name])) continue;
    if (!isSame(present[name], was[name])) throw new Refusal('changed');
    draft.set([...path, name], value[name]);
    merged[name] = value[name];
  }
  return merged;
}
