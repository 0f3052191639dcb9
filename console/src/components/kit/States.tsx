import { Inbox, LoaderCircle } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { TONES, type Tone } from './Badge';
import { Button } from './Button';

const STATE = 'flex flex-col items-center gap-3 px-6 py-12 text-center';

/** A message in the flow of a page. Errors, the default, are announced at once. */
export function Notice({ tone = 'bad', children }: { tone?: Tone; children: ReactNode }): ReactElement {
  return (
    <div
      role={tone === 'bad' ? 'alert' : 'status'}
      className={`rounded-lg border-l-4 px-4 py-3 wrap-break-word ${TONES[tone]}`}
    >
      {children}
    </div>
  );
}

export function Loading(): ReactElement {
  return (
    <div role="status" aria-label="Loading" className={STATE}>
      <LoaderCircle aria-hidden className="animate-spin text-accent" />
    </div>
  );
}

export function Empty({ children }: { children: ReactNode }): ReactElement {
  return (
    <div role="status" className={`${STATE} text-ink-soft`}>
      <Inbox aria-hidden size={40} strokeWidth={1.25} className="text-line-strong" />
      {children}
    </div>
  );
}

export function Failure({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  return (
    <div role="alert" className={STATE}>
      <p className="font-medium text-bad">{message}</p>
      <Button onClick={onRetry}>Retry</Button>
    </div>
  );
}

interface AnsweredProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A query's answer, or its loading or failed state. A failed refresh leaves the answer, and any form in it, in place. */
export function Answered<Data>({ query: { data, error, refetch }, children }: AnsweredProps<Data>): ReactElement {
  return (
    <>
      {error && <Failure message={error.message} onRetry={() => void refetch()} />}
      {data === undefined ? !error && <Loading /> : children(data)}
    </>
  );
}
