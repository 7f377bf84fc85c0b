import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, Text, useWording } from '../components/common';
import { themedStyles } from '../theme';

const ICONS = { Live: 'radio', Fixtures: 'calendar', Tables: 'bar-chart-2', News: 'file-text', More: 'menu' };

export const TabButton = memo(function TabButton({ routeKey, name, isSelected, navigation }) {
  const styles = useStyles();
  const title = useWording().t(`screens.${name}`);

  function press() {
    // A list hears this, and scrolls to its top if its tab was already showing.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Tappable role="tab" label={title} aria-selected={isSelected} onPress={press} style={styles.tab}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={ICONS[name]} size={21} tone={isSelected ? 'primary' : 'muted'} />
      </View>
      <Text
        variant={isSelected ? 'label' : 'caption'}
        tone={isSelected ? 'primary' : 'muted'}
        maxFontSizeMultiplier={1.25}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
    </Tappable>
  );
});

const useStyles = themedStyles((roles) => ({
  tab: { flex: 1, alignItems: 'center', paddingVertical: 5, gap: 1 },
  pill: {
    width: 52,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: roles.primarySoft },
  title: { fontSize: 13, lineHeight: 17 },
}));
