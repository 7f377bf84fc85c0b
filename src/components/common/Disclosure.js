import { StyleSheet } from 'react-native';
import { TARGET } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A title that shows or hides something just below it. */
export function Disclosure({ title, label = title, isOpen, onToggle, style }) {
  return (
    <Tappable
      label={label}
      aria-expanded={isOpen}
      onPress={() => onToggle(!isOpen)}
      style={[styles.line, style]}
    >
      <Text variant="label" tone="primary" style={styles.title}>
        {title}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="primary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TARGET },
  title: { flexShrink: 1, fontSize: 15 },
});
