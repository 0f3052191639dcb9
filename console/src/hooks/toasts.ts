import { useEffect, useId, useSyncExternalStore } from 'react';

export interface Toast {
  id: number;
  message: string;
  tone: 'good' | 'bad';
}

const SHOWN_MS = { good: 5_000, bad: 12_000 };
const MAX_SHOWN = 3;
const listeners = new Set<() => void>();
let state: { toasts: Toast[]; hosts: string[] } = { toasts: [], hosts: [] };
let lastId = 0;

function change(next: Partial<typeof state>): void {
  state = { ...state, ...next };
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const dismissToast = (id: number): void => change({ toasts: state.toasts.filter((shown) => shown.id !== id) });

export function toast(message: string, tone: Toast['tone'] = 'good'): void {
  const id = ++lastId;
  const others = state.toasts.filter((shown) => shown.message !== message);
  change({ toasts: [...others, { id, message, tone }].slice(-MAX_SHOWN) });
  setTimeout(() => dismissToast(id), SHOWN_MS[tone]);
}

/** The toasts, for the newest host only: an open dialog hides the page behind it from screen readers. */
export function useHostedToasts(): Toast[] {
  const host = useId();
  useEffect(() => {
    change({ hosts: [...state.hosts, host] });
    return () => change({ hosts: state.hosts.filter((other) => other !== host) });
  }, [host]);
  const { toasts, hosts } = useSyncExternalStore(subscribe, () => state);
  return hosts.at(-1) === host ? toasts : [];
}
