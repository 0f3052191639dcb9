import { z } from 'zod';
import { invalid } from '../errors';
import { LIBRARY_LIMITS } from '../libraryFacts';
import type { Outline } from './library';

const position = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number());
const polygon = z.array(z.array(position).min(3)).min(1);
const geometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
]);
const feature = z.object({ type: z.literal('Feature'), geometry });
const geoJson = z.union([
  geometry.transform((shape) => [shape]),
  feature.transform((one) => [one.geometry]),
  z.object({ features: z.array(feature).min(1) }).transform(({ features }) => features.map((one) => one.geometry)),
]);

/** Five decimals of a degree are about a metre. */
const rounded = (degrees: number): number => Number(degrees.toFixed(5));

/** The outer rings of a GeoJSON polygon, multipolygon, feature or feature collection. */
export function outlineFromGeoJson(document: unknown): Outline {
  const shapes = geoJson.safeParse(document).data;
  if (!shapes) throw invalid('The outline must be GeoJSON polygons, in degrees of longitude and latitude (WGS 84).');
  const rings = shapes
    .flatMap((shape) => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates))
    .map(([outer]) => outer!);
  const points = rings.reduce((sum, ring) => sum + ring.length, 0);
  if (points > LIBRARY_LIMITS.outlinePoints) {
    throw invalid(`The outline has ${points} points. Simplify it to at most ${LIBRARY_LIMITS.outlinePoints}.`);
  }
  return { rings: rings.map((ring) => ring.map(([lng, lat]) => [rounded(lng), rounded(lat)])) };
}
