import { describe, expect, it } from 'vitest';
import { exportCatalogue } from '../../src/services/catalogue/exporting';
import { editTitle, saveTitle } from '../../src/services/catalogue/titles';
import { catalogueRegion, collect, csv } from './support';

const at = catalogueRegion();

it('reads a row as a spreadsheet leaves it', async () => {
  const report = await at.load(
    csv(
      'isbn,isbn13,authors,original_publication_year,title,language_code',
      '740748475,9.78074074848e+12,"J.K. Roe, Mary Doe",2008.0,"The Shore (Tides, #2)",en-US',
      ',9.79117E+12,"Roe, Jo",soon,Dunes,',
    ),
  );
  expect(report.warnings.map(({ at }) => at)).toEqual([3, 3]);
  expect(await at.titles()).toMatchObject([
    {
      title: 'The Shore',
      series: 'Tides, #2',
      author: 'J.K. Roe',
      contributors: ['Mary Doe'],
      year: 2008,
      isbn: '9780740748479',
      language: 'en',
    },
    { title: 'Dunes', author: 'Jo Roe', year: null, isbn: null },
  ]);
});

it('rejects bad rows by line, and a bad file before writing anything', async () => {
  const report = await at.load(
    csv('title,library,copies', ',CEN,1', 'A,CEN,many', 'B,CEN,-1', 'C,CEN,5000', 'Total,,7', 'D,CEN,２.0'),
  );
  expect(report).toMatchObject({ read: 6, created: 1, rejected: [2, 3, 4, 5, 6].map((line) => ({ at: line })) });
  const lateByte = Buffer.from(
    csv('title', ...Array.from({ length: 9000 }, (_, n) => `Title ${n}`), 'Caf\xe9'),
    'latin1',
  );
  await expect(at.load(lateByte)).rejects.toThrow('--encoding');
  await expect(at.load(csv('author,year', 'Roe,1999'))).rejects.toThrow('"title" column');
  expect(await at.load(csv('title', 'E'), { dryRun: true })).toMatchObject({ created: 1 });
  expect(await at.titles()).toHaveLength(1);
});

it('reads a day only when it has one meaning', async () => {
  const days = ['2020-03-31', '31/03/2020', '3/31/2020 9:00', '43921', '"March 31, 2020"', '03/04/2020'];
  const report = await at.load(csv('title,added', ...days.map((day, n) => `T${n},${day}`)));
  expect(report.warnings).toMatchObject([{ at: 7 }]);
  expect((await at.titles()).slice(0, 5).map(({ addedAt }) => addedAt)).toEqual(
    Array(5).fill(new Date('2020-03-31T12:00Z')),
  );
});

it('adds up the rows of a title wherever they are, and doubles nothing when repeated', async () => {
  const between = Array.from({ length: 120 }, (_, n) => `Filler ${n},,,,,`);
  const file = (copies: number, loans: number) =>
    csv(
      'title,author,isbn,library,copies,loans',
      `Dunes,Jo Roe,0740748475,CEN,${copies},5`,
      ...between,
      'dunes,"Roe, Jo",,Harbour,,',
      `Dunes,Jo Roe,,central library,1,${loans}`,
    );
  expect(await at.load(file(2, 4))).toMatchObject({ read: 123, created: 121, updated: 2 });
  const [first] = await at.copies();
  await at.region.db.updateTable('copies').set({ state: 'on_loan' }).where('id', '=', first!.id).execute();
  const before = [await at.titles(), await at.copies()] as const;
  expect(before[0][0]).toMatchObject({ title: 'Dunes', importedLoans: 9 });
  expect(before[1].map(({ libraryId }) => libraryId)).toEqual([at.central, at.central, at.harbour, at.central]);

  expect(await at.load(file(2, 4))).toMatchObject({ unchanged: 123 });
  expect([await at.titles(), await at.copies()]).toEqual(before);
  expect(await at.load(file(2, 6))).toMatchObject({ updated: 1, unchanged: 122 });
  await at.load(file(3, 6));
  await at.load(file(1, 6));
  expect(await at.copies()).toHaveLength(5);
});

it('keeps what staff changed, and still knows the title', async () => {
  const file = (description: string) => csv('title,author,publisher,description', `Dunse,Jo Roe,Tern,${description}`);
  await at.load(file('Old'));
  await editTitle(at.region, (await at.titles())[0]!.id, { title: 'Dunes', publisher: 'Tern Books' });
  expect(await at.load(file('New'))).toMatchObject({ created: 0, updated: 1 });
  expect(await at.titles()).toMatchObject([{ title: 'Dunes', publisher: 'Tern Books', description: 'New' }]);
});

it('generates barcodes past those that a file brings', async () => {
  await at.load(csv('title,library,barcode', 'A,CEN,PL0000900001', 'B,CEN,'));
  expect((await at.copies()).map(({ barcode }) => barcode)).toEqual(['PL0000900001', 'PL0000900002']);
});

