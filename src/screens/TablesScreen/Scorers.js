import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest, FeedList, Row, Tappable, Text, useAnswer, usePlayerName, useWording } from '../../components';
import { paths } from '../../feed';
import { sameJson } from '../../sameJson';
import { GUTTER, TARGET, useTextScale } from '../../theme';

const COLUMNS = ['goals', 'assists', 'minutes'];

// The player and the team are side by side, so that each is a full-sized target.
const ScorerRow = memo(function ScorerRow({ scorer }) {
  const navigation = useNavigation();
  const { t, team } = useWording();
  const { isLargeText } = useTextScale();
  const { playerId, teamId, rank } = scorer;
  const name = usePlayerName(scorer);
  const facts = COLUMNS.map((column) => `${t(`stats.${column}`)} ${scorer[column]}`);
  return (
    <Row testID="scorer" style={[styles.row, isLargeText && styles.stacked]}>
      <Tappable
        label={[`${rank}. ${name}`, ...facts].join(', ')}
        onPress={() => navigation.navigate('Player', { teamId, id: playerId })}
        style={styles.player}
      >
        <Text variant="label" tone="muted" style={styles.rank}>
          {rank}
        </Text>
        <View style={styles.words}>
          <Text>{name}</Text>
          <Text variant="caption" tone="muted">
            {`${t('tables.assists', { count: scorer.assists })} · ${scorer.minutes} min`}
          </Text>
        </View>
        <Text variant="score">{scorer.goals}</Text>
      </Tappable>
      <Tappable
        label={team(teamId)}
        onPress={() => navigation.navigate('Team', { id: teamId })}
        style={isLargeText ? styles.player : styles.team}
      >
        <Crest teamId={teamId} size={22} />
        <Text variant="caption" tone="primary" style={styles.teamName}>
          {team(teamId)}
        </Text>
      </Tappable>
    </Row>
  );
}, sameJson);

function ColumnTitles() {
  const { t } = useWording();
  const { isLargeText } = useTextScale();
  return (
    <View style={styles.titles}>
      <Text variant="label" tone="muted" style={styles.words}>
        {t('tables.player')}
      </Text>
      <Text variant="label" tone="muted">
        {t('stats.goals')}
      </Text>
      {!isLargeText && (
        <Text variant="label" tone="muted" style={[styles.teamTitle, styles.teamName]}>
          {t('screens.Team')}
        </Text>
      )}
    </View>
  );
}

const renderScorer = ({ item }) => <ScorerRow scorer={item} />;
const keyOf = ({ playerId }) => playerId;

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
      ListHeaderComponent={scorers?.length > 0 ? <ColumnTitles /> : null}
      empty={{ title: t('tables.noScorers') }}
    />
  );
});

const TEAM_WIDTH = 78;

const styles = StyleSheet.create({
  titles: { flexDirection: 'row', gap: 8, padding: GUTTER, paddingRight: 4 },
  row: { gap: 8, paddingVertical: 4, paddingRight: 4 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  player: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TARGET,
    paddingRight: 4,
  },
  rank: { minWidth: 22 },
  words: { flex: 1 },
  team: { width: TEAM_WIDTH, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  teamTitle: { width: TEAM_WIDTH },
  teamName: { textAlign: 'center' },
});
