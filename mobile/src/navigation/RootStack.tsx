import { createStackNavigator } from '@react-navigation/stack';
import { lazy, type ReactElement } from 'react';
import type { StackParams } from '../routes';
import { screenLayout } from './ScreenBoundary';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackParams>();

// On the web each of these is a file of its own, fetched when first needed.
const TitleScreen = lazy(() => import('../screens/TitleScreen'));
const CategoriesScreen = lazy(() => import('../screens/CategoriesScreen'));
const ScanScreen = lazy(() => import('../screens/ScanScreen'));
const SignInScreen = lazy(() => import('../screens/SignInScreen'));
const LibraryScreen = lazy(() => import('../screens/LibraryScreen'));
const MapScreen = lazy(() => import('../screens/MapScreen'));
const LoansScreen = lazy(() => import('../screens/LoansScreen'));
const CardScreen = lazy(() => import('../screens/CardScreen'));
const RequestsScreen = lazy(() => import('../screens/RequestsScreen'));
const NewRequestScreen = lazy(() => import('../screens/NewRequestScreen'));
const SettingsScreen = lazy(() => import('../screens/SettingsScreen'));
const ReaderScreen = lazy(() => import('../screens/ReaderScreen'));
const PlayerScreen = lazy(() => import('../screens/PlayerScreen'));
const NotFoundScreen = lazy(() => import('../screens/NotFoundScreen'));

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }} screenLayout={screenLayout}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Title" component={TitleScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="Loans" component={LoansScreen} />
      <Stack.Screen name="Card" component={CardScreen} />
      <Stack.Screen name="Requests" component={RequestsScreen} />
      <Stack.Screen name="NewRequest" component={NewRequestScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Reader" component={ReaderScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Player" component={PlayerScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
