import { minuteText } from './clock.js';
import { shirtOf } from './details.js';

const eventValue = (event) => ({
  minute: minuteText(event),
  type: event.secondYellow ? 'SECOND_YELLOW' : event.type,
  team: event.teamId,
  player: shirtOf(event.playerId),
  [event.type === 'SUB' ? 'off' : 'assist']: shirtOf(event.relatedPlayerId),
});

const kickValue = (kick) => ({ team: kick.teamId, player: shirtOf(kick.playerId), scored: kick.scored });

// A kick typed by hand has only its place, which one that was given an id earlier may have had.
function kickId(match, number) {
  const id = `${match.id}-kick_${number}`;
  return match.shootout.some((kick) => kick.id === id) ? kickId(match, number + 100) : id;
}

/** A match's `events` or `shootout`, each entry with its id, its `place` in the file and its `value` as typed. */
export const entriesOf = (match, list) =>
  match[list].map((entry) => ({
    id: entry.id ?? kickId(match, entry.entry + 1),
    place: entry.entry,
    value: list === 'events' ? eventValue(entry) : kickValue(entry),
  }));
