import { workSignature } from '@library/domain/catalogue/works';
import type { Db } from '../../../db/tables';
import * as bulk from '../../../repositories/catalogue/bulk';
import { nextIds } from '../../../repositories/catalogue/titles';
import type { Region } from '../../region';
import type { Branches } from './branches';
import type { Entry } from './entry';
import { CopyPlan, type Listed } from './planCopies';
import { TitlePlan, type Outcome } from './planTitles';

/** What an import remembers from batch to batch, by title id. */
export interface Memory {
  listed: Map<number, Listed>;
  /** Loans add up over a title's rows. `counted` says that one of the rows has been reported as a change. */
  loans: Map<number, { loans: number; counted: boolean }>;
}

async function giveIds(db: Db, plan: TitlePlan): Promise<void> {
  const titleIds = await nextIds(db, 'titles_id_seq', plan.created.size);
  const workIds = await nextIds(db, 'work_ids', plan.newWorks.length);
  const works = new Map(plan.newWorks.map((standIn, place) => [standIn, workIds[place]!]));
  [...plan.created].forEach((row, place) => (row.id = titleIds[place]!));
  for (const row of [...plan.created, ...plan.updated]) row.workId = works.get(row.workId) ?? row.workId;
}

/**
 * Saves a batch with a few statements, in the caller's transaction, and says what each entry did.
 * `onLongWait` is called as the slowest statement goes to the database.
 */
export async function saveEntries(
  { db, now }: Region,
  entries: Entry[],
  branches: Branches,
  memory: Memory,
  onLongWait: () => void,
): Promise<Outcome[]> {
  await bulk.beginBatch(db);
  const signatures = entries.map(({ fields }) => workSignature(fields));
  const known = await bulk.findKnownTitles(db, {
    keys: signatures.map(({ key }) => key),
    isbns: entries.flatMap(({ fields }) => fields.isbn ?? []),
    controlNumbers: entries.flatMap(({ controlNumber }) => controlNumber ?? []),
  });
  const titles = new TitlePlan(known, memory.listed, now());
  const placed = entries.map((entry, place) => titles.add(entry, signatures[place]!));
  const storedIds = placed.map(({ row }) => row.id).filter(Boolean);
  await giveIds(db, titles);
  await bulk.insertTitles(db, [...titles.created]);
  await bulk.updateTitles(db, [...titles.updated]);

  const barcodes = entries.flatMap(({ items }) => items.map(({ barcode }) => barcode)).filter(Boolean);
  const copies = new CopyPlan(await bulk.findKnownCopies(db, storedIds, barcodes));
  const outcomes = placed.map(({ row, outcome }, place): Outcome => {
    const { at, items, warnings, loans } = entries[place]!;
    const id = Number(row.id);
    const listed = memory.listed.get(id) ?? [];
    for (const item of items) {
      const libraryId = branches.libraryOf(item, at);
      const changed = libraryId && copies.add(row.id, { libraryId, ...item }, listed, warnings);
      if (changed && outcome === 'unchanged') outcome = 'updated';
    }
    // A copy of the array has no spare room, which halves what a large file's import remembers.
    memory.listed.set(id, listed.slice());
    if (loans !== undefined) {
      const before = memory.loans.get(id);
      memory.loans.set(id, {
        loans: loans + (before?.loans ?? 0),
        counted: before?.counted || outcome !== 'unchanged',
      });
    }
    return outcome;
  });
  onLongWait();
  await bulk.insertCopies(db, copies.created);
  await bulk.updateCopies(db, [...copies.updated.values()]);
  return outcomes;
}
