import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export function RowText({ title, description, tone }) {
  if (!description)
    return (
      <Text tone={tone} style={styles.rowText}>
        {title}
      </Text>
    );
  return (
    <View style={styles.rowText}>
      <Text tone={tone}>{title}</Text>
      <Text variant="figure" tone="muted">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rowText: { flex: 1 },
});
