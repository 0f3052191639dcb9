import { MINUTE_MS } from '@library/domain/limits';
import type { DeskList, DeskTask } from '@library/domain/schemas/desk';
import type { ReactElement } from 'react';
import { PagedTable, type Column } from '../../components/kit/Table';
import { useDates } from '../../hooks/useDates';
import { usePagedList } from '../../hooks/usePagedList';
import { CheckInPanel } from './CheckInPanel';

interface Wording {
  label: string;
  about: string;
  empty: string;
  /** The headers of the last two columns. */
  reservedFor?: string;
  at: string;
}

const WORDING: Record<DeskList, Wording> = {
  'to-fetch': {
    label: 'To fetch',
    about: 'Members are waiting for these. Fetch any copy of each from the shelves and scan it above.',
    empty: 'Nothing to fetch.',
    reservedFor: 'Pickup',
    at: 'Reserved',
  },
  ready: {
    label: 'Ready',
    about: "These are on the hold shelf. To hand one over, scan the member's card and then the copy under Lend.",
    empty: 'Nothing is waiting to be picked up.',
    reservedFor: 'Held for',
    at: 'Until',
  },
  'to-clear': {
    label: 'To clear',
    about: 'Their reservations lapsed or were cancelled. Take each off the hold shelf and scan it above.',
    empty: 'Nothing to clear.',
    at: 'Since',
  },
};

export function TaskList({ path, list }: { path: string; list: DeskList }): ReactElement {
  const tasks = usePagedList<DeskTask>(`${path}/${list}`, {}, { refetchInterval: MINUTE_MS });
  const { moment } = useDates();
  const { label, about, empty, reservedFor, at } = WORDING[list];
  const columns: Column<DeskTask>[] = [
    { header: 'Title', cell: ({ title }) => <span className="font-medium">{title}</span> },
    { header: 'Author', cell: ({ author }) => author },
    { header: 'Call number', cell: ({ callNumber }) => callNumber },
    { header: 'Barcode', cell: ({ barcode }) => barcode },
    ...(reservedFor ? [{ header: reservedFor, cell: (task: DeskTask) => task.reservedFor }] : []),
    { header: at, cell: (task) => moment(task.at) },
  ];
  const table = (
    <>
      <p className="text-ink-soft">{about}</p>
      <PagedTable label={label} list={tasks} columns={columns} keyOf={({ barcode }) => barcode} empty={empty} />
    </>
  );
  return list === 'ready' ? table : <CheckInPanel path={path}>{table}</CheckInPanel>;
}
