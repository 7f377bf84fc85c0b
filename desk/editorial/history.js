// What a hand edit has dropped from an article, a squad or another file that a form saved.
//
// As in a match, a value that the file never had is a correction by hand, and stands. So does a deleted file.
import { cleanText, differences } from './forms.js';

// How much of the text on each side of an edit tells where it belongs.
const CONTEXT_LENGTH = 30;
// Marks both ends of a text. No saved text has a control character.
const EDGE = '\0';

function commonStart(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}

/** `text` with the edit from `was` to `value`, if it still has that passage as it was before. */
function withEdit(text, { was, value }) {
  const [whole, before, after] = [text, was, value].map((one) => EDGE + one + EDGE);
  const start = commonStart(before, after);
  const end = commonStart(...[before, after].map((one) => one.slice(start).split('').reverse()));
  const [old, edited] = [before, after].map((one) =>
    one.slice(Math.max(0, start - CONTEXT_LENGTH), one.length - end + CONTEXT_LENGTH),
  );
  return whole.includes(edited) ? text : whole.replace(old, () => edited).slice(1, -1);
}

/** An old copy may have been edited too, and then keeps that edit beside the desk's. */
function restored(text, edits) {
  if (edits.at(-1)?.isDismissal) return text;
  const isOldValue = edits.some(({ was, value }) => text === was || text === value);
  return isOldValue ? edits.at(-1).value : edits.reduce(withEdit, text);
}

/**
 * `records` are the file's in the journal, and `present` its values now. Gives the `record` that was lost, and
 * the `values` that would restore it, which a lost withdrawal has none of.
 */
export function lossIn(records, present) {
  const last = records.findLast(({ entry }) => entry.do !== 'restore');
  if (last?.entry.do === 'withdraw')
    return differences(present, last.entry.values).length <= 1 ? { record: last } : undefined;

  const current = records.slice(records.findLastIndex(({ entry }) => entry.do === 'withdraw') + 1);
  const edits = current.flatMap(({ changes = [] }) => changes);
  const editsOf = (name) => edits.filter(({ key }) => key === name);
  const lost = Object.entries(present)
    .map(([name, text]) => [name, restored(text, editsOf(name))])
    .filter(([name, text]) => text !== present[name]);
  const values = Object.fromEntries(lost);
  const record = current.findLast(({ changes }) => changes?.some(({ key }) => key in values));
  return record && { record, values };
}

/** The latest replacement that the team's `squad` has gone back on, as a loss. */
export function squadLossIn(records, squad) {
  const holderOf = (shirt) => cleanText(squad.find(({ number }) => number === shirt)?.name ?? '');
  const record = records.findLast(({ entry }, index) => {
    const { player, playerName, name, number } = entry.values;
    const isOverruled = records
      .slice(index + 1)
      .some(({ entry: { values } }) => [values.player, values.number].includes(number));
    const isUndone =
      holderOf(player) === playerName && (number === player ? name !== playerName : !holderOf(number));
    return entry.do === 'replacePlayer' && isUndone && !isOverruled;
  });
  return record && { record };
}
