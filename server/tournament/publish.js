// Turns a match's file, once its teams are known, into the match that the feed publishes.
import { hasBegun, hasTeam, isGoal, isPastNormalTime, scoreFrom, SIDES } from '../../contract/index.js';
import { clockOf, isAwarded } from './clock.js';
import { isCard, playerIdOf } from './events.js';
import { tallyOf } from './shootout.js';

/** False when the team's own file could not be read, since its squad is then not known. */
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
    if (isCard(entry)) return [];
    return [{ ...entry, ...Object.fromEntries(unknown.map((name) => [name, undefined])) }];
  });
}

export const goalsOf = (match) => [...match.events.filter(isGoal), ...match.untimedGoals];

function countedScore(match, teamsById) {
  const goals = goalsOf(match);
  const hasEvents = match.events.length + goals.length > 0;
  const isStated = SIDES.some((side) => match[`${side}Score`] !== undefined);
  const isBareResult = match.status === 'FINISHED' && Object.keys(match.stamps).length === 0;
  if (!hasBegun(match) || match.isScoreUnknown || (!hasEvents && (isStated || isBareResult))) return {};

  // A goal for neither team may belong to a side that is still undecided. The score is then unknown.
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

// An awarded score stands alone, whatever was played.
const AWARDED = { awarded: true, homePens: undefined, awayPens: undefined, afterExtraTime: false };

export function publishMatch(match, { teamsById, time }) {
  const counted = countedScore(match, teamsById);
  const shootout = withKnownPlayers(match, match.shootout, teamsById);
  const clock = clockOf(match, time);
  const lastPeriod = match.status === 'FINISHED' ? match.periods.at(-1).name : (clock.period ?? match.period);
  return {
    ...match,
    ...clock,
    homeScore: match.homeScore ?? counted.homeScore,
    awayScore: match.awayScore ?? counted.awayScore,
    ...pensOf(match, shootout),
    afterExtraTime: match.afterExtraTime ?? isPastNormalTime(lastPeriod),
    ...(isAwarded(match) ? AWARDED : { awarded: undefined }),
    events: withKnownPlayers(match, match.events, teamsById),
    shootout,
    lineups: lineupsOf(match),
  };
}
