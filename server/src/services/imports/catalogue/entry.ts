import { invalid } from '@library/domain/errors';
import { MAX_LENGTHS } from '@library/domain/schemas/catalogue';
import type { TitleFields } from '../../catalogue/fields';

export interface Item {
  /** The names that the record gives its library, best first. */
  branches: string[];
  callNumber: string;
  /** Empty when the record has none. */
  barcode: string;
  /** Null when the file does not say. */
  state: 'on_shelf' | 'unavailable' | 'withdrawn' | null;
}

/** One record or row of a catalogue file, whatever its format. */
export interface Entry {
  at: number;
  fields: TitleFields;
  controlNumber: string | null;
  addedAt?: Date;
  loans?: number;
  items: Item[];
  warnings: string[];
}

const MAX_CONTROL_NUMBER = 100;
const UNUSUAL = /[^ -~]| {2}/;

/** One line of composed text, without the control and direction characters that exports carry. */
export function cleanText(text: string): string {
  if (!UNUSUAL.test(text)) return text.trim();
  return text
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e]/gu, '')
    .normalize('NFC')
    .trim();
}

export function clip(text: string, length: number): string {
  return text.length > length ? `${text.slice(0, length - 1).replace(/\p{Cs}$/u, '')}…` : text;
}

/** A value as a message quotes it. */
export const quoted = (text: string): string => `"${clip(cleanText(text), 60)}"`;

/** A year of four digits anywhere in the text: `c1999`, `[1999?]`, `1999-05-01`. */
export function yearIn(text: string): number | null {
  const year = /(?<!\d)(1\d|2[01])\d\d(?!\d)/.exec(text);
  return year && Number(year[0]);
}

/** Refuses an entry that cannot be a title, and shortens what is longer than the catalogue keeps. */
export function checked(entry: Entry): Entry {
  const { fields, items, warnings } = entry;
  if (items.some(({ barcode }) => barcode.length > MAX_LENGTHS.barcode)) {
    throw invalid(`A barcode is longer than ${MAX_LENGTHS.barcode} characters.`);
  }
  entry.controlNumber &&= clip(entry.controlNumber, MAX_CONTROL_NUMBER);
  for (const item of items) item.callNumber = clip(item.callNumber, MAX_LENGTHS.callNumber);
  for (const [field, value] of Object.entries(fields)) {
    const limit = field === 'description' ? MAX_LENGTHS.description : MAX_LENGTHS.line;
    if (Array.isArray(value)) {
      Object.assign(fields, { [field]: value.slice(0, MAX_LENGTHS.list).map((text) => clip(text, limit)) });
    } else if (typeof value === 'string' && value.length > limit) {
      Object.assign(fields, { [field]: clip(value, limit) });
      warnings.push(`The ${field} was cut to ${limit} characters.`);
    }
  }
  if (fields.format !== 'print' && items.length) {
    warnings.push('The record describes an e-resource, so its copies were left out.');
    entry.items = [];
  }
  return entry;
}
