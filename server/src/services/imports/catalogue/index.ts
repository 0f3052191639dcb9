import { refreshStatistics, setImportedLoans } from '../../../repositories/catalogue/bulk';
import { flushIndexing } from '../../../repositories/searchChanges';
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

async function importEntries(run: Run, branches: Branches): Promise<void> {
  const batchSize = BATCH_SIZE[run.region.settings.databaseUrl ? 'postgres' : 'embedded'];
  const memory: Memory = { listed: new Map(), loans: new Map() };
  const save = async (entries: Entry[], onLongWait: () => void): Promise<void> => {
    const outcomes = await run.write((region) => saveEntries(region, entries, branches, memory, onLongWait));
    for (const outcome of outcomes) run.count(outcome);
    for (const { at, warnings } of entries) for (const warning of warnings) run.warn(at, warning);
  };

  // The next batch is read while the database works on this one, whose failure is heard at the next `await`.
  let saving: Promise<void> | undefined;
  try {
    for await (const entries of readEntries(run, batchSize)) {
      await saving;
      await new Promise<void>((readOn) => {
        saving = save(entries, readOn);
        saving.catch(() => readOn());
      });
    }
  } finally {
    await saving;
  }
  await saveLoans(run, memory, batchSize);
}

export const catalogueImporter: Importer<CatalogueColumn> = {
  kind: 'catalogue',
  columns: CATALOGUE_COLUMNS,
  async run(run) {
    const { region, options, report } = run;
    const branches = await Branches.load(region, options.branches);
    try {
      await importEntries(run, branches);
    } finally {
      if (!options.dryRun) await flushIndexing(region.db);
    }
    report.warnings.unshift(...branches.warnings());
    if (branches.unknown.size) report.unknownBranches = [...branches.unknown.keys()];
    if (!options.dryRun && report.created >= LARGE_CHANGE) await refreshStatistics(region.db);
  },
};
