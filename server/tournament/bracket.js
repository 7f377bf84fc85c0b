// Fills each knockout slot once it is decided.
import { parseSlot, SIDES, STAGES, winningSide } from '../../contract/index.js';
import { otherSide } from './events.js';

const MATCHES_PER_TEAM = 3;
const PLACE_NAMES = { 1: 'Winner', 2: 'Runner-up' };

const placeholderFor = (slot) =>
  PLACE_NAMES[slot?.place] ? `${PLACE_NAMES[slot.place]} Group ${slot.groups[0]}` : 'TBD';

const isOver = (rows) => rows.length > 0 && rows.every(({ played }) => played >= MATCHES_PER_TEAM);

/** The matches with their teams, placeholders and `nextMatchId`. A team that a match already names stays. */
export function fillBracket(matches, standings) {
  const filled = new Map(matches.map((match) => [match.id, { ...match }]));

  function teamFor(match, side, slot) {
    if (!slot) return undefined;
    if (slot.matchId) {
      const feeder = filled.get(slot.matchId);
      const winner = feeder && winningSide(feeder);
      return winner ? feeder[`${slot.outcome === 'winner' ? winner : otherSide(winner)}TeamId`] : undefined;
    }
    // The organiser pairs the thirds once every group is over.
    if (slot.place === 3) return isOver(standings) ? match.pairing?.[side] : undefined;
    const table = standings.filter(({ group }) => group === slot.groups[0]);
    return isOver(table) ? table[slot.place - 1]?.teamId : undefined;
  }

  const byRound = [...filled.values()].sort((a, b) => STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage));
  for (const match of byRound) {
    for (const side of SIDES) {
      const slot = parseSlot(match[`${side}Slot`]);
      match[`${side}TeamId`] ??= teamFor(match, side, slot);
      match[`${side}Placeholder`] = match[`${side}TeamId`]
        ? undefined
        : (match[`${side}Placeholder`] ?? placeholderFor(slot));
      if (slot?.outcome === 'winner' && filled.has(slot.matchId))
        filled.get(slot.matchId).nextMatchId ??= match.id;
    }
  }
  return [...filled.values()];
}
