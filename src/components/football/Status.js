import { StyleSheet, View } from 'react-native';
import { isUnderWay } from '../../../contract';
import { STRONG } from '../../theme';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';
import { LiveDot } from './LiveDot';

/** The minute of a match in play, or else its state. */
export function Status({ match, numberOfLines }) {
  const status = useWording().status(match);
  if (isUnderWay(match) && !match.interruption)
    return (
      <View style={styles.live}>
        <LiveDot />
        <Text variant="label" tone="live">
          {status}
        </Text>
      </View>
    );
  // Such a match may have a score, which must not pass for an ordinary result.
  const isUnusual = match.interruption || match.awarded || match.status === 'POSTPONED';
  return (
    <Text
      variant="caption"
      tone={isUnusual ? 'warningText' : 'muted'}
      numberOfLines={numberOfLines}
      style={[styles.words, isUnusual && styles.unusual]}
    >
      {status}
    </Text>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1, textAlign: 'center' },
  unusual: { fontFamily: STRONG },
  live: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
