import { shareFile, withPickedFile } from '../../device';
import { i18n } from '../../i18n';
import { pickKey, PoolError } from '../../pool';
import {
  MAX_BACKUP_BYTES,
  messageFrom,
  planImport,
  readBackup,
  seemsOwn,
  writeBackup,
} from '../../pool/backup';
import { encodeFamily, NO_FAMILY, restoreFamily } from '../../pool/family';
import { selectHasMatches } from '../feed';
import { noticeRaised } from '../notice';
import { selectToday, selectWording } from '../settings';
import { commit, explainingRefusal } from './commit';
import { addMessages, commitFamily, previewMessages, withMe } from './family';
import { selectPoolMatch } from './poolSelectors';
import { selectPredictions } from './predictionsSlice';

const refusingAs = (reason) => (error) => {
  throw error instanceof PoolError ? error : new PoolError(reason);
};

export const exportPredictions = () =>
  explainingRefusal(async (dispatch, getState) => {
    const predictions = await dispatch(commit((entries) => [...entries.values()]));
    // The id tells the fan's own backup from a relative's. A full phone exports without one, and a family
    // that cannot be read does not hold the predictions back.
    const { family } = await dispatch(commitFamily((stored) => ({ family: withMe(stored) })))
      .catch(() => dispatch(commitFamily((stored) => ({ family: stored }))))
      .catch(() => ({}));
    if (predictions.length === 0 && !family?.players.length) throw new PoolError('nothingToExport');
    await shareFile({
      name: `predictions-${selectToday(getState())}.json`,
      text: writeBackup(predictions, family ?? NO_FAMILY),
      mimeType: 'application/json',
      title: i18n.t('backup.export'),
    }).catch(refusingAs('shareFailed'));
    if (!family) dispatch(noticeRaised('backup.withoutFamily'));
    return true;
  });

function asMessage(backup, state) {
  const name = backup.family.me?.name || selectWording(state).t('family.unnamed');
  return messageFrom(backup, name, (id) => selectPoolMatch(state, id));
}

/**
 * Lets the fan choose a backup, and changes nothing. Resolves to false, or to `{backup, seemsOwn, own, other}`:
 * whose it seems, and what it would do as the fan's own and as another player's.
 */
export const previewImport = () =>
  explainingRefusal(async (dispatch, getState) => {
    // Kickoffs and results come from the feed, never from the file.
    if (!selectHasMatches(getState())) throw new PoolError('noFixtures');
    const backup = await withPickedFile(async (file) => {
      if (file.size > MAX_BACKUP_BYTES) throw new PoolError('fileTooLarge');
      return readBackup(await file.text());
    }).catch(refusingAs('fileUnreadable'));
    if (!backup) return false;

    const plan = await dispatch(commit((entries, moment) => planImport(backup.entries, entries, moment)));
    const { stored, restored } = await dispatch(
      commitFamily((family, world) => ({
        stored: family,
        restored: restoreFamily(family, backup.family, world).family,
      })),
    ).catch(() => ({}));
    const changesFamily = Boolean(stored) && encodeFamily(stored) !== encodeFamily(restored);
    return {
      backup,
      seemsOwn: seemsOwn(backup, selectPredictions(getState()), stored?.me),
      own: { plan, hasChanges: plan.added.length + plan.replaced.length > 0 || changesFamily },
      other: stored && (await dispatch(previewMessages([asMessage(backup, getState())]))),
    };
  });

/** Plans again before merging, since a match may have locked while the fan read the preview. */
export const importAsOwn = (backup) =>
  explainingRefusal(async (dispatch) => {
    const count = await dispatch(
      commit((entries, moment) => {
        const { added, replaced } = planImport(backup.entries, entries, moment);
        for (const entry of [...added, ...replaced]) entries.set(pickKey(entry), entry);
        return added.length + replaced.length;
      }),
    );
    dispatch(noticeRaised(count > 0 ? 'backup.imported' : 'family.added', { values: { count } }));
    if (backup.family === NO_FAMILY) return true;
    const { leftOut } = await dispatch(
      commitFamily((family, world) => restoreFamily(family, backup.family, world)),
    );
    if (leftOut > 0) dispatch(noticeRaised('backup.playersLeftOut', { values: { count: leftOut } }));
    return true;
  });

export const importAsOther = (backup) => (dispatch, getState) =>
  dispatch(addMessages([asMessage(backup, getState())]));
