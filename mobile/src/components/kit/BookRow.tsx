import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, themedStyles } from '../../theme';
import { Cover } from './Cover';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  book: { title: string; author: string; coverUrl: string | null };
  onPress: () => void;
  /** Replaces the title's line. */
  heading?: string;
  /** Replaces the author's line. */
  byline?: string;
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
  byline = book.author,
  localCoverUri,
  children,
  trailing,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tap role="link" onPress={onPress} style={styles.main}>
        <Cover book={book} width={64} localUri={localCoverUri} />
        <View style={styles.text}>
          <Text kind="row" numberOfLines={2}>
            {heading}
          </Text>
          {Boolean(byline) && (
            <Text ink="inkSoft" numberOfLines={1}>
              {byline}
            </Text>
          )}
          {children}
        </View>
      </Tap>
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
  main: { flex: 1, flexDirection: 'row', gap: space.md, paddingVertical: space.md, paddingHorizontal: space.lg },
  text: { flex: 1, gap: space.xs },
  trailing: { justifyContent: 'center', paddingRight: space.sm },
}));
