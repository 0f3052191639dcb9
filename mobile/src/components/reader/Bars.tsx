import { lastReached } from '@library/viewer/book/map';
import type { Step } from '@library/viewer/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bookmarksShowing, toggleBookmark } from '../../hooks/reader/annotations';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import type { Place } from '../../hooks/reader/usePlace';
import { radius, space, TARGET, themedStyles } from '../../theme';
import { pageNumberOf, pagesLeftInChapter, percentOf } from '../../wording/reading';
import { IconButton } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';
import type { Overlay } from './Overlays';

/** The bars keep their height, so that large system text cannot squeeze the page. */
const BAR_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

interface TopBarProps {
  book: OpenBook;
  place: Place;
  onLeave: () => void;
  onOpen: (overlay: Overlay) => void;
}

/** The running head, which offers the way back after a jump. */
export function TopBar({ book, place, onLeave, onOpen }: TopBarProps): ReactElement {
  const styles = useStyles();
  const bookmarks = book.useReading((reading) => reading.bookmarks);
  const { showing, wayBack } = place;
  const marked = Boolean(showing && bookmarksShowing(book, bookmarks, showing).length);
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" ink="inkFaint" onPress={onLeave} />
      <IconButton icon="list-outline" label="Contents" ink="inkFaint" onPress={() => onOpen({ kind: 'contents' })} />
      <View style={styles.middle}>
        {wayBack ? (
          <Chip
            icon="arrow-undo"
            label={`Return to ${percentOf(book.map.fractionOf(wayBack))}%`}
            onPress={place.goBack}
          />
        ) : (
          <Text kind="chip" ink="inkFaint" heading={1} {...BAR_TEXT}>
            {book.map.chapterAt(place.spot)?.name ?? book.manifest.title}
          </Text>
        )}
      </View>
      <IconButton
        icon="text-outline"
        label="Appearance"
        ink="inkFaint"
        onPress={() => onOpen({ kind: 'appearance' })}
      />
      <IconButton
        icon={marked ? 'bookmark' : 'bookmark-outline'}
        label={marked ? 'Remove bookmark' : 'Add bookmark'}
        ink={marked ? 'accent' : 'inkFaint'}
        disabled={!showing}
        onPress={() => toggleBookmark(book, showing!)}
      />
    </View>
  );
}

interface BottomBarProps {
  book: OpenBook;
  place: Place;
  controls: boolean;
  onControls: () => void;
}

/** The running foot: progress between the two page buttons, which change sides in a right-to-left book. */
export function BottomBar({ book: { manifest }, place, controls, onControls }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const { showing, percent, spot, view } = place;
  const rightward: Step = manifest.direction === 'rtl' ? -1 : 1;
  const printPage = manifest.pageList[lastReached(manifest.pageList, spot)];
  const left = showing?.pagesLeft === undefined ? undefined : pagesLeftInChapter(showing.pagesLeft);
  const progress = [
    `${percent}%`,
    printPage && `Page ${pageNumberOf(printPage.label)}`,
    showing?.atEnd ? 'The end' : left,
  ]
    .filter(Boolean)
    .join('  ·  ');

  const pageButton = (side: Step): ReactElement => {
    const step = (side * rightward) as Step;
    return (
      <IconButton
        icon={side > 0 ? 'arrow-forward-outline' : 'arrow-back-outline'}
        label={step > 0 ? 'Next page' : 'Previous page'}
        ink="inkFaint"
        style={(step > 0 ? showing?.atEnd : showing?.atStart) && styles.spent}
        onPress={() => view.current?.turn(step)}
      />
    );
  };
  return (
    <View style={styles.bar}>
      {pageButton(-1)}
      <Tap
        aria-label={`Reading controls. ${progress}`}
        aria-expanded={controls}
        onPress={onControls}
        style={styles.middle}
      >
        <Text kind="meta" ink="inkFaint" {...BAR_TEXT}>
          {progress}
        </Text>
        <View style={[styles.track, rightward < 0 && styles.fromRight]}>
          <View style={[styles.read, { width: `${percent}%` }]} />
        </View>
      </Tap>
      {pageButton(1)}
    </View>
  );
}

export const BAR_HEIGHT = TARGET + space.sm;

const useStyles = themedStyles((colors) => ({
  bar: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  middle: { flex: 1, alignItems: 'center', gap: space.xs },
  spent: { opacity: 0.3 },
  track: { width: 2 * TARGET, height: 2, borderRadius: radius.pill, backgroundColor: colors.line },
  fromRight: { alignItems: 'flex-end' },
  read: { height: 2, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
