import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';
import { Text } from './Text';

export function Note({ children }) {
  return (
    <Text variant="figure" tone="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { padding: GUTTER },
});
