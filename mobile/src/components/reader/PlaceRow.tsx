import type { Spot } from '@library/viewer/protocol';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import { space, themedStyles } from '../../theme';
import { percentOf } from '../../wording/reading';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';

interface Props {
  book: OpenBook;
  spot: Spot;
  onPress: () => void;
  /** A button at the end of the row. */
  action?: ReactNode;
  children: ReactNode;
}

/** A bookmark, highlight or search hit in a list: its chapter and percent above its words. */
export function PlaceRow({ book: { manifest, map }, spot, onPress, action, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tap onPress={onPress} style={styles.place}>
        <View style={styles.where}>
          <Text kind="badge" ink="accent" numberOfLines={1} style={styles.chapter}>
            {map.chapterAt(spot)?.name ?? manifest.title}
          </Text>
          <Text kind="meta" ink="inkFaint">
            {percentOf(map.fractionOf(spot))}%
          </Text>
        </View>
        {children}
      </Tap>
      {action}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  place: { flex: 1, gap: space.xs, paddingVertical: space.md },
  where: { flexDirection: 'row', gap: space.sm },
  chapter: { flexShrink: 1 },
}));
