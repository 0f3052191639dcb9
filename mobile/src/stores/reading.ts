import type { Locator } from '@library/viewer/book/locator';
import type { StoreApi, UseBoundStore } from 'zustand';
import type { Highlighter } from '../theme/reading';
import { keptStore } from './kept';

export interface Highlight {
  id: string;
  locator: Locator;
  length: number;
  color: Highlighter;
  note: string;
}

/** What a member has made of one title. It outlives the loan and the file. */
export interface Reading {
  /** The file that the locators were made in. */
  edition: string | null;
  lastPosition: Locator | null;
  percent?: number;
  bookmarks: Locator[];
  highlights: Highlight[];
}

export type ReadingStore = UseBoundStore<StoreApi<Reading>> & { persist: { rehydrate(): Promise<void> } };

const UNREAD: Reading = { edition: null, lastPosition: null, bookmarks: [], highlights: [] };
const stores = new Map<string, ReadingStore>();

/** Each title has a record of its own, so that a page turn saves no other book's notes. */
export function readingOf(memberId: string, titleId: string): ReadingStore {
  const name = `reading/${memberId}/${titleId}`;
  if (!stores.has(name)) stores.set(name, keptStore(name, UNREAD) as ReadingStore);
  return stores.get(name)!;
}

/** A whole number from 0 to 100, or undefined for a book that has not been opened. */
export function usePercentRead(memberId: string, titleId: string): number | undefined {
  const useReading = readingOf(memberId, titleId);
  return useReading(({ percent }) => percent);
}
