import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { BookManifest } from '@library/domain/book';
import { SaxesParser } from 'saxes';
import { expect } from 'vitest';
import { prepareMedia } from '../../src/formats/prepareMedia';
import { withZip } from '../../src/formats/zip/readZip';

const UNLIMITED = { files: Infinity, totalBytes: Infinity, fileBytes: Infinity };

export const unzip = (path: string) =>
  withZip(path, UNLIMITED, async (zip) => new Map(zip.names.map((name) => [name, zip.read(name)])));

export async function openPrepared<Manifest = BookManifest>(path: string) {
  const files = await unzip(path);
  const text = (name: string) => files.get(name)!.toString();
  return { files, text, manifest: JSON.parse(text('manifest.json')) as Manifest };
}
export type OpenBook = Awaited<ReturnType<typeof openPrepared<BookManifest>>>;

/** Prepares a file, in this thread, and opens the result. */
export async function prepared<Manifest = BookManifest>(file: Buffer | string, name = 'upload') {
  const folder = await mkdtemp(join(tmpdir(), 'prepared-'));
  try {
    const [path, zipPath] = [typeof file === 'string' ? file : join(folder, 'in'), join(folder, 'out')];
    if (typeof file !== 'string') await writeFile(path, file);
    const { details, warnings, cover } = await prepareMedia({ path, name, zipPath });
    return { details, warnings, cover, ...(await openPrepared<Manifest>(zipPath)) };
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** A document's body as a strict XML parser reads it. That is not the parser that prepared it. */
export function readBody(markup: string) {
  const body = { text: '', ids: new Map<string, number>(), links: [] as string[] };
  const parser = new SaxesParser({ xmlns: true });
  let inside = false;
  parser.on('text', (text) => inside && (body.text += text));
  parser.on('closetag', ({ name }) => name === 'body' && (inside = false));
  parser.on('opentag', ({ name, attributes: { id, href } }) => {
    inside ||= name === 'body';
    if (id && !body.ids.has(id.value)) body.ids.set(id.value, body.text.length);
    if (name === 'a' && href) body.links.push(href.value);
  });
  parser.write(markup).close();
  return body;
}

/** Checks all that the format promises, and returns the text of each part. */
export function expectSoundBook({ files, text, manifest }: OpenBook): string[] {
  const { parts, notes, resources } = manifest;
  const bodies = new Map([...parts, ...notes].map(({ file }) => [file, readBody(text(file))]));
  expect([...files.keys()].sort()).toEqual(['manifest.json', ...bodies.keys(), ...Object.keys(resources)].sort());
  expect([...files.keys()].filter((name) => !/^[a-z]+(-\d+)?\.[a-z\d]+$/.test(name))).toEqual([]);

  const texts = parts.map(({ file }) => bodies.get(file)!.text);
  expect(parts.map(({ chars }) => chars)).toEqual(texts.map(({ length }) => length));
  expect(manifest.chars).toBe(texts.join('').length);
  expect(parts.map(({ charOffset }) => charOffset)).toEqual(
    parts.map(({ href }, at) => (parts[at - 1]?.href === href ? parts[at - 1]!.charOffset + parts[at - 1]!.chars : 0)),
  );

  const flat = (entries: BookManifest['contents']): BookManifest['contents'] =>
    entries.flatMap((entry) => [entry, ...flat(entry.children)]);
  const targets = [...flat(manifest.contents), ...manifest.pageList, ...notes.flatMap(({ target }) => target ?? [])];
  const astray = targets.filter(
    ({ part, offset, anchor }) => offset !== (anchor ? bodies.get(parts[part]!.file)!.ids.get(anchor) : offset),
  );
  expect(astray).toEqual([]);
  expect(manifest.contents).not.toEqual([]);

  const broken = [...bodies.values()]
    .flatMap(({ links }) => links)
    .filter((href) => {
      const [file, id] = href.split('#');
      return (
        !/^(https?|mailto):/.test(href) &&
        !(id ? bodies.get(file!)?.ids.has(decodeURIComponent(id)) : bodies.has(file!))
      );
    });
  expect(broken).toEqual([]);
  for (const [file, type] of Object.entries(resources)) if (type === 'image/svg+xml') readBody(text(file));
  return texts;
}
