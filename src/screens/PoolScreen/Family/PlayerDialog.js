import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Dialog, Text, useWording } from '../../../components/common';
import { usePoolName } from '../../../components/pool';
import { pickKey } from '../../../pool';
import { acceptLate, removePlayer, selectLatePicks } from '../../../redux/pool/family';
import { LatePick } from './LatePick';

/** Another player: renaming them, removing them, and deciding on their late picks. */
export function PlayerDialog({ id, onRename, onClose }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  const name = usePoolName(id);
  const latePicks = useSelector((state) => selectLatePicks(state, id));
  const [isAskingToRemove, setAskingToRemove] = useState(false);

  if (isAskingToRemove) {
    return (
      <Dialog
        title={t('family.removeTitle', { name })}
        body={t('family.removeBody')}
        confirm={{ title: t('family.remove'), tone: 'danger', onPress: () => dispatch(removePlayer(id)) }}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={name} onClose={onClose}>
      <View style={styles.pair}>
        <Button kind="outlined" title={t('family.rename')} onPress={onRename} style={styles.grow} />
        <Button
          kind="outlined"
          tone="danger"
          title={t('family.remove')}
          onPress={() => setAskingToRemove(true)}
          style={styles.grow}
        />
      </View>
      {latePicks.length > 0 && <Text variant="figure">{t('family.lateHint')}</Text>}
      {latePicks.length > 1 && (
        <Button
          title={t('family.acceptAll')}
          disabled={latePicks.every(({ late }) => late.isAccepted)}
          onPress={() => dispatch(acceptLate(id, latePicks.map(pickKey), true))}
        />
      )}
      {latePicks.map((pick) => (
        <LatePick
          key={pickKey(pick)}
          pick={pick}
          onPress={() => dispatch(acceptLate(id, [pickKey(pick)], !pick.late.isAccepted))}
        />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grow: { flexGrow: 1 },
});
