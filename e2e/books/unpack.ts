import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MANIFEST_FILE, type BookManifest } from '@library/domain/book';
import { WEB_VIEW_PAGE } from '@library/viewer/generated/page';
import { unzipSync } from 'fflate';
import { prepareEpub } from '../../server/src/formats/epub/prepareEpub';

export interface UnpackedBook {
  folder: string;
  manifest: BookManifest;
  /** The parts and style sheets, which a phone sends over the bridge. */
  texts: Record<string, string>;
}

export const epubsIn = async (folder: string): Promise<string[]> =>
  (await readdir(folder)).filter((name) => /\.epub$/i.test(name)).sort();

/** Prepares an EPUB as the server does, and lays it out in `folder` as a phone does. */
export async function unpackBook(epub: string, folder: string): Promise<UnpackedBook> {
  await mkdir(folder, { recursive: true });
  const zip = join(folder, 'book.zip');
  await prepareEpub(epub, zip);
  const files = Object.entries(unzipSync(await readFile(zip))).map(
    ([name, data]) => [name, Buffer.from(data)] as const,
  );
  for (const [name, data] of files) await writeFile(join(folder, name), data);
  await writeFile(join(folder, 'viewer.html'), WEB_VIEW_PAGE);
  const texts = files.filter(([name]) => /^part-|\.css$/.test(name)).map(([name, data]) => [name, data.toString()]);
  const manifest = JSON.parse(await readFile(join(folder, MANIFEST_FILE), 'utf8'));
  return { folder, manifest, texts: Object.fromEntries(texts) };
}
