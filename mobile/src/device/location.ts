import type { Point } from '@library/domain/distance';
import { MINUTE_MS } from '@library/domain/limits';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

/** `blocked` is a refusal that only the system's settings can undo. */
export type LocationPermission = 'unasked' | 'granted' | 'denied' | 'blocked';

function permissionOf({ granted, status, canAskAgain }: Location.LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Never prompts. */
export const checkLocationPermission = async (): Promise<LocationPermission> =>
  permissionOf(await Location.getForegroundPermissionsAsync());

export const requestLocationPermission = async (): Promise<LocationPermission> =>
  permissionOf(await Location.requestForegroundPermissionsAsync());

/** Rejects when the phone cannot tell where it is. A recent fix is near enough to sort libraries by, and comes at once. */
export async function readPosition(): Promise<Point> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Null where an app cannot open them, as in a browser. */
export const openLocationSettings: (() => Promise<void>) | null = () => Linking.openSettings();
