import { createSelector } from '@reduxjs/toolkit';
import { hasTeam, isUnderWay, winningSide } from '../../../contract';
import {
  createStableSelector,
  isAhead,
  selectCalendar,
  selectMatches,
  selectMinute,
  selectScoresAge,
  selectSettings,
  selectToday,
  selectUpcomingMatches,
  shownMatch,
} from '../../redux';
import { DAY, HOUR } from '../../time';

const SECTIONS = [
  'inPlay',
  'awaiting',
  'later',
  'tomorrow',
  'others',
  'results',
  'favourites',
  'unconfirmed',
  'yesterday',
];
const DATED_SECTIONS = ['favourites', 'unconfirmed'];

// No time zone is further than this from UTC.
const FURTHEST_ZONE = 15 * HOUR;

const dayBefore = (day) => new Date(Date.parse(day) - DAY).toISOString().slice(0, 10);

/** 'today' or 'yesterday' by match id. A resumed match belongs to the day on which it resumed. */
const selectRecentDays = createSelector(
  [selectMatches, selectCalendar, selectToday],
  (matches, calendar, today) => {
    const names = { [today]: 'today', [dayBefore(today)]: 'yesterday' };
    const midnight = Date.parse(today);
    const days = {};
    for (const { id, kickoffUtc, resumedUtc } of matches) {
      const start = Math.max(Date.parse(kickoffUtc), Date.parse(resumedUtc ?? kickoffUtc));
      // Finding a local day is slow on a phone, so it is done only for the few that are near.
      if (Math.abs(start - midnight) < DAY + FURTHEST_ZONE) days[id] = names[calendar.day(start)];
    }
    return days;
  },
);

function sectionOf(match, { status }, day) {
  if (isUnderWay(match)) return status === 'UNCONFIRMED' ? 'unconfirmed' : 'inPlay';
  if (status === 'UNCONFIRMED') return 'unconfirmed';
  if (status === 'AWAITING_KICKOFF') return 'awaiting';
  if (day === 'yesterday') return 'yesterday';
  return { SCHEDULED: 'later', FINISHED: 'results' }[status] ?? 'others';
}

/** The matches under each heading. None is under two. */
const selectSections = createSelector(
  [selectMatches, selectRecentDays, selectUpcomingMatches, selectCalendar, selectMinute, selectScoresAge],
  (matches, days, upcoming, calendar, now, scoresAge) => {
    const sections = Object.fromEntries(SECTIONS.map((heading) => [heading, []]));
    for (const match of matches) {
      const day = days[match.id];
      if (upcoming.includes(match) && day !== 'today') sections.tomorrow.push(match);
      else if (day || isUnderWay(match))
        sections[sectionOf(match, shownMatch(match, now, scoresAge), day)].push(match);
    }
    // Yesterday stays through the morning, and after that until today has a result of its own.
    const isAfternoon = () => calendar.day(now - 12 * HOUR) === calendar.day(now);
    if (sections.results.length > 0 && isAfternoon()) sections.yesterday = [];
    return sections;
  },
);

const rowOf = ({ id }, showsDate) => ({ key: id, id, showsDate });

function sectionItems(heading, matches, favouriteIds) {
  const isFavourite = (match) => favouriteIds.some((teamId) => hasTeam(match, teamId));
  const rows = [...matches]
    .sort((a, b) => isFavourite(b) - isFavourite(a))
    .map((match) => rowOf(match, DATED_SECTIONS.includes(heading)));
  const headed = rows.length > 0 ? [{ key: heading, heading }, ...rows] : [];
  return heading === 'inPlay' ? [...headed, { key: 'poolPrompt' }] : headed;
}

/**
 * The Live list, or undefined before any data. An item is a `{heading}`, a match's `{id}`, the `poolPrompt`,
 * `{championId}` once the final is won or, on a day with no match, `restDay`.
 */
export const selectLiveItems = createStableSelector(
  [
    selectMatches,
    selectSections,
    selectRecentDays,
    selectMinute,
    (state) => selectSettings(state).favouriteTeamIds,
  ],
  (matches, sections, days, now, favouriteIds) => {
    if (matches.length === 0) return undefined;
    const listed = Object.values(sections).flat();
    const final = matches.find((match) => match.stage === 'FINAL' && winningSide(match));
    const top = final ? [{ key: 'champions', championId: final[`${winningSide(final)}TeamId`] }] : [];

    if (sections.inPlay.length + sections.awaiting.length === 0 && !Object.values(days).includes('today')) {
      const next = matches.find((match) => match.status === 'SCHEDULED' && isAhead(match, now));
      const featured = final ?? next;
      top.push({ key: 'restDay', nextKickoff: next?.kickoffUtc });
      if (featured && !listed.includes(featured)) {
        top.push(rowOf(featured, true));
        listed.push(featured);
      }
    }

    const nextMatches = favouriteIds.map((teamId) =>
      matches.find((match) => hasTeam(match, teamId) && isAhead(match, now)),
    );
    const favourites = matches.filter((match) => nextMatches.includes(match) && !listed.includes(match));
    const all = { ...sections, favourites };
    return [...top, ...SECTIONS.flatMap((heading) => sectionItems(heading, all[heading], favouriteIds))];
  },
);
