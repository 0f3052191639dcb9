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
  /** `noticeVersion` is null for consent given elsewhere, which an import reported. */
  consentDecisions: { id: Generated<string>; memberId: string; at: Date; given: boolean; noticeVersion: number | null };
  passkeys: { id: string; memberId: string; publicKey: string; counter: string; createdAt: Date };
  /** `memberId` is set for making a passkey, and null for signing in with one. */
  passkeyChallenges: { challenge: string; memberId: string | null; expiresAt: Date };
  /** Attempts that failed or are still being checked. `account` and `address` are digests. */
  passwordAttempts: { account: string; address: string; expiresAt: Date };
  staff: { id: Generated<string>; username: string; passwordHash: string; role: 'librarian' | 'admin' };
  staffLibraries: { staffId: string; libraryId: string };
  staffSessions: { tokenDigest: string; staffId: string; expiresAt: Date };
  auditEntries: { id: Generated<string>; at: Date; staffName: string; action: string; subject: string };
}
