import type { MemberListing } from '@library/domain/schemas/memberAdmin';
import type { ReactElement } from 'react';
import { Badge } from '../../components/kit/Badge';

const STATUS_NAMES = { active: 'Active', suspended: 'Suspended' };
export const STATUS_CHOICES = Object.entries(STATUS_NAMES).map(([value, label]) => ({ value, label }));

export function StatusBadge({ status }: Pick<MemberListing, 'status'>): ReactElement {
  return <Badge tone={status === 'active' ? 'good' : 'bad'}>{STATUS_NAMES[status]}</Badge>;
}

export function ConsentBadge({ consentGiven }: Pick<MemberListing, 'consentGiven'>): ReactElement {
  return <Badge tone={consentGiven ? 'plain' : 'caution'}>{consentGiven ? 'Given' : 'Not given'}</Badge>;
}
