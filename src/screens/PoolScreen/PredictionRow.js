import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  describeOutcome,
  PredictionOutcome,
  Row,
  Scoreline,
  Text,
  useCalendar,
  useWording,
} from '../../components';
import { isSettled } from '../../pool';
import { selectHeardMatch } from '../../redux/feed';
import { selectPrediction } from '../../redux/pool';

/** A locked or settled prediction beside its match. */
export const PredictionRow = memo(function PredictionRow({ id }) {
  const navigation = useNavigation();
  const { t, round, matchLine } = useWording();
  const calendar = useCalendar();
  const prediction = useSelector((state) => selectPrediction(state, id));
  // The feed's copy adds the minute and the red cards.
  const heard = useSelector((state) => prediction && !isSettled(prediction) && selectHeardMatch(state, id));
  if (!prediction) return null;

  const match = heard || prediction.match;
  return (
    <Row
      testID={`prediction-${id}`}
      label={[matchLine(match), ...Object.values(describeOutcome(prediction, t))].join(', ')}
      onPress={() => navigation.navigate('PoolEntry', { id })}
      style={styles.row}
    >
      <Text variant="caption" tone="muted">{`${calendar.shortDay(match.kickoffUtc)} · ${round(match)}`}</Text>
      <Scoreline match={match} />
      <PredictionOutcome prediction={prediction} />
    </Row>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'column', alignItems: 'stretch', gap: 4 } });
