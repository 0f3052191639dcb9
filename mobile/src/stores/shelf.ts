import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValue } from '../device/keyValue';
import { hasExpired, readClock, type LoanClock, type ShelfItem } from './shelfRules';

export interface ShelfState {
  items: ShelfItem[];
  clock: LoanClock;
}

/** The downloads that this copy of the app is running, by loan. */
export const running = new Map<string, { localPath: string; stop: AbortController }>();

/** Another browser tab may save the shelf without knowing of a download that has just begun in this one. */
function withOwnDownloads(saved: unknown, own: ShelfState): ShelfState {
  const { items, clock } = (saved as ShelfState | undefined) ?? own;
  const ownItem = ({ loanId }: ShelfItem): ShelfItem | undefined =>
    own.items.find((item) => item.loanId === loanId && running.has(loanId));
  return { clock, items: items.map((item) => ownItem(item) ?? item) };
}

export const useShelf = create<ShelfState>()(
  persist((): ShelfState => ({ items: [], clock: { latest: 0, correction: 0 } }), {
    name: 'shelf',
    version: 1,
    storage: createJSONStorage(() => keyValue),
    merge: withOwnDownloads,
    skipHydration: true,
  }),
);

/** The loans borrowed or returned on this device since the server was last asked for its list. */
export const changedHere = new Set<string>();

export const shelfItems = (): ShelfItem[] => useShelf.getState().items;
export const shelfItem = (loanId: string): ShelfItem | undefined => shelfItems().find((item) => item.loanId === loanId);

export function changeShelf(change: (items: ShelfItem[]) => ShelfItem[]): void {
  useShelf.setState(({ items }) => ({ items: change(items) }));
}

export function changeItem(loanId: string, change: (item: ShelfItem) => ShelfItem): void {
  changeShelf((items) => items.map((item) => (item.loanId === loanId ? change(item) : item)));
}

/** Takes a returned loan off the shelf. As with every removal, its download stops and its files are deleted. */
export function removeFromShelf(loanId: string): void {
  changedHere.add(loanId);
  changeShelf((items) => items.filter((item) => item.loanId !== loanId));
}

export const loanTime = (): number => readClock(useShelf.getState().clock, Date.now()).latest;

/** Notes the time, and removes the loans that have ended by it. */
export function expireLoans(): void {
  useShelf.setState(({ items, clock: before }) => {
    const clock = readClock(before, Date.now());
    const current = items.filter((item) => !hasExpired(item, clock.latest));
    return { clock, items: current.length === items.length ? items : current };
  });
}

export function correctClock(correction: number): void {
  useShelf.setState({ clock: { latest: Date.now() + correction, correction } });
}
