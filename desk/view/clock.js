// Where a match's clock stands, and what can come next.
import { hasBegun, minuteText, PERIOD_ENDS, PERIODS, stateOf } from '../../contract/index.js';
import { isShootoutDecided } from '../../server/tournament/index.js';
import { nextStep } from './steps.js';

const LAST_MINUTE = PERIOD_ENDS.at(-1);

/** The period in play, or the last one played, with its minutes. A file kept by hand may give only a minute. */
export function periodOf({ status, period, minute, periods, stamps }) {
  if (status === 'FINISHED') return periods.at(-1);
  return (
    periods.find(({ name }) => name === period) ??
    periods.find(({ to }) => minute <= to) ??
    periods.findLast(({ name }) => stamps[name]) ??
    periods[0]
  );
}

/** Each start and end that the file has a time for, in order, with its `path` in the file. */
export function marksOf(match) {
  const marks = [
    ...PERIODS.flatMap((period) =>
      ['start', 'end'].map((kind) => ({
        kind,
        period,
        at: match.stamps[period]?.[kind],
        path: ['periods', period, kind],
      })),
    ),
    ...match.suspensions.flatMap(({ start, end, entry }) => [
      { kind: 'suspend', at: start, path: ['suspensions', entry, 'start'] },
      { kind: 'resume', at: end, path: ['suspensions', entry, 'end'] },
    ]),
  ];
  return marks.filter(({ at }) => at !== undefined).sort((a, b) => a.at - b.at);
}

/** The fields that `nextStep` needs beside the match's own. */
export const progressOf = (match) => ({
  status: stateOf(match),
  period: hasBegun(match) ? periodOf(match).name : undefined,
  isShootoutOver: isShootoutDecided(match.shootout),
});

export const nextStepOf = (match) => nextStep({ ...match, ...progressOf(match) });

/** A lead in a shoot-out wins nothing until the other side cannot catch up. */
export function lacksWinner(match) {
  if (match.stage === 'GROUP' || match.homeScore !== match.awayScore) return false;
  return match.shootout.length > 0 ? !isShootoutDecided(match.shootout) : match.homePens === match.awayPens;
}

/** The minute of an entry made now, if the file tells. A change made in a break belongs to the first minute after it. */
export function entryMinutes(match) {
  const { to = LAST_MINUTE } = periodOf(match);
  const last = match.status === 'LIVE' && match.period !== 'PENALTIES' ? undefined : `${to}`;
  const play = match.minute == null ? last : minuteText(match);
  const isBreak = stateOf(match) === 'HALFTIME' && to < LAST_MINUTE && nextStepOf(match)?.do === 'start';
  return { play, change: isBreak ? `${to + 1}` : play };
}
