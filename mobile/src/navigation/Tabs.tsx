import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { lazy, type ReactElement } from 'react';
import type { TabParams } from '../routes';
import HomeScreen from '../screens/HomeScreen';
import SearchScreen from '../screens/SearchScreen';
import { screenLayout } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const ShelfScreen = lazy(() => import('../screens/ShelfScreen'));
const LibrariesScreen = lazy(() => import('../screens/LibrariesScreen'));
const AccountScreen = lazy(() => import('../screens/AccountScreen'));

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Shelf" component={ShelfScreen} />
      <Tab.Screen name="Libraries" component={LibrariesScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
