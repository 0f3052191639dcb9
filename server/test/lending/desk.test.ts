import { HOUR_MS } from '@library/domain/limits';
import { hoursRulesSchema } from '@library/domain/schemas/hours';
import { afterAll, expect, test } from 'vitest';
import { releaseMember } from '../../src/services/lending/memberRecords';
import { addCopy, addLibrary, addLicensedTitle, addTitle } from '../support/factories';
import { openTestRegion } from '../support/region';
import { actors, outcome } from './support';

const region = await openTestRegion();
afterAll(() => region.close());
const { member, desk } = actors(region);

const stateOf = async ({ id }) =>
  (await region.db.selectFrom('copies').select('state').where('id', '=', id).executeTakeFirstOrThrow()).state;
const reservationOf = async (who) => (await who.reservations())[0];

/** Two libraries, and a title with one copy at the first. */
async function scene(libraryValues = {}) {
  const central = await addLibrary(region, { name: 'Central', ...libraryValues });
  const harbour = await addLibrary(region, { name: 'Harbour' });
  const title = await addTitle(region);
  const copy = await addCopy(region, title.id, central.id);
  const [ada, ben] = [await member({ homeLibraryId: central.id }), await member({ homeLibraryId: harbour.id })];
  return { central, harbour, title, copy, ada, ben, atCentral: await desk(central), atHarbour: await desk(harbour) };
}

test('a reserved copy is fetched, sent, set aside, lent, and goes home when nobody waits', async () => {
  const { harbour, title, copy, ada, ben, atCentral, atHarbour } = await scene();
  expect((await ben.reserve(title)).body).toMatchObject({ state: 'waiting', position: 1, pickupLibraryId: harbour.id });
  expect([await atCentral.barcodes('to-fetch'), await atHarbour.barcodes('to-fetch')]).toEqual([[copy.barcode], []]);

  expect((await atCentral.checkIn(copy)).body).toMatchObject({
    action: 'send',
    libraryName: 'Harbour',
    returned: null,
  });
  expect(await reservationOf(ben)).toMatchObject({ state: 'waiting', inTransit: true });
  expect(await atCentral.barcodes('to-fetch')).toEqual([]);
  expect(outcome(await atCentral.lend(ada, copy))).toBe('409 held_for_another');

  expect((await atHarbour.checkIn(copy)).body).toMatchObject({ action: 'hold', heldFor: { name: ben.name } });
  const { state, readyUntil } = await reservationOf(ben);
  expect([state, await stateOf(copy), await atHarbour.barcodes('ready')]).toEqual([
    'ready',
    'set_aside',
    [copy.barcode],
  ]);
  region.advance(HOUR_MS);
  await atHarbour.checkIn(copy);
  expect((await reservationOf(ben)).readyUntil).toBe(readyUntil);

  const { loan } = (await atHarbour.lend(ben, copy)).body;
  expect(loan).toMatchObject({ kind: 'print', state: 'active', libraryName: 'Harbour', file: null });
  expect((await reservationOf(ben)).state).toBe('fulfilled');
  expect(outcome(await ben.giveBack(loan))).toBe('409 return_at_desk');
  await expect(releaseMember(region, ben.id)).rejects.toMatchObject({ code: 'has_loans' });

  expect((await atHarbour.checkIn(copy)).body).toMatchObject({ action: 'send', libraryName: 'Central', heldFor: null });
  expect([(await atCentral.checkIn(copy)).body.action, await stateOf(copy)]).toEqual(['shelve', 'on_shelf']);
});

