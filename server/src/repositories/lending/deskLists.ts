import { PAGE_SIZE } from '@library/domain/limits';
import type { DeskList, DeskTask } from '@library/domain/schemas/desk';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';
import { atLibraries, type LibraryScope } from './places';
import { IS_IN_LINE } from './reservations';

/** Each list as rows of `task_id`, `copy_id`, `reserved_for` and `at`, with the `rank` that it is read in. */
const TASKS: Record<DeskList, (scope: LibraryScope) => RawBuilder<unknown>> = {
  // A library's first shelf copy of a title pairs with the first in line, its second with the second, and so on.
  'to-fetch': (scope) => sql`
    with shelf as (
      select id, title_id, call_number, row_number() over (partition by title_id, library_id order by id) as place
      from copies
      where state = 'on_shelf' and ${atLibraries('library_id', scope)} and title_id = any(array(
        select title_id from reservations where state = 'waiting' and copy_id is null and pickup_library_id is not null))
    )
    select line.id as task_id, shelf.id as copy_id, b.name as reserved_for, line.created_at as at,
      shelf.call_number as rank
    from shelf, lateral (
      select r.id, r.pickup_library_id, r.created_at from reservations r
      where r.title_id = shelf.title_id and ${IS_IN_LINE} order by r.id offset shelf.place - 1 limit 1
    ) line left join libraries b on b.id = line.pickup_library_id`,
  ready: (scope) => sql`
    select r.id as task_id, r.copy_id, m.name as reserved_for, r.ready_until as at, m.name as rank
    from reservations r join members m on m.id = r.member_id
    where r.state = 'ready' and r.copy_id is not null and ${atLibraries('r.pickup_library_id', scope)}`,
  'to-clear': (scope) => sql`
    select copy_id as task_id, copy_id, null::text as reserved_for, since as at, since as rank
    from copies_to_clear where ${atLibraries('library_id', scope)}`,
};

/** As many of a title's line are paired as the best-stocked library has copies. Most lines have one member. */
const countToFetch = (scope: LibraryScope): RawBuilder<{ total: number }> => {
  const shelf = sql`from copies where title_id = line.title_id and state = 'on_shelf' and ${atLibraries('library_id', scope)}`;
  return sql`
    select coalesce(sum(case when waiting = 1 then (select 1 ${shelf} limit 1)
      else (select least(waiting, count(*)) ${shelf} group by library_id order by 1 desc limit 1) end), 0)::int as total
    from (select r.title_id, count(*) as waiting from reservations r
      where ${IS_IN_LINE} and r.pickup_library_id is not null group by r.title_id order by r.title_id) line`;
};

export async function countTasks(db: Db, list: DeskList, scope: LibraryScope): Promise<number> {
  const counted =
    list === 'to-fetch'
      ? countToFetch(scope)
      : sql<{ total: number }>`select count(*)::int as total from (${TASKS[list](scope)}) task`;
  return (await counted.execute(db)).rows[0]!.total;
}

export type TaskRow = Omit<DeskTask, 'at'> & { at: Date; total: number };

export async function pageTasks(db: Db, list: DeskList, libraryId: string, page: number): Promise<TaskRow[]> {
  const { rows } = await sql<TaskRow>`
    select c.barcode, concat_ws(', ', t.title, nullif(t.volume, '')) as title, t.author, c.call_number,
      task.reserved_for, task.at, task.total
    from (select *, (count(*) over ())::int as total from (${TASKS[list]([libraryId])}) every_task
      order by rank, task_id limit ${PAGE_SIZE} offset ${(page - 1) * PAGE_SIZE}) task
    join copies c on c.id = task.copy_id join titles t on t.id = c.title_id
    order by rank, task_id`.execute(db);
  return rows;
}

export async function countOverdue(db: Db, scope: LibraryScope, now: Date): Promise<number> {
  const counted = db
    .selectFrom('loans')
    .select(sql<number>`count(*)::int`.as('total'))
    .where(sql<boolean>`returned_at is null and kind = 'print' and due_at < ${now}`)
    .where(atLibraries('library_id', scope));
  return (await counted.executeTakeFirstOrThrow()).total;
}
