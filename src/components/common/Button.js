import { RADIUS, TARGET, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `kind` is 'filled', 'outlined' or 'plain'. Unlike Paper's button, its title wraps under large text. */
export function Button({ title, label = title, kind = 'filled', tone = 'primary', icon, style, ...props }) {
  const styles = useStyles();
  const contentTone = kind === 'filled' ? 'onPrimary' : tone;
  return (
    <Tappable label={label} style={[styles.button, styles[kind], style]} {...props}>
      {icon && <Icon name={icon} size={18} tone={contentTone} />}
      <Text variant="title" tone={contentTone} style={styles.buttonTitle}>
        {title}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((roles) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TARGET,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
  },
  buttonTitle: { flexShrink: 1, textAlign: 'center', fontSize: 16 },
  filled: { backgroundColor: roles.primary },
  outlined: { borderWidth: 1, borderColor: roles.outline },
}));
