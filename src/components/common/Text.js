import { Text as NativeText } from 'react-native';
import { TEXT_STYLES, themedStyles } from '../../theme';

/** `variant` is a key of TEXT_STYLES, and `tone` a colour role. */
export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  const styles = useStyles();
  return <NativeText style={[styles[variant], styles[tone], style]} {...props} />;
}

const useStyles = themedStyles((roles) => ({
  ...TEXT_STYLES,
  ...Object.fromEntries(Object.entries(roles).map(([role, color]) => [role, { color }])),
}));
