import { counted } from '@library/domain/counts';
import { nearestFirst } from '@library/domain/distance';
import type { Library } from '@library/domain/schemas/library';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMinute } from '../../../hooks/useMinute';
import { usePosition } from '../../../hooks/usePosition';
import { useFavourites } from '../../../stores/favourites';
import { space, themedStyles } from '../../../theme';
import { Button } from '../../kit/Button';
import { Empty } from '../../kit/States';
import { Text } from '../../kit/Text';
import { FavouriteButton } from '../FavouriteButton';
import { LibraryRow } from '../LibraryRow';
import { LocationBanner } from '../LocationBanner';
import { filterLibraries, NO_FILTER, tally } from './filter';
import { LibraryFilterBar } from './LibraryFilterBar';

type Entry = Library & { km: number | null };

/** Sorting by distance moves every row, and the list should then show its top, not follow the row that was there. */
const STAYS_PUT = { disabled: true };

export function LibraryList({
  libraries,
  onRefresh,
}: {
  libraries: Library[];
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const styles = useStyles();
  const now = useMinute();
  const position = usePosition();
  const { libraryIds: favouriteIds } = useFavourites();
  const [filter, setFilter] = useState(NO_FILTER);
  const [refreshing, setRefreshing] = useState(false);
  const list = useRef<FlashListRef<Entry>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const sorted = useMemo(() => nearestFirst(libraries, position), [libraries, position]);
  const shown = useMemo(() => filterLibraries(sorted, filter, favouriteIds, now), [sorted, filter, favouriteIds, now]);
  const namesakes = useMemo(() => new Map(tally(libraries.map(({ name }) => name))), [libraries]);
  const renderEntry = useCallback(
    ({ item }: { item: Entry }) => (
      <View style={styles.entry}>
        <LibraryRow library={item} now={now} withArea={namesakes.get(item.name)! > 1} />
        <FavouriteButton library={item} />
      </View>
    ),
    [namesakes, now, styles],
  );

  function refresh(): void {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  }

  if (!libraries.length) {
    return (
      <Empty icon="business-outline" title="No libraries yet" message="They will appear here once staff add them." />
    );
  }
  const lacksFavourites = filter.favourites && !favouriteIds.length;
  return (
    <>
      <LibraryFilterBar libraries={libraries} matches={shown.length} filter={filter} onChange={setFilter} />
      <FlashList
        ref={list}
        testID="library-list"
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
        maintainVisibleContentPosition={STAYS_PUT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={refreshing}
        onRefresh={refresh}
        ListHeaderComponent={
          <View style={styles.top}>
            <LocationBanner offer="See the nearest first." otherwise="libraries are in alphabetical order" />
            <Text role="status" kind="meta" ink="inkFaint">
              {counted(shown.length, 'library', 'libraries')}, {position ? 'nearest first' : 'A to Z'}
            </Text>
          </View>
        }
        ListEmptyComponent={
          <Empty
            icon={lacksFavourites ? 'heart-outline' : 'search-outline'}
            title={lacksFavourites ? 'No favourites yet' : 'No libraries match'}
            message={
              lacksFavourites ? 'Tap the heart beside a library to keep it here.' : 'Try fewer words or filters.'
            }
          >
            <Button look="outlined" label="Show all libraries" onPress={() => setFilter(NO_FILTER)} />
          </Empty>
        }
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  entry: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
