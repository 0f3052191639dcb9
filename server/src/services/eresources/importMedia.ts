import { createReadStream, existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { Refusal } from '@library/domain/errors';
import * as eresources from '../../repositories/eresources';
import { requireLockedTitle } from '../catalogue/titles';
import { inTransaction, type Region } from '../region';
import { factsOf, prepareInWorker } from './preparation';
import { findMatch, publishUpload, replaceFile, setLicences } from './publishing';
import { removeFiles, withReceived, withUpload, type IncomingFile } from './uploads';

export interface MediaImportOptions {
  /** Without it a new e-resource has one licence, and one that is there already keeps its own. */
  licences?: number;
  /** The title to attach the file to, or whose file it replaces. */
  titleId?: string;
}

export interface MediaImport<Id = string> {
  titleId: Id;
  title: string;
  outcome: 'added' | 'replaced' | 'unchanged';
  warnings: string[];
}

function fileAt(path: string): IncomingFile {
  const read = (): AsyncIterator<Buffer> => createReadStream(path, { highWaterMark: 2 ** 20 })[Symbol.asyncIterator]();
  return { name: basename(path), content: { [Symbol.asyncIterator]: read } };
}

/** Makes an EPUB or audiobook an e-resource. The same file a second time changes only its licences. */
export function importMedia(
  region: Region,
  file: string | IncomingFile,
  { licences, titleId }: MediaImportOptions = {},
): Promise<MediaImport> {
  return withUpload(region, typeof file === 'string' ? fileAt(file) : file, async (upload) => {
    const facts = { title: upload.details.title, warnings: upload.warnings };
    const existing = async (id: string, outcome: MediaImport['outcome']): Promise<MediaImport> => {
      if (licences !== undefined) await setLicences(region, id, licences);
      return { ...facts, titleId: id, outcome };
    };
    if (titleId && (await eresources.findEResource(region.db, titleId))) {
      await replaceFile(region, titleId, upload.id);
      return existing(titleId, 'replaced');
    }
    const input = {
      uploadId: upload.id,
      licences: licences ?? 1,
      titleId: titleId ?? (await findMatch(region, upload))?.id,
    };
    try {
      return { ...facts, titleId: await publishUpload(region, input), outcome: 'added' };
    } catch (error) {
      if (titleId || !(error instanceof Refusal) || error.code !== 'duplicate_file') throw error;
      return existing(error.details.titleId as string, 'unchanged');
    }
  });
}

/** Prepares a file as an import would, and keeps nothing. The id is that of the title that lends it already. */
export function checkMedia(region: Region, path: string): Promise<MediaImport<string | null>> {
  return withReceived(region, fileAt(path), async ({ prepared: { details, warnings }, sha256 }) => {
    const titleId = (await eresources.findByOriginal(region.db, sha256))?.titleId ?? null;
    return { titleId, title: details.title, outcome: titleId ? 'unchanged' : 'added', warnings };
  });
}

/** Prepares an e-resource's kept original again, and says whether members' file changed. */
function prepareAgain(outer: Region, before: eresources.EResourceRow): Promise<boolean> {
  const { media } = outer;
  const { titleId, originalKey, fileName: name } = before;
  return media.withScratch(async (folder) => {
    const zipPath = join(folder, 'prepared');
    const prepared = await prepareInWorker({ path: media.pathOf(originalKey), name, zipPath });
    if (prepared.fileMd5 === before.fileMd5 && existsSync(media.pathOf(before.fileKey))) return false;
    const fileKey = await media.keep(zipPath, 'books', 'zip');
    const unused = await inTransaction(outer, async (region) => {
      await requireLockedTitle(region, titleId);
      const current = await eresources.findEResource(region.db, titleId);
      // Staff may have replaced the file meanwhile.
      if (current?.originalKey !== originalKey) return fileKey;
      await eresources.updateEResource(region.db, titleId, { ...factsOf(prepared), fileKey });
      return current.fileKey;
    });
    await removeFiles(outer, [unused]);
    return unused !== fileKey;
  });
}

/** Does that for every e-resource in turn. One that fails keeps the file that it has. */
export async function prepareAllAgain(
  region: Region,
  onEach: (titleId: string, outcome: 'changed' | 'unchanged' | Error) => void,
): Promise<void> {
  for (const eresource of await eresources.listEResources(region.db)) {
    const changed = prepareAgain(region, eresource).then((did) => (did ? 'changed' : 'unchanged'));
    onEach(eresource.titleId, await changed.catch((error: Error) => error));
  }
}
