import { StyleSheet, View } from 'react-native';
import { isInPlay } from '../../../contract';
import { scoreText } from '../../i18n';
import { POINTS, verdictOn } from '../../pool';
import { isCounted, isLate } from '../../pool/family';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { usePoolName } from './usePoolName';
import { useWording } from '../common/useWording';

/** One player's pick for a locked match, or that they have none, with what it earns. */
export function PickRow({ playerId, pick, match }) {
  const { t } = useWording();
  const name = usePoolName(playerId);
  const count = pick && isCounted(pick, match) ? POINTS[verdictOn(pick, match)] : undefined;
  const points = count !== undefined && t('pool.points', { count });
  const earned = points && (isInPlay(match) ? t('pool.provisional', { points }) : points);
  const late =
    pick && isLate(pick, match) && t(pick.late.isAccepted ? 'family.lateAccepted' : 'family.lateUncounted');
  const score = pick ? scoreText(pick.home, pick.away) : t('family.noPick');
  return (
    <Row accessible aria-label={[name, score, earned, late].filter(Boolean).join(', ')} style={styles.row}>
      <View style={styles.player}>
        <Text>{name}</Text>
        {late && <Tag kind="warning" title={late} />}
      </View>
      {points && (
        <Tag
          kind={count > 0 && !isInPlay(match) ? 'good' : 'plain'}
          title={t('pool.shortPoints', { count })}
        />
      )}
      <Text variant={pick ? 'title' : 'figure'} tone={pick ? 'text' : 'muted'}>
        {score}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  player: { flex: 1, alignItems: 'flex-start' },
});
