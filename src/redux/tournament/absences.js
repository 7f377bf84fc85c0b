import { createSelector } from '@reduxjs/toolkit';
import { hasTeam, playCounts } from '../../../contract';
import { paths } from '../../feed';
import { kickoffOf } from '../../time';
import { createStableSelector } from '../createStableSelector';
import { selectAnswer, selectMatches, selectMatchesById } from '../feed';

/**
 * The absences that still hold, or undefined before any have arrived. Each has `returnsAt`, the kickoff of the
 * match that the player is expected back for. One who is OUT and will miss no more matches has the status BACK.
 */
export const selectAbsences = createStableSelector(
  [(state) => selectAnswer(state, paths.availability), selectMatches, selectMatchesById],
  (absences, matches, matchesById) =>
    absences?.flatMap((absence) => {
      const returnMatch = matchesById[absence.expectedReturnMatchId];
      if (!returnMatch) return absence;
      // The phone may see that match begin before it hears that the absence is over.
      if (playCounts(returnMatch)) return [];
      const returnsAt = kickoffOf(returnMatch);
      const next = matches.find((match) => hasTeam(match, absence.teamId) && match.status !== 'FINISHED');
      const isBack = absence.status === 'OUT' && next && returnsAt <= kickoffOf(next);
      return { ...absence, returnsAt, status: isBack ? 'BACK' : absence.status };
    }),
);

export const selectAbsence = (state, playerId) =>
  selectAbsences(state)?.find((absence) => absence.playerId === playerId);

/** The players who will miss a match, or may. */
export const selectAbsencesFrom = createSelector(
  [selectAbsences, (state, match) => match],
  (absences, match) =>
    absences?.filter(({ teamId, status, returnsAt = Infinity }) => {
      const wait = returnsAt - kickoffOf(match);
      return hasTeam(match, teamId) && (wait > 0 || (wait === 0 && status === 'DOUBTFUL'));
    }),
);
