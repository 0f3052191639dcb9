import type { Format } from '@library/domain/formats';
import { PAGE_SIZE } from '@library/domain/limits';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../../db/tables';
import type { TitleRow } from './titles';

export type ListedTitle = TitleRow & { copies: number };

export interface TitleSelection {
  withdrawn: boolean;
  format?: Format;
  /** Only the titles of these works, in this order. Otherwise the newest come first. */
  workIds?: string[];
  /** Folded words that the author or title must hold. It reads every row, so it is for the few withdrawn ones. */
  words?: string[];
}

const LISTED = sql`titles.*, (select count(*)::int from copies where title_id = titles.id and state <> 'withdrawn') as copies`;

function conditions({ withdrawn, format, workIds, words = [] }: TitleSelection): RawBuilder<SqlBool> {
  return sql`${sql.join(
    [
      sql`withdrawn = ${sql.lit(withdrawn)}`,
      ...(format ? [sql`format = ${format}`] : []),
      ...(workIds ? [sql`work_id = any(${workIds}::bigint[])`] : []),
      ...words.map((word) => sql`strpos(concat_ws(' ', work_key, isbn, lower(title)), ${word}) > 0`),
    ],
    sql` and `,
  )}`;
}

export async function pageTitles(
  db: Db,
  selection: TitleSelection,
  page: number,
): Promise<{ rows: ListedTitle[]; total: number }> {
  const where = conditions(selection);
  const order = selection.workIds ? sql`array_position(${selection.workIds}::bigint[], work_id), id` : sql`id desc`;
  const [listed, counted] = await Promise.all([
    sql<ListedTitle>`select ${LISTED} from titles where id = any(array(
        select id from titles where ${where} order by ${order} limit ${PAGE_SIZE} offset ${(page - 1) * PAGE_SIZE}
      )) order by ${order}`.execute(db),
    sql<{ total: number }>`select count(*)::int as total from titles where ${where}`.execute(db),
  ]);
  return { rows: listed.rows, total: counted.rows[0]!.total };
}

export async function titlesWithBarcode(db: Db, barcode: string): Promise<ListedTitle[]> {
  const { rows } = await sql<ListedTitle>`select ${LISTED} from titles
    where id in (select title_id from copies where barcode in (${barcode}, upper(${barcode})))`.execute(db);
  return rows;
}

export async function titlesOfWork(db: Db, workId: string): Promise<ListedTitle[]> {
  return (await sql<ListedTitle>`select ${LISTED} from titles where work_id = ${workId} order by id`.execute(db)).rows;
}

export type ExportedTitle = TitleRow & { holdings: [library: string, callNumber: string, copies: number][] | null };

/** The next titles after an id, each with its copies counted by library and call number. */
export async function titlesToExport(db: Db, afterId: string, limit: number): Promise<ExportedTitle[]> {
  const { rows } = await sql<ExportedTitle>`
    select titles.*, (
      select json_agg(json_build_array(library, call_number, copies) order by first)
      from (
        select (select coalesce(code, name) from libraries where id = library_id) as library, call_number,
          count(*) as copies, min(id) as first
        from copies where title_id = titles.id and state <> 'withdrawn' group by library_id, call_number
      ) as shelves
    ) as holdings
    from titles where id > ${afterId} and not withdrawn order by id limit ${limit}`.execute(db);
  return rows;
}
