// A match as it will be once the entries that wait for the desk are saved, so that the editor can go on.
import { endOfPeriod, isGoal, PERIOD_ENDS, PERIODS } from '../../../contract/football.js';
import { nextStep } from '../../view/steps.js';
import { sideCredited } from '../players.js';

const STATUS_AFTER = {
  start: 'LIVE',
  end: 'HALFTIME',
  suspend: 'SUSPENDED',
  abandon: 'ABANDONED',
  finish: 'FINISHED',
};

function minutesAfter({ do: step, period, at }, now) {
  const to = endOfPeriod(period) ?? PERIOD_ENDS.at(-1);
  if (step === 'end') return { play: `${to}`, change: `${Math.min(to + 1, PERIOD_ENDS.at(-1))}` };
  const from = PERIOD_ENDS[PERIODS.indexOf(period) - 1] ?? 0;
  const minute = `${Math.min(to, from + Math.floor((now - at) / 60_000) + 1)}`;
  return { play: minute, change: minute };
}

function withItem(match, { request, list, value }) {
  const id = `${match.id}-${request}`;
  if (match[list].some((item) => item.id === id)) return match;
  const field = `${sideCredited(match, value)}Score`;
  return { ...match, [list]: [...match[list], { id, value }], [field]: match[field] + Number(isGoal(value)) };
}

export function expectedAfter(confirmed, entries, now) {
  if (entries.length === 0) return confirmed;
  const ends = [
    ...confirmed.marks.filter(({ kind }) => kind === 'end'),
    ...entries.filter((entry) => entry.do === 'end'),
  ];

  function withEntry(match, entry) {
    if (entry.do === 'add') return withItem(match, entry);
    if (entry.do === 'resume')
      return { ...match, status: ends.some(({ period }) => period === match.period) ? 'HALFTIME' : 'LIVE' };
    const status = STATUS_AFTER[entry.do] ?? match.status;
    if (!entry.period) return { ...match, status };
    const [homeScore, awayScore] = [match.homeScore ?? 0, match.awayScore ?? 0];
    return {
      ...match,
      status,
      homeScore,
      awayScore,
      period: entry.period,
      entryMinutes: minutesAfter(entry, now),
    };
  }

  const match = entries.reduce(withEntry, confirmed);
  const lacksWinner = confirmed.lacksWinner && match.homeScore === match.awayScore;
  return { ...match, lacksWinner, next: nextStep(match) };
}
