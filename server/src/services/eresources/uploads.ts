import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { join, parse } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_MEDIA_BYTES, MAX_MEDIA_GB } from '@library/domain/eresources';
import { Refusal } from '@library/domain/errors';
import { DAY_MS } from '@library/domain/limits';
import { oneLine, type MediaDetails } from '../../formats/prepared';
import type { PreparedMedia } from '../../formats/prepareMedia';
import { tooLarge } from '../../formats/zip/refusals';
import { insertUpload, takeUpload, takeUploadsBefore, type UploadRow } from '../../repositories/eresources';
import { COVER_BOX, storeImage } from '../images';
import type { Region } from '../region';
import { factsOf, prepareInWorker } from './preparation';

export interface IncomingFile {
  name: string;
  content: AsyncIterable<Buffer> | Iterable<Buffer>;
}

interface Received {
  prepared: PreparedMedia;
  sha256: string;
  name: string;
  path: string;
  zipPath: string;
}

const MAX_NAME = 200;
const MAX_FIELD = 500;
const MAX_LIST = 50;
const MAX_DESCRIPTION = 20_000;

const cut = (text: string, max: number): string => Buffer.from(text.slice(0, max)).toString();

/** A file can say anything about itself, so its details are cut to what a title holds. */
function withinLimits(details: MediaDetails, fileName: string): MediaDetails {
  const field = (text: string): string => cut(text, MAX_FIELD);
  return {
    ...details,
    title: field(details.title) || parse(fileName).name || 'Untitled',
    subtitle: field(details.subtitle),
    author: field(details.author),
    contributors: details.contributors.slice(0, MAX_LIST).map(field),
    publisher: field(details.publisher),
    language: cut(details.language, 40),
    series: field(details.series),
    subjects: details.subjects.slice(0, MAX_LIST).map(field),
    description: cut(details.description, MAX_DESCRIPTION),
  };
}

/** Streams a file to a scratch folder and prepares it there. Whatever `use` does not keep is removed afterwards. */
export function withReceived<Result>(
  { media }: Region,
  file: IncomingFile,
  use: (received: Received) => Promise<Result>,
): Promise<Result> {
  return media.withScratch(async (folder) => {
    const job = {
      name: cut(oneLine(file.name), MAX_NAME),
      path: join(folder, 'original'),
      zipPath: join(folder, 'prepared'),
    };
    const hash = createHash('sha256');
    async function* checked(): AsyncGenerator<Buffer> {
      let size = 0;
      for await (const chunk of file.content) {
        size += chunk.length;
        if (size > MAX_MEDIA_BYTES) throw tooLarge(`The file is too large: the limit is ${MAX_MEDIA_GB} GB.`);
        hash.update(chunk);
        yield chunk;
      }
    }
    await pipeline(checked, createWriteStream(job.path, { highWaterMark: 2 ** 20 }));
    const prepared = await prepareInWorker(job);
    prepared.details = withinLimits(prepared.details, job.name);
    return use({ ...job, prepared, sha256: hash.digest('hex') });
  });
}

export async function removeFiles({ media }: Region, keys: (string | null | undefined)[]): Promise<void> {
  for (const key of keys) if (key) await media.remove(key);
}

const filesOf = (upload: UploadRow): (string | null)[] => [upload.fileKey, upload.originalKey, upload.coverKey];

async function storeCover(region: Region, { cover, warnings }: PreparedMedia): Promise<string | null> {
  if (!cover) return null;
  return storeImage(region, Buffer.from(cover), COVER_BOX).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    warnings.push('The cover is not a picture that we can read.');
    return null;
  });
}

/** Prepares a file and keeps it, with its original and its cover, until it is given a title or a day has passed. */
export function receiveUpload(region: Region, file: IncomingFile): Promise<UploadRow> {
  const { db, media, now } = region;
  return withReceived(region, file, async ({ prepared, sha256, name, path, zipPath }) => {
    let coverKey, fileKey, originalKey;
    try {
      coverKey = await storeCover(region, prepared);
      fileKey = await media.keep(zipPath, 'books', 'zip');
      originalKey = await media.keep(path, 'originals', prepared.extension);
      return await insertUpload(db, {
        ...factsOf(prepared),
        format: prepared.manifest.kind === 'book' ? 'ebook' : 'audiobook',
        details: prepared.details,
        fileName: name,
        originalSha256: sha256,
        uploadedAt: now(),
        coverKey,
        fileKey,
        originalKey,
      });
    } catch (error) {
      await removeFiles(region, [coverKey, fileKey, originalKey]);
      throw error;
    }
  });
}

/** Does nothing to an upload that has become an e-resource. */
export async function discardUpload(region: Region, id: string): Promise<void> {
  const upload = await takeUpload(region.db, id);
  if (upload) await removeFiles(region, filesOf(upload));
}

/** Receives a file for `use` to give it a title at once, and leaves nothing behind if that fails. */
export async function withUpload<Result>(
  region: Region,
  file: IncomingFile,
  use: (upload: UploadRow) => Promise<Result>,
): Promise<Result> {
  const upload = await receiveUpload(region, file);
  return use(upload).finally(() => discardUpload(region, upload.id));
}

export async function discardStaleUploads(region: Region): Promise<void> {
  const stale = await takeUploadsBefore(region.db, new Date(region.now().getTime() - DAY_MS));
  await removeFiles(region, stale.flatMap(filesOf));
}
