import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { byName } from '@library/domain/distance';
import { localDate } from '@library/domain/hours/zone';
import { readLibraries } from '../../repositories/libraries';
import { readRevision } from '../../repositories/libraryDirectory';
import type { Region } from '../region';
import { describeRegion } from '../regionInfo';
import { readSurroundings } from './reading';
import { listEntryOf } from './views';

/** The list of libraries as JSON, ready to send. The tag follows from the content, so every process gives the same. */
export interface Directory {
  json: Buffer;
  gzipped: Buffer;
  etag: string;
  /** The date that it was made for in each time zone that a library is in. */
  dates: [timeZone: string, date: string][];
}

async function buildDirectory(region: Region): Promise<Directory> {
  const around = await readSurroundings(region);
  const items = (await readLibraries(region.db)).map((library) => listEntryOf(library, around)).sort(byName);
  const json = Buffer.from(JSON.stringify({ items }));
  const zones = new Set(items.map(({ timeZone }) => timeZone));
  return {
    json,
    gzipped: await promisify(gzip)(json, { level: 9 }),
    etag: `W/"${createHash('sha256').update(json).digest('base64url').slice(0, 22)}"`,
    dates: [...zones].map((zone) => [zone, localDate(around.now, zone)]),
  };
}

/** Gives the current list. It is built again after any process changes a library, and when a library's day ends. */
export function keepDirectory(region: Region): () => Promise<Directory> {
  let kept: { key: string; directory: Promise<Directory> } | undefined;

  function rebuild(key: string): Promise<Directory> {
    const directory = buildDirectory(region);
    kept = { key, directory };
    directory.catch(() => (kept = undefined));
    return directory;
  }

  return async function current(): Promise<Directory> {
    const [revision, { timeZone }] = await Promise.all([readRevision(region.db), describeRegion(region)]);
    const key = `${revision} ${timeZone}`;
    const candidate = kept;
    if (candidate?.key !== key) return rebuild(key);
    const directory = await candidate.directory;
    const now = region.now().getTime();
    if (directory.dates.every(([zone, date]) => localDate(now, zone) === date)) return directory;
    return kept === candidate ? rebuild(key) : current();
  };
}
