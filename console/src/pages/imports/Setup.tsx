import { figure } from '@library/domain/counts';
import type { ImportJob, ImportOptions, ImportPreview } from '@library/domain/schemas/imports';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { postJson } from '../../api/http';
import { Button } from '../../components/kit/Button';
import { Panel } from '../../components/kit/Page';
import { Answered, Notice } from '../../components/kit/States';
import { Table } from '../../components/kit/Table';
import { useAction } from '../../hooks/useAction';
import { STEADY } from '../../hooks/useAnswer';
import { Report } from './Report';
import { BranchSettings, FileSettings } from './Settings';

function Sample({ headers, rows }: NonNullable<ImportPreview['sample']>): ReactElement {
  const columns = headers.map((header, place) => ({
    header,
    cell: (row: string[]) => (
      <span className={`line-clamp-2 ${row.length < headers.length ? 'text-ink-soft italic' : ''}`}>{row[place]}</span>
    ),
  }));
  return <Table label="First records" columns={columns} rows={rows} empty="The file has no records." />;
}

/** How a file will be read, with a preview that follows every change. */
export function Setup({ job, onStarted }: { job: ImportJob; onStarted: () => void }): ReactElement {
  const path = `/staff/imports/${job.id}`;
  const [options, setOptions] = useState(job.options);
  const change = (changes: ImportOptions): void => setOptions({ ...options, ...changes });
  const query = useQuery({
    queryKey: [path, 'preview', options],
    queryFn: () => postJson<ImportPreview>(`${path}/preview`, options),
    placeholderData: keepPreviousData,
    ...STEADY,
  });
  const start = useAction(() => postJson(`${path}/run`, options).then(onStarted));
  return (
    <Answered query={query}>
      {(preview) => {
        const { trial, sample, problem } = preview;
        const unknown = [trial, job.report].flatMap((report) => report?.unknownBranches ?? []);
        return (
          <>
            <FileSettings preview={preview} options={options} onChange={change} />
            <BranchSettings unknown={unknown} options={options} onChange={change} />
            <Panel
              title="Preview"
              about={
                trial &&
                `What the first ${trial.read === 1 ? 'record' : `${figure(trial.read)} records`} would do. Nothing is saved yet.`
              }
              actions={
                <Button
                  look="filled"
                  disabled={!trial || query.isPlaceholderData}
                  busy={start.isPending}
                  onClick={() => start.mutate()}
                >
                  Start the import
                </Button>
              }
            >
              {problem && <Notice>{problem}</Notice>}
              {sample && sample.headers.length > 0 && <Sample {...sample} />}
              {trial && <Report report={trial} />}
            </Panel>
          </>
        );
      }}
    </Answered>
  );
}
