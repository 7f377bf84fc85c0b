import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../theme';
import { Crest } from './Crest';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

/** The top of a team's or a player's screen. */
export function Profile({ teamId, name, facts, ...props }) {
  const { isLargeText } = useTextScale();
  return (
    <Row style={[styles.row, isLargeText && styles.stacked]} {...props}>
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

const styles = StyleSheet.create({
  row: { paddingVertical: 16 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  words: { flexShrink: 1, gap: 2 },
});
