import { conflict, notFound } from '@library/domain/errors';
import { PAGE_SIZE } from '@library/domain/limits';
import { OPEN_REQUEST_STATES, REQUEST_MOVES } from '@library/domain/requests';
import type { Page } from '@library/domain/schemas/common';
import type {
  PurchaseRequest,
  QueuedRequest,
  RequestDecision,
  RequestQueueQuery,
} from '@library/domain/schemas/request';
import { countRequests, lockRequest, pageRequests, updateRequest } from '../../repositories/lending/requests';
import type { StaffUser } from '../../repositories/sessions';
import { requireLibrary } from '../accounts/staffScope';
import { audit } from '../audit';
import { inTransaction, type Region } from '../region';
import { toRequest } from './requests';
import { scopeOf } from './waitingWork';

/** Open requests come oldest first, and settled ones latest first. */
export async function requestQueue(
  { db }: Region,
  staff: StaffUser,
  { state, page }: RequestQueueQuery,
): Promise<Page<QueuedRequest>> {
  const states = state === 'open' ? OPEN_REQUEST_STATES : [state];
  const order = states.every((each) => OPEN_REQUEST_STATES.includes(each)) ? 'asc' : 'desc';
  const [rows, total] = await Promise.all([
    pageRequests(db, states, scopeOf(staff), { page, order }),
    countRequests(db, states, scopeOf(staff)),
  ]);
  return { items: rows.map(toRequest), total, page, pageSize: PAGE_SIZE };
}

/** Moves a request on, or keeps its state and changes the note. Without `staffNote` the note stays as it is. */
export function decideRequest(
  outer: Region,
  staff: StaffUser,
  id: string,
  { state, staffNote }: RequestDecision,
): Promise<PurchaseRequest> {
  return inTransaction(outer, async (region) => {
    const request = await lockRequest(region.db, id);
    if (!request) throw notFound('That request');
    // One from a member with no home library is no librarian's own, so it is left to administrators.
    requireLibrary(staff, request.libraryId ?? '');
    if (state !== request.state && !REQUEST_MOVES[request.state].includes(state)) {
      throw conflict('wrong_state', `This request is now ${request.state}, so it cannot be marked ${state}.`);
    }
    await audit(region, staff, `Marked a purchase request ${state}`, `request ${id}`);
    return toRequest(await updateRequest(region.db, id, { state, staffNote: staffNote === '' ? null : staffNote }));
  });
}
