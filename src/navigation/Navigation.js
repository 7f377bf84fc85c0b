import { createNavigationContainerRef, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useContext, useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useWording } from '../components';
import { watchOpenedAlerts } from '../redux/alerts';
import { screens } from '../screens';
import { ThemeContext } from '../theme';
import { STACK_ROUTES, TAB_ROUTES } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator();

export const navigationRef = createNavigationContainerRef();

// Only the web build has addresses: on a phone, nothing outside the app can open a screen.
const linking = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_ROUTES }, ...STACK_ROUTES } },
};

const styles = StyleSheet.create({ card: { flex: 1 } });
const screenOptions = { headerShown: false, cardStyle: styles.card };

function openAlert(target) {
  if (target?.screen in STACK_ROUTES) navigationRef.navigate(target.screen, { id: target.id });
}

export function Navigation() {
  const dispatch = useDispatch();
  const { t } = useWording();
  const { dark, roles } = useContext(ThemeContext);
  const [isReady, setReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: roles.background, card: roles.surface },
    }),
    [dark, roles],
  );

  useEffect(() => (isReady ? dispatch(watchOpenedAlerts(openAlert)) : undefined), [dispatch, isReady]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (_, route) => `${t(`screens.${route?.name ?? 'Live'}`)} · ${t('common.appName')}`,
      }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.keys(STACK_ROUTES).map((name) => (
          <Stack.Screen key={name} name={name} component={screens[name]} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
