import { readdir } from 'node:fs/promises';
import { HOUR_MS, MINUTE_MS } from '@library/domain/limits';
import { beforeAll, expect, it, vi } from 'vitest';
import { discardOldFiles } from '../../src/services/imports/jobs/store';
import { addStaff, staffHeaders } from '../support/factories';
import { makeMarc } from '../support/makeMarc';
import { caller, catalogueRegion, csv, fileForm, type Call } from './support';

const at = catalogueRegion();
let admin: Call;
beforeAll(async () => {
  admin = caller(at.region, await staffHeaders(at.region, await addStaff(at.region)));
});

async function upload(kind: string, content: string | Buffer) {
  const { id } = (await admin('POST', `/staff/imports?kind=${kind}`, fileForm(content))).body;
  const path = `/staff/imports/${id}`;
  const now = async () => (await admin('GET', path)).body;
  const run = async (options = {}) => {
    expect((await admin('POST', `${path}/run`, options)).status).toBe(200);
    return vi.waitUntil(async () => [await now()].find(({ state }) => state !== 'running'), { timeout: 100_000 });
  };
  return {
    id,
    path,
    now,
    run,
    preview: async (options = {}) => (await admin('POST', `${path}/preview`, options)).body,
  };
}
const keptFiles = async () => (await readdir(at.region.media.pathOf('imports'))).length;

it('previews with the chosen encoding and columns, then runs and hands back the rejected rows', async () => {
  const job = await upload('catalogue', Buffer.from(csv('Titre;Site;Copies', 'Café;X1;2', '=Bad;X1;many'), 'latin1'));
  expect((await job.preview()).problem).toContain('Encoding');
  expect(await job.run()).toMatchObject({ state: 'failed', failure: expect.stringContaining('Encoding') });
  const encoding = 'windows-1252';
  expect(await job.preview({ encoding })).toMatchObject({
    headers: ['Titre', 'Site', 'Copies'],
    problem: expect.stringContaining('"title"'),
  });
  const mapping = { title: 0, library: 1, copies: 2 };
  expect(await job.preview({ encoding, mapping })).toMatchObject({
    sample: { rows: { 0: ['Café', 'X1', '2'] } },
    trial: { created: 1, rejectedCount: 1, unknownBranches: ['X1'] },
  });
  expect(await at.titles()).toEqual([]);

  expect(await job.run({ encoding, mapping, branches: { X1: `#${at.harbour}` } })).toMatchObject({
    state: 'done',
    report: { created: 1 },
  });
  expect(await at.copies()).toHaveLength(2);
  expect((await admin('GET', `${job.path}/rejected`)).body).toMatch(
    /Titre,Site,Copies\r\n3,"Copies must .*","'=Bad",X1,many\r\n$/,
  );
  await admin('DELETE', job.path);
  expect(await keptFiles()).toBe(0);
});

it('previews MARC as the titles that it gives', async () => {
  const job = await upload('catalogue', makeMarc(['100 1  $aRoe, Jo.', '245 10 $aDunes.', '952    $aCEN$p1']));
  expect(await job.preview()).toMatchObject({
    format: 'marc',
    sample: { rows: [['Dunes', 'Jo Roe', '', '', 'Print', '', '1']] },
  });
});

it('imports libraries', async () => {
  const job = await upload('libraries', csv('name,code', 'Fen Road,FEN'));
  expect(await job.run()).toMatchObject({ state: 'done', report: { created: 1 } });
});

it('never shows a password, and deletes a members file once it is done with', async () => {
  const rows = ['A1,Ann,hush-hush-1,hush-hush-1', ',Bob,hush-hush-2,x', 'C3,hush-hush-3', 'D4,Doe, Dee,hush-hush-4,x'];
  const before = await keptFiles();
  const job = await upload('members', csv('member no,name,password,note', ...rows));
  const headless = await upload('members', csv(...rows));
  const answers = [
    await job.preview(),
    await job.preview({ mapping: { memberNo: 0, name: 2, password: 1 } }),
    await headless.preview(),
  ];
  expect(answers.map(({ problem }) => Boolean(problem))).toEqual([false, true, true]);
  const done = await job.run();
  expect(done).toMatchObject({ hasFile: false, report: { created: 1, rejectedCount: 3 } });
  const rejected = (await admin('GET', `${job.path}/rejected`)).body;
  expect(rejected).toContain('3,A member ID is required.');
  expect(JSON.stringify([answers, done, rejected])).not.toContain('hush');

  await discardOldFiles({ ...at.region, now: () => new Date(Date.now() + HOUR_MS + MINUTE_MS) });
  expect(await keptFiles()).toBe(before + 1);
  expect((await admin('POST', `${headless.path}/run`, {})).body.code).toBe('file_gone');
});

it('shows no password that has slipped into another column, and stores none', async () => {
  const rows = [
    'S1,Ann,hush-1,CEN,yes,',
    'S2,hush-2,CEN,yes,active,',
    'S3,hush-3,CEN,,,',
    'S4,Doe, Dee,hush-4,,',
    'S5,Doe,Dee,hush-5,,,',
    'S6,Doe,Dee,Jr,hush-6,',
    'Cy,hush-7,,,,',
    'S8,hush-8',
  ];
  const job = await upload('members', csv('member no,name,password,home library,consent,status', ...rows));
  const headless = await upload('members', csv('S9,Flo,hush-9,Library'));
  const previews = [await job.preview(), await job.preview({ mapping: { name: 1 } }), await headless.preview()];
  expect(previews[0].sample.rows.slice(0, 2)).toEqual([['S1', 'Ann', 'CEN', 'yes', ''], ['Line 3 is hidden']]);
  const done = await job.run();
  expect(done.report).toMatchObject({ created: 1, rejectedCount: 7 });
  const downloads = [await admin('GET', `${job.path}/rejected`), await admin('GET', '/staff/members.csv')];
  expect(JSON.stringify([previews, done, downloads])).not.toContain('hush');
});

it('says that a job whose process went silent was interrupted, and runs it again', async () => {
  const job = await upload('catalogue', csv('title', 'Dunes'));
  const lastHeard = (touchedAt: Date) =>
    at.region.db.updateTable('importJobs').set({ state: 'running', touchedAt }).where('id', '=', job.id).execute();
  await lastHeard(new Date(Date.now() + HOUR_MS));
  expect((await admin('POST', `${job.path}/run`, {})).body.code).toBe('import_running');
  expect((await admin('DELETE', job.path)).body.code).toBe('import_running');
  await lastHeard(new Date(Date.now() - MINUTE_MS));
  expect((await job.now()).state).toBe('interrupted');
  expect(await job.run()).toMatchObject({ state: 'done', report: { created: 1 } });
  await lastHeard(new Date(Date.now() + HOUR_MS));
  expect((await admin('POST', `${job.path}/stop`)).body.state).toBe('stopped');
});
