import { isDeepStrictEqual } from 'node:util';
import { languageCode } from '@library/domain/catalogue/languages';
import { splitNames } from '@library/domain/catalogue/names';
import { chooseWork, plainVolume, workSignature } from '@library/domain/catalogue/works';
import { notFound } from '@library/domain/errors';
import {
  insertTitle,
  lockTitleRow,
  nextIds,
  titlesWithWorkKey,
  updateTitle,
  type TitleRow,
} from '../../repositories/catalogue/titles';
import { takeWritingTurn } from '../../repositories/importLock';
import { inTransaction, type Region } from '../region';
import { BLANK_TITLE, changedFields, type TitleFields } from './fields';

export type TitleInput = Pick<TitleFields, 'title' | 'format'> &
  Partial<TitleFields & Pick<TitleRow, 'coverKey' | 'addedAt'>>;

/** Names in natural order with one first author, a language code and a plain volume number. */
function tidied<Fields extends TitleFields>(fields: Fields, authorIsNew: boolean): Fields {
  const [author = '', ...others] = authorIsNew ? splitNames(fields.author) : [fields.author];
  return {
    ...fields,
    author,
    contributors: [...new Set([...others, ...fields.contributors])],
    language: languageCode(fields.language) || fields.language,
    volume: plainVolume(fields.volume),
  };
}

async function placeInWork(
  { db }: Region,
  fields: TitleFields,
  before?: TitleRow,
): Promise<Pick<TitleRow, 'workId' | 'workKey'>> {
  const signature = workSignature(fields);
  const workKey = signature.key;
  if (before && (before.workFixed || isDeepStrictEqual(signature, workSignature(before)))) {
    return { workId: before.workId, workKey };
  }
  const others = (await titlesWithWorkKey(db, workKey))
    .filter(({ id }) => id !== before?.id)
    .map((other) => ({ workId: other.workId, signature: workSignature(other) }));
  return { workId: chooseWork(signature, others) ?? (await nextIds(db, 'work_ids', 1))[0]!, workKey };
}

/** Runs a change to the catalogue in a transaction that takes turns with imports, so that no work is made twice. */
export function changingCatalogue<Result>(region: Region, work: (region: Region) => Promise<Result>): Promise<Result> {
  return inTransaction(region, async (inside) => {
    await takeWritingTurn(inside.db, 'catalogue');
    return work(inside);
  });
}

export async function requireLockedTitle({ db }: Region, id: string): Promise<TitleRow> {
  const title = await lockTitleRow(db, id);
  if (!title) throw notFound('That title');
  return title;
}

/** Adds a title to the work that it belongs to. */
export function saveTitle(region: Region, input: TitleInput): Promise<TitleRow> {
  const given = Object.fromEntries(Object.entries(input).filter(([, value]) => value !== undefined)) as TitleInput;
  const fields = tidied({ ...BLANK_TITLE, addedAt: region.now(), ...given }, true);
  return changingCatalogue(region, async (inside) =>
    insertTitle(inside.db, { ...fields, ...(await placeInWork(inside, fields)) }),
  );
}

/** Changes a title, and regroups it if need be. Later imports leave the changed fields alone. */
export function editTitle(region: Region, id: string, input: Partial<TitleFields>): Promise<TitleRow> {
  return changingCatalogue(region, async (inside) => {
    const before = await requireLockedTitle(inside, id);
    const fields = tidied({ ...before, ...input }, (input.author ?? before.author) !== before.author);
    const changed = changedFields(before, fields);
    const place = await placeInWork(inside, fields, before);
    return updateTitle(inside.db, id, {
      ...Object.fromEntries(changed.map((field) => [field, fields[field]])),
      ...place,
      editedFields: [...new Set([...before.editedFields, ...changed])],
      formerKey: before.formerKey ?? (place.workKey === before.workKey ? null : before.workKey),
    });
  });
}
