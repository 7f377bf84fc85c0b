// Lineups, statistics and the note.
import { SIDES } from '../../contract/index.js';
import { lineupsOf, statsOf } from '../view/details.js';
import { merge } from './merge.js';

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
