import { Refusal } from '@library/domain/errors';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readCsv } from '../../src/formats/csv/read';
import { writeCsv } from '../../src/formats/csv/write';
import { collect, inPieces } from './support';

const COLUMNS = { title: { label: 'title', synonyms: ['book'] }, call: { label: 'call number' } };
const SEEDED = { seed: 2709, numRuns: 200 };

async function read(file: string | Buffer, encoding?: string, pieceSize = 7) {
  return collect((await readCsv(inPieces(Buffer.from(file), pieceSize), COLUMNS, { encoding })).rows);
}
const values = async (...given: Parameters<typeof read>) => (await read(...given)).map((row) => row.values);

describe('reading CSV', () => {
  it.each([
    ['commas', 'title,call number\n"Café, Bar",007\n'],
    ['semicolons and CRLF', 'title;call number\r\nCafé, Bar;007\r\n'],
    ['tabs and bare CR', 'title\tcall number\rCafé, Bar\t007'],
    ['a sep= line after a byte order mark', '\uFEFFsep=^\ntitle^call number\nCafé, Bar^007'],
    ['title rows and empty rows', 'Stock list, 2026\n,\n\nTitle,Call Number\n\n , \n"Café, Bar",007\n,\n'],
    ['other headers in another order', 'Notes;CALL_NUMBER (shelf); Book \nx;007; Cafe\u0301, Bar '],
    ['a repeated header and text kept from a spreadsheet', 'title;call number\ntitle;call number\nCafé, Bar;="007"'],
  ])('reads %s', async (_, file) => {
    expect(await values(file)).toEqual([{ title: 'Café, Bar', call: '007' }]);
  });

  it('asks for --encoding instead of guessing', async () => {
    const western = Buffer.from('title\nCaf\xe9 \x92', 'latin1');
    await expect(read(western)).rejects.toThrow('--encoding');
    await expect(read(Buffer.from('title\nx', 'utf16le'))).rejects.toThrow('--encoding');
    await expect(read(western, 'klingon')).rejects.toThrow('not an encoding');
    expect(await values(western, 'windows-1252')).toMatchObject([{ title: 'Café ’' }]);
  });

  it('gives each row its line, and loses only the line of a stray quote', async () => {
    const rows = await read('title,call number\n"two\nlines",1\n"open,2\nsound,3\na,b,c\n"last",5');
    expect(rows.map(({ line, fault, values }) => [line, fault?.slice(0, 11) ?? values.title])).toEqual([
      [2, 'two\nlines'],
      [4, 'A quotation'],
      [5, 'sound'],
      [6, 'The row has'],
      [7, 'last'],
    ]);
  });

  it('refuses an empty file and an endless row', async () => {
    await expect(read('\n \n')).rejects.toThrow('empty');
    await expect(read(`title\n${'x'.repeat(2 ** 21)}`, undefined, 2 ** 16)).rejects.toThrow('million characters');
  });

  it('reads a long file the same wherever its pieces end', async () => {
    const rows = Array.from({ length: 6000 }, (_, at) => ({ title: `“Book”\n"${at}"`, call: `${at}` }));
    const file = `title,call number\r\n${rows.map(({ title, call }) => `"${title.replaceAll('"', '""')}","${call}"\r\n`).join('')}`;
    for (const size of [61, 4099]) expect(await values(file, undefined, size)).toEqual(rows);
  });

  it('answers any text with rows or a refusal', () => {
    const noise = fc.string({ unit: fc.constantFrom(...'",;\t\r\n é=\0', 'title', 'sep='), maxLength: 60 });
    return fc.assert(
      fc.asyncProperty(noise, async (text) => {
        const rows = await read(text).catch((error) => (expect(error).toBeInstanceOf(Refusal), []));
        const lines = rows.map(({ line }) => line);
        expect(lines).toEqual([...new Set(lines)].sort((a, b) => a - b));
      }),
      SEEDED,
    );
  });
});

describe('writing CSV', () => {
  const write = async (rows: string[][]) => (await collect(writeCsv(['title', 'call number'], [rows]))).join('');

  it('keeps formulas and long numbers as text', async () => {
    expect(
      await write([
        ['=1+1\nx', '9780740748479'],
        ['@home', '12'],
      ]),
    ).toBe(`\uFEFFtitle,call number\r\n"'=1+1\nx","'9780740748479"\r\n"'@home",12\r\n`);
  });

  it('writes what the reader gives back', () => {
    const cell = fc
      .string({ unit: fc.constantFrom(...'a0",;\n=-+@é한'), minLength: 1 })
      .map((text) => text.trim() || 'x');
    return fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(cell, cell)), async (rows) => {
        expect(await values(await write(rows))).toEqual(rows.map(([title, call]) => ({ title, call })));
      }),
      SEEDED,
    );
  });
});
