import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { MB } from './refusals';

export interface ZipItem {
  name: string;
  /** Called when the file's turn comes, so only one file is open or in memory at a time. */
  content: () => Iterable<Buffer> | AsyncIterable<Buffer>;
  compress: boolean;
}

export interface WrittenZip {
  fileSize: number;
  unpackedSize: number;
  fileMd5: string;
}

/** One date for every file, so that the same content always makes the same zip. */
const STAMP = { mtime: new Date(2000, 0, 1), forceDosTimestamp: true };

export const textItem = (name: string, text: string): ZipItem => ({
  name,
  content: () => [Buffer.from(text)],
  compress: true,
});

export async function writeZip(path: string, items: ZipItem[]): Promise<WrittenZip> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  const md5 = createHash('md5');
  let unpackedSize = 0;
  let fileSize = 0;

  async function* counted(item: ZipItem): AsyncGenerator<Buffer> {
    for await (const chunk of item.content()) {
      unpackedSize += chunk.length;
      yield chunk;
    }
  }
  async function* hashed(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      md5.update(chunk);
      fileSize += chunk.length;
      yield chunk;
    }
  }

  zip.on('error', fail);
  for (const item of items) {
    zip.addReadStreamLazy(item.name, { ...STAMP, compress: item.compress }, (provide) =>
      provide(null, Readable.from(counted(item), { objectMode: false }).on('error', fail)),
    );
  }
  zip.end();
  await pipeline(output, hashed, createWriteStream(path, { highWaterMark: MB }));
  return { fileSize, unpackedSize, fileMd5: md5.digest('hex') };
}
