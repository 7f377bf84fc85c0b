import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '../../components/common';
import { TARGET } from '../../theme';

// About two lines on the smallest phone, which is what leaves room for a whole match under it.
const SHORT = 90;

/** The newspaper's own line on how to take part. A long one opens at a tap. */
export function HowToEnter({ text }) {
  const [isOpen, setOpen] = useState(false);
  if (text.length <= SHORT) return <Text variant="caption">{text}</Text>;
  return (
    <Tappable label={text} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.line}>
      <Text variant="caption" numberOfLines={isOpen ? undefined : 2} style={styles.text}>
        {text}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: TARGET },
  text: { flex: 1 },
});
