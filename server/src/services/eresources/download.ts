import { Refusal } from '@library/domain/errors';
import type { EResourceRow } from '../../repositories/eresources';
import { listCurrentLoans } from '../../repositories/lending/loans';
import type { Region } from '../region';
import { requireEResource } from './publishing';

/** The file of a title that the member has on loan now. */
export async function fileOnLoan(region: Region, memberId: string, titleId: string): Promise<EResourceRow> {
  const loans = await listCurrentLoans(region.db, memberId, region.now());
  if (!loans.some((loan) => loan.titleId === titleId && loan.kind === 'eresource')) {
    throw new Refusal('forbidden', 'no_active_loan', 'Borrow this title to download it.');
  }
  return requireEResource(region, titleId);
}
