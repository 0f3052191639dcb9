import { counted } from '@library/domain/counts';
import type { OverdueLoan } from '@library/domain/schemas/overdue';
import type { ReactElement } from 'react';
import { Badge } from '../../components/kit/Badge';
import { PagedTable, type Column } from '../../components/kit/Table';
import { STEADY } from '../../hooks/useAnswer';
import { usePagedList } from '../../hooks/usePagedList';
import { spellDate } from './dates';

const COLUMNS: Column<OverdueLoan>[] = [
  { header: 'Title', cell: ({ title }) => <span className="font-medium">{title}</span> },
  { header: 'Barcode', cell: ({ barcode }) => barcode },
  { header: 'Member', cell: ({ memberName, memberNo }) => `${memberName} (${memberNo})` },
  { header: 'Due', cell: ({ dueDate }) => spellDate(dueDate) },
  { header: 'Late by', right: true, cell: ({ daysLate }) => <Badge tone="bad">{counted(daysLate, 'day')}</Badge> },
];

export function OverdueList({ path }: { path: string }): ReactElement {
  const loans = usePagedList<OverdueLoan>(`${path}/overdue`, {}, STEADY);
  return (
    <>
      <p className="text-ink-soft">Lent at this library and not yet back, the longest overdue first.</p>
      <PagedTable label="Overdue" list={loans} columns={COLUMNS} empty="Nothing lent here is overdue." />
    </>
  );
}
