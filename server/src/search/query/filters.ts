import type { Format } from '@library/domain/formats';
import type { SearchFilters, SearchResult } from '@library/domain/schemas/search';
import { intersection, union, type Bitmap } from '../store/bitmaps';
import { ANY_FORMAT, type Facet } from '../work';
import type { WorkIndex } from '../workIndex';

type Stock = Pick<SearchFilters, 'library' | 'format' | 'available'>;
type Counts = SearchResult['facets']['library'];

const MAX_FACET_VALUES = 200;

/**
 * The works that meet the library, format and availability filters in one and the same format. A library means print
 * held there, and leaves out e-resources unless their format is named.
 */
function inStock(index: WorkIndex, { library, format, available }: Stock): Bitmap | undefined {
  if (!library.length && !format.length) return available ? index.facet('free', ANY_FORMAT) : undefined;
  const bitmaps: Bitmap[] = [];
  for (const wanted of format.length ? format : ['print']) {
    if (wanted !== 'print' || !library.length) bitmaps.push(index.facet(available ? 'free' : 'format', wanted));
    else for (const id of library) bitmaps.push(index.facet(available ? 'freeAt' : 'heldAt', id));
  }
  return union(bitmaps);
}

function valued(index: WorkIndex, facet: Facet, wanted: (value: string) => boolean): Bitmap[] {
  return [...index.facets[facet]].flatMap(([value, docs]) => (wanted(value) ? [docs] : []));
}

function named(index: WorkIndex, facet: Facet, names: string[]): Bitmap | undefined {
  const wanted = names.map((name) => name.toLowerCase());
  return names.length ? union(valued(index, facet, (value) => wanted.includes(value.toLowerCase()))) : undefined;
}

function published(index: WorkIndex, ranges: SearchFilters['year']): Bitmap | undefined {
  if (!ranges.length) return undefined;
  const covers = (first: number, last: number): boolean => ranges.some(([from, to]) => from <= first && last <= to);
  const coversDecade = (year: number): boolean => covers(year - (year % 10), year - (year % 10) + 9);
  return union([
    ...valued(index, 'decade', (decade) => coversDecade(+decade)),
    ...valued(index, 'year', (year) => covers(+year, +year) && !coversDecade(+year)),
  ]);
}

function mostFirst(counts: Counts): Counts {
  return counts
    .sort((one, other) => other.count - one.count || (one.value < other.value ? -1 : 1))
    .slice(0, MAX_FACET_VALUES);
}

/** Applies the filters to the works that a text matched. */
export class Filtered {
  readonly docs: Bitmap;
  private readonly parts: Record<'stock' | 'category' | 'language' | 'decade', Bitmap | undefined>;

  constructor(
    private readonly index: WorkIndex,
    private readonly matched: Bitmap,
    private readonly filters: SearchFilters,
  ) {
    this.parts = {
      stock: inStock(index, filters),
      category: named(index, 'category', filters.category),
      language: named(index, 'language', filters.language),
      decade: published(index, filters.year),
    };
    this.docs = this.narrowed(Object.values(this.parts));
  }

  private narrowed(parts: (Bitmap | undefined)[]): Bitmap {
    return intersection([this.matched, ...parts.filter((part) => part !== undefined)]);
  }

  private without(part: keyof Filtered['parts']): Bitmap {
    return this.parts[part] ? this.narrowed(Object.values({ ...this.parts, [part]: undefined })) : this.docs;
  }

  /** How many works each value would give, chosen alone in its filter with the other filters as they are. */
  facets(): SearchResult['facets'] {
    const { index } = this;
    const { library, format, available } = this.filters;
    const counters = new Map<Bitmap, (docs: Bitmap) => number>();
    const counterFor = (among: Bitmap): ((docs: Bitmap) => number) =>
      counters.get(among) ?? counters.set(among, index.tallies.within(among)).get(among)!;
    const count = (among: Bitmap, facet: Facet, docsOf?: (value: string) => Bitmap): Counts => {
      const counts: Counts = [];
      if (among.isEmpty) return counts;
      const countOf = counterFor(among);
      for (const [value, docs] of index.facets[facet]) {
        const count = countOf(docsOf?.(value) ?? docs);
        if (count) counts.push({ value, count });
      }
      return counts;
    };
    const anyStock = this.without('stock');
    const stocked = (change: Partial<Stock>): Bitmap => inStock(index, { library, format, available, ...change })!;
    return {
      library: mostFirst(count(anyStock, 'heldAt', (id) => stocked({ library: [id] }))),
      format: mostFirst(count(anyStock, 'format', (format) => stocked({ format: [format as Format] }))),
      category: mostFirst(count(this.without('category'), 'category')),
      language: mostFirst(count(this.without('language'), 'language')),
      year: count(this.without('decade'), 'decade')
        .sort((one, other) => +other.value - +one.value)
        .map(({ value, count }) => ({ value: `${value}-${+value + 9}`, count })),
      available: available ? this.docs.size : counterFor(anyStock)(stocked({ available: true })),
    };
  }
}
