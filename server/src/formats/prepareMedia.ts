import type { AudiobookManifest } from '@library/domain/audiobook';
import type { BookManifest } from '@library/domain/book';
import { MAX_MEDIA_BYTES } from '@library/domain/eresources';
import { kindOfFile } from './fileKind';
import type { Prepared } from './prepared';
import { withZip, type ZipLimits } from './zip/readZip';

export interface PreparationJob {
  path: string;
  /** The file's name as it was uploaded. */
  name: string;
  /** Where to write. Its folder may be used for other work too. */
  zipPath: string;
}

export interface PreparedMedia extends Prepared<BookManifest | AudiobookManifest> {
  /** Of the uploaded file. */
  mimeType: string;
  extension: string;
}

const ANY_ZIP: ZipLimits = { files: 30_000, totalBytes: MAX_MEDIA_BYTES, fileBytes: MAX_MEDIA_BYTES };
const PART_OF_EPUB = /(^|\/)META-INF\/container\.xml$|\.opf$|^mimetype$/i;

/** Prepares an e-book or an audiobook, whichever the file is. Each kind's parsers are loaded only for it. */
export async function prepareMedia({ path, name, zipPath }: PreparationJob): Promise<PreparedMedia> {
  const kind = await kindOfFile(path);
  if (kind !== 'zip') {
    const { prepareAudioFile } = await import('./audio/prepareAudiobook');
    const prepared = await prepareAudioFile(path, name, zipPath);
    return { ...prepared, mimeType: prepared.manifest.tracks[0]!.mimeType, extension: kind === 'mp4' ? 'm4b' : 'mp3' };
  }
  return withZip(path, ANY_ZIP, async (zip) => {
    // Audiobook managers save an .opf of details beside the tracks, with no text.
    const has = (pattern: RegExp): boolean => zip.names.some((one) => pattern.test(one));
    if (has(PART_OF_EPUB) && (has(/\.(x?html?|xml|svg)$/i) || !has(/\.(mp3|m4[ab])$/i))) {
      const { prepareEpub } = await import('./epub/prepareEpub');
      return { ...(await prepareEpub(path, zipPath)), mimeType: 'application/epub+zip', extension: 'epub' };
    }
    const { prepareAudioZip } = await import('./audio/prepareAudiobook');
    return { ...(await prepareAudioZip(zip, path, name, zipPath)), mimeType: 'application/zip', extension: 'zip' };
  });
}
