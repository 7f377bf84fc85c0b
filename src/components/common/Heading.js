import { StyleSheet, View } from 'react-native';
import { GUTTER, TARGET } from '../../theme';
import { Text } from './Text';

/** Kept to one line with `lines`, it is always TARGET high. */
export function Heading({ title, tone = 'muted', lines, children }) {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="label"
        tone={tone}
        numberOfLines={lines}
        maxFontSizeMultiplier={lines && 1.3}
        style={styles.headingTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TARGET, paddingLeft: GUTTER },
  headingTitle: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
});
