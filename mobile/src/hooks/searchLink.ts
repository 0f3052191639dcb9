import { FORMATS } from '@library/domain/formats';
import { SORTS } from '@library/domain/sorts';
import { FACETS, type Facet, type Filters, type SearchRequest } from '../api/catalogue';
import type { SearchParams } from '../routes';

const SEPARATOR = '|';

export const NO_FILTERS: Filters = { format: [], library: [], category: [], language: [], year: [], available: false };

export const countFilters = (filters: Filters): number =>
  FACETS.reduce((sum, facet) => sum + filters[facet].length, Number(filters.available));

export function toggled(filters: Filters, facet: Facet, value: string): Filters {
  const values = filters[facet];
  return {
    ...filters,
    [facet]: values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
  };
}

/** A link may have been typed by hand: a repeated parameter adds values, and an unknown format or order is left out. */
export function readSearchLink(params: SearchParams = {}): SearchRequest {
  const valuesOf = (facet: Facet): string[] =>
    [params[facet] ?? []]
      .flat()
      .flatMap((joined) => joined.split(SEPARATOR))
      .filter(Boolean);
  return {
    q: String(params.q ?? ''),
    sort: SORTS.find((sort) => sort === params.sort) ?? 'relevance',
    available: params.available === 'true',
    format: valuesOf('format').filter((value) => FORMATS.some((format) => format === value)),
    library: valuesOf('library'),
    category: valuesOf('category'),
    language: valuesOf('language'),
    year: valuesOf('year'),
  };
}

export function writeSearchLink(request: SearchRequest): SearchParams {
  const entries = [
    ['q', request.q],
    ...FACETS.map((facet) => [facet, request[facet].join(SEPARATOR)]),
    ['available', request.available && 'true'],
    ['sort', request.sort !== 'relevance' && request.sort],
  ];
  return Object.fromEntries(entries.filter(([, value]) => value));
}
