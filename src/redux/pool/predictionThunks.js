// Every change to a prediction goes through `commit`, and the lock is checked inside it.
import { entrySchema, isSameScore, PoolError, settle, step } from '../../pool';
import { sameJson } from '../../sameJson';
import { tickClock } from '../clock';
import { selectHeardMatch } from '../feed';
import { noticeRaised } from '../notice';
import { draftChanged, draftDropped, draftsCleared, selectDraft } from './draftsSlice';
import { selectLockReason, selectPoolMatch } from './poolSelectors';
import {
  predictionsSettled,
  predictionsStored,
  predictionsUnreadable,
  selectPrediction,
  selectPredictions,
} from './predictionsSlice';
import { setAsideDamaged, updateStored } from './predictionsStorage';

const READ_PROBLEMS = ['storageUnreadable', 'storageDamaged', 'storageNewer'];

const resettled = (state, predictions) =>
  predictions.map((prediction) =>
    settle(prediction, selectHeardMatch(state, prediction.matchId) ?? prediction.match),
  );

/**
 * Runs `change(byMatchId, {state, now})` on a Map of the stored predictions, one change at a time.
 * The store hears of it only once it is written. Resolves to what `change` returned.
 */
export const commit =
  (change) =>
  (dispatch, getState, { predictionWrites }) =>
    predictionWrites(async () => {
      let result;
      try {
        const predictions = await updateStored((stored) => {
          const byMatchId = new Map(stored.map((prediction) => [prediction.matchId, prediction]));
          const now = dispatch(tickClock());
          result = change(byMatchId, { state: getState(), now });
          return resettled(getState(), [...byMatchId.values()]);
        });
        dispatch(predictionsStored(resettled(getState(), predictions)));
        return result;
      } catch (error) {
        if (READ_PROBLEMS.includes(error.reason)) dispatch(predictionsUnreadable(error.reason));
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

function requireOpen(matchId, predictions, { state, now }) {
  const reason = selectLockReason(state, matchId, now, predictions.get(matchId));
  if (reason) throw new PoolError(reason);
}

/** Brings the store and the stored copy up to date with each other and with the feed. */
export const loadPredictions = () =>
  explainingRefusal(async (dispatch) => {
    await dispatch(commit(() => {}));
    return true;
  });

/** Follows the feed. The points show even if they cannot be written: any later commit writes them. */
export const settlePredictions = () => async (dispatch, getState) => {
  const before = selectPredictions(getState());
  const changed = resettled(getState(), before).filter((next, index) => !sameJson(next, before[index]));
  if (changed.length === 0) return;
  dispatch(predictionsSettled(changed));
  await dispatch(commit(() => {})).catch(() => {});
};

export const stepDraft = (matchId, side, change) => (dispatch, getState) => {
  const saved = selectPrediction(getState(), matchId);
  const score = step(selectDraft(getState(), matchId) ?? saved, side, change);
  dispatch(isSameScore(score, saved) ? draftDropped(matchId) : draftChanged({ matchId, score }));
};

/** Saves the drafts of these matches, all or none. Resolves to whether they are written. */
export const saveDrafts = (matchIds) =>
  explainingRefusal(async (dispatch, getState) => {
    const drafts = matchIds
      .map((matchId) => ({ matchId, ...selectDraft(getState(), matchId) }))
      .filter(({ home }) => home !== undefined);
    if (drafts.length === 0) return false;

    await dispatch(
      commit((predictions, moment) => {
        const updatedAt = new Date(moment.now).toISOString();
        for (const draft of drafts) {
          requireOpen(draft.matchId, predictions, moment);
          const createdAt = predictions.get(draft.matchId)?.createdAt ?? updatedAt;
          const entry = entrySchema.parse({ ...draft, createdAt, updatedAt });
          predictions.set(draft.matchId, settle(entry, selectPoolMatch(moment.state, draft.matchId)));
        }
      }),
    );
    for (const draft of drafts) {
      // A tap made during the write is a new draft.
      if (isSameScore(selectDraft(getState(), draft.matchId), draft)) dispatch(draftDropped(draft.matchId));
    }
    dispatch(noticeRaised('pool.savedNotice', { values: { count: drafts.length } }));
    return true;
  });

export const deletePrediction = (matchId) =>
  explainingRefusal(async (dispatch) => {
    const undo = await dispatch(
      commit((predictions, moment) => {
        requireOpen(matchId, predictions, moment);
        const deleted = predictions.get(matchId);
        predictions.delete(matchId);
        return deleted;
      }),
    );
    dispatch(draftDropped(matchId));
    if (undo) dispatch(noticeRaised('pool.deleted', { undo }));
    return true;
  });

export const restorePrediction = (prediction) =>
  explainingRefusal(async (dispatch) => {
    await dispatch(
      commit((predictions, moment) => {
        requireOpen(prediction.matchId, predictions, moment);
        if (!predictions.has(prediction.matchId)) predictions.set(prediction.matchId, prediction);
      }),
    );
    dispatch(noticeRaised('pool.restored'));
    return true;
  });

export const clearPredictions = () =>
  explainingRefusal(async (dispatch) => {
    await dispatch(commit((predictions) => predictions.clear()));
    dispatch(draftsCleared());
    dispatch(noticeRaised('pool.cleared'));
    return true;
  });

export const startPredictionsAfresh = () =>
  explainingRefusal(async (dispatch, getState, { predictionWrites }) => {
    await predictionWrites(setAsideDamaged);
    return dispatch(loadPredictions());
  });
