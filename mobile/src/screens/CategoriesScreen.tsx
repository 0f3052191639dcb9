import { counted } from '@library/domain/counts';
import type { Category } from '@library/domain/schemas/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/kit/Button';
import { Screen, Scroll } from '../components/kit/Screen';
import { Answered, Empty } from '../components/kit/States';
import { Tap } from '../components/kit/Tap';
import { Text } from '../components/kit/Text';
import { useCategories } from '../hooks/useCatalogue';
import { useStackedSearch } from '../hooks/useStackedSearch';
import { radius, space } from '../theme';
import { BINDINGS } from '../theme/bindings';

const E_FORMATS = 'ebook|audiobook';

const stockOf = ({ ebooks, audiobooks }: Category): string =>
  [ebooks && counted(ebooks, 'e-book'), audiobooks && counted(audiobooks, 'audiobook')].filter(Boolean).join('\n');

export default function CategoriesScreen(): ReactElement {
  const categories = useCategories();
  const openSearch = useStackedSearch();
  return (
    <Screen title="E-Library">
      <Answered query={categories}>
        {(all) =>
          all.length === 0 ? (
            <Empty icon="reader-outline" title="No e-books or audiobooks yet">
              <Button label="Browse the print catalogue" onPress={() => openSearch({ format: 'print' })} />
            </Empty>
          ) : (
            <Scroll query={categories}>
              <Text ink="inkSoft">E-books and audiobooks by category, to read or hear in this app.</Text>
              <View style={styles.tiles}>
                {all.map((category, at) => {
                  const { cloth, label } = BINDINGS[at % BINDINGS.length]!;
                  return (
                    <Tap
                      key={category.name}
                      role="link"
                      onPress={() => openSearch({ category: category.name, format: E_FORMATS })}
                      style={[styles.tile, { backgroundColor: cloth }]}
                    >
                      <Text kind="row" style={{ color: label }}>
                        {category.name}
                      </Text>
                      <Text kind="meta" style={{ color: label }}>
                        {stockOf(category)}
                      </Text>
                    </Tap>
                  );
                })}
              </View>
              <Button
                look="outlined"
                label="All e-books and audiobooks"
                onPress={() => openSearch({ format: E_FORMATS })}
              />
            </Scroll>
          )
        }
      </Answered>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexGrow: 1,
    flexBasis: 132,
    minHeight: 96,
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.panel,
  },
});
