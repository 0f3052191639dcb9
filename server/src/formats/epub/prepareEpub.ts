import { BOOK_VERSION, MANIFEST_FILE } from '@library/domain/book';
import type { BookManifest, BookNote, BookPart, WritingMode } from '@library/domain/book';
import type { Prepared } from '../prepared';
import { withZip } from '../zip/readZip';
import { badFile } from '../zip/refusals';
import { textItem, writeZip, type ZipItem } from '../zip/writeZip';
import { NAMESPACES } from './allowed';
import { DocumentReader, type BookDocument } from './documents';
import { directionOfLanguage } from './flow';
import { EPUB_LIMITS } from './limits';
import { flatten, readNavigation, type Navigation } from './navigation';
import { extractNotes } from './notes';
import { readPackage, type EpubPackage } from './packageDocument';
import { Places } from './places';
import { Resources } from './resources';
import { EpubSource, type Reference } from './source';
import { splitBody } from './split';
import { serialize, tag, walk, type Tag } from './tree';

const MAX_WARNINGS = 20;

const partFile = (index: number): string => `part-${index + 1}.xhtml`;

/** The reading order, then the documents outside it that the contents or the text lead to. */
async function readDocuments(
  source: EpubSource,
  book: EpubPackage,
  resources: Resources,
  { contents, pages }: Navigation,
): Promise<BookDocument[]> {
  const references = flatten([...contents, ...pages]).flatMap(({ reference }) => reference ?? []);
  const fragments = new Map(references.map(({ path }) => [path, new Set<string>()]));
  for (const { path, fragment } of references) fragments.get(path)!.add(fragment);
  const reader = new DocumentReader(source, book, resources, fragments);

  const queue = new Map(book.spine.map((item) => [item.path, item]));
  const include = ({ path }: Reference): void => {
    const isText = /html/.test(book.mediaTypes.get(path) ?? '') && path !== book.navPath;
    if (isText && !queue.has(path)) queue.set(path, { path, linear: false, fixed: false });
  };
  references.forEach(include);
  const documents: BookDocument[] = [];
  for (const item of queue.values()) {
    const document = await reader.read(item);
    walk(document.body, ({ link }) => link && include(link));
    documents.push(document);
  }
  return documents;
}

function writeDocument({ html, title }: BookDocument, body: Tag, sheets: string[], places: Places): string {
  walk(body, (element) => {
    const target = places.find(element.link);
    const fragment = target?.anchor ? `#${encodeURIComponent(Buffer.from(target.anchor).toString())}` : '';
    if (target) element.attributes.href = partFile(target.part) + fragment;
  });
  const head = tag('head', {}, [
    tag('meta', { charset: 'utf-8' }),
    tag('title', {}, [title.replace(/[\ufffe\uffff]/g, '')]),
    ...sheets.map((href) => tag('link', { rel: 'stylesheet', href })),
  ]);
  return `<!DOCTYPE html>${serialize(tag('html', { xmlns: NAMESPACES.html, ...html.attributes }, [head, body]))}`;
}

function mainWritingMode(parts: BookPart[]): WritingMode {
  const chars = (mode: WritingMode): number =>
    parts.reduce((sum, part) => sum + (part.writingMode === mode ? part.chars : 0), 0);
  const modes: WritingMode[] = ['horizontal-tb', 'vertical-rl', 'vertical-lr'];
  return modes.sort((one, other) => chars(other) - chars(one))[0]!;
}

function findCover({ coverPath }: EpubPackage, parts: BookPart[], resources: Resources): string | undefined {
  if (!coverPath) return undefined;
  const shown = parts.find(({ href }) => href === coverPath)?.resources ?? [];
  return [resources.fileAt(coverPath), ...shown].find((file) => file && resources.typeOf(file).startsWith('image/'));
}

/** Splits the documents and writes the parts and notes. */
function layOut(
  documents: BookDocument[],
  resources: Resources,
): { parts: BookPart[]; notes: BookNote[]; places: Places; texts: ZipItem[] } {
  const found = extractNotes(documents);
  const places = new Places();
  const cut = documents
    .flatMap((document) =>
      (document.fixed ? [document.body] : splitBody(document.body)).map((body) => ({ document, body })),
    )
    .map(({ document, body }, index) => ({ document, body, chars: places.add(index, document, body) }));

  const texts: ZipItem[] = [];
  const write = (file: string, document: BookDocument, body: Tag, sheets: string[]): BookNote => {
    const markup = writeDocument(document, body, sheets, places);
    texts.push(textItem(file, markup));
    return { file, resources: resources.neededBy(markup) };
  };
  let next = 0;
  const parts = cut.map(({ document, body, chars }, index): BookPart => {
    const { path: href, linear, direction, writingMode, fixed, sheets } = document;
    const charOffset = cut[index - 1]?.document === document ? next : 0;
    next = charOffset + chars;
    return {
      ...write(partFile(index), document, body, sheets),
      href,
      charOffset,
      chars,
      linear,
      direction,
      writingMode,
      fixed,
    };
  });
  const notes = found.map(({ file, document, body, standsAt }) => ({
    ...write(file, document, body, []),
    target: places.find(standsAt),
  }));
  return { parts, notes, places, texts };
}

async function prepare(source: EpubSource, zipPath: string): Promise<Prepared<BookManifest>> {
  const book = readPackage(source);
  const resources = new Resources(source, book);
  const navigation = readNavigation(source, book);
  const { parts, notes, places, texts } = layOut(await readDocuments(source, book, resources, navigation), resources);
  if (!parts.some((part) => part.chars || part.fixed || part.resources.length)) {
    throw badFile('broken_file', 'The EPUB is damaged: it has no text or pictures.');
  }

  const cover = findCover(book, parts, resources);
  const used = [...new Set([...parts, ...notes].flatMap((text) => text.resources).concat(cover ?? []))];
  const { title, author, language } = book.details;
  const writingMode = mainWritingMode(parts);
  const fixedParts = parts.filter(({ fixed }) => fixed).length;
  const manifest: BookManifest = {
    kind: 'book',
    version: BOOK_VERSION,
    title,
    author,
    language,
    direction: book.direction ?? (writingMode === 'vertical-rl' ? 'rtl' : directionOfLanguage(language)),
    writingMode,
    layout: fixedParts === parts.length ? 'fixed' : fixedParts ? 'mixed' : 'reflowable',
    chars: parts.reduce((sum, { chars }) => sum + chars, 0),
    parts,
    contents: places.contents(navigation.contents),
    pageList: places.pages(navigation.pages),
    notes,
    resources: Object.fromEntries(used.map((file) => [file, resources.typeOf(file)])),
    cover,
  };
  const written = await writeZip(zipPath, [
    textItem(MANIFEST_FILE, JSON.stringify(manifest)),
    ...texts,
    ...used.map((file) => resources.zipItem(file)),
  ]);
  const warnings = [...source.warnings].slice(0, MAX_WARNINGS);
  return { ...written, manifest, details: book.details, cover: cover ? resources.bytesOf(cover) : undefined, warnings };
}

/** Writes the prepared book that `@library/domain/book` describes. It holds its thread, so a server uses a worker. */
export function prepareEpub(epubPath: string, zipPath: string): Promise<Prepared<BookManifest>> {
  return withZip(epubPath, EPUB_LIMITS, (zip) => prepare(new EpubSource(zip), zipPath));
}
