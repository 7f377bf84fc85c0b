// A match's file as it would have stood at an earlier instant.
import { hasBegun, hasScore, SIDES } from '../../contract/index.js';
import { isAwarded, isWalkover } from './clock.js';
import { MINUTE_MS, endOfMinute } from './periods.js';

const LINEUPS_AHEAD_MS = 60 * MINUTE_MS;
const COUNTED_STATS = { shots: 'shotMinutes', corners: 'cornerMinutes', fouls: 'foulMinutes' };

// Built from a list of what is known beforehand, so that a field added later cannot leak by default.
function fixtureOf(match) {
  const { id, stage, group, matchday, kickoffUtc, stadium, city, nextMatchId } = match;
  const { homeSlot, awaySlot, homePlaceholder, awayPlaceholder, hasTimeline } = match;
  return {
    ...{ id, stage, group, matchday, kickoffUtc, stadium, city, nextMatchId },
    ...{ homeSlot, awaySlot, homePlaceholder, awayPlaceholder, hasTimeline },
    status: match.status === 'POSTPONED' ? 'POSTPONED' : 'SCHEDULED',
    // Neither is served. They give the minutes already played, and a third's slot once the groups are over.
    periods: match.periods,
    pairing: { home: match.homeTeamId, away: match.awayTeamId },
    events: [],
    untimedGoals: [],
    shootout: [],
    lineups: [],
    stamps: {},
    suspensions: [],
    stats: {},
  };
}

const instantOf = (event, periods) => event.at ?? endOfMinute(periods, event);

function statsSoFar({ stats, periods }, time) {
  const isOver = (minute) => time.hasReached(endOfMinute(periods, minute));
  const countUp = (totals) =>
    Object.fromEntries(
      Object.entries(COUNTED_STATS).map(([name, minutes]) => [
        name,
        totals?.[minutes]?.filter(isOver).length,
      ]),
    );
  return Object.fromEntries(SIDES.map((side) => [side, countUp(stats[side])]));
}

/** The final whistle, or for an unfinished match the last thing in its file. */
function lastKnownInstant(match) {
  const { periods, stamps, suspensions, events, shootout } = match;
  if (isWalkover(match)) return periods[0].start;
  if (match.status === 'FINISHED' || match.period === 'PENALTIES') return periods.at(-1).end;
  if (match.minute !== undefined) return endOfMinute(periods, match);
  const instants = [...Object.values(stamps), ...suspensions].flatMap(({ start, end }) => end ?? start ?? []);
  if (instants.length === 0) return endOfMinute(periods, { minute: 120 });
  return Math.max(
    ...instants,
    ...events.map((event) => instantOf(event, periods)),
    ...shootout.flatMap(({ at }) => at ?? []),
  );
}

export function replayMatch(match, time) {
  const { homeTeamId, awayTeamId, periods } = match;
  const teams = { homeTeamId, awayTeamId };

  const takesPlace = hasBegun(match) || isAwarded(match);
  if (!takesPlace || !time.hasReached(periods[0].start)) {
    const hasLineups = time.hasReached(Date.parse(match.kickoffUtc) - LINEUPS_AHEAD_MS);
    return {
      ...fixtureOf(match),
      ...(match.stage === 'GROUP' && teams),
      ...(!takesPlace && { note: match.note }),
      lineups: hasLineups ? match.lineups : [],
    };
  }

  const events = match.events.filter((event) => time.hasReached(instantOf(event, periods)));
  if (time.hasReached(lastKnownInstant(match))) return { ...match, events };

  const hasPlayedScore = hasScore(match) && !isAwarded(match);
  return {
    ...fixtureOf(match),
    ...teams,
    status: 'LIVE',
    // clock.js ignores those that are still to come.
    stamps: Object.fromEntries(periods.map(({ name, start, end }) => [name, { start, end }])),
    suspensions: match.suspensions,
    // A result with no timeline does not say when its goals came, so its score stays unknown until the end.
    isScoreUnknown: match.events.length === 0 && (hasPlayedScore || Object.keys(match.stamps).length === 0),
    events,
    shootout: match.shootout.filter(({ at }) => at !== undefined && time.hasReached(at)),
    lineups: match.lineups,
    stats: statsSoFar(match, time),
  };
}
