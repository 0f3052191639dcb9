import type { Generated } from 'kysely';

export interface AccountTables {
  members: {
    id: Generated<string>;
    memberNo: string;
    name: string;
    passwordHash: string;
    homeLibraryId: string | null;
    consentGiven: Generated<boolean>;
    status: Generated<'active' | 'suspended'>;
  };
  memberSessions: { tokenDigest: string; memberId: string; expiresAt: Date };
  staff: { id: Generated<string>; username: string; passwordHash: string; role: 'librarian' | 'admin' };
  staffLibraries: { staffId: string; libraryId: string };
  staffSessions: { tokenDigest: string; staffId: string; expiresAt: Date };
  auditEntries: { id: Generated<string>; at: Date; staffName: string; action: string; subject: string };
}
