import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export function RowText({ title, description, tone }) {
  return (
    <View style={styles.rowText}>
      <Text tone={tone}>{title}</Text>
      {description ? (
        <Text variant="figure" tone="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  rowText: { flex: 1 },
});
