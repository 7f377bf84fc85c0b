// How a team shows in a slot that it holds only as the tables stand.
import { View } from 'react-native';
import { unbroken } from '../../i18n';
import { themedStyles } from '../../theme';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';
import { Crest } from './Crest';

export function ProvisionalCrest({ teamId, size }) {
  return (
    <View style={[useStyles().ring, { width: size, height: size, borderRadius: size / 2 }]}>
      <Crest teamId={teamId} size={size - 2 * Math.round(size * 0.14)} />
    </View>
  );
}

/** The slot's placeholder, and under it the team. Where it `isNarrow`, the first may wrap and the team is its code. */
export function ProvisionalName({ match, side, isNarrow, textLimit = 1.3, style }) {
  const styles = useStyles();
  const wording = useWording();
  const line = { numberOfLines: 1, maxFontSizeMultiplier: textLimit, style: [styles.line, style] };
  return (
    <View style={styles.lines}>
      <Text tone="muted" {...line} numberOfLines={isNarrow ? 2 : 1}>
        {unbroken(wording.side(match, side))}
      </Text>
      <Text variant="label" {...line}>
        {wording.provisional(match, side, isNarrow ? wording.code : wording.team)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: roles.outline,
  },
  lines: { flex: 1 },
  line: { fontSize: 12, lineHeight: 14 },
}));
