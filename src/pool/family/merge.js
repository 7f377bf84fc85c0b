// A player is their latest message. When it is pasted, and in what order, makes no difference.
import { byId, byKickoff } from '../../../contract';
import { kickoffOf } from '../../time';
import { isTooLate } from '../lock';
import { alignedTo, byPickKey, isSamePick } from '../pick';
import { writeCode } from './code';
import { MAX_PICKS, MAX_PLAYERS } from './player';

const MAX_REMOVED = 200;

const compareTexts = (a, b) => Number(a > b) - Number(a < b);

/** Positive if `a` is the later. Two phones with one id can share a serial, and every phone must part them alike. */
const compareMessages = (a, b) =>
  a.serial - b.serial ||
  Boolean(b.isMigrated) - Boolean(a.isMigrated) ||
  compareTexts(writeCode(a), writeCode(b));

/** Each sender's latest message, in the order that the senders first appear. */
function latestOfEach(messages) {
  const latest = new Map();
  for (const given of messages) {
    const message = { ...given, picks: [...byPickKey(given.picks).values()].slice(0, MAX_PICKS) };
    const other = latest.get(message.id);
    if (!other || compareMessages(message, other) > 0) latest.set(message.id, message);
  }
  return [...latest.values()];
}

/** The family with each of these messages in place of its sender's earlier one, as far as there is room. */
export function takeMessages(family, messages) {
  const players = new Map(family.players.map((player) => [player.id, player]));
  for (const message of latestOfEach(messages)) {
    const held = players.get(message.id);
    if (message.id === family.me?.id || (!held && players.size >= MAX_PLAYERS - 1)) continue;
    const latest = held && compareMessages(message, held) <= 0 ? held : message;
    players.set(message.id, { ...latest, alias: held?.alias || message.alias || '' });
  }
  return {
    ...family,
    players: [...players.values()].sort(byId),
    removedIds: family.removedIds.filter((id) => !players.has(id)),
  };
}

export const withoutPlayer = (family, id) => ({
  ...family,
  players: family.players.filter((player) => player.id !== id),
  removedIds: [...new Set([...family.removedIds, id])].slice(-MAX_REMOVED),
});

/** `{before, after}` for each pick that is added, changed or dropped. One of the two may be undefined. */
export function differencesBetween(earlierPicks, laterPicks) {
  const [earlier, later] = [byPickKey(earlierPicks), byPickKey(laterPicks)];
  return [...new Set([...earlier.keys(), ...later.keys()])]
    .map((key) => ({ before: earlier.get(key), after: later.get(key) }))
    .filter(({ before, after }) => !before || !after || !isSamePick(before, after));
}

/** The differences for matches that are locked, in kickoff order, each with its `match` and the sides as it has them. */
function lockedDifferences(differences, { matchOf, lockOf }) {
  return differences
    .map((difference) => ({ ...difference, match: matchOf((difference.before ?? difference.after).matchId) }))
    .filter(
      ({ before, after, match }) => match && isTooLate(lockOf(match.id)) && alignedTo(before ?? after, match),
    )
    .map(({ before, after, match }) => ({
      match,
      before: before && alignedTo(before, match),
      after: after && alignedTo(after, match),
    }))
    .sort((a, b) => byKickoff(a.match, b.match));
}

function compareWithHeld(message, held, context) {
  const differences = differencesBetween(held?.picks ?? [], message.picks);
  const count = (test) => differences.filter(test).length;
  const locked = held && !held.isMigrated ? lockedDifferences(differences, context) : [];
  const wasLockedAt = (instant, { match }) => kickoffOf(match) <= instant;
  return {
    counts: {
      added: count(({ before }) => !before),
      changed: count(({ before, after }) => before && after),
      dropped: count(({ after }) => !after),
    },
    rewritten: locked.filter((one) => wasLockedAt(held.sentAt, one)),
    changedAfterKickoff: locked.filter(
      (one) => one.before && one.after && wasLockedAt(message.sentAt, one) && !wasLockedAt(held.sentAt, one),
    ),
  };
}

const areNamesakes = (a, b) => a.id !== b.id && a.name.toLowerCase() === b.name.toLowerCase();

/**
 * What a family would want to check before taking these messages: a report on each sender's latest.
 *   status               'own', 'older', 'same' or 'full' if there is nothing to take; else 'new', 'removed' or 'newer'
 *   counts               how many picks are added, changed and dropped; only a message that can be taken has these
 *   changedAfterKickoff  changed picks whose match had kicked off when this message was sent
 *   rewritten            differences for matches that had kicked off when the message in hand was sent
 *   isSuggested          whether the sender starts ticked
 *   hasNamesake          whether a new sender has another player's name, as after a change of phone
 */
export function reviewMessages(family, messages, context) {
  const latest = latestOfEach(messages);
  const everyone = [family.me, ...family.players, ...latest].filter(Boolean);
  let room = MAX_PLAYERS - 1 - family.players.length;
  return latest.map((message) => {
    const held = family.players.find(({ id }) => id === message.id);
    if (message.id === family.me?.id) return { message, status: 'own' };
    const order = held ? compareMessages(message, held) : 1;
    if (order <= 0) return { message, status: order < 0 ? 'older' : 'same' };
    if (!held && room <= 0) return { message, status: 'full' };

    const status = held ? 'newer' : family.removedIds.includes(message.id) ? 'removed' : 'new';
    if (status === 'new') room -= 1;
    const comparison = compareWithHeld(message, held, context);
    const isSuggested = status !== 'removed' && comparison.rewritten.length === 0;
    const hasNamesake = status === 'new' && everyone.some((other) => areNamesakes(other, message));
    return { message, status, ...comparison, isSuggested, hasNamesake };
  });
}

// The relatives know the fan by the id under which they have been sending.
function restoredMe(here, saved) {
  if (!here || !saved) return here ?? saved;
  const isSavedKept = saved.id === here.id ? saved.serial > here.serial : saved.name || !here.name;
  return {
    ...(isSavedKept ? saved : here),
    name: here.name || saved.name,
    serial: Math.max(here.serial, saved.serial),
  };
}

/** The family with that of the fan's own backup taken in. A player who was removed on this phone stays out. */
export function restoreFamily(family, saved) {
  const me = restoredMe(family.me, saved.me);
  const isOther = ({ id }) => id !== me?.id;
  const incoming = saved.players.filter(
    (player) => isOther(player) && !family.removedIds.includes(player.id),
  );
  // What the fan sent under the id that they give up is still in the chat, and must not come back as a rival.
  const givenUp = family.me?.serial && isOther(family.me) ? [family.me.id] : [];
  const removedIds = [...new Set([...saved.removedIds, ...family.removedIds, ...givenUp])].slice(
    -MAX_REMOVED,
  );
  const restored = takeMessages({ me, players: family.players.filter(isOther), removedIds }, incoming);
  const leftOut = incoming.filter(({ id }) => !restored.players.some((player) => player.id === id)).length;
  return { family: restored, leftOut };
}
