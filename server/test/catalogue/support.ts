import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { catalogueImporter } from '../../src/services/imports/catalogue';
import { runImportOfText, type RunOptions } from '../../src/services/imports/importer';
import { addLibrary } from '../support/factories';
import { openTestRegion, type TestRegion } from '../support/region';

/** A region with the libraries CEN and HAR, whose catalogue is emptied before each test. */
export function catalogueRegion(environment: () => Promise<Record<string, string>> = async () => ({})) {
  const at = {
    region: undefined as unknown as TestRegion,
    central: '',
    harbour: '',
    load: (file: string | Buffer, options?: RunOptions) => runImportOfText(at.region, catalogueImporter, file, options),
    titles: () => at.region.db.selectFrom('titles').selectAll().orderBy('id').execute(),
    copies: () => at.region.db.selectFrom('copies').selectAll().orderBy('id').execute(),
    /** For each title, the place of the first title of its work. */
    works: async () =>
      (await at.titles()).map(({ workId }, _, all) => all.findIndex((title) => title.workId === workId)),
  };
  beforeAll(async () => {
    at.region = await openTestRegion(await environment());
    at.central = (await addLibrary(at.region, { code: 'CEN', name: 'Central Library' })).id;
    at.harbour = (await addLibrary(at.region, { code: 'HAR', name: 'Harbour' })).id;
  });
  beforeEach(async () => {
    for (const table of ['loans', 'reservations', 'eresources', 'copies', 'titles']) {
      await sql`delete from ${sql.table(table)}`.execute(at.region.db);
    }
  });
  afterAll(() => at.region.close());
  return at;
}

export const csv = (...lines: string[]): string => lines.join('\n');

export async function collect<Item>(items: AsyncIterable<Item>): Promise<Item[]> {
  const all: Item[] = [];
  for await (const item of items) all.push(item);
  return all;
}

/** Bytes in pieces of one size, as a stream would bring them. */
export function inPieces(bytes: Buffer, size: number): Buffer[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, at) => bytes.subarray(at * size, (at + 1) * size));
}

export function fileForm(content: string | Buffer, name = 'file.csv'): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), name);
  return form;
}

export function caller(region: TestRegion, headers: Record<string, string>) {
  return async (method: 'GET' | 'POST' | 'PUT' | 'DELETE', url: string, payload?: object) => {
    const answer = await (await region.app()).inject({ method, url, headers, payload });
    const isJson = String(answer.headers['content-type']).includes('json');
    return { status: answer.statusCode, body: isJson ? answer.json() : answer.body };
  };
}
export type Call = ReturnType<typeof caller>;
