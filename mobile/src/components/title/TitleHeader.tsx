import { fullTitle } from '@library/domain/fullTitle';
import type { TitleDetail } from '@library/domain/schemas/title';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStackedSearch } from '../../hooks/useStackedSearch';
import { space } from '../../theme';
import { Chip, ChipGroup } from '../kit/Chip';
import { Cover } from '../kit/Cover';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';

const WIDEST_COVER = 140;
const COVER_SHARE = 0.3;

export function TitleHeader({ title }: { title: TitleDetail }): ReactElement {
  const openSearch = useStackedSearch();
  const coverWidth = Math.min(WIDEST_COVER, Math.round(useWindowDimensions().width * COVER_SHARE));
  const { subtitle, originalTitle, author, originalAuthor, publisher, year, category } = title;
  return (
    <View style={styles.header}>
      <Cover book={title} width={coverWidth} />
      <View style={styles.text}>
        <Text kind="title" heading={2} selectable>
          {fullTitle(title)}
        </Text>
        {[subtitle, originalTitle].filter(Boolean).map((line) => (
          <Text key={line} ink="inkSoft">
            {line}
          </Text>
        ))}
        {Boolean(author) && (
          <Tap role="link" onPress={() => openSearch({ q: author })}>
            <Text kind="label" ink="accent">
              {[author, originalAuthor].filter(Boolean).join(' · ')}
            </Text>
          </Tap>
        )}
        <Text kind="meta" ink="inkFaint">
          {[publisher, year].filter(Boolean).join(' · ')}
        </Text>
        {Boolean(category) && (
          <ChipGroup>
            <Chip role="link" icon="pricetag-outline" label={category} onPress={() => openSearch({ category })} />
          </ChipGroup>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.lg },
  text: { flex: 1, gap: 2 },
});
