import { isDeepStrictEqual } from 'node:util';
import { invalid } from '@library/domain/errors';
import { libraryDraftSchema, type LibraryDraft } from '@library/domain/schemas/libraryDraft';
import type { CsvRow } from '../../formats/csv/read';
import { insertLibraries, readLibraries, updateLibrary } from '../../repositories/libraries';
import { LIBRARY_COLUMNS, serviceOfHeader, type LibraryColumn } from '../libraries/csv/columns';
import { identityKey, LibraryMatcher, type Identity } from '../libraries/csv/matching';
import { addressOf, applyRow } from '../libraries/csv/readRow';
import { changeLibraries } from '../libraries/editing';
import type { Region } from '../region';
import type { Importer, ImportRun } from './importer';

type Row = CsvRow<LibraryColumn>;

const MAX_ROWS = 10_000;
const INSERT_BATCH = 500;

const identityOf = ({ values }: Row): Identity => ({ ...values, address: addressOf(values) });

function isClosedDown({ values }: Row, thisYear: number): boolean {
  return Number(/\d{4}/.exec(values.yearClosed)?.[0]) <= thisYear || /^(y|yes|true)$/i.test(values.yearClosed);
}

/** The rows that each describe a library of their own. The others are rejected. */
function usableRows(run: ImportRun<LibraryColumn>, rows: Row[]): Map<string, Row> {
  const usable = new Map<string, Row>();
  for (const row of rows) {
    const { name, yearClosed } = row.values;
    const key = identityKey(identityOf(row));
    const earlier = usable.get(key);
    if (!name) run.reject(row.line, 'The library has no name.');
    else if (isClosedDown(row, run.region.now().getUTCFullYear()))
      run.reject(row.line, `${name} has closed down (${yearClosed}), so it is not imported.`);
    else if (earlier) run.reject(row.line, `Line ${earlier.line} already describes ${row.values.code || name}.`);
    else usable.set(key, row);
  }
  return usable;
}

async function saveRows(
  run: ImportRun<LibraryColumn>,
  { db, now }: Region,
  rows: Map<string, Row>,
  headers: string[],
): Promise<void> {
  const matcher = new LibraryMatcher(await readLibraries(db), new Set(rows.keys()));
  const flagColumns = headers.map(serviceOfHeader);
  const blank = libraryDraftSchema.parse({ name: '-' });
  const created: LibraryDraft[] = [];
  for (const row of rows.values()) {
    const flags = flagColumns.flatMap((name, place): [string, string][] =>
      name ? [[name, row.cells[place]?.trim() ?? '']] : [],
    );
    const outcome = run.attempt(row.line, () => {
      const held = matcher.take(identityOf(row));
      return { held, draft: applyRow(row.values, flags, held ?? blank, (reason) => run.warn(row.line, reason)) };
    });
    if (!outcome) continue;
    const { held, draft } = outcome;
    if (!held) created.push(draft);
    else if (isDeepStrictEqual(draft, libraryDraftSchema.parse(held))) run.count('unchanged');
    else {
      await updateLibrary(db, held.id, draft, now());
      run.count('updated');
    }
  }
  run.count('created', created.length);
  while (created.length) await insertLibraries(db, created.splice(0, INSERT_BATCH), now());
}

/** A directory is small, and namesakes can only be told apart with all of it in view, so it is saved as a whole. */
export const librariesImporter: Importer<LibraryColumn> = {
  kind: 'libraries',
  columns: LIBRARY_COLUMNS,
  async run(run) {
    const { headers, batches } = await run.csv();
    const rows: Row[] = [];
    for await (const batch of batches) {
      if (rows.push(...batch) > MAX_ROWS) throw invalid(`The file has more than ${MAX_ROWS} libraries.`);
    }
    const usable = usableRows(run, rows);
    await run.write((region) => changeLibraries(region, (region) => saveRows(run, region, usable, headers)));
  },
};
