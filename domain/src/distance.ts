export interface Point {
  lat: number;
  lng: number;
}

/** The earth's mean radius. */
export const EARTH_RADIUS_KM = 6371.0088;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula. */
export function distanceKm(from: Point, to: Point): number {
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  const share =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, share)));
}

export const formatKm = (km: number): string => `${km.toFixed(1)} km`;

interface Place {
  name: string;
  lat: number | null;
  lng: number | null;
}

export const isLocated = <Item extends Place>(place: Item): place is Item & Point =>
  place.lat !== null && place.lng !== null;

export const distanceTo = (place: Place, from: Point | null): number | null =>
  from && isLocated(place) ? distanceKm(from, place) : null;

const alphabet = new Intl.Collator('en', { numeric: true });
export const byName = (a: { name: string }, b: { name: string }): number => alphabet.compare(a.name, b.name);

/** Nearest first, then those without coordinates. Without a position that is all of them, so the order is alphabetical. */
export function nearestFirst<Item extends Place>(places: Item[], from: Point | null): (Item & { km: number | null })[] {
  return places
    .map((place) => ({ ...place, km: distanceTo(place, from) }))
    .sort((a, b) => (a.km ?? Number.MAX_VALUE) - (b.km ?? Number.MAX_VALUE) || byName(a, b));
}
