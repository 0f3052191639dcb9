import type { List } from '@library/domain/schemas/common';
import type { Category, SearchItem, SearchResult, Suggestion } from '@library/domain/schemas/search';
import type { TitleDetail } from '@library/domain/schemas/title';
import type { Sort } from '@library/domain/sorts';
import { getJson } from './http';

export const FACETS = ['format', 'library', 'category', 'language', 'year'] as const;
export type Facet = (typeof FACETS)[number];
export type Filters = Record<Facet, string[]> & { available: boolean };
export type SearchRequest = Filters & { q: string; sort: Sort };

export type WorkListName = 'new-arrivals' | 'most-borrowed';

const itemsOf = async <Item>(path: string, params?: object, signal?: AbortSignal): Promise<Item[]> =>
  (await getJson<List<Item>>(path, params, signal)).items;

export const searchWorks = (request: Partial<SearchRequest>, page = 1, signal?: AbortSignal): Promise<SearchResult> =>
  getJson('/search', { ...request, available: request.available || undefined, page }, signal);

export const fetchSuggestions = (q: string, signal: AbortSignal): Promise<Suggestion[]> =>
  itemsOf('/suggestions', { q }, signal);
export const fetchCategories = (): Promise<Category[]> => itemsOf('/categories');
export const fetchWorkList = (name: WorkListName, library?: string): Promise<SearchItem[]> =>
  itemsOf(`/${name}`, { library });
export const fetchTitle = (id: string): Promise<TitleDetail> => getJson(`/titles/${encodeURIComponent(id)}`);
