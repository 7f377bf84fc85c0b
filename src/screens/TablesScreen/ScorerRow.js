import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Tappable, Text, useWording } from '../../components/common';
import { Crest, usePlayerName } from '../../components/football';
import { sameJson } from '../../sameJson';
import { TARGET, useTextScale } from '../../theme';

export const TEAM_WIDTH = 78;

const COLUMNS = ['goals', 'assists', 'minutes'];

// The player and the team are side by side, so that each is a full-sized target.
export const ScorerRow = memo(function ScorerRow({ scorer }) {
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

const styles = StyleSheet.create({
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
  teamName: { textAlign: 'center' },
});
