import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import type { Place } from '../../hooks/reader/usePlace';
import { useReadingPace } from '../../stores/readingPace';
import { radius, space, TARGET, themedStyles, useColors } from '../../theme';
import { percentOf, readingTime } from '../../wording/reading';
import { IconButton } from '../kit/Button';
import { Icon, type IconName } from '../kit/Icon';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';
import type { Overlay } from './Overlays';

const SHORTCUTS: { icon: IconName; label: string; overlay: Overlay }[] = [
  { icon: 'search-outline', label: 'Search in book', overlay: { kind: 'search' } },
  { icon: 'bookmarks-outline', label: 'Bookmarks', overlay: { kind: 'contents', list: 'Bookmarks' } },
  { icon: 'create-outline', label: 'Highlights', overlay: { kind: 'contents', list: 'Highlights' } },
];

interface Props {
  book: OpenBook;
  place: Place;
  onOpen: (overlay: Overlay) => void;
}

/** What a tap in the middle brings up: the whole-book slider, time left and the ways into the book. */
export function ControlPanel({ book: { manifest, map }, place, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { charsPerMinute } = useReadingPace();
  const [held, setHeld] = useState<number>();
  const spot = held === undefined ? place.spot : map.spotAt(held);
  const percent = held === undefined ? place.percent : percentOf(held);
  const timeUntil = (position: number): string => readingTime((position - map.positionOf(spot)) / charsPerMinute);
  const rtl = manifest.direction === 'rtl';

  const chapterButton = (right: boolean): ReactElement => {
    const onward = right !== rtl;
    const to = onward ? map.chapterEnd(spot) : map.chapterBefore(place.showing?.first ?? spot);
    return (
      <IconButton
        icon={right ? 'play-skip-forward-outline' : 'play-skip-back-outline'}
        label={onward ? 'Next chapter' : 'Previous chapter'}
        disabled={!to || !manifest.parts[to.part]}
        onPress={() => place.jump(to!)}
      />
    );
  };

  return (
    <View style={styles.panel}>
      <Text kind="label" centered numberOfLines={1}>
        {map.chapterAt(spot)?.name ?? manifest.title}
      </Text>
      <Text kind="meta" ink="inkSoft" centered>
        {percent}%
        {manifest.layout !== 'fixed' &&
          `  ·  ${timeUntil(map.positionOf(map.chapterEnd(spot)))} left in chapter  ·  ${timeUntil(map.length)} in book`}
      </Text>
      <View style={styles.row}>
        {chapterButton(false)}
        <Slider
          aria-label="Place in book"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          inverted={rtl}
          tapToSeek
          value={map.fractionOf(place.spot)}
          onValueChange={setHeld}
          onSlidingComplete={(fraction) => {
            setHeld(undefined);
            place.jump(map.spotAt(fraction));
          }}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.lineStrong}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        {chapterButton(true)}
      </View>
      <View style={[styles.row, styles.shortcuts]}>
        {SHORTCUTS.map(({ icon, label, overlay }) => (
          <Tap key={label} onPress={() => onOpen(overlay)} style={styles.shortcut}>
            <Icon name={icon} size={22} ink="accent" />
            <Text kind="meta" ink="inkSoft" centered>
              {label}
            </Text>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '94%',
    maxWidth: 520,
    gap: space.xs,
    paddingTop: space.lg,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 6px 28px -8px ${colors.scrim}`,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  slider: { flex: 1, height: TARGET },
  shortcuts: { borderTopWidth: 1, borderColor: colors.line },
  shortcut: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.md },
}));
