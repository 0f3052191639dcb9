import { FORMATS, MEDIUMS } from '@library/domain/formats';
import type { Shelved, TitleRow, TitleRowsJson } from '../repositories/searchRows';
import type { Badge, Card } from './card';
import { hashText } from './text/keys';

/** Facets that follow copies and licences: by format, then print by library. */
export const STOCK_FACETS = ['held', 'free', 'heldAt', 'freeAt'] as const;
export const FACETS = ['format', 'category', 'language', 'year', 'decade', ...STOCK_FACETS] as const;
export type Facet = (typeof FACETS)[number];
/** The facets that nearly every search counts. */
export const COUNTED_FACETS: ReadonlySet<Facet> = new Set([
  'format',
  'category',
  'language',
  'decade',
  'free',
  'heldAt',
]);
/** The value of `free` for a work that is available in some format. */
export const ANY_FORMAT = '*';

/** The titles of one work, summed up for the index. */
export interface Work {
  id: number;
  titles: TitleRow[];
  card: Card;
  facets: [Facet, string][];
  /** Orders works by their recent loans, and those not held last. */
  weight: number;
  /** Changes when the work's text or place in a fixed order may have; a loan leaves it alone. */
  fingerprint: number;
  /** When the clock alone makes this out of date. */
  until: number;
}

const isHeld = (title: TitleRow): boolean => title.shelved.length > 0 || title.free !== null;
const isFree = (title: TitleRow): boolean => Boolean(title.free) || title.shelved.some(([, available]) => available);
const kindOf = (title: TitleRow): number =>
  FORMATS.indexOf(title.format) * MEDIUMS.length + MEDIUMS.indexOf(title.medium);

const loansOf = (titles: TitleRow[]): number => titles.reduce((sum, row) => sum + row.loans, 0);
export const weightOf = (titles: TitleRow[]): number => loansOf(titles) * 2 + (titles.some(isHeld) ? 1 : 0);

/** The edition that a member would most want opened comes first. */
const byAppeal = (one: TitleRow, other: TitleRow): number =>
  +isHeld(other) - +isHeld(one) || +isFree(other) - +isFree(one) || other.loans - one.loans || one.id - other.id;

function sumShelves(editions: TitleRow[]): Shelved[] {
  const sums = new Map<number, Shelved>();
  for (const { shelved } of editions) {
    for (const [libraryId, available, total] of shelved) {
      const sum = sums.get(libraryId);
      sums.set(libraryId, [libraryId, available + (sum?.[1] ?? 0), total + (sum?.[2] ?? 0)]);
    }
  }
  return [...sums.values()].sort((one, other) => one[0] - other[0]);
}

function badgeOf(editions: TitleRow[]): Badge {
  const best = editions.sort(byAppeal)[0]!;
  const [format, medium] = [FORMATS.indexOf(best.format), MEDIUMS.indexOf(best.medium)];
  return [format, medium, best.id, isHeld(best) ? 1 : 0, isFree(best) ? 1 : 0, sumShelves(editions)];
}

function facetsOf(titles: TitleRow[], badges: Badge[]): Work['facets'] {
  const facets: Work['facets'] = [];
  for (const { format, category, language, year } of titles) {
    facets.push(['format', format]);
    if (category) facets.push(['category', category]);
    if (language) facets.push(['language', language]);
    if (year !== null && year >= 0) facets.push(['year', String(year)], ['decade', String(year - (year % 10))]);
  }
  for (const [format, , , held, free, shelved] of badges) {
    if (held) facets.push(['held', FORMATS[format]!]);
    if (free) facets.push(['free', FORMATS[format]!], ['free', ANY_FORMAT]);
    for (const [libraryId, available] of shelved) {
      facets.push(['heldAt', String(libraryId)]);
      if (available) facets.push(['freeAt', String(libraryId)]);
    }
  }
  return facets;
}

function describe(row: TitleRow): string {
  const names = [row.author, row.originalAuthor, row.contributors.join('\t')];
  const headings = [row.title, row.subtitle, row.volume, row.originalTitle, row.series, row.subjects.join('\t')];
  return [...names, ...headings, row.publisher, row.isbns, row.year, row.language, row.category, row.format].join('\n');
}

function workOf(titles: TitleRow[]): Work {
  const { work: id, title, volume, author } = titles[0]!;
  const first = (field: 'subtitle' | 'category' | 'cover'): string | undefined =>
    titles.find((row) => row[field])?.[field] ?? undefined;
  const kinds = [...new Set(titles.map(kindOf))].sort((one, other) => one - other);
  const badges = kinds.map((kind) => badgeOf(titles.filter((row) => kindOf(row) === kind)));
  const held = titles.filter(isHeld);
  const offered = held.length ? held : titles;
  const leading = offered.reduce((best, row) => (row.loans > best.loans ? row : best));
  const added = offered.reduce((latest, row) => Math.max(latest, row.added), 0);
  const year = titles.reduce(
    (latest, row) => (row.year !== null && row.year > (latest ?? -Infinity) ? row.year : latest),
    null as number | null,
  );
  const [category = '', cover = null] = [first('category'), first('cover')];
  // The subtitle of a few editions among many, such as "with notes", is not the work's.
  const subtitle = titles.filter((row) => row.subtitle).length * 2 >= titles.length ? first('subtitle')! : '';
  const leadingBadge = kinds.indexOf(kindOf(leading));
  return {
    id,
    titles,
    card: [id, title, subtitle, volume, author, year, category, cover, badges, leadingBadge, added, loansOf(titles)],
    facets: facetsOf(titles, badges),
    weight: weightOf(titles),
    fingerprint: hashText(titles.map(describe).join('\f') + added),
    until: titles.reduce((soonest, row) => Math.min(soonest, row.until ?? Infinity), Infinity),
  };
}

export function titlesByWork(json: TitleRowsJson): TitleRow[][] {
  const groups: TitleRow[][] = [];
  for (const row of JSON.parse(json) as TitleRow[]) {
    const group = groups.at(-1);
    if (group?.[0]!.work === row.work) group.push(row);
    else groups.push([row]);
  }
  return groups;
}

export const worksOf = (json: TitleRowsJson): Work[] => titlesByWork(json).map(workOf);
