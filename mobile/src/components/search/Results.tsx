import { counted } from '@library/domain/counts';
import type { SearchItem, SearchResult } from '@library/domain/schemas/search';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SearchRequest } from '../../api/catalogue';
import { useLibraryPlaces } from '../../hooks/useLibraryPlaces';
import { useStackedSearch } from '../../hooks/useStackedSearch';
import { useOpenWork } from '../../hooks/useOpenWork';
import { rememberSearch, useSearchHabits } from '../../stores/searchHabits';
import { column, space } from '../../theme';
import { namesInBrief } from '../../wording/titles';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { WorkRow, WorkTile } from './WorkViews';

const TILE_WIDTH = 170;
// On the web any scroll counts as a drag, so new results would take the focus from the search box.
const DISMISSES_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

interface Props {
  request: SearchRequest;
  search: UseInfiniteQueryResult<SearchResult>;
  items: SearchItem[];
  header: ReactElement | null;
}

export function Results({ request, search, items, header }: Props): ReactElement {
  const grid = useSearchHabits((habits) => habits.grid);
  const width = Math.min(useWindowDimensions().width, Number(column.maxWidth));
  const columns = grid ? Math.max(2, Math.floor(width / TILE_WIDTH)) : 1;
  const tileWidth = Math.floor((width - 2 * space.md) / columns);
  const { shortNameOf, inOrder } = useLibraryPlaces();
  const openWork = useOpenWork();
  const openSearch = useStackedSearch();
  const list = useRef<FlashListRef<SearchItem>>(null);

  const requestKey = JSON.stringify(request);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [requestKey]);

  const latest = useRef(request);
  useEffect(() => {
    latest.current = request;
  });
  const open = useCallback(
    (work: SearchItem) => {
      rememberSearch(latest.current.q);
      openWork(work, latest.current);
    },
    [openWork],
  );

  const whereabouts = ({ formats }: SearchItem): string => {
    const holdings = formats
      .flatMap((offer) => offer.holdings)
      .filter(({ libraryId }) => request.library.length === 0 || request.library.includes(libraryId));
    const onShelf = [
      ...new Set(holdings.filter((holding) => holding.copiesAvailable > 0).map(({ libraryId }) => libraryId)),
    ];
    if (onShelf.length > 0) return `On the shelf at ${namesInBrief(inOrder(onShelf, String).map(shortNameOf))}`;
    const copies = holdings.reduce((sum, holding) => sum + holding.copiesTotal, 0);
    return copies > 0
      ? `${counted(copies, 'copy', 'copies')}${request.library.length ? ' there' : ''}, none on the shelf`
      : '';
  };

  const more = (): void => void search.fetchNextPage({ cancelRefetch: false });
  const footer = search.hasNextPage && (
    <View style={styles.footer}>
      {search.isFetchNextPageError && <Notice message={search.error.message} />}
      <Button
        look="outlined"
        label={search.isFetchNextPageError ? 'Retry' : 'Show more'}
        busy={search.isFetchingNextPage}
        onPress={more}
      />
    </View>
  );
  const renderWork = ({ item }: { item: SearchItem }): ReactElement => {
    const shared = { work: item, whereabouts: whereabouts(item), onOpen: open };
    return grid ? <WorkTile {...shared} width={tileWidth} /> : <WorkRow {...shared} onTag={openSearch} />;
  };
  return (
    <FlashList
      ref={list}
      key={`${grid}${columns}`}
      data={items}
      numColumns={columns}
      keyExtractor={(work) => work.workId}
      renderItem={renderWork}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISSES_KEYBOARD}
      onEndReached={() => search.hasNextPage && !search.isError && !search.isPlaceholderData && more()}
      ListHeaderComponent={header}
      ListFooterComponent={footer || null}
      contentContainerStyle={grid ? styles.grid : undefined}
    />
  );
}

const styles = StyleSheet.create({
  footer: { padding: space.lg, gap: space.md },
  grid: { paddingHorizontal: space.md },
});
