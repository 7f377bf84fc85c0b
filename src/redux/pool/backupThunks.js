import { shareFile, withPickedFile } from '../../device';
import { i18n } from '../../i18n';
import { MAX_BACKUP_BYTES, planImport, PoolError, readBackup, settle, writeBackup } from '../../pool';
import { selectHasMatches } from '../feed';
import { noticeRaised } from '../notice';
import { selectToday } from '../settings';
import { selectLockReason, selectPoolMatch } from './poolSelectors';
import { commit, explainingRefusal } from './predictionThunks';

const refusingAs = (reason) => (error) => {
  throw error instanceof PoolError ? error : new PoolError(reason);
};

const planFor = (entries, predictions, { state, now }) =>
  planImport(entries, (matchId) => ({
    match: selectPoolMatch(state, matchId),
    existing: predictions.get(matchId),
    isLocked: Boolean(selectLockReason(state, matchId, now, predictions.get(matchId))),
  }));

export const exportPredictions = () =>
  explainingRefusal(async (dispatch, getState) => {
    const predictions = await dispatch(commit((stored) => [...stored.values()]));
    if (predictions.length === 0) throw new PoolError('nothingToExport');
    await shareFile({
      name: `predictions-${selectToday(getState())}.json`,
      text: writeBackup(predictions),
      mimeType: 'application/json',
      title: i18n.t('backup.export'),
    }).catch(refusingAs('shareFailed'));
    return true;
  });

/** Lets the fan choose a backup. Resolves to `{entries, plan}` with nothing yet changed, or to false. */
export const previewImport = () =>
  explainingRefusal(async (dispatch, getState) => {
    // Kickoffs and results come from the feed, never from the file.
    if (!selectHasMatches(getState())) throw new PoolError('noFixtures');
    const entries = await withPickedFile(async (file) => {
      if (file.size > MAX_BACKUP_BYTES) throw new PoolError('fileTooLarge');
      return readBackup(await file.text());
    }).catch(refusingAs('fileUnreadable'));
    if (!entries) return false;
    return { entries, plan: await dispatch(commit((stored, moment) => planFor(entries, stored, moment))) };
  });

/** Plans again before merging, since a match may have locked while the fan read the preview. */
export const importPredictions = (entries) =>
  explainingRefusal(async (dispatch) => {
    const count = await dispatch(
      commit((predictions, moment) => {
        const { added, replaced } = planFor(entries, predictions, moment);
        for (const entry of [...added, ...replaced]) {
          predictions.set(entry.matchId, settle(entry, selectPoolMatch(moment.state, entry.matchId)));
        }
        return added.length + replaced.length;
      }),
    );
    dispatch(noticeRaised('backup.imported', { values: { count } }));
    return true;
  });
