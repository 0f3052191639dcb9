import roaring from 'roaring';

export const Bitmap = roaring.RoaringBitmap32;
export type Bitmap = InstanceType<typeof Bitmap>;

/** Bitmaps are shared with the index and never changed by a query; these make a new one only when they must. */
export const NONE: Bitmap = new Bitmap().freeze();

export function union(bitmaps: Bitmap[]): Bitmap {
  return bitmaps.length > 1 ? Bitmap.orMany(bitmaps) : (bitmaps[0] ?? NONE);
}

/** Of at least one bitmap. */
export function intersection(bitmaps: Bitmap[]): Bitmap {
  if (bitmaps.length === 1) return bitmaps[0]!;
  const [smallest, next, ...rest] = bitmaps.toSorted((one, other) => one.size - other.size);
  return rest.reduce((common, bitmap) => common.andInPlace(bitmap), Bitmap.and(smallest!, next!));
}

export function firstOf(bitmap: Bitmap, count: number): Uint32Array {
  return bitmap.rangeUint32Array(0, Math.min(count, bitmap.size));
}

export function pack(docs: Uint32Array): Uint8Array {
  const bitmap = new Bitmap(docs);
  const bytes = new Uint8Array(bitmap.serialize(false));
  bitmap.dispose();
  return bytes;
}

export const unpack = (bytes: Uint8Array): Bitmap => Bitmap.deserialize(bytes, false);
