// Minutes and time stamps that cannot be so, by themselves or at the present time.
import { PERIODS } from '../../../contract/index.js';
import { isPastNormalTime, MINUTE_MS, MOST_ADDED_MINUTES } from '../../tournament/periods.js';
import { isUnderWay } from '../../tournament/phase.js';

const HOUR_MS = 60 * MINUTE_MS;
const CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MOST_HOURS_EARLY = 2;
const MOST_HOURS_IN_PLAY = 4;
const MOST_HOURS_SUSPENDED = 36;

function* eventsPastNinety({ events }, cause) {
  for (const event of events.filter((one) => one.minute > 90)) {
    yield [`events #${event.entry + 1} minute`, `${cause}; write 90+${event.minute - 90}`];
  }
}

/** Whether the file keeps the clock, and nothing but an event's minute speaks of extra time. */
const isInNormalTime = ({ minute, period, stamps, afterExtraTime }) =>
  stamps.SECOND_HALF &&
  !(afterExtraTime || minute > 90 || [period, ...Object.keys(stamps)].some(isPastNormalTime));

function* extraTimeInGroup(file) {
  const { minute, period, stamps, afterExtraTime } = file;
  const cause = 'a group match has no extra time';
  if (minute > 90) yield ['minute', `${cause}; write 90+${minute - 90}`];
  if (isPastNormalTime(period)) yield ['period', cause];
  if (afterExtraTime) yield ['afterExtraTime', cause];
  yield* eventsPastNinety(file, cause);
  for (const name of Object.keys(stamps).filter(isPastNormalTime)) yield [`periods ${name}`, cause, true];
}

export function* stampFaults(file, match) {
  const { status, stamps, suspensions } = file;
  if (file.stage === 'GROUP') yield* extraTimeInGroup(file);
  else if (isInNormalTime(file)) yield* eventsPastNinety(file, 'no period of extra time has started');

  const stamped = PERIODS.filter((name) => stamps[name]);
  for (const [index, name] of stamped.entries()) {
    const { start, end } = stamps[name];
    const before = stamps[stamped[index - 1]];
    if (end < start) yield [`periods ${name}`, 'ends before it starts'];
    if (start < (before?.end ?? before?.start)) yield [`periods ${name}`, 'starts before the last one ends'];
  }
  for (const { start, end, entry } of suspensions) {
    if (end < start) yield [`suspensions #${entry + 1}`, 'ends before it starts'];
  }

  const hasBegun = stamped.some((name) => stamps[name].start !== undefined);
  if (status === 'SCHEDULED' && hasBegun) yield ['status', 'is SCHEDULED, but a period has started'];
  const isOpen = suspensions.some(({ end }) => end === undefined);
  if (
    status === 'SUSPENDED' &&
    hasBegun &&
    !isOpen &&
    match.minute === undefined &&
    match.period !== 'PENALTIES'
  ) {
    yield ['suspensions', 'needs an entry with the start of this one, for the minute to stand still'];
  }
}

// A cause here never quotes the time, so that it is reported once.
export function* clockFaults(file, match, { now }) {
  if (now === undefined || !isUnderWay(file)) return;
  const kickoff = Date.parse(file.kickoffUtc);
  const stamps = [...Object.values(file.stamps), ...file.suspensions]
    .flatMap(({ start, end }) => [start, end])
    .filter((instant) => instant !== undefined);
  const latest = stamps.length > 0 ? Math.max(...stamps) : kickoff;
  const hours = match.interruption ? MOST_HOURS_SUSPENDED : MOST_HOURS_IN_PLAY;

  if (kickoff - now > MOST_HOURS_EARLY * HOUR_MS) {
    yield ['status', `is ${file.status}, but the kickoff is not until ${file.kickoffUtc}`];
  } else if (now - latest > hours * HOUR_MS) {
    yield ['status', `has been ${file.status} for over ${hours} hours; is the match FINISHED?`];
  } else if (stamps.length > 0 && latest - now > CLOCK_SKEW_MS && file.minute === undefined) {
    yield ['periods', 'has a time that is still to come; check its date and its zone'];
  } else if (
    file.minute === undefined &&
    match.status === 'LIVE' &&
    match.addedMinute >= MOST_ADDED_MINUTES
  ) {
    yield [`periods ${match.period}`, `has run ${MOST_ADDED_MINUTES} minutes over; give it its end`];
  }
}
