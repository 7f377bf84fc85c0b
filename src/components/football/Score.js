import { StyleSheet } from 'react-native';
import { isUnderWay, scoreText } from '../../../contract';
import { penaltiesText, showsScore } from '../../i18n';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** The score with its shoot-out, always on one line; or what stands in its place. */
export function Score({ match, variant = 'score' }) {
  const { result } = useWording();
  if (!showsScore(match))
    return (
      <Text variant="title" tone="muted">
        {result(match)}
      </Text>
    );
  const tone = isUnderWay(match) ? 'live' : 'text';
  const penalties = penaltiesText(match);
  return (
    <Text variant={variant} tone={tone} numberOfLines={1} style={styles.score}>
      {scoreText(match.homeScore, match.awayScore)}
      {penalties ? (
        <Text variant="label" tone={tone}>
          {penalties}
        </Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({ score: { flexShrink: 0 } });
