// Two statuses exist only on screen: UNCONFIRMED, when the feed doubts a match or the phone's copy is too old
// to trust, and AWAITING_KICKOFF, when its time has passed and the feed says that it has not begun.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { isUnderWay } from '../../../contract';
import { paths } from '../../feed';
import { HOUR, kickoffOf, MINUTE } from '../../time';
import { selectNow } from '../clock';
import { selectMatch, selectUpdatedAt } from '../feed';

const LONGEST_MATCH = 3 * HOUR;
const TWO_MISSED_POLLS = 10 * MINUTE;

const wholeMinutes = (span) => span - (span % MINUTE);

// In whole minutes, so that what depends on them is not worked out again at every answer.
export const selectMinute = (state) => wholeMinutes(selectNow(state));
export const selectScoresAge = (state) =>
  wholeMinutes(Math.max(0, selectNow(state) - (selectUpdatedAt(state, paths.matches) ?? Infinity)));

const withStatus = weakMapMemoize((match, status) => ({ ...match, status, interruption: undefined }));

export function shownMatch(match, now, scoresAge) {
  if (isUnderWay(match)) {
    // A suspension may rightly last until the next day.
    const isOutdated = scoresAge > LONGEST_MATCH && !match.interruption;
    return match.inDoubt || isOutdated ? withStatus(match, 'UNCONFIRMED') : match;
  }
  if (match.status !== 'SCHEDULED' || now <= kickoffOf(match)) return match;
  return withStatus(match, scoresAge > TWO_MISSED_POLLS ? 'UNCONFIRMED' : 'AWAITING_KICKOFF');
}

export function selectShownMatch(state, id) {
  const match = selectMatch(state, id);
  return match && shownMatch(match, selectMinute(state), selectScoresAge(state));
}
