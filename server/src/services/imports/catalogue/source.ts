import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { usualCommaUse, type CommaUse } from '@library/domain/catalogue/names';
import { invalid } from '@library/domain/errors';
import { LEADER, readIso2709 } from '../../../formats/marc/iso2709';
import { readMarcXml } from '../../../formats/marc/marcxml';
import type { MarcResult } from '../../../formats/marc/record';
import { decodeText } from '../../../formats/text';
import type { ImportRun } from '../importer';
import type { CatalogueColumn } from './columns';
import type { Entry } from './entry';
import { entryFromCsv } from './fromCsv';
import { entryFromMarc } from './fromMarc';
import { itemLayouts } from './marcItems';

const HEAD_BYTES = 2 ** 17;

export type FileFormat = { name: 'csv' | 'marc' } | { name: 'marcxml'; encoding?: string };

/** Tells the three formats apart by their content, since exports are named anything. */
export async function catalogueFormat(path: string): Promise<FileFormat> {
  const head = (await buffer(createReadStream(path, { end: HEAD_BYTES }))).toString('latin1');
  const start = head.slice(0, 400).replace(/^[\xef\xbb\xbf\xfe\xff]+|\0/g, '');
  if (/^\s*<[?!a-z]/i.test(start)) {
    return { name: 'marcxml', encoding: /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(start)?.[1] };
  }
  if (start.startsWith('=LDR')) throw invalid('This is MARC written out as text. Export it as binary MARC or MARCXML.');
  const isMarc = head.includes('\x1e') && (/^\s*\d{5}/.test(start) || LEADER.test(head));
  return { name: isMarc ? 'marc' : 'csv' };
}

async function* asUtf8(bytes: AsyncIterable<Buffer>, encoding: string): AsyncGenerator<Buffer> {
  for await (const text of decodeText(bytes, encoding)) yield Buffer.from(text);
}

function marcRecords(run: ImportRun<CatalogueColumn>, format: FileFormat): AsyncIterable<MarcResult> {
  if (format.name !== 'marcxml') return readIso2709(run.bytes());
  const encoding = run.options.encoding ?? format.encoding ?? 'utf-8';
  return readMarcXml(/^utf-?8$/i.test(encoding) ? run.bytes() : asUtf8(run.bytes(), encoding));
}

/** The file's records in batches. Those that cannot be titles are rejected on the way. */
export async function* readEntries(run: ImportRun<CatalogueColumn>, batchSize: number): AsyncGenerator<Entry[]> {
  const format = await catalogueFormat(run.file.path);
  if (format.name === 'csv') {
    let commaUse: CommaUse | undefined;
    for await (const rows of (await run.csv(batchSize)).batches) {
      commaUse ??= usualCommaUse(rows.map(({ values }) => values.author));
      yield rows.flatMap((row) => run.attempt(row.line, () => entryFromCsv(row, commaUse)) ?? []);
    }
    return;
  }
  const layouts = itemLayouts(run.options.itemField);
  async function* entries(): AsyncGenerator<Entry | undefined> {
    for await (const result of marcRecords(run, format)) {
      if ('fault' in result) {
        yield void run.reject(result.at, result.fault);
        continue;
      }
      if (result.repair) run.warn(result.at, result.repair);
      yield run.attempt(result.at, () => entryFromMarc(result.record, result.at, layouts));
    }
  }
  for await (const batch of run.inBatches(entries(), batchSize)) yield batch.filter((entry) => entry !== undefined);
}
