import { placeKey, useListening } from '../stores/listening';
import { usePercentRead } from '../stores/reading';
import type { ShelfItem } from '../stores/shelfRules';

/** How much of a title its member has read or heard, in whole percent, if they have begun. */
export function usePercentDone(item: ShelfItem): number | undefined {
  const heard = useListening(({ places }) => places[placeKey(item)]);
  const read = usePercentRead(item.memberId, item.titleId);
  return heard ? Math.floor((100 * heard.lastPosition) / heard.duration) : read;
}
