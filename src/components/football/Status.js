import { StyleSheet, View } from 'react-native';
import { isInPlay } from '../../../contract';
import { LiveDot } from './LiveDot';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** The minute of a match in play, or else its state. */
export function Status({ match, numberOfLines }) {
  const status = useWording().status(match);
  // An abandoned match has a score, which must not pass for a result.
  const isCalledOff = match.status === 'POSTPONED';
  if (!isInPlay(match))
    return (
      <Text
        variant={isCalledOff ? 'label' : 'caption'}
        tone={isCalledOff ? 'warningText' : 'muted'}
        numberOfLines={numberOfLines}
        style={styles.words}
      >
        {status}
      </Text>
    );
  return (
    <View style={styles.live}>
      <LiveDot />
      <Text variant="label" tone="live">
        {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1, textAlign: 'center' },
  live: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
