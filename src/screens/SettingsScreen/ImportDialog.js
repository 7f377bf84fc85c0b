import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip, Dialog, Text, useWording } from '../../components/common';
import { MessageReport } from '../../components/pool';
import { IMPORT_ACTIONS } from '../../pool/backup';
import { addMessages, importAsOwn, selectMyName } from '../../redux';

/** What importing a backup as the fan's own will do, under a warning if it seems to be someone else's. */
function OwnImport({ preview: { backup, own, seemsOwn } }) {
  const { t } = useWording();
  const { me, players } = backup.family;
  const myName = useSelector(selectMyName);
  const names = { owner: me?.name, name: myName };
  const warning = names.owner && myName ? 'backup.notYoursNamed' : 'backup.notYours';
  const lines = [
    !own.hasChanges && t('backup.nothing'),
    ...IMPORT_ACTIONS.map(
      (action) => own.counts[action] > 0 && t(`backup.actions.${action}`, { count: own.counts[action] }),
    ),
    players.length > 0 && t('backup.players', { count: players.length }),
  ];
  return (
    <>
      {!seemsOwn && (
        <Text role="alert" tone="danger">
          {t(warning, names)}
        </Text>
      )}
      {lines.filter(Boolean).map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </>
  );
}

/** Asks whose a backup is, and shows what importing it as theirs will do. */
export function ImportDialog({ preview, onClose }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  const { backup, own, other, seemsOwn } = preview;
  const [isOwn, setOwn] = useState(seemsOwn || !other);
  const name = backup.family.me?.name;
  const confirm = isOwn
    ? own.hasChanges && { title: t('backup.confirm'), onPress: () => dispatch(importAsOwn(backup)) }
    : other.counts && { title: t('family.confirm'), onPress: () => dispatch(addMessages([other.message])) };
  return (
    <Dialog
      title={t('backup.import')}
      body={name ? t('backup.whoseNamed', { name }) : t('backup.whose')}
      confirm={confirm}
      onClose={onClose}
    >
      <View style={styles.choices}>
        <Chip title={t('backup.mine')} isSelected={isOwn} onPress={() => setOwn(true)} />
        {other && <Chip title={t('backup.theirs')} isSelected={!isOwn} onPress={() => setOwn(false)} />}
      </View>
      {isOwn ? <OwnImport preview={preview} /> : <MessageReport report={other} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({ choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
