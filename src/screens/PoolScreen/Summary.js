import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text, useWording } from '../../components/common';
import { useAnswer } from '../../components/feed';
import { PredictionsProblem } from '../../components/pool';
import { paths } from '../../feed';
import { selectTally } from '../../redux/pool';
import { GUTTER, themedStyles } from '../../theme';
import { HowToEnter } from './HowToEnter';
import { Jackpot } from './Jackpot';

export function Summary() {
  const styles = useStyles();
  const { t } = useWording();
  const jackpot = useAnswer(paths.jackpot);
  const total = useSelector((state) => selectTally(state).total);
  const provisional = useSelector((state) => selectTally(state).provisional);
  const inPlay = provisional > 0 && t('pool.inPlay', { count: provisional });
  return (
    <>
      <View style={styles.card}>
        <View style={styles.figures}>
          <Jackpot jackpot={jackpot} />
          <View
            accessible
            aria-label={[`${t('pool.yourPoints')}: ${total}`, inPlay].filter(Boolean).join(', ')}
            style={styles.points}
          >
            <Text variant="label" tone="accentText">
              {t('pool.yourPoints')}
            </Text>
            <Text variant="score" tone="accentText">
              {total}
            </Text>
            {inPlay && (
              <Text variant="caption" tone="accentText">
                {inPlay}
              </Text>
            )}
          </View>
        </View>
        {jackpot?.howToEnter ? <HowToEnter text={jackpot.howToEnter} /> : null}
        <Text variant="caption" tone="muted">
          {t('pool.staysHere')}
        </Text>
      </View>
      <PredictionsProblem />
    </>
  );
}

const useStyles = themedStyles((roles) => ({
  card: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 4, backgroundColor: roles.surface },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  points: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 6,
    backgroundColor: roles.accentSoft,
  },
}));
