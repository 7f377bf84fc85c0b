import { shallowEqual } from 'react-redux';
import { isUnderWay } from '../../../contract';
import { pickLine } from '../../i18n/poolWording';
import {
  alignedTo,
  byPickKey,
  decodePredictions,
  encodePredictions,
  guardedKey,
  isDraft,
  isSamePick,
  isSetAside,
  isUpToDate,
  NO_PREDICTIONS,
  pickKey,
  PoolError,
  settle,
  withPicksSaved,
  withPredictionDeleted,
} from '../../pool';
import { SECOND } from '../../time';
import { selectConfirmedMatch, selectMatch } from '../feed';
import { noticeRaised } from '../notice';
import { selectWording } from '../settings';
import { draftDropped, draftsCleared, selectDraft } from './draftsSlice';
import { matchCopiesOf, selectMatchCopies } from './poolSelectors';
import {
  predictionsSettled,
  predictionsStored,
  predictionsUnreadable,
  selectPredictionByKey,
  selectPredictions,
} from './predictionsSlice';
import { explainingRefusal, storedRecord } from './storedRecord';

/** Entries settled by the newest that is known of their matches. All those of one match share one copy of it. */
function resettled(entries, state) {
  const copies = matchCopiesOf(entries.filter(({ match }) => match));
  const matchOf = (id) =>
    selectConfirmedMatch(state, id) ?? copies[id] ?? selectMatchCopies(state)[id] ?? selectMatch(state, id);
  const settled = entries.map((entry) => {
    const match = matchOf(entry.matchId);
    return entry.match && isUpToDate(entry, match) ? entry : settle(entry, match);
  });
  // An entry that named no teams may now have those of another.
  return [...byPickKey(settled).values()];
}

export const storedPredictions = storedRecord(
  guardedKey('predictions', {
    reasonPrefix: 'storage',
    decode: decodePredictions,
    encode: encodePredictions,
  }),
  {
    loaded: ({ predictions }) => predictionsStored(predictions),
    unreadable: predictionsUnreadable,
    refreshed: (record, state) => ({ ...record, predictions: resettled(record.predictions, state) }),
  },
);

/** The match, if it still takes predictions. */
function requireOpen(matchId, { lockOf, matchOf }) {
  const reason = lockOf(matchId);
  if (reason) throw new PoolError(reason);
  return matchOf(matchId);
}

export const loadPredictions = () => explainingRefusal(storedPredictions.read());

export const startPredictionsAfresh = storedPredictions.startAfresh;

/** Follows the feed. The points show even if they cannot be written, since any later change writes them. */
export const settlePredictions = () => async (dispatch, getState) => {
  const state = getState();
  const before = selectPredictions(state);
  const after = resettled(before, state);
  if (shallowEqual(before, after)) return;
  dispatch(predictionsSettled(after));

  const wasSetAside = (prediction) => {
    const earlier = selectPredictionByKey(state, pickKey(prediction));
    return earlier && isSetAside(earlier);
  };
  const newlySetAside = after.filter((prediction) => isSetAside(prediction) && !wasSetAside(prediction));
  if (newlySetAside.length > 0) {
    const values = { count: newlySetAside.length, pick: pickLine(newlySetAside[0], selectWording(state)) };
    dispatch(noticeRaised('pool.setAsideNotice', { values }));
  }
  // A goal changes no lock and no settled point, so it is drawn before it is written.
  const isOnlyGoals = after.every(
    (next, index) => next === before[index] || [next, before[index]].every(({ match }) => isUnderWay(match)),
  );
  if (isOnlyGoals && newlySetAside.length === 0) await new Promise((resolve) => setTimeout(resolve, SECOND));
  await dispatch(storedPredictions.update((settled) => settled)).catch(() => {});
};

/** Saves the drafts of these matches, all or none. Resolves to whether they are written. */
export const saveDrafts = (matchIds) =>
  explainingRefusal(async (dispatch, getState) => {
    const drafts = matchIds
      .map((matchId) => ({ matchId, ...selectDraft(getState(), matchId) }))
      .filter(isDraft);
    if (drafts.length === 0) return false;

    await dispatch(
      storedPredictions.update((record, context) => {
        const picks = drafts.map((draft) => alignedTo(draft, requireOpen(draft.matchId, context)));
        if (picks.includes(null)) throw new PoolError('teamsChanged');
        return withPicksSaved(record, picks, context.now);
      }),
    );
    for (const draft of drafts) {
      // A tap made during the write is a new draft.
      const latest = selectDraft(getState(), draft.matchId);
      if (latest && isSamePick(draft, latest)) dispatch(draftDropped(draft.matchId));
    }
    dispatch(noticeRaised('pool.savedNotice', { values: { count: drafts.length } }));
    return true;
  });

export const deletePrediction = (matchId) =>
  explainingRefusal(async (dispatch) => {
    let deleted;
    await dispatch(
      storedPredictions.update((record, context) => {
        deleted = byPickKey(record.predictions).get(pickKey({ ...requireOpen(matchId, context), matchId }));
        return deleted ? withPredictionDeleted(record, deleted, context.now) : record;
      }),
    );
    dispatch(draftDropped(matchId));
    if (deleted) dispatch(noticeRaised('pool.deleted', { undo: deleted }));
  });

/** Undoes a deletion, unless the fan has predicted that match again. */
export const restorePrediction = (prediction) =>
  explainingRefusal(async (dispatch) => {
    await dispatch(
      storedPredictions.update((record, context) => {
        requireOpen(prediction.matchId, context);
        const isReplaced = byPickKey(record.predictions).has(pickKey(prediction));
        return isReplaced ? record : withPicksSaved(record, [prediction], context.now);
      }),
    );
    dispatch(noticeRaised('pool.restored'));
  });

/** It remembers no deletion, so a backup restores everything afterwards. */
export const clearPredictions = () =>
  explainingRefusal(async (dispatch) => {
    await dispatch(storedPredictions.update(() => NO_PREDICTIONS));
    dispatch(draftsCleared());
    dispatch(noticeRaised('pool.cleared'));
  });
