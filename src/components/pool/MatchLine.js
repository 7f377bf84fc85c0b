import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../theme';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';
import { Crest } from '../football/Crest';

/** The height of a row that holds a MatchLine, known ahead so that a list can scroll to any row. */
export const matchLineHeight = ({ fontScale, isLargeText }) =>
  Math.ceil((isLargeText ? 48 : 50) * Math.max(1, fontScale));

/**
 * Both teams on one line, with `children` between them. Under large text the teams stand over each other.
 * It adds no view of its own, so its parent must be a row.
 */
export function MatchLine({ match, children }) {
  const { side } = useWording();
  const { fontScale, isLargeText } = useTextScale();
  // With any larger text, the longest names need the flags' room.
  const crest = (teamId) => fontScale <= 1.1 && <Crest teamId={teamId} size={24} />;
  const name = (which, style) => (
    <Text variant="name" numberOfLines={isLargeText ? 1 : 2} style={style}>
      {side(match, which)}
    </Text>
  );
  if (isLargeText) {
    return (
      <>
        <View style={styles.away}>
          {name('home')}
          {name('away')}
        </View>
        {children}
      </>
    );
  }
  return (
    <>
      {name('home', styles.home)}
      {crest(match.homeTeamId)}
      {children}
      {crest(match.awayTeamId)}
      {name('away', styles.away)}
    </>
  );
}

const styles = StyleSheet.create({ home: { flex: 1, textAlign: 'right' }, away: { flex: 1 } });
