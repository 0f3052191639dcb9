import { workKind } from '@library/domain/catalogue/works';
import { conflict } from '@library/domain/errors';
import { toIsbn13 } from '@library/domain/isbn';
import type { TitleDraft } from '@library/domain/schemas/catalogue';
import { copiesOfTitle, titleUse, type CopyRow } from '../../repositories/catalogue/copies';
import { mergeWorks, nextIds, updateTitle, type TitleRow } from '../../repositories/catalogue/titles';
import type { StaffUser } from '../../repositories/sessions';
import { requireLibrary } from '../accounts/staffScope';
import { audit } from '../audit';
import { COVER_BOX, storeImage } from '../images';
import { settleTitle } from '../lending/settle';
import type { Region } from '../region';
import { changingCatalogue, editTitle, requireLockedTitle, saveTitle, type TitleInput } from './titles';

/** Changes a locked title as staff, and records it in the audit log. */
export function changeTitle<Result>(
  outer: Region,
  staff: StaffUser,
  id: string,
  action: string,
  change: (region: Region, title: TitleRow) => Promise<Result>,
): Promise<Result> {
  return changingCatalogue(outer, async (region) => {
    await settleTitle(region, id);
    const title = await requireLockedTitle(region, id);
    const result = await change(region, title);
    await audit(region, staff, action, `title ${id}: ${title.title}`);
    return result;
  });
}

export async function keptCopies({ db }: Region, titleId: string): Promise<CopyRow[]> {
  return (await copiesOfTitle(db, titleId)).filter(({ state }) => state !== 'withdrawn');
}

function inputOf({ isbn, ...draft }: TitleDraft): TitleInput {
  return {
    ...draft,
    ...(isbn !== undefined && { isbn: toIsbn13(isbn ?? '') }),
    ...(draft.format !== 'print' && { medium: 'book' }),
  };
}

export function addTitle(outer: Region, staff: StaffUser, draft: TitleDraft): Promise<string> {
  return changingCatalogue(outer, async (region) => {
    const { id, title } = await saveTitle(region, inputOf(draft));
    await audit(region, staff, 'Added a title', `title ${id}: ${title}`);
    return id;
  });
}

export function reviseTitle(outer: Region, staff: StaffUser, id: string, draft: TitleDraft): Promise<void> {
  return changeTitle(outer, staff, id, 'Edited a title', async (region, { format }) => {
    if (draft.format !== format) {
      const { hasFile } = await titleUse(region.db, id, region.now());
      if (hasFile || (await keptCopies(region, id)).length) {
        throw conflict(
          'format_in_use',
          'A title with copies or a file keeps its format. Add the other format as a new title.',
        );
      }
    }
    await editTitle(region, id, inputOf(draft));
  });
}

/** A withdrawn title is hidden from members. Its copies and loan history stay, so it can be restored. */
export function setWithdrawn(outer: Region, staff: StaffUser, id: string, withdrawn: boolean): Promise<void> {
  return changeTitle(outer, staff, id, withdrawn ? 'Withdrew a title' : 'Restored a title', async (region) => {
    for (const { libraryId } of await keptCopies(region, id)) requireLibrary(staff, libraryId);
    const { lent, reserved } = await titleUse(region.db, id, region.now());
    if (withdrawn && (lent || reserved)) {
      throw conflict(
        'title_in_use',
        `This title is ${lent ? 'on loan to' : 'reserved by'} a member, so it cannot be withdrawn yet.`,
      );
    }
    await updateTitle(region.db, id, { withdrawn });
  });
}

/** Without a picture, removes the cover. */
export async function setCover(outer: Region, staff: StaffUser, id: string, picture?: Buffer): Promise<void> {
  const coverKey = picture ? await storeImage(outer, picture, COVER_BOX) : null;
  let unused = coverKey;
  try {
    unused = await changeTitle(
      outer,
      staff,
      id,
      picture ? 'Changed a cover' : 'Removed a cover',
      async ({ db }, title) => {
        await updateTitle(db, id, { coverKey });
        return title.coverKey;
      },
    );
  } finally {
    if (unused) await outer.media.remove(unused);
  }
}

/** Makes a title a work of its own, which no import regroups. */
export function splitFromWork(outer: Region, staff: StaffUser, id: string): Promise<void> {
  return changeTitle(outer, staff, id, 'Split a title from its work', async ({ db }) => {
    const [workId] = await nextIds(db, 'work_ids', 1);
    await updateTitle(db, id, { workId, workFixed: true });
  });
}

/** Makes one work of the works of two titles, which no import regroups. */
export function joinWorks(outer: Region, staff: StaffUser, id: string, otherId: string): Promise<void> {
  return changeTitle(outer, staff, id, 'Joined two works', async (region, title) => {
    const other = await requireLockedTitle(region, otherId);
    if (workKind(title.medium) !== workKind(other.medium)) {
      throw conflict('different_kinds', 'Books, music, films and other items are never shown as one work.');
    }
    await mergeWorks(region.db, [other.workId, title.workId]);
  });
}
