import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Row, Tag, Text, useWording } from '../../../components';
import { usePoolName } from '../../../components/usePoolName';
import { ME, selectUnacceptedCount } from '../../../redux/pool/family';
import { themedStyles } from '../../../theme';

export const RankingRow = memo(function RankingRow({ id, rank, points, provisional, exact, onPress }) {
  const styles = useStyles();
  const { t } = useWording();
  const name = usePoolName(id);
  const lateCount = useSelector((state) => selectUnacceptedCount(state, id));
  const exacts = t('family.exacts', { count: exact });
  const inPlay = provisional > 0 && t('family.inPlay', { count: provisional });
  const late = lateCount > 0 && t('family.lateCount', { count: lateCount });
  return (
    <Row
      testID={`rank-${id}`}
      label={[`${rank}. ${name}`, t('pool.points', { count: points }), exacts, inPlay, late]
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
