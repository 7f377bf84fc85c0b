// Where a match stands at a moment: its status as served, its period and its minute.
import { instantAfter, mostMinutesOf, scoreboardMinute } from './periods.js';

const INTERRUPTED = {
  SUSPENDED: { status: 'HALFTIME', interruption: 'SUSPENDED' },
  ABANDONED: { status: 'POSTPONED', interruption: 'ABANDONED' },
};

export const isUnderWay = ({ status }) => ['LIVE', 'HALFTIME', 'SUSPENDED'].includes(status);

function minuteOf(period, { last, stoppedAt = Infinity }, moment) {
  const hasPassed = (instant) => instant <= stoppedAt && moment.hasReached(instant);
  let nth = 1;
  while (nth < last && hasPassed(instantAfter(period, nth))) nth += 1;
  return scoreboardMinute(period, nth);
}

function phaseUnderWay(match, moment) {
  const { stamps, suspensions, periods, shootout } = match;
  const hasCome = (instant) => instant !== undefined && moment.hasReached(instant);
  const begun = periods.filter(({ name }) => hasCome(stamps[name]?.start));

  // A suspension that nobody ended is over once another period begins.
  const isLeftBehind = ({ start, end }) => end === undefined && start < begun.at(-1)?.start;
  const stoppage = suspensions.find((one) => hasCome(one.start) && !hasCome(one.end) && !isLeftBehind(one));
  const stated = INTERRUPTED[stoppage ? 'SUSPENDED' : match.status] ?? { status: match.status };
  if (match.minute !== undefined) return stated;

  const name = match.period ?? (shootout.length > 0 ? 'PENALTIES' : begun.at(-1)?.name);
  const period = begun.find((candidate) => candidate.name === name);
  if (!period?.to) return { ...stated, period: name };

  const { end } = stamps[name];
  if (hasCome(end)) {
    const status = match.period ? stated.status : 'HALFTIME';
    return { ...stated, status, period: name, ...scoreboardMinute(period, period.length) };
  }
  // Play has stopped and the file does not say when, so any minute would be a guess.
  if (match.status !== 'LIVE' && !stoppage) return { ...stated, period: name };
  const last = end === undefined ? mostMinutesOf(period) : period.length;
  return { ...stated, period: name, ...minuteOf(period, { last, stoppedAt: stoppage?.start }, moment) };
}

/** The fields that replace the file's own. A minute or a period that the file states stays. */
export const phaseOf = (match, moment) =>
  isUnderWay(match) ? phaseUnderWay(match, moment) : (INTERRUPTED[match.status] ?? {});
