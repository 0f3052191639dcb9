import type { RegionInfo } from '@library/domain/schemas/region';
import { useAnswer } from './useAnswer';

export const useRegion = (): RegionInfo | undefined =>
  useAnswer<RegionInfo>('/region', undefined, { staleTime: 60_000 }).data;
