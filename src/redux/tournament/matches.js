import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { hasResult, hasTeam } from '../../../contract';
import { selectNow } from '../clock';
import { createStableSelector } from '../createStableSelector';
import { selectMatch, selectMatches } from '../feed';
import { isOverdue, selectMovedAt } from './overdue';

const unconfirmed = weakMapMemoize((match) => ({ ...match, status: 'UNCONFIRMED' }));

/** A match as the screens show it: one that is overdue has the status UNCONFIRMED. */
export function selectShownMatch(state, id) {
  const match = selectMatch(state, id);
  return match && isOverdue(match, selectNow(state), selectMovedAt(state)) ? unconfirmed(match) : match;
}

/** The matches that pass `test`, as the same list until one of them changes. */
export const selectorOfMatches = (test) =>
  createSelector([selectMatches], (matches) => matches.filter(test), {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  });

const selectorOfTeam = weakMapMemoize((teamId) => selectorOfMatches((match) => hasTeam(match, teamId)));

export const selectMatchesOf = (state, teamId) => selectorOfTeam(teamId)(state);

export const selectMatchIdsOf = createSelector([selectMatchesOf], (matches) => matches.map(({ id }) => id));

export const selectResultsOf = createSelector([selectMatchesOf], (matches) => matches.filter(hasResult));

/** What the bracket's shape depends on, which a goal or a minute leaves alone. */
export const selectKnockoutLinks = createStableSelector(
  [selectorOfMatches(({ stage }) => stage !== 'GROUP')],
  (matches) =>
    matches.map(({ id, stage, nextMatchId, homeSlot, homeTeamId, awayTeamId }) => ({
      id,
      stage,
      nextMatchId,
      homeSlot,
      homeTeamId,
      awayTeamId,
    })),
);
