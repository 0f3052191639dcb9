import { importMedia } from '../../src/services/eresources/importMedia';
import type { Region } from '../../src/services/region';
import { id3Tag, type Id3Fields } from '../../../scripts/demoAudio/id3';
import { zipOf } from './makeEpub';

/** One frame of silence: MPEG-1 layer 3, 32 kbit/s, 48 kHz, mono. It lasts 24 ms. */
const FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0x14, 0xc0]), Buffer.alloc(92)]);

/** A silent MP3 that browsers play. */
export function makeMp3(seconds: number, tags: Id3Fields = {}): Buffer {
  return Buffer.concat([id3Tag(tags), ...Array<Buffer>(Math.round(seconds / 0.024)).fill(FRAME)]);
}

/** Imports an audiobook with one track, "Chapter N", for each length in seconds, and returns its title's id. */
export async function addAudiobook(
  region: Region,
  { title = 'The Long Tide', author = 'Ada Marsh', lengths = [60, 60, 60] } = {},
  licences = 1,
): Promise<string> {
  const tracks = lengths.map((seconds, at) => [
    `${at + 1}.mp3`,
    makeMp3(seconds, { TIT2: `Chapter ${at + 1}`, TALB: title, TPE1: author }),
  ]);
  const content = [await zipOf(Object.fromEntries(tracks))];
  return (await importMedia(region, { name: 'audiobook.zip', content }, { licences })).titleId;
}
