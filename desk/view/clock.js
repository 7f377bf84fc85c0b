// Where a match's clock stands, and what can come next.
import { PERIODS } from '../../contract/index.js';
import { isShootoutDecided } from '../../server/tournament/shootout.js';
import { hasBegun } from '../page/states.js';

export const stampOf = (instant) => new Date(instant).toISOString().replace(/\.\d+/, '');

export const minuteText = ({ minute, addedMinute }) =>
  addedMinute ? `${minute}+${addedMinute}` : `${minute}`;

/** The period in play, or the last one played, with its minutes. A file kept by hand may give only a minute. */
export function periodOf({ state, period, minute, periods, stamps }) {
  if (state === 'FINISHED') return periods.at(-1);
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

function isDecided(match, period) {
  const isLevel = match.homeScore === match.awayScore;
  if (period === 'SECOND_HALF') return match.stage === 'GROUP' || !isLevel;
  return period === 'PENALTIES' ? isShootoutDecided(match.shootout) : period === 'EXTRA_SECOND' && !isLevel;
}

/** The one entry that the clock's button makes now, if there is one. */
export function nextStep(match) {
  const { state } = match;
  if (!match.homeTeamId || !match.awayTeamId || state === 'FINISHED') return undefined;
  if (!hasBegun(match)) return { do: 'start', period: PERIODS[0] };
  if (match.interruption) return { do: 'resume' };
  const { name } = periodOf(match);
  if (isDecided(match, name)) return { do: 'finish' };
  if (name === 'PENALTIES') return undefined;
  return state === 'LIVE'
    ? { do: 'end', period: name }
    : { do: 'start', period: PERIODS[PERIODS.indexOf(name) + 1] };
}

/** The minute of an entry made now, if the file tells. A change made in a break belongs to the first minute after it. */
export function entryMinutes(match) {
  const { to = 120 } = periodOf(match);
  const last = match.state === 'LIVE' && match.period !== 'PENALTIES' ? undefined : `${to}`;
  const play = match.minute == null ? last : minuteText(match);
  const isBreak = match.state === 'HALFTIME' && to < 120 && nextStep(match)?.do === 'start';
  return { play, change: isBreak ? `${to + 1}` : play };
}
