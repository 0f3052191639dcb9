import { createWriteStream } from 'node:fs';
import { join, posix } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '@library/domain/errors';
import { parseFile, type ICommonTagsResult } from 'music-metadata';
import { kindOfFile } from '../fileKind';
import type { ZipReader } from '../zip/readZip';
import { badFile } from '../zip/refusals';
import { readMp4Chapters, type ChapterMark } from './mp4';

export interface Track {
  path: string;
  /** As its maker named it. */
  name: string;
  mimeType: 'audio/mpeg' | 'audio/mp4';
  duration: number;
  marks: ChapterMark[];
  tags: ICommonTagsResult;
}

const TRACK_NAME = /\.(mp3|m4[ab]|mp4)$/i;
const PLAYABLE = /AAC|Layer 3/i;
const byName = new Intl.Collator('en', { numeric: true }).compare;

export async function readTrack(path: string, name: string): Promise<Track> {
  try {
    const isMp4 = (await kindOfFile(path)) === 'mp4';
    const mimeType = isMp4 ? 'audio/mp4' : 'audio/mpeg';
    const mp4Marks = isMp4 ? await readMp4Chapters(path) : undefined;
    const { format, common } = await parseFile(path, { duration: true });
    if (!format.duration || !Number.isFinite(format.duration)) throw new Error('no sound');
    if (!PLAYABLE.test(format.codec ?? '')) {
      throw badFile('unsupported_file', `Its sound is ${format.codec}, which not every phone plays. Use AAC or MP3.`);
    }
    return { path, name, mimeType, duration: format.duration, marks: mp4Marks ?? format.chapters ?? [], tags: common };
  } catch (error) {
    if (error instanceof Refusal) throw new Refusal(error.kind, error.code, `"${name}": ${error.message}`);
    if (error instanceof Error && 'syscall' in error) throw error;
    throw badFile('broken_file', `"${name}" is damaged, or holds no audio.`);
  }
}

/** A zip's tracks, unpacked into `folder`: by their disc and track numbers where all have their own, else by name. */
export async function unpackTracks(zip: ZipReader, folder: string): Promise<Track[]> {
  const tracks: Track[] = [];
  for (const name of zip.names.filter((one) => TRACK_NAME.test(one)).sort(byName)) {
    const path = join(folder, `track-${tracks.length}`);
    await pipeline(zip.stream(name), createWriteStream(path));
    tracks.push(await readTrack(path, posix.basename(name)));
  }
  const number = ({ tags }: Track): number => (tags.track.no ? (tags.disk.no ?? 1) * 100_000 + tags.track.no : 0);
  const numbers = new Set(tracks.map(number));
  return numbers.size === tracks.length && !numbers.has(0) ? tracks.sort((a, b) => number(a) - number(b)) : tracks;
}
