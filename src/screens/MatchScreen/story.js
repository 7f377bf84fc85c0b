// A match's events as a fan reads them: by side, with the running score and the breaks.
import { isGoal, isInPlay, PERIODS, scoringSide, SIDES } from '../../../contract';
import { scoreText, wentToExtraTime } from '../../i18n';

const PERIOD_ENDS = [45, 90, 105, 120];
const BREAKS = ['half', 'regular', 'extraHalf', 'extra'];

const inOrder = (events) =>
  [...events].sort((a, b) => a.minute - b.minute || (a.addedMinute ?? 0) - (b.addedMinute ?? 0));

const goalsOf = ({ match, events }, side) =>
  inOrder(events).filter((event) => isGoal(event) && scoringSide(match, event) === side);

/** Whether the score has goals that the events do not tell of yet. */
export const lacksGoals = (detail) =>
  SIDES.some((side) => goalsOf(detail, side).length < detail.match[`${side}Score`]);

/** A side's goals, gathered by who scored them, in order of each one's first. */
export function scorersOf(detail, side) {
  const scorers = new Map();
  for (const goal of goalsOf(detail, side)) {
    const key = goal.playerId ?? goal.playerName ?? goal.id;
    scorers.set(key, [...(scorers.get(key) ?? []), goal]);
  }
  return [...scorers.values()];
}

const periodAt = (minute) => PERIOD_ENDS.slice(0, -1).filter((end) => minute > end).length;

/** On a feed that does not say so, and may write 90+4 as 94, only an event past 105′ shows extra time. */
export const hadExtraTime = (match, events = []) =>
  wentToExtraTime(match) ||
  (match.status === 'FINISHED' && !match.group && events.some(({ minute }) => minute > PERIOD_ENDS[2]));

/** How many periods are over. */
function periodsPlayed(match, events) {
  const lastEvent = periodAt(events.at(-1)?.minute);
  if (match.status === 'FINISHED') return hadExtraTime(match, events) ? 4 : 2;
  if (match.period === 'PENALTIES') return 4;
  const atMinute = isInPlay(match) && match.minute != null ? periodAt(match.minute) : lastEvent;
  const period = match.period ? PERIODS.indexOf(match.period) : Math.min(atMinute, 1);
  const hasRunItsTime = (match.minute ?? Infinity) >= PERIOD_ENDS[period];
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
 * While the goals told do not add up to the score, a running score could be wrong, and there is none.
 */
export function timelineOf(detail) {
  const { match } = detail;
  const events = inOrder(detail.events);
  const addsUp = SIDES.every((side) => goalsOf(detail, side).length === match[`${side}Score`]);
  const played = events.length > 0 || detail.shootout?.length > 0 ? periodsPlayed(match, events) : 0;
  const isOver = match.status === 'FINISHED';
  const lastPeriod = isOver ? played - 1 : played;
  const tally = { home: 0, away: 0 };
  const score = () => (addsUp ? scoreText(tally.home, tally.away) : undefined);

  const items = [];
  for (let period = 0; period <= lastPeriod; period += 1) {
    for (const event of events.filter(({ minute }) => Math.min(periodAt(minute), lastPeriod) === period)) {
      const side = scoringSide(match, event);
      if (isGoal(event)) tally[side] += 1;
      items.push({ key: `event ${event.id}`, event, side, score: isGoal(event) ? score() : undefined });
    }
    const name = isOver && played === 2 && period === 1 ? 'full' : BREAKS[period];
    if (period < played) items.push({ key: name, title: `timeline.breaks.${name}`, score: score() });
  }
  return [...items, ...kickItems(detail)].reverse();
}
