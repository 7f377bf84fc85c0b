import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Row, Tag, Text, useWording } from '../../../components/common';
import { usePoolName } from '../../../components/pool';
import { ME, selectRanking, selectUnacceptedCount } from '../../../redux/pool/family';
import { themedStyles } from '../../../theme';

// A goal rewords every row with the same few counts, and each look-up is slow on a cheap phone.
const counted = weakMapMemoize((t, key, count) => t(key, { count }));

export const RankingRow = memo(function RankingRow({ place, round, onPress }) {
  const styles = useStyles();
  const { t } = useWording();
  const row = useSelector((state) => selectRanking(state, round)[place], shallowEqual);
  const { id, rank, points, provisional, exact } = row ?? {};
  const name = usePoolName(id);
  const lateCount = useSelector((state) => selectUnacceptedCount(state, id));
  // The last place may hear that a player is gone before the list does.
  if (!row) return null;

  const exacts = counted(t, 'family.exacts', exact);
  const inPlay = provisional > 0 && counted(t, 'family.inPlay', provisional);
  const late = lateCount > 0 && counted(t, 'family.lateCount', lateCount);
  return (
    <Row
      testID={`rank-${id}`}
      label={[`${rank}. ${name}`, counted(t, 'pool.points', points), exacts, inPlay, late]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(id)}
      style={[styles.row, id === ME && styles.own]}
    >
      <Text variant="title" tone="muted" style={styles.rank}>
        {rank}
      </Text>
      <View style={styles.player}>
        <Text variant="title">{name}</Text>
        <Text variant="caption" tone="muted">
          {inPlay ? `${exacts} · ${inPlay}` : exacts}
        </Text>
        {late && <Tag kind="warning" title={late} />}
      </View>
      <Text variant="score" tone={inPlay ? 'live' : 'text'}>
        {points}
      </Text>
    </Row>
  );
});

const useStyles = themedStyles((roles) => ({
  row: { paddingVertical: 6 },
  own: { backgroundColor: roles.primarySoft },
  rank: { minWidth: 22, textAlign: 'center' },
  player: { flex: 1, alignItems: 'flex-start' },
}));
