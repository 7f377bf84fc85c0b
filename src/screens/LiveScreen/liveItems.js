import { isInPlay, winningSide } from '../../../contract';
import { isDueToStart } from '../../feed';
import { isUpcoming } from '../../pool';
import { createStableSelector } from '../../redux';
import { selectNow } from '../../redux/clock';
import { selectMatches } from '../../redux/feed';
import { selectCalendar } from '../../redux/settings';
import { HOUR, kickoffOf } from '../../time';

// A match that ends after midnight should not vanish with its final whistle.
const RESULT_LINGERS = 4 * HOUR;

const rows = (matches, showsDate) => matches.map(({ id }) => ({ key: id, id, showsDate }));

const section = (heading, matches) =>
  matches.length > 0 ? [{ key: heading, heading }, ...rows(matches)] : [];

function restDay(matches, now) {
  const next = matches.find((match) => isUpcoming(match, now) && !match.awaitingNewTime);
  const final = matches.find((match) => match.stage === 'FINAL' && winningSide(match));
  const championId = final?.[`${winningSide(final)}TeamId`];
  const shown = final ?? next;
  return [{ key: 'restDay', championId, nextKickoff: next?.kickoffUtc }, ...rows(shown ? [shown] : [], true)];
}

/** The Live list: headings, matches and, on a day with no match, one `restDay` item. Undefined before any data. */
export const selectLiveItems = createStableSelector(
  [selectMatches, selectCalendar, selectNow],
  (matches, calendar, now) => {
    if (matches.length === 0) return undefined;
    const today = calendar.day(now);
    const near = matches.filter((match) => Math.abs(kickoffOf(match) - now) < 26 * HOUR && !isInPlay(match));
    const isToday = (match) => calendar.day(match.kickoffUtc) === today;
    const isRecent = (match) => now - kickoffOf(match) < RESULT_LINGERS;
    const items = [
      ...section('inPlay', matches.filter(isInPlay)),
      ...section(
        'later',
        near.filter((match) => match.status !== 'FINISHED' && (isToday(match) || isDueToStart(match, now))),
      ),
      ...section(
        'results',
        near.filter((match) => match.status === 'FINISHED' && (isToday(match) || isRecent(match))),
      ),
    ];
    return items.length > 0 ? items : restDay(matches, now);
  },
);
