import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Row, Text, useWording } from '../../components/common';
import { Scoreline } from '../../components/football';
import { describeOutcome, PredictionOutcome } from '../../components/pool';
import { isPending, isSetAside, isSettled } from '../../pool';
import { selectHeardMatch } from '../../redux/feed';
import { selectPredictionByKey } from '../../redux/pool';
import { selectShownMatch } from '../../redux/tournament';

/** A locked, settled or set-aside prediction beside its match. */
export const PredictionRow = memo(function PredictionRow({ predictionKey }) {
  const navigation = useNavigation();
  const wording = useWording();
  const prediction = useSelector((state) => selectPredictionByKey(state, predictionKey));
  const id = prediction?.matchId;
  // The feed's copy adds the minute and the red cards.
  const heard = useSelector(
    (state) => id && !isSettled(prediction) && selectHeardMatch(state, id) && selectShownMatch(state, id),
  );
  if (!prediction) return null;

  const match = heard || prediction.match;
  return (
    <Row
      testID={`${isSetAside(prediction) ? 'set-aside' : 'prediction'}-${id}`}
      label={[wording.matchLine(match), ...Object.values(describeOutcome(prediction, wording))].join(', ')}
      onPress={() => navigation.navigate('PoolEntry', { id })}
      style={styles.row}
    >
      <Text variant="caption" tone="muted">
        {[wording.round(match), isPending(prediction) && wording.t('pool.pending')]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Scoreline match={match} />
      <PredictionOutcome prediction={prediction} />
    </Row>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'column', alignItems: 'stretch', gap: 4 } });
