import type { EResource } from '@library/domain/schemas/eresource';
import { BookOpen, Headphones } from 'lucide-react';
import type { ReactElement } from 'react';

const SIZES = { row: 'h-12 w-8 rounded', drawer: 'h-36 w-24 rounded-lg' };

interface Props {
  of: Pick<EResource, 'coverUrl' | 'format'>;
  size: keyof typeof SIZES;
}

export function Cover({ of: { coverUrl, format }, size }: Props): ReactElement {
  const frame = `${SIZES[size]} shrink-0 border border-line bg-canvas`;
  if (coverUrl) return <img src={coverUrl} alt={size === 'row' ? '' : 'Cover'} className={`${frame} object-contain`} />;
  const Icon = format === 'audiobook' ? Headphones : BookOpen;
  return (
    <span className={`${frame} grid place-items-center text-ink-soft`}>
      <Icon aria-hidden size={size === 'row' ? 16 : 32} strokeWidth={1.5} />
    </span>
  );
}
