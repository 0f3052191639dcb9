import { notFound } from '@library/domain/errors';
import { PAGE_SIZE } from '@library/domain/limits';
import type { CatalogueQuery, CatalogueRecord, CatalogueRow } from '@library/domain/schemas/catalogue';
import type { Page } from '@library/domain/schemas/common';
import type { SearchResult } from '@library/domain/schemas/search';
import { foldWords } from '@library/domain/text/fold';
import { copiesOfTitle } from '../../repositories/catalogue/copies';
import { pageTitles, titlesOfWork, titlesWithBarcode, type ListedTitle } from '../../repositories/catalogue/lists';
import { findTitleRow } from '../../repositories/catalogue/titles';
import { imageUrl } from '../../system/mediaStore';
import type { Region } from '../region';

/** How deep the results for some words can be paged. */
const MAX_PAGES_FOUND = 25;

/** A page of the members' search. */
export type SearchWorks = (query: Pick<CatalogueQuery, 'q' | 'format' | 'page'>) => Promise<SearchResult>;

const rowOf = (title: ListedTitle): CatalogueRow => ({ ...title, coverUrl: imageUrl(title.coverKey) });

async function select(
  { db }: Region,
  search: SearchWorks,
  query: CatalogueQuery,
): Promise<{ rows: ListedTitle[]; total: number }> {
  const { q, format, withdrawn, page } = query;
  const scanned = q ? await titlesWithBarcode(db, q) : [];
  if (scanned.length) return { rows: page === 1 ? scanned : [], total: scanned.length };
  // The members' index leaves withdrawn titles out.
  if (!q || withdrawn) return pageTitles(db, { withdrawn, format, words: foldWords(q) }, page);

  // A work has one title or more, so as many pages of works hold this page of titles.
  const length = Math.min(page, MAX_PAGES_FOUND);
  const results = await Promise.all(Array.from({ length }, (_, before) => search({ q, format, page: before + 1 })));
  const workIds = results.flatMap(({ items }) => items.map(({ workId }) => workId));
  const { rows, total } = await pageTitles(db, { withdrawn, format, workIds }, page);
  // Each work beyond this page counts as one title until it is reached.
  return { rows, total: total + (page < MAX_PAGES_FOUND ? results[0]!.total - workIds.length : 0) };
}

export async function findTitles(
  region: Region,
  search: SearchWorks,
  query: CatalogueQuery,
): Promise<Page<CatalogueRow>> {
  const { rows, total } = await select(region, search, query);
  return { items: rows.map(rowOf), total, page: query.page, pageSize: PAGE_SIZE };
}

export async function catalogueRecord({ db }: Region, id: string): Promise<CatalogueRecord> {
  const title = await findTitleRow(db, id);
  if (!title) throw notFound('That title');
  const [copies, work] = await Promise.all([copiesOfTitle(db, id), titlesOfWork(db, title.workId)]);
  const grouped = work.filter((other) => other.id !== id).map(rowOf);
  return { ...title, coverUrl: imageUrl(title.coverKey), copies, grouped };
}
