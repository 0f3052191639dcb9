import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET, themedStyles } from '../../theme';
import { Cover } from './Cover';
import { Tap } from './Tap';
import { Text } from './Text';

const COVER_WIDTH = 64;

interface Props {
  book: { title: string; author: string; coverUrl: string | null };
  onPress: () => void;
  /** Replaces the title's line. */
  heading?: string;
  /** Small chips that lead elsewhere, at the foot of the row in place of the author's line. */
  tags?: ReactNode;
  localCoverUri?: string;
  /** Badges and details below the author. */
  children?: ReactNode;
  /** Controls at the end of the row, outside its own press area. */
  trailing?: ReactNode;
}

export function BookRow({
  book,
  onPress,
  heading = book.title,
  tags,
  localCoverUri,
  children,
  trailing,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.grow}>
        <Tap role="link" onPress={onPress} style={styles.main}>
          <Cover book={book} width={COVER_WIDTH} localUri={localCoverUri} />
          <View style={[styles.text, Boolean(tags) && styles.aboveTags]}>
            <Text kind="row" numberOfLines={2}>
              {heading}
            </Text>
            {!tags && Boolean(book.author) && (
              <Text ink="inkSoft" numberOfLines={1}>
                {book.author}
              </Text>
            )}
            {children}
          </View>
        </Tap>
        {tags && <View style={styles.tags}>{tags}</View>}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  grow: { flex: 1 },
  main: { flexGrow: 1, flexDirection: 'row', gap: space.md, paddingVertical: space.md, paddingHorizontal: space.lg },
  text: { flex: 1, gap: space.xs },
  // The tags lie over the foot of the row's press area: a screen reader cannot reach a control inside another.
  aboveTags: { paddingBottom: TARGET - space.lg },
  tags: {
    flexDirection: 'row',
    gap: space.xs,
    marginTop: -TARGET,
    marginLeft: space.lg + COVER_WIDTH + space.md,
    marginRight: space.lg,
    minHeight: TARGET,
    pointerEvents: 'box-none',
  },
  trailing: { justifyContent: 'center', paddingRight: space.sm },
}));
