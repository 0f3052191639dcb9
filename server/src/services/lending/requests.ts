import { conflict, invalid, notFound } from '@library/domain/errors';
import { compactIsbn, toIsbn13 } from '@library/domain/isbn';
import { REQUESTS_PER_MONTH } from '@library/domain/limits';
import { alreadyHeld, OPEN_REQUEST_STATES, yearRule } from '@library/domain/requests';
import type { IsbnMatch, OwnRequests, PurchaseRequest, RequestDraft } from '@library/domain/schemas/request';
import { DateTime } from 'luxon';
import { lockMember } from '../../repositories/lending/locks';
import { findPlace } from '../../repositories/lending/places';
import { findIsbnMatch, insertRequest, listRequestsOf, type RequestRow } from '../../repositories/lending/requests';
import { inTransaction, type Region } from '../region';
import { describeRegion } from '../regionInfo';

export function toRequest<Row extends RequestRow>({
  libraryId: _libraryId,
  createdAt,
  ...rest
}: Row): Omit<Row, 'libraryId' | 'createdAt'> & { createdAt: string } {
  return { ...rest, createdAt: createdAt.toISOString() };
}

/** Now, on the calendar of a member's home library, or of the region when they have none. */
async function localNow(region: Region, libraryId: string | null): Promise<DateTime> {
  const ownZone = libraryId ? (await findPlace(region.db, libraryId))?.timeZone : null;
  return DateTime.fromJSDate(region.now(), { zone: ownZone ?? (await describeRegion(region)).timeZone });
}

function leftInMonth(requests: RequestRow[], now: DateTime): number {
  const monthStart = now.startOf('month').toJSDate();
  return Math.max(0, REQUESTS_PER_MONTH - requests.filter(({ createdAt }) => createdAt >= monthStart).length);
}

/** One spelling for both lengths. The form checks length only, so one with a wrong check digit stays as it is. */
const comparable = (typed: string): string => toIsbn13(typed) ?? compactIsbn(typed);

export async function lookUpIsbn(region: Region, typed: string): Promise<IsbnMatch> {
  const match = await findIsbnMatch(region.db, comparable(typed));
  if (!match) throw notFound('That ISBN');
  return match;
}

type Book = Pick<RequestRow, 'title' | 'author' | 'isbn'>;
const sameText = new Intl.Collator('en', { sensitivity: 'base' }).compare;

function isSameBook(one: Book, other: Book): boolean {
  if (one.isbn && other.isbn) return comparable(one.isbn) === comparable(other.isbn);
  return sameText(one.title, other.title) === 0 && sameText(one.author, other.author) === 0;
}

export function submitRequest(outer: Region, memberId: string, draft: RequestDraft): Promise<PurchaseRequest> {
  return inTransaction(outer, async (region) => {
    const member = await lockMember(region.db, memberId);
    if (!member) throw notFound('That member');
    const now = await localNow(region, member.homeLibraryId);
    const yearFault = yearRule(now.year)(String(draft.year ?? ''));
    if (yearFault) throw invalid(yearFault, { fields: { year: yearFault } });

    const book = { title: draft.title, author: draft.author, isbn: draft.isbn ? compactIsbn(draft.isbn) : null };
    const match = book.isbn ? await findIsbnMatch(region.db, comparable(book.isbn)) : undefined;
    if (match?.held) {
      throw conflict('duplicate_isbn', alreadyHeld(match.title), { titleId: match.titleId });
    }
    const earlier = await listRequestsOf(region.db, memberId);
    if (leftInMonth(earlier, now) === 0) {
      const next = now.plus({ months: 1 }).toFormat("'1' MMMM", { locale: 'en' });
      throw conflict(
        'request_limit',
        `You have reached the limit of ${REQUESTS_PER_MONTH} requests a month. You can ask again from ${next}.`,
      );
    }
    if (earlier.some((request) => OPEN_REQUEST_STATES.includes(request.state) && isSameBook(request, book))) {
      throw conflict('already_requested', 'You have already asked for this book.');
    }
    const request = await insertRequest(region.db, {
      ...book,
      memberId,
      libraryId: member.homeLibraryId,
      publisher: draft.publisher ?? '',
      year: draft.year,
      note: draft.note ?? '',
      createdAt: now.toJSDate(),
    });
    return toRequest(request);
  });
}

export async function ownRequests(
  region: Region,
  member: { id: string; homeLibraryId: string | null },
): Promise<OwnRequests> {
  const requests = await listRequestsOf(region.db, member.id);
  const leftThisMonth = leftInMonth(requests, await localNow(region, member.homeLibraryId));
  return { items: requests.map(toRequest), leftThisMonth };
}
