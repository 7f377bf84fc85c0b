// The vocabulary of a match, shared by the server, the desk and the app.
// The desk's page loads this file unbundled, so it imports nothing.

export const GROUPS = [...'ABCDEFGHIJKL'];
export const STAGES = ['GROUP', 'R32', 'R16', 'QF', 'SF', 'THIRD', 'FINAL'];
export const QUALIFYING_THIRDS = 8;
export const FATES = ['THROUGH', 'OUT'];
export const POSITIONS = ['GK', 'DF', 'MF', 'FW'];
export const BANS = ['RED_CARD', 'YELLOW_CARDS'];

// States

export const STATUSES = ['SCHEDULED', 'LIVE', 'HALFTIME', 'FINISHED', 'POSTPONED'];
export const INTERRUPTIONS = ['SUSPENDED', 'ABANDONED'];
export const STATES = [...STATUSES, ...INTERRUPTIONS];

/** A file gives any of the STATES as its `status`. The feed sends an interruption beside the nearest status. */
export const stateOf = (match) => match.interruption ?? match.status;

/** The `status` and `interruption` that the feed sends for a state. */
export function statusFields(state) {
  if (state === 'SUSPENDED') return { status: 'HALFTIME', interruption: state };
  if (state === 'ABANDONED') return { status: 'POSTPONED', interruption: state };
  return { status: state };
}

/** Being played, at a break, or suspended. */
export function isUnderWay(match) {
  const state = stateOf(match);
  return state === 'LIVE' || state === 'HALFTIME' || state === 'SUSPENDED';
}

export const isAbandoned = (match) => stateOf(match) === 'ABANDONED';

/** Whether its goals, cards and minutes count. An abandoned match's do not, until it is resumed. */
export const playCounts = (match) => isUnderWay(match) || stateOf(match) === 'FINISHED';

/** Whether it has kicked off, whatever happened next. */
export const hasBegun = (match) => playCounts(match) || isAbandoned(match);

/** Scheduled or postponed. A status that this version does not know is neither this nor begun. */
export const isStillToPlay = (match) => stateOf(match) === 'SCHEDULED' || stateOf(match) === 'POSTPONED';

// Periods and minutes

export const PERIODS = ['FIRST_HALF', 'SECOND_HALF', 'EXTRA_FIRST', 'EXTRA_SECOND', 'PENALTIES'];

/** The last minute of each period before added time, in the order of PERIODS. A shoot-out has no minutes. */
export const PERIOD_ENDS = [45, 90, 105, 120];

export const endOfPeriod = (period) => PERIOD_ENDS[PERIODS.indexOf(period)];

export const periodAt = (minute) => PERIODS[PERIOD_ENDS.slice(0, -1).filter((end) => minute > end).length];

export const isPastNormalTime = (period) => PERIODS.indexOf(period) > PERIODS.indexOf('SECOND_HALF');

/** Orders anything with a `minute` and an `addedMinute`, so that 45+3 comes before 46. */
export const byMinute = (a, b) => a.minute - b.minute || (a.addedMinute ?? 0) - (b.addedMinute ?? 0);

export const minuteText = ({ minute, addedMinute }) =>
  addedMinute ? `${minute}+${addedMinute}` : `${minute}`;

/** Reads `67` or `45+2`. Gives null for anything else, such as `121` or `44+2`. */
export function parseMinute(text) {
  const [, whole, added] = /^\s*(\d{1,3})\s*(?:\+\s*(\d{1,2})\s*)?$/.exec(text) ?? [];
  const minute = Number(whole);
  const isValid = added ? PERIOD_ENDS.includes(minute) : minute <= PERIOD_ENDS.at(-1);
  return isValid ? { minute, addedMinute: Number(added) || undefined } : null;
}

// Sides and goals

export const SIDES = ['home', 'away'];
export const GOAL_TYPES = ['GOAL', 'OWN_GOAL', 'PENALTY_GOAL'];
export const EVENT_TYPES = [...GOAL_TYPES, 'YELLOW', 'RED', 'SUB'];

export const otherSide = (side) => (side === 'home' ? 'away' : 'home');

export const hasTeam = (match, teamId) => match.homeTeamId === teamId || match.awayTeamId === teamId;

export const sideOf = (match, teamId) => (teamId === match.homeTeamId ? 'home' : 'away');

export const isGoal = (event) => GOAL_TYPES.includes(event.type);

/** An own goal counts for the side opposite its player's. Given the side credited, this gives the player's. */
export const creditedSide = (side, type) => (type === 'OWN_GOAL' ? otherSide(side) : side);

/** The side that an event counts for. An event carries its player's own team. */
export const scoringSide = (match, event) => creditedSide(sideOf(match, event.teamId), event.type);

export function scoreFrom(match, events) {
  const score = { homeScore: 0, awayScore: 0 };
  for (const goal of events.filter(isGoal)) score[`${scoringSide(match, goal)}Score`] += 1;
  return score;
}

export const scoreText = (home, away) => `${home}–${away}`;

export const hasScore = (match) => match.homeScore != null && match.awayScore != null;

export const hasResult = (match) => match.status === 'FINISHED' && hasScore(match);

/** 'home' or 'away' once a match is decided, by penalties if need be; otherwise null. */
export function winningSide(match) {
  if (!hasResult(match)) return null;
  const margin = match.homeScore - match.awayScore || (match.homePens ?? 0) - (match.awayPens ?? 0);
  if (margin === 0) return null;
  return margin > 0 ? 'home' : 'away';
}

// Lists and the bracket

/** Shorter ids first, so that `m9` comes before `m10`. */
export const byId = (a, b) => a.id.length - b.id.length || Number(a.id > b.id) - Number(a.id < b.id);

export const byKickoff = (a, b) => Date.parse(a.kickoffUtc) - Date.parse(b.kickoffUtc) || byId(a, b);

/** The day that `/matches?date=` lists a match under. */
export const utcDayOf = (match) => new Date(match.kickoffUtc).toISOString().slice(0, 10);

/** Orders and numbers ScorerRows. Equal rows go by id, so that the feed and the app agree on their order. */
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
