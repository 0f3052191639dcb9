import { Directory, File, Paths } from 'expo-file-system';
import { unzip } from 'react-native-zip-archive';
import { damagedDownload, localPathOf, type BookFiles, type Transfer } from './bookFileTypes';

/** The platform hashes on the JavaScript thread. Larger files are left to the zip's own checksums, which unpacking checks. */
const MOST_BYTES_HASHED = 64e6;

// `plugins/withShelfOutOfBackups.js` names this folder too. Its full path changes when iOS updates the app.
const shelf = (): Directory => new Directory(Paths.document, 'shelf');
const entries = (): (Directory | File)[] => (shelf().exists ? shelf().list() : []);
const coverFile = (localPath: string): File => new File(shelf(), `${localPath}.cover`);

/** zip-archive takes plain paths and decodes nothing. */
const plainPath = ({ uri }: Directory | File): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

function discard(...leftovers: (Directory | File)[]): void {
  for (const entry of leftovers) if (entry.exists) entry.delete();
}

export async function openBookFiles(localPath: string): Promise<BookFiles> {
  const folder = new Directory(shelf(), localPath);
  return {
    folderUrl: folder.uri.replace(/\/?$/, '/'),
    text: (path) => new File(folder, path).text(),
    bytes: (path) => new File(folder, path).bytes(),
    url: async (path) => new File(folder, path).uri,
    close: () => {},
  };
}

/** The zip and its contents are both on the phone until unpacking ends. */
export const spaceNeeded = ({ size, unpackedSize }: Transfer['expected']): number => size + unpackedSize;

export const freeSpace = async (): Promise<number> => Paths.availableDiskSpace;

/** Downloads, checks and unpacks a book beside its place, then moves it into place. */
export async function saveBook({ localPath, url, headers, expected, signal, onProgress }: Transfer): Promise<void> {
  shelf().create({ idempotent: true });
  const archive = new File(shelf(), `${localPath}.zip`);
  const unpacked = (): Directory => new Directory(shelf(), `${localPath}.part`);
  discard(archive, unpacked(), new Directory(shelf(), localPath));
  try {
    await File.createDownloadTask(url, archive, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    }).downloadAsync();
    if (archive.size !== expected.size || (expected.size <= MOST_BYTES_HASHED && archive.md5 !== expected.md5))
      throw damagedDownload();
    await unzip(plainPath(archive), plainPath(unpacked()));
    // On Android 7, `rename` would leave the folder's contents behind.
    await unpacked().move(new Directory(shelf(), localPath));
  } finally {
    discard(archive, unpacked());
  }
}

export async function saveCover(localPath: string, url: string, signal: AbortSignal): Promise<void> {
  await File.downloadFileAsync(url, coverFile(localPath), { idempotent: true, signal });
}

export async function savedCoverUri(localPath: string): Promise<string | undefined> {
  const cover = coverFile(localPath);
  return cover.exists ? cover.uri : undefined;
}

/** The `localPath` of each book that is here. */
export async function savedBooks(): Promise<string[]> {
  return entries()
    .map(({ name }) => name)
    .filter((name) => name === localPathOf(name));
}

/** Deletes every book, cover and unfinished download that is not wanted. */
export async function deleteBooksExcept(isWanted: (localPath: string) => boolean): Promise<void> {
  discard(...entries().filter(({ name }) => !isWanted(localPathOf(name))));
}

export const spaceUsed = async (): Promise<number> => (shelf().exists && shelf().size) || 0;
