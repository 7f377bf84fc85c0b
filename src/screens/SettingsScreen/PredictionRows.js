import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Dialog, MenuRow, Text, useWording } from '../../components';
import { IMPORT_FATES } from '../../pool';
import { clearPredictions, exportPredictions, importPredictions, previewImport } from '../../redux/pool';

function ImportDialog({ preview: { entries, plan }, onClose }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  const hasChanges = plan.added.length + plan.replaced.length > 0;
  const confirm = { title: t('backup.confirm'), onPress: () => dispatch(importPredictions(entries)) };
  return (
    <Dialog
      title={t('backup.import')}
      body={!hasChanges && t('backup.nothing')}
      confirm={hasChanges ? confirm : undefined}
      onClose={onClose}
    >
      {IMPORT_FATES.filter((fate) => plan[fate].length > 0).map((fate) => (
        <Text key={fate}>{t(`backup.fates.${fate}`, { count: plan[fate].length })}</Text>
      ))}
    </Dialog>
  );
}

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
