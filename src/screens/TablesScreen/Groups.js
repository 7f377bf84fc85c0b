import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeedList, LiveDot, Note, Text, useAnswer, useWording } from '../../components';
import { paths } from '../../feed';
import { GUTTER } from '../../theme';
import { Rank, StandingsCard } from './StandingsCard';

/** The rows as cards, in the server's order, and then the thirds. */
function cardsOf(standings) {
  const groups = [...new Set(standings.map(({ group }) => group))];
  const cards = groups.map((group) => ({
    key: group,
    group,
    rows: standings.filter((row) => row.group === group),
  }));
  const thirds = standings.filter((row) => row.thirdRank).sort((a, b) => a.thirdRank - b.thirdRank);
  return thirds.length > 0 ? [...cards, { key: 'thirds', rows: thirds }] : cards;
}

function Legend() {
  const { t } = useWording();
  const marks = {
    through: <Rank place="through" />,
    bestThird: <Rank place="bestThird" />,
    playing: <LiveDot />,
  };
  return (
    <View style={styles.legend}>
      {Object.entries(marks).map(([key, mark]) => (
        <View key={key} style={styles.entry}>
          {mark}
          <Text variant="caption" tone="muted" style={styles.meaning}>
            {t(`tables.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const renderCard = ({ item }) => <StandingsCard group={item.group} rows={item.rows} />;

export const Groups = memo(function Groups() {
  const { t } = useWording();
  const standings = useAnswer(paths.standings);
  const cards = useMemo(() => standings && cardsOf(standings), [standings]);
  const hasCards = cards?.length > 0;
  return (
    <FeedList
      testID="groups"
      path={paths.standings}
      data={cards}
      renderItem={renderCard}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      ListHeaderComponent={hasCards ? <Legend /> : null}
      ListFooterComponent={hasCards ? <Note>{t('tables.finishedOnly')}</Note> : null}
      empty={{ title: t('tables.noGroups') }}
    />
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4, padding: GUTTER },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1 },
  meaning: { flexShrink: 1 },
});
