import { formatName } from '@library/domain/formats';
import { fullTitle as withVolume } from '@library/domain/fullTitle';
import type { CatalogueRow } from '@library/domain/schemas/catalogue';

const listed = (parts: (string | number | null)[], between: string): string => parts.filter(Boolean).join(between);

export function fullTitle({ title, subtitle, volume }: Pick<CatalogueRow, 'title' | 'subtitle' | 'volume'>): string {
  return withVolume({ title: listed([title, subtitle], ': '), volume });
}

export const imprint = ({ publisher, year }: Pick<CatalogueRow, 'publisher' | 'year'>): string =>
  listed([publisher, year], ', ');

/** What tells a title from others of the same name. */
export const editionLine = (row: CatalogueRow): string =>
  listed([formatName(row.format, row.medium), row.author, imprint(row)], ' · ');
