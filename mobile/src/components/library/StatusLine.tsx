import type { OpenStatus } from '@library/domain/hours/status';
import type { ReactElement } from 'react';
import { Text } from '../kit/Text';

export const STATUS_TONES = { open: 'good', closing: 'caution', closed: 'bad', unknown: 'plain' } as const;

/** What to add to a status: whether staff are there, and why the day is unusual. */
export const statusRemarks = ({ staffing, note }: OpenStatus): string => [staffing, note].filter(Boolean).join(' · ');

export function StatusLine({ status }: { status: OpenStatus }): ReactElement {
  const tone = STATUS_TONES[status.state];
  const remarks = statusRemarks(status);
  return (
    <Text kind="chip" ink="inkSoft">
      <Text kind="chip" ink={tone === 'plain' ? 'inkSoft' : tone} style={{ fontWeight: '700' }}>
        {status.label}
      </Text>
      {remarks && ` · ${remarks}`}
    </Text>
  );
}
