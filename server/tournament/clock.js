// A match's clock, from its time stamps: its status, period and minute, and whether they can be trusted.
import { isAbandoned, isUnderWay, statusFields } from '../../contract/index.js';
import { instantAfter, isoOf, MINUTE_MS, mostMinutesOf, scoreboardMinute } from './periods.js';

const HOUR_MS = 60 * MINUTE_MS;

// How long after its last time stamp a match is still believed. A storm can hold up a break for hours.
const HOURS_BELIEVED = { runningClock: 2, suspended: 36, otherwise: 4 };

/** Whether the organiser gave the score that the file states. That ends the match, whatever its status. */
export const isAwarded = (file) =>
  Boolean(file.awarded) && file.homeScore !== undefined && file.awayScore !== undefined;

/** Awarded with no sign that it was played. */
export const isWalkover = (file) =>
  isAwarded(file) && file.events.length === 0 && !file.stamps.FIRST_HALF && file.minute === undefined;

/** The file's periods and suspensions as far as they have happened. A replay's file also has later ones. */
function stampsSoFar({ periods, stamps, suspensions }, time) {
  const ifPast = (instant) => (instant !== undefined && time.hasReached(instant) ? instant : undefined);
  const hasStarted = ({ start }) => ifPast(start) !== undefined;
  const begun = periods
    .filter(({ name }) => hasStarted(stamps[name] ?? {}))
    .map((period) => ({ ...period, end: ifPast(stamps[period.name].end) }));
  return {
    periods: begun,
    suspensions: suspensions.filter(hasStarted).map(({ start, end }) => ({
      start,
      // A suspension that nobody ended is over once another period begins.
      end: end === undefined ? begun.find((period) => period.start > start)?.start : ifPast(end),
    })),
  };
}

function minuteOf(period, { last, stoppedAt = Infinity }, time) {
  const hasPassed = (instant) => instant <= stoppedAt && time.hasReached(instant);
  let nth = 1;
  while (nth < last && hasPassed(instantAfter(period, nth))) nth += 1;
  return scoreboardMinute(period, nth);
}

/** `state`, `period`, `minute` and `addedMinute` of a match that has begun and has not been played out. */
function positionOf(file, { periods, suspensions }, time) {
  const suspension = suspensions.find(({ end }) => end === undefined);
  const state = suspension && !isAbandoned(file) ? 'SUSPENDED' : file.status;
  if (file.minute !== undefined) return { state };

  const name = file.period ?? (file.shootout.length > 0 ? 'PENALTIES' : periods.at(-1)?.name);
  const period = periods.find((candidate) => candidate.name === name);
  if (!period?.to) return { state, period: name };

  // A period's end may mark where the match was abandoned, rather than a break.
  const stoppedAt = suspension?.start ?? (isAbandoned(file) ? period.end : undefined);
  if (period.end !== undefined && !(isAbandoned(file) && stoppedAt <= period.end)) {
    const isBreak = state === 'LIVE' && !file.period;
    return { state: isBreak ? 'HALFTIME' : state, period: name, ...scoreboardMinute(period, period.length) };
  }
  // Play has stopped and the file does not say when, so any minute would be a guess.
  if (state !== 'LIVE' && stoppedAt === undefined) return { state, period: name };
  const last = file.stamps[name].end === undefined ? mostMinutesOf(period) : period.length;
  return { state, period: name, ...minuteOf(period, { last, stoppedAt }, time) };
}

function isInDoubt(file, state, { periods, suspensions }, time) {
  const instants = [...periods, ...suspensions].map(({ start, end }) => end ?? start);
  const latest = Math.max(Date.parse(file.kickoffUtc), ...instants);
  const isRunning = state === 'LIVE' && periods.length > 0 && file.minute === undefined && !file.period;
  const situation = state === 'SUSPENDED' ? 'suspended' : isRunning ? 'runningClock' : 'otherwise';
  return time.hasReached(latest + HOURS_BELIEVED[situation] * HOUR_MS);
}

function resumedUtcOf(file, { periods, suspensions }) {
  // A suspension that ends with the match was never followed by play.
  const finalWhistle = (file.status === 'FINISHED' && periods.at(-1)?.end) || Infinity;
  const resumptions = suspensions.map(({ end }) => end).filter((end) => end < finalWhistle);
  return resumptions.length > 0 ? isoOf(Math.max(...resumptions)) : undefined;
}

/** The fields that replace the file's own. A minute or a period that the file states stays. */
export function clockOf(file, time) {
  const isUnfinished = isUnderWay(file) || isAbandoned(file);
  const wasSuspended = file.status === 'FINISHED' && file.suspensions.length > 0;
  if (!isUnfinished && !wasSuspended) return isAwarded(file) ? { status: 'FINISHED' } : {};

  const stamps = stampsSoFar(file, time);
  const resumedUtc = resumedUtcOf(file, stamps);
  if (!isUnfinished && !isAwarded(file)) return { resumedUtc };
  const { state, ...position } = positionOf(file, stamps, time);
  // The minute at which an awarded match stopped is not served, but the players' minutes end there.
  if (isAwarded(file)) return { ...position, status: 'FINISHED', resumedUtc };
  const inDoubt = isUnderWay(file) && isInDoubt(file, state, stamps, time);
  return { ...position, ...statusFields(state), resumedUtc, inDoubt };
}
