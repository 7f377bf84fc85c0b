import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { isUnderWay } from '../../../contract';
import { Row, Text, useWording } from '../../components/common';
import { describeOutcome, MatchLine, PredictionOutcome } from '../../components/pool';
import { isSetAside, isSettled } from '../../pool';
import { selectConfirmedMatch, selectPredictionByKey, selectShownMatch } from '../../redux';

function selectRow(state, key) {
  const prediction = selectPredictionByKey(state, key);
  if (!prediction) return [];
  // The feed's match adds the minute to the prediction's own copy.
  const isFollowed = !isSettled(prediction) && selectConfirmedMatch(state, prediction.matchId);
  return [prediction, isFollowed ? selectShownMatch(state, prediction.matchId) : prediction.match];
}

/** A locked, settled or set-aside prediction under its match. */
export const PredictionRow = memo(function PredictionRow({ predictionKey }) {
  const navigation = useNavigation();
  const wording = useWording();
  const [prediction, match] = useSelector((state) => selectRow(state, predictionKey), shallowEqual);
  if (!prediction) return null;

  const tone = isUnderWay(match) ? 'live' : 'text';
  const status = (match.status !== 'FINISHED' || match.awarded) && wording.status(match);
  const label = [wording.matchLine(match), status, ...Object.values(describeOutcome(prediction, wording))];
  return (
    <Row
      testID={`${isSetAside(prediction) ? 'set-aside' : 'prediction'}-${match.id}`}
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PoolEntry', { id: match.id })}
      style={styles.row}
    >
      <View style={styles.line}>
        <MatchLine match={match}>
          <Text variant="title" tone={tone} style={styles.result}>
            {wording.result(match).replace(' ', '\n')}
            {status && <Text variant="caption" tone={tone}>{`\n${status}`}</Text>}
          </Text>
        </MatchLine>
      </View>
      <PredictionOutcome prediction={prediction} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', gap: 6, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  result: { minWidth: 48, maxWidth: '40%', fontVariant: ['tabular-nums'], textAlign: 'center' },
});
