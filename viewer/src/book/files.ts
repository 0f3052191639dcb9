import { withResourceUrls, type BookManifest } from '@library/domain/book';
import type { Command, PartSource } from '../protocol';

/** A prepared book, unpacked wherever the host keeps it. */
export interface BookReader {
  text(file: string): Promise<string>;
  url(file: string): Promise<string> | string;
}

const isSheet = (file: string): boolean => file.endsWith('.css');

/** A part or a note with its style sheets, ready to be drawn. */
export async function readSource(
  reader: BookReader,
  { file, resources }: { file: string; resources: string[] },
): Promise<PartSource> {
  const [html, ...found] = await Promise.all([
    reader.text(file),
    ...resources.map((name) => (isSheet(name) ? reader.text(name) : reader.url(name))),
  ]);
  const byName = new Map(resources.map((name, index) => [name, found[index]!]));
  const resolve = (text: string): string =>
    withResourceUrls(text, (name) => (isSheet(name) ? name : (byName.get(name) ?? '')));
  const sheets = resources.filter(isSheet).map((name) => [name, resolve(byName.get(name)!)]);
  return { html: resolve(html), sheets: Object.fromEntries(sheets) };
}

/** The answer to the engine's `needPart`. */
export async function supplyPart(reader: BookReader, book: BookManifest, part: number): Promise<Command> {
  return { type: 'part', part, source: await readSource(reader, book.parts[part]!).catch(() => null) };
}
