import { afterAll, expect, test } from 'vitest';
import { addTitle } from '../support/factories';
import { openTestRegion } from '../support/region';
import { get, titlesOf } from './support';

const region = await openTestRegion();
const app = await region.app();
afterAll(() => region.close());

const book = (title, loans, more = {}) =>
  addTitle(region, { title, importedLoans: loans, importedLoansAt: region.now(), ...more });
const found = async (q) => titlesOf(await get(app, '/search', { q }));

test("a series' name finds its books before a companion, and after the book it is named for", async () => {
  await book('Mara Finch: The Pop-Up Book', 1);
  await book('Mara Finch and the Salt Door', 30, { series: 'Mara Finch' });
  await book('Dune', 1, { series: 'Dune' });
  await book('Dune Messiah', 9, { series: 'Dune' });
  expect(await found('mara finch')).toEqual(['Mara Finch and the Salt Door', 'Mara Finch: The Pop-Up Book']);
  expect(await found('dune')).toEqual(['Dune', 'Dune Messiah']);
});

test('a format typed beside a title is passed over when it finds nothing', async () => {
  await book('The Hobbit', 0);
  expect(await found('the hobbit audiobook')).toEqual(['The Hobbit']);
  expect(await found('the hobbit zzqx')).toEqual([]);
});

test("one edition's subtitle among many is not the work's", async () => {
  const { workId } = await book('Persuasion', 0, { subtitle: 'with notes and criticism' });
  for (const year of [1990, 2000]) await book('Persuasion', 0, { workId, year });
  expect((await get(app, '/search', { q: 'persuasion' })).items).toMatchObject([{ subtitle: '' }]);
});
