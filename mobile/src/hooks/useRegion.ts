import type { RegionInfo } from '@library/domain/schemas/region';
import { useQuery } from '@tanstack/react-query';
import { HOUR_MS } from '@library/domain/limits';
import { getJson } from '../api/http';
import { KEPT_OFFLINE } from '../api/queries';

export function useRegion(): RegionInfo | undefined {
  return useQuery({
    queryKey: ['region'],
    queryFn: () => getJson<RegionInfo>('/region'),
    staleTime: HOUR_MS,
    ...KEPT_OFFLINE,
  }).data;
}
