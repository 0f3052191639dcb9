import type { List } from '@library/domain/schemas/common';
import type { Library } from '@library/domain/schemas/library';
import { foldText } from '@library/domain/text/fold';
import { Map as MapIcon, Megaphone, Plus, Trash2 } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { deleteJson } from '../../api/http';
import { Badge } from '../../components/kit/Badge';
import { Button, DownloadButton, IconButton } from '../../components/kit/Button';
import { Filters, SearchFilter } from '../../components/kit/Filters';
import { Confirm } from '../../components/kit/Overlays';
import { Page } from '../../components/kit/Page';
import { Answered } from '../../components/kit/States';
import { Pager, Table, type Column } from '../../components/kit/Table';
import { useAnswer } from '../../hooks/useAnswer';
import { useIsAdmin, useStaff } from '../../hooks/useStaff';
import { AnnounceDrawer } from './AnnounceDrawer';
import { EditingDrawer, NewLibrary, ReadingDrawer } from './LibraryDrawer';
import { OutlineDrawer } from './OutlineDrawer';
import { StatusBadge } from './StatusBadge';

const PAGE_SIZE = 20;
const REFRESH_MS = 60_000;

type Shown = { kind: 'new' | 'announce' | 'outline' } | { kind: 'library' | 'delete'; id: string; name: string };

const COLUMNS: Column<Library>[] = [
  { header: 'Name', cell: ({ name }) => name },
  { header: 'Code', cell: ({ code }) => code },
  { header: 'Address', cell: ({ address, area }) => address || area },
  { header: 'Now', cell: ({ outlook }) => <StatusBadge outlook={outlook} /> },
];

export default function LibrariesPage(): ReactElement {
  const libraries = useAnswer<List<Library>>('/libraries', undefined, { refetchInterval: REFRESH_MS });
  const isAdmin = useIsAdmin();
  const { libraryIds } = useStaff();
  const [{ q, page }, setView] = useState({ q: '', page: 1 });
  const [shown, show] = useState<Shown>();
  const onClose = (): void => show(undefined);
  const mayEdit = ({ id }: { id: string }): boolean => isAdmin || libraryIds.includes(id);

  const lastColumn: Column<Library> = {
    header: isAdmin ? 'Delete' : 'Access',
    right: true,
    cell: ({ id, name }) =>
      isAdmin ? (
        <IconButton icon={Trash2} label={`Delete ${name}`} onClick={() => show({ kind: 'delete', id, name })} />
      ) : (
        mayEdit({ id }) && <Badge tone="accent">Yours to edit</Badge>
      ),
  };

  function table({ items }: List<Library>): ReactElement {
    const found = items
      .filter(({ name, code, address, area }) =>
        foldText([name, code, address, area].join(' ')).includes(foldText(q.trim())),
      )
      .sort((a, b) => Number(mayEdit(b)) - Number(mayEdit(a)));
    const current = Math.min(page, Math.ceil(found.length / PAGE_SIZE));
    const rows = found.slice((current - 1) * PAGE_SIZE, current * PAGE_SIZE);
    return (
      <Table
        label="Libraries"
        columns={[...COLUMNS, lastColumn]}
        rows={rows}
        onOpen={({ id, name }) => show({ kind: 'library', id, name })}
        empty={q ? 'No library matches.' : 'No libraries yet. Add one, or import a directory under Imports.'}
        footer={
          <Pager
            of={{ items: rows, total: found.length, page: current, pageSize: PAGE_SIZE }}
            onPage={(page) => setView({ q, page })}
          />
        }
      />
    );
  }

  return (
    <Page
      title="Libraries"
      about="Each library’s page in the app."
      actions={
        <>
          <DownloadButton href="/staff/libraries/export">Export CSV</DownloadButton>
          {isAdmin && (
            <Button icon={MapIcon} onClick={() => show({ kind: 'outline' })}>
              Map outline
            </Button>
          )}
          <Button icon={Megaphone} onClick={() => show({ kind: 'announce' })}>
            Post a closure or notice
          </Button>
          {isAdmin && (
            <Button look="filled" icon={Plus} onClick={() => show({ kind: 'new' })}>
              Add a library
            </Button>
          )}
        </>
      }
    >
      <Filters>
        <SearchFilter
          list={{ filters: { q }, setFilter: (_name, q) => setView({ q, page: 1 }) }}
          name="q"
          label="Find by name, code or address"
        />
      </Filters>
      <Answered query={libraries}>{table}</Answered>
      {shown?.kind === 'library' &&
        (mayEdit(shown) ? (
          <EditingDrawer {...shown} onClose={onClose} />
        ) : (
          <ReadingDrawer {...shown} onClose={onClose} />
        ))}
      {shown?.kind === 'new' && (
        <NewLibrary onAdded={({ id, name }) => show({ kind: 'library', id, name })} onClose={onClose} />
      )}
      {shown?.kind === 'announce' && <AnnounceDrawer onClose={onClose} />}
      {shown?.kind === 'outline' && <OutlineDrawer onClose={onClose} />}
      {shown?.kind === 'delete' && (
        <Confirm
          title={`Delete ${shown.name}?`}
          confirmLabel="Delete"
          onConfirm={() => deleteJson(`/staff/libraries/${shown.id}`)}
          done="The library is deleted."
          onClose={onClose}
        >
          Its page, hours and photos go with it. This cannot be undone.
        </Confirm>
      )}
    </Page>
  );
}
