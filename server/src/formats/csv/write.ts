import Papa from 'papaparse';

export type Cell = string | number | boolean | null | undefined;

/** Text that a spreadsheet would run as a formula, or turn into a number and so lose digits of. */
const NOT_LEFT_AS_TEXT = /^[=+\-@\t\r]|^0\d+[Xx]?$|^\d{12,}$/;

/** A CSV file that spreadsheets open as text, piece by piece. `batches` are groups of rows. `readCsv` reads it back. */
export async function* writeCsv(
  headers: string[],
  batches: AsyncIterable<Cell[][]> | Iterable<Cell[][]>,
): AsyncGenerator<string> {
  const format = (rows: Cell[][]): string => `${Papa.unparse(rows, { escapeFormulae: NOT_LEFT_AS_TEXT })}\r\n`;
  yield `\uFEFF${format([headers])}`;
  for await (const rows of batches) if (rows.length) yield format(rows);
}
