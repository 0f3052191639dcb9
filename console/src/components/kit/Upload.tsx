import { useMutation } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { UploadCloud } from 'lucide-react';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { uploadFile, type UploadOptions } from '../../api/http';
import { refreshAll } from '../../api/queries';
import { Button } from './Button';
import { Notice } from './States';

/** `share` runs from 0 to 1; without it the bar only shows that work is going on. */
export function Progress({ label, share }: { label: string; share?: number }): ReactElement {
  const percent = share === undefined ? undefined : Math.floor(share * 100);
  return (
    <div className="flex min-w-0 flex-1 flex-col gap-2">
      <p className="flex justify-between gap-4">
        <span className="truncate">{label}</span>
        {percent !== undefined && <span className="text-ink-soft tabular-nums">{percent}%</span>}
      </p>
      <div
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-line"
      >
        <div
          className={`h-full bg-accent transition-[width] ${percent === undefined ? 'animate-pulse' : ''}`}
          style={{ width: `${percent ?? 100}%` }}
        />
      </div>
    </div>
  );
}

interface PickerProps {
  label: string;
  hint?: ReactNode;
  accept?: string;
}

/** A place to choose or drop one file. */
export function FilePicker({
  label,
  hint,
  accept,
  onPick,
}: PickerProps & { onPick: (file: File) => void }): ReactElement {
  return (
    <div className="relative flex flex-col items-center gap-1 rounded-xl border-2 border-dashed border-line-strong bg-white px-6 py-7 text-center outline-offset-2 outline-accent hover:border-accent has-focus-visible:outline-2">
      <UploadCloud aria-hidden size={28} strokeWidth={1.5} className="text-accent" />
      <p className="font-medium">{label}</p>
      <p className="text-xs text-ink-soft">{hint ?? 'Choose a file, or drop it here'}</p>
      <input
        type="file"
        aria-label={label}
        accept={accept}
        className="absolute inset-0 size-full cursor-pointer opacity-0"
        onChange={({ target }) => {
          if (target.files?.[0]) onPick(target.files[0]);
          target.value = '';
        }}
      />
    </div>
  );
}

interface UploadProps<Answer> extends PickerProps, Pick<UploadOptions, 'method' | 'params'> {
  path: string;
  onDone: (answer: Answer, file: File) => void;
}

/** Sends a file as soon as it is chosen, with progress, Cancel and the reason for a refusal. */
export function Upload<Answer>({ path, method, params, onDone, ...picker }: UploadProps<Answer>): ReactElement {
  const [share, setShare] = useState(0);
  const stop = useRef<AbortController>(null);
  const upload = useMutation({
    mutationFn: (file: File) => {
      setShare(0);
      stop.current = new AbortController();
      return uploadFile<Answer>(path, file, { method, params, signal: stop.current.signal, onProgress: setShare });
    },
    onSuccess: () => void refreshAll(),
  });
  if (upload.isPending) {
    const sending = share < 1;
    return (
      <div className="surface flex items-center gap-4 p-5">
        <Progress
          label={`${sending ? 'Sending' : 'Reading'} ${upload.variables.name}`}
          share={sending ? share : undefined}
        />
        {sending && <Button onClick={() => stop.current?.abort()}>Cancel</Button>}
      </div>
    );
  }
  return (
    <div className="flex flex-col gap-3">
      <FilePicker {...picker} onPick={(file) => upload.mutate(file, { onSuccess: (answer) => onDone(answer, file) })} />
      {upload.error && !isCancel(upload.error) && <Notice>{upload.error.message}</Notice>}
    </div>
  );
}
