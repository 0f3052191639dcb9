import { searchResultSchema } from '@library/domain/schemas/search';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { buildApp } from '../../src/app';
import { addTitle } from '../support/factories';
import { openTestRegion } from '../support/region';
import { get, titlesOf } from './support';

const region = await openTestRegion();
const patched = await region.app();

const book = (title, author = '', loans = 0, more = {}) =>
  addTitle(region, { title, author, importedLoans: loans, importedLoansAt: region.now(), ...more });

await book("She's Not There", 'Jennifer Finney Boylan', 9);
await book('Winnie-the-Pooh', 'Milne, A. A.');
await book('Now We Are Six', 'A.A. Milne', 20);
await book('A Life at Sea', 'Aaron Milne');
await book('Économie politique', 'Jean-Baptiste Say');
await book('Smørrebrød i Łódź', 'Þóra Straße');
await book("L'Étranger", 'Albert Camus');
await book('Un étranger dans la ville', 'Anne Roux', 30);
await book('Storia dell’arte', 'Giulio Argan');
await book('It', 'Stephen King');
await book('It Ends with Us', 'Colleen Hoover', 90);
await book('We', 'Yevgeny Zamyatin');
await book('There There', 'Tommy Orange');
await book('The C Programming Language', 'Brian Kernighan', 1);
await book('C# in Depth', 'Jon Skeet', 5);
await book('Effective C++', 'Scott Meyers', 7);
await book('The Complete Calvin and Hobbes', 'Bill Watterson', 3, {
  isbn: '9780740748479',
  otherIsbns: ['9780306406157'],
});
await book('불편한 편의점', '김호연');
await book('Voĭna i mir', 'Tolstoĭ, Lev', 0, { originalTitle: 'Война и мир', originalAuthor: 'Толстой, Лев' });
await book('Noruwei no mori', 'Murakami, Haruki', 0, { originalTitle: 'ノルウェイの森', originalAuthor: '村上春樹' });
await book('One Piece', 'Eiichiro Oda', 0, { volume: '14' });
await book('One Piece', 'Eiichiro Oda', 8, { volume: '15' });
await book('Rome', 'Mary Stone', 0, { subtitle: 'the republic' });
await book('Rome', 'Mary Stone', 4, { subtitle: 'the empire' });
await book('Jane Austen', 'Claire Tomalin', 80, { subjects: ['Austen, Jane'] });
await book('Emma', 'Austen, Jane', 2, { publisher: 'Penguin', series: 'Clothbound Classics', subjects: ['Courtship'] });
await book('Pride & Prejudice', 'Jane Austen', 6);
await book('Emma and the Austen Affair', 'Pat Lee', 50);
await book('The Hunger Games', 'Suzanne Collins', 10);
await book('Games of Hunger', 'Ray Dunn', 70);
await book('Moonlight Sonata', 'Ida Bell');
await book('?', 'Quentin Mark');
await book('Withdrawn Almanac', '', 0, { withdrawn: true });
// More popular matches than are ever scored.
await region.db
  .insertInto('titles')
  .values(
    Array.from({ length: 250 }, (_, n) => ({
      title: `Italian Weather Therein ${n}`,
      format: 'print' as const,
      importedLoans: 100,
      importedLoansAt: region.now(),
    })),
  )
  .execute();

const built = await buildApp(region);
afterAll(() => built.close().then(region.close));

