import { StyleSheet, Text } from 'react-native';
import { GLYPHS, ICONS, useRoles } from '../../theme';

/** A Feather icon. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'muted', color }) {
  const roles = useRoles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: color ?? roles[tone] }]}
    >
      {name in GLYPHS ? String.fromCodePoint(GLYPHS[name]) : '?'}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: ICONS, fontWeight: 'normal', fontStyle: 'normal', userSelect: 'none' },
});
