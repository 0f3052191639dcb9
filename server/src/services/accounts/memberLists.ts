import { PAGE_SIZE } from '@library/domain/limits';
import type { Page } from '@library/domain/schemas/common';
import type { MemberListing, MemberQuery } from '@library/domain/schemas/memberAdmin';
import { writeCsv, type Cell } from '../../formats/csv/write';
import { countMembers, listHomeLibraries, listMembers, memberBatches } from '../../repositories/memberLists';
import { findMemberByNumber } from '../../repositories/members';
import type { StaffUser } from '../../repositories/sessions';
import { audit } from '../audit';
import { MEMBER_FILE_HEADERS } from '../imports/memberRows';
import { scopeOf } from '../lending/waitingWork';
import type { Region } from '../region';
import { toListing } from './signIn';

/** By the starts of the words of a name or number, in any order. A whole number puts its member first. */
export async function findMembers(
  { db }: Region,
  staff: StaffUser,
  { page, ...query }: MemberQuery,
): Promise<Page<MemberListing>> {
  const filter = { ...query, scope: scopeOf(staff) };
  const numbered = query.q ? await findMemberByNumber(db, query.q) : undefined;
  const [total, rows] = await Promise.all([
    countMembers(db, filter),
    listMembers(db, filter, (page - 1) * PAGE_SIZE, PAGE_SIZE, numbered?.id),
  ]);
  return { items: rows.map(toListing), total, page, pageSize: PAGE_SIZE };
}

/** In the columns of the members import, the password left empty, so that an edited export can be imported. */
export async function exportMembers(
  region: Region,
  staff: StaffUser,
  query: Omit<MemberQuery, 'page'>,
): Promise<AsyncIterable<string>> {
  const { db } = region;
  await audit(region, staff, 'Exported the list of members', '');
  const libraries = new Map((await listHomeLibraries(db)).map(({ id, code, name }) => [id, code ?? name]));
  async function* rows(): AsyncGenerator<Cell[][]> {
    for await (const batch of memberBatches(db, { ...query, scope: scopeOf(staff) })) {
      yield batch.map(({ memberNo, name, homeLibraryId, consentGiven, status }) => [
        memberNo,
        name,
        '',
        homeLibraryId && libraries.get(homeLibraryId),
        consentGiven ? 'yes' : 'no',
        status,
      ]);
    }
  }
  return writeCsv(MEMBER_FILE_HEADERS, rows());
}
