import { FORMATS } from '@library/domain/formats';
import { PAGE_SIZE } from '@library/domain/limits';
import type { Category, SearchItem } from '@library/domain/schemas/search';
import { itemOf, type Card } from '../card';
import { Bitmap, union } from '../store/bitmaps';
import { authorKey } from '../text/keys';
import { analyse } from '../text/words';
import type { WorkIndex } from '../workIndex';
import { inOrder, type Order } from './order';

const MORE_BY_AUTHOR = 12;

const held = (index: WorkIndex): Bitmap => union(FORMATS.map((format) => index.facet('held', format)));

/** The first 20 works held at any of the libraries, or with none named, anywhere and in any format. */
export function topHeld(index: WorkIndex, order: Order, libraryIds: string[]): Card[] {
  const docs = libraryIds.length ? union(libraryIds.map((id) => index.facet('heldAt', id))) : held(index);
  return inOrder(index, docs, order, 0, PAGE_SIZE).map((doc) => index.card(doc));
}

/** Each category that has e-resources, by name. */
export function eLibraryCategories(index: WorkIndex): Category[] {
  return [...index.facets.category]
    .map(([name, docs]) => ({
      name,
      ebooks: docs.andCardinality(index.facet('held', 'ebook')),
      audiobooks: docs.andCardinality(index.facet('held', 'audiobook')),
    }))
    .filter(({ ebooks, audiobooks }) => ebooks + audiobooks > 0)
    .sort((one, other) => one.name.localeCompare(other.name, 'en'));
}

/** The author's most borrowed held works, other than the one given. */
export function moreByAuthor(index: WorkIndex, author: string, workId: string): SearchItem[] {
  if (!author) return [];
  const docs = new Bitmap(index.keys.docsOf(authorKey(analyse(author).units))).andInPlace(held(index));
  return inOrder(index, docs, 'popularity', 0, MORE_BY_AUTHOR + 1)
    .map((doc) => itemOf(index.card(doc)))
    .filter((item) => item.workId !== workId)
    .slice(0, MORE_BY_AUTHOR);
}