test('a lapsed or cancelled copy passes to the next in line, and is listed to clear until scanned', async () => {
  const { central, title, copy, ada, ben, atCentral } = await scene();
  const cy = await member();
  for (const [who, pickup] of [[ada], [cy, central], [ben]]) await who.reserve(title, pickup);
  await atCentral.checkIn(copy);

  region.advance(48 * HOUR_MS);
  expect(await atCentral.barcodes('to-clear')).toEqual([copy.barcode]);
  expect([(await reservationOf(ada)).state, (await reservationOf(cy)).state]).toEqual(['lapsed', 'ready']);
  expect((await atCentral.checkIn(copy)).body.heldFor.name).toBe(cy.name);
  expect(await atCentral.barcodes('to-clear')).toEqual([]);

  await cy.cancel(await reservationOf(cy));
  expect(await reservationOf(ben)).toMatchObject({ state: 'waiting', position: 1, inTransit: true });
  expect((await atCentral.call('GET', '/staff/waiting-work')).body).toMatchObject({ toFetch: 0, ready: 0, toClear: 1 });
  await ben.cancel(await reservationOf(ben));
  expect([(await atCentral.checkIn(copy)).body.action, await stateOf(copy)]).toEqual(['shelve', 'on_shelf']);
});

test('each free copy goes to the earliest member with none on the way, passing over the suspended', async () => {
  const { central, title, copy, ada, ben, atCentral, atHarbour } = await scene();
  const second = await addCopy(region, title.id, central.id);
  const cy = await member({ homeLibraryId: central.id });
  for (const who of [ben, ada, cy]) await who.reserve(title);
  await ada.setStatus('suspended');
  expect(await atCentral.barcodes('to-fetch')).toEqual([copy.barcode, second.barcode]);
  expect((await atCentral.checkIn(copy)).body.heldFor.name).toBe(ben.name);
  expect((await atCentral.checkIn(second)).body.heldFor.name).toBe(cy.name);
  expect(outcome(await atCentral.lend(ada, second))).toBe('403 suspended');

  await Promise.all([ben.setStatus('suspended'), ada.setStatus('active')]);
  expect((await atHarbour.checkIn(copy)).body).toMatchObject({ action: 'send', heldFor: { name: ada.name } });
  expect(await reservationOf(ben)).toMatchObject({ state: 'waiting', position: 1, inTransit: false });
});

test('borrowing another copy fulfils the reservation and frees the one set aside', async () => {
  const { central, title, copy, ada, atCentral } = await scene();
  await ada.reserve(title);
  await atCentral.checkIn(copy);
  await atCentral.lend(ada, await addCopy(region, title.id, central.id));
  expect([(await reservationOf(ada)).state, await stateOf(copy)]).toEqual(['fulfilled', 'on_shelf']);
  expect(outcome(await atCentral.lend(ada, copy))).toBe('409 already_borrowed');
  expect(outcome(await ada.reserve(title))).toBe('409 already_borrowed');
});

test('print needs copies and a pickup library, and has a limit of five apart from holds', async () => {
  const { central, title, ada } = await scene();
  expect(outcome(await ada.reserve(await addTitle(region)))).toBe('409 not_held');
  expect(outcome(await ada.reserve(title, { id: '999999' }))).toBe('422 invalid');
  expect(outcome(await (await member()).reserve(title))).toBe('422 invalid');
  for (let count = 0; count < 5; count++) {
    const other = await addTitle(region);
    await addCopy(region, other.id, central.id);
    expect(outcome(await ada.reserve(other))).toBe('201');
  }
  expect(outcome(await ada.reserve(title))).toBe('409 reservation_limit');
  expect(outcome(await ada.reserve(await addLicensedTitle(region, 0)))).toBe('201');
});

test('a double scan lends once, in any letter case, and a copy is out to one member at a time', async () => {
  const { copy, ada, ben, atCentral } = await scene();
  const first = (await atCentral.lend(ada, copy)).body;
  const again = (await atCentral.lend(ada, { barcode: ` ${copy.barcode.toLowerCase()} ` })).body;
  expect([first.repeated, again.repeated, again.loan.id]).toEqual([false, true, first.loan.id]);
  expect(await ada.loans()).toHaveLength(1);
  expect(outcome(await atCentral.lend(ben, copy))).toBe('409 on_loan');
  expect(outcome(await atCentral.lend(ben, { barcode: 'nothing' }))).toBe('404 unknown_copy');
});

