import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  MessageCard,
  PredictionsProblem,
  Text,
  useAnswer,
  useCalendar,
  useWhen,
  useWording,
} from '../../components';
import { paths } from '../../feed';
import { selectNow } from '../../redux/clock';
import {
  selectNextLock,
  selectOpenIds,
  selectPredictionCount,
  selectPredictionsProblem,
  selectTally,
  selectUnpredictedCount,
} from '../../redux/pool';
import { GUTTER, RADIUS, themedStyles } from '../../theme';

function Jackpot() {
  const styles = useStyles();
  const { t } = useWording();
  const { locale } = useCalendar();
  const when = useWhen();
  const jackpot = useAnswer(paths.jackpot);
  const caption = jackpot
    ? [t('pool.jackpotUpdated', { when: when(jackpot.updatedAt) }), jackpot.sample && t('common.sample')]
    : [t('pool.noJackpot')];
  return (
    <View style={styles.jackpot}>
      <Text variant="label" tone="muted">
        {t('pool.jackpot')}
      </Text>
      <Text variant="score">
        {jackpot ? `${jackpot.amount.toLocaleString(locale)} ${jackpot.currency}` : '–'}
      </Text>
      <Text variant="caption" tone="muted">
        {caption.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

function Progress() {
  const styles = useStyles();
  const { t, timeLeft } = useWording();
  const count = useSelector(selectUnpredictedCount);
  const span = useSelector(
    (state) => selectNextLock(state) && timeLeft(selectNextLock(state) - selectNow(state)),
  );
  return (
    <View style={styles.progress}>
      <Text variant="title">{count > 0 ? t('pool.unpredicted', { count }) : t('pool.allPredicted')}</Text>
      {span && (
        <Text variant="figure" tone="muted">
          {t('pool.nextLock', { span })}
        </Text>
      )}
    </View>
  );
}

export function Summary() {
  const styles = useStyles();
  const { t } = useWording();
  const total = useSelector((state) => selectTally(state).total);
  const hasOpenMatches = useSelector((state) => selectOpenIds(state).length > 0);
  return (
    <>
      <View style={styles.card}>
        <View style={styles.figures}>
          <Jackpot />
          <View accessible aria-label={`${t('pool.yourPoints')}: ${total}`} style={styles.points}>
            <Text variant="label" tone="accentText">
              {t('pool.yourPoints')}
            </Text>
            <Text variant="display" tone="accentText">
              {total}
            </Text>
          </View>
        </View>
        <Text variant="caption" tone="muted">
          {t('pool.staysHere')}
        </Text>
      </View>
      <PredictionsProblem />
      <FirstPrediction hasOpenMatches={hasOpenMatches} />
      {hasOpenMatches && <Progress />}
    </>
  );
}

function FirstPrediction({ hasOpenMatches }) {
  const { t } = useWording();
  const isFirst = useSelector(
    (state) => selectPredictionCount(state) === 0 && !selectPredictionsProblem(state),
  );
  return (
    isFirst && (
      <MessageCard icon="edit-2" title={t('pool.first')} body={hasOpenMatches && t('pool.firstHint')} />
    )
  );
}

const useStyles = themedStyles((roles) => ({
  card: {
    margin: GUTTER,
    marginBottom: 0,
    padding: GUTTER,
    gap: 8,
    borderRadius: RADIUS,
    backgroundColor: roles.surface,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  jackpot: { flexGrow: 1, flexShrink: 1, minWidth: 150, flexBasis: 0, justifyContent: 'center' },
  points: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 6,
    backgroundColor: roles.accentSoft,
  },
  progress: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
}));
