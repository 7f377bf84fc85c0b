import { createSelector } from '@reduxjs/toolkit';
import { hasTeam, isInPlay } from '../../../contract';
import { paths } from '../../feed';
import { kickoffOf } from '../../time';
import { createStableSelector } from '../createStableSelector';
import { selectAnswer, selectMatchesById } from '../feed';

const isUnderWayOrOver = (match) => match && (isInPlay(match) || match.status === 'FINISHED');

/**
 * The absences that still hold, or undefined before any have arrived. The phone may know of a return match's
 * kickoff before it hears that the absence is over. Each has `returnsAt`, that kickoff, if there is one.
 */
export const selectAbsences = createStableSelector(
  [(state) => selectAnswer(state, paths.availability), selectMatchesById],
  (absences, matchesById) =>
    absences?.flatMap((absence) => {
      const match = matchesById[absence.expectedReturnMatchId];
      return isUnderWayOrOver(match) ? [] : { ...absence, returnsAt: match && kickoffOf(match) };
    }),
);

export const selectAbsence = (state, playerId) =>
  selectAbsences(state)?.find((absence) => absence.playerId === playerId);

/** Those who miss a match to come, or may: not those who are expected back by then. */
export const selectAbsencesFrom = createSelector(
  [selectAbsences, (state, match) => match],
  (absences, match) =>
    absences?.filter(({ teamId, status, returnsAt = Infinity }) => {
      const wait = returnsAt - kickoffOf(match);
      return hasTeam(match, teamId) && (wait > 0 || (wait === 0 && status === 'DOUBTFUL'));
    }),
);
