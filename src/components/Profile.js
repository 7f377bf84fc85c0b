import { Row } from './blocks';
import { Crest } from './FeedImage';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** The top of a team's or a player's screen. */
export function Profile({ teamId, name, facts, ...props }) {
  return (
    <Row style={styles.row} {...props}>
      <Crest teamId={teamId} size={60} />
      <View style={styles.words}>
        <Text variant="headline">{name}</Text>
        <Text variant="name" tone="muted">
          {facts.filter(Boolean).join('\n')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 16 }, words: { flex: 1, gap: 2 } });
