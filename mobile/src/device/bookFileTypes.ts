/** The files of one downloaded book, by their path in its zip. */
export interface BookFiles {
  /** The `file://` address of the book's folder, ending in a slash. A browser has none. */
  folderUrl: string | null;
  text(path: string): Promise<string>;
  bytes(path: string): Promise<Uint8Array>;
  /** An address that a web view, a picture or an audio player can load until the book is closed. */
  url(path: string): Promise<string>;
  close(): void;
}

export interface Transfer {
  /** The name to keep the book under. It has no dots or slashes. */
  localPath: string;
  url: string;
  headers: Record<string, string>;
  expected: { size: number; unpackedSize: number; md5: string };
  signal: AbortSignal;
  onProgress(bytes: number): void;
}

/** A download that failed for a reason on this device. Its message is fit to show. */
export class StorageFailure extends Error {}

export const damagedDownload = (): StorageFailure => new StorageFailure('The download arrived damaged.');

/** Everything kept for a book is named after its `localPath`, with or without a suffix. */
export const localPathOf = (entryName: string): string => entryName.split('.')[0]!;
