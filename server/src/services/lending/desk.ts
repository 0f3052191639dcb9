import { conflict, invalid, Refusal } from '@library/domain/errors';
import { PAGE_SIZE } from '@library/domain/limits';
import type { Page } from '@library/domain/schemas/common';
import type {
  Borrower,
  CheckIn,
  Desk,
  DeskList,
  DeskLoan,
  DeskLoanDraft,
  DeskTask,
} from '@library/domain/schemas/desk';
import { DateTime } from 'luxon';
import {
  findCopyByBarcode,
  markCleared,
  readCopy,
  setCopyState,
  type CopyRow,
} from '../../repositories/lending/copies';
import { countTasks, pageTasks } from '../../repositories/lending/deskLists';
import { endLoan, findLoanOfCopy, insertLoan } from '../../repositories/lending/loans';
import { findPlace } from '../../repositories/lending/places';
import { findClaim, updateReservation } from '../../repositories/lending/reservations';
import type { StaffUser } from '../../repositories/sessions';
import { audit } from '../audit';
import { getLibraryCalendar } from '../libraries/reading';
import { inTransaction, type Region } from '../region';
import { memberOfCode } from './card';
import { currentLoans, readLoan } from './loans';
import { endReservation, routeCopy, WAITING } from './queue';
import { toLoan } from './records';
import { ownReservations } from './reservations';
import { recordLapses, settleTitle } from './settle';
import { refuseSecondLoan, takeStanding } from './standing';

const PRINT_LOAN_DAYS = 21;
const LONGEST_LOAN_DAYS = 366;

/** Who is working, and at which library. The routes have checked that they may. */
export interface Shift {
  staff: Pick<StaffUser, 'username'>;
  libraryId: string;
}

export async function describeDesk(region: Region, libraryId: string): Promise<Desk> {
  const { timeZone, nextOpenDay } = await getLibraryCalendar(region, libraryId);
  const now = DateTime.fromJSDate(region.now(), { zone: timeZone });
  const dayIn = (days: number): string => now.plus({ days }).toISODate()!;
  return {
    timeZone,
    today: dayIn(0),
    defaultDueDate: nextOpenDay(dayIn(PRINT_LOAN_DAYS)),
    latestDueDate: dayIn(LONGEST_LOAN_DAYS),
  };
}

async function dueInstant(region: Region, libraryId: string, chosen: string | undefined): Promise<Date> {
  const { timeZone, today, defaultDueDate, latestDueDate } = await describeDesk(region, libraryId);
  if (chosen && (chosen < today || chosen > latestDueDate)) {
    const message = 'Choose a due date from today to a year ahead.';
    throw invalid(message, { fields: { dueDate: message } });
  }
  return DateTime.fromISO(chosen ?? defaultDueDate, { zone: timeZone })
    .endOf('day')
    .toJSDate();
}

export async function openBorrower(region: Region, { staff }: Shift, code: string): Promise<Borrower> {
  const { id, memberNo, name, status } = await memberOfCode(region, code);
  await audit(region, staff, "Looked at a member's loans", `member ${id}`);
  const reservations = await ownReservations(region, id, region.now());
  return { id, memberNo, name, status, reservations, loans: await currentLoans(region, id) };
}

async function copyOfBarcode({ db }: Region, barcode: string): Promise<CopyRow> {
  const copy = await findCopyByBarcode(db, barcode);
  if (!copy) throw new Refusal('not_found', 'unknown_copy', `No copy has the barcode ${barcode}.`);
  return copy;
}

function refuseWithdrawn({ state }: CopyRow): void {
  if (state === 'withdrawn') throw conflict('withdrawn', 'This copy has been withdrawn from the catalogue.');
}

export function lendCopy(outer: Region, { staff, libraryId }: Shift, draft: DeskLoanDraft): Promise<DeskLoan> {
  const { memberId } = draft;
  return inTransaction(outer, async (region) => {
    const { db, now } = region;
    const { id: copyId, titleId } = await copyOfBarcode(region, draft.barcode);
    const dueAt = await dueInstant(region, libraryId, draft.dueDate);
    const standing = await takeStanding(region, memberId, titleId);

    const out = await findLoanOfCopy(db, copyId);
    if (out?.memberId === memberId) return { loan: toLoan(region, out), repeated: true };
    if (out) throw conflict('on_loan', 'This copy is still on loan to another member. Check it in first.');
    const copy = await readCopy(db, copyId);
    refuseWithdrawn(copy);
    if (copy.state === 'unavailable') {
      throw conflict('unavailable', 'This copy was imported as out, missing or not for loan. Check it in first.');
    }
    const claim = await findClaim(db, copyId);
    if (claim && claim.memberId !== memberId) {
      throw conflict('held_for_another', 'This copy is reserved for another member. Check it in to see where it goes.');
    }
    refuseSecondLoan(standing, 'This member already has another copy of this title.');

    // A different copy that was claimed for this member passes to the next in line.
    const { reservation } = standing;
    if (reservation) await endReservation(region, claim ? { ...reservation, copyId: null } : reservation, 'fulfilled');
    await setCopyState(db, copyId, 'on_loan');
    await markCleared(db, copyId);
    const id = await insertLoan(db, { memberId, titleId, kind: 'print', copyId, libraryId, loanedAt: now(), dueAt });
    await audit(region, staff, 'Lent a copy', `member ${memberId}`);
    return { loan: await readLoan(region, id), repeated: false };
  });
}

/** Takes in a copy that was returned, fetched from the shelves, sent from elsewhere or cleared from the hold shelf. */
export function checkIn(outer: Region, { staff, libraryId }: Shift, barcode: string): Promise<CheckIn> {
  return inTransaction(outer, async (region) => {
    const { db, now } = region;
    const { id, titleId } = await copyOfBarcode(region, barcode);
    const { title } = await settleTitle(region, titleId);
    const copy = await readCopy(db, id);
    refuseWithdrawn(copy);

    const out = await findLoanOfCopy(db, id);
    const loan = out && toLoan(region, out);
    if (loan) await endLoan(db, loan.id, now());
    const claim = await findClaim(db, id);
    const passedOver = claim?.state === 'waiting' && claim.status === 'suspended';
    if (passedOver) await updateReservation(db, claim.id, { ...WAITING, copyId: null });
    await routeCopy(region, copy, libraryId, passedOver ? undefined : claim);
    await markCleared(db, id);
    await audit(region, staff, 'Checked in a copy', `copy ${copy.barcode}`);

    const holder = await findClaim(db, id);
    const destination = holder?.pickupLibraryId ?? copy.libraryId;
    const actionHere = holder ? 'hold' : 'shelve';
    return {
      title,
      barcode: copy.barcode,
      returned: loan ? { dueDate: loan.dueDate, wasOverdue: loan.state === 'overdue' } : null,
      action: destination === libraryId ? actionHere : 'send',
      libraryName: (await findPlace(db, destination))!.name,
      heldFor: holder ? { name: holder.name, memberNo: holder.memberNo } : null,
    };
  });
}

export async function deskTasks(
  region: Region,
  libraryId: string,
  list: DeskList,
  page: number,
): Promise<Page<DeskTask>> {
  await recordLapses(region);
  const rows = await pageTasks(region.db, list, libraryId, page);
  const total = rows[0]?.total ?? (page > 1 ? await countTasks(region.db, list, [libraryId]) : 0);
  return { items: rows.map((row) => ({ ...row, at: row.at.toISOString() })), total, page, pageSize: PAGE_SIZE };
}