describe.each([
  ['an index built from the catalogue', built],
  ['an index that followed its edits', patched],
])('%s', (_name, app) => {
  const search = (q) => get(app, '/search', { q });

  test.each([
    [['shes not there', 'she’s not there', "SHE'S NOT THERE"], ["She's Not There"]],
    [
      ['A.A. Milne', 'aa milne', 'milne a a', 'Milne, A. A.'],
      ['Now We Are Six', 'Winnie-the-Pooh'],
    ],
    [['economie', 'économie', 'e\u0301conomie', 'ＥＣＯＮＯＭＩＥ'], ['Économie politique']],
    [['smorrebrod lodz', 'thora strasse'], ['Smørrebrød i Łódź']],
    [['etranger'], ["L'Étranger", 'Un étranger dans la ville']],
    [['arte', "dell'arte"], ['Storia dell’arte']],
    [['c#', 'C# depth'], ['C# in Depth']],
    [['c++'], ['Effective C++']],
    [['9780740748479', '0-7407-4847-5', 'ISBN 978 0 7407 4847 9', '0306406152'], ['The Complete Calvin and Hobbes']],
    [['불편한편의점', '편의점', '불편한 편ㅇ', '불편한 편으', '불편한 편읮', '불펺', '호연'], ['불편한 편의점']],
    [['voina i mir', 'война и мир', 'толстой'], ['Voĭna i mir']],
    [['noruwei', 'ノルウェイ', '森', '村上 春樹', 'ﾉﾙｳｪｲの森'], ['Noruwei no mori']],
    [['pride and prejudice', 'pride & prej', 'pride and prejudice by jane austen'], ['Pride & Prejudice']],
    [['penguin', 'clothbound', 'courtship'], ['Emma']],
    [['winniethepooh', 'winnie the pooh'], ['Winnie-the-Pooh']],
    [['"hunger games"', '“hunger games” collins'], ['The Hunger Games']],
    [['?'], ['?']],
    [['"games hunger"', '"collins the"', '편안', 'zzqx', 'almanac', '9780000000002'], []],
    [['*', '&', '%', '""', '"', '\\', '()', '.*', '*:*', '-', '\u0000', '\u0301', '🙂', "'; drop table titles --"], []],
  ])('%j finds %j', async (queries, titles) => {
    for (const q of queries) {
      const answer = await search(q);
      expect([q, titlesOf(answer), answer.correctedQuery]).toEqual([q, titles, undefined]);
    }
  });

  test.each([
    ['It', 'It'],
    ['we', 'We'],
    ['There There', 'There There'],
    ['c', 'The C Programming Language'],
    ['hunger games', 'The Hunger Games'],
    ['hunger ga', 'The Hunger Games'],
    ['emma austen', 'Emma'],
    ['austen emma', 'Emma'],
    ['+emma -austen*', 'Emma'],
  ])('%s puts %s first', async (q, title) => {
    expect(titlesOf(await search(q))[0]).toBe(title);
  });

  test("an author's name puts her works before books about her", async () => {
    expect(titlesOf(await search('jane austen'))).toEqual(['Pride & Prejudice', 'Emma', 'Jane Austen']);
  });

  test('volumes, and books that differ in subtitle, are separate results', async () => {
    const shown = async (q, field) => (await search(q)).items.map((item) => item[field]);
    expect(await shown('one piece', 'volume')).toEqual(['15', '14']);
    expect(await shown('one piece 14', 'volume')).toEqual(['14']);
    expect(await shown('rome', 'subtitle')).toEqual(['the empire', 'the republic']);
    expect(await shown('"rome the republic"', 'subtitle')).toEqual(['the republic']);
  });

  test.each([
    ['hungre games', 'hunger games', 'The Hunger Games'],
    ['teh hunger gmaes', 'the hunger games', 'The Hunger Games'],
    ['thehungergames', 'the hunger games', 'The Hunger Games'],
    ['moon light sonata', 'moonlight sonata', 'Moonlight Sonata'],
    ['predjudise', 'prejudice', 'Pride & Prejudice'],
    ['zmayat', 'zamyat', 'We'],
    ['stephen king its', 'stephen king it', 'It'],
    ['not we are six', 'now we are six', 'Now We Are Six'],
  ])('%s is corrected to %s, and the answer says so', async (q, corrected, title) => {
    const answer = await search(q);
    expect([answer.correctedQuery, titlesOf(answer)[0]]).toEqual([corrected, title]);
  });

  test('paging by relevance shows each match once', async () => {
    const pages = await Promise.all(
      Array.from({ length: 14 }, (_, at) => get(app, '/search', { q: 'it', page: at + 1 })),
    );
    const ids = pages.flatMap(({ items }) => items.map(({ workId }) => workId));
    expect([ids.length, new Set(ids).size, pages[0].total]).toEqual([252, 252, 252]);
  });

  test('suggestions complete titles and authors', async () => {
    const suggested = async (q) => (await get(app, '/suggestions', { q })).items;
    expect(await suggested('hunger ga')).toContainEqual({ kind: 'title', text: 'The Hunger Games' });
    expect((await suggested('jane aus')).filter(({ kind }) => kind === 'author')).toHaveLength(1);
    expect(await suggested('one pi')).toEqual([{ kind: 'title', text: 'One Piece' }]);
    expect(await suggested('ital')).toHaveLength(8);
    expect(await suggested(' ')).toEqual([]);
  });

  test('any text gets a well-formed answer, and never the whole catalogue', async () => {
    const everything = (await search('')).total;
    const piece = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom(' ', '"', "'", '&', 'by', 'a', 'it', 'the', 'c++', 'ㅇ', '편', '森', 'hungre', '14', '\u200d'),
    );
    const typed = fc.array(piece, { maxLength: 12 }).map((pieces) => pieces.join(''));
    await fc.assert(
      fc.asyncProperty(typed, async (q) => {
        const { total } = searchResultSchema.parse(await search(q));
        expect(total === everything).toBe(q.trim() === '');
        expect((await get(app, '/suggestions', { q })).items.length).toBeLessThanOrEqual(8);
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

test.each([
  `q=${'a'.repeat(301)}`,
  'q=a&q=b',
  'page=0',
  'page=1.5',
  'page=99999999',
  'page=1e30',
  'format=vinyl',
  'library=central',
  'year=199x',
  'available=perhaps',
  'sort=size',
  `library=${Array.from({ length: 201 }, (_, n) => n + 1)}`,
])('refuses %.30s', async (query) => {
  const answer = await built.inject(`/search?${query}`);
  expect([answer.statusCode, answer.json().code]).toEqual([422, 'invalid']);
});

test('blank parameters are as good as absent', async () => {
  const blank = { q: '', library: '', format: '', category: '', year: '', available: '', page: '', sort: '' };
  expect(await get(built, '/search', blank)).toEqual(await get(built, '/search'));
});

test('the API reference describes the parameters', async () => {
  const { parameters } = (await get(built, '/docs/json')).paths['/search'].get;
  expect(parameters.filter(({ required }) => required)).toEqual([]);
  expect(parameters.find(({ name }) => name === 'format').schema.items.enum).toContain('ebook');
});
