import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { screens } from '../screens';
import { PausedWhileHidden } from './PausedWhileHidden';
import { TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;
const renderScene = (props) => <PausedWhileHidden {...props} />;

// The tab that shows covers the others. Were they to inherit `none`, a browser would restyle all their
// elements at each change of tab.
const screenOptions = { headerShown: false, sceneStyle: { pointerEvents: 'auto' } };

export function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenLayout={renderScene} screenOptions={screenOptions}>
      {Object.keys(TAB_ROUTES).map((name) => (
        <Tab.Screen key={name} name={name} getComponent={screens[name]} />
      ))}
    </Tab.Navigator>
  );
}
