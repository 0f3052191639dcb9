import type { Holding, Title, TitleDetail } from '@library/domain/schemas/title';
import { sql } from 'kysely';
import { PREPARED } from '../db/prepared';
import type { Db } from '../db/tables';
import { licenceCounts } from './licences';
import { recentLoans } from './popularity';

export interface EditionRow extends Omit<Title, 'coverUrl' | 'addedAt'> {
  coverKey: string | null;
  addedAt: Date;
  holdings: Holding[];
  eresource: TitleDetail['eresource'];
  freeLicences: number;
}

/** Every title of the work that `titleId` belongs to, unless withdrawn; the newest edition first. */
export async function editionsBeside(db: Db, titleId: string, now: Date): Promise<EditionRow[]> {
  const { activeLoans, free } = licenceCounts(now);
  const { rows } = await sql<EditionRow>`
    select t.id, t.work_id, t.isbn, t.title, t.subtitle, t.volume, t.edition, t.author, t.contributors,
      t.original_title, t.original_author, t.publisher, t.year, t.language, t.series, t.subjects, t.category, t.format,
      t.medium, t.description, t.cover_key, t.added_at, recent.count as "loanCount30d",
      (select coalesce(json_agg(json_build_object('id', id, 'titleId', title_id::text, 'libraryId', library_id::text,
          'callNumber', call_number, 'copiesTotal', copies_total, 'copiesAvailable', copies_available)
        order by library_id), '[]') from holdings where title_id = t.id) as holdings,
      case when e.title_id is not null then json_build_object('titleId', e.title_id::text, 'licences', e.licences,
        'activeLoans', ${activeLoans}, 'fileSize', e.file_size, 'mimeType', e.mime_type) end as eresource,
      ${free} as free_licences
    from titles t
    left join eresources e on e.title_id = t.id
    cross join lateral ${recentLoans(now)} recent
    where t.work_id = (select work_id from titles where id = ${titleId}) and not t.withdrawn
    order by t.year desc nulls last, t.id ${PREPARED}`.execute(db);
  return rows;
}

export interface QueueRow {
  waiting: number;
  /** The waiting members who are not suspended, and so would be served before a newcomer. */
  ahead: number;
  ready: number;
  /** When each running e-loan ends, in milliseconds since 1970. */
  loanEnds: number[];
}

export async function queueFor(db: Db, titleId: string, now: Date): Promise<QueueRow> {
  const { rows } = await sql<QueueRow>`
    select (count(*) filter (where r.state = 'waiting'))::int as waiting,
      (count(*) filter (where r.state = 'waiting' and m.status = 'active'))::int as ahead,
      (count(*) filter (where r.state = 'ready' and r.ready_until > ${now}))::int as ready,
      to_json(array(select date_part('epoch', due_at) * 1000 from loans
        where title_id = ${titleId} and kind = 'eresource' and returned_at is null and due_at > ${now})) as loan_ends
    from reservations r join members m on m.id = r.member_id
    where r.title_id = ${titleId} and r.state in ('waiting', 'ready') ${PREPARED}`.execute(db);
  return rows[0]!;
}
