import type { RequestState } from '@library/domain/requests';
import type { Generated } from 'kysely';

export interface LendingTables {
  /** A loan's state is not stored: it follows from these times and the clock. */
  loans: {
    id: Generated<string>;
    /** Null once the member's data is erased. */
    memberId: string | null;
    titleId: string;
    kind: 'print' | 'eresource';
    copyId: string | null;
    libraryId: string | null;
    loanedAt: Date;
    dueAt: Date;
    returnedAt: Date | null;
  };
  reservations: {
    id: Generated<string>;
    memberId: string;
    titleId: string;
    /** Null for a hold on an e-resource. */
    pickupLibraryId: string | null;
    /** The copy on its way or set aside; null once the reservation has ended. */
    copyId: string | null;
    createdAt: Date;
    state: 'waiting' | 'ready' | 'fulfilled' | 'cancelled' | 'lapsed';
    readyUntil: Date | null;
    endedAt: Date | null;
  };
  /** Copies still on a hold shelf for a reservation that lapsed or was cancelled, until staff scan them. */
  copiesToClear: { copyId: string; libraryId: string; since: Date };
  cardTokens: { tokenDigest: string; memberId: string; expiresAt: Date };
  purchaseRequests: {
    id: Generated<string>;
    memberId: string;
    /** The member's home library when they asked. Its librarians decide. */
    libraryId: string | null;
    title: string;
    author: string;
    publisher: string;
    isbn: string | null;
    year: number | null;
    note: string;
    createdAt: Date;
    state: Generated<RequestState>;
    staffNote: string | null;
  };
}
