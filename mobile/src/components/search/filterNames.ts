import { formatName, type Format } from '@library/domain/formats';
import type { Sort } from '@library/domain/sorts';
import type { Facet } from '../../api/catalogue';
import { languageName } from '../../wording/titles';

export const FACET_NAMES: Record<Facet, string> = {
  format: 'Format',
  library: 'Library',
  category: 'Category',
  language: 'Language',
  year: 'Year',
};

export const SORT_NAMES: Record<Sort, string> = {
  relevance: 'Relevance',
  newest: 'Newest',
  popularity: 'Popularity',
  title: 'Title',
  author: 'Author',
};

export function valueName(facet: Facet, value: string, libraryName: (id: string) => string): string {
  if (facet === 'format') return formatName(value as Format);
  if (facet === 'library') return libraryName(value);
  if (facet === 'language') return languageName(value);
  return facet === 'year' ? value.replace('-', '–') : value;
}
