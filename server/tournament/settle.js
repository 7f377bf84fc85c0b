// From what a match's file says, once its teams are known, to the match as it is published.
import { hasTeam, isGoal, SIDES } from '../../contract/index.js';
import { hasKickedOff, playerIdOf, scoreFrom } from './events.js';
import { isPastNormalTime } from './periods.js';
import { phaseOf } from './phase.js';
import { tallyOf } from './shootout.js';

/** While a team's file is out of service, none of its shirt numbers can be called wrong. */
export const isUnknownPlayer = (playerId, team) =>
  Boolean(playerId && team) && !team.squad.some(({ id }) => id === playerId);

function withKnownPlayers(match, entries, teamsById) {
  return entries.flatMap((entry) => {
    if (!hasTeam(match, entry.teamId)) return [];
    const unknown = ['playerId', 'relatedPlayerId'].filter((name) =>
      isUnknownPlayer(entry[name], teamsById.get(entry.teamId)),
    );
    if (unknown.length === 0) return [entry];
    // A card with no player would be taken for a team official's.
    if (entry.type === 'YELLOW' || entry.type === 'RED') return [];
    return [{ ...entry, ...Object.fromEntries(unknown.map((name) => [name, undefined])) }];
  });
}

export const goalsOf = (match) => [...match.events.filter(isGoal), ...match.untimedGoals];

function countedScore(match, teamsById) {
  const goals = goalsOf(match);
  const hasAccount = match.events.length + goals.length > 0;
  const isStated = SIDES.some((side) => match[`${side}Score`] !== undefined);
  const isBareResult = match.status === 'FINISHED' && Object.keys(match.stamps).length === 0;
  if (!hasKickedOff(match) || match.isScoreUnknown || (!hasAccount && (isStated || isBareResult))) return {};

  // A goal for neither side may belong to one whose team is not known, and then so is the score.
  const placed = goals.filter(({ teamId }) => hasTeam(match, teamId));
  const hasOpenSide = SIDES.some((side) => !teamsById.has(match[`${side}TeamId`]));
  return placed.length < goals.length && hasOpenSide ? {} : scoreFrom(match, placed);
}

function pensOf(match, shootout) {
  const isCountable = shootout.length > 0 && match.homeTeamId && match.awayTeamId;
  const [homePens, awayPens] = SIDES.map(
    (side) =>
      match[`${side}Pens`] ?? (isCountable ? tallyOf(shootout, match[`${side}TeamId`]).scored : undefined),
  );
  // One side's figure alone would make it the winner.
  const areKnown = homePens !== undefined && awayPens !== undefined;
  return areKnown ? { homePens, awayPens } : { homePens: undefined, awayPens: undefined };
}

function lineupsOf(match) {
  return match.lineups.flatMap(({ side, namedTeamId, formation, starters }) => {
    const teamId = namedTeamId ?? match[`${side}TeamId`];
    const starterIds = starters.map((number) => playerIdOf(teamId, number));
    return teamId ? [{ side, teamId, formation, starterIds }] : [];
  });
}

export function settleMatch(match, { teamsById, moment }) {
  const counted = countedScore(match, teamsById);
  const shootout = withKnownPlayers(match, match.shootout, teamsById);
  const phase = phaseOf(match, moment);
  const lastPeriod = match.status === 'FINISHED' ? match.periods.at(-1).name : (phase.period ?? match.period);
  return {
    ...match,
    ...phase,
    homeScore: match.homeScore ?? counted.homeScore,
    awayScore: match.awayScore ?? counted.awayScore,
    ...pensOf(match, shootout),
    afterExtraTime: match.afterExtraTime ?? isPastNormalTime(lastPeriod),
    events: withKnownPlayers(match, match.events, teamsById),
    shootout,
    lineups: lineupsOf(match),
  };
}
