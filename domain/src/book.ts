/**
 * A prepared book: what the server makes of an EPUB, and all that the Viewer reads.
 *
 * It is a zip with no folders, and every name in it is plain ASCII:
 *
 *   manifest.json     a `BookManifest`
 *   part-N.xhtml      the text, in reading order; an SVG or picture page is wrapped in XHTML too
 *   note-N.xhtml      one footnote or endnote each, with no styles
 *   bookres-N.EXT     style sheets, pictures and fonts
 *
 * Parts and notes are whole UTF-8 documents that read alike as HTML and as XML. They hold no script, no `<style>` and
 * no comment, and a part's head holds only its title, charset and `<link rel="stylesheet">` elements. `epub:type` has
 * become `data-epub-type`, in selectors too. An element that a split cut in two has `data-continued` in the later part.
 * MathML that browsers no longer draw (`mfenced`) has been spelled out.
 *
 * Every reference is a bare file name, so a host needs either a base URL or `withResourceUrls`. A style sheet refers
 * only to pictures and fonts, and an SVG picture to nothing. A link's `href` is one of:
 *
 *   part-N.xhtml, part-N.xhtml#ID     a place in the book; ID is an element's `id`, percent-encoded
 *   note-N.xhtml                      a note, to show in a sheet
 *   https:…, http:…, mailto:…         outside the book
 *
 * CHARACTERS are counted as `document.body.textContent.length`: the UTF-16 code units of every text node in the body,
 * in document order, white space and hidden text included. An offset is an index into that string.
 */
export const BOOK_VERSION = 1;

/** The manifest's name in a prepared book or audiobook. */
export const MANIFEST_FILE = 'manifest.json';

export type Direction = 'ltr' | 'rtl';
export type WritingMode = 'horizontal-tb' | 'vertical-rl' | 'vertical-lr';

export interface FixedLayout {
  /** The page's size in CSS pixels. */
  width: number;
  height: number;
  /** The side that the page asks for when two are shown; `center` stands alone. */
  spread?: 'left' | 'right' | 'center';
}

export interface BookPart {
  file: string;
  /** The path in the EPUB of the document that this is cut from. The parts of one document are adjacent. */
  href: string;
  /** Where the part starts in that document: the characters of its earlier parts. */
  charOffset: number;
  chars: number;
  /** False for what the publisher set aside from the main reading order, such as a cover page or answers. */
  linear: boolean;
  /** Of the text in this part, which may differ from the book's. */
  direction: Direction;
  writingMode: WritingMode;
  /** Absent when the text reflows. A fixed page is never split. */
  fixed?: FixedLayout;
  /** All that the part needs, its style sheets' pictures and fonts included. A sheet comes after what it refers to. */
  resources: string[];
}

export interface BookTarget {
  /** An index into `parts`. */
  part: number;
  /** Characters of that part before the target. */
  offset: number;
  /** The target's `id`, where it is an element with one. It is the better guide, since a picture has no characters. */
  anchor?: string;
}

/** A heading that links nowhere has the target of its first child. */
export interface ContentsEntry extends BookTarget {
  label: string;
  children: ContentsEntry[];
}

/** Where a page of the print edition starts. */
export interface PrintPage extends BookTarget {
  label: string;
}

export interface BookNote {
  file: string;
  resources: string[];
  /** Where an endnote also stands in the text. A footnote set as an aside is only in its file, and has none. */
  target?: BookTarget;
}

export interface BookManifest {
  kind: 'book';
  version: typeof BOOK_VERSION;
  title: string;
  author: string;
  /** A BCP 47 tag; empty when unknown. */
  language: string;
  /** The way that pages turn. */
  direction: Direction;
  /** That of most of the text. */
  writingMode: WritingMode;
  /** `fixed` when every part is. */
  layout: 'reflowable' | 'fixed' | 'mixed';
  /** The sum over `parts`. */
  chars: number;
  /** Never empty. */
  parts: BookPart[];
  /** Never empty: made from the headings when the book has none. */
  contents: ContentsEntry[];
  /** In reading order. */
  pageList: PrintPage[];
  notes: BookNote[];
  /** The media type of each `bookres-` file. */
  resources: Record<string, string>;
  /** One of `resources`. */
  cover?: string;
}

const RESOURCE_REFERENCE = /(="|url\()(bookres-\d+\.[a-z0-9]+)(?=[")])/g;

/** A part, note or style sheet with each of its references to a resource replaced by that resource's URL. */
export function withResourceUrls(text: string, urlOf: (file: string) => string): string {
  return text.replace(RESOURCE_REFERENCE, (_reference, lead: string, file: string) => lead + urlOf(file));
}
