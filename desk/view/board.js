// What the page is told about teams and matches.
import { minuteText, SIDES, stateOf } from '../../contract/index.js';
import { lineupAfter } from '../../server/tournament/index.js';
import { entryMinutes, lacksWinner, marksOf, nextStepOf, progressOf } from './clock.js';
import { bySide, itemsOf, lineupOf, lineupsOf, LISTS, shirtOf, statsOf } from './fields.js';

const SUMMARY_FIELDS = [
  ...['id', 'stage', 'group', 'kickoffUtc', 'stadium'],
  ...SIDES.flatMap((side) => ['TeamId', 'Slot', 'Score', 'Pens'].map((field) => side + field)),
];

export const teamView = ({ id, name, squad }) => ({
  id,
  name,
  squad: squad.map(({ number, name, position }) => ({ number, name, position })),
});

export const summaryOf = (match) => ({
  ...Object.fromEntries(SUMMARY_FIELDS.map((field) => [field, match[field]])),
  status: stateOf(match),
});

/** By shirt number, the events that put a player `on` the pitch and took him `off` it. */
function movesOf(match, side) {
  const starterIds = lineupOf(match, side)?.starterIds ?? [];
  const events = match.events.filter(({ teamId }) => teamId === match[`${side}TeamId`]);
  const moves = { on: {}, off: {} };
  for (const [index, { id }] of events.entries()) {
    const { onPitch, gone } = lineupAfter(starterIds, events.slice(0, index + 1));
    for (const playerId of onPitch) if (!starterIds.includes(playerId)) moves.on[shirtOf(playerId)] ??= id;
    for (const playerId of gone) moves.off[shirtOf(playerId)] ??= id;
  }
  return moves;
}

/** `file` is the match before anything is derived, and `history` what the journal knows of it. */
export function detailOf(match, file, history) {
  const signedItems = (list) =>
    itemsOf(match, list).map(({ id, value }) => ({ id, value, ...history.authorsOf(list, id) }));
  return {
    ...summaryOf(match),
    ...progressOf(match),
    minute: match.minute == null ? undefined : minuteText(match),
    entryMinutes: entryMinutes(match),
    next: nextStepOf(match),
    lacksWinner: lacksWinner(match),
    marks: marksOf(match).map(({ path, ...mark }) => mark),
    note: match.note,
    awarded: file.awarded,
    ...Object.fromEntries(LISTS.map((list) => [list, signedItems(list)])),
    lineups: lineupsOf(match),
    stats: statsOf(match),
    moves: bySide((side) => movesOf(match, side)),
    isScoreTyped: file.homeScore !== undefined || file.homePens !== undefined,
    isMinuteTyped: file.minute !== undefined,
    losses: history.losses.map(({ id, entries }) => ({ id, entries })),
  };
}
