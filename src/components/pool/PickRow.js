import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isUnderWay } from '../../../contract';
import { pickScore } from '../../i18n/poolWording';
import { POINTS, verdictOn } from '../../pool';
import { selectPicksForMatch, selectPoolMatch } from '../../redux';
import { useTextScale } from '../../theme';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';
import { usePoolName } from './useFamily';

/** A pick for a locked match, or that there is none, with what it earns. `title` says whose it is, or for what. */
export function PickRow({ title, pick, match, style }) {
  const { t } = useWording();
  const { isLargeText } = useTextScale();
  const count = pick && POINTS[verdictOn(pick, match)];
  const points = count !== undefined && t('pool.points', { count });
  const earned = points && (isUnderWay(match) ? t('pool.provisional', { points }) : points);
  const score = pick ? pickScore(pick) : t('family.noPick');
  return (
    <Row
      accessible
      aria-label={[title, score, earned].filter(Boolean).join(', ')}
      style={[styles.row, style]}
    >
      <Text variant="name" style={isLargeText ? styles.ownLine : styles.title}>
        {title}
      </Text>
      <Text variant={pick ? 'title' : 'figure'} tone={pick ? 'text' : 'muted'}>
        {score}
      </Text>
      {points && (
        <View style={styles.points}>
          <Tag
            icon={isUnderWay(match) && 'clock'}
            kind={count > 0 && !isUnderWay(match) ? 'good' : 'plain'}
            title={t('pool.shortPoints', { count })}
          />
        </View>
      )}
    </Row>
  );
}

const PlayersPick = ({ id, ...props }) => <PickRow title={usePoolName(id)} {...props} />;

/** Everyone's picks for a match, once it is locked. */
export function MatchPicks({ id }) {
  const match = useSelector((state) => selectPoolMatch(state, id));
  const picks = useSelector((state) => selectPicksForMatch(state, id));
  return picks.map((player) => <PlayersPick key={player.id} {...player} match={match} />);
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', minHeight: 40, gap: 0, columnGap: 8, paddingVertical: 4 },
  ownLine: { width: '100%' },
  title: { flex: 1 },
  points: { minWidth: 44, alignItems: 'flex-end' },
});
