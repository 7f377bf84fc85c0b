// A browser knows a tap by itself. react-native-web's Pressable follows every touch, hover and focus in
// script, and redraws for each before the click arrives. public/index.html has the pressed look.
import { StyleSheet, View } from 'react-native';

const TAPPABLE = { tappable: true };

export function Tappable({ label, role = 'button', style, disabled, onPress, ...props }) {
  function press(event) {
    event.stopPropagation();
    if (!disabled) onPress?.(event);
  }

  // A real button turns these keys into a click by itself.
  function pressByKey(event) {
    if (role === 'button' || event.target !== event.currentTarget || !['Enter', ' '].includes(event.key))
      return;
    event.preventDefault();
    press(event);
  }

  return (
    <View
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      dataSet={disabled ? undefined : TAPPABLE}
      onClick={press}
      onKeyDown={pressByKey}
      style={[styles.target, style, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { cursor: 'pointer', touchAction: 'manipulation' },
  disabled: { cursor: 'auto', opacity: 0.38 },
});
