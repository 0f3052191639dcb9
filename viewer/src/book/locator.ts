import type { BookManifest } from '@library/domain/book';
import type { Spot } from '../protocol';
import type { BookMap } from './map';

/** A saved place, shaped like Readium's. Offsets count in the publisher's document, however it was cut into parts. */
export interface Locator {
  v: 1;
  href: string;
  locations: { charOffset: number; pictures?: number; progression: number; totalProgression: number };
  /** The text from the place onwards, by which it is found again in another edition. */
  text: { highlight: string };
}

export function toLocator({ parts }: BookManifest, map: BookMap, spot: Spot, text: string): Locator {
  const { href, charOffset: partOffset } = parts[spot.part]!;
  let last = spot.part;
  while (parts[last + 1]?.href === href) last++;
  const charOffset = partOffset + spot.offset;
  const progression = charOffset / (parts[last]!.charOffset + parts[last]!.chars || 1);
  return {
    v: 1,
    href,
    locations: { charOffset, pictures: spot.pictures, progression, totalProgression: map.fractionOf(spot) },
    text: { highlight: text },
  };
}

export function toSpot({ parts }: BookManifest, map: BookMap, { href, locations }: Locator): Spot {
  let part = parts.findIndex((candidate) => candidate.href === href);
  if (part < 0) return map.spotAt(locations.totalProgression);
  while (parts[part + 1]?.href === href && parts[part + 1]!.charOffset <= locations.charOffset) part++;
  const { charOffset, chars } = parts[part]!;
  return { part, offset: Math.min(locations.charOffset - charOffset, chars), pictures: locations.pictures };
}

/** Differs between two files of a title whose offsets cannot be exchanged. */
export function editionOf({ parts, chars }: BookManifest): string {
  let hash = 0;
  for (const part of parts) {
    for (const letter of `${part.href}:${part.chars}`) hash = (Math.imul(hash, 31) + letter.charCodeAt(0)) | 0;
  }
  return `${chars}:${hash}`;
}
