import { fullTitle } from '@library/domain/fullTitle';
import { formatName } from '@library/domain/formats';
import type { SearchItem } from '@library/domain/schemas/search';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useOpenWork } from '../../hooks/useOpenWork';
import { space, useColors } from '../../theme';
import { Button } from '../kit/Button';
import { Cover } from '../kit/Cover';
import { Icon } from '../kit/Icon';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';
import { formatIcon } from './FormatBadges';

const COVER_WIDTH = 104;

interface Props {
  title: string;
  items: SearchItem[];
  /** A line below the heading. */
  caption?: string;
  /** Numbers the works, as a chart. */
  ranked?: boolean;
  onSeeAll?: () => void;
  /** Said in place of an empty list. Without it, nothing is drawn for one. */
  whenEmpty?: string;
}

/** A heading over a sideways line of covers, from edge to edge. */
export function WorkCarousel({ title, items, caption, ranked, onSeeAll, whenEmpty }: Props): ReactElement | null {
  const openWork = useOpenWork();
  const { page } = useColors();
  if (items.length === 0 && !whenEmpty) return null;

  const renderWork = ({ item, index }: { item: SearchItem; index: number }): ReactElement => {
    const held = item.formats.filter((offer) => offer.held);
    const name = [fullTitle(item), item.author, ...held.map(({ format, medium }) => formatName(format, medium))];
    return (
      <Tap role="link" aria-label={name.filter(Boolean).join(', ')} onPress={() => openWork(item)} style={styles.work}>
        <Cover book={item} width={COVER_WIDTH} />
        <View style={styles.marks}>
          {ranked && (
            <Text kind="badge" ink="accent" style={styles.grow}>
              No. {index + 1}
            </Text>
          )}
          {held.map((offer) => (
            <Icon key={offer.titleId} name={formatIcon(offer)} size={14} ink="inkFaint" />
          ))}
        </View>
        <Text kind="chip" numberOfLines={2}>
          {fullTitle(item)}
        </Text>
        <Text kind="meta" ink="inkFaint" numberOfLines={1}>
          {item.author}
        </Text>
      </Tap>
    );
  };

  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <View style={styles.grow}>
          <Text kind="section" heading={2}>
            {title}
          </Text>
          {Boolean(caption) && (
            <Text kind="meta" ink="inkFaint">
              {caption}
            </Text>
          )}
        </View>
        {onSeeAll && items.length > 0 && (
          <Button look="quiet" label="See all" aria-label={`See all: ${title}`} onPress={onSeeAll} />
        )}
      </View>
      <View>
        <FlatList
          horizontal
          data={items}
          keyExtractor={(work) => work.workId}
          renderItem={renderWork}
          ListEmptyComponent={<Text ink="inkSoft">{whenEmpty}</Text>}
          initialNumToRender={4}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.line}
        />
        <LinearGradient colors={[`${page}00`, page]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.fade} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.sm },
  grow: { flex: 1 },
  line: { gap: space.md, paddingHorizontal: space.lg },
  work: { width: COVER_WIDTH, justifyContent: 'flex-start', gap: 2 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
  fade: { position: 'absolute', top: 0, bottom: 0, right: 0, width: space.lg, pointerEvents: 'none' },
});
