import { View } from 'react-native';
import { themedStyles, useTextScale } from '../../theme';
import { Text } from '../common/Text';

/** A few figures to take in at a glance. `figures` are `[title, value]`; a value that is not known is a dash. */
export function FigureTiles({ figures }) {
  const styles = useStyles();
  const { isLargeText } = useTextScale();
  return (
    <View style={styles.tiles}>
      {figures.map(([title, value]) => (
        <View
          key={title}
          accessible
          aria-label={`${title}: ${value ?? '–'}`}
          style={[styles.tile, isLargeText && styles.wide]}
        >
          <Text variant="score">{value ?? '–'}</Text>
          <Text variant="caption" tone="muted" style={styles.title}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingVertical: 4,
    backgroundColor: roles.surface,
  },
  tile: { width: '33%', alignItems: 'center', paddingHorizontal: 4, paddingVertical: 8 },
  wide: { width: '50%' },
  title: { textAlign: 'center' },
}));
