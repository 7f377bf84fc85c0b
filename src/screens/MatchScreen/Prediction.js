import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Icon, Row, useWording } from '../../components/common';
import { describeOutcome, PredictionOutcome } from '../../components/pool';
import { isTooLate } from '../../pool';
import { selectLockReason, selectPrediction, selectSetAside } from '../../redux';
import { GUTTER } from '../../theme';

export function Prediction({ id }) {
  const navigation = useNavigation();
  const wording = useWording();
  const prediction = useSelector((state) => selectPrediction(state, id) ?? selectSetAside(state, id));
  const hasStarted = useSelector((state) => isTooLate(selectLockReason(state, id)));
  const openEntry = () => navigation.navigate('PoolEntry', { id });
  return (
    <>
      {prediction && (
        <Row onPress={openEntry} label={Object.values(describeOutcome(prediction, wording)).join(', ')}>
          <PredictionOutcome prediction={prediction} />
          <Icon name="chevron-right" />
        </Row>
      )}
      {!hasStarted && (
        <Button icon="edit-2" title={wording.t('match.predict')} onPress={openEntry} style={styles.predict} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ predict: { margin: GUTTER } });
