import { epubFiles, zipOf, type DraftBook, type DraftChapter, type Files } from '../../src/demo/eresources/packEpub';
import { importMedia } from '../../src/services/eresources/importMedia';
import type { Region } from '../../src/services/region';

export { zipOf };

/** A chapter whose every sentence is different: "Chapter 2, paragraph 7, sentence 1 drifts…". */
export function numberedChapter(chapter: number, paragraphs = 30): DraftChapter {
  const sentence = (paragraph: number, at: number) =>
    `Chapter ${chapter}, paragraph ${paragraph}, sentence ${at} drifts down the river to the sea.`;
  const text = Array.from(
    { length: paragraphs },
    (_, at) => `<p>${[1, 2, 3].map((n) => sentence(at + 1, n)).join(' ')}</p>`,
  );
  return { title: `Chapter ${chapter}`, body: `<h2>Chapter ${chapter}</h2>\n${text.join('\n')}` };
}

/** An EPUB 3, by default of three numbered chapters. `edit` changes its files, by their paths, before they are zipped. */
export function makeEpub(book: Partial<DraftBook> = {}, edit: (files: Files) => unknown = () => {}): Promise<Buffer> {
  const chapters = [1, 2, 3].map((chapter) => numberedChapter(chapter));
  const files = epubFiles({ title: 'The River', author: 'Ada Marsh', chapters, ...book });
  edit(files);
  return zipOf(files);
}

/** Imports such a book, and returns its title's id. */
export async function addEbook(region: Region, book: Partial<DraftBook> = {}, licences = 1): Promise<string> {
  return (await importMedia(region, { name: 'book.epub', content: [await makeEpub(book)] }, { licences })).titleId;
}
