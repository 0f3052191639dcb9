import { createReadStream } from 'node:fs';
import type { ImportKind, ImportOptions, Remark } from '@library/domain/schemas/imports';
import { hasSecrets } from '../../../formats/csv/columns';
import { readCsv } from '../../../formats/csv/read';
import { writeCsv, type Cell } from '../../../formats/csv/write';
import { formatOf, IMPORTERS } from './importers';

/**
 * A CSV of what an import rejected, with the reasons. Rows keep their columns, to be corrected and imported again, but
 * not in a file with passwords: any cell of a bad row could hold one.
 */
export async function rejectedRows(
  kind: ImportKind,
  path: string,
  options: ImportOptions,
  rejected: Remark[],
): Promise<AsyncIterable<string>> {
  const { columns } = IMPORTERS[kind];
  const isCsv = (await formatOf(kind, path)) === 'csv';
  if (!isCsv || hasSecrets(columns)) {
    return writeCsv([isCsv ? 'line' : 'record', 'reason'], [rejected.map(({ at, reason }) => [at, reason])]);
  }
  const table = await readCsv(createReadStream(path), columns, options);
  const reasons = new Map(rejected.map(({ at, reason }) => [at, reason]));
  async function* batches(): AsyncGenerator<Cell[][]> {
    for await (const row of table.rows)
      if (reasons.has(row.line)) yield [[row.line, reasons.get(row.line), ...row.cells]];
  }
  return writeCsv(['rejected line', 'reason for rejection', ...table.headers], batches());
}
