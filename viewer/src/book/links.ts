import type { BookManifest, BookNote } from '@library/domain/book';
import type { Spot } from '../protocol';
import type { BookReader } from './files';
import { bodyOf, textOf } from './text';

export type Destination = { note: BookNote } | { spot: Spot } | { outside: string };

/** Where one of a prepared book's links leads. */
export async function follow(reader: BookReader, book: BookManifest, href: string): Promise<Destination | undefined> {
  if (/^(https?|mailto):/i.test(href)) return { outside: href };
  const [file, fragment] = href.split('#') as [string, string?];
  const note = book.notes.find((candidate) => candidate.file === file);
  if (note) return { note };
  const part = book.parts.findIndex((candidate) => candidate.file === file);
  if (part < 0) return undefined;
  if (!fragment) return { spot: { part, offset: 0 } };
  const anchor = decodeURIComponent(fragment);
  const body = bodyOf(await reader.text(file));
  const tag = body.lastIndexOf('<', body.indexOf(` id="${anchor}"`));
  return { spot: { part, offset: textOf(body.slice(0, Math.max(tag, 0))).length, anchor } };
}
