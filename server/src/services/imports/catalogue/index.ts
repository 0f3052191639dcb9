import { refreshStatistics, setImportedLoans } from '../../../repositories/catalogue/bulk';
import type { Importer, ImportRun } from '../importer';
import { Branches } from './branches';
import { CATALOGUE_COLUMNS, type CatalogueColumn } from './columns';
import type { Entry } from './entry';
import { saveEntries, type Memory } from './saveEntries';
import { readEntries } from './source';

/** The embedded database works on the server's own thread, so its batches are smaller. */
const BATCH_SIZE = { postgres: 200, embedded: 50 };
const LARGE_CHANGE = 1000;

type Run = ImportRun<CatalogueColumn>;

/** Loans are saved last, since a title's rows can be anywhere in the file. */
async function saveLoans(run: Run, { loans }: Memory, batchSize: number): Promise<void> {
  const totals = [...loans];
  for (let from = 0; from < totals.length; from += batchSize) {
    const batch = totals.slice(from, from + batchSize).map(([id, title]) => ({ id, loans: title.loans }));
    const changed = await run.write(({ db, now }) => setImportedLoans(db, batch, now()));
    const uncounted = changed.filter((id) => !loans.get(Number(id))!.counted).length;
    run.count('updated', uncounted);
    run.count('unchanged', -uncounted);
  }
}

export const catalogueImporter: Importer<CatalogueColumn> = {
  kind: 'catalogue',
  columns: CATALOGUE_COLUMNS,
  async run(run) {
    const { region, options, report } = run;
    const batchSize = BATCH_SIZE[region.settings.databaseUrl ? 'postgres' : 'embedded'];
    const branches = await Branches.load(region, options.branches);
    const memory: Memory = { listed: new Map(), loans: new Map() };
    const save = async (entries: Entry[]): Promise<void> => {
      for (const outcome of await run.write((inside) => saveEntries(inside, entries, branches, memory)))
        run.count(outcome);
      for (const { at, warnings } of entries) for (const warning of warnings) run.warn(at, warning);
    };

    // The next batch is read while the database works on this one.
    let saving: Promise<void> | undefined;
    try {
      for await (const entries of readEntries(run, batchSize)) {
        await saving;
        saving = save(entries);
        saving.catch(() => {});
      }
    } finally {
      await saving;
    }
    await saveLoans(run, memory, batchSize);
    report.warnings.unshift(...branches.warnings());
    if (!options.dryRun && report.created >= LARGE_CHANGE) await refreshStatistics(region.db);
  },
};
