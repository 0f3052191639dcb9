import { useSession } from '../stores/session';
import { useShelf } from '../stores/shelf';
import type { ShelfItem } from '../stores/shelfRules';

/** The shelf's item for a title. A 401 hides nothing: the shelf is its member's until they leave. */
export function useShelfItem(titleId: string): ShelfItem | undefined {
  const memberId = useSession(({ member }) => member?.id);
  return useShelf(({ items }) => items.find((item) => item.titleId === titleId && item.memberId === memberId));
}
