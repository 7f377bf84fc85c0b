import { StyleSheet, View } from 'react-native';
import { GUTTER, TARGET, themedStyles } from '../../theme';
import { Tappable } from './Tappable';

/** A full-width row over a divider, which can be tapped if it has `onPress`. */
export function Row({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Tappable : View;
  return <Container style={[styles.row, style]} {...props} />;
}

const useStyles = themedStyles((roles) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    minHeight: TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    backgroundColor: roles.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: roles.divider,
  },
}));
