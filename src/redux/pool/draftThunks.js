import { pickLine } from '../../i18n/poolWording';
import { alignedTo, isSameScore, isTooLate, step, teamsOf } from '../../pool';
import { selectSureTime } from '../clock';
import { isInForeground } from '../device';
import { noticeRaised } from '../notice';
import { selectWording } from '../settings';
import { draftChanged, draftDropped, selectDraft, selectDrafts } from './draftsSlice';
import { selectLockReason, selectPoolMatch, selectPrediction } from './poolSelectors';

export const enterScore = (matchId, score) => (dispatch, getState) => {
  const teams = teamsOf(selectPoolMatch(getState(), matchId));
  dispatch(
    isSameScore(score, selectPrediction(getState(), matchId))
      ? draftDropped(matchId)
      : draftChanged({ matchId, score: { ...score, ...teams } }),
  );
};

export const stepDraft = (matchId, side, change) => (dispatch, getState) => {
  const shown = selectDraft(getState(), matchId) ?? selectPrediction(getState(), matchId);
  dispatch(enterScore(matchId, step(shown, side, change)));
};

/**
 * Keeps each draft's sides as its match has them. One that can no longer be saved is dropped, and the fan is told.
 * That takes the feed's word, since the phone's clock may be wrong.
 */
export const reviewDrafts = () => (dispatch, getState) => {
  // A notice raised in the background would never be seen.
  if (!isInForeground()) return;
  const state = getState();
  const dropped = [];
  for (const [matchId, stored] of Object.entries(selectDrafts(state))) {
    const match = selectPoolMatch(state, matchId);
    if (!match) continue;
    const draft = alignedTo(stored, match);
    if (!draft || isTooLate(selectLockReason(state, matchId, selectSureTime(state)))) {
      dropped.push({ draft: draft ?? stored, isLocked: Boolean(draft) });
      dispatch(draftDropped(matchId));
    } else if (draft !== stored) {
      dispatch(draftChanged({ matchId, score: draft }));
    }
  }
  if (dropped.length === 0) return;
  const picks = dropped.slice(0, 3).map(({ draft }) => pickLine(draft, selectWording(state)));
  const values = { picks: picks.join('; ') + (dropped.length > picks.length ? '…' : '') };
  const key = dropped.some(({ isLocked }) => isLocked) ? 'pool.draftMissed' : 'pool.draftOutdated';
  dispatch(noticeRaised(key, { values }));
};
