import { figure } from '@library/domain/counts';
import type { Page } from '@library/domain/schemas/common';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import type { PagedList } from '../../hooks/usePagedList';
import { Button, IconButton } from './Button';
import { Answered, Empty } from './States';

export interface Column<Row> {
  header: string;
  cell: (row: Row) => ReactNode;
  /** For numbers and buttons. */
  right?: boolean;
}

interface TableProps<Row> {
  /** Its name for screen readers. */
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  /** By default a row's `id`, or its position. */
  keyOf?: (row: Row) => string;
  /** Makes the first cell a button, and the whole row clickable. */
  onOpen?: (row: Row) => void;
  empty: ReactNode;
  footer?: ReactNode;
}

const onControl = (event: MouseEvent): boolean =>
  Boolean((event.target as Element).closest('a, button, input, select, dialog'));

export function Table<Row>({ label, columns, rows, keyOf, onOpen, empty, footer }: TableProps<Row>): ReactElement {
  const aligned = ({ right }: Column<Row>): string => `px-4 ${right ? 'text-right tabular-nums' : 'text-left'}`;
  return (
    <div className="surface overflow-hidden">
      {rows.length === 0 ? (
        <Empty>{empty}</Empty>
      ) : (
        <div
          tabIndex={0}
          role="group"
          aria-label={`${label} table`}
          className="relative overflow-x-auto -outline-offset-2"
        >
          <table aria-label={label} className="w-full">
            <thead className="bg-canvas/60 text-xs tracking-wide text-ink-soft uppercase">
              <tr>
                {columns.map((column) => (
                  <th
                    key={column.header}
                    scope="col"
                    className={`py-3 font-semibold whitespace-nowrap ${aligned(column)}`}
                  >
                    {column.header}
                  </th>
                ))}
              </tr>
            </thead>
            <tbody>
              {rows.map((row, position) => (
                <tr
                  key={keyOf?.(row) ?? (row as { id?: string }).id ?? position}
                  onClick={onOpen && ((event) => onControl(event) || onOpen(row))}
                  className={`border-t border-line ${onOpen ? 'cursor-pointer hover:bg-parchment' : ''}`}
                >
                  {columns.map((column, index) => (
                    <td key={column.header} className={`h-11 max-w-md py-1.5 wrap-break-word ${aligned(column)}`}>
                      {onOpen && index === 0 ? (
                        <button
                          type="button"
                          onClick={() => onOpen(row)}
                          className="max-w-full text-left font-medium hover:text-accent"
                        >
                          {column.cell(row)}
                        </button>
                      ) : (
                        column.cell(row)
                      )}
                    </td>
                  ))}
                </tr>
              ))}
            </tbody>
          </table>
        </div>
      )}
      {footer}
    </div>
  );
}

/** `more` says that `total` is only a lower bound. */
export function Pager({
  of,
  onPage,
}: {
  of: Page<unknown> & { more?: boolean };
  onPage: (page: number) => void;
}): ReactElement | null {
  const { items, total, page, pageSize, more } = of;
  if (items.length === 0) return null;
  const before = (page - 1) * pageSize;
  const [first, last, all] = [before + 1, before + items.length, total].map(figure);
  return (
    <nav aria-label="Pages" className="flex items-center gap-1 border-t border-line py-1 pr-2 pl-4 text-ink-soft">
      <p role="status" className="flex-1 tabular-nums">{`${first}–${last} of ${more ? 'at least ' : ''}${all}`}</p>
      <IconButton icon={ChevronLeft} label="Previous page" disabled={page === 1} onClick={() => onPage(page - 1)} />
      <IconButton
        icon={ChevronRight}
        label="Next page"
        disabled={page * pageSize >= total}
        onClick={() => onPage(page + 1)}
      />
    </nav>
  );
}

/** The table of a `usePagedList`, with its loading and failed states and its pager. */
export function PagedTable<Row>({
  list,
  empty,
  uncounted,
  ...table
}: Omit<TableProps<Row>, 'rows' | 'footer'> & {
  list: PagedList<Row>;
  /** The total is exact only on the last page. */
  uncounted?: boolean;
}): ReactElement {
  const turnTo = (page: number): void => list.setFilter('page', page > 1 ? String(page) : '');
  return (
    <Answered query={list.query}>
      {(page) => (
        <Table
          {...table}
          rows={page.items}
          empty={page.page > 1 ? <Button onClick={() => turnTo(1)}>Back to the first page</Button> : empty}
          footer={
            <Pager of={uncounted ? { ...page, more: page.total > page.page * page.pageSize } : page} onPage={turnTo} />
          }
        />
      )}
    </Answered>
  );
}
