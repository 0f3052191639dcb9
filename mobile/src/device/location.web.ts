import type { Point } from '@library/domain/distance';
import { MINUTE_MS } from '@library/domain/limits';
import type { LocationPermission } from './location';

// expo-location's web build asks for a fix of any age and waits for it for ever, so the browser is asked directly.

const PERMISSIONS = { granted: 'granted', prompt: 'unasked', denied: 'blocked' } as const;

/** Safari goes on reporting "prompt" after an answer that holds for this visit only. */
let answer: LocationPermission = 'unasked';

export async function checkLocationPermission(): Promise<LocationPermission> {
  const status = await navigator.permissions?.query({ name: 'geolocation' });
  const permission = PERMISSIONS[status?.state ?? 'prompt'];
  return permission === 'unasked' ? answer : permission;
}

export function readPosition(): Promise<Point> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { maximumAge: 2 * MINUTE_MS, timeout: 15_000 },
    ),
  );
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  answer = await readPosition().then(
    (): LocationPermission => 'granted',
    (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
  );
  return answer;
}

export const openLocationSettings = null;
