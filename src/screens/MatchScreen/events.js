// A match's events arranged for the screen: by side, with the running score and the breaks.
import {
  byMinute,
  endOfPeriod,
  hasScore,
  isGoal,
  PERIODS,
  periodAt,
  scoreText,
  scoringSide,
  SIDES,
} from '../../../contract';
import { wentToExtraTime } from '../../i18n';

const BREAKS = ['half', 'regular', 'extraHalf', 'extra'];

const inOrder = (events) => [...events].sort(byMinute);

const goalsOf = ({ match, events }, side) =>
  inOrder(events).filter((event) => isGoal(event) && scoringSide(match, event) === side);

/** Whether the score has goals that are not among the events yet. */
export const lacksGoals = (detail) =>
  !detail.match.awarded && SIDES.some((side) => goalsOf(detail, side).length < detail.match[`${side}Score`]);

/** A side's goals, gathered by who scored them, in order of each one's first. */
export function scorersOf(detail, side) {
  const scorers = new Map();
  for (const goal of goalsOf(detail, side)) {
    const key = goal.playerId ?? goal.playerName ?? goal.id;
    scorers.set(key, [...(scorers.get(key) ?? []), goal]);
  }
  return [...scorers.values()];
}

/** A player's goals, cards and changes, in order. An assist is not his event, but being replaced is. */
export const eventsOfPlayer = (events, id) =>
  inOrder(
    events.filter((event) => event.playerId === id || (event.type === 'SUB' && event.relatedPlayerId === id)),
  );

/** The players who came on for a team, in order. */
export function substitutesOf(events, teamId) {
  const changes = events.filter((event) => event.type === 'SUB' && event.teamId === teamId && event.playerId);
  const names = new Map(inOrder(changes).map(({ playerId, playerName }) => [playerId, playerName]));
  return [...names].map(([id, name]) => ({ id, name, teamId }));
}

const periodIndexAt = (minute) => PERIODS.indexOf(periodAt(minute));

/** A feed without `afterExtraTime` may also write 90+4 as 94, so only an event past 105′ shows extra time. */
export const hadExtraTime = (match, events = []) =>
  wentToExtraTime(match) ||
  (match.status === 'FINISHED' &&
    !match.group &&
    events.some(({ minute }) => minute > endOfPeriod('EXTRA_FIRST')));

/** How many periods are over. */
function periodsPlayed(match, events) {
  const lastEvent = periodIndexAt(events.at(-1)?.minute);
  // An awarded match may not have been played to its end.
  if (match.awarded) return Math.min(lastEvent, match.group ? 1 : 3);
  if (match.status === 'FINISHED') return hadExtraTime(match, events) ? 4 : 2;
  if (match.period === 'PENALTIES') return 4;
  const atMinute = match.minute == null ? lastEvent : periodIndexAt(match.minute);
  const period = match.period ? PERIODS.indexOf(match.period) : Math.min(atMinute, 1);
  const hasRunItsTime = (match.minute ?? Infinity) >= endOfPeriod(PERIODS[period]);
  const isAtBreak = match.status === 'HALFTIME' && !match.interruption && hasRunItsTime;
  return Math.min(period + Number(isAtBreak), match.group ? 1 : 4);
}

function kickItems({ match, shootout = [] }) {
  const tally = { home: 0, away: 0 };
  const items = shootout.map((kick, index) => {
    const side = scoringSide(match, kick);
    tally[side] += Number(kick.scored);
    return { key: `kick ${index}`, kick, side, score: scoreText(tally.home, tally.away) };
  });
  return items.length > 0
    ? [...items, { key: 'shootout', title: 'timeline.shootout', score: items.at(-1).score }]
    : [];
}

/**
 * The timeline, latest first: `{event, side, score}`, `{kick, side, score}` and, for a break, `{title, score}`.
 * There is no running score while the goals do not add up to the match's, unless that was awarded.
 */
export function timelineOf(detail) {
  const { match } = detail;
  const events = inOrder(detail.events);
  const addsUp =
    match.awarded || SIDES.every((side) => goalsOf(detail, side).length === match[`${side}Score`]);
  const played = events.length > 0 || detail.shootout?.length > 0 ? periodsPlayed(match, events) : 0;
  const isOver = match.status === 'FINISHED' && !match.awarded;
  const lastPeriod = isOver ? played - 1 : played;
  const tally = { home: 0, away: 0 };
  const score = () => (addsUp ? scoreText(tally.home, tally.away) : undefined);

  const items = [];
  for (let period = 0; period <= lastPeriod; period += 1) {
    for (const event of events.filter(
      ({ minute }) => Math.min(periodIndexAt(minute), lastPeriod) === period,
    )) {
      const side = scoringSide(match, event);
      if (isGoal(event)) tally[side] += 1;
      items.push({ key: `event ${event.id}`, event, side, score: isGoal(event) ? score() : undefined });
    }
    const name = isOver && played === 2 && period === 1 ? 'full' : BREAKS[period];
    if (period < played) items.push({ key: name, title: `timeline.breaks.${name}`, score: score() });
  }
  const award = {
    key: 'awarded',
    title: 'match.awarded',
    score: scoreText(match.homeScore, match.awayScore),
  };
  return [...items, ...kickItems(detail), ...(match.awarded && hasScore(match) ? [award] : [])].reverse();
}
