import { follow } from '@library/viewer/book/links';
import type { EngineEvent, Mark, Passage, Spot } from '@library/viewer/protocol';
import { Suspense, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addHighlight, passageOf } from '../../hooks/reader/annotations';
import { useBookSearch } from '../../hooks/reader/useBookSearch';
import { useTextView } from '../../hooks/reader/useLook';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import { usePlace } from '../../hooks/reader/usePlace';
import { useGoBack } from '../../hooks/useGoBack';
import { useColors } from '../../theme';
import { selectionOf, washOf, type Highlighter } from '../../theme/reading';
import { Loading } from '../kit/States';
import { BottomBar, TopBar } from './Bars';
import { ControlPanel } from './ControlPanel';
import { SelectionBar } from './Highlighting';
import { Overlays, type Overlay } from './Overlays';
import { PagedView } from './PagedView';
import { TextView } from './TextView';

/** An open book with its bars, controls and sheets. */
export function ReadingDesk({ book, onFail }: { book: OpenBook; onFail: () => void }): ReactElement {
  const colors = useColors();
  const place = usePlace(book);
  const search = useBookSearch(book);
  const textView = useTextView();
  const leave = useGoBack();
  const highlights = book.useReading((reading) => reading.highlights);
  const [controls, setControls] = useState(false);
  const [overlay, setOverlay] = useState<Overlay>();
  const [selection, setSelection] = useState<(Passage & { text: string }) | null>(null);
  const [found, setFound] = useState<Passage>();

  const marks = useMemo(
    (): Mark[] => [
      ...highlights.map((mark) => ({ ...passageOf(book, mark), id: mark.id, color: washOf(mark.color, colors) })),
      ...(found ? [{ ...found, id: '', color: selectionOf(colors) }] : []),
    ],
    [book, highlights, found, colors],
  );

  const open = (next?: Overlay): void => {
    setControls(false);
    setOverlay(next);
  };
  const jump = (to: Spot, passage?: Passage): void => {
    open();
    setFound(passage);
    place.jump(to);
  };
  const followLink = async (href: string): Promise<void> => {
    const destination = await follow(book.files, book.manifest, href);
    if (!destination) return;
    if ('spot' in destination) jump(destination.spot);
    else open('note' in destination ? { kind: 'note', ...destination } : { kind: 'outside', ...destination });
  };
  const onLink = (href: string): void => void followLink(href).catch(onFail);

  const onEvent = (event: EngineEvent): void => {
    if (event.type === 'page') {
      place.onShow(event);
      if (event.cause !== 'turn') return;
      setControls(false);
      setFound(undefined);
      if (selection) place.view.current?.deselect();
    } else if (event.type === 'middleTap') setControls(!controls);
    else if (event.type === 'link') onLink(event.href);
    else if (event.type === 'picture') open({ kind: 'picture', url: event.url, label: event.label });
    else if (event.type === 'selection') setSelection(event.passage);
    else if (event.type === 'markTap') open(event.id ? { kind: 'highlight', id: event.id } : undefined);
    else if (event.type === 'failed') onFail();
  };

  const highlight = (color: Highlighter, withNote: boolean): void => {
    const id = addHighlight(book, selection!, color);
    place.view.current?.deselect();
    setSelection(null);
    if (withNote) open({ kind: 'highlight', id, writing: true });
  };

  return (
    <View style={styles.fill} onAccessibilityEscape={leave}>
      <TopBar book={book} place={place} onLeave={leave} onOpen={open} />
      <View style={styles.fill}>
        {textView ? (
          <Suspense fallback={<Loading />}>
            <TextView
              ref={place.view}
              book={book}
              at={place.spot}
              onShow={place.onShow}
              onLink={onLink}
              onFail={onFail}
            />
          </Suspense>
        ) : (
          <PagedView ref={place.view} book={book} at={place.spot} marks={marks} onEvent={onEvent} />
        )}
        {controls && <ControlPanel book={book} place={place} onOpen={open} />}
      </View>
      {selection && !textView ? (
        <SelectionBar onHighlight={highlight} />
      ) : (
        <BottomBar book={book} place={place} controls={controls} onControls={() => setControls(!controls)} />
      )}
      {overlay && (
        <Suspense>
          <Overlays
            {...{ overlay, book, search }}
            at={place.spot}
            onJump={jump}
            onLink={onLink}
            onClose={() => open()}
          />
        </Suspense>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
