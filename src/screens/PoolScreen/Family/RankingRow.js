import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Row, Tag, Text, useWhen, useWording } from '../../../components/common';
import { usePoolName } from '../../../components/pool';
import { ME, selectRanking, selectSentAt } from '../../../redux';
import { themedStyles } from '../../../theme';

export const RankingRow = memo(function RankingRow({ place, round, onPress }) {
  const styles = useStyles();
  const { t } = useWording();
  const row = useSelector((state) => selectRanking(state, round)[place], shallowEqual);
  const { id, rank, points, provisional, exact, missing } = row ?? {};
  const name = usePoolName(id);
  const when = useWhen();
  const sentAt = useSelector((state) => selectSentAt(state, id));
  // When a player is removed, the last row is updated before the list drops it.
  if (!row) return null;

  const exacts = t('family.exacts', { count: exact });
  const inPlay = provisional > 0 && t('family.inPlay', { count: provisional });
  const sent = sentAt !== undefined && t('family.sentAt', { when: when(sentAt) });
  const outdated = missing > 0 && t('family.missing', { count: missing });
  return (
    <Row
      testID={`rank-${id}`}
      label={[`${rank}. ${name}`, t('pool.points', { count: points }), exacts, inPlay, outdated, sent]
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
          {[exacts, inPlay, sent].filter(Boolean).join(' · ')}
        </Text>
        {outdated && <Tag kind="warning" icon="clock" title={outdated} />}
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
  player: { flex: 1, alignItems: 'flex-start', gap: 1 },
}));
