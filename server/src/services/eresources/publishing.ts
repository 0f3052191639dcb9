import { categoryOf } from '@library/domain/catalogue/categories';
import { languageCode } from '@library/domain/catalogue/languages';
import { splitNames } from '@library/domain/catalogue/names';
import { chooseWork, workSignature } from '@library/domain/catalogue/works';
import { conflict, invalid, notFound } from '@library/domain/errors';
import { formatName } from '@library/domain/formats';
import { toIsbn13 } from '@library/domain/isbn';
import type { MediaFields, NewEResource } from '@library/domain/schemas/eresource';
import { titlesWithWorkKey, updateTitle, type TitleRow } from '../../repositories/catalogue/titles';
import * as eresources from '../../repositories/eresources';
import type { EResourceRow, UploadRow } from '../../repositories/eresources';
import type { StaffUser } from '../../repositories/sessions';
import { audit } from '../audit';
import { BLANK_TITLE, isBlank, TITLE_FIELDS, type TitleFields } from '../catalogue/fields';
import { changingCatalogue, requireLockedTitle, saveTitle } from '../catalogue/titles';
import { settleTitle } from '../lending/settle';
import { inTransaction, type Region } from '../region';
import { removeFiles } from './uploads';

function fileOf(upload: UploadRow): Omit<EResourceRow, 'titleId' | 'licences'> {
  const { id, format, details, coverKey, uploadedAt, ...file } = upload;
  return file;
}

/** The title that a file describes. Where its subjects suggest no category, another edition's serves. */
export async function titleFieldsOf({ db }: Region, { details, format }: UploadRow): Promise<TitleFields> {
  const [author = '', ...others] = splitNames(details.author);
  const fields = {
    ...BLANK_TITLE,
    ...details,
    format,
    author,
    contributors: [...others, ...details.contributors],
    language: languageCode(details.language),
    category: categoryOf({ subjects: details.subjects }),
  };
  if (fields.category || !author) return fields;
  const editions = await titlesWithWorkKey(db, workSignature(fields).key);
  return { ...fields, category: editions.find(({ category }) => category)?.category ?? '' };
}

/** The catalogue's record of this book in this format, if it has one without a file. */
export async function findMatch(region: Region, upload: UploadRow): Promise<TitleRow | undefined> {
  const fields = await titleFieldsOf(region, upload);
  const signature = workSignature(fields);
  const candidates = await eresources.listFileless(region.db, upload.format, fields.isbn, signature.key);
  return candidates.find((title) =>
    fields.isbn && title.isbn
      ? title.isbn === fields.isbn
      : fields.author && chooseWork(signature, [{ workId: title.workId, signature: workSignature(title) }]),
  );
}

async function claim({ db }: Region, uploadId: string, forTitleId?: string): Promise<UploadRow> {
  const upload = await eresources.takeUpload(db, uploadId);
  if (!upload) throw conflict('upload_gone', 'That upload has been used or has expired. Upload the file again.');
  const same = await eresources.findByOriginal(db, upload.originalSha256);
  if (same && same.titleId !== forTitleId) {
    throw conflict('duplicate_file', 'This very file is in the e-library already.', { titleId: same.titleId });
  }
  return upload;
}

/** The title for a file that staff attach to `chosen`: that one, or a new edition of it in the file's format. */
async function editionFor(region: Region, chosen: TitleRow, upload: UploadRow): Promise<TitleRow> {
  const own = await titleFieldsOf(region, upload);
  if (chosen.format === upload.format) {
    if (await eresources.findEResource(region.db, chosen.id)) {
      throw conflict('has_file', 'That title has a file already. Open it and replace the file.');
    }
    const blanks = TITLE_FIELDS.filter(
      (field) => /^(description|category|publisher|year)$/.test(field) && isBlank(chosen[field]),
    );
    const filled = Object.fromEntries(blanks.map((field) => [field, own[field]]));
    return updateTitle(region.db, chosen.id, {
      ...filled,
      coverKey: chosen.coverKey ?? upload.coverKey,
      withdrawn: false,
    });
  }
  const { title, subtitle, volume, author, language } = chosen;
  const told = { category: chosen.category || own.category, description: own.description || chosen.description };
  const edition = await saveTitle(region, {
    ...own,
    title,
    subtitle,
    volume,
    author,
    language,
    ...told,
    coverKey: upload.coverKey,
  });
  if (edition.workId === chosen.workId) return edition;
  return updateTitle(region.db, edition.id, { workId: chosen.workId, workFixed: true });
}

async function newTitle(region: Region, upload: UploadRow, corrections: Partial<MediaFields>): Promise<TitleRow> {
  const fields = { ...(await titleFieldsOf(region, upload)), ...corrections };
  return saveTitle(region, { ...fields, isbn: fields.isbn && toIsbn13(fields.isbn), coverKey: upload.coverKey });
}

/** Makes an upload an e-resource that members can borrow, and returns its title's id. */
export async function publishUpload(outer: Region, input: NewEResource, staff?: StaffUser): Promise<string> {
  const { uploadId, licences, titleId, ...corrections } = input;
  const { title, upload } = await changingCatalogue(outer, async (region) => {
    const upload = await claim(region, uploadId);
    const title = titleId
      ? await editionFor(region, await requireLockedTitle(region, titleId), upload)
      : await newTitle(region, upload, corrections);
    await eresources.insertEResource(region.db, { ...fileOf(upload), titleId: title.id, licences });
    await settleTitle(region, title.id);
    if (staff) await audit(region, staff, `Added an e-resource with licences: ${licences}`, `title ${title.id}`);
    return { title, upload };
  });
  if (title.coverKey !== upload.coverKey) await removeFiles(outer, [upload.coverKey]);
  return title.id;
}

export async function requireEResource({ db }: Region, titleId: string): Promise<EResourceRow> {
  const eresource = await eresources.findEResource(db, titleId);
  if (!eresource) throw notFound('That e-resource');
  return eresource;
}

/** Gives a title another file. Loans and holds stay as they are. */
export async function replaceFile(outer: Region, titleId: string, uploadId: string, staff?: StaffUser): Promise<void> {
  const unused = await changingCatalogue(outer, async (region) => {
    const title = await requireLockedTitle(region, titleId);
    const before = await requireEResource(region, titleId);
    const upload = await claim(region, uploadId, titleId);
    if (upload.format !== title.format) {
      const [given, needed] = [upload.format, title.format].map((format) => formatName(format).toLowerCase());
      throw invalid(`That file is an ${given}, and this title is an ${needed}.`);
    }
    await eresources.updateEResource(region.db, titleId, fileOf(upload));
    if (!title.coverKey) await updateTitle(region.db, titleId, { coverKey: upload.coverKey });
    if (staff) await audit(region, staff, "Replaced an e-resource's file", `title ${titleId}`);
    return [before.fileKey, before.originalKey, title.coverKey && upload.coverKey];
  });
  await removeFiles(outer, unused);
}

/** More licences make waiting holds ready. Fewer end nobody's loan. */
export function setLicences(outer: Region, titleId: string, licences: number, staff?: StaffUser): Promise<void> {
  return inTransaction(outer, async (region) => {
    await settleTitle(region, titleId);
    const before = await requireEResource(region, titleId);
    if (before.licences === licences) return;
    await eresources.updateEResource(region.db, titleId, { licences });
    await settleTitle(region, titleId);
    if (staff)
      await audit(region, staff, `Changed licences from ${before.licences} to ${licences}`, `title ${titleId}`);
  });
}
