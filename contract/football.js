// What a match record means, for app and server alike. The desk's page loads it too, so it imports nothing.

export const SIDES = ['home', 'away'];
export const GOAL_TYPES = ['GOAL', 'OWN_GOAL', 'PENALTY_GOAL'];

export const otherSide = (side) => (side === 'home' ? 'away' : 'home');

export const isGoal = (event) => GOAL_TYPES.includes(event.type);

/** An event carries its player's own team, so an own goal counts for the other side. */
export function scoringSide(match, goal) {
  const side = goal.teamId === match.homeTeamId ? 'home' : 'away';
  return goal.type === 'OWN_GOAL' ? otherSide(side) : side;
}

/** Shorter ids first, so that `m9` comes before `m10`. */
export const byId = (a, b) => a.id.length - b.id.length || Number(a.id > b.id) - Number(a.id < b.id);

export const byKickoff = (a, b) => Date.parse(a.kickoffUtc) - Date.parse(b.kickoffUtc) || byId(a, b);

export const isInPlay = (match) => match.status === 'LIVE' || match.status === 'HALFTIME';

export const hasScore = (match) => match.homeScore != null && match.awayScore != null;

export const hasResult = (match) => match.status === 'FINISHED' && hasScore(match);

export const hasTeam = (match, teamId) => match.homeTeamId === teamId || match.awayTeamId === teamId;

/** The day that `/matches?date=` lists a match under. */
export const utcDayOf = (match) => new Date(match.kickoffUtc).toISOString().slice(0, 10);

/** 'home' or 'away' once a match is decided, by penalties if need be; otherwise null. */
export function winningSide(match) {
  if (!hasResult(match)) return null;
  const margin = match.homeScore - match.awayScore || (match.homePens ?? 0) - (match.awayPens ?? 0);
  if (margin === 0) return null;
  return margin > 0 ? 'home' : 'away';
}

/** Orders and numbers ScorerRows. The id parts equal rows, so that the feed and a listening app agree. */
export const rankScorers = (rows) =>
  [...rows]
    .sort(
      (a, b) =>
        b.goals - a.goals ||
        b.assists - a.assists ||
        a.minutes - b.minutes ||
        byId({ id: a.playerId }, { id: b.playerId }),
    )
    .map((row, index) => ({ ...row, rank: index + 1 }));

/** Reads `1A`, `3ABCDF`, `W74` or `L101`; anything else gives null. */
export function parseSlot(slot) {
  const [, place, groups] = /^([123])([A-L]+)$/.exec(slot) ?? [];
  if (place) return { place: Number(place), groups: [...groups] };
  const [, outcome, number] = /^([WL])(\d+)$/.exec(slot) ?? [];
  if (outcome) return { outcome: outcome === 'W' ? 'winner' : 'loser', matchId: `m${number}` };
  return null;
}
