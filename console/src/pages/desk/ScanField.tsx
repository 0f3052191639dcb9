import { ScanBarcode } from 'lucide-react';
import { useId, useLayoutEffect, useRef, useState, type FormEvent, type ReactElement } from 'react';
import { Button } from '../../components/kit/Button';
import { Notice } from '../../components/kit/States';

const MAX_FAILURES_SHOWN = 5;
/** Someone scanning a pile of books looks up late, so the next scans leave a failure in view for this long. */
const FAILURE_KEPT_MS = 20_000;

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
  const [failures, setFailures] = useState<{ text: string; at: number }[]>([]);

  useLayoutEffect(() => {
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
    setFailures((earlier) =>
      earlier.filter(({ text, at }) => !text.includes(code) && Date.now() - at < FAILURE_KEPT_MS),
    );
    lastScan.current = lastScan.current
      .then(() => onScan(code))
      .catch(({ message }: Error) => {
        const text = message.includes(code) ? message : `${code}: ${message}`;
        setFailures((earlier) =>
          [{ text, at: Date.now() }, ...earlier.filter((other) => other.text !== text)].slice(0, MAX_FAILURES_SHOWN),
        );
      });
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
      {failures.map(({ text }) => (
        <div key={text} className="mt-1.5">
          <Notice>{text}</Notice>
        </div>
      ))}
    </form>
  );
}
