import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from './components/TabBar';
import { TabsLayout } from './components/TabsLayout';
import { foodTabs } from './routes/foodRoutes';
import { photoTabs } from './routes/photoRoutes';
import { planTabs } from './routes/planRoutes';
import { progressTabs } from './routes/progressRoutes';
import { todayTabs } from './routes/todayRoutes';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  // The layout draws the bar, because its position follows the window's width.
  tabBar: () => null,
  layout: ({ state, navigation, children }) => (
    <TabsLayout
      tabBar={
        <TabBar
          names={state.routeNames}
          selectedIndex={state.index}
          onSelect={name => navigation.navigate(name)}
        />
      }
    >
      {children}
    </TabsLayout>
  ),
  screens: { ...todayTabs, ...planTabs, ...progressTabs, ...photoTabs, ...foodTabs },
});
