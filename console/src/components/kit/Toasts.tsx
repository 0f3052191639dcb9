import { CircleAlert, CircleCheck, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { dismissToast, useHostedToasts } from '../../hooks/toasts';
import { IconButton } from './Button';

export function Toasts(): ReactElement {
  return (
    <div
      aria-live="polite"
      className="pointer-events-none fixed right-6 bottom-6 z-10 flex w-80 max-w-[85vw] flex-col gap-2"
    >
      {useHostedToasts().map(({ id, message, tone }) => {
        const Icon = tone === 'good' ? CircleCheck : CircleAlert;
        return (
          <div
            key={id}
            className={`flex items-center gap-3 rounded-xl py-1 pr-1 pl-4 text-white shadow-lg ${tone === 'good' ? 'bg-sidebar' : 'bg-bad'}`}
          >
            <Icon aria-hidden size={18} className="shrink-0" />
            <p className="min-w-0 flex-1 py-2 wrap-break-word">{message}</p>
            <span className="pointer-events-auto flex">
              <IconButton icon={X} label="Dismiss" onClick={() => dismissToast(id)} />
            </span>
          </div>
        );
      })}
    </div>
  );
}
