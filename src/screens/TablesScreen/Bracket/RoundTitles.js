import { StyleSheet, View } from 'react-native';
import { Text, useWording } from '../../../components/common';
import { MARGIN } from './geometry';
import { COLUMNS } from './layout';

export function RoundTitles({ sizes, isWhole }) {
  const { t } = useWording();
  return (
    <View style={[styles.titles, { columnGap: sizes.columnGap }]}>
      {COLUMNS.map((stage) => (
        <Text
          key={stage}
          role="heading"
          aria-label={t(`stages.${stage}`)}
          variant="label"
          tone="muted"
          allowFontScaling={!isWhole}
          style={[styles.title, { width: sizes.width }]}
        >
          {t(isWhole ? `bracket.short.${stage}` : `stages.${stage}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexDirection: 'row', paddingHorizontal: MARGIN, paddingTop: 8 },
  title: { textAlign: 'center' },
});
