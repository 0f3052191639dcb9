import { conflict, invalid, notFound, type Refusal } from '@library/domain/errors';
import type { CopyChanges, NewCopies } from '@library/domain/schemas/catalogue';
import { insertCopies, listLibraryNames } from '../../repositories/catalogue/bulk';
import {
  findCopyRow,
  skipPastBarcodes,
  titleUse,
  updateCopyRow,
  type CopyRow,
} from '../../repositories/catalogue/copies';
import type { StaffUser } from '../../repositories/sessions';
import { requireLibrary } from '../accounts/staffScope';
import type { Region } from '../region';
import { changeTitle, keptCopies } from './editing';

const BUSY: Partial<Record<CopyRow['state'], string>> = {
  on_loan: 'on loan',
  in_transit: 'on its way to a library',
  set_aside: 'set aside for a member',
};

const fieldFault = (field: string, message: string): Refusal => invalid(message, { fields: { [field]: message } });
const notPrint = (): Refusal => conflict('not_print', 'E-books and audiobooks have licences, not copies.');

async function checkPlace(
  { db }: Region,
  staff: StaffUser,
  { libraryId, barcode }: CopyChanges,
  ownId?: string,
): Promise<void> {
  if (libraryId) {
    requireLibrary(staff, libraryId);
    if (!(await listLibraryNames(db)).some(({ id }) => id === libraryId))
      throw fieldFault('libraryId', 'Choose a library.');
  }
  const labelled = barcode ? await findCopyRow(db, 'barcode', barcode) : undefined;
  if (labelled && labelled.id !== ownId) throw fieldFault('barcode', 'Another copy has that barcode.');
}

export function addCopies(
  outer: Region,
  staff: StaffUser,
  titleId: string,
  { count, ...copy }: NewCopies,
): Promise<void> {
  return changeTitle(
    outer,
    staff,
    titleId,
    count === 1 ? 'Added a copy' : `Added ${count} copies`,
    async (region, title) => {
      await checkPlace(region, staff, copy);
      if (title.format !== 'print') throw notPrint();
      await insertCopies(region.db, Array(count).fill({ ...copy, titleId, state: null, reported: null }));
    },
  );
}

/** Returns the id of the copy's title. */
export async function changeCopy(outer: Region, staff: StaffUser, id: string, changes: CopyChanges): Promise<string> {
  const { titleId } = (await findCopyRow(outer.db, 'id', id)) ?? {};
  if (!titleId) throw notFound('That copy');
  const action = changes.state === 'withdrawn' ? 'Withdrew a copy' : 'Edited a copy';
  await changeTitle(outer, staff, titleId, action, async (region, title) => {
    const copy = (await findCopyRow(region.db, 'id', id))!;
    requireLibrary(staff, copy.libraryId);
    await checkPlace(region, staff, changes, id);
    const { state = copy.state, libraryId = copy.libraryId, barcode = copy.barcode } = changes;
    if (BUSY[copy.state] && (state !== copy.state || libraryId !== copy.libraryId)) {
      throw conflict(
        'copy_in_use',
        `This copy is ${BUSY[copy.state]}. It can be changed once it is back on the shelf.`,
      );
    }
    if (state !== 'withdrawn' && title.format !== 'print') throw notPrint();
    await skipPastBarcodes(region.db, [barcode]);
    await updateCopyRow(region.db, id, { ...changes, barcode });
    if (!(await keptCopies(region, titleId)).length && (await titleUse(region.db, titleId, region.now())).reserved) {
      throw conflict(
        'title_in_use',
        'This is the last copy and a member has reserved the title, so it cannot be withdrawn yet.',
      );
    }
  });
  return titleId;
}
