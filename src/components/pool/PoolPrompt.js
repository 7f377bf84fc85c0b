import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  ME,
  selectOtherPlayerCount,
  selectPredictionCount,
  selectRanking,
  selectTally,
  selectUnpredictedSoonCount,
} from '../../redux';
import { themedStyles } from '../../theme';
import { SECOND } from '../../time';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';
import { useFamily } from './useFamily';

// The family is read only after this long, so that it never holds up the first scores.
const FAMILY_DELAY = 1.5 * SECOND;

function Line({ icon, parts }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useWording();
  const title = parts.filter(Boolean).join(' · ');
  return (
    <Row
      testID="pool-prompt"
      label={`${t('screens.Pool')}: ${title}`}
      onPress={() => navigation.navigate('Pool')}
      style={styles.row}
    >
      <Icon name={icon} size={18} tone="primary" />
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      <Icon name="chevron-right" size={18} />
    </Row>
  );
}

const selectMyRank = (state) =>
  selectOtherPlayerCount(state) > 0 && selectRanking(state, null).find(({ id }) => id === ME).rank;

function LineWithPlace({ points, left }) {
  const { t } = useWording();
  useFamily();
  const rank = useSelector(selectMyRank);
  const players = useSelector(selectOtherPlayerCount) + 1;
  return <Line icon="award" parts={[points, rank && t('family.place', { rank, players }), left]} />;
}

function PlayersLine({ left }) {
  const { t } = useWording();
  const total = useSelector((state) => selectTally(state).total);
  const provisional = useSelector((state) => selectTally(state).provisional);
  const [isFamilyDue, setFamilyDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setFamilyDue(true), FAMILY_DELAY);
    return () => clearTimeout(timer);
  }, []);
  const points = t('pool.shortPoints', { count: total }) + (provisional > 0 ? ` (+${provisional})` : '');
  return isFamilyDue ? (
    <LineWithPlace points={points} left={left} />
  ) : (
    <Line icon="award" parts={[points, left]} />
  );
}

/**
 * Live's one line for the pool. A fan who plays sees their points, their place in the family and what is left to
 * predict. Anyone else sees it only while a match that is coming up can be predicted.
 */
export function PoolPrompt() {
  const { t } = useWording();
  const isPlaying = useSelector(selectPredictionCount) > 0;
  const count = useSelector(selectUnpredictedSoonCount);
  if (isPlaying) return <PlayersLine left={count > 0 && t('pool.toPredict', { count })} />;
  return count > 0 && <Line icon="edit-2" parts={[t('pool.prompt', { count })]} />;
}

const useStyles = themedStyles((roles) => ({
  row: { gap: 8, backgroundColor: roles.primarySoft },
  title: { flex: 1 },
}));
