import { E_FORMATS } from '@library/domain/eresources';
import { formatName } from '@library/domain/formats';
import type { EResource, MediaUpload } from '@library/domain/schemas/eresource';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/kit/Badge';
import { ChoiceFilter, Filters, SearchFilter } from '../../components/kit/Filters';
import { Page } from '../../components/kit/Page';
import { PagedTable, type Column } from '../../components/kit/Table';
import { Upload } from '../../components/kit/Upload';
import { usePagedList } from '../../hooks/usePagedList';
import { Cover } from './Cover';
import { EResourceDrawer } from './EResourceDrawer';
import { MEDIA_PICKER } from './FileSummary';
import { NewEResource } from './NewEResource';

const FORMAT_CHOICES = E_FORMATS.map((format) => ({ value: format, label: formatName(format) }));

const COLUMNS: Column<EResource>[] = [
  {
    header: 'Title',
    cell: (row) => (
      <span className="flex items-center gap-3">
        <Cover of={row} size="row" />
        <span className="line-clamp-2">{row.title}</span>
        {row.withdrawn && <Badge>Withdrawn</Badge>}
      </span>
    ),
  },
  { header: 'Author', cell: (row) => row.author },
  { header: 'Format', cell: (row) => <Badge>{formatName(row.format)}</Badge> },
  { header: 'Licences', right: true, cell: (row) => row.licences },
  { header: 'On loan', right: true, cell: (row) => row.activeLoans },
  { header: 'Holds', right: true, cell: (row) => (row.holds ? <Badge tone="caution">{row.holds}</Badge> : 0) },
];

export default function EresourcesPage(): ReactElement {
  const list = usePagedList<EResource>('/staff/eresources');
  const [upload, setUpload] = useState<MediaUpload>();
  const [openId, setOpenId] = useState<string>();
  const filtered = Boolean(list.filters.q || list.filters.format);
  return (
    <Page title="E-resources" about="E-books and audiobooks, lent to members across the region.">
      <Upload<MediaUpload>
        {...MEDIA_PICKER}
        label="Upload an e-book or audiobook"
        path="/staff/eresources/uploads"
        onDone={setUpload}
      />
      <Filters>
        <SearchFilter list={list} name="q" label="Title, author or ISBN" />
        <ChoiceFilter list={list} name="format" label="Format" any="All formats" choices={FORMAT_CHOICES} />
      </Filters>
      <PagedTable
        label="E-resources"
        list={list}
        columns={COLUMNS}
        keyOf={(row) => row.titleId}
        onOpen={(row) => setOpenId(row.titleId)}
        empty={filtered ? 'No e-resources match.' : 'No e-resources yet. Upload a file to add the first.'}
      />
      {upload && <NewEResource upload={upload} onOpen={setOpenId} onClose={() => setUpload(undefined)} />}
      {openId && <EResourceDrawer titleId={openId} onClose={() => setOpenId(undefined)} />}
    </Page>
  );
}
