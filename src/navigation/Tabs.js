import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Tappable, Text, useWording } from '../components';
import { screens } from '../screens';
import { themedStyles } from '../theme';
import { TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();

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

function TabBar({ state, navigation }) {
  usePreloadedTabs(navigation);
  const styles = useStyles();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {state.routes.map(({ name }, index) => {
        const isSelected = index === state.index;
        const title = t(`screens.${name}`);
        return (
          <Tappable
            key={name}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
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

const renderTabBar = (props) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {Object.keys(TAB_ROUTES).map((name) => (
        <Tab.Screen key={name} name={name} component={screens[name]} />
      ))}
    </Tab.Navigator>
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