it('exports a file that imports back unchanged', async () => {
  await at.load(
    csv(
      'title;author;isbn;format;library;call number;copies;subjects',
      '=Dunes;Jo Roe & Al Doe;0740748475;;CEN;004;2;Sand|Wind',
      '=Dunes;Jo Roe & Al Doe;0740748475;;HAR;F ROE;1;',
      'Tides;;;DVD;HAR;;1;',
      'Tides;Jo Roe;;e-audiobook;;;;',
    ),
  );
  const exported = (await collect(exportCatalogue(at.region))).join('');
  expect(exported).toContain(`"'=Dunes"`);
  expect(await at.load(exported)).toMatchObject({ read: 4, unchanged: 4, warnings: [] });
});

describe.each([
  [
    'imported',
    (rows: string[]) =>
      at.load(
        csv(
          'title|author|subtitle|volume|language|format|publisher',
          ...rows.map((row, n) => `${row}${'|'.repeat(7 - row.split('|').length)}P${n}`),
        ),
      ),
  ],
  [
    'saved one by one',
    async (rows: string[]) => {
      for (const [title = '', author, subtitle, volume, language, format] of rows.map((row) => row.split('|'))) {
        await saveTitle(at.region, {
          title,
          author,
          subtitle,
          volume,
          language,
          format: (format || 'print') as 'print',
        });
      }
    },
  ],
])('works of titles %s', (_, add) => {
  it.each([
    [
      'three formats, the author written two ways',
      ['Emma|Austen, Jane, 1775-1817|a novel||eng', 'EMMA|Jane Austen|||en-GB|ebook', 'Emma|Jane Austen||||audiobook'],
      [0, 0, 0],
    ],
    [
      'a subtitle inside the title',
      [
        'Moby-Dick; or, The Whale|Herman Melville',
        'Moby Dick|Herman Melville|or, the whale',
        'Moby-Dick|Melville, Herman',
      ],
      [0, 0, 0],
    ],
    ['volumes', ['Tides|Jo Roe||14', 'Tides|Jo Roe||15', 'Tides, Vol. 14|Jo Roe', 'Tides|Jo Roe'], [0, 1, 0, 3]],
    ['subtitles, and a blank that fits both', ['Sea|Jo Roe|north', 'Sea|Jo Roe|south', 'Sea|Jo Roe'], [0, 1, 2]],
    ['a blank that must not bridge two subtitles', ['Sea|Jo Roe', 'Sea|Jo Roe|north', 'Sea|Jo Roe|south'], [0, 0, 2]],
    [
      'a spin-off with volumes of its own',
      ['Tides, Vol. 1|Jo Roe', 'Tides: No Regrets, Volume 01|Jo Roe', 'Tides: Volume 1|Jo Roe'],
      [0, 1, 0],
    ],
    ['a part named in words', ['Sea|Jo Roe', 'Sea: First Part|Jo Roe'], [0, 1]],
    ['an adaptation', ['Sea|Jo Roe', 'Sea: The Graphic Novel|Jo Roe'], [0, 1]],
    ['languages', ['Emma|Jane Austen|||en', 'Emma|Jane Austen|||fr'], [0, 1]],
    ['other authors and none', ['Poems|Jo Roe', 'Poems|Al Doe', 'Poems', 'Poems'], [0, 1, 2, 3]],
  ])('%s', async (_, rows, works) => {
    await add(rows);
    expect(await at.works()).toEqual(works);
  });
});

it.each([
  ['Jo Roe, Al Doe', 'Slash, Anthony Bozza', 'Slash'],
  ['Jo Roe, Al Doe', 'Austen, Jane', 'Jane Austen'],
  ['Roe, Jo', 'Doyle, Arthur Conan', 'Arthur Conan Doyle'],
  ['Roe, Jo', 'Vargas Llosa, Jorge Mario', 'Jorge Mario Vargas Llosa'],
])('among authors like "%s", reads "%s" as %s', async (usual, typed, author) => {
  const others = Array.from({ length: 9 }, (_, number) => `Book ${number},"${usual}"`);
  await at.load(csv('title,author', `Memoirs,"${typed}"`, ...others));
  expect((await at.titles())[0]).toMatchObject({ title: 'Memoirs', author });
});

it('joins an author written in two columns', async () => {
  await at.load(
    csv('Title,Author last name,Author first name,Holding library', 'Emma,Austen,Jane,CEN', 'Odyssey,Homer,,'),
  );
  expect(await at.titles()).toMatchObject([{ author: 'Jane Austen' }, { author: 'Homer' }]);
  expect(await at.copies()).toMatchObject([{ libraryId: at.central }]);
});

it('rejects a row that an unquoted comma has shifted, even when only an empty cell spills over', async () => {
  const report = await at.load(
    csv('title,author,publisher', 'Emma,Austen, Jane,', 'Sea,Jo Roe,', 'Sun,Jo Roe,Pan', 'Sky,Jo Roe,Pan,'),
  );
  expect(report).toMatchObject({ created: 3, rejected: [{ at: 2, reason: expect.stringContaining('quotes') }] });
});
