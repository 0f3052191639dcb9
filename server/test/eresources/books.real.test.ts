import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { expectSoundBook, prepared, readBody, unzip } from '../support/preparedZip';
import { samplePath } from '../support/samples';
import { decodeHTML } from 'entities';

const open = (name: string) => prepared(samplePath(`epub/${name}`));

/** The source's letters and digits, found without any of the preparation's code. */
function lettersOfSource(markup: string): string {
  const shown = markup.replace(
    /<!--.*?-->|<(head|script|style|metadata)\b[^>]*(?<!\/)>.*?<\/\1>|<!DOCTYPE[^>[]*\[.*?\]>/gs,
    '',
  );
  return letters(decodeHTML(shown.replace(/<[^>]*>/g, '')));
}
const letters = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');

test.each(readdirSync(samplePath('epub')).filter((name) => name.endsWith('.epub')))(
  '%s keeps all its text once and in order, and every target',
  async (name) => {
    const [book, source] = [await open(name), await unzip(samplePath(`epub/${name}`))];
    const texts = expectSoundBook(book);
    const { parts, notes } = book.manifest;
    const moved = notes.filter(({ target }) => !target).map(({ file }) => letters(readBody(book.text(file)).text));
    for (const href of new Set(parts.map((part) => part.href))) {
      const expected = moved.reduce(
        (text, note) => text.replace(note, ''),
        lettersOfSource(source.get(href)!.toString()),
      );
      expect(letters(texts.filter((_, at) => parts[at]!.href === href).join('')), href).toBe(expected);
    }
    expect([...book.files.keys()].filter((file) => file.endsWith('.xhtml') && /<script/.test(book.text(file)))).toEqual(
      [],
    );
  },
);

test('obfuscated fonts become fonts again', async () => {
  const { files } = await open('wasteland-woff-obf.epub');
  const fonts = [...files].filter(([name]) => name.endsWith('.woff'));
  expect(fonts.map(([, bytes]) => bytes.toString('latin1', 0, 4))).toEqual(['wOFF', 'wOFF', 'wOFF']);
});

test('pages given as CFIs land where their assertions say', async () => {
  const book = await open('georgia-cfi.epub');
  const texts = expectSoundBook(book);
  const { part, offset } = book.manifest.pageList.find(({ label }) => label === '752')!;
  expect(texts[part]!.slice(offset - 5, offset + 4)).toBe('Bryan and');
});

test('the longest chapter of Ulysses is cut small', async () => {
  const { manifest, files } = await open('ulysses.epub');
  const sizes = manifest.parts
    .filter(({ href }) => href.endsWith('chapter-15.xhtml'))
    .map(({ file }) => files.get(file)!.length);
  expect(sizes.length).toBeGreaterThan(8);
  expect(Math.max(...sizes)).toBeLessThan(64 * 1024);
});
