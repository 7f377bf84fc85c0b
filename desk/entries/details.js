// Lineups, statistics and the note.
import { SIDES } from '../../contract/index.js';
import { isSame } from '../files/draft.js';
import { Refusal } from '../refusal.js';
import { lineupsOf, statsOf } from '../view/fields.js';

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

export function lineup({ draft, match }, { side, was, value }) {
  merge(draft, ['lineups', side], { present: lineupsOf(match)[side], was, value });
}

export function stats({ draft, match }, { was, value }) {
  const present = statsOf(match);
  for (const side of SIDES)
    merge(draft, ['stats', side], { present: present[side], was: was[side], value: value[side] });
}

export function note({ draft, match }, { was, value }) {
  merge(draft, [], { present: { note: match.note }, was: { note: was }, value: { note: value } });
}
