import { firstPassing } from '@library/viewer/book/map';
import { blocksOf, bodyOf, plainMarkup, textOf } from '@library/viewer/book/text';
import { SNIPPET_LENGTH, type Spot, type Step } from '@library/viewer/protocol';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useMarkup } from '../../hooks/reader/useMarkup';
import { useNativeType } from '../../hooks/reader/useNativeType';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import type { BookView, Showing } from '../../hooks/reader/usePlace';
import { useReaderSettings } from '../../stores/readerSettings';
import { column, space } from '../../theme';
import { READING_TYPE } from '../../theme/reading';
import { Button } from '../kit/Button';
import { NativeText } from './NativeText';

/** The share of the screen that the page buttons scroll by. */
const STRIDE = 0.9;
const SLACK = 2;

interface Props {
  book: OpenBook;
  at: Spot;
  onShow: (showing: Showing) => void;
  onLink: (href: string) => void;
  onFail: () => void;
  ref: Ref<BookView>;
}

/** The book as scrolling native text, a part at a time, for screen readers and very large type. */
export function TextView({ book, at, onShow, onLink, onFail, ref }: Props): ReactElement {
  const { parts } = book.manifest;
  const [aim, setAim] = useState<{ spot: Spot; cause: Showing['cause'] }>({ spot: at, cause: 'layout' });
  const { part } = aim.spot;
  const read = useMarkup(book, parts[part]!);
  const html = read?.document === parts[part] ? read?.html : undefined;
  const { blocks, markup, text, tops } = useMemo(() => {
    const blocks = html ? blocksOf(html) : [];
    const markup = blocks.map((block) => plainMarkup(block.markup));
    return { blocks, markup, text: html ? textOf(bodyOf(html)) : '', tops: [] as number[] };
  }, [html]);

  const type = useNativeType(parts[part]!.direction === 'rtl');
  const margin = READING_TYPE.margins[useReaderSettings((settings) => settings.margins)];
  const scroller = useRef<ScrollView>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  /** The place is kept at the top until the reader scrolls away from it. */
  const now = useRef({ block: 0, offset: 0, y: 0, end: 0 });

  /** Native text does not tell where its lines are, so a long block is taken as even stretches of half a screen. */
  const stretchesOf = (block: number): { count: number; chars: number; height: number } => {
    const height = (tops[block + 1] ?? now.current.end) - (tops[block] ?? 0);
    const chars = (blocks[block + 1]?.offset ?? text.length) - blocks[block]!.offset;
    const count = frame.height ? Math.max(Math.floor((2 * height) / frame.height), 1) : 1;
    return { count, chars: Math.max(chars, 1) / count, height: Math.max(height, 1) / count };
  };
  const yOfPlace = (): number => {
    const { block, offset } = now.current;
    if (!blocks[block]) return 0;
    const { count, chars, height } = stretchesOf(block);
    const stretch = Math.min(Math.max(Math.floor((offset - blocks[block].offset) / chars), 0), count - 1);
    return (tops[block] ?? 0) + stretch * height;
  };

  const report = (place: Spot, cause: Showing['cause']): void => {
    const { block, y, end } = now.current;
    const following = blocks[block + 1];
    onShow({
      cause,
      place,
      text: text.slice(place.offset, place.offset + SNIPPET_LENGTH),
      first: { part, offset: block ? blocks[block]!.offset : 0 },
      next: following ? { part, offset: following.offset } : { part: part + 1, offset: 0 },
      atStart: part === 0 && block === 0 && yOfPlace() <= (tops[0] ?? 0),
      atEnd: part === parts.length - 1 && !following && (!end || y + frame.height >= end),
    });
  };
  const scrollTo = (y: number): void => {
    now.current.y = y;
    scroller.current?.scrollTo({ y, animated: false });
  };
  const moveTo = (y: number): void => {
    now.current.y = y;
    const block = Math.max(firstPassing(blocks.length, (index) => (tops[index] ?? Infinity) > y + SLACK) - 1, 0);
    if (!blocks[block]) return;
    const { count, chars, height } = stretchesOf(block);
    const stretch = Math.min(Math.max(Math.floor((y + SLACK - (tops[block] ?? 0)) / height), 0), count - 1);
    if (block === now.current.block && Math.abs((tops[block] ?? 0) + stretch * height - yOfPlace()) < SLACK) return;
    const offset = blocks[block].offset + Math.ceil(stretch * chars);
    Object.assign(now.current, { block, offset });
    report({ part, offset }, 'turn');
  };
  const pin = (): void => scrollTo(yOfPlace());

  const arrive = useEffectEvent(() => {
    if (html === null) onFail();
    if (!html) return;
    now.current.block = Math.max(
      firstPassing(blocks.length, (index) => blocks[index]!.offset > aim.spot.offset) - 1,
      0,
    );
    now.current.offset = aim.spot.offset;
    pin();
    report({ part, offset: aim.spot.offset, pictures: aim.spot.pictures }, aim.cause);
  });
  useEffect(() => arrive(), [aim, html]);

  const enter = (step: Step): void => {
    const to = parts[part + step];
    if (to) setAim({ spot: { part: part + step, offset: step > 0 ? 0 : to.chars }, cause: 'turn' });
  };
  useImperativeHandle(ref, () => ({
    go: (spot) => setAim({ spot, cause: 'jump' }),
    turn(step) {
      const { y, end } = now.current;
      if (step > 0 ? y + frame.height >= end : y <= SLACK) return enter(step);
      const to = Math.max(y + step * STRIDE * frame.height, 0);
      scrollTo(to);
      moveTo(to);
    },
    deselect() {},
  }));

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      scrollEventThrottle={100}
      onLayout={({ nativeEvent: { layout } }) => setFrame(layout)}
      onScroll={({ nativeEvent }) => moveTo(nativeEvent.contentOffset.y)}
      // Room for the last block to reach the top.
      contentContainerStyle={[column, { paddingHorizontal: margin, paddingBottom: frame.height }]}
    >
      <View
        key={html ? part : -1}
        onLayout={({ nativeEvent }) => {
          now.current.end = nativeEvent.layout.height;
          if (now.current.block === blocks.length - 1) pin();
        }}
      >
        <NativeText
          blocks={markup}
          width={Math.min(frame.width, column.maxWidth as number) - 2 * margin}
          type={type}
          onLink={onLink}
          onBlockLayout={(block, top) => {
            tops[block] = top;
            if (block === now.current.block || block === now.current.block + 1) pin();
          }}
        />
      </View>
      {Boolean(html) && part < parts.length - 1 && (
        <Button look="outlined" label="Read on" onPress={() => enter(1)} style={{ marginTop: space.lg }} />
      )}
    </ScrollView>
  );
}
