// What the journal says of one match: who entered each fact, and what a hand edit has dropped since.
//
// A fact is lost when the file lacks it, or has gone back to a value that it had before. A value that it never
// had is a correction by hand, and stands.
import { contentHash } from '../../server/hash.js';
import { isSame } from '../files/draft.js';
import { asEntered, isOfClock, itemIn, itemKey, TEAM_FIELDS } from './facts.js';

export const CLOCK = 'clock';

/** By key, the values that a fact has had, oldest first. Those entered at the desk have their `record`. */
function versionsIn(records) {
  const versions = new Map();
  for (const record of records.filter(({ entry }) => entry.do !== 'restore')) {
    for (const { key, was, value, follows = [] } of record.changes) {
      const earlier = versions.get(key) ?? [];
      if (record.entry.do === 'dismiss') {
        // The value that the file went back to is the latest again.
        const same = earlier.findLast((one) => isSame(one.value, value));
        versions.set(key, [...earlier, same ?? { ...(value && earlier.at(-1)), value }]);
      } else {
        const typed = earlier.length > 0 && isSame(earlier.at(-1).value, was) ? [] : [{ value: was }];
        versions.set(key, [...earlier, ...typed, { value, record, follows }]);
      }
    }
  }
  return versions;
}

/** What an item should be, field by field: an old copy may lack its scorer, and have its minute mended by hand. */
function withCorrections(versions, present) {
  const entered = versions.at(-1).value;
  if (!entered || !present) return entered;
  const isOld = (name) => versions.some(({ value }) => value && isSame(value[name], present[name]));
  const names = Object.keys({ ...entered, ...present });
  return Object.fromEntries(names.map((name) => [name, (isOld(name) ? entered : present)[name]]));
}

/** Facts that only make sense together share a group, and are restored together. */
function groupOf({ key, value, record: { changes } }) {
  const movesClock = changes.some(isOfClock);
  if (itemIn(key) && (value || !movesClock)) return key;
  return movesClock
    ? CLOCK
    : (changes.find((one) => itemIn(one.key)) ?? changes[0]).key.replace(/^stats.*/, 'stats');
}

/** An item's change as the entry that would make it. */
function entryFor({ key, was, value }) {
  const { list } = itemIn(key);
  if (!value) return { do: 'remove', list, was: asEntered(was) };
  return { do: was ? 'correct' : 'add', list, value: asEntered(value) };
}

const signatureOf = ({ editor, time }) => ({ editor, time });

/** A record as the page names it. An item has the minute that it was given. */
export function signedEntryOf(record) {
  const { entry, changes, answer } = record;
  const added = entry.do === 'add' && changes.find(({ key, was }) => itemIn(key) && !was);
  return { ...signatureOf(record), entry: added ? entryFor(added) : { ...entry, about: answer.about } };
}

/** `records` are the match's, from the journal, and `facts` are its file's now. */
export function historyOf(records, facts) {
  const versions = versionsIn(records);
  const versionsOf = (key) => versions.get(key) ?? [];
  const recordOf = (request) => records.find((record) => record.request === request);

  /** The list's items that were typed by hand after this one was entered, as they were typed. */
  const typedSince = ({ key, follows }) =>
    [...new Set([...facts.keys(), ...versions.keys()])]
      .filter((other) => other !== key && itemIn(other)?.list === itemIn(key).list)
      .map((other) => (versionsOf(other).length > 0 ? versionsOf(other)[0].value : facts.get(other)))
      .filter((value) => value && !follows.includes(value.id));

  function isLost(change) {
    const { key, was, value, record } = change;
    // The desk names a knockout's teams by itself, and deleting them is how a match follows the bracket again.
    if (!record || isSame(was, value) || TEAM_FIELDS.includes(key)) return false;
    if (itemIn(key) && was && value) return !isSame(asEntered(was), asEntered(value));
    // A removed event has come back, mended or not. A kick typed by hand may only have taken another's place.
    if (itemIn(key)?.list === 'events' && was) return true;
    if (was !== undefined) return versionsOf(key).some((version) => isSame(version.value, was));
    // A line that was typed again without its id is still there.
    return !itemIn(key) || !typedSince(change).some((typed) => isSame(asEntered(typed), asEntered(value)));
  }

  const lostChanges = [...versions]
    .map(([key, all]) => ({
      ...all.at(-1),
      key,
      was: facts.get(key),
      value: itemIn(key) ? withCorrections(all, facts.get(key)) : all.at(-1).value,
      follows: all.flatMap(({ follows = [] }) => follows),
    }))
    .filter(isLost)
    .sort((a, b) => records.indexOf(a.record) - records.indexOf(b.record));

  function lossesIn(group) {
    const changes = lostChanges.filter((change) => groupOf(change) === group);
    const item = changes.find(({ key }) => key === group && itemIn(key));
    // A stated score moves with a goal, but is not missed without it.
    if (itemIn(group) && !item) return [];
    const entries = item
      ? [{ ...signatureOf(item.record), entry: entryFor(item) }]
      : [...new Set(changes.map(({ record }) => record))].map(signedEntryOf);
    const id = contentHash(JSON.stringify(changes.map(({ key, record }) => [key, record.request])));
    return [{ id, group, entries, changes: changes.map(({ record, ...change }) => change) }];
  }

  const losses = [...new Set(lostChanges.map(groupOf))].flatMap(lossesIn);

  return {
    records,
    recordOf,
    versionsOf,
    typedSince,

    /** Each has an `id`, the `entries` to name, and the `changes` that would restore it. */
    losses,

    /** The entries that an undo, a restore or a dismissal is about. */
    entriesBehind({ of, losses: ids }) {
      const lost = ids && losses.filter(({ id }) => ids.includes(id)).flatMap(({ entries }) => entries);
      return (recordOf(of) ? [signedEntryOf(recordOf(of))] : lost)?.map(({ entry }) => entry);
    },

    /** Who entered an item, unless it was typed by hand, and who last corrected it. */
    authorsOf(list, id) {
      const all = versionsOf(itemKey(list, id));
      const added = all[0]?.value ? undefined : all[1]?.record;
      const corrected = all.findLast(({ record }) => record?.entry.do === 'correct')?.record;
      return { enteredBy: added && signatureOf(added), correctedBy: corrected && signatureOf(corrected) };
    },
  };
}
