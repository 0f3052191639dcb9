import type { ImportKind, ImportSummary } from '@library/domain/schemas/imports';
import type { ReactElement } from 'react';
import { Badge, type Tone } from '../../components/kit/Badge';

export const KINDS: Record<ImportKind, { name: string; hint: string }> = {
  libraries: { name: 'Libraries', hint: 'CSV with a name column. Import these first.' },
  catalogue: { name: 'Catalogue', hint: 'MARC 21, MARCXML, or CSV with a title column' },
  members: { name: 'Members', hint: 'CSV with member no, name and password' },
};

const STATES: Record<ImportSummary['state'], [string, Tone]> = {
  draft: ['Not started', 'plain'],
  running: ['Running', 'accent'],
  done: ['Finished', 'good'],
  failed: ['Failed', 'bad'],
  stopped: ['Stopped', 'caution'],
  interrupted: ['Interrupted', 'caution'],
};

export const POLL_MS = 700;

export function StateBadge({ state }: Pick<ImportSummary, 'state'>): ReactElement {
  const [label, tone] = STATES[state];
  return <Badge tone={tone}>{label}</Badge>;
}
