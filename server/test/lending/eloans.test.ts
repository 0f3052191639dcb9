import { DAY_MS, HOUR_MS } from '@library/domain/limits';
import { afterAll, expect, test } from 'vitest';
import { lendingRecordsOf, releaseMember } from '../../src/services/lending/memberRecords';
import { settleTitle } from '../../src/services/lending/settle';
import { addLicensedTitle, addTitle } from '../support/factories';
import { openTestRegion } from '../support/region';
import { actors, outcome } from './support';

const region = await openTestRegion();
afterAll(() => region.close());
const { member } = actors(region);

const members = (count) => Promise.all(Array.from({ length: count }, () => member()));
const standing = async (who) => (await who.reservations()).map(({ state, position }) => `${state} ${position}`)[0];
const standings = (queue) => Promise.all(queue.map(standing));

/** An e-book whose licences are all on loan, with a queue. */
async function fullyLent(licences, waiting) {
  const title = await addLicensedTitle(region, licences);
  const [readers, queue] = [await members(licences), await members(waiting)];
  const [loans, holds] = [[], []];
  for (const reader of readers) loans.push((await reader.borrow(title)).body);
  for (const waiter of queue) holds.push((await waiter.reserve(title)).body);
  return { title, readers, loans, queue, holds };
}

async function setLicences(title, licences) {
  await region.db.updateTable('eresources').set({ licences }).where('titleId', '=', title.id).execute();
  await settleTitle(region, title.id);
}

test('an e-loan lasts 14 x 24 hours, and then is expired with no timer run', async () => {
  const [title, ada, next] = [await addLicensedTitle(region, 1), await member(), await member()];
  const { status, body: loan } = await ada.borrow(title);
  expect([status, loan.state, loan.kind, loan.file.size]).toEqual([201, 'active', 'eresource', 1]);
  expect(Date.parse(loan.dueAt) - Date.parse(loan.loanedAt)).toBe(14 * DAY_MS);
  expect(outcome(await ada.borrow(title))).toBe('409 already_borrowed');
  expect(outcome(await next.borrow(title))).toBe('409 no_licence_free');

  region.advance(14 * DAY_MS);
  expect(await ada.loans()).toEqual([]);
  expect((await ada.giveBack(loan)).body).toMatchObject({ state: 'expired', returnedAt: null, file: null });
  expect((await ada.call('GET', '/me/loans/history')).body.items).toMatchObject([{ id: loan.id, state: 'expired' }]);
  expect(outcome(await next.borrow(title))).toBe('201');
});

test('the sixth e-loan is refused until one is returned, and a ready hold stays ready meanwhile', async () => {
  const { title, readers, loans, queue } = await fullyLent(1, 1);
  const [ada] = queue;
  for (let count = 0; count < 5; count++) await ada.borrow(await addLicensedTitle(region, 1));
  await readers[0].giveBack(loans[0]);
  const refused = await ada.borrow(title);
  expect([outcome(refused), await standing(ada)]).toEqual(['409 loan_limit', 'ready 0']);
  expect(refused.body.message).toContain('limit of 5');

  await ada.giveBack((await ada.loans())[0]);
  expect([outcome(await ada.borrow(title)), await standing(ada)]).toEqual(['201', 'fulfilled 0']);
});

test('a hold is refused while a licence is free, twice over, on own loans, and past five', async () => {
  const ada = await member();
  const free = await addLicensedTitle(region, 1);
  expect(outcome(await ada.reserve(free))).toBe('409 licence_free');
  await ada.borrow(free);
  expect(outcome(await ada.reserve(free))).toBe('409 already_borrowed');

  const outcomes = [];
  for (let count = 0; count < 6; count++) outcomes.push(outcome(await ada.reserve(await addLicensedTitle(region, 0))));
  expect(outcomes).toEqual([...Array(5).fill('201'), '409 reservation_limit']);
  expect(outcome(await ada.reserve({ id: (await ada.reservations())[0].titleId }))).toBe('409 already_reserved');
});

test('a fifth member joining a queue of four is told position 5, and a cancellation shifts the rest', async () => {
  const { queue, holds } = await fullyLent(1, 5);
  expect(holds.map(({ position }) => position)).toEqual([1, 2, 3, 4, 5]);
  expect((await queue[1].cancel(holds[1])).body.state).toBe('cancelled');
  expect(outcome(await queue[1].cancel(holds[1]))).toBe('200');
  expect(await standings(queue)).toEqual(['waiting 1', 'cancelled 0', 'waiting 2', 'waiting 3', 'waiting 4']);
});

