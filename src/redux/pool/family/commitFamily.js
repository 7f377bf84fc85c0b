import { isTooLate } from '../../../pool';
import { decodeFamily, encodeFamily } from '../../../pool/family';
import { tickClock } from '../../clock';
import { selectMatches, selectTeamsById } from '../../feed';
import { familyStored, familyUnreadable } from '../familySlice';
import { guardedKey } from '../guardedKey';
import { selectLockReason, selectPoolMatch } from '../poolSelectors';

export const familyKey = guardedKey('family', {
  subject: 'family',
  decode: decodeFamily,
  encode: encodeFamily,
});

function worldAt(state, now) {
  const playing = selectMatches(state).flatMap((match) => [match.homeTeamId, match.awayTeamId]);
  const teamIds = new Set([...playing, ...Object.keys(selectTeamsById(state))]);
  return {
    now,
    matchOf: (id) => selectPoolMatch(state, id),
    hasStarted: (id) => isTooLate(selectLockReason(state, id, now)),
    isTeam: (id) => teamIds.has(id),
  };
}

/**
 * As `commit` is for predictions, and in the same queue. `change(family, world)` gives an object, whose `family`
 * is stored if it has one. Resolves to that object.
 */
export const commitFamily =
  (change) =>
  (dispatch, getState, { predictionWrites }) =>
    predictionWrites(async () => {
      let result;
      try {
        const family = await familyKey.update((stored) => {
          const now = dispatch(tickClock());
          result = change(stored, worldAt(getState(), now));
          return result.family ?? stored;
        });
        dispatch(familyStored(family));
        return result;
      } catch (error) {
        if (familyKey.isReadProblem(error)) dispatch(familyUnreadable(error.reason));
        throw error;
      }
    });
