import { readFileSync } from 'node:fs';
import type { AudiobookManifest } from '@library/domain/audiobook';
import { expect, test } from 'vitest';
import { makeMp3 } from '../support/makeAudio';
import { zipOf } from '../support/makeEpub';
import { prepared } from '../support/preparedZip';

/** Six seconds of silence from ffmpeg, with its index last, a cover, and both kinds of chapter list. */
const M4B = readFileSync(new URL('../fixtures/three-chapters.m4b', import.meta.url));
const edited = (from: string, to: string) => Buffer.from(M4B.toString('latin1').replace(from, to), 'latin1');

const open = (file: Buffer, name?: string) => prepared<AudiobookManifest>(file, name);
const outline = ({ chapters }: AudiobookManifest) =>
  chapters.map(({ title, track, start }) => [title, track, Math.round(start)]);

test.each([
  ['QuickTime', edited('chpl', 'free')],
  ['Nero', edited('tref', 'free')],
])('an M4B with %s chapters', async (_kind, file) => {
  const { manifest, files, details } = await open(file);
  expect(outline(manifest)).toEqual([
    ['Ebb', 0, 0],
    ['Étale', 0, 2],
    ['Flood', 0, 4],
  ]);
  expect(manifest).toMatchObject({ title: 'Tides', author: 'Ada Marsh', narrator: 'Bo Reed', cover: 'cover.png' });
  expect(manifest.duration).toBeCloseTo(6, 0);
  expect(details.year).toBe(2021);
  expect(files.get('track-1.m4a')).toEqual(file);
});

test('an MP3 with chapters, the first of them late', async () => {
  const { manifest } = await open(
    makeMp3(30, {
      TIT2: 'Tides',
      chapters: [
        ['One', 5],
        ['Two', 20],
        ['Beyond', 99],
      ],
    }),
  );
  expect(outline(manifest)).toEqual([
    ['Tides', 0, 0],
    ['One', 0, 5],
    ['Two', 0, 20],
  ]);
  expect(manifest.chapters.reduce((sum, { duration }) => sum + duration, 0)).toBeCloseTo(30, 1);
});

test('tracks without tags go in the order of their numbered names, and the zip names the book', async () => {
  const files = {
    'CD/Part_10.MP3': makeMp3(3),
    'CD/Part_2.mp3': makeMp3(6),
    '__MACOSX/._a.mp3': 'x',
    'metadata.opf': '',
    'folder.jpg': Buffer.from([0xff, 0xd8]),
  };
  const { manifest } = await open(await zipOf(files), 'Long_Tide.zip');
  expect(outline(manifest)).toEqual([
    ['Part 2', 0, 0],
    ['Part 10', 1, 6],
  ]);
  expect(manifest).toMatchObject({ title: 'Long Tide', cover: 'cover.jpg' });
});

test('track numbers come before names', async () => {
  const track = (TIT2: string, TPOS: string, TRCK: string) => makeMp3(3, { TIT2, TPOS, TRCK, TALB: 'Tides' });
  const zip = await zipOf({
    'a.mp3': track('Last', '2', '1'),
    'b.mp3': track('Middle', '1', '2/2'),
    'c.mp3': track('First', '1', '1/2'),
  });
  const { manifest } = await open(zip);
  expect([manifest.title, ...manifest.chapters.map(({ title }) => title)]).toEqual([
    'Tides',
    'First',
    'Middle',
    'Last',
  ]);
});

test.each([
  ['cut short', M4B.subarray(0, M4B.length - 200), /incomplete/],
  ['encrypted', edited('mp4a', 'drms'), /DRM/],
  ['from Audible', edited('ftypM4A ', 'ftypaax '), /DRM/],
  ['a tag with no sound', makeMp3(0, { TIT2: 'Nothing' }), /holds no audio/],
])('audio that is %s is refused', async (_name, file, reason) => {
  await expect(open(file)).rejects.toThrow(reason);
});
