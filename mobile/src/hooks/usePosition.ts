import type { Point } from '@library/domain/distance';
import { MINUTE_MS } from '@library/domain/limits';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  checkLocationPermission,
  readPosition,
  requestLocationPermission,
  type LocationPermission,
} from '../device/location';

// The position lives in memory only: it is neither saved nor sent.

const PERMISSION_KEY = ['location', 'permission'];
const POSITION_QUERY = { queryKey: ['location', 'position'], queryFn: readPosition, staleTime: MINUTE_MS };

export interface Whereabouts {
  /** Undefined for the moment that it takes to look. */
  permission: LocationPermission | undefined;
  position: Point | null;
  /** Location is allowed, but the phone cannot tell where it is. */
  unavailable: boolean;
  /** Prompts if need be, and resolves with the position if one can be had. */
  locate: () => Promise<Point | null>;
}

/** Looks again whenever the app comes to the foreground, since the permission can be changed in Settings. */
export function useWhereabouts(): Whereabouts {
  const queries = useQueryClient();
  const { data: permission } = useQuery({ queryKey: PERMISSION_KEY, queryFn: checkLocationPermission });
  const granted = permission === 'granted';
  const fix = useQuery({ ...POSITION_QUERY, enabled: granted });
  const locate = useCallback(async () => {
    const answer = await requestLocationPermission();
    queries.setQueryData(PERMISSION_KEY, answer);
    return answer === 'granted' ? queries.fetchQuery(POSITION_QUERY).catch(() => null) : null;
  }, [queries]);
  const position = (granted && fix.data) || null;
  return { permission, position, unavailable: granted && !position && fix.isError, locate };
}

/** Where the phone is, or null until location is allowed. Never prompts. */
export const usePosition = (): Point | null => useWhereabouts().position;
