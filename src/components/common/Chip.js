import { View } from 'react-native';
import { TARGET, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Chip({ title, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={isSelected}
      label={title}
      onPress={onPress}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {isSelected && <Icon name="check" size={15} tone="onAccent" />}
        <Text variant="label" tone={isSelected ? 'onAccent' : 'text'}>
          {title}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((roles) => ({
  chipTarget: { minHeight: TARGET, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 18,
    backgroundColor: roles.primarySoft,
  },
  selectedChip: { backgroundColor: roles.accent },
}));
