import { figure } from '@library/domain/counts';
import type { ImportJob, ImportKind, ImportSummary } from '@library/domain/schemas/imports';
import type { ReactElement } from 'react';
import { useNavigate, useParams } from 'react-router';
import { Page } from '../../components/kit/Page';
import { PagedTable, type Column } from '../../components/kit/Table';
import { Upload } from '../../components/kit/Upload';
import { useDates } from '../../hooks/useDates';
import { usePagedList } from '../../hooks/usePagedList';
import { JobPage } from './JobPage';
import { KINDS, POLL_MS, StateBadge } from './kinds';

function History(): ReactElement {
  const navigate = useNavigate();
  const open = ({ id }: ImportSummary): void => void navigate(`/imports/${id}`);
  const { moment } = useDates();
  const list = usePagedList<ImportSummary>('/staff/imports', undefined, {
    refetchInterval: ({ state }) => (state.data?.items.some((job) => job.state === 'running') ? POLL_MS : false),
  });
  const columns: Column<ImportSummary>[] = [
    { header: 'File', cell: (job) => job.fileName },
    { header: 'Kind', cell: (job) => KINDS[job.kind].name },
    { header: 'Uploaded', cell: (job) => `${moment(job.createdAt)} by ${job.staffName}` },
    { header: 'State', cell: (job) => <StateBadge state={job.state} /> },
    { header: 'Read', right: true, cell: ({ report }) => report && figure(report.read) },
    { header: 'Rejected', right: true, cell: ({ report }) => report && figure(report.rejectedCount) },
  ];
  return (
    <Page
      title="Imports"
      about="Choose a file, or drop it on its kind. Nothing is saved until you have checked a preview."
    >
      <div className="grid gap-4 lg:grid-cols-3">
        {(Object.keys(KINDS) as ImportKind[]).map((kind) => (
          <Upload<ImportJob>
            key={kind}
            label={`${KINDS[kind].name} file`}
            hint={KINDS[kind].hint}
            path="/staff/imports"
            params={{ kind }}
            onDone={open}
          />
        ))}
      </div>
      <PagedTable label="Imports" list={list} columns={columns} onOpen={open} empty="No imports yet." />
    </Page>
  );
}

export default function ImportsPage(): ReactElement {
  const id = useParams()['*'];
  return id ? <JobPage key={id} id={id} /> : <History />;
}
