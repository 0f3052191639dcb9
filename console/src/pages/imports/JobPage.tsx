import type { ImportJob } from '@library/domain/schemas/imports';
import { ArrowLeft, RotateCw } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { deleteJson, postJson } from '../../api/http';
import { Button, DownloadButton, LinkButton } from '../../components/kit/Button';
import { Confirm } from '../../components/kit/Overlays';
import { Page, Panel } from '../../components/kit/Page';
import { Answered, Notice } from '../../components/kit/States';
import { Progress } from '../../components/kit/Upload';
import { useAction } from '../../hooks/useAction';
import { useAnswer } from '../../hooks/useAnswer';
import { KINDS, POLL_MS, StateBadge } from './kinds';
import { Report } from './Report';
import { Setup } from './Setup';

const SAFE_TO_REPEAT = 'What it had saved is kept, and running it again doubles nothing.';
const UNFINISHED: Partial<Record<ImportJob['state'], string>> = {
  interrupted: `The server restarted before this import finished. ${SAFE_TO_REPEAT}`,
  stopped: `This import was stopped. ${SAFE_TO_REPEAT}`,
};

function Outcome({ job, onChangeSettings }: { job: ImportJob; onChangeSettings: () => void }): ReactElement {
  const path = `/staff/imports/${job.id}`;
  const stop = useAction(() => postJson(`${path}/stop`));
  const again = useAction(() => postJson(`${path}/run`, job.options));
  const running = job.state === 'running';
  const actions = running ? (
    <Button busy={stop.isPending} onClick={() => stop.mutate()}>
      Stop
    </Button>
  ) : (
    <>
      {job.hasRejectedRows && <DownloadButton href={`${path}/rejected`}>Download rejected rows</DownloadButton>}
      {job.hasFile && <Button onClick={onChangeSettings}>Change settings</Button>}
      {job.hasFile && job.state !== 'done' && (
        <Button look="filled" icon={RotateCw} busy={again.isPending} onClick={() => again.mutate()}>
          Run again
        </Button>
      )}
    </>
  );
  return (
    <Panel title={running ? 'Progress' : 'Result'} about={<StateBadge state={job.state} />} actions={actions}>
      {running && <Progress label="Importing. You can leave this page." share={job.share} />}
      {job.failure && <Notice>{job.failure}</Notice>}
      {UNFINISHED[job.state] && <Notice tone="caution">{UNFINISHED[job.state]}</Notice>}
      {!job.hasFile && <p className="text-ink-soft">The uploaded file has been deleted from the server.</p>}
      {job.report && <Report report={job.report} />}
    </Panel>
  );
}

export function JobPage({ id }: { id: string }): ReactElement {
  const path = `/staff/imports/${encodeURIComponent(id)}`;
  const query = useAnswer<ImportJob>(path, undefined, {
    refetchInterval: ({ state }) => (state.data?.state === 'running' ? POLL_MS : false),
  });
  const [changing, setChanging] = useState(false);
  const [removing, setRemoving] = useState(false);
  const navigate = useNavigate();
  return (
    <Answered query={query}>
      {(job) => (
        <Page
          title={job.fileName}
          about={`${KINDS[job.kind].name} import`}
          actions={
            <>
              <LinkButton look="quiet" icon={ArrowLeft} to="/imports">
                All imports
              </LinkButton>
              {job.state !== 'running' && <Button onClick={() => setRemoving(true)}>Remove</Button>}
            </>
          }
        >
          {job.hasFile && (job.state === 'draft' || changing) ? (
            <Setup job={job} onStarted={() => setChanging(false)} />
          ) : (
            <Outcome job={job} onChangeSettings={() => setChanging(true)} />
          )}
          {removing && (
            <Confirm
              title="Remove this import?"
              confirmLabel="Remove"
              done="Import removed"
              onConfirm={() => deleteJson(path).then(() => navigate('/imports'))}
              onClose={() => setRemoving(false)}
            >
              Its file and report are deleted. Records that it has saved stay.
            </Confirm>
          )}
        </Page>
      )}
    </Answered>
  );
}
