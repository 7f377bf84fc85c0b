import { pickLine } from '../../i18n/poolWording';
import { facing, isSameScore, isTooLate, step, teamsOf } from '../../pool';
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
 * Turns each draft to face its match, and tells the fan once of those that can no longer be saved. One that
 * only the phone's clock has locked is kept until the feed agrees, in case that clock is wrong.
 */
export const reviewDrafts = () => (dispatch, getState) => {
  const state = getState();
  const missed = [];
  for (const [matchId, stored] of Object.entries(selectDrafts(state))) {
    const match = selectPoolMatch(state, matchId);
    if (!match) continue;
    const draft = facing(stored, match);
    const isLost = !draft || isTooLate(selectLockReason(state, matchId));
    // A notice raised in the background would never be seen.
    if (draft && isLost && !isInForeground()) continue;
    if (isLost && !stored.isMissed) missed.push({ draft: draft ?? stored, isLocked: Boolean(draft) });

    if (!draft || (isLost && isTooLate(selectLockReason(state, matchId, selectSureTime(state))))) {
      dispatch(draftDropped(matchId));
    } else if (draft !== stored || isLost !== Boolean(stored.isMissed)) {
      dispatch(draftChanged({ matchId, score: { ...draft, isMissed: isLost } }));
    }
  }
  if (missed.length === 0) return;
  const picks = missed.map(({ draft }) => pickLine(draft, selectWording(state))).slice(0, 3);
  const values = { picks: picks.join('; ') + (missed.length > picks.length ? '…' : '') };
  const key = missed.some(({ isLocked }) => isLocked) ? 'pool.draftMissed' : 'pool.draftOutdated';
  dispatch(noticeRaised(key, { values }));
};
