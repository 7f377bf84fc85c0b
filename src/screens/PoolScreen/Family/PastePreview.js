import { View } from 'react-native';
import { Dialog, Text, useWording } from '../../../components/common';
import { ChangeCounts } from '../../../components/pool';
import { distinctNames, MAX_PLAYERS } from '../../../pool/family';

// A paste can hold thousands of scraps, and nobody reads that far.
const MOST_LISTED = MAX_PLAYERS + 10;

/** What a paste will change, player by player, and each message that could not be read. */
export function PastePreview({ preview: { reports, faults, next, hasChanges }, onConfirm, onClose }) {
  const { t } = useWording();
  const names = distinctNames(next);
  const unlisted = [faults, reports].reduce((sum, list) => sum + Math.max(0, list.length - MOST_LISTED), 0);
  return (
    <Dialog
      title={t('family.previewTitle')}
      confirm={hasChanges ? { title: t('family.confirm'), onPress: onConfirm } : undefined}
      onClose={onClose}
    >
      {faults.slice(0, MOST_LISTED).map(({ fault, name, position }) => (
        <View key={position}>
          <Text variant="title" tone="danger">
            {name ? t('family.messageFrom', { position, name }) : t('family.messageAt', { position })}
          </Text>
          <Text>{t(`family.faults.${fault}`)}</Text>
        </View>
      ))}
      {reports.slice(0, MOST_LISTED).map((report) => (
        <View key={report.id}>
          <Text variant="title">{names.get(report.id) ?? report.name}</Text>
          <ChangeCounts report={report} />
        </View>
      ))}
      {unlisted > 0 && <Text tone="muted">{t('family.unlisted', { count: unlisted })}</Text>}
    </Dialog>
  );
}
