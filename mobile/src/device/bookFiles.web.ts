// A browser keeps each book as the zip that it arrived in, in the origin's private file system. Opening one reads only
// the zip's index, and a stored entry such as an audio track is a slice of the file, so no book is ever held in memory.
import SparkMD5 from 'spark-md5';
import { unzip, type ZipEntry } from 'unzipit';
import { damagedDownload, localPathOf, StorageFailure, type BookFiles, type Transfer } from './bookFileTypes';

/** Browsers tell other pictures, fonts and sound by their content, but take these only by their type. */
const MEDIA_TYPES: Record<string, string> = {
  css: 'text/css',
  svg: 'image/svg+xml',
  xhtml: 'application/xhtml+xml',
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
};

const CAN_KEEP_FILES = 'FileSystemWritableFileStream' in window;

async function shelf(): Promise<FileSystemDirectoryHandle> {
  if (!CAN_KEEP_FILES)
    throw new StorageFailure('Books can be kept only in an up-to-date browser, at an address that starts with https.');
  return (await navigator.storage.getDirectory()).getDirectoryHandle('shelf', { create: true });
}

const read = async (name: string): Promise<File> => (await (await shelf()).getFileHandle(name)).getFile();

/** What is written appears in the file only when the stream closes without an error. */
async function write(name: string): Promise<WritableStream> {
  return (await (await shelf()).getFileHandle(name, { create: true })).createWritable();
}

async function savedFiles(): Promise<File[]> {
  const files: File[] = [];
  if (CAN_KEEP_FILES) {
    // A file may be deleted while the folder is being read.
    for await (const name of (await shelf()).keys()) await read(name).then((file) => files.push(file), Boolean);
  }
  return files;
}

async function bodyOf(url: string, init: RequestInit): Promise<ReadableStream<Uint8Array<ArrayBuffer>>> {
  const { ok, status, body } = await fetch(url, init);
  if (!ok || !body) throw new Error(`HTTP ${status}`);
  return body;
}

export async function openBookFiles(localPath: string): Promise<BookFiles> {
  const { entries } = await unzip(await read(localPath));
  const urls = new Map<string, Promise<string>>();
  const entry = (path: string): ZipEntry => {
    if (!Object.hasOwn(entries, path)) throw new Error(`The book has no file "${path}".`);
    return entries[path]!;
  };
  return {
    folderUrl: null,
    text: async (path) => entry(path).text(),
    bytes: async (path) => new Uint8Array(await entry(path).arrayBuffer()),
    url: async (path) => {
      if (!urls.has(path))
        urls.set(path, entry(path).blob(MEDIA_TYPES[path.split('.').pop()!]).then(URL.createObjectURL));
      return urls.get(path)!;
    },
    close: () => {
      for (const url of urls.values()) void url.then(URL.revokeObjectURL, Boolean);
      urls.clear();
    },
  };
}

export const spaceNeeded = ({ size }: Transfer['expected']): number => size;

export async function freeSpace(): Promise<number> {
  await shelf();
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

export async function saveBook({ localPath, url, headers, expected, signal, onProgress }: Transfer): Promise<void> {
  const md5 = new SparkMD5.ArrayBuffer();
  let received = 0;
  const checking = new TransformStream<Uint8Array<ArrayBuffer>, Uint8Array>({
    transform(chunk, output) {
      md5.append(chunk.slice().buffer);
      onProgress((received += chunk.length));
      output.enqueue(chunk);
    },
    flush() {
      if (received !== expected.size || md5.end() !== expected.md5) throw damagedDownload();
    },
  });
  // `no-store` keeps a second copy out of the browser's cache, where the loan's end could not reach it.
  const body = await bodyOf(url, { headers, signal, cache: 'no-store' });
  await body.pipeThrough(checking).pipeTo(await write(localPath), { signal });
}

export async function saveCover(localPath: string, url: string, signal: AbortSignal): Promise<void> {
  const body = await bodyOf(url, { signal });
  await body.pipeTo(await write(`${localPath}.cover`));
}

const coverUris = new Map<string, string>();

export async function savedCoverUri(localPath: string): Promise<string | undefined> {
  const name = `${localPath}.cover`;
  const cover = coverUris.has(name) ? undefined : await read(name).catch(() => undefined);
  if (cover?.size) coverUris.set(name, URL.createObjectURL(cover));
  return coverUris.get(name);
}

export async function savedBooks(): Promise<string[]> {
  return (await savedFiles()).filter(({ name, size }) => size && name === localPathOf(name)).map(({ name }) => name);
}

export async function deleteBooksExcept(isWanted: (localPath: string) => boolean): Promise<void> {
  for (const { name } of await savedFiles()) {
    const folder = await shelf();
    if (isWanted(localPathOf(name))) continue;
    URL.revokeObjectURL(coverUris.get(name) ?? '');
    coverUris.delete(name);
    // Refused for a file that another tab is writing, which is that tab's to keep or delete.
    await folder.removeEntry(name).catch(Boolean);
  }
}

export async function spaceUsed(): Promise<number> {
  return (await savedFiles()).reduce((total, { size }) => total + size, 0);
}
