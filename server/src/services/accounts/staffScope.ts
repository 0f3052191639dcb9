import { Refusal } from '@library/domain/errors';
import type { StaffUser } from '../../repositories/sessions';

/** Refuses a librarian who does not work at the library. */
export function requireLibrary(staff: StaffUser, libraryId: string): void {
  if (staff.role !== 'admin' && !staff.libraryIds.includes(libraryId)) {
    throw new Refusal('forbidden', 'other_library', 'You can only do this for your own libraries.');
  }
}
