import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import {
  addLibrary,
  addLicensedTitle,
  addMember,
  addStaff,
  memberHeaders,
  PASSWORD,
  staffHeaders,
} from '../support/factories';
import { openTestRegion } from '../support/region';
import { callsTo } from './calls';

const region = await openTestRegion();
const { call, signIn } = callsTo(await region.app());
const [harbour, mill] = [await addLibrary(region, { code: 'HAR' }), await addLibrary(region, { code: 'MIL' })];
const admin = await staffHeaders(region, await addStaff(region));
const librarian = await staffHeaders(region, await addStaff(region, [harbour.id]));
afterAll(() => region.close());

const find = async (q, headers = admin) =>
  (await call(`GET /staff/members?${new URLSearchParams({ q })}`, headers)).body.items.map(({ name }) => name);
const logOf = async ({ id }) =>
  (await call(`GET /staff/audit?q=member+${id}`, admin)).body.items.map(({ action }) => action);

test('members are found by the starts of words, in any order, case or accent, and a whole number comes first', async () => {
  const people = { 77: "Zoë O'Brien-Łata", 770: 'Émile Zola', 'K-12': '김민준', 9: 'Ярослав Мудрый' };
  for (const [memberNo, name] of Object.entries(people)) await addMember(region, { memberNo, name });
  for (const q of ['zoe', 'OBRIEN', 'o’brien zo', 'lata, zoë']) expect(await find(q), q).toEqual([people[77]]);
  for (const q of ['김민', 'k-12']) expect(await find(q), q).toEqual(['김민준']);
  expect(await find('ярослав')).toEqual([people[9]]);
  expect(await find('zo')).toEqual([people[770], people[77]]);
  expect(await find('77')).toEqual([people[77], people[770]]);
  for (const q of ['%', '_', "'", '\\', 'zoe | zola', '!zoe', ':*']) expect(await find(q), q).toEqual([]);
});

test('any name that can be saved can be found by typing it', async () => {
  const symbols = fc.string({ unit: fc.constantFrom(...`ab É'"\\:&|!()<>*%_,한`), maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(fc.oneof(symbols, fc.string({ unit: 'grapheme', maxLength: 12 })), async (text) => {
      const { id, name, memberNo } = await addMember(region, { name: `x${text}` });
      const { body } = await call(`GET /staff/members?${new URLSearchParams({ q: `${name} ${memberNo}` })}`, admin);
      expect(body.items.map((member) => member.id)).toEqual([id]);
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('staff add and edit a member but cannot consent for them', async () => {
  const details = { memberNo: 'n-1', name: 'Nia Okoro', homeLibraryId: harbour.id, consentGiven: true };
  const { body: member } = await call('POST /staff/members', librarian, { ...details, password: PASSWORD });
  const edited = await call(`PUT /staff/members/${member.id}`, librarian, { ...details, name: 'Nia Okoro-Hale' });
  expect(edited.body).toEqual({
    ...details,
    id: member.id,
    name: 'Nia Okoro-Hale',
    consentGiven: false,
    status: 'active',
  });
  expect((await signIn('N-1')).body.code).toBe('consent_required');
  expect((await call('POST /staff/members', admin, { ...details, memberNo: 'N-1', password: PASSWORD })).status).toBe(
    409,
  );
  expect((await call(`PUT /staff/members/${member.id}`, admin, { ...details, memberNo: '77' })).status).toBe(409);
  expect(await logOf(member)).toEqual(['Edited a member', 'Added a member']);
});

test("a librarian sees, exports and enrols only their own libraries' members", async () => {
  const [own] = await Promise.all(
    [harbour.id, mill.id, null].map((homeLibraryId, n) =>
      addMember(region, { memberNo: `00${n}`, name: '=Quill', homeLibraryId }),
    ),
  );
  expect(await find('=quill', librarian)).toHaveLength(1);
  expect((await call('GET /staff/members.csv?q==quill', librarian)).body).toBe(
    `\uFEFFmember no,name,password,home library,consent,status\r\n"'000","'=Quill",,HAR,yes,active\r\n`,
  );
  for (const homeLibraryId of [mill.id, null]) {
    const details = { memberNo: 'moved', name: 'Moved', homeLibraryId, password: PASSWORD };
    expect((await call('POST /staff/members', librarian, details)).status).toBe(403);
    expect((await call(`PUT /staff/members/${own!.id}`, librarian, details)).status).toBe(403);
  }
});

test('a suspended member is passed over, and gets the free licence on being reinstated', async () => {
  const [reader, waiter, title] = [await addMember(region), await addMember(region), await addLicensedTitle(region, 1)];
  const [reading, waiting] = [await memberHeaders(region, reader), await memberHeaders(region, waiter)];
  const loan = (await call('POST /loans', reading, { titleId: title.id })).body;
  await call('POST /reservations', waiting, { titleId: title.id });
  await call(`PUT /staff/members/${waiter.id}/status`, admin, { status: 'suspended' });
  expect((await signIn(waiter.memberNo)).body.code).toBe('suspended');
  await call(`POST /loans/${loan.id}/return`, reading);
  await call(`PUT /staff/members/${waiter.id}/status`, admin, { status: 'active' });
  const stored = await region.db.selectFrom('reservations').select('state').where('memberId', '=', waiter.id).execute();
  expect(stored).toEqual([{ state: 'ready' }]);
  expect(await logOf(waiter)).toEqual(['Reinstated a member', 'Suspended a member']);
});

test("a member's data is exported without secrets, and erasing leaves their loans nameless", async () => {
  const [member, title] = [await addMember(region, { name: 'Erasmus Gone' }), await addLicensedTitle(region, 1)];
  const session = await memberHeaders(region, member);
  await call('POST /loans', session, { titleId: title.id });
  const { body } = await call(`GET /staff/members/${member.id}/data`, admin);
  expect(body).toMatchObject({ member: { name: 'Erasmus Gone' }, loans: [{ titleId: title.id }], requests: [] });
  expect(JSON.stringify(body)).not.toMatch(/argon|hash/i);

  expect((await call(`DELETE /staff/members/${member.id}`, admin)).status).toBe(204);
  expect((await call('GET /me', session)).status).toBe(401);
  expect(
    await region.db.selectFrom('loans').select(['memberId', 'returnedAt']).where('titleId', '=', title.id).execute(),
  ).toEqual([{ memberId: null, returnedAt: expect.any(Date) }]);
  expect(await logOf(member)).toEqual(['Erased a member', "Exported a member's data"]);
  expect(JSON.stringify(await region.db.selectFrom('auditEntries').selectAll().execute())).not.toContain('Erasmus');
});
