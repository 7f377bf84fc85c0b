import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useContext, useEffect, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useWording } from '../components/common';
import { WithPaper } from '../components/shell';
import { selectPublisher, watchOpenedAlerts } from '../redux';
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
const withPaper = ({ children }) => <WithPaper>{children}</WithPaper>;

/** Always a fresh screen. It takes the place of one for the same thing, so that a match's alerts do not pile up. */
function openAlert(target) {
  if (!(target?.screen in STACK_ROUTES)) return;
  const { name, params } = navigationRef.getCurrentRoute();
  const show = name === target.screen && params?.id === target.id ? StackActions.replace : StackActions.push;
  navigationRef.dispatch(show(target.screen, { id: target.id }));
}

export function Navigation() {
  const dispatch = useDispatch();
  const { t } = useWording();
  const { dark, roles } = useContext(ThemeContext);
  const newspaper = useSelector((state) => selectPublisher(state)?.name);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: roles.background, card: roles.surface },
    }),
    [dark, roles],
  );

  // The navigators' own effects have run by now, so the tap that launched the app can be followed.
  useEffect(() => dispatch(watchOpenedAlerts(openAlert)), [dispatch]);

  const titleOf = (_, route) =>
    [t(`screens.${route?.name ?? 'Live'}`), t('common.appName'), newspaper].filter(Boolean).join(' · ');

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: titleOf }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.keys(STACK_ROUTES).map((name) => (
          <Stack.Screen key={name} name={name} getComponent={screens[name]} layout={withPaper} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
