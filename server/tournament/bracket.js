// Who takes each knockout slot, once it is decided.
import { otherSide, parseSlot, QUALIFYING_THIRDS, SIDES, winningSide } from '../../contract/index.js';
import { groupOfThird } from './thirds.js';

const PLACE_NAMES = { 1: 'Winner', 2: 'Runner-up' };

const placeholderFor = (slot) =>
  PLACE_NAMES[slot?.place] ? `${PLACE_NAMES[slot.place]} Group ${slot.groups[0]}` : 'TBD';

/** `played` holds the earlier rounds' matches by id. In a replay, `announced` is the third that the file names. */
export function teamInSlot(slotName, { groups, standings, played }, announced) {
  const slot = parseSlot(slotName);
  if (!slot) return undefined;
  if (slot.matchId) {
    const feeder = played.get(slot.matchId);
    const winner = feeder && winningSide(feeder);
    return winner ? feeder[`${slot.outcome === 'winner' ? winner : otherSide(winner)}TeamId`] : undefined;
  }

  const teamOf = (group) => standings.find((row) => row.group === group && row.rank === slot.place)?.teamId;
  if (slot.place < 3) {
    return groups.find(({ group }) => group === slot.groups[0]).isOver ? teamOf(slot.groups[0]) : undefined;
  }
  if (!groups.every(({ isOver }) => isOver)) return undefined;
  const through = standings
    .filter(({ thirdRank }) => thirdRank <= QUALIFYING_THIRDS)
    .map(({ group }) => group);
  return announced ?? teamOf(groupOfThird(`3${slot.groups.toSorted().join('')}`, through));
}

/** The match with the teams that its slots give. A team that it already names stays. */
export function withTeams(match, bracket) {
  const teamOn = (side) =>
    match[`${side}TeamId`] ?? teamInSlot(match[`${side}Slot`], bracket, match.pairing?.[side]);
  return { ...match, homeTeamId: teamOn('home'), awayTeamId: teamOn('away') };
}

/** The matches with a placeholder for each team that is not known, and with `nextMatchId`. */
export function withLinks(matches) {
  const linked = new Map(matches.map((match) => [match.id, { ...match }]));
  for (const match of linked.values()) {
    for (const side of SIDES) {
      const slot = parseSlot(match[`${side}Slot`]);
      match[`${side}Placeholder`] = match[`${side}TeamId`]
        ? undefined
        : (match[`${side}Placeholder`] ?? placeholderFor(slot));
      if (slot?.outcome === 'winner' && linked.has(slot.matchId))
        linked.get(slot.matchId).nextMatchId ??= match.id;
    }
  }
  return [...linked.values()];
}
