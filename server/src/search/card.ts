import { FORMATS, MEDIUMS } from '@library/domain/formats';
import type { SearchItem } from '@library/domain/schemas/search';
import type { Shelved } from '../repositories/searchRows';
import { imageUrl } from '../system/mediaStore';

/** A format and medium of a work, by their places in `FORMATS` and `MEDIUMS`. */
export type Badge = [
  format: number,
  medium: number,
  titleId: number,
  held: 0 | 1,
  available: 0 | 1,
  shelved: Shelved[],
];

/** What a result shows of a work. One is kept in memory for every work, hence no field names. */
export type Card = [
  workId: number,
  title: string,
  subtitle: string,
  volume: string,
  author: string,
  year: number | null,
  category: string,
  cover: string | null,
  badges: Badge[],
  leadingBadge: number,
  added: number,
  loans: number,
];

export function itemOf([workId, title, subtitle, volume, author, year, category, cover, badges]: Card): SearchItem {
  const formats = badges.map(([format, medium, titleId, held, available, shelved]) => ({
    format: FORMATS[format]!,
    medium: MEDIUMS[medium]!,
    titleId: String(titleId),
    held: held === 1,
    available: available === 1,
    holdings: shelved.map(([libraryId, copiesAvailable, copiesTotal]) => ({
      libraryId: String(libraryId),
      copiesAvailable,
      copiesTotal,
    })),
  }));
  return {
    workId: String(workId),
    title,
    subtitle,
    volume,
    author,
    year,
    category,
    coverUrl: imageUrl(cover),
    formats,
  };
}

export function circulationOf(card: Card): { leadingBadge: number; added: number; loans: number } {
  return { leadingBadge: card[9], added: card[10], loans: card[11] };
}