test.each(['return', 'expiry'])('a licence freed by %s while someone waits is not for a newcomer', async (how) => {
  const { title, readers, loans, queue } = await fullyLent(1, 2);
  if (how === 'return') await readers[0].giveBack(loans[0]);
  else region.advance(14 * DAY_MS);
  expect(outcome(await (await member()).borrow(title))).toBe('409 no_licence_free');
  expect(outcome(await queue[1].borrow(title))).toBe('409 no_licence_free');
  expect(outcome(await queue[0].borrow(title))).toBe('201');
});

test('a ready hold lapses after 48 hours, and the next 48 count from when that is recorded', async () => {
  const { readers, loans, queue, holds } = await fullyLent(1, 3);
  await readers[0].giveBack(loans[0]);
  region.advance(47 * HOUR_MS);
  expect(await standings(queue)).toEqual(['ready 0', 'waiting 1', 'waiting 2']);

  region.advance(10 * DAY_MS);
  const noticed = region.now().getTime();
  expect(await standing(queue[2])).toBe('waiting 1');
  expect(await standings(queue)).toEqual(['lapsed 0', 'ready 0', 'waiting 1']);
  expect(Date.parse((await queue[1].reservations())[0].readyUntil)).toBeGreaterThanOrEqual(noticed + 48 * HOUR_MS);
  expect(outcome(await queue[0].cancel(holds[0]))).toBe('409 reservation_ended');

  await queue[1].cancel(holds[1]);
  expect(await standing(queue[2])).toBe('ready 0');
});

test('a suspended member cannot borrow or hold, and is passed over but keeps their place', async () => {
  const { readers, loans, queue } = await fullyLent(2, 3);
  await queue[0].setStatus('suspended');
  expect(outcome(await queue[0].borrow(await addLicensedTitle(region, 1)))).toBe('403 suspended');
  expect(outcome(await queue[0].reserve(await addLicensedTitle(region, 0)))).toBe('403 suspended');
  await readers[0].giveBack(loans[0]);
  expect(await standings(queue)).toEqual(['waiting 1', 'ready 0', 'waiting 2']);

  await queue[0].setStatus('active');
  await readers[1].giveBack(loans[1]);
  expect(await standings(queue)).toEqual(['ready 0', 'ready 0', 'waiting 1']);
});

test('more licences promote as many holds; fewer end no loan and put ready holds back in their places', async () => {
  const { title, readers, queue } = await fullyLent(1, 3);
  await setLicences(title, 3);
  expect(await standings(queue)).toEqual(['ready 0', 'ready 0', 'waiting 1']);
  await setLicences(title, 2);
  expect(await standings(queue)).toEqual(['ready 0', 'waiting 1', 'waiting 2']);
  await setLicences(title, 0);
  expect(outcome(await queue[0].borrow(title))).toBe('409 no_licence_free');
  expect(await readers[0].loans()).toHaveLength(1);
});

test("nobody returns or cancels another's, or borrows what is not an e-resource", async () => {
  const { loans, holds } = await fullyLent(1, 1);
  const stranger = await member();
  const answers = [
    await stranger.giveBack(loans[0]),
    await stranger.cancel(holds[0]),
    await stranger.borrow({ id: '999999' }),
    await stranger.borrow(await addLicensedTitle(region, 1, { withdrawn: true })),
    await stranger.borrow(await addTitle(region)),
    await stranger.borrow(await addTitle(region, { format: 'ebook' })),
  ];
  expect(answers.map(outcome)).toEqual([...Array(4).fill('404 not_found'), '409 lent_at_desk', '409 not_held']);
});

test('history comes in pages of 20, latest first', async () => {
  const [title, ada] = [await addLicensedTitle(region, 1), await member()];
  const ids = [];
  for (let count = 0; count < 23; count++) ids.unshift((await ada.giveBack((await ada.borrow(title)).body)).body.id);
  const pages = await Promise.all(
    [1, 2].map(async (page) => (await ada.call('GET', `/me/loans/history?page=${page}`)).body),
  );
  expect(pages.map(({ items, total }) => [items.length, total])).toEqual([
    [20, 23],
    [3, 23],
  ]);
  expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(ids);
});

test('releasing a member before erasure passes their licences on', async () => {
  const [first, second] = [await fullyLent(1, 1), await fullyLent(1, 0)];
  const [leaver] = first.readers;
  await leaver.reserve(second.title);
  await releaseMember(region, leaver.id);
  expect(await standing(first.queue[0])).toBe('ready 0');
  expect(await lendingRecordsOf(region, leaver.id)).toMatchObject({
    loans: [{ state: 'returned' }],
    reservations: [{ state: 'cancelled' }],
    requests: [],
  });
});
