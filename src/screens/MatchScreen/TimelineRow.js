import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../components/common';
import { Crest } from '../../components/football';

/** An event or a kick, on its own side: the home team's reads from the left, and the away team's from the right. */
export function TimelineRow({ side, teamId, when, mark, title, caption, score, isMajor, ...props }) {
  const isAway = side === 'away';
  return (
    <Row accessible style={[styles.row, isAway && styles.mirrored]} {...props}>
      <View style={styles.lead}>
        <Crest teamId={teamId} size={18} />
        {when && (
          <Text variant="caption" tone="muted">
            {when}
          </Text>
        )}
      </View>
      {mark}
      <View style={styles.words}>
        <Text variant={isMajor ? 'title' : 'name'} style={isAway && styles.rightAligned}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" style={isAway && styles.rightAligned}>
          {caption}
        </Text>
      </View>
      {score && (
        <Text variant={isMajor ? 'score' : 'figure'} maxFontSizeMultiplier={1.2} style={styles.score}>
          {score}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 6, paddingHorizontal: 8 },
  mirrored: { flexDirection: 'row-reverse' },
  lead: { minWidth: 38, alignItems: 'center' },
  words: { flexShrink: 1 },
  score: { flexShrink: 0 },
  rightAligned: { textAlign: 'right' },
});
