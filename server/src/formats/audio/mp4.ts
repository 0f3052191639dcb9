import { open, type FileHandle } from 'node:fs/promises';
import { badFile, MB } from '../zip/refusals';

/** A chapter's start in its own file, in seconds. */
export interface ChapterMark {
  title: string;
  start: number;
}

interface Box {
  type: string;
  /** Of its content. */
  start: number;
  end: number;
}

const MAX_BOXES = 10_000;
const MAX_TABLE_BYTES = MB;
export const MAX_CHAPTERS = 5000;
/** Sample formats of FairPlay, Audible and Common Encryption. */
const ENCRYPTED_AUDIO = ['drms', 'aavd', 'enca'];
const NERO_TICKS_PER_SECOND = 10_000_000;

/** Reads only the boxes asked for, wherever in the file they are. */
class Boxes {
  constructor(private readonly file: FileHandle) {}

  async bytes(start: number, length: number): Promise<Buffer> {
    const { buffer, bytesRead } = await this.file.read(Buffer.alloc(length), 0, length, start);
    return buffer.subarray(0, bytesRead);
  }

  async within({ start, end }: Omit<Box, 'type'>): Promise<Box[]> {
    const boxes: Box[] = [];
    for (let at = start; at + 8 <= end && boxes.length < MAX_BOXES; at = boxes.at(-1)!.end) {
      const header = await this.bytes(at, 16);
      const stated = header.readUInt32BE(0);
      const size = stated === 1 ? Number(header.readBigUInt64BE(8)) : stated || end - at;
      const type = header.toString('latin1', 4, 8);
      if (size < 8 || at + size > end) {
        if (type === 'mdat' || type === 'moov')
          throw badFile('broken_file', 'The audio is incomplete: its end is missing.');
        break;
      }
      boxes.push({ type, start: at + (stated === 1 ? 16 : 8), end: at + size });
    }
    return boxes;
  }

  /** The content of the box at a path such as `mdia/mdhd`. */
  async content(parent: Box, path: string): Promise<Buffer | undefined> {
    let box: Box | undefined = parent;
    for (const type of path.split('/')) box = box && (await this.within(box)).find((child) => child.type === type);
    return box && this.bytes(box.start, Math.max(0, Math.min(box.end - box.start, MAX_TABLE_BYTES)));
  }
}

/** A table's rows of 32-bit numbers. `skip` is how many bytes come before its count. */
function rows(table: Buffer | undefined, columns: number, skip = 4): number[][] {
  const length = table ? Math.min(table.readUInt32BE(skip), MAX_CHAPTERS) : 0;
  return Array.from({ length }, (_row, row) =>
    Array.from({ length: columns }, (_column, column) => table!.readUInt32BE(skip + 4 * (1 + row * columns + column))),
  );
}

/** The field after the two dates of a header box, whose width its version gives. */
const afterDates = (header: Buffer): number => header.readUInt32BE(header[0] === 1 ? 20 : 12);

/** QuickTime chapters: a text track with one sample for each. */
async function textTrackMarks(boxes: Boxes, track: Box): Promise<ChapterMark[]> {
  const table = (type: string): Promise<Buffer | undefined> => boxes.content(track, `mdia/minf/stbl/${type}`);
  const [header, sizeTable] = [await boxes.content(track, 'mdia/mdhd'), await table('stsz')];
  if (!header || !sizeTable) return [];
  const sameSize = sizeTable.readUInt32BE(4);
  const sizes = sameSize ? [] : rows(sizeTable, 1, 8).flat();
  const runs = rows(await table('stts'), 2);
  const groupings = rows(await table('stsc'), 3);
  const chunks = [
    ...rows(await table('stco'), 1).flat(),
    ...rows(await table('co64'), 2).map(([high, low]) => high! * 2 ** 32 + low!),
  ];

  const marks: ChapterMark[] = [];
  let ticks = 0;
  for (const [index, chunk] of chunks.entries()) {
    const samples = groupings.findLast(([first]) => first! <= index + 1)?.[1] ?? 1;
    for (let sample = 0, at = chunk; sample < samples && runs[0] && marks.length < MAX_CHAPTERS; sample++) {
      const size = sameSize || (sizes[marks.length] ?? 0);
      const bytes = await boxes.bytes(at, Math.min(size, 1024));
      const text = bytes.subarray(2, 2 + bytes.readUInt16BE(0));
      const title = new TextDecoder({ 0xfe: 'utf-16be', 0xff: 'utf-16le' }[text[0] ?? 0]).decode(text);
      marks.push({ title, start: ticks / afterDates(header) });
      at += size;
      ticks += runs[0][1]!;
      if (--runs[0][0]! <= 0) runs.shift();
    }
  }
  return marks;
}

/** Nero chapters: a list in the movie's user data, of at most 255. */
function neroMarks(list: Buffer): ChapterMark[] {
  const marks: ChapterMark[] = [];
  for (let at = list[0] ? 9 : 5; at + 9 <= list.length; at += 9 + list[at + 8]!) {
    const start = Number(list.readBigUInt64BE(at)) / NERO_TICKS_PER_SECOND;
    marks.push({ title: list.toString('utf8', at + 9, at + 9 + list[at + 8]!), start });
  }
  return marks;
}

/**
 * An MP4 file's chapters. It refuses a file that is encrypted or cut short. The tag reader cannot do this, since it
 * finds chapters only where the index comes before the sound, and most encoders write it after.
 */
export async function readMp4Chapters(path: string): Promise<ChapterMark[]> {
  const file = await open(path);
  try {
    const boxes = new Boxes(file);
    const movie = (await boxes.within({ start: 0, end: (await file.stat()).size })).find(({ type }) => type === 'moov');
    if (!movie) throw badFile('broken_file', 'The audio is incomplete: its index is missing.');

    const tracks = new Map<number, Box>();
    let chapterTrackId: number | undefined;
    for (const track of (await boxes.within(movie)).filter(({ type }) => type === 'trak')) {
      const format = (await boxes.content(track, 'mdia/minf/stbl/stsd'))?.toString('latin1', 12, 16);
      if (ENCRYPTED_AUDIO.includes(format ?? '')) {
        throw badFile('drm', 'This audiobook is encrypted with DRM. Ask the supplier for a DRM-free copy.');
      }
      const header = await boxes.content(track, 'tkhd');
      if (header && (format === 'text' || format === 'tx3g')) tracks.set(afterDates(header), track);
      chapterTrackId ??= (await boxes.content(track, 'tref/chap'))?.readUInt32BE(0);
    }
    const chapterTrack = tracks.get(chapterTrackId ?? 0);
    if (chapterTrack) return await textTrackMarks(boxes, chapterTrack);
    const nero = await boxes.content(movie, 'udta/chpl');
    return nero ? neroMarks(nero) : [];
  } finally {
    await file.close();
  }
}
