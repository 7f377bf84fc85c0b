import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Dialog, MenuRow, useWording } from '../../components/common';
import { clearPredictions, exportPredictions, previewImport } from '../../redux';
import { ImportDialog } from './ImportDialog';

export function PredictionRows() {
  const dispatch = useDispatch();
  const { t } = useWording();
  const [preview, setPreview] = useState(false);
  const [isAskingToClear, setAskingToClear] = useState(false);
  return (
    <>
      <MenuRow
        icon="upload"
        title={t('backup.export')}
        description={t('backup.exportHint')}
        onPress={() => dispatch(exportPredictions())}
      />
      <MenuRow
        icon="download"
        title={t('backup.import')}
        description={t('backup.importHint')}
        onPress={async () => setPreview(await dispatch(previewImport()))}
      />
      <MenuRow
        icon="trash-2"
        tone="danger"
        title={t('settings.clear')}
        onPress={() => setAskingToClear(true)}
      />
      {preview && <ImportDialog preview={preview} onClose={() => setPreview(false)} />}
      {isAskingToClear && (
        <Dialog
          title={t('settings.clear')}
          body={t('settings.clearBody')}
          confirm={{
            title: t('settings.clearConfirm'),
            tone: 'danger',
            onPress: () => dispatch(clearPredictions()),
          }}
          onClose={() => setAskingToClear(false)}
        />
      )}
    </>
  );
}
