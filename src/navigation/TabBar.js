import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Tappable, Text, useWording } from '../components';
import { themedStyles } from '../theme';
import { TAB_ROUTES } from './routes';

const ICONS = { Live: 'radio', Fixtures: 'calendar', Tables: 'bar-chart-2', News: 'file-text', More: 'menu' };

/** Draws the other tabs ahead, one in each idle spell, so that a first visit is as quick as a return. */
function usePreloadedTabs(navigation) {
  useEffect(() => {
    const waiting = Object.keys(TAB_ROUTES);
    let idleSpell;
    function preloadNext() {
      // Safari has no idle callbacks, and draws each tab at its first visit.
      idleSpell = globalThis.requestIdleCallback?.(() => {
        navigation.preload(waiting.shift());
        if (waiting.length > 0) preloadNext();
      });
    }
    preloadNext();
    return () => globalThis.cancelIdleCallback?.(idleSpell);
  }, [navigation]);
}

export function TabBar({ state, navigation }) {
  usePreloadedTabs(navigation);
  const styles = useStyles();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();

  function press(key, name) {
    // A list hears this, and scrolls to its top if its tab was already showing.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const title = t(`screens.${name}`);
        return (
          <Tappable
            key={name}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => press(key, name)}
            style={styles.tab}
          >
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
      })}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: roles.surface,
    borderTopWidth: 1,
    borderColor: roles.divider,
  },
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
