import { TEXT_STYLES, themedStyles } from '../../theme';
import { BareText } from './BareText';

/** `variant` is a key of TEXT_STYLES, and `tone` a colour role. */
export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  const styles = useStyles();
  return <BareText style={[styles[variant], styles[tone], style]} {...props} />;
}

const useStyles = themedStyles((roles) => ({
  ...TEXT_STYLES,
  ...Object.fromEntries(Object.entries(roles).map(([role, color]) => [role, { color }])),
}));
