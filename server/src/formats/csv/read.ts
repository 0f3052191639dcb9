import { invalid } from '@library/domain/errors';
import { decodeText, type Bytes } from '../text';
import { hasSecrets, matchColumns, missingColumns, type Columns, type Mapping } from './columns';
import { RowSplitter, withPlainLineEnds, type Line } from './lines';

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_CHARACTERS = 2 ** 16;
const MAX_ROWS_ABOVE_HEADER = 50;
const MAX_COLUMNS = 1000;

export interface CsvRow<Key extends string = string> extends Line {
  /** Each column's trimmed text, and `''` for a column that the file lacks. A secret keeps its own spaces. */
  values: Record<Key, string>;
}

export interface CsvOptions<Key extends string = string> {
  encoding?: string;
  /** Replaces the matching of headers. */
  mapping?: Mapping<Key>;
}

export interface CsvTable<Key extends string = string> {
  headers: string[];
  mapping: Mapping<Key>;
  /** The rows below the header that hold anything. Can be read once. */
  rows: AsyncGenerator<CsvRow<Key>>;
}

interface Layout {
  separator: string;
  header: Line;
  /** The cells of a row: the header's, or more where most rows end in separators. */
  rowLength: number;
}

const filledCells = ({ cells }: Line): number => cells.filter((cell) => cell.trim()).length;

/** The header is the row that names the most columns; failing that, the first of the widest rows. */
function findLayout(head: string, columns: Columns): Layout | undefined {
  const declared = /^"?sep=(.)"?[,;\t]*\n/i.exec(head)?.[1];
  let best: (Layout & { named: number; width: number }) | undefined;
  for (const separator of declared && declared !== '"' ? [declared] : SEPARATORS) {
    const rows = new RowSplitter(separator).take(head, true).filter(filledCells);
    for (const header of rows.slice(declared ? 1 : 0, MAX_ROWS_ABOVE_HEADER + 1)) {
      const named = Object.keys(matchColumns(columns, header.cells.slice(0, MAX_COLUMNS))).length;
      const width = filledCells(header);
      const wider = best && width > best.width && (!named || header.line === best.header.line);
      if (best && named <= best.named && !(named === best.named && wider)) continue;
      const lengths = rows.filter(({ line }) => line > header.line).map(({ cells }) => cells.length);
      const median = lengths.sort((a, b) => a - b)[(lengths.length - 1) >> 1] ?? 0;
      best = { separator, header, named, width, rowLength: Math.max(header.cells.length, median) };
    }
  }
  return best;
}

/** What a spreadsheet calls the row of sums below a table. */
export const SUM_LABEL = /^(grand |sub-?)?totals?:?$/i;
/** The line around a table that was copied from Markdown. */
const FENCE = /^```\w*$/;
const KEPT_AS_TEXT = /^="([^"]*)"$/;
const startsWithSpace = (cell: string): boolean => cell.startsWith(' ');

/** Undoes what keeps a cell as text in a spreadsheet: `="0123"`, or an apostrophe before a number or a formula. */
function cellText(cell: string): string {
  const text = cell.trim().normalize('NFC');
  return KEPT_AS_TEXT.exec(text)?.[1] ?? text.replace(/^'(?=[=+@-]|\d+[Xx]?$)/, '');
}

/** Spaces belong to a secret, unless the header shows that the file puts them around its separators. */
function secretText(cell: string, padded: boolean): string {
  const text = padded ? cell.trim() : cell;
  return KEPT_AS_TEXT.exec(text)?.[1] ?? text;
}

async function* rowsBelow(layout: Layout, head: string, rest: AsyncIterable<string>): AsyncGenerator<Line> {
  const splitter = new RowSplitter(layout.separator);
  yield* splitter.take(head).filter(({ line }) => line > layout.header.line);
  for await (const text of rest) {
    yield* splitter.take(text);
    if (splitter.overflowing) throw invalid('A row of the file is longer than a million characters.');
  }
  yield* splitter.take('', true).filter(({ line }) => line > layout.header.line);
}

/** Opens a CSV file as spreadsheets and library systems save it. It does not insist on the required columns. */
export async function readCsv<Key extends string>(
  bytes: Bytes,
  columns: Columns<Key>,
  options: CsvOptions<Key> = {},
): Promise<CsvTable<Key>> {
  const pieces = withPlainLineEnds(decodeText(bytes, options.encoding));
  let head = '';
  while (head.length < HEAD_CHARACTERS) {
    const piece = await pieces.next();
    if (piece.done) break;
    head += piece.value;
  }
  const layout = findLayout(head.slice(0, HEAD_CHARACTERS), columns);
  if (!layout) throw invalid('The file is empty.');
  if (layout.header.cells.length > MAX_COLUMNS) throw invalid(`The file has more than ${MAX_COLUMNS} columns.`);
  const headers = layout.header.cells.map((header) => header.trim());
  const mapping = options.mapping ?? matchColumns(columns, headers);
  const keys = Object.keys(columns) as Key[];

  const padded = layout.header.cells.slice(1).every(startsWithSpace);

  /** An unquoted `Doe, Dee` moves the later cells along, which only the row's length shows when the last is empty. */
  function overflows(cells: string[]): boolean {
    if (cells.slice(headers.length).some((cell) => cell.trim())) return true;
    if (cells.length <= layout!.rowLength) return false;
    return hasSecrets(columns) || (!padded && cells.slice(1).some((cell) => cell.trim() && startsWithSpace(cell)));
  }

  async function* rows(): AsyncGenerator<CsvRow<Key>> {
    for await (const row of rowsBelow(layout!, head, pieces)) {
      const { cells } = row;
      const repeatsHeader = headers.length > 1 && headers.every((header, place) => header === cells[place]?.trim());
      const isFence = cells.length === 1 && FENCE.test(cells[0]!);
      if (!row.fault && (repeatsHeader || isFence || !filledCells(row))) continue;
      if (overflows(cells)) {
        row.fault = 'The row has more cells than the header. A cell that holds the separator needs quotes around it.';
      }
      const values = {} as Record<Key, string>;
      for (const key of keys) {
        const cell = cells[mapping[key] ?? -1] ?? '';
        values[key] = cell && (columns[key].secret ? secretText(cell, padded) : cellText(cell));
      }
      yield { values, ...row };
    }
  }
  return { headers, mapping, rows: rows() };
}

export function requireColumns<Key extends string>(columns: Columns<Key>, mapping: Mapping<Key>): void {
  const missing = missingColumns(columns, mapping).map((label) => `"${label}"`);
  if (missing.length) {
    throw invalid(`The file has no ${missing.join(' or ')} column. It needs a header row that names its columns.`);
  }
}
