import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It is much lighter than Paper's ripple, which matters in long lists. */
export function Tappable({ label, role = 'button', style, disabled, ...props }) {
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

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
