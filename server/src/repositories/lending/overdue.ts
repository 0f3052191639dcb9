import { PAGE_SIZE } from '@library/domain/limits';
import type { OverdueLoan } from '@library/domain/schemas/overdue';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';

type OverdueRow = Omit<OverdueLoan, 'dueDate' | 'daysLate'> & { volume: string; dueAt: Date };

/** The longest overdue first. */
export async function pageOverdue(db: Db, libraryId: string, now: Date, page: number): Promise<OverdueRow[]> {
  const { rows } = await sql<OverdueRow>`
    select l.id, l.due_at, t.title, t.volume, c.barcode, m.name as member_name, m.member_no
    from (select * from loans
      where returned_at is null and kind = 'print' and due_at < ${now} and library_id = ${libraryId}
      order by due_at, id limit ${PAGE_SIZE} offset ${(page - 1) * PAGE_SIZE}) l
    join titles t on t.id = l.title_id join copies c on c.id = l.copy_id join members m on m.id = l.member_id
    order by l.due_at, l.id`.execute(db);
  return rows;
}
