import { EARTH_RADIUS_KM, radians, type Point } from './distance';

// The geometry of a flat map. Places are projected (Mercator) onto a plane whose unit is a degree of longitude.

export interface Spot {
  x: number;
  y: number;
}
export interface Size {
  width: number;
  height: number;
}
/** The spot at the middle of the screen, and the pixels to one unit. */
export interface Camera extends Spot {
  scale: number;
}

export const MAX_SCALE = 200_000;
const MIN_SCALE = 1;
/** A map of one library shows its neighbourhood, about 5 km across. */
const SINGLE_SCALE = 6000;
const MAX_LATITUDE = 85;

export function project({ lat, lng }: Point): Spot {
  const limited = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return { x: lng, y: -Math.asinh(Math.tan(radians(limited))) / radians(1) };
}

export const unproject = ({ x, y }: Spot): Point => ({ lat: Math.atan(Math.sinh(radians(-y))) / radians(1), lng: x });

export const onScreen = (spot: Spot, camera: Camera, { width, height }: Size): Spot => ({
  x: (spot.x - camera.x) * camera.scale + width / 2,
  y: (spot.y - camera.y) * camera.scale + height / 2,
});

const limitedScale = (scale: number): number => Math.max(MIN_SCALE, Math.min(MAX_SCALE, scale));

/** The closest view of all the spots that leaves `margin` pixels around them. */
export function fitting(spots: Spot[], { width, height }: Size, margin: number): Camera {
  const range = (axis: keyof Spot): [number, number] =>
    spots.reduce<[number, number]>(
      ([min, max], spot) => [Math.min(min, spot[axis]), Math.max(max, spot[axis])],
      [Infinity, -Infinity],
    );
  const [[left, right], [top, bottom]] = [range('x'), range('y')];
  const room = (length: number): number => Math.max(length - 2 * margin, length / 4, 1);
  const scale = Math.min(room(width) / (right - left), room(height) / (bottom - top));
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    scale: scale === Infinity ? SINGLE_SCALE : limitedScale(scale),
  };
}

export const centredOn = (point: Point, scale = SINGLE_SCALE): Camera => ({ ...project(point), scale });

/** Zooms by `factor` and moves what was under the pixel `from` to the pixel `to`. */
export function moved(camera: Camera, { width, height }: Size, from: Spot, to: Spot, factor: number): Camera {
  const scale = limitedScale(camera.scale * factor);
  return {
    x: camera.x + (from.x - width / 2) / camera.scale - (to.x - width / 2) / scale,
    y: camera.y + (from.y - height / 2) / camera.scale - (to.y - height / 2) / scale,
    scale,
  };
}

export const gapBetween = (a: Spot, b: Spot): number => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));

export interface Crowd<Item> extends Spot {
  items: Item[];
}

/** Gathers places so that no two pins of `pinSize` pixels overlap. A crowd stands where its first member does. */
export function crowdsOf<Item extends Point>(places: Item[], scale: number, pinSize: number): Crowd<Item>[] {
  const crowds: Crowd<Item>[] = [];
  for (const place of places) {
    const spot = project(place);
    const crowd = crowds.find((other) => gapBetween(other, spot) * scale < pinSize);
    if (crowd) crowd.items.push(place);
    else crowds.push({ ...spot, items: [place] });
  }
  return crowds;
}

/** The longest round distance that fits in `maxWidth` pixels. */
export function scaleBar(camera: Camera, maxWidth: number): { label: string; width: number } {
  const metresPerPixel =
    (radians(1) * EARTH_RADIUS_KM * 1000 * Math.cos(radians(unproject(camera).lat))) / camera.scale;
  const most = metresPerPixel * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const metres = magnitude * ([5, 2].find((step) => step * magnitude <= most) ?? 1);
  return { label: metres >= 1000 ? `${metres / 1000} km` : `${metres} m`, width: metres / metresPerPixel };
}
