import { DAY_MS } from '@library/domain/limits';
import { afterAll, expect, test } from 'vitest';
import { addCopy, addLibrary, addLicensedTitle, addTitle } from '../support/factories';
import { startPostgres } from '../support/postgres';
import { startApi } from '../support/processes';
import { openTestRegion } from '../support/region';
import { actors, outcome } from './support';

const postgres = await startPostgres({ fsync: 'off' });
const region = await openTestRegion({ DATABASE_URL: postgres.url });
const apis = await Promise.all(
  [1, 2].map(() => startApi({ DATABASE_URL: postgres.url, DATA_DIR: region.settings.dataDir })),
);
afterAll(async () => {
  await Promise.all(apis.map((api) => api.stop()));
  await region.close();
  await postgres.stop();
});

// Calls take turns between the two processes.
let calls = 0;
const { member, desk } = actors(region, async (method, path, headers, body) => {
  const answer = await fetch(apis[calls++ % 2].url + path, {
    method,
    headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });
  return { status: answer.status, body: await answer.json() };
});

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const tally = (answers) => answers.map(outcome).reduce((seen, key) => ({ ...seen, [key]: (seen[key] ?? 0) + 1 }), {});
const library = await addLibrary(region);

test('members borrow the last licence at once: one loan, and 409 for the rest', async () => {
  for (const count of [2, 2, 2, 2, 12]) {
    const [title, crowd] = [await addLicensedTitle(region, 1), await times(count, () => member())];
    const answers = await Promise.all(crowd.map((each) => each.borrow(title)));
    expect(tally(answers)).toEqual({ 201: 1, '409 no_licence_free': count - 1 });
  }
});

test('one member sends many borrows, holds and requests at once: no duplicate, no limit passed', async () => {
  const [ada, ben] = await times(2, () => member());
  const [free, lent] = [
    await times(10, () => addLicensedTitle(region, 9)),
    await times(10, () => addLicensedTitle(region, 0)),
  ];
  const tallies = await Promise.all(
    [
      times(10, (index) => ada.borrow(free[index])),
      times(10, (index) => ada.reserve(lent[index])),
      times(10, (index) => ada.request({ title: `Wish ${index}` })),
      times(10, () => ben.borrow(free[0])),
      times(10, () => ben.reserve(lent[0])),
      times(10, () => ben.request({})),
    ].map((answers) => answers.then(tally)),
  );
  expect(tallies).toEqual([
    { 201: 5, '409 loan_limit': 5 },
    { 201: 5, '409 reservation_limit': 5 },
    { 201: 3, '409 request_limit': 7 },
    { 201: 1, '409 already_borrowed': 9 },
    { 201: 1, '409 already_reserved': 9 },
    { 201: 1, '409 already_requested': 9 },
  ]);
});

test('members joining a queue at once are each told a place of their own', async () => {
  const [title, crowd] = [await addLicensedTitle(region, 0), await times(10, () => member())];
  const positions = await Promise.all(crowd.map(async (each) => (await each.reserve(title)).body.position));
  expect(positions.sort((one, other) => one - other)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('newcomers racing a return never take the licence of a waiting member', async () => {
  const [title, [reader, waiter, ...newcomers]] = [await addLicensedTitle(region, 1), await times(10, () => member())];
  const loan = (await reader.borrow(title)).body;
  await waiter.reserve(title);
  const answers = await Promise.all([reader.giveBack(loan), ...newcomers.map((each) => each.borrow(title))]);
  expect(tally(answers)).toEqual({ 200: 1, '409 no_licence_free': 8 });
  expect((await waiter.reservations())[0].state).toBe('ready');
});

test('both processes noticing one lapse promote one member', async () => {
  const [title, [reader, ...queue]] = [await addLicensedTitle(region, 1), await times(7, () => member())];
  const loan = (await reader.borrow(title)).body;
  for (const each of queue) await each.reserve(title);
  await reader.giveBack(loan);
  const readyUntil = new Date(Date.now() - DAY_MS);
  await region.db.updateTable('reservations').set({ readyUntil }).where('memberId', '=', queue[0].id).execute();
  const states = await Promise.all(queue.map(async (each) => (await each.reservations())[0].state));
  expect(states).toEqual(['lapsed', 'ready', 'waiting', 'waiting', 'waiting', 'waiting']);
});

test('desks scanning one copy at once lend it once, and check it in for one member', async () => {
  const [title, at] = [await addTitle(region), await desk(library)];
  const copy = await addCopy(region, title.id, library.id);
  const crowd = await times(3, () => member({ homeLibraryId: library.id }));
  const lent = await times(9, (index) => at.lend(crowd[index % 3], copy));
  expect(tally(lent)).toEqual({ 200: 3, '409 on_loan': 6 });
  expect(lent.filter(({ body }) => body.repeated === false)).toHaveLength(1);

  await Promise.all(crowd.map((each) => each.reserve(title)));
  const checkIns = await times(6, () => at.checkIn(copy));
  expect(checkIns.filter(({ body }) => body.returned)).toHaveLength(1);
  expect(new Set(checkIns.map(({ body }) => body.heldFor.name)).size).toBe(1);
});

test('members working through the same titles in opposite orders never deadlock', async () => {
  const [titles, crowd] = [await times(4, () => addLicensedTitle(region, 2)), await times(6, () => member())];
  const churn = async (who, title) => {
    const answers = [await who.borrow(title)];
    if (answers[0].status === 201) return [...answers, await who.giveBack(answers[0].body)];
    answers.push(await who.reserve(title));
    return answers[1].status === 201 ? [...answers, await who.cancel(answers[1].body)] : answers;
  };
  const answers = await Promise.all(
    crowd.flatMap((who, index) => (index % 2 ? titles : [...titles].reverse()).map((title) => churn(who, title))),
  );
  expect(answers.flat().filter(({ status }) => status >= 500)).toEqual([]);
  const afterwards = await Promise.all(titles.flatMap((title) => crowd.slice(0, 2).map((who) => who.borrow(title))));
  expect(tally(afterwards)).toEqual({ 201: 8 });
});
