import { conflict, invalid, notFound } from '@library/domain/errors';
import { addDays } from '@library/domain/hours/calendar';
import { localDate } from '@library/domain/hours/zone';
import { LIBRARY_LIMITS } from '@library/domain/libraryFacts';
import type { Announcement, LibraryDraft, LibraryEdit, LibraryRecord } from '@library/domain/schemas/libraryDraft';
import { isDeepStrictEqual } from 'node:util';
import {
  deleteLibrary,
  findLibraryByCode,
  insertLibraries,
  readLibraries,
  updateLibrary,
} from '../../repositories/libraries';
import { lockDirectory } from '../../repositories/libraryDirectory';
import { placePhotos } from '../../repositories/libraryPhotos';
import type { StaffUser } from '../../repositories/sessions';
import { requireLibrary } from '../accounts/staffScope';
import { audit } from '../audit';
import { inTransaction, type Region } from '../region';
import { getLibraryRecord } from './reading';

const FOREIGN_KEY_VIOLATION = '23503';

/** Libraries change rarely, so their writers simply take turns. */
export function changeLibraries<Result>(region: Region, work: (region: Region) => Promise<Result>): Promise<Result> {
  return inTransaction(region, async (region) => {
    await lockDirectory(region.db);
    return work(region);
  });
}

async function requireFreeCode({ db }: Region, code: string | null, ownId?: string): Promise<void> {
  const holder = code ? await findLibraryByCode(db, code) : undefined;
  if (holder && holder.id !== ownId) {
    const message = `${holder.name} already has the code ${code}.`;
    throw conflict('duplicate_code', message, { fields: { code: message } });
  }
}

async function withPhotos(region: Region, id: string, { photos }: LibraryDraft): Promise<LibraryRecord> {
  if (!(await placePhotos(region.db, id, photos))) {
    throw invalid('One of the photos is no longer available. Remove it and upload it again.');
  }
  return getLibraryRecord(region, id);
}

export function createLibrary(
  region: Region,
  staff: Pick<StaffUser, 'username'>,
  draft: LibraryDraft,
): Promise<LibraryRecord> {
  return changeLibraries(region, async (region) => {
    await requireFreeCode(region, draft.code);
    const [id] = await insertLibraries(region.db, [draft], region.now());
    await audit(region, staff, 'Added a library', draft.name);
    return withPhotos(region, id!, draft);
  });
}

export function editLibrary(region: Region, staff: StaffUser, id: string, edit: LibraryEdit): Promise<LibraryRecord> {
  requireLibrary(staff, id);
  return changeLibraries(region, async (region) => {
    const current = await getLibraryRecord(region, id);
    if (current.version !== edit.version) {
      throw conflict('edit_conflict', `Someone else changed ${current.name} while you were editing it.`, { current });
    }
    await requireFreeCode(region, edit.code, id);
    await updateLibrary(region.db, id, edit, region.now());
    await audit(region, staff, 'Edited a library', edit.name);
    return withPhotos(region, id, edit);
  });
}

export function removeLibrary(region: Region, staff: StaffUser, id: string): Promise<void> {
  return changeLibraries(region, async (region) => {
    const { name } = await getLibraryRecord(region, id);
    await deleteLibrary(region.db, id).catch((error: { code?: string }) => {
      if (error.code !== FOREIGN_KEY_VIOLATION) throw error;
      throw conflict('library_in_use', `${name} has copies, members or loans, so it cannot be removed.`);
    });
    await audit(region, staff, 'Removed a library', name);
  });
}

/** Posting the same thing twice adds it once. */
const including = <Item>(items: Item[], item: Item | undefined): Item[] =>
  item ? [...items.filter((other) => !isDeepStrictEqual(other, item)), item] : items;

/** Adds a closure or a notice to all of the libraries, or to none. It also clears out those that are long over. */
export function announce(region: Region, staff: StaffUser, announcement: Announcement): Promise<number> {
  const { exception, notice } = announcement;
  const ids = [...new Set(announcement.libraryIds)];
  for (const id of ids) requireLibrary(staff, id);
  return changeLibraries(region, async (region) => {
    const libraries = await readLibraries(region.db, ids);
    if (libraries.length < ids.length) throw notFound('One of those libraries');
    const longAgo = addDays(localDate(region.now().getTime(), 'UTC'), -7);
    for (const library of libraries) {
      const exceptions = including(
        library.hours.exceptions.filter(({ to }) => to >= longAgo),
        exception,
      );
      const notices = including(
        library.notices.filter(({ until }) => until >= longAgo),
        notice,
      );
      if (exceptions.length > LIBRARY_LIMITS.exceptions || notices.length > LIBRARY_LIMITS.notices) {
        throw invalid(`${library.name} has too many closures or notices to take another. Remove some first.`);
      }
      await updateLibrary(
        region.db,
        library.id,
        { ...library, notices, hours: { ...library.hours, exceptions } },
        region.now(),
      );
    }
    const subject = libraries.length === 1 ? libraries[0]!.name : `${libraries.length} libraries`;
    await audit(region, staff, exception ? 'Posted changed hours' : 'Posted a notice', subject);
    return libraries.length;
  });
}
