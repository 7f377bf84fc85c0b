import { themedStyles } from '../../../theme';
import { Text } from '../../common/Text';

const TONES = { through: 'onAccent', out: 'muted' };

/** A rank: on a disc once through, in a ring while it only holds a place, struck out on a square once out. */
export function Rank({ mark, children }) {
  const styles = useStyles();
  return (
    <Text variant="label" tone={TONES[mark]} allowFontScaling={false} style={[styles.rank, styles[mark]]}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((roles) => ({
  rank: {
    width: 20,
    height: 20,
    flexShrink: 0,
    fontSize: 12,
    lineHeight: 16,
    textAlign: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    overflow: 'hidden',
  },
  through: { backgroundColor: roles.accent },
  held: { borderColor: roles.accentText },
  out: { borderRadius: 3, backgroundColor: roles.divider, textDecorationLine: 'line-through' },
}));
