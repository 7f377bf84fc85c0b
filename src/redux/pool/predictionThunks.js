import { shallowEqual } from 'react-redux';
import { isInPlay } from '../../../contract';
import { pickLine } from '../../i18n/poolWording';
import { facing, isDraft, isSamePick, isSetAside, pickKey, PoolError, teamsOf } from '../../pool';
import { SECOND } from '../../time';
import { noticeRaised } from '../notice';
import { selectWording } from '../settings';
import { commit, explainingRefusal, predictionsKey, resettled } from './commit';
import { draftDropped, draftsCleared, selectDraft } from './draftsSlice';
import { predictionsSettled, selectPredictionByKey, selectPredictions } from './predictionsSlice';

/** The match, if it still takes predictions. */
function requireOpen(matchId, { lockOf, matchOf }) {
  const reason = lockOf(matchId);
  if (reason) throw new PoolError(reason);
  return matchOf(matchId);
}

/** Brings the store and the stored copy up to date with each other and with the feed. */
export const loadPredictions = () =>
  explainingRefusal(async (dispatch) => {
    await dispatch(commit(() => {}));
    return true;
  });

/** Follows the feed. The points show even if they cannot be written: any later commit writes them. */
export const settlePredictions = () => async (dispatch, getState) => {
  const state = getState();
  const before = selectPredictions(state);
  const after = resettled(state, before);
  if (shallowEqual(before, after)) return;
  dispatch(predictionsSettled(after));

  const stood = (prediction) => !isSetAside(selectPredictionByKey(state, pickKey(prediction)));
  const fallen = after.filter(isSetAside).filter(stood);
  if (fallen.length > 0) {
    const values = { count: fallen.length, pick: pickLine(fallen[0], selectWording(state)) };
    dispatch(noticeRaised('pool.setAsideNotice', { values }));
  }
  // A goal changes no lock and no settled point, so it is drawn before it is written.
  const isOnlyGoals = after.every(
    (next, index) => next === before[index] || [next, before[index]].every(({ match }) => isInPlay(match)),
  );
  if (isOnlyGoals && fallen.length === 0) await new Promise((resolve) => setTimeout(resolve, SECOND));
  await dispatch(commit(() => {})).catch(() => {});
};

/** Saves the drafts of these matches, all or none. Resolves to whether they are written. */
export const saveDrafts = (matchIds) =>
  explainingRefusal(async (dispatch, getState) => {
    const drafts = matchIds
      .map((matchId) => ({ matchId, ...selectDraft(getState(), matchId) }))
      .filter(isDraft);
    if (drafts.length === 0) return false;

    await dispatch(
      commit((entries, moment) => {
        const updatedAt = new Date(moment.now).toISOString();
        for (const draft of drafts) {
          const pick = facing(draft, requireOpen(draft.matchId, moment));
          if (!pick) throw new PoolError('teamsChanged');
          const createdAt = entries.get(pickKey(pick))?.createdAt ?? updatedAt;
          entries.set(pickKey(pick), { ...pick, createdAt, updatedAt });
        }
      }),
    );
    for (const draft of drafts) {
      // A tap made during the write is a new draft.
      const latest = selectDraft(getState(), draft.matchId);
      if (latest && isSamePick(latest, draft)) dispatch(draftDropped(draft.matchId));
    }
    dispatch(noticeRaised('pool.savedNotice', { values: { count: drafts.length } }));
    return true;
  });

export const deletePrediction = (matchId) =>
  explainingRefusal(async (dispatch) => {
    const undo = await dispatch(
      commit((entries, moment) => {
        const key = pickKey({ matchId, ...teamsOf(requireOpen(matchId, moment)) });
        const deleted = entries.get(key);
        entries.delete(key);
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
      commit((entries, moment) => {
        requireOpen(prediction.matchId, moment);
        if (!entries.has(pickKey(prediction))) entries.set(pickKey(prediction), prediction);
      }),
    );
    dispatch(noticeRaised('pool.restored'));
    return true;
  });

export const clearPredictions = () =>
  explainingRefusal(async (dispatch) => {
    await dispatch(commit((entries) => entries.clear()));
    dispatch(draftsCleared());
    dispatch(noticeRaised('pool.cleared'));
    return true;
  });

export const startPredictionsAfresh = () =>
  explainingRefusal(async (dispatch, getState, { predictionWrites }) => {
    await predictionWrites(predictionsKey.setAsideDamaged);
    await dispatch(commit(() => {}));
    dispatch(noticeRaised('pool.startedAfresh'));
  });
