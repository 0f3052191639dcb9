import { open } from 'node:fs/promises';
import { badFile } from './zip/refusals';

export type FileKind = 'zip' | 'mp4' | 'mp3';

const ACCEPTED = 'Use an EPUB for an e-book, or an M4B, an MP3 or a zip of tracks for an audiobook.';

/** What a file is by its first bytes, whatever it is called. Anything else is refused. */
export async function kindOfFile(path: string): Promise<FileKind> {
  const file = await open(path);
  const { buffer, bytesRead } = await file.read(Buffer.alloc(1024), 0, 1024, 0).finally(() => file.close());
  const start = buffer.toString('latin1', 0, bytesRead);
  if (!start) throw badFile('broken_file', 'The file is empty.');
  if (start.startsWith('PK')) return 'zip';
  if (start.startsWith('ftypaax', 4)) throw badFile('drm', `This Audible file is encrypted with DRM. ${ACCEPTED}`);
  if (start.startsWith('ftyp', 4)) return 'mp4';
  if (/^(ID3|\0*\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/.test(start)) return 'mp3';
  if (start.includes('%PDF-'))
    throw badFile('unsupported_file', `This is a PDF, which the app cannot show. ${ACCEPTED}`);
  if (start.startsWith('BOOKMOBI', 60)) throw badFile('unsupported_file', `This is a Kindle book. ${ACCEPTED}`);
  if (start.includes('<fulfillmentToken'))
    throw badFile('drm', `This is a ticket for a book with Adobe DRM. ${ACCEPTED}`);
  throw badFile('unsupported_file', `This file is not a zip, an EPUB or audio that we can read. ${ACCEPTED}`);
}
