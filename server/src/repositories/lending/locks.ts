import type { Format } from '@library/domain/formats';
import type { Db } from '../../db/tables';

// Every change to loans, reservations and copies locks the member (when there is one), then titles by rising id.
// `for no key update` leaves other transactions free to insert rows that refer to the locked one.

export interface LockedMember {
  id: string;
  status: 'active' | 'suspended';
  homeLibraryId: string | null;
}

export interface LockedTitle {
  id: string;
  title: string;
  format: Format;
  withdrawn: boolean;
}

export function lockMember(db: Db, id: string): Promise<LockedMember | undefined> {
  return db
    .selectFrom('members')
    .select(['id', 'status', 'homeLibraryId'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function lockTitle(db: Db, id: string): Promise<LockedTitle | undefined> {
  return db
    .selectFrom('titles')
    .select(['id', 'title', 'format', 'withdrawn'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
