import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../components/kit/Button';
import { Screen } from '../components/kit/Screen';
import { Answered } from '../components/kit/States';
import { LastUpdated } from '../components/library/LastUpdated';
import { LibraryList } from '../components/library/list/LibraryList';
import { useLibraries } from '../hooks/useLibraries';

export default function LibrariesScreen(): ReactElement {
  const navigation = useNavigation();
  const libraries = useLibraries();
  return (
    <Screen
      title="Libraries"
      bar="tab"
      actions={<Button look="quiet" icon="map-outline" label="Map" onPress={() => navigation.navigate('Map')} />}
    >
      <Answered query={libraries} keepsLast>
        {(items) => (
          <>
            <LastUpdated query={libraries} />
            <LibraryList libraries={items} onRefresh={libraries.refetch} />
          </>
        )}
      </Answered>
    </Screen>
  );
}
