import { shareFile, withPickedFile } from '../../device';
import { PoolError, refusingAs, withEdits } from '../../pool';
import {
  MAX_BACKUP_BYTES,
  messageFrom,
  planImport,
  readBackup,
  seemsOwn,
  writeBackup,
} from '../../pool/backup';
import { encodeFamily, NO_FAMILY, restoreFamily, reviewMessages } from '../../pool/family';
import { selectHasMatches } from '../feed';
import { noticeRaised } from '../notice';
import { selectToday, selectWording } from '../settings';
import { storedFamily, withMe } from './family/familyThunks';
import { storedPredictions } from './predictionThunks';
import { explainingRefusal, readContext } from './storedRecord';

export const exportPredictions = () =>
  explainingRefusal(async (dispatch, getState) => {
    const record = await dispatch(storedPredictions.read());
    // The fan's id tells their own backup from a relative's. A full phone exports without one, and a family
    // that cannot be read does not hold the predictions back.
    const family = await dispatch(storedFamily.update(withMe))
      .catch(() => dispatch(storedFamily.read()))
      .catch(() => null);
    if (record.predictions.length === 0 && !family?.players.length && !family?.me?.name)
      throw new PoolError('nothingToExport');
    await shareFile({
      name: `predictions-${selectToday(getState())}.json`,
      text: writeBackup(record, family ?? NO_FAMILY),
      mimeType: 'application/json',
      title: selectWording(getState()).t('backup.export'),
    }).catch(refusingAs('shareFailed'));
    if (!family) dispatch(noticeRaised('backup.withoutFamily'));
  });

async function readPickedFile(file) {
  if (file.size > MAX_BACKUP_BYTES) throw new PoolError('fileTooLarge');
  return readBackup(await file.text());
}

/**
 * Lets the fan choose a backup, and changes nothing. Resolves to false, or to `{backup, seemsOwn, own, other}`:
 * whose it seems, what it would do as the fan's own, and its report as another player's message.
 */
export const previewImport = () =>
  explainingRefusal(async (dispatch, getState) => {
    // Kickoffs and results come from the feed, never from the file.
    if (!selectHasMatches(getState())) throw new PoolError('noFixtures');
    const backup = await withPickedFile(readPickedFile).catch(refusingAs('fileUnreadable'));
    if (!backup) return false;

    const record = await dispatch(storedPredictions.read());
    const family = await dispatch(storedFamily.read()).catch(() => null);
    const context = dispatch(readContext());
    const { edits, counts } = planImport(backup, record, context);
    const changesFamily =
      family && encodeFamily(family) !== encodeFamily(restoreFamily(family, backup.family).family);
    const message = messageFrom(
      backup,
      backup.family.me?.name || selectWording(getState()).t('family.unnamed'),
      context.matchOf,
    );
    return {
      backup,
      seemsOwn: seemsOwn(backup, record.predictions, family?.me),
      own: { counts, hasChanges: edits.length > 0 || Boolean(changesFamily) },
      other: family && reviewMessages(family, [message], context)[0],
    };
  });

/** Plans again before merging, since a match may have locked while the fan read the preview. */
export const importAsOwn = (backup) =>
  explainingRefusal(async (dispatch) => {
    let count;
    await dispatch(
      storedPredictions.update((record, context) => {
        const { edits } = planImport(backup, record, context);
        count = edits.filter((edit) => !edit.deletedAt).length;
        return withEdits(record, edits);
      }),
    );
    dispatch(noticeRaised(count > 0 ? 'backup.imported' : 'backup.done', { values: { count } }));
    if (backup.family === NO_FAMILY) return;

    let restored;
    await dispatch(storedFamily.update((family) => (restored = restoreFamily(family, backup.family)).family));
    if (restored.leftOut > 0)
      dispatch(noticeRaised('backup.playersLeftOut', { values: { count: restored.leftOut } }));
  });
