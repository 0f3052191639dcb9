import type { BookNote } from '@library/domain/book';
import type { Passage, Spot } from '@library/viewer/protocol';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { BookSearch } from '../../hooks/reader/useBookSearch';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import { Dialog } from '../kit/Sheet';
import { AppearanceSheet } from './AppearanceSheet';
import { ContentsSheet, type ListName } from './ContentsSheet';
import { HighlightSheet } from './Highlighting';
import { NoteSheet } from './NoteSheet';
import { PictureZoom } from './PictureZoom';
import { SearchSheet } from './SearchSheet';

export type Overlay =
  | { kind: 'contents'; list?: ListName }
  | { kind: 'appearance' }
  | { kind: 'search' }
  | { kind: 'highlight'; id: string; writing?: boolean }
  | { kind: 'note'; note: BookNote }
  | { kind: 'picture'; url: string; label: string }
  | { kind: 'outside'; outside: string };

interface Props {
  overlay: Overlay;
  book: OpenBook;
  search: BookSearch;
  at: Spot;
  /** A passage is marked on arrival. */
  onJump: (to: Spot, passage?: Passage) => void;
  onLink: (href: string) => void;
  onClose: () => void;
}

/** The one sheet or dialog that lies over the book. */
export function Overlays({ overlay, book, search, at, onJump, onLink, onClose }: Props): ReactElement {
  switch (overlay.kind) {
    case 'contents':
      return <ContentsSheet book={book} at={at} first={overlay.list} onJump={onJump} onClose={onClose} />;
    case 'appearance':
      return <AppearanceSheet fixed={book.manifest.layout === 'fixed'} onClose={onClose} />;
    case 'search':
      return <SearchSheet book={book} search={search} onJump={onJump} onClose={onClose} />;
    case 'highlight':
      return <HighlightSheet book={book} id={overlay.id} writing={overlay.writing} onClose={onClose} />;
    case 'note':
      return <NoteSheet book={book} note={overlay.note} onJump={onJump} onLink={onLink} onClose={onClose} />;
    case 'picture':
      return <PictureZoom url={overlay.url} label={overlay.label} onClose={onClose} />;
    case 'outside':
      return (
        <Dialog
          eyebrow="Outside this book"
          title="Open this link?"
          message={overlay.outside}
          confirmLabel="Open link"
          cancelLabel="Keep reading"
          onConfirm={() => void Linking.openURL(overlay.outside).then(onClose, onClose)}
          onClose={onClose}
        />
      );
  }
}
