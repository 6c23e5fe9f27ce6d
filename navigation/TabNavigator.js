import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {Home} from '../pages/Home/Home.js';
import {renderWithErrorBoundary, ScreenStack} from './ScreenStack.js';
import {TabBar} from './TabBar.js';
import {TABS} from './tabs.js';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = {headerShown: false};

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen
        name="Home"
        component={Home}
        layout={renderWithErrorBoundary}
      />
      {TABS.map(({routeName, screens}) => (
        <Tab.Screen key={routeName} name={routeName}>
          {() => <ScreenStack screens={screens.tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
