import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { hasResult, hasTeam, isUnderWay, playCounts, winningSide } from '../../../contract';
import { DAY, HOUR, kickoffOf } from '../../time';
import { createStableSelector } from '../createStableSelector';
import { selectMatches } from '../feed';
import { selectCalendar, selectToday } from '../settings';
import { selectMinute } from './shownMatch';

// From any evening, this reaches the night's matches and the next morning's.
const HOURS_AHEAD = 12 * HOUR;
const LONGEST_LATE_START = 3 * HOUR;

const AS_THE_SAME_LIST = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } };

/** The matches that pass `test`, as the same list until one of them changes. */
export const selectorOfMatches = (test) =>
  createSelector([selectMatches], (matches) => matches.filter(test), AS_THE_SAME_LIST);

const selectorOfTeam = weakMapMemoize((teamId) => selectorOfMatches((match) => hasTeam(match, teamId)));

export const selectMatchesOf = (state, teamId) => selectorOfTeam(teamId)(state);

export const selectMatchIdsOf = createSelector([selectMatchesOf], (matches) => matches.map(({ id }) => id));

export const selectResultsOf = createSelector([selectMatchesOf], (matches) => matches.filter(hasResult));

/** Whether a match has a kickoff ahead of it, as a postponed or abandoned one does once it is given a time. */
export const isAhead = (match, now) => !playCounts(match) && kickoffOf(match) >= now;

/** The matches that kick off later today or in the next hours. */
export const selectUpcomingMatches = createSelector(
  [selectMatches, selectCalendar, selectToday, selectMinute],
  (matches, calendar, today, now) =>
    matches.filter((match) => {
      const wait = kickoffOf(match) - now;
      // Finding a local day is slow on a phone, so it is asked last.
      const isSoon = () => wait <= HOURS_AHEAD || calendar.day(match.kickoffUtc) === today;
      return wait <= DAY + HOUR && isAhead(match, now) && isSoon();
    }),
  AS_THE_SAME_LIST,
);

/** Where the tournament is: a match being played, or else the next one, or else the last. */
export function selectCurrentMatch(state) {
  const matches = selectMatches(state);
  const earliest = selectMinute(state) - LONGEST_LATE_START;
  return (
    matches.find((match) => isUnderWay(match) && !match.inDoubt && !match.interruption) ??
    matches.find((match) => isAhead(match, earliest)) ??
    matches.find(({ status }) => status !== 'FINISHED') ??
    matches.at(-1)
  );
}

/** What the bracket's shape and a team's path depend on, which a minute leaves alone. */
export const selectKnockoutLinks = createStableSelector(
  [selectorOfMatches(({ stage }) => stage !== 'GROUP')],
  (matches) =>
    matches.map((match) => {
      const { id, stage, nextMatchId, homeSlot, homeTeamId, awayTeamId } = match;
      const provisionalIds = [match.homeAsItStands, match.awayAsItStands].filter(Boolean);
      const isDecided = Boolean(winningSide(match));
      return { id, stage, nextMatchId, homeSlot, homeTeamId, awayTeamId, provisionalIds, isDecided };
    }),
);
