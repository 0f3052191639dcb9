import { fullTitle } from '@library/domain/fullTitle';
import type { SearchItem } from '@library/domain/schemas/search';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SearchParams } from '../../routes';
import { radius, space, themedStyles } from '../../theme';
import { BookRow } from '../kit/BookRow';
import { Chip } from '../kit/Chip';
import { Cover } from '../kit/Cover';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';
import { FormatBadges } from './FormatBadges';

const WIDEST_COVER = 132;
/** A tile's margin and padding on both sides. */
const TILE_FRAME = 2 * (space.xs + space.md);

const headingOf = (work: SearchItem): string => [fullTitle(work), work.subtitle].filter(Boolean).join(': ');

interface Props {
  work: SearchItem;
  /** Which libraries have it on the shelf. */
  whereabouts: string;
  onOpen: (work: SearchItem) => void;
}

export const WorkRow = memo(function WorkRow({
  work,
  whereabouts,
  onOpen,
  onTag,
}: Props & { onTag: (search: SearchParams) => void }): ReactElement {
  const styles = useStyles();
  const { author, category, year } = work;
  const tags = (
    <>
      {Boolean(author) && (
        <Chip small role="link" icon="person-outline" label={author} onPress={() => onTag({ q: author })} />
      )}
      {Boolean(category) && (
        <Chip
          small
          role="link"
          icon="pricetag-outline"
          label={category}
          onPress={() => onTag({ category })}
          style={styles.category}
        />
      )}
    </>
  );
  return (
    <BookRow book={work} heading={headingOf(work)} tags={tags} onPress={() => onOpen(work)}>
      <FormatBadges formats={work.formats}>
        {year !== null && (
          <Text kind="meta" ink="inkSoft" style={styles.year}>
            {year}
          </Text>
        )}
      </FormatBadges>
      {Boolean(whereabouts) && (
        <Text kind="meta" ink="inkFaint" numberOfLines={1}>
          {whereabouts}
        </Text>
      )}
    </BookRow>
  );
});

export const WorkTile = memo(function WorkTile({
  work,
  whereabouts,
  onOpen,
  width,
}: Props & { width: number }): ReactElement {
  const styles = useStyles();
  return (
    <Tap role="link" onPress={() => onOpen(work)} style={styles.tile}>
      <View style={styles.cover}>
        <Cover book={work} width={Math.min(WIDEST_COVER, width - TILE_FRAME)} />
      </View>
      <Text kind="label" numberOfLines={2}>
        {headingOf(work)}
      </Text>
      <Text kind="meta" ink="inkSoft" numberOfLines={1}>
        {work.author}
      </Text>
      <FormatBadges formats={work.formats} />
      <Text kind="meta" ink="inkFaint" numberOfLines={2}>
        {whereabouts}
      </Text>
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: space.xs,
    margin: space.xs,
    padding: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  category: { flexShrink: 0, maxWidth: '45%' },
  year: { marginLeft: space.xs },
  cover: { alignItems: 'center', marginBottom: space.xs },
}));
