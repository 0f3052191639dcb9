import { FORMATS, formatName } from '@library/domain/formats';
import type { CatalogueRow } from '@library/domain/schemas/catalogue';
import { Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { Badge } from '../../components/kit/Badge';
import { Button, DownloadButton } from '../../components/kit/Button';
import { ChoiceFilter, Filters, SearchFilter } from '../../components/kit/Filters';
import { Drawer } from '../../components/kit/Overlays';
import { Page } from '../../components/kit/Page';
import { PagedTable, type Column } from '../../components/kit/Table';
import { usePagedList } from '../../hooks/usePagedList';
import { TitleDrawer } from './TitleDrawer';
import { TitleForm } from './TitleForm';
import { fullTitle, imprint } from './wording';

const COLUMNS: Column<CatalogueRow>[] = [
  { header: 'Title', cell: fullTitle },
  { header: 'Author', cell: (row) => row.author },
  { header: 'Published', cell: (row) => <span className="text-ink-soft">{imprint(row)}</span> },
  {
    header: 'Format',
    cell: (row) => (
      <Badge tone={row.format === 'print' ? 'plain' : 'accent'}>{formatName(row.format, row.medium)}</Badge>
    ),
  },
  { header: 'Copies', right: true, cell: (row) => (row.format === 'print' ? row.copies : '') },
];
const FORMAT_CHOICES = FORMATS.map((value) => ({
  value,
  label: value === 'print' ? 'Print and discs' : formatName(value),
}));

export default function CataloguePage(): ReactElement {
  const list = usePagedList<CatalogueRow>('/staff/titles');
  const [adding, setAdding] = useState(false);
  const openId = useParams()['*'];
  const { search } = useLocation();
  const navigate = useNavigate();
  const open = (id = ''): void => void navigate({ pathname: `/catalogue/${id}`, search });
  const filtered = Object.values(list.filters).some(Boolean);
  return (
    <Page
      title="Catalogue"
      about="Every title in the region, with its copies."
      actions={
        <>
          <DownloadButton href="/staff/titles/export">Export CSV</DownloadButton>
          <Button look="filled" icon={Plus} onClick={() => setAdding(true)}>
            Add a title
          </Button>
        </>
      }
    >
      <Filters>
        <SearchFilter list={list} name="q" label="Title, author, ISBN or barcode" />
        <ChoiceFilter list={list} name="format" label="Format" any="All formats" choices={FORMAT_CHOICES} />
        <ChoiceFilter
          list={list}
          name="withdrawn"
          label="Show"
          any="In the catalogue"
          choices={[{ value: 'true', label: 'Withdrawn' }]}
        />
      </Filters>
      <PagedTable
        label="Titles"
        list={list}
        columns={COLUMNS}
        uncounted={Boolean(list.filters.q) && !list.filters.withdrawn}
        onOpen={({ id }) => open(id)}
        empty={
          filtered
            ? 'No titles match. Try fewer words or filters.'
            : 'No titles yet. Add one, or import a catalogue file.'
        }
      />
      {adding && (
        <Drawer title="Add a title" onClose={() => setAdding(false)}>
          <TitleForm
            onSaved={({ id }) => {
              setAdding(false);
              open(id);
            }}
          />
        </Drawer>
      )}
      {openId && <TitleDrawer key={openId} id={openId} onOpen={open} onClose={() => open()} />}
    </Page>
  );
}