test('a copy imported as unavailable is lent only after a check-in, and a withdrawn one never', async () => {
  const { central, title, ada, atCentral } = await scene();
  const [missing, gone] = await Promise.all(
    ['unavailable', 'withdrawn'].map((state) => addCopy(region, title.id, central.id, { state })),
  );
  expect([await atCentral.checkIn(gone), await atCentral.lend(ada, gone)].map(outcome)).toEqual(
    Array(2).fill('409 withdrawn'),
  );
  expect(outcome(await atCentral.lend(ada, missing))).toBe('409 unavailable');
  expect((await atCentral.checkIn(missing)).body.action).toBe('shelve');
  expect(outcome(await atCentral.lend(ada, missing))).toBe('200');
});

test('a card token works for 60 seconds, is then refused with the reason, and each look is audited', async () => {
  const { ada, atCentral } = await scene();
  const issue = async () => (await ada.call('GET', '/me/card-token')).body.cardToken;
  const token = await issue();
  expect(token).toMatch(/^\d{18}$/);
  expect(await issue()).not.toBe(token);
  expect(JSON.stringify(await region.db.selectFrom('cardTokens').selectAll().execute())).not.toContain(token);
  expect((await atCentral.scanCard(token)).body).toMatchObject({ id: ada.id, loans: [], reservations: [] });

  region.advance(60_000);
  const stale = await atCentral.scanCard(token);
  expect([outcome(stale), stale.body.message]).toEqual(['409 card_expired', expect.stringContaining('expired')]);
  expect((await atCentral.scanCard(ada.memberNo.toLowerCase())).body.id).toBe(ada.id);
  expect(outcome(await atCentral.scanCard('nobody'))).toBe('404 unknown_member');
  const looks = await region.db
    .selectFrom('auditEntries')
    .selectAll()
    .where('staffName', '=', atCentral.username)
    .execute();
  expect(looks.map(({ subject }) => subject)).toEqual([`member ${ada.id}`, `member ${ada.id}`]);
});

test("a librarian cannot work another library's desk", async () => {
  const { central, harbour, copy, ada } = await scene();
  const visitor = await desk(central, harbour);
  const answers = [
    await visitor.scanCard(ada.memberNo),
    await visitor.lend(ada, copy),
    await visitor.checkIn(copy),
    await visitor.call('GET', `/staff/desk/${central.id}/ready`),
  ];
  expect(answers.map(outcome)).toEqual(Array(4).fill('403 other_library'));
});

test('print due 16 October and returned at 09:00 on the 17th in Sydney was overdue', async () => {
  region.setTime('2027-10-01T00:00:00Z');
  const { copy, ada, atCentral } = await scene({ timeZone: 'Australia/Sydney' });
  expect(outcome(await atCentral.lend(ada, copy, '2027-09-30'))).toBe('422 invalid');
  const { loan } = (await atCentral.lend(ada, copy, '2027-10-16')).body;
  expect([loan.dueDate, loan.dueAt]).toEqual(['2027-10-16', '2027-10-16T12:59:59.999Z']);

  region.setTime('2027-10-16T23:00:00+11:00');
  expect((await ada.loans())[0].state).toBe('active');
  region.setTime('2027-10-17T09:00:00+11:00');
  expect((await ada.loans())[0].state).toBe('overdue');
  expect((await atCentral.call('GET', '/staff/waiting-work')).body.overdue).toBe(1);
  expect((await atCentral.checkIn(copy)).body.returned).toEqual({ dueDate: '2027-10-16', wasOverdue: true });
});

test('the due date is three weeks on, moved to a day when the library opens', async () => {
  region.setTime('2027-03-07T12:00:00Z');
  const tuesdayToSaturday = [[], ...Array(5).fill([{ opens: '09:00', closes: '17:00' }]), []];
  const hours = hoursRulesSchema.parse({ week: tuesdayToSaturday });
  const { copy, ada, atCentral } = await scene({ profile: JSON.stringify({ hours }) });
  const { loan } = (await atCentral.lend(ada, copy)).body;
  expect([loan.dueDate, loan.dueAt]).toEqual(['2027-03-30', '2027-03-30T22:59:59.999Z']);
});
