import { StyleSheet, View } from 'react-native';
import { Text } from '../../common/Text';
import { useWording } from '../../common/useWording';
import { Rank } from './Rank';

const EXAMPLES = { through: 1, held: 2, out: 4 };

/** Explains the marks that the tables use at present. */
export function Legend({ marks }) {
  const { t } = useWording();
  return (
    <View aria-hidden testID="legend" style={styles.legend}>
      {marks.map((mark) => (
        <View key={mark} style={styles.entry}>
          <Rank mark={mark}>{EXAMPLES[mark]}</Rank>
          <Text variant="caption" tone="muted" style={styles.meaning}>
            {t(`tables.marks.${mark}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 7,
    rowGap: 4,
    paddingHorizontal: 8,
    paddingBottom: 10,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1 },
  meaning: { flexShrink: 1 },
});
