import { toSpot } from '@library/viewer/book/locator';
import { tidy } from '@library/viewer/book/search';
import type { Spot } from '@library/viewer/protocol';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { removeBookmarks } from '../../hooks/reader/annotations';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import { space } from '../../theme';
import { IconButton } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Empty } from '../kit/States';
import { Text } from '../kit/Text';
import { Chapters } from './Chapters';
import { Quote } from './Highlighting';
import { PlaceRow } from './PlaceRow';
import { Segments } from './Segments';

const LIST_NAMES = { Chapters: 'Chapters', Bookmarks: 'Bookmarks', Highlights: 'Highlights' };
export type ListName = keyof typeof LIST_NAMES;

interface ListProps {
  book: OpenBook;
  onJump: (to: Spot) => void;
}

function Bookmarks({ book, onJump }: ListProps): ReactElement {
  const bookmarks = book.useReading((reading) => reading.bookmarks);
  if (!bookmarks.length)
    return <Empty icon="bookmark-outline" title="No bookmarks yet" message="Tap the ribbon above a page to mark it." />;
  return (
    <FlashList
      data={bookmarks}
      renderItem={({ item }) => {
        const spot = toSpot(book.manifest, book.map, item);
        const remove = (
          <IconButton icon="trash-outline" label="Delete bookmark" onPress={() => removeBookmarks(book, [item])} />
        );
        return (
          <PlaceRow book={book} spot={spot} action={remove} onPress={() => onJump(spot)}>
            <Text numberOfLines={2}>{tidy(item.text.highlight).trim() || 'A page without words'}</Text>
          </PlaceRow>
        );
      }}
    />
  );
}

function Highlights({ book, onJump }: ListProps): ReactElement {
  const highlights = book.useReading((reading) => reading.highlights);
  if (!highlights.length)
    return (
      <Empty
        icon="create-outline"
        title="No highlights yet"
        message="Select some words on a page, then pick a colour."
      />
    );
  return (
    <FlashList
      data={highlights}
      renderItem={({ item }) => {
        const spot = toSpot(book.manifest, book.map, item.locator);
        return (
          <PlaceRow book={book} spot={spot} onPress={() => onJump(spot)}>
            <Quote highlight={item} lines={3} />
            {Boolean(item.note) && <Text ink="inkSoft">{item.note}</Text>}
          </PlaceRow>
        );
      }}
    />
  );
}

interface Props extends ListProps {
  at: Spot;
  first?: ListName;
  onClose: () => void;
}

export function ContentsSheet({ book, at, first = 'Chapters', onJump, onClose }: Props): ReactElement {
  const [list, setList] = useState(first);
  return (
    <Sheet title="Contents" holdsList onClose={onClose}>
      <View style={styles.switcher}>
        <Segments label="List" options={LIST_NAMES} chosen={list} onChoose={setList} />
      </View>
      {list === 'Chapters' && <Chapters book={book} at={at} onJump={onJump} />}
      {list === 'Bookmarks' && <Bookmarks book={book} onJump={onJump} />}
      {list === 'Highlights' && <Highlights book={book} onJump={onJump} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ switcher: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
