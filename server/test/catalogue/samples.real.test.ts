import { execFileSync } from 'node:child_process';
import { createReadStream, readFileSync } from 'node:fs';
import { toIsbn13 } from '@library/domain/isbn';
import { foldText } from '@library/domain/text/fold';
import { expect, it } from 'vitest';
import { readCsv } from '../../src/formats/csv/read';
import { exportCatalogue } from '../../src/services/catalogue/exporting';
import { catalogueImporter } from '../../src/services/imports/catalogue';
import { runImport } from '../../src/services/imports/importer';
import { samplePath } from '../support/samples';
import { catalogueRegion, collect } from './support';

const at = catalogueRegion();
const sources = readFileSync(samplePath('SOURCES.tsv'), 'utf8')
  .split('\n')
  .map((line) => line.split('\t'));
const marcFiles = sources
  .filter(([file]) => file!.startsWith('marc/'))
  .map((cells) => [cells[0]!, Number(cells[sources[0]!.indexOf('records')])] as const);

/** Each record's first 245 $a, and its $p, as yaz-marcdump reads them. */
function titlesByYaz(file: string): string[] {
  const input = file.endsWith('.xml')
    ? ['-i', 'marcxml']
    : file.includes('.marc8.')
      ? ['-f', 'MARC-8', '-t', 'UTF-8']
      : [];
  const lines = execFileSync('yaz-marcdump', [...input, samplePath(file)], { encoding: 'utf8', maxBuffer: 2 ** 26 });
  return lines
    .split('\n\n')
    .filter(Boolean)
    .map((record) => {
      const subfields = /^245 .*/m.exec(record)![0].split(/ \$(?=\w )/);
      return [subfields.find((part) => part[0] === 'a')!, ...subfields.filter((part) => part[0] === 'p')]
        .map((part) => part.slice(2))
        .join(' ');
    });
}

it.each(marcFiles)('imports all of %s, with the titles that yaz-marcdump finds', async (file, records) => {
  const load = () => runImport(at.region, catalogueImporter, samplePath(file));
  expect(await load()).toMatchObject({ read: records, rejected: [] });
  const letters = (title: string) =>
    title
      .normalize()
      .replace(/[^\p{L}\p{N}\p{M}]|[\u0360\u0361\ufe20-\ufe23]/gu, '')
      .toLowerCase()
      .normalize();
  const stored = (await at.titles()).map(({ title }) => letters(title));
  expect(new Set(stored)).toEqual(new Set(titlesByYaz(file).map(letters)));
  expect(await load()).toMatchObject({ unchanged: records });
  expect(await at.load((await collect(exportCatalogue(at.region))).join(''))).toMatchObject({
    created: 0,
    rejected: [],
  });
});

it.each([
  ['marc/koha-952-a.mrc', { CPL: 'CEN' }, /^952 .*\$a CPL /gm, []],
  ['marc/evergreen-852-a.xml', { 'LPLS-WIL': 'CEN' }, /^852 .*\$b LPLS-WIL /gm, ['-i', 'marcxml']],
  ['marc/french-100.marc8.mrc', { DESMARAIS: 'CEN' }, /^949 .*\$m DESMARAIS/gm, []],
])('makes a copy of each item of a mapped branch in %s', async (file, branches, item, input) => {
  await runImport(at.region, catalogueImporter, samplePath(file), { branches });
  const dump = execFileSync('yaz-marcdump', [...input, samplePath(file)], { encoding: 'latin1', maxBuffer: 2 ** 26 });
  expect(await at.copies()).toHaveLength(dump.match(item)!.length);
});

it('imports goodbooks-10k with its series, authors and ISBNs mended', async () => {
  const path = samplePath('books/goodbooks-10k.csv');
  expect(await runImport(at.region, catalogueImporter, path)).toMatchObject({
    read: 10_000,
    created: 10_000,
    rejected: [],
  });
  const titles = await at.titles();
  expect(titles[0]).toMatchObject({
    title: 'The Hunger Games',
    series: 'The Hunger Games, #1',
    year: 2008,
    isbn: '9780439023481',
  });
  expect(titles[1]).toMatchObject({ author: 'J.K. Rowling', contributors: ['Mary GrandPré'] });
  const rows = await collect((await readCsv(createReadStream(path), catalogueImporter.columns)).rows);
  const wrong = titles.filter(({ isbn, title }, place) => {
    const { values } = rows[place]!;
    const fits =
      isbn === toIsbn13(values.isbn.padStart(10, '0')) || Math.abs(Number(isbn) - Number(values.isbn13)) <= 5;
    return (isbn && !fits) || !foldText(values.title).startsWith(foldText(title));
  });
  expect(wrong).toEqual([]);
});
