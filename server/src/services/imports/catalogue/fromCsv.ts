import { categoryOf } from '@library/domain/catalogue/categories';
import { restoreIsbn } from '@library/domain/catalogue/damagedIsbn';
import { languageCode } from '@library/domain/catalogue/languages';
import { splitNames, withSurname, type CommaUse } from '@library/domain/catalogue/names';
import { plainVolume } from '@library/domain/catalogue/works';
import { invalid } from '@library/domain/errors';
import type { Format, Medium } from '@library/domain/formats';
import { MAX_LENGTHS, MAX_NEW_COPIES } from '@library/domain/schemas/catalogue';
import { foldText } from '@library/domain/text/fold';
import { DateTime } from 'luxon';
import { SUM_LABEL, type CsvRow } from '../../../formats/csv/read';
import { BLANK_TITLE } from '../../catalogue/fields';
import type { CatalogueColumn } from './columns';
import { checked, cleanText, clip, quoted, yearIn, type Entry, type Item } from './entry';

type Values = Record<CatalogueColumn, string>;

const MAX_LOANS = 1_000_000;
/** What people and programs type for "nothing". */
const NO_VALUE = /^(#?n\/a|null|nan|-+|—|\\N)$/i;
const SERIES_IN_BRACKETS = / \(([^()#]+?)[,;]? ?# ?([^()]+)\)$/;
const KINDS: [RegExp, Format, Medium][] = [
  [/^(e ?audio|audio ?book$|audible|digital audio)/, 'audiobook', 'book'],
  [/^(e ?book|epub|kindle|electronic)/, 'ebook', 'book'],
  [/^(audio|spoken|talking)|on cd/, 'print', 'spoken'],
  [/^(music|cd$|vinyl|lp$)/, 'print', 'music'],
  [/^(film|dvd|blu ?ray|video|movie)/, 'print', 'film'],
  [/^other/, 'print', 'other'],
  [/^$|print|book|back|cover|binding|^bk$/, 'print', 'book'],
];
const DATE_FORMATS = ['y-M-d', 'd-M-yyyy', 'M-d-yyyy', 'd-MMM-yyyy', 'd-MMMM-yyyy', 'MMM-d-yyyy', 'MMMM-d-yyyy'];

function wholeNumber(label: string, text: string, most: number): number | undefined {
  if (!text) return undefined;
  const digits = text
    .normalize('NFKC')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/(?<=^[1-9]\d{0,2})[., '](?=\d{3}\b)/g, '');
  if (!/^\d+$/.test(digits) || Number(digits) > most) {
    throw invalid(`${label} must be a whole number from 0 to ${most}, not ${quoted(text)}.`);
  }
  return Number(digits);
}

function readYear(cell: string): number | null {
  const text = cell.normalize('NFKC');
  const number = /^(-?\d{1,4})(?:[.,]0+)?$/.exec(text.replace(/^([12])[., '](?=\d{3})/, '$1'));
  return number && Number(number[1]) <= 2200 ? Number(number[1]) || null : yearIn(text);
}

/** A day in any usual spelling that has one meaning. `03/04/2026` has two. */
function readDay(text: string): Date | undefined {
  // A spreadsheet's count of days, from 1982 to 2064.
  if (/^[3-5]\d{4}$/.test(text)) return new Date(Date.UTC(1899, 11, 30 + Number(text), 12));
  const day = text
    .normalize('NFKC')
    .replace(/[T ]\d\d?:.*$/, '')
    .replace(/[\s/.,]+/g, '-');
  const formats = /^\d{4}-/.test(day) ? DATE_FORMATS.slice(0, 1) : DATE_FORMATS.slice(1);
  const readings = formats.map((format) => DateTime.fromFormat(day, format, { zone: 'utc', locale: 'en-US' }));
  const noons = new Set(readings.filter(({ isValid }) => isValid).map((date) => date.set({ hour: 12 }).toMillis()));
  return noons.size === 1 ? new Date([...noons][0]!) : undefined;
}

function readIsbns({ isbn, isbn13 }: Values): string[] {
  const cells = [isbn, isbn13].flatMap((cell) => cell.split(/[;|/]|, |(?<=[\dX]{10})[, ](?=\d{9})/));
  const restored = cells.map(restoreIsbn).filter((found) => found !== null);
  return [...new Set(restored)];
}

/** Takes `(Discworld, #3)` off a title. Where every book is named after its series, the number is the volume. */
function readTitle(values: Values): { title: string; series: string; volume: string } {
  const brackets = SERIES_IN_BRACKETS.exec(values.title);
  const volume = plainVolume(values.volume);
  if (!brackets) return { title: values.title, series: values.series, volume };
  const [, series = '', number = ''] = brackets;
  const title = values.title.slice(0, brackets.index).trim();
  const numbered = foldText(series) === foldText(title) && number !== '1';
  return { title, series: values.series || `${series}, #${number}`, volume: volume || (numbered ? number : '') };
}

function readCopies(values: Values, warnings: string[]): Item[] {
  const copies = wholeNumber('Copies', values.copies, MAX_NEW_COPIES);
  if (!values.library) {
    if (copies || values.barcode) warnings.push('The row has copies but no library, so they were left out.');
    return [];
  }
  if (/^\d[.,]\d+e\+\d+$/i.test(values.barcode)) {
    throw invalid(`A spreadsheet turned the barcode into ${quoted(values.barcode)}. Format that column as text.`);
  }
  return Array.from({ length: copies ?? 1 }, (_, place) => ({
    branches: [values.library],
    callNumber: values.callNumber,
    barcode: place ? '' : values.barcode,
    state: null,
  }));
}

export function entryFromCsv(row: CsvRow<CatalogueColumn>, commaUse?: CommaUse): Entry {
  const values = { ...row.values };
  for (const column of Object.keys(values) as CatalogueColumn[]) {
    const cell = values[column];
    if (!cell || column === 'description') continue;
    const lines = column === 'author' || column === 'subjects' ? cell.replaceAll('\n', ';') : cell;
    values[column] = column !== 'title' && NO_VALUE.test(cell) ? '' : cleanText(clip(lines, MAX_LENGTHS.description));
  }
  if (!values.title) throw invalid('The row has no title.');
  if (SUM_LABEL.test(values.title) && !values.author && !values.isbn && !values.library) {
    throw invalid('The row is a total, not a title.');
  }

  const warnings: string[] = [];
  /** Passes on what was read from a cell, with a warning when the cell held something else. */
  const from = <Value>(cell: string, value: Value, problem: string): Value => {
    if (cell && !value) warnings.push(`${quoted(cell)} ${problem}`);
    return value;
  };
  const items = readCopies(values, warnings);
  const typedKind = foldText(values.format);
  const kind = KINDS.find(([pattern]) => pattern.test(typedKind));
  const [, format = 'print', medium = 'book'] =
    from(values.format, kind, 'is not a known format; read as print.') ?? [];
  const onDisc = format === 'audiobook' && items.length > 0;
  const [author = '', ...contributors] = splitNames(withSurname(values.author, values.authorSurname), commaUse);
  const [isbn = null, ...otherIsbns] = readIsbns(values);
  const subjects = values.subjects.split(/ ?[;|] ?/).filter(Boolean);
  const fields = {
    ...BLANK_TITLE,
    ...readTitle(values),
    subtitle: values.subtitle,
    edition: values.edition,
    author,
    contributors,
    publisher: values.publisher,
    year: from(values.year, readYear(values.year), 'is not a year, and was left out.'),
    isbn: from(values.isbn || values.isbn13, isbn, 'is no valid ISBN and cannot be restored, so it was left out.'),
    otherIsbns,
    language: from(values.language, languageCode(values.language), 'is not one language, and was left out.'),
    subjects,
    category: values.category || categoryOf({ classNumbers: [values.callNumber], subjects, medium }),
    format: onDisc ? ('print' as const) : format,
    medium: onDisc ? ('spoken' as const) : medium,
    description: values.description,
  };
  const addedAt = values.added ? readDay(values.added) : undefined;
  return checked({
    at: row.line,
    fields,
    controlNumber: values.controlNumber || null,
    addedAt: from(values.added, addedAt, 'is not clearly one day. Write it like 2026-03-31.'),
    loans: wholeNumber('Loans', values.loans, MAX_LOANS),
    items,
    warnings,
  });
}
