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
    /** The copy on its way or set aside. */
    copyId: string | null;
    createdAt: Date;
    state: 'waiting' | 'ready' | 'fulfilled' | 'cancelled' | 'lapsed';
    readyUntil: Date | null;
  };
}
