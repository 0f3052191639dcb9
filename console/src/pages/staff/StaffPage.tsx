import type { List } from '@library/domain/schemas/common';
import type { StaffAccount } from '@library/domain/schemas/staff';
import { Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/kit/Badge';
import { Button } from '../../components/kit/Button';
import { Page } from '../../components/kit/Page';
import { Answered } from '../../components/kit/States';
import { Table } from '../../components/kit/Table';
import { useAnswer } from '../../hooks/useAnswer';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { ROLE_NAMES } from '../../hooks/useStaff';
import { StaffDrawer } from './StaffDrawer';

export default function StaffPage(): ReactElement {
  const accounts = useAnswer<List<StaffAccount>>('/staff/accounts');
  const { nameOf } = useLibraryChoices();
  const [open, setOpen] = useState<{ account?: StaffAccount }>();
  return (
    <Page
      title="Staff accounts"
      about="Administrators run the whole region. Librarians work at their own libraries."
      actions={
        <Button look="filled" icon={Plus} onClick={() => setOpen({})}>
          Add account
        </Button>
      }
    >
      <Answered query={accounts}>
        {({ items }) => (
          <Table
            label="Staff accounts"
            rows={items}
            onOpen={(account) => setOpen({ account })}
            empty="No accounts"
            columns={[
              { header: 'User name', cell: ({ username }) => username },
              {
                header: 'Role',
                cell: ({ role }) => <Badge tone={role === 'admin' ? 'accent' : 'plain'}>{ROLE_NAMES[role]}</Badge>,
              },
              {
                header: 'Libraries',
                cell: ({ role, libraryIds }) =>
                  role === 'admin' ? 'All' : libraryIds.map(nameOf).join(', ') || 'None yet',
              },
            ]}
          />
        )}
      </Answered>
      {open && <StaffDrawer {...open} onClose={() => setOpen(undefined)} />}
    </Page>
  );
}
