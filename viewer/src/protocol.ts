/** The messages between the app and the page engine. All of them survive JSON. */
import type { BookManifest, BookTarget } from '@library/domain/book';

/** A place in a book as it is now cut into parts. A `Locator` is the form that is saved. */
export interface Spot extends BookTarget {
  /** Pictures have no characters, so several can share an offset. This many of them come before the place. */
  pictures?: number;
}

/** Characters of one part. */
export interface Passage {
  part: number;
  start: number;
  end: number;
}

export interface Mark extends Passage {
  id: string;
  color: string;
}

export interface FontFile {
  weight: string;
  style: string;
  unicodeRange: string;
  /** A `data:` URL. */
  url: string;
}

export interface Face {
  family: string;
  fallback: string;
  /** The first is the one that most text is set in. */
  files: FontFile[];
}

export interface Look {
  /** A CSS font list whose bundled family was sent with `face`, or null for the publisher's. */
  fontFamily: string | null;
  fontSize: number;
  lineHeight: number;
  /** On each side of a page, in CSS pixels. */
  margin: number;
  justify: boolean;
  colors: { dark: boolean; page: string; ink: string; link: string; selection: string };
  animate: boolean;
}

/** A part and its style sheets by file name, with every reference already a URL. */
export interface PartSource {
  html: string;
  sheets: Record<string, string>;
}

export type PagedBook = Pick<BookManifest, 'parts' | 'contents' | 'direction'>;
export type Step = 1 | -1;

export type Command =
  | { type: 'open'; book: PagedBook; look: Look; at: Spot }
  | { type: 'part'; part: number; source: PartSource | null }
  | { type: 'face'; face: Face }
  | { type: 'look'; look: Look }
  | { type: 'turn'; step: Step }
  | { type: 'key'; key: string }
  | { type: 'go'; to: Spot }
  | { type: 'marks'; marks: Mark[] }
  | { type: 'deselect' };

export const SNIPPET_LENGTH = 160;

export interface PageReport {
  /** The reader's place changes with a `turn` or a `jump`, never with a `layout`. */
  cause: 'turn' | 'jump' | 'layout';
  place: Spot;
  /** The text that follows the place, up to `SNIPPET_LENGTH`. */
  text: string;
  /** What is on screen: from `first` up to, but not including, `next`. */
  first: Spot;
  next: Spot;
  /** Pages after this one in the chapter: counted within a part, estimated beyond it. */
  pagesLeft: number;
  atStart: boolean;
  atEnd: boolean;
}

export type EngineEvent =
  | { type: 'ready' }
  | { type: 'needPart'; part: number }
  | ({ type: 'page' } & PageReport)
  | { type: 'middleTap' }
  | { type: 'link'; href: string }
  | { type: 'picture'; url: string; label: string }
  | { type: 'selection'; passage: (Passage & { text: string }) | null }
  | { type: 'markTap'; id: string }
  | { type: 'failed' };
