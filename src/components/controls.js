import { Pressable, View } from 'react-native';
import { RADIUS, TARGET, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Anything that can be tapped. It is much lighter than Paper's ripple, which matters in long lists. */
export function Tappable({ label, role = 'button', style, disabled, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

export function IconButton({ icon, tone = 'primary', ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={styles.iconButton} {...props}>
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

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

export function Chip({ title, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={isSelected}
      label={title}
      onPress={onPress}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {isSelected && <Icon name="check" size={15} tone="onAccent" />}
        <Text variant="label" tone={isSelected ? 'onAccent' : 'text'}>
          {title}
        </Text>
      </View>
    </Tappable>
  );
}

const centred = { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' };

const useStyles = themedStyles((roles) => ({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
  iconButton: { ...centred, width: TARGET, height: TARGET },
  button: { ...centred, gap: 8, minHeight: TARGET, paddingHorizontal: 14, borderRadius: RADIUS },
  buttonTitle: { flexShrink: 1, textAlign: 'center', fontSize: 16 },
  filled: { backgroundColor: roles.primary },
  outlined: { borderWidth: 1, borderColor: roles.outline },
  chipTarget: { minHeight: TARGET, justifyContent: 'center' },
  chip: {
    ...centred,
    gap: 4,
    minWidth: TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 18,
    backgroundColor: roles.primarySoft,
  },
  selectedChip: { backgroundColor: roles.accent },
}));
