import { readSource } from '@library/viewer/book/files';
import { useEffect, useState } from 'react';
import type { OpenBook } from './useOpenBook';

/** A part or a note with its pictures' URLs filled in. The last one read stays until the next has arrived. */
export function useMarkup<Document extends { file: string; resources: string[] }>(
  { files }: OpenBook,
  document: Document,
): { document: Document; html: string | null } | undefined {
  const [read, setRead] = useState<{ document: Document; html: string | null }>();
  useEffect(() => {
    let wanted = true;
    void readSource(files, document)
      .catch(() => ({ html: null }))
      .then(({ html }) => wanted && setRead({ document, html }));
    return () => void (wanted = false);
  }, [files, document]);
  return read;
}
