import { GUTTER, themedStyles } from '../../theme';
import { Text } from './Text';

/** A line that warns of something old, missing or unusual. */
export const Caveat = (props) => (
  <Text variant="figure" tone="warningText" style={useStyles().caveat} {...props} />
);

const useStyles = themedStyles((roles) => ({
  caveat: { paddingHorizontal: GUTTER, paddingVertical: 8, backgroundColor: roles.warningSoft },
}));
