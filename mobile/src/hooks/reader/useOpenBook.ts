import { MANIFEST_FILE, type BookManifest } from '@library/domain/book';
import { editionOf } from '@library/viewer/book/locator';
import { BookMap } from '@library/viewer/book/map';
import { findAgain } from '@library/viewer/book/search';
import { useEffect, useState } from 'react';
import { openBookFiles } from '../../device/bookFiles';
import type { BookFiles } from '../../device/bookFileTypes';
import { readingOf, type ReadingStore } from '../../stores/reading';
import type { ReadyShelfItem } from '../../stores/shelfRules';

export interface OpenBook {
  files: BookFiles;
  manifest: BookManifest;
  map: BookMap;
  useReading: ReadingStore;
}

/** Carries the place, bookmarks and highlights over when the library has replaced the title's file. */
async function adoptEdition({ files, manifest, map, useReading }: OpenBook): Promise<void> {
  const { edition, lastPosition, bookmarks, highlights } = useReading.getState();
  const current = editionOf(manifest);
  if (edition === current) return;
  if (!lastPosition) return useReading.setState({ edition: current });
  const saved = [lastPosition, ...bookmarks, ...highlights.map(({ locator }) => locator)];
  const found = await findAgain(files, manifest, map, saved);
  useReading.setState({
    edition: current,
    lastPosition: found[0],
    bookmarks: found.slice(1, 1 + bookmarks.length),
    highlights: highlights.map((highlight, at) => ({ ...highlight, locator: found[1 + bookmarks.length + at]! })),
  });
}

async function open(files: BookFiles, useReading: ReadingStore): Promise<OpenBook> {
  const [text] = await Promise.all([files.text(MANIFEST_FILE), useReading.persist.rehydrate()]);
  const manifest: BookManifest = JSON.parse(text);
  const book = { files, manifest, map: new BookMap(manifest), useReading };
  await adoptEdition(book);
  return book;
}

/** A downloaded book with the member's record of it: undefined while it opens. */
export function useOpenBook({ localPath, memberId, titleId }: ReadyShelfItem): OpenBook | 'failed' | undefined {
  const [book, setBook] = useState<OpenBook | 'failed'>();
  useEffect(() => {
    const opening = openBookFiles(localPath);
    opening.then((files) => open(files, readingOf(memberId, titleId))).then(setBook, () => setBook('failed'));
    return () => void opening.then((files) => files.close()).catch(() => {});
  }, [localPath, memberId, titleId]);
  return book;
}
