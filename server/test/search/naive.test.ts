import { FORMATS } from '@library/domain/formats';
import { searchQuerySchema } from '@library/domain/schemas/search';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { LiveIndex } from '../../src/search/liveIndex';
import { search } from '../../src/search/query/search';
import { addLibrary } from '../support/factories';
import { openTestRegion } from '../support/region';

const region = await openTestRegion();
const { db } = region;
afterAll(() => region.close());

const WORDS = ['sea', 'seal', 'search', 'red', 'reed', 'moon', 'moor', 'war', 'ward', 'ink'];
const CATEGORIES = ['Crime', 'Food, drink', 'Poetry'];
const LANGUAGES = ['en', 'fr'];
const libraries = [await addLibrary(region), await addLibrary(region), await addLibrary(region)].map(({ id }) => id);

const words = (minLength, maxLength) =>
  fc.array(fc.constantFrom(...WORDS), { minLength, maxLength }).map((all) => all.join(' '));
const fields = (works) =>
  fc.record({
    workId: fc.noBias(fc.integer({ min: 1, max: works })).map(String),
    title: words(1, 3),
    author: words(1, 1),
    publisher: words(0, 1),
    year: fc.option(fc.integer({ min: 1985, max: 2004 })),
    category: fc.constantFrom('', ...CATEGORIES),
    language: fc.constantFrom('', ...LANGUAGES),
    importedLoans: fc.nat(6),
    withdrawn: fc.constantFrom(false, false, false, false, true),
  });
const copy = fc.record({
  libraryId: fc.constantFrom(...libraries),
  state: fc.constantFrom('on_shelf', 'on_loan', 'withdrawn'),
});
const stock = fc.record({
  format: fc.constantFrom('print', ...FORMATS),
  copies: fc.array(copy, { maxLength: 3 }),
  licences: fc.option(fc.nat(1)),
});

let seed = 0;
const draw = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: ++seed, numRuns });

async function addTitles(count, works) {
  const stocks = draw(stock, count);
  const since = { importedLoansAt: region.now(), addedAt: new Date(0) };
  const values = draw(fields(works), count).map((title, at) => ({ ...title, ...since, format: stocks[at].format }));
  const ids = await db.insertInto('titles').values(values).returning('id').execute();
  const made = stocks.map((one, at) => ({ ...one, titleId: ids[at].id }));
  const copies = made.flatMap(({ format, copies, titleId }) =>
    format === 'print' ? copies.map((one) => ({ ...one, titleId })) : [],
  );
  const file = { fileKey: '', originalKey: '', fileSize: 1, unpackedSize: 1, fileMd5: '', mimeType: '' };
  const licensed = made.filter(({ format, licences }) => format !== 'print' && licences !== null);
  await db.insertInto('copies').values(copies).execute();
  await db
    .insertInto('eresources')
    .values(licensed.map(({ titleId, licences }) => ({ titleId, licences, ...file })))
    .execute();
}

async function edit(count, works) {
  const anyId = fc.noBias(fc.integer({ min: 1, max: works })).map(String);
  for (const [id, values, change] of draw(fc.tuple(anyId, fields(works), copy), count)) {
    await db
      .updateTable('titles')
      .set(id % 2 ? values : { importedLoans: values.importedLoans })
      .where('id', '=', id)
      .execute();
    await db.updateTable('copies').set(change).where('id', '=', id).execute();
    if (id % 5 === 0)
      await db
        .deleteFrom('copies')
        .where('titleId', '=', String(id / 5))
        .execute();
  }
}

async function readWorks() {
  const titles = await db.selectFrom('titles').selectAll().where('withdrawn', '=', false).orderBy('id').execute();
  const copies = await db.selectFrom('copies').selectAll().where('state', '<>', 'withdrawn').execute();
  const eresources = await db.selectFrom('eresources').selectAll().execute();
  const works = new Map();
  for (const title of titles) {
    const own = (rows) => rows.filter(({ titleId }) => titleId === title.id);
    works.set(title.workId, [
      ...(works.get(title.workId) ?? []),
      { ...title, copies: own(copies), licences: own(eresources)[0]?.licences },
    ]);
  }
  return [...works.values()];
}

function hasText(work, q) {
  const texts = work.flatMap(({ title, author, publisher }) => [title, author, publisher].map((text) => ` ${text} `));
  const wanted = q.startsWith('"')
    ? [` ${q.slice(1, -1)} `]
    : q.split(' ').map((word, at, all) => ` ${word}${at < all.length - 1 ? ' ' : ''}`);
  return wanted.every((part) => texts.some((text) => text.includes(part)));
}

