import type { WrittenZip } from './zip/writeZip';

/** What a book or audiobook says about itself. Text that it does not give is empty. */
export interface MediaDetails {
  title: string;
  subtitle: string;
  author: string;
  contributors: string[];
  publisher: string;
  year: number | null;
  isbn: string | null;
  language: string;
  series: string;
  subjects: string[];
  description: string;
}

/** The outcome of preparing an uploaded file, beside the zip that it wrote. */
export interface Prepared<Manifest> extends WrittenZip {
  manifest: Manifest;
  details: MediaDetails;
  cover?: Uint8Array;
  /** What was wrong with the file, or left out of it, without stopping its use. */
  warnings: string[];
}

export const oneLine = (text: string): string => text.replace(/[\p{Cc} ]+/gu, ' ').trim();
