import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  describeOutcome,
  Icon,
  PredictionOutcome,
  Row,
  Score,
  SideCrest,
  Status,
  Tappable,
  Text,
  useCalendar,
  useWording,
} from '../../components';
import { selectLockReason, selectPrediction } from '../../redux/pool';
import { GUTTER, themedStyles, useTextScale } from '../../theme';

function Team({ match, side }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText } = useTextScale();
  const name = useWording().side(match, side);
  const id = match[`${side}TeamId`];
  const Container = id ? Tappable : View;
  return (
    <Container
      label={name}
      onPress={() => navigation.navigate('Team', { id })}
      style={[styles.team, !isLargeText && styles.half]}
    >
      <SideCrest match={match} side={side} size={52} />
      <Text variant="title" tone={id ? 'text' : 'muted'} style={styles.centred}>
        {name}
      </Text>
    </Container>
  );
}

function Prediction({ id }) {
  const styles = useStyles();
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

export function MatchHeader({ match, wentToExtraTime }) {
  const styles = useStyles();
  const { t, status } = useWording();
  const calendar = useCalendar();
  const { isLargeText } = useTextScale();
  return (
    <>
      <Row testID="match-header" style={styles.header}>
        <View style={isLargeText ? styles.stack : styles.line}>
          <Team match={match} side="home" />
          <View style={[styles.middle, !isLargeText && styles.narrow]}>
            <Score match={match} variant={match.homePens == null ? 'display' : 'score'} />
            {match.status === 'SCHEDULED' ? (
              <Text variant="caption" tone="muted">
                {status(match)}
              </Text>
            ) : (
              <Status match={match} />
            )}
            {wentToExtraTime && (
              <Text variant="caption" tone="muted" style={styles.centred}>
                {t('match.afterExtraTime')}
              </Text>
            )}
          </View>
          <Team match={match} side="away" />
        </View>
        <Text variant="figure" tone="muted" style={styles.centred}>
          {`${calendar.longDay(match.kickoffUtc)} · ${calendar.time(match.kickoffUtc)}\n${match.stadium}, ${match.city}`}
        </Text>
      </Row>
      <Prediction id={match.id} />
    </>
  );
}

const useStyles = themedStyles(() => ({
  header: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 16 },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  stack: { gap: 8 },
  team: { alignItems: 'center', gap: 6 },
  half: { flex: 1 },
  middle: { alignItems: 'center', justifyContent: 'center', minHeight: 56 },
  narrow: { width: 96 },
  centred: { textAlign: 'center' },
  predict: { margin: GUTTER },
}));
