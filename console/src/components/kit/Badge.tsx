import type { ReactElement, ReactNode } from 'react';

export const TONES = {
  plain: 'bg-line text-ink-soft',
  accent: 'bg-tint text-accent',
  good: 'bg-good-fill text-good',
  caution: 'bg-caution-fill text-caution',
  bad: 'bg-bad-fill text-bad',
};
export type Tone = keyof typeof TONES;

export function Badge({ tone = 'plain', children }: { tone?: Tone; children: ReactNode }): ReactElement {
  return (
    <span className={`inline-block rounded-full px-2.5 py-0.5 text-xs font-semibold whitespace-nowrap ${TONES[tone]}`}>
      {children}
    </span>
  );
}
