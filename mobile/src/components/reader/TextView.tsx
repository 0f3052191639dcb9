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
  /** The block that holds the place is kept at the top until the reader scrolls away from it. */
  const now = useRef({ block: 0, y: 0, end: 0 });

  const report = (place: Spot, cause: Showing['cause']): void => {
    const { block } = now.current;
    const following = blocks[block + 1];
    onShow({
      cause,
      place,
      text: text.slice(place.offset, place.offset + SNIPPET_LENGTH),
      first: { part, offset: block ? blocks[block]!.offset : 0 },
      next: following ? { part, offset: following.offset } : { part: part + 1, offset: 0 },
      atStart: part === 0 && block === 0,
      atEnd: part === parts.length - 1 && !following,
    });
  };
  const scrollTo = (y: number): void => {
    now.current.y = y;
    scroller.current?.scrollTo({ y, animated: false });
  };
  const moveTo = (y: number): void => {
    now.current.y = y;
    const block = Math.max(firstPassing(blocks.length, (index) => (tops[index] ?? Infinity) > y + SLACK) - 1, 0);
    if (block === now.current.block) return;
    now.current.block = block;
    report({ part, offset: blocks[block]!.offset }, 'turn');
  };
  const pin = (): void => scrollTo(tops[now.current.block] ?? 0);

  const arrive = useEffectEvent(() => {
    if (html === null) onFail();
    if (!html) return;
    now.current.block = Math.max(
      firstPassing(blocks.length, (index) => blocks[index]!.offset > aim.spot.offset) - 1,
      0,
    );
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
      <View key={html ? part : -1} onLayout={({ nativeEvent }) => (now.current.end = nativeEvent.layout.height)}>
        <NativeText
          blocks={markup}
          width={Math.min(frame.width, column.maxWidth as number) - 2 * margin}
          type={type}
          onLink={onLink}
          onBlockLayout={(block, top) => {
            tops[block] = top;
            if (block === now.current.block) pin();
          }}
        />
      </View>
      {Boolean(html) && part < parts.length - 1 && (
        <Button look="outlined" label="Read on" onPress={() => enter(1)} style={{ marginTop: space.lg }} />
      )}
    </ScrollView>
  );
}
