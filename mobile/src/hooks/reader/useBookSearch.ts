import { searchBook, type Hit } from '@library/viewer/book/search';
import { useEffect, useState } from 'react';
import type { OpenBook } from './useOpenBook';

const TYPING_PAUSE_MS = 300;

export interface BookSearch {
  query: string;
  setQuery(query: string): void;
  hits: Hit[];
  state: 'idle' | 'searching' | 'done' | 'failed';
}

/** Searches as the reader types. The hits stay, so that the list is still there after a look at one of them. */
export function useBookSearch({ files, manifest }: OpenBook): BookSearch {
  const [query, setQuery] = useState('');
  const [found, setFound] = useState<Pick<BookSearch, 'query' | 'hits' | 'state'>>();

  useEffect(() => {
    if (!query.trim()) return;
    const control = new AbortController();
    const { signal } = control;
    let hits: Hit[] = [];
    const publish = (state: BookSearch['state'], soFar = hits): void => {
      if (!signal.aborted) setFound({ query, hits: (hits = soFar), state });
    };
    const timer = setTimeout(() => {
      searchBook(files, manifest, query, { signal, onHits: (soFar) => publish('searching', soFar) }).then(
        () => publish('done'),
        () => publish('failed'),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      control.abort();
    };
  }, [files, manifest, query]);

  if (found?.query === query) return { ...found, setQuery };
  return { query, setQuery, hits: [], state: query.trim() ? 'searching' : 'idle' };
}
