// Every change to a prediction goes through `commit`, and the lock is checked inside it.
import { shallowEqual } from 'react-redux';
import { byPickKey, decodeStored, encodeStored, isUpToDate, PoolError, settle } from '../../pool';
import { tickClock } from '../clock';
import { selectHeardMatch, selectMatch } from '../feed';
import { noticeRaised } from '../notice';
import { guardedKey } from './guardedKey';
import { keptMatchesOf, selectLockReason } from './poolSelectors';
import { predictionsStored, predictionsUnreadable } from './predictionsSlice';

export const predictionsKey = guardedKey('predictions', {
  subject: 'storage',
  decode: decodeStored,
  encode: encodeStored,
});

/** Entries settled by the newest that is known of their matches. All those of one match share one copy of it. */
export function resettled(state, entries, kept = keptMatchesOf(entries)) {
  const matchOf = (id) => selectHeardMatch(state, id) ?? kept[id] ?? selectMatch(state, id);
  const settled = entries.map((entry) => {
    const match = matchOf(entry.matchId);
    return entry.match && isUpToDate(entry, match) ? entry : settle(entry, match);
  });
  return [...byPickKey(settled).values()];
}

/**
 * Runs `change(entries, {now, matchOf, lockOf})` on a Map of the stored predictions by `pickKey`, one change
 * at a time. The store hears of it only once it is written. Resolves to what `change` returned.
 */
export const commit =
  (change) =>
  (dispatch, getState, { predictionWrites }) =>
    predictionWrites(async () => {
      let result;
      try {
        const predictions = await predictionsKey.update((stored) => {
          const entries = byPickKey(resettled(getState(), stored));
          const kept = keptMatchesOf(stored);
          const now = dispatch(tickClock());
          result = change(entries, {
            now,
            matchOf: (id) => selectMatch(getState(), id) ?? kept[id],
            lockOf: (id) => selectLockReason(getState(), id, now, kept),
          });
          const after = resettled(getState(), [...entries.values()], kept);
          return shallowEqual(after, stored) ? stored : after;
        });
        dispatch(predictionsStored(resettled(getState(), predictions)));
        return result;
      } catch (error) {
        if (predictionsKey.isReadProblem(error)) dispatch(predictionsUnreadable(error.reason));
        throw error;
      }
    });

/** Runs a thunk and tells the fan why if the pool refuses. Resolves to the thunk's result, or to false. */
export const explainingRefusal = (thunk) => async (dispatch) => {
  try {
    return await dispatch(thunk);
  } catch (error) {
    if (!(error instanceof PoolError)) throw error;
    dispatch(noticeRaised(`pool.refusal.${error.reason}`, { values: error.details }));
    return false;
  }
};
