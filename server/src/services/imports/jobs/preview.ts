import { createReadStream } from 'node:fs';
import { Refusal } from '@library/domain/errors';
import { formatName } from '@library/domain/formats';
import type { ImportDigest, ImportOptions, ImportPreview } from '@library/domain/schemas/imports';
import { hasSecrets, type Columns } from '../../../formats/csv/columns';
import { readCsv } from '../../../formats/csv/read';
import { requireKnownHeader } from '../../../formats/csv/secrets';
import type { Region } from '../../region';
import { catalogueImporter } from '../catalogue';
import { clip } from '../catalogue/entry';
import { readEntries } from '../catalogue/source';
import { ImportRun, runImport } from '../importer';
import { formatOf, IMPORTERS } from './importers';
import { digestOf } from './runner';
import { pathOfFile, requireJob } from './store';

const ROWS_SHOWN = 8;
const RECORDS_TRIED = 200;
const CELL_LENGTH = 120;

type Sample = Pick<ImportPreview, 'headers' | 'mapping' | 'sample'>;
type Trial = Pick<ImportPreview, 'trial' | 'problem'>;

/** In a file with passwords, a row that failed its trial may have one in any cell. */
function isDoubted(line: number, { rejected, warnings }: ImportDigest): boolean {
  return [...rejected, ...warnings].some(({ at }) => at === line);
}

async function sampleOfCsv(
  path: string,
  columns: Columns,
  options: ImportOptions,
  trial?: ImportDigest,
): Promise<Sample> {
  const file = createReadStream(path);
  try {
    const table = await readCsv(file, columns, options);
    requireKnownHeader(columns, table.headers);
    const visible = Object.entries(columns).flatMap(([key, { label, secret }]) => {
      const place = table.mapping[key];
      return place === undefined || secret ? [] : [{ label, place }];
    });
    const rows: string[][] = [];
    for await (const { line, cells } of table.rows) {
      const hidden = hasSecrets(columns) && (!trial || isDoubted(line, trial));
      const shown = hidden
        ? [`Line ${line} is hidden`]
        : visible.map(({ place }) => clip(cells[place] ?? '', CELL_LENGTH));
      if (rows.push(shown) === ROWS_SHOWN) break;
    }
    const mapping = table.mapping as Record<string, number>;
    return { headers: table.headers, mapping, sample: { headers: visible.map(({ label }) => label), rows } };
  } finally {
    file.destroy();
  }
}

async function sampleOfMarc(region: Region, path: string, options: ImportOptions): Promise<Sample> {
  const run = new ImportRun(region, catalogueImporter, { path, size: 1 }, { ...options, limit: ROWS_SHOWN });
  const rows: string[][] = [];
  for await (const entries of readEntries(run, ROWS_SHOWN)) {
    for (const { fields, items } of entries) {
      const { title, author, year, isbn, category, format, medium } = fields;
      const cells = [title, author, year, isbn, formatName(format, medium), category, items.length];
      rows.push(cells.map((cell) => clip(String(cell ?? ''), CELL_LENGTH)));
    }
  }
  const headers = ['title', 'author', 'year', 'isbn', 'format', 'category', 'copies'];
  return { headers: [], mapping: {}, sample: { headers, rows } };
}

function problemOf(error: unknown): Trial {
  if (!(error instanceof Refusal)) throw error;
  return { problem: error.message };
}

/** Shows how the file is read, and tries its first records without saving. What would stop it is its `problem`. */
export async function previewJob(region: Region, id: string, options: ImportOptions): Promise<ImportPreview> {
  const job = await requireJob(region, id);
  const path = pathOfFile(region, job);
  const importer = IMPORTERS[job.kind];
  const columns = Object.entries(importer.columns).map(([key, { label, required = false }]) => ({
    key,
    label,
    required,
  }));
  const tried = await runImport(region, importer, path, { ...options, dryRun: true, limit: RECORDS_TRIED }).then(
    (report): Trial => ({ trial: digestOf(report) }),
    problemOf,
  );
  const preview: ImportPreview = { format: 'csv', columns, headers: [], mapping: {} };
  try {
    preview.format = await formatOf(job.kind, path);
    const sample = await (preview.format === 'csv'
      ? sampleOfCsv(path, importer.columns, options, tried.trial)
      : sampleOfMarc(region, path, options));
    return { ...preview, ...sample, ...tried };
  } catch (error) {
    return { ...preview, ...problemOf(error) };
  }
}
