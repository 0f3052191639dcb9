import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { indexAt, usePlayback, type OpenAudiobook } from '../../stores/listening';
import { space, themedStyles } from '../../theme';
import { clockTime } from '../../wording/durations';
import { chosenState } from '../kit/Chip';
import { Icon } from '../kit/Icon';
import { Sheet } from '../kit/Sheet';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';

/** About this many rows fit on the smallest phone. */
const ROWS_IN_VIEW = 8;

export function ChapterSheet({ book, onClose }: { book: OpenAudiobook; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { chapters } = book.manifest;
  const current = usePlayback(({ position }) => indexAt(chapters, position));
  return (
    <Sheet title="Chapters" holdsList onClose={onClose}>
      <FlashList
        data={chapters}
        extraData={current}
        initialScrollIndex={current < ROWS_IN_VIEW ? undefined : current - 2}
        renderItem={({ item, index }) => (
          <Tap
            {...chosenState(index === current)}
            onPress={() => {
              book.seek(item.start);
              onClose();
            }}
            style={[styles.row, index === current && styles.current]}
          >
            <Text kind={index === current ? 'label' : 'body'} style={styles.title}>
              {item.title}
            </Text>
            {index === current && <Icon name="volume-medium" ink="accent" />}
            <Text kind="chip" ink="inkSoft">
              {clockTime(item.duration)}
            </Text>
          </Tap>
        )}
      />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  current: { backgroundColor: colors.tint },
  title: { flex: 1 },
}));
