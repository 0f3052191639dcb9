import { isLocated } from '@library/domain/distance';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/kit/Button';
import { Screen } from '../components/kit/Screen';
import { Answered } from '../components/kit/States';
import { Text } from '../components/kit/Text';
import { LastUpdated } from '../components/library/LastUpdated';
import { LocationBanner } from '../components/library/LocationBanner';
import { RegionMap } from '../components/library/map/RegionMap';
import { Measured } from '../components/library/Measured';
import { useLibraries } from '../hooks/useLibraries';
import { useOpenTab } from '../hooks/useOpenTab';
import type { ScreenProps } from '../routes';
import { space } from '../theme';

export default function MapScreen({ route }: ScreenProps<'Map'>): ReactElement {
  const libraries = useLibraries();
  const openTab = useOpenTab();
  const startId = route.params?.library;
  const unmapped = libraries.data?.filter((library) => !isLocated(library)) ?? [];
  return (
    <Screen
      title="Map"
      actions={<Button look="quiet" icon="list-outline" label="List" onPress={() => openTab('Libraries')} />}
    >
      <Answered query={libraries} keepsLast>
        {(items) => (
          <>
            <LastUpdated query={libraries} />
            <View style={styles.notes}>
              <LocationBanner offer="See where you are." otherwise="the map shows the whole region" />
              {unmapped.length > 0 && (
                <Text kind="meta" ink="inkFaint">
                  In the list but not on the map:{' '}
                  {unmapped.length > 2 ? `${unmapped.length} libraries` : unmapped.map(({ name }) => name).join(', ')}
                </Text>
              )}
            </View>
            <Measured style={styles.map}>
              {(size) => <RegionMap key={startId} libraries={items} size={size} startId={startId} />}
            </Measured>
          </>
        )}
      </Answered>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  map: { flex: 1 },
});
