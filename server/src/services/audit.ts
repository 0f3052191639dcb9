import { insertAuditEntry } from '../repositories/audit';
import type { StaffUser } from '../repositories/sessions';
import type { Region } from './region';

/**
 * Records what staff did, such as "Suspended a member" with the subject "member 17". Call it in the transaction of the
 * change. A subject names a member by id only and never beside a title, since the log outlives an erased member.
 */
export function audit(
  { db, now }: Region,
  staff: Pick<StaffUser, 'username'>,
  action: string,
  subject: string,
): Promise<void> {
  return insertAuditEntry(db, { at: now(), staffName: staff.username, action, subject });
}
