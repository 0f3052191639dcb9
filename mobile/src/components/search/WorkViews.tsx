import { fullTitle } from '@library/domain/fullTitle';
import type { SearchItem } from '@library/domain/schemas/search';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { BookRow } from '../kit/BookRow';
import { Cover } from '../kit/Cover';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';
import { FormatBadges } from './FormatBadges';

interface Props {
  work: SearchItem;
  /** Which libraries have it on the shelf. */
  whereabouts: string;
  onOpen: (work: SearchItem) => void;
}

export const WorkRow = memo(function WorkRow({ work, whereabouts, onOpen }: Props): ReactElement {
  const title = [fullTitle(work), work.subtitle].filter(Boolean).join(': ');
  return (
    <BookRow
      book={work}
      heading={title}
      byline={[work.author, work.year].filter(Boolean).join(' · ')}
      onPress={() => onOpen(work)}
    >
      <FormatBadges formats={work.formats} />
      {Boolean(whereabouts) && (
        <Text kind="meta" ink="inkFaint" numberOfLines={1}>
          {whereabouts}
        </Text>
      )}
    </BookRow>
  );
});

export const WorkTile = memo(function WorkTile({ work, whereabouts, onOpen }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap role="link" onPress={() => onOpen(work)} style={styles.tile}>
      <View style={styles.cover}>
        <Cover book={work} width={132} />
      </View>
      <Text kind="label" numberOfLines={2}>
        {fullTitle(work)}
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
  cover: { alignItems: 'center', marginBottom: space.xs },
}));
