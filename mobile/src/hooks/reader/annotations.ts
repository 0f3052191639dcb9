import { toLocator, toSpot, type Locator } from '@library/viewer/book/locator';
import { compareSpots } from '@library/viewer/book/map';
import type { Passage } from '@library/viewer/protocol';
import type { Highlight } from '../../stores/reading';
import type { Highlighter } from '../../theme/reading';
import type { OpenBook } from './useOpenBook';
import type { Showing } from './usePlace';

const LONGEST_QUOTE = 500;
export const LONGEST_NOTE = 2000;

const byPlace = (a: Locator, b: Locator): number => a.locations.totalProgression - b.locations.totalProgression;

export function bookmarksShowing(
  { manifest, map }: OpenBook,
  bookmarks: Locator[],
  { first, next }: Showing,
): Locator[] {
  return bookmarks.filter((bookmark) => {
    const spot = toSpot(manifest, map, bookmark);
    return compareSpots(first, spot) <= 0 && compareSpots(spot, next) < 0;
  });
}

export function removeBookmarks({ useReading }: OpenBook, unwanted: Locator[]): void {
  useReading.setState(({ bookmarks }) => ({ bookmarks: bookmarks.filter((kept) => !unwanted.includes(kept)) }));
}

export function toggleBookmark(book: OpenBook, showing: Showing): void {
  const { bookmarks } = book.useReading.getState();
  const here = bookmarksShowing(book, bookmarks, showing);
  if (here.length) return removeBookmarks(book, here);
  const added = toLocator(book.manifest, book.map, showing.place, showing.text);
  book.useReading.setState({ bookmarks: [...bookmarks, added].sort(byPlace) });
}

/** Returns the highlight's id. Marking the same passage again changes its colour and keeps its note. */
export function addHighlight(
  book: OpenBook,
  { part, start, end, text }: Passage & { text: string },
  color: Highlighter,
): string {
  const locator = toLocator(book.manifest, book.map, { part, offset: start }, text.slice(0, LONGEST_QUOTE));
  const id = `${locator.href}:${locator.locations.charOffset}+${end - start}`;
  const { highlights } = book.useReading.getState();
  if (highlights.some((highlight) => highlight.id === id)) changeHighlight(book, id, { color });
  else {
    const all = [...highlights, { id, locator, length: end - start, color, note: '' }];
    book.useReading.setState({ highlights: all.sort((a, b) => byPlace(a.locator, b.locator)) });
  }
  return id;
}

export function changeHighlight({ useReading }: OpenBook, id: string, change: Partial<Highlight>): void {
  useReading.setState(({ highlights }) => ({
    highlights: highlights.map((highlight) => (highlight.id === id ? { ...highlight, ...change } : highlight)),
  }));
}

export function removeHighlight({ useReading }: OpenBook, id: string): void {
  useReading.setState(({ highlights }) => ({ highlights: highlights.filter((highlight) => highlight.id !== id) }));
}

export function passageOf({ manifest, map }: OpenBook, { locator, length }: Highlight): Passage {
  const { part, offset } = toSpot(manifest, map, locator);
  return { part, start: offset, end: offset + length };
}
