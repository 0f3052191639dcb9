import { createReadStream } from 'node:fs';
import type { ImportKind, ImportOptions, Remark } from '@library/domain/schemas/imports';
import { readCsv } from '../../../formats/csv/read';
import { cellsToShow } from '../../../formats/csv/secrets';
import { writeCsv, type Cell } from '../../../formats/csv/write';
import { formatOf, IMPORTERS } from './importers';

/** A CSV of what an import rejected, with the reasons. Rows keep their columns, to be corrected and imported again. */
export async function rejectedRows(
  kind: ImportKind,
  path: string,
  options: ImportOptions,
  rejected: Remark[],
): Promise<AsyncIterable<string>> {
  if ((await formatOf(kind, path)) !== 'csv') {
    return writeCsv(['record', 'reason'], [rejected.map(({ at, reason }) => [at, reason])]);
  }
  const { columns } = IMPORTERS[kind];
  const table = await readCsv(createReadStream(path), columns, options);
  const reasons = new Map(rejected.map(({ at, reason }) => [at, reason]));
  const shown = cellsToShow(columns, table);
  async function* batches(): AsyncGenerator<Cell[][]> {
    for await (const row of table.rows)
      if (reasons.has(row.line)) yield [[row.line, reasons.get(row.line), ...shown(row)]];
  }
  return writeCsv(['rejected line', 'reason for rejection', ...table.headers], batches());
}
