import { ScanBarcode } from 'lucide-react';
import { useEffect, useId, useRef, useState, type FormEvent, type ReactElement } from 'react';
import { Button } from '../../components/kit/Button';
import { Notice } from '../../components/kit/States';

const MAX_FAILURES_SHOWN = 5;

interface Props {
  label: string;
  /** Called for one scan at a time, in the order of scanning. What it throws is shown below the field. */
  onScan: (code: string) => Promise<void>;
  onEscape?: () => void;
}

/** Takes what a scanner types. It is ready for the next scan at once, and catches one made while the focus is elsewhere. */
export function ScanField({ label, onScan, onEscape }: Props): ReactElement {
  const id = useId();
  const input = useRef<HTMLInputElement>(null);
  const lastScan = useRef(Promise.resolve());
  const [pending, setPending] = useState(0);
  const [failures, setFailures] = useState<string[]>([]);

  useEffect(() => {
    input.current?.focus();
    const onKey = ({ key, ctrlKey, metaKey, target }: KeyboardEvent): void => {
      const typing = (target as Element).closest('input, textarea, dialog');
      if (/^\S$/.test(key) && !ctrlKey && !metaKey && !typing) input.current?.focus();
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, []);

  function submit(event: FormEvent): void {
    event.preventDefault();
    const field = input.current!;
    const code = field.value.trim();
    field.value = '';
    field.focus();
    if (!code) return;
    // In a quick run of scans, one's failure stays in view while the rest go through.
    if (pending === 0) setFailures([]);
    setPending((count) => count + 1);
    lastScan.current = lastScan.current
      .then(() => onScan(code))
      .catch(({ message }: Error) => {
        const failure = message.includes(code) ? message : `${code}: ${message}`;
        setFailures((earlier) => [...new Set([failure, ...earlier])].slice(0, MAX_FAILURES_SHOWN));
      })
      .finally(() => setPending((count) => count - 1));
  }

  return (
    <form onSubmit={submit} className="flex min-w-0 flex-1 basis-80 flex-col gap-1.5">
      <label htmlFor={id} className="font-medium">
        {label}
      </label>
      <div className="relative flex gap-2">
        <ScanBarcode aria-hidden size={20} className="absolute top-3.5 left-3.5 text-ink-soft" />
        <input
          id={id}
          ref={input}
          autoComplete="off"
          spellCheck={false}
          maxLength={200}
          placeholder="Scan, or type and press Enter"
          onKeyDown={({ key }) => {
            if (key !== 'Escape') return;
            setFailures([]);
            onEscape?.();
          }}
          className="control h-12 pl-11 text-base"
        />
        <Button type="submit" look="filled">
          Enter
        </Button>
      </div>
      {failures.map((failure) => (
        <div key={failure} className="mt-1.5">
          <Notice>{failure}</Notice>
        </div>
      ))}
    </form>
  );
}
