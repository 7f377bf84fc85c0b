// A match as it was known at an earlier instant.
import { hasScore, SIDES } from '../../contract/index.js';
import { hasStarted, scoreFrom } from './events.js';
import { MINUTE_MS, endOfMinute, scoreboardMinute } from './periods.js';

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
    // These two reach the feed only as minutes already played and as pairings already announced.
    periods: match.periods,
    pairing: { home: match.homeTeamId, away: match.awayTeamId },
    events: [],
    lineups: [],
    stats: {},
  };
}

function phaseOf(periods, moment) {
  const period = periods.findLast(({ start }) => moment.hasReached(start));
  if (period.name === 'PENALTIES') return { status: 'LIVE', period: period.name };
  if (moment.hasReached(period.end)) {
    return { status: 'HALFTIME', period: period.name, ...scoreboardMinute(period, period.length) };
  }
  let nth = 1;
  while (moment.hasReached(period.start + nth * MINUTE_MS)) nth += 1;
  return { status: 'LIVE', period: period.name, ...scoreboardMinute(period, nth) };
}

function statsSoFar({ stats, periods }, moment) {
  const isOver = (minute) => moment.hasReached(endOfMinute(periods, minute));
  const countUp = (totals) =>
    Object.fromEntries(
      Object.entries(COUNTED_STATS).map(([name, minutes]) => [
        name,
        totals?.[minutes]?.filter(isOver).length,
      ]),
    );
  return Object.fromEntries(SIDES.map((side) => [side, countUp(stats[side])]));
}

/** Where the content's account of a match stops: at the final whistle, or at the minute it has reached. */
function endOfAccount(match) {
  if (match.status === 'FINISHED' || match.period === 'PENALTIES') return match.periods.at(-1).end;
  return endOfMinute(match.periods, match.minute === undefined ? { minute: 120 } : match);
}

export function replayMatch(match, moment) {
  const { homeTeamId, awayTeamId, periods } = match;
  const teams = { homeTeamId, awayTeamId };

  if (!hasStarted(match) || !moment.hasReached(periods[0].start)) {
    const hasLineups = moment.hasReached(Date.parse(match.kickoffUtc) - LINEUPS_AHEAD_MS);
    return {
      ...fixtureOf(match),
      ...(match.stage === 'GROUP' && teams),
      lineups: hasLineups ? match.lineups : [],
    };
  }

  const events = match.events.filter((event) => moment.hasReached(event.at ?? endOfMinute(periods, event)));
  if (moment.hasReached(endOfAccount(match))) return { ...match, events };

  // A result with no timeline does not say when its goals came, so its score stays unknown until the end.
  const isScoreKnown = hasScore(match) && match.events.length > 0;
  return {
    ...fixtureOf(match),
    ...teams,
    ...phaseOf(periods, moment),
    ...(isScoreKnown && scoreFrom(match, events)),
    events,
    lineups: match.lineups,
    stats: statsSoFar(match, moment),
  };
}
