import { withoutArticle } from './words';

/** Two FNV-style hashes side by side, 52 bits in all: too many for two of a catalogue's texts to meet by chance. */
export function hashText(text: string): number {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ code, 0x5bd1e995) ^ (high >>> 15);
  }
  return (high >>> 12) * 2 ** 32 + (low >>> 0);
}

export const titleKey = (units: string[]): number => hashText(`title ${withoutArticle(units).join('')}`);

/** The same in either name order, and with or without dates. */
export function authorKey(units: string[]): number {
  const names = units.filter((unit) => !/^\d+$/.test(unit));
  return hashText(`author ${names.sort().join(' ')}`);
}

export const isbnKey = (isbn13: string): number => hashText(`isbn ${isbn13}`);
