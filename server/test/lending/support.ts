import { addMember, addStaff, memberHeaders, staffHeaders } from '../support/factories';
import type { TestRegion } from '../support/region';

export interface Answer {
  status: number;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- whatever JSON the route answered
  body: any;
}

type Send = (method: string, url: string, headers: Record<string, string>, body?: object) => Promise<Answer>;

/** The status and error code of an answer, such as "409 loan_limit" or "201". */
export const outcome = ({ status, body }: Answer) => [status, body.code].filter(Boolean).join(' ');

/** Members and desks that act through the HTTP routes, by default those of the region's own server. */
export function actors(region: TestRegion, send?: Send) {
  send ??= async (method, url, headers, body) => {
    const answer = await (await region.app()).inject({ method: method as 'GET', url, headers, body });
    return { status: answer.statusCode, body: answer.json() };
  };

  async function member(values: Parameters<typeof addMember>[1] = {}) {
    const row = await addMember(region, values);
    let headers = await memberHeaders(region, row);
    const call = (method: string, url: string, body?: object) => send!(method, url, headers, body);
    const list = async (url: string) => (await call('GET', url)).body.items;
    return {
      ...row,
      call,
      signInAgain: async () => void (headers = await memberHeaders(region, row)),
      borrow: (title: { id: string }) => call('POST', '/loans', { titleId: title.id }),
      giveBack: (loan: { id: string }) => call('POST', `/loans/${loan.id}/return`),
      reserve: (title: { id: string }, pickup?: { id: string }) =>
        call('POST', '/reservations', { titleId: title.id, pickupLibraryId: pickup?.id }),
      cancel: (reservation: { id: string }) => call('DELETE', `/reservations/${reservation.id}`),
      request: (draft: object) => call('POST', '/requests', { title: 'Kindred', author: 'Octavia Butler', ...draft }),
      loans: () => list('/me/loans'),
      reservations: () => list('/me/reservations'),
      setStatus: (status: 'active' | 'suspended') =>
        region.db.updateTable('members').set({ status }).where('id', '=', row.id).execute(),
    };
  }

  /** A librarian of `worksAt` at the desk of `library`. Each call has a new session, since tests move the clock far. */
  async function desk(library: { id: string }, worksAt = library) {
    const staff = await addStaff(region, [worksAt.id]);
    const call = async (method: string, url: string, body?: object) =>
      send!(method, url, await staffHeaders(region, staff), body);
    const path = `/staff/desk/${library.id}`;
    return {
      ...staff,
      call,
      scanCard: (code: string) => call('POST', `${path}/borrower`, { code }),
      lend: (to: { id: string }, { barcode }: { barcode: string }, dueDate?: string) =>
        call('POST', `${path}/loans`, { memberId: to.id, barcode, dueDate }),
      checkIn: ({ barcode }: { barcode: string }) => call('POST', `${path}/check-ins`, { barcode }),
      barcodes: async (list: string) =>
        (await call('GET', `${path}/${list}`)).body.items.map(({ barcode }: { barcode: string }) => barcode),
    };
  }

  return { member, desk };
}
