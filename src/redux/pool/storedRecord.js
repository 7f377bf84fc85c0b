import { PoolError } from '../../pool';
import { tickClock } from '../clock';
import { noticeRaised } from '../notice';
import { selectLockReason, selectPoolMatch } from './poolSelectors';

/** What the pool's rules need to know: `{now, matchOf(id), lockOf(id)}`, by the clock and not by its last tick. */
export const readContext = () => (dispatch, getState) => {
  const now = dispatch(tickClock());
  const state = getState();
  return {
    now,
    matchOf: (id) => selectPoolMatch(state, id),
    lockOf: (id) => selectLockReason(state, id, now),
  };
};

/**
 * The thunks that read and change a `guardedKey`: the predictions, or the family. They run one at a time, and each
 * resolves to the value. The store hears of a change only once it is written.
 *   loaded(value), unreadable(reason)  the slice's actions
 *   refreshed(value, state)            brings a value up to date with the feed
 */
export function storedRecord(key, { loaded, unreadable, refreshed = (value) => value }) {
  const inTurn =
    (task) =>
    (dispatch, getState, { predictionWrites }) =>
      predictionWrites(async () => {
        function show(stored) {
          const value = refreshed(stored, getState());
          dispatch(loaded(value));
          return value;
        }
        try {
          return show(await task({ show, dispatch, getState }));
        } catch (error) {
          if (key.isReadProblem(error)) dispatch(unreadable(error.reason));
          throw error;
        }
      });

  return {
    read: () => inTurn(key.read),

    /** `change(value, context)` gives the new value, or throws a PoolError, as it does if a match has locked. */
    update: (change) =>
      inTurn(({ show, dispatch, getState }) =>
        key.update((stored) => {
          // What was just read may lock a match that the store still has open.
          const value = show(stored);
          return refreshed(change(value, dispatch(readContext())), getState());
        }),
      ),

    startAfresh: () =>
      explainingRefusal(async (dispatch) => {
        await dispatch(inTurn(key.startAfresh));
        dispatch(noticeRaised('pool.startedAfresh'));
      }),
  };
}

/** Runs a thunk and tells the fan why if the pool refuses. Resolves to the thunk's result or true, or else to false. */
export const explainingRefusal = (thunk) => async (dispatch) => {
  try {
    return (await dispatch(thunk)) ?? true;
  } catch (error) {
    if (!(error instanceof PoolError)) throw error;
    dispatch(noticeRaised(`pool.refusal.${error.reason}`, { values: error.details }));
    return false;
  }
};
