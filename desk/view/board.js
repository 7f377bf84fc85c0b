// What the page is told about teams and matches.
import { pitchAfter } from '../../server/tournament/pitch.js';
import { hasBegun } from '../page/states.js';
import { entryMinutes, marksOf, minuteText, nextStep, periodOf } from './clock.js';
import { bySide, lineupOf, lineupsOf, shirtOf, statsOf } from './details.js';
import { entriesOf } from './lists.js';

export const teamView = ({ id, name, squad }) => ({
  id,
  name,
  squad: squad.map(({ number, name, position }) => ({ number, name, position })),
});

export const summaryOf = (match) => ({
  id: match.id,
  stage: match.stage,
  group: match.group,
  kickoffUtc: match.kickoffUtc,
  stadium: match.stadium,
  state: match.state,
  ...bySide((side) => ({
    team: match[`${side}TeamId`],
    slot: match[`${side}Slot`],
    score: match[`${side}Score`],
    pens: match[`${side}Pens`],
  })),
});

/** By shirt number, the events that put a player `on` the pitch and took him `off` it. */
function movesOf(match, side) {
  const starterIds = lineupOf(match, side)?.starterIds ?? [];
  const events = match.events.filter(({ teamId }) => teamId === match[`${side}TeamId`]);
  const moves = { on: {}, off: {} };
  for (const [index, { id }] of events.entries()) {
    const { onPitch, gone } = pitchAfter(starterIds, events.slice(0, index + 1));
    for (const playerId of onPitch) if (!starterIds.includes(playerId)) moves.on[shirtOf(playerId)] ??= id;
    for (const playerId of gone) moves.off[shirtOf(playerId)] ??= id;
  }
  return moves;
}

/** `typed` is the match as its file has it, before anything is derived. */
export const detailOf = (match, typed) => ({
  ...summaryOf(match),
  period: hasBegun(match) ? periodOf(match).name : undefined,
  minute: match.minute == null ? undefined : minuteText(match),
  entryMinutes: entryMinutes(match),
  next: nextStep(match),
  marks: marksOf(match).map(({ path, ...mark }) => mark),
  note: match.note,
  events: entriesOf(match, 'events'),
  shootout: entriesOf(match, 'shootout'),
  lineups: lineupsOf(match),
  stats: statsOf(match),
  moves: bySide((side) => movesOf(match, side)),
  isScoreTyped: typed.homeScore !== undefined || typed.homePens !== undefined,
  isMinuteTyped: typed.minute !== undefined,
});
