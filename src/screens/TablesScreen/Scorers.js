import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useWording } from '../../components/common';
import { FeedList, useAnswer } from '../../components/feed';
import { paths } from '../../feed';
import { GUTTER, useTextScale } from '../../theme';
import { ScorerRow, TEAM_WIDTH } from './ScorerRow';

const renderScorer = ({ item }) => <ScorerRow scorer={item} />;
const keyOf = ({ playerId }) => playerId;

function ScorerTitles() {
  const { t } = useWording();
  const { isLargeText } = useTextScale();
  return (
    <>
      <Text variant="caption" tone="muted" style={styles.note}>
        {t('tables.addedTime')}
      </Text>
      <View style={styles.titles}>
        <Text variant="label" tone="muted" style={styles.words}>
          {t('tables.player')}
        </Text>
        <Text variant="label" tone="muted" style={styles.goals}>
          {t('stats.goals')}
        </Text>
        {!isLargeText && (
          <Text variant="label" tone="muted" style={styles.team}>
            {t('screens.Team')}
          </Text>
        )}
      </View>
    </>
  );
}

export const Scorers = memo(function Scorers() {
  const { t } = useWording();
  const scorers = useAnswer(paths.scorers);
  return (
    <FeedList
      testID="scorers"
      path={paths.scorers}
      data={scorers}
      keyExtractor={keyOf}
      renderItem={renderScorer}
      windowSize={3}
      ListHeaderComponent={scorers?.length > 0 ? <ScorerTitles /> : null}
      empty={{ title: t('tables.noScorers') }}
    />
  );
});

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER, paddingTop: 8 },
  titles: { flexDirection: 'row', gap: 8, paddingVertical: 8, paddingLeft: GUTTER, paddingRight: 4 },
  words: { flex: 1 },
  goals: { paddingRight: 4 },
  team: { width: TEAM_WIDTH, textAlign: 'center' },
});
