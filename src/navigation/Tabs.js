import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { screens } from '../screens';
import { PausedWhileHidden } from './PausedWhileHidden';
import { TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;
const renderScene = (props) => <PausedWhileHidden {...props} />;

const screenOptions = { headerShown: false };

export function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenLayout={renderScene} screenOptions={screenOptions}>
      {Object.keys(TAB_ROUTES).map((name) => (
        <Tab.Screen key={name} name={name} getComponent={screens[name]} />
      ))}
    </Tab.Navigator>
  );
}
