import type { BookNote } from '@library/domain/book';
import { bodyOf, plainMarkup } from '@library/viewer/book/text';
import type { Spot } from '@library/viewer/protocol';
import { Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMarkup } from '../../hooks/reader/useMarkup';
import { useNativeType } from '../../hooks/reader/useNativeType';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { Loading } from '../kit/States';
import { NativeText } from './NativeText';

interface Props {
  book: OpenBook;
  note: BookNote;
  onJump: (to: Spot) => void;
  onLink: (href: string) => void;
  onClose: () => void;
}

/** A footnote over the page that it belongs to. */
export function NoteSheet({ book, note, onJump, onLink, onClose }: Props): ReactElement {
  const html = useMarkup(book, note)?.html;
  const type = useNativeType(book.manifest.direction === 'rtl' && book.manifest.writingMode === 'horizontal-tb');
  const [width, setWidth] = useState(0);
  return (
    <Sheet title="Note" onClose={onClose}>
      {html === null && <Notice message="This note could not be read." />}
      {/* Focus lets a keyboard scroll a long note. */}
      <View tabIndex={0} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Suspense fallback={<Loading />}>
          {html && <NativeText blocks={[plainMarkup(bodyOf(html))]} width={width} type={type} onLink={onLink} />}
        </Suspense>
      </View>
      {note.target && <Button look="outlined" label="Go to the notes" onPress={() => onJump(note.target!)} />}
    </Sheet>
  );
}
