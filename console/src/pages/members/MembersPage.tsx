import type { MemberListing } from '@library/domain/schemas/memberAdmin';
import { Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Button, DownloadButton } from '../../components/kit/Button';
import { ChoiceFilter, Filters, SearchFilter } from '../../components/kit/Filters';
import { Drawer } from '../../components/kit/Overlays';
import { Page } from '../../components/kit/Page';
import { PagedTable } from '../../components/kit/Table';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { usePagedList } from '../../hooks/usePagedList';
import { useIsAdmin } from '../../hooks/useStaff';
import { ConsentBadge, STATUS_CHOICES, StatusBadge } from './badges';
import { MemberDrawer } from './MemberDrawer';
import { MemberForm } from './MemberForm';

export default function MembersPage(): ReactElement {
  const list = usePagedList<MemberListing>('/staff/members');
  const libraries = useLibraryChoices();
  const [open, setOpen] = useState<MemberListing | 'new'>();
  const close = (): void => setOpen(undefined);
  return (
    <Page
      title="Members"
      about={
        useIsAdmin() ? undefined : 'Those whose home library is one of yours. The desk serves any member of the region.'
      }
      actions={
        <>
          <DownloadButton href={`/staff/members.csv?${new URLSearchParams(list.filters)}`}>Export CSV</DownloadButton>
          <Button look="filled" icon={Plus} onClick={() => setOpen('new')}>
            Add member
          </Button>
        </>
      }
    >
      <Filters>
        <SearchFilter list={list} name="q" label="Find by name or member ID" />
        <ChoiceFilter list={list} name="library" label="Library" any="All libraries" choices={libraries.own} />
        <ChoiceFilter list={list} name="status" label="Status" any="Any status" choices={STATUS_CHOICES} />
      </Filters>
      <PagedTable
        label="Members"
        list={list}
        onOpen={setOpen}
        empty={
          Object.keys(list.filters).length
            ? 'No members match. Try fewer letters or filters.'
            : 'No members yet. Add one, or import a list.'
        }
        columns={[
          { header: 'Name', cell: ({ name }) => name },
          { header: 'Member ID', cell: ({ memberNo }) => memberNo },
          { header: 'Home library', cell: ({ homeLibraryId }) => libraries.nameOf(homeLibraryId) },
          { header: 'Consent', cell: ConsentBadge },
          { header: 'Status', cell: StatusBadge },
        ]}
      />
      {open === 'new' ? (
        <Drawer title="Add member" onClose={close}>
          <MemberForm onSaved={close} />
        </Drawer>
      ) : (
        open && <MemberDrawer listed={open} onClose={close} />
      )}
    </Page>
  );
}
