import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Chip, Dialog, Text, useWording } from '../../components/common';
import { ChangeCounts } from '../../components/pool';
import { IMPORT_FATES } from '../../pool/backup';
import { importAsOther, importAsOwn } from '../../redux/pool/backup';

/** Asks whose a backup is, and shows what importing it as theirs will do. */
export function ImportDialog({ preview: { backup, own, other, seemsOwn }, onClose }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  const [isOwn, setOwn] = useState(seemsOwn || !other);
  const { me, players } = backup.family;

  const { hasChanges } = isOwn ? own : other;
  const confirm = isOwn
    ? { title: t('backup.confirm'), onPress: () => dispatch(importAsOwn(backup)) }
    : { title: t('family.confirm'), onPress: () => dispatch(importAsOther(backup)) };
  const ownLines = [
    !own.hasChanges && t('backup.nothing'),
    ...IMPORT_FATES.map(
      (fate) => own.plan[fate].length > 0 && t(`backup.fates.${fate}`, { count: own.plan[fate].length }),
    ),
    players.length > 0 && t('backup.players', { count: players.length }),
  ];
  return (
    <Dialog
      title={t('backup.import')}
      body={me?.name ? t('backup.whoseNamed', { name: me.name }) : t('backup.whose')}
      confirm={hasChanges ? confirm : undefined}
      onClose={onClose}
    >
      <View style={styles.choices}>
        <Chip title={t('backup.mine')} isSelected={isOwn} onPress={() => setOwn(true)} />
        {other && <Chip title={t('backup.theirs')} isSelected={!isOwn} onPress={() => setOwn(false)} />}
      </View>
      {isOwn ? (
        ownLines.filter(Boolean).map((line) => <Text key={line}>{line}</Text>)
      ) : (
        <ChangeCounts report={other.reports[0]} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
