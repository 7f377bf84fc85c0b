// Who takes each knockout slot: once it is decided, and as the tables stand before that.
import {
  hasTeam,
  otherSide,
  parseSlot,
  QUALIFYING_THIRDS,
  SIDES,
  STAGES,
  winningSide,
} from '../../contract/index.js';
import { groupOfThird } from './thirds.js';

const MATCHES_BEFORE_PROJECTING = 2;
const PLACE_NAMES = { 1: 'Winner', 2: 'Runner-up' };

const placeholderFor = (slot) =>
  PLACE_NAMES[slot?.place] ? `${PLACE_NAMES[slot.place]} Group ${slot.groups[0]}` : 'TBD';

/**
 * The team that a slot has been decided for. `played` holds the matches by id. In a replay, `announced` is the
 * third that the file names, which wins over Annex C.
 */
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

const isEarlierRound = (a, b) => STAGES.indexOf(a.stage) < STAGES.indexOf(b.stage);

/** Whether a team is in a match, or could still take one of its undecided slots. */
export function mayPlayIn(match, teamId, bracket) {
  const mayTake = (slot) => {
    if (slot?.matchId) {
      const feeder = bracket.played.get(slot.matchId);
      return Boolean(feeder) && isEarlierRound(feeder, match) && mayPlayIn(feeder, teamId, bracket);
    }
    const { group, rank } = bracket.standings.find((row) => row.teamId === teamId) ?? {};
    if (!slot?.groups.includes(group)) return false;
    return rank === slot.place || !bracket.groups.find((one) => one.group === group).isOver;
  };
  return (
    hasTeam(match, teamId) ||
    SIDES.some((side) => !match[`${side}TeamId`] && mayTake(parseSlot(match[`${side}Slot`])))
  );
}

/** Gives each undecided slot of the round of 32 the team that `liveStandings` would put there. */
export function withTeamsAsItStands(matches, { groups, standings, played }, liveStandings) {
  const isTooEarly = standings.some((row) => row.played < MATCHES_BEFORE_PROJECTING);
  if (isTooEarly || !groups.every(({ isComplete }) => isComplete)) return matches;

  const ifOver = {
    groups: groups.map((group) => ({ ...group, isOver: true })),
    standings: liveStandings,
    played,
  };
  const round = matches.filter(({ stage }) => stage === 'R32');
  function teamOn(match, side) {
    if (match[`${side}TeamId`]) return undefined;
    const teamId = teamInSlot(match[`${side}Slot`], ifOver);
    // A file may have named the team in another slot already.
    return round.some((other) => hasTeam(other, teamId)) ? undefined : teamId;
  }
  return matches.map((match) =>
    match.stage === 'R32'
      ? { ...match, homeAsItStands: teamOn(match, 'home'), awayAsItStands: teamOn(match, 'away') }
      : match,
  );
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
