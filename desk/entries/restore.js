// Entries that work from the journal: an undo, and the two answers to what a hand edit has dropped.
import { isSame } from '../files/draft.js';
import { Refusal } from '../refusal.js';
import { isOfClock, itemIn, revert, writeFacts } from './facts.js';
import { CLOCK } from './history.js';
import { areAlike, areClose, askAboutDuplicate } from './questions.js';

/** Nothing is entered on top of a loss, since it could then no longer be restored as it was. */
export function checkNotLost({ history }, changes) {
  const isInTheWay = (loss) =>
    (loss.group === CLOCK && changes.some(isOfClock)) ||
    loss.changes.some(({ key }) => changes.some((change) => change.key === key));
  if (history.losses.some(isInTheWay)) throw new Refusal('lostFirst');
}

function hasClockMovedOn({ facts, history: { records } }, record) {
  const later = records
    .slice(records.indexOf(record) + 1)
    .flatMap(({ changes }) => changes.filter(isOfClock));
  return later.some(({ key }) => !isSame(facts.get(key), later.find((first) => first.key === key).was));
}

/** Reverses one entry, unless someone has built on it since. */
export function undo(context, { of }) {
  const record = context.history.recordOf(of);
  if (!record || ['restore', 'dismiss'].includes(record.entry.do)) throw new Refusal('changed');
  checkNotLost(context, record.changes);

  const fileHas = (version) =>
    record.changes.every((one) => isSame(context.facts.get(one.key), one[version]));
  if (fileHas('was')) return;
  if (!fileHas('value') || (record.changes.some(isOfClock) && hasClockMovedOn(context, record)))
    throw new Refusal('changed');
  revert(context, record);
}

/** A loss that someone has already answered is no longer among the match's, so a second tap changes nothing. */
export const lostChanges = ({ history }, { losses }) =>
  history.losses.filter(({ id }) => losses.includes(id)).flatMap(({ changes }) => changes);

export function restore(context, entry) {
  const changes = lostChanges(context, entry);
  // Whoever saved the old copy may have typed the same goal into it.
  for (const change of changes.filter(({ key, was }) => itemIn(key)?.list === 'events' && !was)) {
    const typed = context.history
      .typedSince(change)
      .find((other) => areAlike(context.match, other, change.value) && areClose(other, change.value));
    if (typed) askAboutDuplicate(context, 'events', { id: typed.id, value: typed });
  }
  writeFacts(context, changes);
}
