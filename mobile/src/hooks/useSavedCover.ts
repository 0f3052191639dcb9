import { useQuery } from '@tanstack/react-query';
import { savedCoverUri } from '../device/bookFiles';
import type { ShelfItem } from '../stores/shelfRules';

/** The copy of an item's cover that was downloaded with it. */
export function useSavedCover({ localPath }: ShelfItem): string | undefined {
  const { data } = useQuery({
    queryKey: ['savedCover', localPath],
    queryFn: async () => (localPath && (await savedCoverUri(localPath))) ?? null,
    gcTime: 0,
  });
  return data ?? undefined;
}
