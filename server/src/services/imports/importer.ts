import { createReadStream, type ReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { invalid, Refusal } from '@library/domain/errors';
import type { ImportKind, ImportOptions, ImportReport } from '@library/domain/schemas/imports';
import type { Columns, Mapping } from '../../formats/csv/columns';
import { readCsv, requireColumns, type CsvRow } from '../../formats/csv/read';
import { requireSecretsKept } from '../../formats/csv/secrets';
import { decodeText } from '../../formats/text';
import { takeWritingTurn } from '../../repositories/importLock';
import { inTransaction, type Region } from '../region';

const MAX_REJECTED = 100_000;
const MAX_WARNINGS = 10_000;

/** One kind of import. The command line and the console both run it through `runImport`. */
export interface Importer<Key extends string = string> {
  kind: ImportKind;
  columns: Columns<Key>;
  /** Reads with `run.csv()`, saves each batch in `run.write()`, and counts or rejects every row. */
  run(run: ImportRun<Key>): Promise<void>;
}

export interface RunOptions extends ImportOptions {
  dryRun?: boolean;
  /** Stops after this many records. */
  limit?: number;
  /** Called after each batch with the share of the file that has been read. If it throws, the import stops. */
  onProgress?: (report: ImportReport, share: number) => void | Promise<void>;
}

export interface CsvSource<Key extends string> {
  /** With a row's `cells`, for columns that `columns` cannot name. */
  headers: string[];
  mapping: Mapping<Key>;
  /** Rows that are not valid CSV are already rejected. */
  batches: AsyncIterable<CsvRow<Key>[]>;
}

class RolledBack<Result> {
  constructor(readonly result: Result) {}
}

/** An import under way: its file, its options and its report so far. */
export class ImportRun<Key extends string = string> {
  readonly report: ImportReport = { read: 0, created: 0, updated: 0, unchanged: 0, rejected: [], warnings: [] };
  private bytesRead = 0;
  private readonly streams: ReadStream[] = [];

  constructor(
    readonly region: Region,
    private readonly importer: Importer<Key>,
    readonly file: { path: string; size: number },
    readonly options: RunOptions,
  ) {}

  async *bytes(): AsyncGenerator<Buffer> {
    this.bytesRead = 0;
    const stream = createReadStream(this.file.path);
    this.streams.push(stream);
    for await (const chunk of stream) {
      this.bytesRead += chunk.length;
      yield chunk;
    }
  }

  /** Closes the file, which a refusal can leave half read. */
  close(): void {
    for (const stream of this.streams) stream.destroy();
  }

  /** Groups what a reader finds, counts it as read, and reports progress after each group has been dealt with. */
  async *inBatches<Item>(items: AsyncIterable<Item>, size: number): AsyncGenerator<Item[]> {
    let batch: Item[] = [];
    for await (const item of items) {
      batch.push(item);
      if (++this.report.read === this.options.limit) break;
      if (batch.length < size) continue;
      yield batch;
      batch = [];
      await this.options.onProgress?.(this.report, this.bytesRead / this.file.size);
      await letOthersRun();
    }
    if (batch.length) yield batch;
  }

  /** Opens the file as CSV. A wrong encoding or a missing column is refused before anything is written. */
  async csv(batchSize = 200): Promise<CsvSource<Key>> {
    const { encoding, mapping } = this.options;
    for await (const text of decodeText(this.bytes(), encoding)) void text;
    const table = await readCsv(this.bytes(), this.importer.columns, { encoding, mapping: mapping as Mapping<Key> });
    requireColumns(this.importer.columns, table.mapping);
    requireSecretsKept(this.importer.columns, table);
    return { headers: table.headers, mapping: table.mapping, batches: this.soundRows(table.rows, batchSize) };
  }

  private async *soundRows(rows: AsyncIterable<CsvRow<Key>>, batchSize: number): AsyncGenerator<CsvRow<Key>[]> {
    for await (const batch of this.inBatches(rows, batchSize)) {
      for (const { line, fault } of batch) if (fault) this.reject(line, fault);
      const sound = batch.filter(({ fault }) => !fault);
      if (sound.length) yield sound;
    }
  }

  /** A transaction that takes turns with other imports of this kind, and that a dry run rolls back. Keep it short. */
  write<Result>(work: (region: Region) => Promise<Result>): Promise<Result> {
    return inTransaction(this.region, async (region) => {
      await takeWritingTurn(region.db, this.importer.kind);
      const result = await work(region);
      if (this.options.dryRun) throw new RolledBack(result);
      return result;
    }).catch((thrown: unknown) => {
      if (thrown instanceof RolledBack) return thrown.result as Result;
      throw thrown;
    });
  }

  count(outcome: 'created' | 'updated' | 'unchanged', rows = 1): void {
    this.report[outcome] += rows;
  }

  reject(at: number, reason: string): void {
    if (this.report.rejected.push({ at, reason }) > MAX_REJECTED) {
      throw invalid(`Stopped after ${MAX_REJECTED} rejected records. The last, at ${at}: ${reason}`);
    }
  }

  warn(at: number, reason: string): void {
    const { warnings } = this.report;
    if (warnings.length < MAX_WARNINGS) warnings.push({ at, reason });
    else if (warnings.length === MAX_WARNINGS) warnings.push({ at, reason: 'Further warnings are not listed.' });
  }

  /** What `read` makes of a record; or, when it throws a `Refusal`, undefined with the record rejected. */
  attempt<Value>(at: number, read: () => Value): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.reject(at, error.message);
      return undefined;
    }
  }
}

export async function runImport<Key extends string>(
  region: Region,
  importer: Importer<Key>,
  path: string,
  options: RunOptions = {},
): Promise<ImportReport> {
  const file = await stat(path);
  if (!file.isFile()) throw invalid(`${path} is not a file.`);
  const run = new ImportRun(region, importer, { path, size: file.size }, options);
  await importer.run(run).finally(() => run.close());
  for (const remarks of [run.report.rejected, run.report.warnings]) remarks.sort((a, b) => a.at - b.at);
  return run.report;
}

/** Imports text that is already in memory. */
export function runImportOfText<Key extends string>(
  region: Region,
  importer: Importer<Key>,
  text: string | Buffer | AsyncIterable<string>,
  options: RunOptions = {},
): Promise<ImportReport> {
  return region.media.withScratch(async (folder) => {
    const path = join(folder, 'import');
    await writeFile(path, text);
    return runImport(region, importer, path, options);
  });
}
