import { counted } from '@library/domain/counts';
import { LONGEST_QUERY, MOST_HITS } from '@library/viewer/book/search';
import type { Passage, Spot } from '@library/viewer/protocol';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BookSearch } from '../../hooks/reader/useBookSearch';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import { space, themedStyles } from '../../theme';
import { washOf } from '../../theme/reading';
import { Field } from '../kit/Field';
import { Sheet } from '../kit/Sheet';
import { Empty } from '../kit/States';
import { Text } from '../kit/Text';
import { PlaceRow } from './PlaceRow';

function statusOf({ state, hits }: BookSearch): string {
  if (state === 'searching') return 'Searching…';
  if (state === 'failed') return 'Part of the book could not be searched.';
  if (hits.length === MOST_HITS) return `The first ${MOST_HITS} matches. Add a word to narrow them.`;
  return hits.length ? counted(hits.length, 'match', 'matches') : '';
}

interface Props {
  book: OpenBook;
  search: BookSearch;
  onJump: (to: Spot, passage: Passage) => void;
  onClose: () => void;
}

export function SearchSheet({ book, search, onJump, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { query, setQuery, hits, state } = search;
  return (
    <Sheet title="Search in book" holdsList onClose={onClose}>
      <View style={styles.head}>
        <Field
          label="Word or phrase"
          hideLabel
          placeholder="Word or phrase"
          icon="search"
          autoFocus={!query}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={LONGEST_QUERY}
          value={query}
          onChangeText={setQuery}
        />
        <Text aria-live="polite" kind="meta" ink="inkFaint">
          {statusOf(search)}
        </Text>
      </View>
      {state === 'done' && !hits.length ? (
        <Empty icon="search-outline" title="Not in this book" message="Try fewer words, or another spelling." />
      ) : (
        <FlashList
          key={query}
          data={hits}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          renderItem={({ item: { part, start, end, before, match, after } }) => (
            <PlaceRow
              book={book}
              spot={{ part, offset: start }}
              onPress={() => onJump({ part, offset: start }, { part, start, end })}
            >
              <Text numberOfLines={3}>
                {before}
                <Text style={styles.match}>{match}</Text>
                {after}…
              </Text>
            </PlaceRow>
          )}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  head: { gap: space.sm, paddingHorizontal: space.lg },
  match: { fontWeight: '700', backgroundColor: washOf('yellow', colors) },
}));
