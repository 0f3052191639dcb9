import { PAGE_SIZE } from '@library/domain/limits';
import type { SearchQuery, SearchResult } from '@library/domain/schemas/search';
import { itemOf } from '../card';
import type { WorkIndex } from '../workIndex';
import { Filtered } from './filters';
import { matchText } from './match';
import { inOrder } from './order';
import { byRelevance } from './rank';

export function search(index: WorkIndex, request: SearchQuery): SearchResult {
  const { q, sort, page } = request;
  const { docs: matched, query, correctedQuery } = matchText(index, q);
  const filtered = new Filtered(index, matched, request);
  const [from, to] = [(page - 1) * PAGE_SIZE, page * PAGE_SIZE];
  const shown =
    sort === 'relevance' && query
      ? byRelevance(index, filtered.docs, query, from, to)
      : inOrder(index, filtered.docs, sort === 'relevance' ? 'popularity' : sort, from, to);
  return {
    items: shown.map((doc) => itemOf(index.card(doc))),
    total: filtered.docs.size,
    page,
    pageSize: PAGE_SIZE,
    facets: filtered.facets(),
    correctedQuery,
  };
}
