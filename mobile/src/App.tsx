import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { Suspense, use, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistence, queries } from './api/queries';
import { GestureRoot } from './device/GestureRoot';
import { launch } from './launch';
import { Navigation } from './navigation/Navigation';
import { useAppearance } from './stores/appearance';
import { lamplight, PaletteContext, parchment } from './theme';

const launched = launch();

function Launched(): ReactElement {
  use(launched);
  return <Navigation />;
}

export function App(): ReactElement {
  const system = useColorScheme();
  const { appearance } = useAppearance();
  const colors = (appearance === 'system' ? system : appearance) === 'dark' ? lamplight : parchment;
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <PaletteContext value={colors}>
          <PersistQueryClientProvider client={queries} persistOptions={persistence}>
            <StatusBar style={colors.dark ? 'light' : 'dark'} />
            <Suspense>
              <Launched />
            </Suspense>
          </PersistQueryClientProvider>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
