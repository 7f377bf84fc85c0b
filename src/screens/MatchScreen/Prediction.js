import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, describeOutcome, Icon, PredictionOutcome, Row, useWording } from '../../components';
import { selectLockReason, selectPrediction } from '../../redux/pool';
import { GUTTER } from '../../theme';

export function Prediction({ id }) {
  const navigation = useNavigation();
  const { t } = useWording();
  const prediction = useSelector((state) => selectPrediction(state, id));
  const lockReason = useSelector((state) => selectLockReason(state, id));
  const openEntry = () => navigation.navigate('PoolEntry', { id });
  const hasStarted = lockReason === 'started' || lockReason === 'finished';
  return (
    <>
      {prediction && (
        <Row onPress={openEntry} label={Object.values(describeOutcome(prediction, t)).join(', ')}>
          <PredictionOutcome prediction={prediction} />
          <Icon name="chevron-right" />
        </Row>
      )}
      {!hasStarted && (
        <Button icon="edit-2" title={t('match.predict')} onPress={openEntry} style={styles.predict} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ predict: { margin: GUTTER } });
