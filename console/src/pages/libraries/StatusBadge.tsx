import { openStatus } from '@library/domain/hours/status';
import type { Outlook } from '@library/domain/schemas/hours';
import type { ReactElement } from 'react';
import { Badge } from '../../components/kit/Badge';

const TONE_OF = { open: 'good', closing: 'caution', closed: 'bad', unknown: 'plain' } as const;

export function StatusBadge({ outlook }: { outlook: Outlook | null }): ReactElement {
  const { state, label } = openStatus(outlook, Date.now());
  return <Badge tone={TONE_OF[state]}>{label}</Badge>;
}
