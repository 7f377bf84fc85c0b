import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Dialog, Text, useFirstScreenful, useWhen, useWording } from '../../../components/common';
import { PickRow, usePoolName } from '../../../components/pool';
import { ME, selectLockedPicks, selectRanking, selectSentAt } from '../../../redux';

/** A player's locked picks and the points for each, with the buttons that rename and remove them. */
export function PlayerDialog({ id, round, onRename, onRemove, onClose }) {
  const { t, matchLine } = useWording();
  const when = useWhen();
  const name = usePoolName(id);
  const sentAt = useSelector((state) => selectSentAt(state, id));
  const missing = useSelector((state) => selectRanking(state, round).find((row) => row.id === id)?.missing);
  const picks = useSelector((state) => selectLockedPicks(state, id, round));
  const shownCount = useFirstScreenful(10);
  const [isAskingToRemove, setAskingToRemove] = useState(false);

  if (isAskingToRemove) {
    return (
      <Dialog
        title={t('family.removeTitle', { name })}
        body={t('family.removeBody')}
        confirm={{ title: t('family.remove'), tone: 'danger', onPress: onRemove }}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={name} onClose={onClose}>
      {sentAt !== undefined && (
        <Text variant="figure" tone={missing > 0 ? 'warningText' : 'muted'}>
          {t('family.sentAt', { when: when(sentAt) })}
          {missing > 0 && `\n${t('family.missingHint', { count: missing })}`}
        </Text>
      )}
      <View style={styles.pair}>
        <Button kind="outlined" title={t('family.rename')} onPress={onRename} style={styles.grow} />
        {id !== ME && (
          <Button
            kind="outlined"
            tone="danger"
            title={t('family.remove')}
            onPress={() => setAskingToRemove(true)}
            style={styles.grow}
          />
        )}
      </View>
      <View style={styles.columns}>
        <Text variant="label" tone="muted" style={styles.shrink}>
          {t(picks.length > 0 ? 'family.resultColumn' : 'family.noLockedPicks')}
        </Text>
        {picks.length > 0 && (
          <Text variant="label" tone="muted">
            {t('family.pickColumn')}
          </Text>
        )}
      </View>
      <View>
        {picks.slice(0, shownCount).map(({ match, pick }) => (
          <PickRow key={match.id} title={matchLine(match)} pick={pick} match={match} style={styles.pick} />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8, paddingTop: 8 },
  pick: { paddingHorizontal: 0 },
});
