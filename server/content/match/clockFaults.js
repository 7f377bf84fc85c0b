// Minutes and time stamps that cannot be so, by themselves or at the present time.
import { isPastNormalTime, isUnderWay, PERIODS } from '../../../contract/index.js';
import { MINUTE_MS, MOST_ADDED_MINUTES } from '../../tournament/index.js';

const HOUR_MS = 60 * MINUTE_MS;
const CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MOST_HOURS_EARLY = 2;
const MOST_MINUTES_LATE = 30;
// Past this the folder is taken for a rehearsal or an archive, in which nobody awaits a kickoff.
const OVERDUE_REPORTED_MS = 7 * 24 * HOUR_MS;
// The kickoff may have been entered a little late.
const MOST_MINUTES_AHEAD = 10;

const asAddedTime = (minute) => ({ example: `90+${minute - 90}` });

function* eventsPastNinety({ events }, code) {
  for (const event of events.filter((one) => one.minute > 90)) {
    yield { field: `events #${event.entry + 1} minute`, code, values: asAddedTime(event.minute) };
  }
}

/** Whether the file keeps the clock, and nothing but an event's minute speaks of extra time. */
const isInNormalTime = ({ minute, period, stamps, afterExtraTime }) =>
  stamps.SECOND_HALF &&
  !(afterExtraTime || minute > 90 || [period, ...Object.keys(stamps)].some(isPastNormalTime));

function* extraTimeInGroup(file) {
  const { minute, period, stamps, afterExtraTime } = file;
  const code = 'noExtraTimeInGroup';
  if (minute > 90) yield { field: 'minute', code: 'minutePastGroupMatch', values: asAddedTime(minute) };
  if (isPastNormalTime(period)) yield { field: 'period', code };
  if (afterExtraTime) yield { field: 'afterExtraTime', code };
  yield* eventsPastNinety(file, 'minutePastGroupMatch');
  for (const name of Object.keys(stamps).filter(isPastNormalTime)) {
    yield { field: `periods ${name}`, code, isLeftOut: true };
  }
}

export function* stampFaults(file, match) {
  const { status, stamps, suspensions } = file;
  if (file.stage === 'GROUP') yield* extraTimeInGroup(file);
  else if (isInNormalTime(file)) yield* eventsPastNinety(file, 'minutePastNormalTime');

  const stamped = PERIODS.filter((name) => stamps[name]);
  for (const [index, name] of stamped.entries()) {
    const { start, end } = stamps[name];
    const before = stamps[stamped[index - 1]];
    if (end < start) yield { field: `periods ${name}`, code: 'endsBeforeStart' };
    if (start < (before?.end ?? before?.start))
      yield { field: `periods ${name}`, code: 'overlapsLastPeriod' };
  }
  for (const { start, end, entry } of suspensions) {
    if (end < start) yield { field: `suspensions #${entry + 1}`, code: 'endsBeforeStart' };
  }

  const hasPeriod = stamped.some((name) => stamps[name].start !== undefined);
  if (status === 'SCHEDULED' && hasPeriod) yield { field: 'status', code: 'scheduledButStarted' };
  const isOpen = suspensions.some(({ end }) => end === undefined);
  if (
    status === 'SUSPENDED' &&
    hasPeriod &&
    !isOpen &&
    match.minute === undefined &&
    match.period !== 'PENALTIES'
  ) {
    yield { field: 'suspensions', code: 'suspensionNotListed' };
  }
}

/** Events in a minute that the match has not reached. Those past 90 have a fault of their own. */
export function* earlyEvents(file, match) {
  if (!isUnderWay(match) || match.minute === undefined) return;
  const periodEnd = file.periods.find(({ name }) => name === match.period)?.to ?? Infinity;
  // A change made in the break is given the next period's first minute.
  const latest = Math.min(match.minute + MOST_MINUTES_AHEAD, periodEnd + (match.status === 'LIVE' ? 0 : 1));
  const isReported = (minute) => minute > 90 && (file.stage === 'GROUP' || isInNormalTime(file));
  for (const { minute, entry } of file.events) {
    if (minute > latest && !isReported(minute)) {
      yield { field: `events #${entry + 1} minute`, code: 'minuteAhead', values: { minute } };
    }
  }
}

// No value here is the present time, so that each fault is reported once.
export function* clockFaults(file, match, { now }) {
  if (now === undefined || match.awarded) return;
  const kickoff = Date.parse(file.kickoffUtc);
  const isOverdue = now - kickoff > MOST_MINUTES_LATE * MINUTE_MS && now - kickoff < OVERDUE_REPORTED_MS;
  if (file.status === 'SCHEDULED' && isOverdue) {
    yield { field: 'status', code: 'kickoffOverdue', values: { minutes: MOST_MINUTES_LATE } };
  }
  if (!isUnderWay(file)) return;

  const stamps = [...Object.values(file.stamps), ...file.suspensions]
    .flatMap(({ start, end }) => [start, end])
    .filter((instant) => instant !== undefined);

  if (kickoff - now > MOST_HOURS_EARLY * HOUR_MS) {
    yield {
      field: 'status',
      code: 'startedTooEarly',
      values: { status: file.status, kickoff: file.kickoffUtc },
    };
  } else if (match.inDoubt) {
    yield { field: 'status', code: 'neverFinished', values: { status: file.status } };
  } else if (Math.max(...stamps) - now > CLOCK_SKEW_MS && file.minute === undefined) {
    yield { field: 'periods', code: 'stampInFuture' };
  } else if (
    file.minute === undefined &&
    match.status === 'LIVE' &&
    match.addedMinute >= MOST_ADDED_MINUTES
  ) {
    yield {
      field: `periods ${match.period}`,
      code: 'periodOverrun',
      values: { minutes: MOST_ADDED_MINUTES },
    };
  }
}
