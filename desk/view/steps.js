// What the clock's button does next. The page loads this file too, to go on while the desk is out of reach.
import { hasBegun, INTERRUPTIONS, PERIODS } from '../../contract/football.js';

function isDecided({ stage, homeScore, awayScore, period, isShootoutOver }) {
  const isLevel = homeScore === awayScore;
  if (period === 'SECOND_HALF') return stage === 'GROUP' || !isLevel;
  return period === 'PENALTIES' ? isShootoutOver : period === 'EXTRA_SECOND' && !isLevel;
}

/** The entry that the button makes, if there is one. `status` is the match's state, as a file would give it. */
export function nextStep(match) {
  const { status, period } = match;
  if (!match.homeTeamId || !match.awayTeamId || status === 'FINISHED') return undefined;
  if (!hasBegun(match)) return { do: 'start', period: PERIODS[0] };
  if (INTERRUPTIONS.includes(status)) return { do: 'resume' };
  if (isDecided(match)) return { do: 'finish' };
  if (period === 'PENALTIES') return undefined;
  return status === 'LIVE'
    ? { do: 'end', period }
    : { do: 'start', period: PERIODS[PERIODS.indexOf(period) + 1] };
}
