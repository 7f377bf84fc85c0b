// A match's events, kicks, lineups and statistics, with the names and values that its file gives them.
import { minuteText, SIDES } from '../../contract/index.js';
import { STATISTICS } from '../../server/feed/records.js';

export const LISTS = ['events', 'shootout'];

export const shirtOf = (playerId) => (playerId ? Number(playerId.split('-')[1]) : undefined);

export const bySide = (make) => Object.fromEntries(SIDES.map((side) => [side, make(side)]));

export const lineupOf = (match, side) => match.lineups.find((lineup) => lineup.side === side);

export const lineupsOf = (match) =>
  bySide((side) => ({
    formation: lineupOf(match, side)?.formation,
    starters: lineupOf(match, side)?.starterIds.map(shirtOf),
  }));

export const statsOf = (match) =>
  bySide((side) => Object.fromEntries(STATISTICS.map((name) => [name, match.stats[side]?.[name]])));

const eventValue = (event) => ({
  minute: minuteText(event),
  type: event.secondYellow ? 'SECOND_YELLOW' : event.type,
  team: event.teamId,
  player: shirtOf(event.playerId),
  [event.type === 'SUB' ? 'off' : 'assist']: shirtOf(event.relatedPlayerId),
  ban: event.ban,
});

const kickValue = (kick) => ({ team: kick.teamId, player: shirtOf(kick.playerId), scored: kick.scored });

// A kick typed by hand gets an id from its place. Another kick may have been given that id earlier.
function kickId(match, number) {
  const id = `${match.id}-kick_${number}`;
  return match.shootout.some((kick) => kick.id === id) ? kickId(match, number + 100) : id;
}

/** A match's `events` or `shootout`, each item with its id, its `place` in the file and its `value` as typed. */
export const itemsOf = (match, list) =>
  match[list].map((item) => ({
    id: item.id ?? kickId(match, item.entry + 1),
    place: item.entry,
    at: item.at,
    value: list === 'events' ? eventValue(item) : kickValue(item),
  }));
