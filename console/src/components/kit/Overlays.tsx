import { useMutation } from '@tanstack/react-query';
import { X } from 'lucide-react';
import { createContext, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { refreshAll } from '../../api/queries';
import { toast } from '../../hooks/toasts';
import { Button, IconButton } from './Button';
import { Notice } from './States';
import { Toasts } from './Toasts';

/** The forms in an overlay that hold unsaved changes. */
export const UnsavedForms = createContext<Set<string> | undefined>(undefined);

interface OverlayProps {
  title: string;
  /** Without it the overlay cannot be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}

/** The browser's own modal dialog, which holds the focus inside and gives it back on closing. */
function Overlay({ title, onClose, children, className }: OverlayProps & { className: string }): ReactElement {
  const element = useRef<HTMLDialogElement>(null);
  const [unsaved] = useState(() => new Set<string>());
  const [asking, setAsking] = useState(false);
  const askToClose = (): void => (unsaved.size ? setAsking(true) : onClose?.());

  useLayoutEffect(() => {
    const dialog = element.current!;
    dialog.showModal();
    dialog.querySelector<HTMLElement>('[data-first]')?.focus();
    return () => dialog.close();
  }, []);

  return createPortal(
    <dialog
      ref={element}
      aria-label={title}
      // A browser lets a page refuse only one cancellation in a row, so Escape is taken before it becomes one.
      onKeyDown={(event) => {
        if (event.key !== 'Escape') return;
        event.preventDefault();
        event.stopPropagation();
        askToClose();
      }}
      onClose={({ target, currentTarget }) => {
        if (target !== currentTarget || currentTarget.open) return;
        currentTarget.showModal();
        askToClose();
      }}
      onMouseDown={(event) => event.target === event.currentTarget && askToClose()}
      // React passes events up through a portal, where a form or a row around this overlay would take them for its own.
      onSubmit={(event) => event.stopPropagation()}
      className={`flex-col bg-white text-ink shadow-2xl backdrop:bg-sidebar/40 open:flex ${className}`}
    >
      <div className="flex min-h-16 shrink-0 items-center gap-2 border-b border-line py-3 pr-3 pl-6">
        <h2 className="min-w-0 flex-1 text-lg font-semibold wrap-break-word">{title}</h2>
        {onClose && <IconButton icon={X} label="Close" onClick={askToClose} />}
      </div>
      <div className="relative flex flex-1 flex-col gap-5 overflow-y-auto p-6 *:shrink-0">
        <UnsavedForms value={unsaved}>{children}</UnsavedForms>
      </div>
      <Toasts />
      {asking && <DiscardQuestion onDiscard={() => onClose?.()} onKeep={() => setAsking(false)} />}
    </dialog>,
    document.body,
  );
}

/** A panel at the right edge. It shows for as long as it is rendered. */
export function Drawer(props: OverlayProps): ReactElement {
  return <Overlay {...props} className="ml-auto h-dvh max-h-none w-120 max-w-full" />;
}

/** A box in the middle. It shows for as long as it is rendered. */
export function Dialog(props: OverlayProps): ReactElement {
  return <Overlay {...props} className="m-auto w-112 rounded-2xl" />;
}

export function DiscardQuestion({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }): ReactElement {
  return (
    <Dialog title="Discard your changes?" onClose={onKeep}>
      <p>What you typed has not been saved.</p>
      <div className="flex justify-end gap-2">
        <Button data-first onClick={onKeep}>
          Keep editing
        </Button>
        <Button look="danger" onClick={onDiscard}>
          Discard
        </Button>
      </div>
    </Dialog>
  );
}

interface ConfirmProps extends Required<OverlayProps> {
  confirmLabel: string;
  /** The change. When it succeeds the dialog toasts `done` and closes; when it fails it says why. */
  onConfirm: () => Promise<unknown>;
  done?: string;
}

/** Asks before a change that is hard to undo. */
export function Confirm({ title, confirmLabel, onConfirm, done, onClose, children }: ConfirmProps): ReactElement {
  const change = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess: () => {
      if (done) toast(done);
      onClose();
      void refreshAll();
    },
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <div>{children}</div>
      {change.error && <Notice>{change.error.message}</Notice>}
      <div className="flex justify-end gap-2">
        <Button data-first onClick={onClose}>
          Cancel
        </Button>
        <Button look="filled" busy={change.isPending} onClick={() => change.mutate()}>
          {confirmLabel}
        </Button>
      </div>
    </Dialog>
  );
}
