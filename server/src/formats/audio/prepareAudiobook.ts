import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { dirname, parse } from 'node:path';
import { AUDIOBOOK_VERSION, type AudiobookManifest, type AudioChapter } from '@library/domain/audiobook';
import { MANIFEST_FILE } from '@library/domain/book';
import { selectCover } from 'music-metadata';
import { oneLine, type MediaDetails, type Prepared } from '../prepared';
import type { ZipReader } from '../zip/readZip';
import { badFile, MB, tooLarge } from '../zip/refusals';
import { textItem, writeZip } from '../zip/writeZip';
import { MAX_CHAPTERS } from './mp4';
import { readTrack, unpackTracks, type Track } from './tracks';

/** Sound hardly compresses, so a zip that unpacks to far more than its own size is not an audiobook. */
const MAX_EXPANSION = 10;
const EXPANSION_ALLOWANCE = 100 * MB;
const MAX_COVER_BYTES = 25 * MB;
/** A mark this near to the one before it, or to an end of the track, starts no chapter of its own. */
const SHORTEST_CHAPTER_SECONDS = 0.5;
const READ_BYTES = MB;

const line = (text: string | undefined): string => oneLine(text ?? '');
const stem = (name: string): string => line(parse(name).name.replaceAll('_', ' '));
const inMilliseconds = (seconds: number): number => Math.round(seconds * 1000) / 1000;

function chaptersOf(track: Track, index: number, trackStart: number, ownTitle: string): AudioChapter[] {
  const marks = [{ title: ownTitle, start: 0 }];
  for (const { title, start } of track.marks.slice(0, MAX_CHAPTERS).sort((one, other) => one.start - other.start)) {
    const last = marks.at(-1)!;
    if (!(start < track.duration - SHORTEST_CHAPTER_SECONDS)) continue;
    if (start - last.start < SHORTEST_CHAPTER_SECONDS) last.title = line(title);
    else marks.push({ title: line(title), start });
  }
  return marks.map(({ title, start }, at) => ({
    title,
    track: index,
    start: inMilliseconds(trackStart + start),
    duration: inMilliseconds((marks[at + 1]?.start ?? track.duration) - start),
  }));
}

function detailsOf(tracks: Track[], name: string): MediaDetails {
  const { tags } = tracks[0]!;
  const author = line(tags.albumartist) || line(tags.artist);
  const narrator = line(tags.composer?.[0]);
  const description = tags.longDescription ?? tags.description?.[0] ?? tags.comment?.[0]?.text ?? '';
  return {
    title: (tracks.length === 1 && line(tags.title)) || line(tags.album) || stem(name),
    subtitle: '',
    author,
    contributors: narrator && narrator !== author ? [narrator] : [],
    publisher: line(tags.publisher?.[0] ?? tags.label?.[0]),
    year: tags.year && tags.year >= 1000 && tags.year <= 9999 ? tags.year : null,
    isbn: null,
    language: line(tags.language),
    series: '',
    subjects: (tags.genre ?? []).map(line).filter((genre) => !/^(audio ?books?|speech|spoken.*|)$/i.test(genre)),
    description: description.split('\n').map(line).filter(Boolean).join('\n\n'),
  };
}

async function pack(
  tracks: Track[],
  name: string,
  zipPath: string,
  looseCover?: Uint8Array,
): Promise<Prepared<AudiobookManifest>> {
  const details = detailsOf(tracks, name);
  const cover = tracks.map(({ tags }) => selectCover(tags.picture)?.data).find(Boolean) ?? looseCover;
  const titlesDiffer = new Set(tracks.map(({ tags }) => tags.title)).size === tracks.length;
  const manifest: AudiobookManifest = {
    kind: 'audiobook',
    version: AUDIOBOOK_VERSION,
    title: details.title,
    author: details.author,
    narrator: line(tracks[0]!.tags.composer?.[0]),
    duration: 0,
    tracks: [],
    chapters: [],
    // A JPEG starts with 0xff, a PNG with 0x89.
    cover: { 0xff: 'cover.jpg', 0x89: 'cover.png' }[cover?.[0] ?? 0],
  };
  for (const [index, track] of tracks.entries()) {
    const { mimeType, tags } = track;
    const [start, duration] = [manifest.duration, inMilliseconds(track.duration)];
    const file = `track-${index + 1}.${mimeType === 'audio/mp4' ? 'm4a' : 'mp3'}`;
    manifest.tracks.push({ file, mimeType, start, duration });
    manifest.chapters.push(...chaptersOf(track, index, start, (titlesDiffer && line(tags.title)) || stem(track.name)));
    manifest.duration = inMilliseconds(start + duration);
  }
  manifest.chapters.forEach((chapter, index) => (chapter.title ||= `Chapter ${index + 1}`));

  const written = await writeZip(zipPath, [
    textItem(MANIFEST_FILE, JSON.stringify(manifest)),
    ...(manifest.cover ? [{ name: manifest.cover, content: () => [Buffer.from(cover!)], compress: false }] : []),
    ...manifest.tracks.map(({ file }, index) => ({
      name: file,
      content: () => createReadStream(tracks[index]!.path, { highWaterMark: READ_BYTES }),
      compress: false,
    })),
  ]);
  return { ...written, manifest, details, cover, warnings: [] };
}

/** Writes the prepared audiobook that `@library/domain/audiobook` describes, from one M4B or MP3 called `name`. */
export async function prepareAudioFile(
  path: string,
  name: string,
  zipPath: string,
): Promise<Prepared<AudiobookManifest>> {
  return pack([await readTrack(path, name)], name, zipPath);
}

/** The same from the zip of tracks at `path`. They are unpacked beside `zipPath`. */
export async function prepareAudioZip(
  zip: ZipReader,
  path: string,
  name: string,
  zipPath: string,
): Promise<Prepared<AudiobookManifest>> {
  const unpacked = zip.names.reduce((sum, one) => sum + zip.sizeOf(one), 0);
  if (unpacked > EXPANSION_ALLOWANCE + MAX_EXPANSION * (await stat(path)).size) {
    throw tooLarge(`The zip is too large: it unpacks to more than ${MAX_EXPANSION} times its size.`);
  }
  const tracks = await unpackTracks(zip, dirname(zipPath));
  if (!tracks.length) throw badFile('unsupported_file', 'The zip is not an EPUB, and holds no MP3, M4A or M4B tracks.');
  const pictures = zip.names.filter((one) => /\.(jpe?g|png)$/i.test(one) && zip.sizeOf(one) <= MAX_COVER_BYTES);
  const picture = pictures.find((one) => /cover|folder|front/i.test(one)) ?? pictures[0];
  const prepared = await pack(tracks, name, zipPath, picture ? zip.read(picture) : undefined);
  const others = zip.names.filter((one) => /\.(aac|flac|og[ag]|opus|wav|wma)$/i.test(one));
  return { ...prepared, warnings: others.map((one) => `"${one}" is not MP3, M4A or M4B, and was left out.`) };
}
