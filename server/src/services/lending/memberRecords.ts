import { conflict } from '@library/domain/errors';
import type { Loan } from '@library/domain/schemas/loan';
import type { PurchaseRequest } from '@library/domain/schemas/request';
import type { Reservation } from '@library/domain/schemas/reservation';
import { listCurrentLoans, listEveryLoan } from '../../repositories/lending/loans';
import { lockMember } from '../../repositories/lending/locks';
import { listRequestsOf } from '../../repositories/lending/requests';
import { listOpenReservations } from '../../repositories/lending/reservations';
import { inTransaction, type Region } from '../region';
import { returnEarly } from './loans';
import { toLoan } from './records';
import { toRequest } from './requests';
import { cancelReservation, ownReservations } from './reservations';
import { settleTitle } from './settle';

export interface LendingRecords {
  loans: Loan[];
  reservations: Reservation[];
  requests: PurchaseRequest[];
}

/** Everything that lending keeps about a member, for an export of their data. */
export async function lendingRecordsOf(region: Region, memberId: string): Promise<LendingRecords> {
  return {
    loans: (await listEveryLoan(region.db, memberId)).map((row) => toLoan(region, row)),
    reservations: await ownReservations(region, memberId, new Date(0)),
    requests: (await listRequestsOf(region.db, memberId)).map(toRequest),
  };
}

/**
 * Passes on a member's licences and reserved copies, in the transaction that then deletes the member. It refuses while
 * they have print on loan.
 */
export function releaseMember(outer: Region, memberId: string): Promise<void> {
  return inTransaction(outer, async (region) => {
    const { db, now } = region;
    await lockMember(db, memberId);
    const loans = await listCurrentLoans(db, memberId, now());
    if (loans.some(({ kind }) => kind === 'print')) {
      throw conflict('has_loans', 'This member still has items on loan. Check them in first.');
    }
    const titleIds = [...loans, ...(await listOpenReservations(db, memberId))].map(({ titleId }) => titleId);
    for (const titleId of titleIds.sort((one, other) => Number(one) - Number(other)))
      await settleTitle(region, titleId);
    for (const { id } of await listOpenReservations(db, memberId)) await cancelReservation(region, memberId, id);
    for (const { id } of loans) await returnEarly(region, memberId, id);
  });
}
