import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Disclosure, FactRow, IconButton, Text, useWording } from '../../components/common';
import { roundTitle } from '../../i18n/poolWording';
import { selectTally } from '../../redux';
import { GUTTER, themedStyles } from '../../theme';
import { useShareScore } from './usePoolShare';

export const Totals = memo(function Totals() {
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const shareScore = useShareScore();
  const { total, counts, rounds } = useSelector(selectTally);
  const [showsRounds, setShowsRounds] = useState(false);
  const figure = (title, value, tone) => (
    <View key={title} accessible aria-label={`${title}: ${value}`} style={styles.figure}>
      <Text variant="score" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone={tone ?? 'muted'} maxFontSizeMultiplier={1.15} style={styles.title}>
        {title}
      </Text>
    </View>
  );
  return (
    <View style={styles.totals}>
      <View style={styles.figures}>
        {figure(t('pool.pointsTitle'), total, 'accentText')}
        {Object.entries(counts).map(([verdict, count]) => figure(t(`pool.verdicts.${verdict}`), count))}
      </View>
      <View style={styles.actions}>
        <Disclosure
          title={t('pool.byRound')}
          isOpen={showsRounds}
          onToggle={setShowsRounds}
          style={styles.fill}
        />
        <IconButton icon="share-2" label={t('pool.shareScore')} onPress={shareScore} />
      </View>
      {showsRounds &&
        rounds.map((round) => (
          <FactRow key={roundTitle(round, wording)} title={roundTitle(round, wording)} value={round.points} />
        ))}
    </View>
  );
});

const useStyles = themedStyles((roles) => ({
  totals: { backgroundColor: roles.surface },
  figures: { flexDirection: 'row', paddingTop: 10, paddingHorizontal: 4 },
  figure: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  title: { textAlign: 'center' },
  actions: { flexDirection: 'row', paddingLeft: GUTTER },
  fill: { flex: 1 },
}));
