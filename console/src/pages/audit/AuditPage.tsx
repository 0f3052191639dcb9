import type { AuditEntry } from '@library/domain/schemas/staff';
import type { ReactElement } from 'react';
import { DayFilter, Filters, SearchFilter } from '../../components/kit/Filters';
import { Page } from '../../components/kit/Page';
import { PagedTable } from '../../components/kit/Table';
import { useDates } from '../../hooks/useDates';
import { usePagedList } from '../../hooks/usePagedList';

export default function AuditPage(): ReactElement {
  const list = usePagedList<AuditEntry>('/staff/audit');
  const { moment } = useDates();
  return (
    <Page
      title="Audit log"
      about="Every change that staff make, and every look at a member's loans. Nobody can edit it here."
    >
      <Filters>
        <SearchFilter list={list} name="q" label="Find whole words, such as a user name or member 17" />
        <DayFilter list={list} name="until" label="Up to" />
      </Filters>
      <PagedTable
        label="Audit log"
        list={list}
        empty="No entries match."
        columns={[
          {
            header: 'When',
            cell: ({ at }) => (
              <time dateTime={at} className="whitespace-nowrap text-ink-soft">
                {moment(at)}
              </time>
            ),
          },
          { header: 'Who', cell: ({ staffName }) => staffName },
          { header: 'What', cell: ({ action }) => action },
          { header: 'Concerning', cell: ({ subject }) => subject },
        ]}
      />
    </Page>
  );
}
