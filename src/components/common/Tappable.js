import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It is much lighter than Paper's ripple, which matters in long lists. */
export function Tappable({ label, role = 'button', style, disabled, onPress, ...props }) {
  // In a browser the space bar presses only a button, and a checkbox or a tab should answer it too.
  function pressBySpace(event) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={role === 'button' || disabled ? undefined : pressBySpace}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
