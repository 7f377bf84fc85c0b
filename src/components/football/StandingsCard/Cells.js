import { StyleSheet, View } from 'react-native';
import { Text } from '../../common/Text';

export const COLUMNS = ['played', 'won', 'drawn', 'lost', 'goalsFor', 'goalsAgainst', 'goalDiff', 'points'];

/** How far a table's text may grow before its columns run together. */
export const textLimit = (isStacked) => (isStacked ? 1.7 : 1.1);

/** One line's eight columns. */
export function Cells({ valueOf, tone, pointsTone = tone, isStacked }) {
  return (
    <View style={[styles.cells, isStacked && styles.wide]}>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          variant={column === 'points' ? 'label' : 'figure'}
          tone={column === 'points' ? pointsTone : tone}
          maxFontSizeMultiplier={textLimit(isStacked)}
          style={styles.cell}
        >
          {valueOf(column)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', width: 176 },
  wide: { width: '100%' },
  cell: { flex: 1, textAlign: 'center' },
});
