import { createSelector } from '@reduxjs/toolkit';
import { hasTeam, isInPlay, winningSide } from '../../../contract';
import { isDueToStart } from '../../feed';
import { selectNow } from '../../redux/clock';
import { createStableSelector } from '../../redux/createStableSelector';
import { selectMatches } from '../../redux/feed';
import { selectCalendar, selectSettings, selectToday } from '../../redux/settings';
import { isOverdue, selectMovedAt } from '../../redux/tournament';
import { DAY, HOUR, kickoffOf, MINUTE } from '../../time';

const SECTIONS = ['inPlay', 'later', 'others', 'results', 'unconfirmed', 'yesterday'];

const dayBefore = (day) => new Date(Date.parse(day) - DAY).toISOString().slice(0, 10);

// The clock is read at every answer, and nothing here changes within a minute.
const selectMinute = (state) => selectNow(state) - (selectNow(state) % MINUTE);

/** `{match, day}` for the few matches that can be listed, where `day` is 'today', 'yesterday' or neither. */
const selectNearMatches = createSelector(
  [selectMatches, selectCalendar, selectToday],
  (matches, calendar, today) => {
    const days = { [today]: 'today', [dayBefore(today)]: 'yesterday' };
    const midnight = Date.parse(today);
    return matches
      .filter((match) => isInPlay(match) || Math.abs(kickoffOf(match) - midnight) < DAY + 15 * HOUR)
      .map((match) => ({ match, day: days[calendar.day(match.kickoffUtc)] }));
  },
);

function sectionOf({ match, day }, now, movedAt) {
  if (isInPlay(match)) return isOverdue(match, now, movedAt) ? 'unconfirmed' : 'inPlay';
  if (match.status === 'SCHEDULED') return day === 'today' || isDueToStart(match, now) ? 'later' : null;
  if (day === 'today') return match.status === 'FINISHED' ? 'results' : 'others';
  return day;
}

const rowOf = ({ id }, showsDate) => ({ key: id, id, showsDate });

function sectionItems(heading, matches, favouriteIds) {
  const isFavourite = (match) => favouriteIds.some((teamId) => hasTeam(match, teamId));
  const ordered = [...matches].sort((a, b) => isFavourite(b) - isFavourite(a));
  const rows = ordered.map((match) => rowOf(match, heading === 'unconfirmed'));
  const prompt = heading === 'later' ? [{ key: 'poolPrompt' }] : [];
  return rows.length > 0 ? [{ key: heading, heading }, ...prompt, ...rows] : [];
}

function restDayItems(matches, final, now) {
  const next = matches.find((match) => match.status === 'SCHEDULED' && kickoffOf(match) > now);
  const shown = final ?? next;
  return [{ key: 'restDay', nextKickoff: next?.kickoffUtc }, ...(shown ? [rowOf(shown, true)] : [])];
}

/**
 * The Live list: `{heading}`, `{id}` for a match, `poolPrompt`, `{championId}` once there are champions and, on a day with no
 * match, `restDay`. Undefined before any data.
 */
export const selectLiveItems = createStableSelector(
  [
    selectMatches,
    selectNearMatches,
    selectCalendar,
    selectMinute,
    (state) => selectSettings(state).favouriteTeamIds,
    selectMovedAt,
  ],
  (matches, near, calendar, now, favouriteIds, movedAt) => {
    if (matches.length === 0) return undefined;
    const sections = Object.fromEntries(SECTIONS.map((heading) => [heading, []]));
    for (const entry of near) sections[sectionOf(entry, now, movedAt)]?.push(entry.match);

    // Yesterday stays through the morning, and after that until today has a result of its own.
    const isAfternoon = () => calendar.day(now - 12 * HOUR) === calendar.day(now);
    if (sections.results.length > 0 && isAfternoon()) sections.yesterday = [];

    const final = matches.find((match) => match.stage === 'FINAL' && winningSide(match));
    const championId = final?.[`${winningSide(final)}TeamId`];
    const isRestDay = ['inPlay', 'later', 'results', 'others'].every((name) => sections[name].length === 0);
    const listed = SECTIONS.flatMap((heading) => sectionItems(heading, sections[heading], favouriteIds));
    const isListed = ({ key }) => listed.some((item) => item.key === key);
    return [
      ...(championId ? [{ key: 'champions', championId }] : []),
      ...(isRestDay ? restDayItems(matches, final, now).filter((item) => !isListed(item)) : []),
      ...listed,
    ];
  },
);
