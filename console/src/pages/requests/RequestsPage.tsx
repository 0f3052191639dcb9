import { REQUEST_STATE_NAMES, REQUEST_STATES } from '@library/domain/requests';
import type { QueuedRequest } from '@library/domain/schemas/request';
import { useState, type ReactElement } from 'react';
import { ChoiceFilter, Filters } from '../../components/kit/Filters';
import { Page } from '../../components/kit/Page';
import { PagedTable } from '../../components/kit/Table';
import { useDates } from '../../hooks/useDates';
import { usePagedList } from '../../hooks/usePagedList';
import { RequestDrawer, StateBadge } from './RequestDrawer';

const STATES = [
  { value: 'open', label: 'All open requests' },
  ...REQUEST_STATES.map((value) => ({ value, label: REQUEST_STATE_NAMES[value] })),
];

export default function RequestsPage(): ReactElement {
  const list = usePagedList<QueuedRequest>('/staff/requests', { state: 'open' });
  const [open, setOpen] = useState<QueuedRequest>();
  const { day } = useDates();
  return (
    <Page title="Purchase requests" about="Books that members of your libraries would like bought.">
      <Filters>
        <ChoiceFilter list={list} name="state" label="Show" choices={STATES} />
      </Filters>
      <PagedTable
        label="Purchase requests"
        list={list}
        onOpen={setOpen}
        empty="No requests here."
        columns={[
          { header: 'Title', cell: ({ title }) => title },
          { header: 'Author', cell: ({ author }) => author },
          { header: 'Member', cell: ({ memberName }) => memberName },
          { header: 'Library', cell: ({ libraryName }) => libraryName },
          { header: 'Asked', cell: ({ createdAt }) => day(createdAt) },
          { header: 'State', cell: ({ state }) => <StateBadge state={state} /> },
        ]}
      />
      {open && <RequestDrawer request={open} onClose={() => setOpen(undefined)} />}
    </Page>
  );
}
