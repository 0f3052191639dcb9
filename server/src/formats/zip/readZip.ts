import { closeSync, openSync, readSync } from 'node:fs';
import { crc32, inflateRawSync } from 'node:zlib';
import { Refusal } from '@library/domain/errors';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { badFile, sizeInWords, tooLarge } from './refusals';

export interface ZipLimits {
  files: number;
  /** Bytes once unpacked: of all the files, and of any one. */
  totalBytes: number;
  fileBytes: number;
}

interface Member {
  name: string;
  entry: Entry;
}

const LOCAL_HEADER_BYTES = 30;
const STORED = 0;
const DEFLATED = 8;
/** Folders, and what macOS and Windows leave in them. */
const CLUTTER = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$)/;

const folded = (name: string): string => name.normalize('NFC').toLowerCase();
const damaged = (name: string): Refusal => badFile('broken_file', `The zip is damaged: "${name}" cannot be unpacked.`);

function checkEntry(name: string, entry: Entry, limits: ZipLimits): void {
  if (entry.isEncrypted()) throw badFile('drm', 'The zip is encrypted with a password. Upload a copy without one.');
  if (entry.compressionMethod !== STORED && entry.compressionMethod !== DEFLATED) {
    throw badFile('unsupported_file', `"${name}" is compressed in an unusual way. Zip it again with Deflate.`);
  }
  if (entry.uncompressedSize > limits.fileBytes) {
    throw tooLarge(`"${name}" is too large: it unpacks to more than ${sizeInWords(limits.fileBytes)}.`);
  }
}

async function listMembers(zip: ZipFile, limits: ZipLimits): Promise<Member[]> {
  if (zip.entryCount > limits.files) {
    throw tooLarge(`The zip holds too many files: the limit is ${limits.files.toLocaleString('en')}.`);
  }
  const members: Member[] = [];
  let total = 0;
  for await (const entry of zip.eachEntry()) {
    // EPUB names are UTF-8, whether or not the program that zipped them said so.
    const name = entry.fileNameRaw.toString().replaceAll('\\', '/').replace(/^\.\//, '');
    if (yauzl.validateFileName(name)) {
      throw badFile('unsafe_path', `The zip holds a path that leads outside it: "${name}".`);
    }
    if (CLUTTER.test(name)) continue;
    checkEntry(name, entry, limits);
    total += entry.uncompressedSize;
    if (total > limits.totalBytes) {
      throw tooLarge(`The zip is too large: it unpacks to more than ${sizeInWords(limits.totalBytes)}.`);
    }
    members.push({ name, entry });
  }
  return members;
}

/** An open zip whose stated sizes are within the limits. No file is ever unpacked past its stated size. */
export class ZipReader {
  readonly names: string[];
  private readonly members = new Map<string, Member>();

  constructor(
    private readonly zip: ZipFile,
    private readonly descriptor: number,
    members: Member[],
  ) {
    for (const member of members) this.members.set(folded(member.name), member);
    for (const member of members) this.members.set(member.name, member);
    this.names = [...new Set(members.map(({ name }) => name))];
  }

  /** The file's name as the zip spells it. Books made on Windows and macOS often differ in case or accents. */
  find(name: string): string | undefined {
    return (this.members.get(name) ?? this.members.get(folded(name)))?.name;
  }

  sizeOf(name: string): number {
    return this.members.get(name)!.entry.uncompressedSize;
  }

  /** Blocks while it unpacks, so it belongs in a worker. */
  read(name: string): Buffer {
    const { entry } = this.members.get(name)!;
    let bytes: Buffer;
    try {
      const header = this.bytesAt(entry.relativeOffsetOfLocalHeader, LOCAL_HEADER_BYTES);
      const nameAndExtra = header.readUInt16LE(26) + header.readUInt16LE(28);
      bytes = this.bytesAt(entry.relativeOffsetOfLocalHeader + header.length + nameAndExtra, entry.compressedSize);
      if (entry.compressionMethod === DEFLATED && entry.uncompressedSize) {
        bytes = inflateRawSync(bytes, { maxOutputLength: entry.uncompressedSize });
      }
    } catch {
      throw damaged(name);
    }
    bytes = bytes.subarray(0, entry.uncompressedSize);
    if (crc32(bytes) !== entry.crc32) throw damaged(name);
    return bytes;
  }

  async *stream(name: string): AsyncGenerator<Buffer> {
    const { entry } = this.members.get(name)!;
    let checksum = 0;
    try {
      for await (const chunk of await this.zip.openReadStreamPromise(entry)) {
        checksum = crc32(chunk, checksum);
        yield chunk;
      }
    } catch {
      throw damaged(name);
    }
    if (checksum !== entry.crc32) throw damaged(name);
  }

  private bytesAt(position: number, length: number): Buffer {
    const bytes = Buffer.alloc(Math.min(length, this.zip.fileSize));
    return bytes.subarray(0, readSync(this.descriptor, bytes, 0, bytes.length, position));
  }
}

/** Opens a zip for the length of `work`. */
export async function withZip<Result>(
  path: string,
  limits: ZipLimits,
  work: (zip: ZipReader) => Promise<Result>,
): Promise<Result> {
  const broken = (error: Error): never => {
    if (error instanceof Refusal) throw error;
    throw badFile('broken_file', 'The zip is damaged or incomplete. Download or export the file again.');
  };
  const descriptor = openSync(path, 'r');
  let zip: ZipFile | undefined;
  try {
    zip = await yauzl.openPromise(path, { autoClose: false, decodeStrings: false }).catch(broken);
    return await work(new ZipReader(zip, descriptor, await listMembers(zip, limits).catch(broken)));
  } finally {
    zip?.close();
    closeSync(descriptor);
  }
}
