// A pick is `{matchId, homeTeamId, awayTeamId, home, away}`: a score for two teams, whichever side each is on.

export const hasTeams = ({ homeTeamId, awayTeamId }) => Boolean(homeTeamId && awayTeamId);

export const teamsOf = ({ homeTeamId, awayTeamId }) =>
  homeTeamId && awayTeamId ? { homeTeamId, awayTeamId } : {};

/**
 * The pick with its sides as the match has them, or null if it is for other teams.
 * Release 1.0.0 stored no teams, so a pick without them takes the match's.
 */
export function alignedTo(pick, match) {
  if (!hasTeams(pick)) return hasTeams(match) ? { ...pick, ...teamsOf(match) } : pick;
  if (pick.homeTeamId === match.homeTeamId && pick.awayTeamId === match.awayTeamId) return pick;
  if (pick.homeTeamId !== match.awayTeamId || pick.awayTeamId !== match.homeTeamId) return null;
  return { ...pick, ...teamsOf(match), home: pick.away, away: pick.home };
}

/** A player has one pick for each pairing that a match has had. */
export const pickKey = ({ matchId, homeTeamId, awayTeamId }) =>
  [matchId, ...[homeTeamId, awayTeamId].sort()].join('/');

export const byPickKey = (picks) => new Map(picks.map((pick) => [pickKey(pick), pick]));

export const isSameScore = (a, b) => a?.home === b?.home && a?.away === b?.away;

/** Whether two picks give the same teams the same goals. */
export const isSamePick = (a, b) => isSameScore(alignedTo(a, b), b);
