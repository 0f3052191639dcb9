import { afterAll, beforeEach, expect, test } from 'vitest';
import { runImportOfText } from '../../src/services/imports/importer';
import { membersImporter } from '../../src/services/imports/members';
import { addLibrary, addStaff, staffHeaders } from '../support/factories';
import { openTestRegion } from '../support/region';
import { callsTo } from './calls';

const region = await openTestRegion();
const { call, signIn } = callsTo(await region.app());
const harbour = await addLibrary(region, { code: 'HAR', name: 'Harbour Library' });
const admin = await staffHeaders(region, await addStaff(region));
afterAll(() => region.close());
beforeEach(async () => void (await region.db.deleteFrom('members').execute()));

const load = (text, options?) => runImportOfText(region, membersImporter, text, options);
const members = async () => (await call('GET /staff/members', admin)).body.items;

const CLEAN = `member no,name,password,home library,consent,status
0042,Ada Whitlock," 1234,",HAR,yes,
0043,Tomás Reyes,second secret,,no,suspended
`;

test.each([
  ['a clean file', CLEAN],
  [
    'a file from a spreadsheet',
    '\uFEFFMembers, spring\r\n\r\nStatus;PIN;Full Name;Card Number;Branch;Consent given\r\nActive; 1234,;Ada  Whitlock ;="0042";harbour library;TRUE\r\n;;;;;\r\nSUSPENDED;second secret;Tomás Reyes;\'0043;;\r\n',
  ],
])('%s creates its members once', async (_, file) => {
  expect(await load(file, { dryRun: true })).toMatchObject({ created: 2 });
  expect(await members()).toEqual([]);
  expect(await load(file)).toEqual({ read: 2, created: 2, updated: 0, unchanged: 0, rejected: [], warnings: [] });
  expect(await members()).toMatchObject([
    { memberNo: '0042', name: 'Ada Whitlock', homeLibraryId: harbour.id, consentGiven: true, status: 'active' },
    { memberNo: '0043', name: 'Tomás Reyes', homeLibraryId: null, consentGiven: false, status: 'suspended' },
  ]);
  expect((await signIn('0042', ' 1234,')).status).toBe(200);
  expect(await load(file)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await load((await call('GET /staff/members.csv', admin)).body)).toMatchObject({ unchanged: 2, rejected: [] });
});

test('a later file changes neither password nor consent, and its empty cells change nothing', async () => {
  await load(CLEAN);
  const report = await load(
    'member no,name,password,home library,consent,status\n0042,Ada Hale,other,,no,\n0043,Tomás Reyes,,,yes,',
  );
  expect(report).toMatchObject({ updated: 1, unchanged: 1, rejected: [] });
  expect((await signIn('0042', ' 1234,')).body.member).toMatchObject({ name: 'Ada Hale', homeLibraryId: harbour.id });
  expect((await members())[1]).toMatchObject({ consentGiven: false, status: 'suspended' });
});

test.each([
  ['first name and surname apart', 'cardnumber,surname,firstname,password\n7,Whitlock,Ada,0042'],
  ['a surname beside the whole name', 'member no,name,last name,password\n7,Ada Whitlock,WHITLOCK,0042'],
  ['a space after each comma', 'member no, name, password, status\n7, Ada Whitlock, 0042, active'],
  ['a PIN kept as text', 'member no,name,pin\n7,Ada Whitlock,="0042"'],
  ['a separator at the end of each row', 'member no,name,pin\n7,Ada Whitlock,0042,'],
])('a file with %s gives the name and password meant', async (_, file) => {
  await load(file);
  expect(await members()).toMatchObject([{ name: 'Ada Whitlock' }]);
  expect((await signIn('7', '0042')).body.code).toBe('consent_required');
});

test('a short row does not make the trailing separators of the others a fault', async () => {
  const report = await load('member no,name,pin\n7,Ada,0042,\n8,Ben,0043,\n9,Cy,0044', { dryRun: true });
  expect(report).toMatchObject({ created: 3, rejected: [] });
});

test('a password that a spreadsheet has rounded is refused', async () => {
  const { rejected } = await load('member no,name,password\n7,Ada,1.23457E+11');
  expect(rejected).toEqual([{ at: 2, reason: expect.stringContaining('rounded the password') }]);
});

test('bad rows are reported by line and cause, never with a password', async () => {
  const report = await load(`member no,name,password,home library,consent,status
a1,Good Row,hunter-one,NOWHERE,,
A1,Same Number,hunter-two,,,
a2,No Password, ,,,
,No Number,hunter-three,,,
2.1E+13,Rounded,hunter-four,,,
a3,Reyes,Tomás,Jr,hunter-five,
a4,Odd Status,hunter-six,,,expired`);
  expect(report).toMatchObject({ read: 7, created: 1, warnings: [{ at: 2 }] });
  expect(report.rejected.map(({ at, reason }) => `${at}: ${reason}`)).toEqual([
    '3: Line 2 has the same member ID.',
    '4: A new member needs a password.',
    '5: A member ID is required.',
    '6: A spreadsheet has rounded the member ID. Format the column as text and enter it again.',
    '7: Consent must be yes, no or empty.',
    '8: Status must be active, suspended or empty.',
  ]);
  expect(JSON.stringify(report)).not.toContain('hunter');
});