function passes(work, { library, format, available, category, language, year }) {
  const inStock = (title) => {
    if (format.length ? !format.includes(title.format) : library.length && title.format !== 'print') return false;
    if (title.format !== 'print') return !available || title.licences > 0;
    const fits = (one) =>
      (!library.length || library.includes(one.libraryId)) && (!available || one.state === 'on_shelf');
    return (!library.length && !available) || title.copies.some(fits);
  };
  const any = (values, test) => !values.length || work.some((title) => values.some((value) => test(title, value)));
  return (
    work.some(inStock) &&
    any(category, (title, name) => title.category === name) &&
    any(language, (title, code) => title.language === code) &&
    any(year, (title, [from, to]) => title.year >= from && title.year <= to)
  );
}

const isHeld = (work) => work.some(({ copies, licences }) => copies.length || licences !== undefined);
const SORT_KEYS = {
  popularity: (work) => -work.reduce((sum, title) => sum + title.importedLoans, isHeld(work) ? 0.5 : 0),
  newest: (work) => -Math.max(...work.map(({ year }) => year ?? 0)),
  title: ([first]) => first.title,
  author: ([first]) => first.author,
};

const some = (values) => fc.oneof(fc.constant([]), fc.subarray(values, { maxLength: 2 }));
const requests = fc.record({
  q: fc.oneof(
    fc.constant(''),
    words(1, 3),
    words(1, 2).map((text) => text.slice(0, -1)),
    words(2, 2).map((text) => `"${text}"`),
  ),
  library: some(libraries),
  format: some([...FORMATS]),
  category: some(CATEGORIES),
  language: some(LANGUAGES),
  year: some(['1990-1999', '1987-2001', '2003']),
  available: fc.constantFrom('true', '0'),
  sort: fc.constantFrom('relevance', ...Object.keys(SORT_KEYS)),
  page: fc.constantFrom(1, 1, 2, 7),
});

async function expectAgreement(live) {
  const works = await readWorks();
  const property = fc.asyncProperty(requests, async (typed) => {
    const request = searchQuerySchema.parse(typed);
    const answer = await live.read((index) => search(index, request));
    if (answer.correctedQuery) expect(works.filter((work) => hasText(work, request.q))).toEqual([]);
    const matched = works.filter((work) => hasText(work, answer.correctedQuery ?? request.q));
    const passing = (change) => matched.filter((work) => passes(work, { ...request, ...change }));
    const found = passing({});
    const keyOf = SORT_KEYS[request.sort] ?? SORT_KEYS.popularity;
    found.sort((one, other) =>
      keyOf(one) === keyOf(other) ? one[0].workId - other[0].workId : keyOf(one) < keyOf(other) ? -1 : 1,
    );
    const ids = found.map(([first]) => first.workId);
    const page = ids.slice((request.page - 1) * 20, request.page * 20);
    const shown = answer.items.map(({ workId }) => workId);
    expect([answer.total, shown.length]).toEqual([ids.length, page.length]);
    if (request.sort === 'relevance' && request.q) expect(ids).toEqual(expect.arrayContaining(shown));
    else expect(shown).toEqual(page);

    const values = {
      library: libraries,
      format: FORMATS,
      category: CATEGORIES,
      language: LANGUAGES,
      year: ['1980-1989', '1990-1999', '2000-2009'],
    };
    for (const [facet, all] of Object.entries(values)) {
      const counts = all.map((value) => ({
        value,
        count: passing({ [facet]: searchQuerySchema.parse({ [facet]: value })[facet] }).length,
      }));
      expect(new Set(answer.facets[facet])).toEqual(new Set(counts.filter(({ count }) => count)));
    }
    expect(answer.facets.available).toBe(passing({ available: true }).length);
  });
  await fc.assert(property, { seed: ++seed, numRuns: 150 });
}

test('results, order and counts agree with a naive filter: as built, after edits, and across a rebuild', async () => {
  // Enough titles for the worker thread, and for bitmaps of the frequent terms.
  await addTitles(2100, 2500);
  const live = await LiveIndex.open(region);
  await expectAgreement(live);

  await addTitles(200, 2800);
  await edit(150, 2300);
  await expectAgreement(live);
  expect(await live.read((index) => index.overlaySize)).toBeGreaterThan(200);

  await Promise.all([live.rebuild(), edit(40, 2300)]);
  await expectAgreement(live);
  expect(await live.read((index) => index.overlaySize)).toBeLessThan(200);
});
