import { keptStore } from './kept';
import { onMemberLeft } from './session';

const MOST_RECENT = 8;

/** Kept on the phone only. */
export const useSearchHabits = keptStore('search-habits', { recent: [] as string[], grid: false });

export function rememberSearch(q: string): void {
  if (!q) return;
  useSearchHabits.setState(({ recent }) => ({
    recent: [q, ...recent.filter((earlier) => earlier.toLowerCase() !== q.toLowerCase())].slice(0, MOST_RECENT),
  }));
}

export const forgetSearches = (): void => void useSearchHabits.setState({ recent: [] });

onMemberLeft(forgetSearches);
