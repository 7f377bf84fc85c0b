import { themedStyles } from '../../theme';
import { Text } from '../common/Text';

/** Marks a favourite. The row around it carries the label. */
export function Star() {
  return (
    <Text aria-hidden tone="onAccent" allowFontScaling={false} style={useStyles().star}>
      ★
    </Text>
  );
}

const useStyles = themedStyles((roles) => ({
  star: {
    width: 20,
    fontSize: 14,
    lineHeight: 20,
    textAlign: 'center',
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: roles.accent,
  },
}));
