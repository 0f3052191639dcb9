import type { Spot } from '@library/domain/mapView';

export const PIN_DIAMETER = 28;
const LABEL_HEIGHT = 18;
const MAX_LABEL_WIDTH = 150;
const CHARACTER_WIDTH = 7;

export interface Box extends Spot {
  width: number;
  height: number;
}

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** On a map of libraries the word itself says nothing. */
export const shortName = (name: string): string => name.replace(/ library$/i, '');

/** Each pin's label, by its middle: below the pin, above it or beside it, or nowhere if it would cover another. */
export function placeLabels(
  pins: (Spot & { label: string })[],
  mapWidth: number,
  fontScale: number,
): (Box | undefined)[] {
  const taken: Box[] = pins.map(({ x, y }) => ({ x, y, width: PIN_DIAMETER, height: PIN_DIAMETER }));
  return pins.map(({ x, y, label }) => {
    if (!label) return undefined;
    const width = Math.min(MAX_LABEL_WIDTH, label.length * CHARACTER_WIDTH + 8) * fontScale;
    const height = LABEL_HEIGHT * fontScale;
    const [across, down] = [(PIN_DIAMETER + width) / 2 + 1, (PIN_DIAMETER + height) / 2 + 1];
    const box = [
      { x, y: y + down },
      { x, y: y - down },
      { x: x + across, y },
      { x: x - across, y },
    ]
      .map((middle) => ({ ...middle, width, height }))
      .find(
        (place) =>
          place.x >= width / 2 && place.x <= mapWidth - width / 2 && !taken.some((other) => overlap(place, other)),
      );
    if (box) taken.push(box);
    return box;
  });
}
