import { conflict, notFound } from '@library/domain/errors';
import { DAY_MS, E_LOAN_DAYS, MAX_E_LOANS, PAGE_SIZE } from '@library/domain/limits';
import type { Page } from '@library/domain/schemas/common';
import type { Loan } from '@library/domain/schemas/loan';
import * as loans from '../../repositories/lending/loans';
import { lockMember, lockTitle } from '../../repositories/lending/locks';
import { findLicenceStock } from '../../repositories/licences';
import { inTransaction, type Region } from '../region';
import { endReservation } from './queue';
import { toLoan } from './records';
import { settleTitle } from './settle';
import { notHeld, refuseSecondLoan, takeStanding } from './standing';

export async function readLoan(region: Region, id: string): Promise<Loan> {
  return toLoan(region, (await loans.findLoan(region.db, id))!);
}

export function borrow(outer: Region, memberId: string, titleId: string): Promise<Loan> {
  return inTransaction(outer, async (region) => {
    const standing = await takeStanding(region, memberId, titleId);
    const { reservation } = standing;
    if (standing.title.format === 'print') {
      throw conflict('lent_at_desk', 'This title is lent at a library desk. Reserve it to pick it up.');
    }
    const loanedAt = region.now();
    const stock = await findLicenceStock(region.db, titleId, loanedAt);
    if (!stock) throw notHeld();
    refuseSecondLoan(standing);
    if (standing.loans.filter(({ kind }) => kind === 'eresource').length >= MAX_E_LOANS) {
      throw conflict('loan_limit', `You have reached the limit of ${MAX_E_LOANS} e-loans. Return one to borrow this.`);
    }
    if (reservation?.state !== 'ready' && stock.free === 0) {
      const advice = reservation ? 'Your hold is not ready yet.' : 'Place a hold to join the queue.';
      throw conflict('no_licence_free', `Every copy is in use. ${advice}`);
    }
    if (reservation) await endReservation(region, reservation, 'fulfilled');
    const dueAt = new Date(loanedAt.getTime() + E_LOAN_DAYS * DAY_MS);
    return readLoan(
      region,
      await loans.insertLoan(region.db, { memberId, titleId, kind: 'eresource', loanedAt, dueAt }),
    );
  });
}

/** Returning a loan that has ended changes nothing, so a call whose answer was lost can be repeated. */
export function returnEarly(outer: Region, memberId: string, loanId: string): Promise<Loan> {
  return inTransaction(outer, async (region) => {
    await lockMember(region.db, memberId);
    const loan = await loans.findLoan(region.db, loanId);
    if (loan?.memberId !== memberId) throw notFound('That loan');
    if (loan.kind === 'print') throw conflict('return_at_desk', 'Please return this at any library.');
    await lockTitle(region.db, loan.titleId);
    await loans.endLoan(region.db, loanId, region.now());
    await settleTitle(region, loan.titleId);
    return readLoan(region, loanId);
  });
}

export async function currentLoans(region: Region, memberId: string): Promise<Loan[]> {
  return (await loans.listCurrentLoans(region.db, memberId, region.now())).map((row) => toLoan(region, row));
}

export async function loanHistory(region: Region, memberId: string, page: number): Promise<Page<Loan>> {
  const { rows, total } = await loans.pagePastLoans(region.db, memberId, region.now(), page);
  return { items: rows.map((row) => toLoan(region, row)), total, page, pageSize: PAGE_SIZE };
}
