import type { EFormat } from '@library/domain/eresources';
import { PAGE_SIZE } from '@library/domain/limits';
import type { EResource, EResourceQuery } from '@library/domain/schemas/eresource';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db, Tables } from '../db/tables';
import type { TitleRow } from './catalogue/titles';
import { licenceCounts } from './licences';

export type EResourceRow = Selectable<Tables['eresources']>;
export type UploadRow = Selectable<Tables['mediaUploads']>;
export type EResourceListing = Omit<EResource, 'coverUrl'> & { coverKey: string | null };

export function findEResource(db: Db, titleId: string): Promise<EResourceRow | undefined> {
  return db.selectFrom('eresources').selectAll().where('titleId', '=', titleId).executeTakeFirst();
}

export function findByOriginal(db: Db, sha256: string | null): Promise<EResourceRow | undefined> {
  return db.selectFrom('eresources').selectAll().where('originalSha256', '=', sha256).executeTakeFirst();
}

export function listEResources(db: Db): Promise<EResourceRow[]> {
  return db.selectFrom('eresources').selectAll().orderBy('titleId').execute();
}

export async function insertEResource(db: Db, row: Insertable<Tables['eresources']>): Promise<void> {
  await db.insertInto('eresources').values(row).execute();
}

export async function updateEResource(
  db: Db,
  titleId: string,
  changes: Updateable<Tables['eresources']>,
): Promise<void> {
  await db.updateTable('eresources').set(changes).where('titleId', '=', titleId).execute();
}

/** Catalogue records in the format that have no file, and either the ISBN or the work key. Those with the ISBN first. */
export function listFileless(db: Db, format: EFormat, isbn: string | null, workKey: string): Promise<TitleRow[]> {
  return db
    .selectFrom('titles as t')
    .selectAll()
    .where(sql<boolean>`(isbn = ${isbn} or work_key = ${workKey}) and format = ${format} and not withdrawn`)
    .where(sql<boolean>`not exists (select from eresources e where e.title_id = t.id)`)
    .orderBy(sql`isbn is distinct from ${isbn}`)
    .orderBy('id')
    .execute();
}

const withTitles = (db: Db) => db.selectFrom('eresources as e').innerJoin('titles as t', 't.id', 'e.titleId');

/** Newest first. */
export function listListings(db: Db, titleIds: string[], now: Date): Promise<EResourceListing[]> {
  return withTitles(db)
    .select(['e.titleId', 'e.licences', 'e.fileName', 'e.fileSize', 'e.extent', 'e.warnings'])
    .select(['t.title', 't.author', 't.withdrawn', 't.coverKey', sql<EFormat>`t.format`.as('format')])
    .select(licenceCounts(now).activeLoans.as('activeLoans'))
    .select(
      sql<number>`(select count(*)::int from reservations r where r.title_id = e.title_id
        and r.state in ('waiting', 'ready') and (r.state = 'waiting' or r.ready_until > ${now}))`.as('holds'),
    )
    .where(sql<boolean>`e.title_id = any(${titleIds}::bigint[])`)
    .orderBy('e.titleId', 'desc')
    .execute();
}

export async function pageTitleIds(
  db: Db,
  { q, format, page }: EResourceQuery,
): Promise<{ ids: string[]; total: number }> {
  // Both conditions are spelled as the indexes on electronic titles are.
  let titles = db
    .selectFrom('titles')
    .select('id')
    .where(sql<boolean>`format <> 'print'`);
  if (format) titles = titles.where('format', '=', format);
  if (q) titles = titles.where(sql<boolean>`title_words(title, author, isbn) @@ every_word(${q}, ':*')`);
  const matching = db
    .selectFrom('eresources as e')
    .$if(Boolean(q || format), (all) => all.where('e.titleId', 'in', titles));
  const [rows, { total }] = await Promise.all([
    matching
      .select('e.titleId')
      .orderBy('e.titleId', 'desc')
      .limit(PAGE_SIZE)
      .offset((page - 1) * PAGE_SIZE)
      .execute(),
    matching.select(sql<number>`count(*)::int`.as('total')).executeTakeFirstOrThrow(),
  ]);
  return { ids: rows.map(({ titleId }) => titleId), total };
}

export function insertUpload(db: Db, row: Insertable<Tables['mediaUploads']>): Promise<UploadRow> {
  return db.insertInto('mediaUploads').values(row).returningAll().executeTakeFirstOrThrow();
}

/** Removes the upload's record, so that only one caller can have it. */
export function takeUpload(db: Db, id: string): Promise<UploadRow | undefined> {
  return db.deleteFrom('mediaUploads').where('id', '=', id).returningAll().executeTakeFirst();
}

export function takeUploadsBefore(db: Db, time: Date): Promise<UploadRow[]> {
  return db.deleteFrom('mediaUploads').where('uploadedAt', '<', time).returningAll().execute();
}
