import type { Library } from '@library/domain/schemas/library';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Platform, Share } from 'react-native';
import { failureCode, onServer } from '../api/http';
import { Button, IconButton } from '../components/kit/Button';
import { Screen, Scroll } from '../components/kit/Screen';
import { Answered, Empty } from '../components/kit/States';
import { FavouriteButton } from '../components/library/FavouriteButton';
import { LastUpdated } from '../components/library/LastUpdated';
import { LibraryPage } from '../components/library/page/LibraryPage';
import { useLibrary } from '../hooks/useLibraries';
import { useOpenTab } from '../hooks/useOpenTab';
import type { ScreenProps } from '../routes';

const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator;

function share({ id, name }: Library): void {
  const url = onServer(`/app/libraries/${id}`);
  // Android shares the message alone. A browser rejects when its sheet is dismissed, which is no failure.
  Share.share(Platform.OS === 'android' ? { title: name, message: url } : { title: name, url }).catch(() => {});
}

export default function LibraryScreen({ route }: ScreenProps<'Library'>): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const query = useLibrary(route.params.id);
  const isGone = failureCode(query.error) === 'not_found';
  const library = isGone ? undefined : query.data;
  const name = library?.name;
  useEffect(() => {
    if (name) navigation.setOptions({ title: name });
  }, [navigation, name]);

  const actions = library && (
    <>
      {CAN_SHARE && <IconButton icon="share-outline" label="Share" onPress={() => share(library)} />}
      <FavouriteButton library={library} />
    </>
  );
  return (
    <Screen title="Library" actions={actions}>
      {isGone ? (
        <Empty icon="business-outline" title="This library is not listed" message="It may have closed or moved.">
          <Button label="See all libraries" onPress={() => openTab('Libraries')} />
        </Empty>
      ) : (
        <Answered query={query} keepsLast>
          {(detail) => (
            <>
              <LastUpdated query={query} />
              <Scroll flush query={query}>
                <LibraryPage key={detail.id} library={detail} />
              </Scroll>
            </>
          )}
        </Answered>
      )}
    </Screen>
  );
}
